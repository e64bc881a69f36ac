import { diaryYears } from '../../diary/day';
import type { Sheet } from '../../diary/sheet';
import { useWording } from '../../ui/environment';
import { SideBySide } from '../../ui/layout';
import { DayField } from '../../ui/pickerFields';
import { useToday } from '../shared/store';

export type SheetProps = { sheet: Sheet; onChange: (fields: Partial<Sheet>) => void };

export function PeriodFields({ sheet: { startDate, endDate }, onChange }: SheetProps) {
  const { t } = useWording();
  const words = t.scheduleEditor;
  const years = diaryYears(useToday());
  return (
    <SideBySide least={240}>
      <DayField
        label={words.start}
        value={startDate}
        within={years}
        onChange={(startDate) => onChange({ startDate })}
      />
      <DayField
        label={words.end}
        value={endDate}
        opensAt={startDate}
        within={years}
        emptyText={words.noEnd}
        error={endDate && endDate < startDate ? t.refusals.endBeforeStart : null}
        onChange={(endDate) => onChange({ endDate })}
        onClear={() => onChange({ endDate: null })}
      />
    </SideBySide>
  );
}
