import { diaryYears } from '../../diary/day';
import { moveStartDate, type Sheet } from '../../diary/sheet';
import { useWording } from '../../ui/environment';
import { SideBySide } from '../../ui/layout';
import { DayField } from '../../ui/pickerFields';
import { useToday } from '../shared/store';

export type SheetProps = { sheet: Sheet; onChange: (fields: Partial<Sheet>) => void };

export function PeriodFields({
  sheet,
  onChange,
  continuesPlan,
}: SheetProps & { continuesPlan: boolean }) {
  const { startDate, endDate } = sheet;
  const { t } = useWording();
  const messages = t.scheduleEditor;
  const years = diaryYears(useToday());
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
        error={endDate && endDate < startDate ? t.refusals.endBeforeStart : null}
        onChange={(endDate) => onChange({ endDate })}
        onClear={() => onChange({ endDate: null })}
      />
    </SideBySide>
  );
}
