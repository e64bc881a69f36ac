import { getSupportedSpan } from '../../diary/time/day';
import { useLocalization } from '../../ui/environment';
import { SideBySide } from '../../ui/layout';
import { DayField } from '../../ui/pickerFields';
import { useToday } from '../state/store';
import { moveStartDate, type ScheduleFormState } from './formState';

export type SheetProps = {
  sheet: ScheduleFormState;
  onChange: (fields: Partial<ScheduleFormState>) => void;
};

export function PeriodFields({
  sheet,
  onChange,
  continuesPlan,
}: SheetProps & { continuesPlan: boolean }) {
  const { startDate, endDate } = sheet;
  const { t } = useLocalization();
  const messages = t.scheduleEditor;
  const years = getSupportedSpan(useToday());
  return (
    <SideBySide least={240}>
      <DayField
        label={messages.start}
        value={startDate}
        within={years}
        onChange={(day) => onChange(continuesPlan ? moveStartDate(sheet, day) : { startDate: day })}
      />
      <DayField
        label={messages.end}
        value={endDate}
        opensAt={startDate}
        within={years}
        emptyText={messages.noEnd}
        error={endDate && endDate < startDate ? t.validationErrors.endBeforeStart : null}
        onChange={(endDate) => onChange({ endDate })}
        onClear={() => onChange({ endDate: null })}
      />
    </SideBySide>
  );
}
