import type { Period } from '../../diary/model';
import { addDays, type Day, getLaterDay, getSupportedSpan } from '../../diary/time/day';
import { useLocalization } from '../../ui/environment';
import { Choice } from '../../ui/inputs/chips';
import { DayField } from '../../ui/inputs/pickerFields';
import { useToday } from '../state/store';

const DURATIONS = ['oneDay', 'severalDays', 'untilEnded'] as const;
type Duration = (typeof DURATIONS)[number];

function getDuration({ startDate, endDate }: Period): Duration {
  if (endDate === null) return 'untilEnded';
  return endDate === startDate ? 'oneDay' : 'severalDays';
}

type Props = { period: Period; onChange: (period: Period) => void };

export function NotePeriodFields({ period, onChange }: Props) {
  const { t } = useLocalization();
  const validDays = getSupportedSpan(useToday());
  const duration = getDuration(period);

  function changePeriod(startDate: Day, nextDuration: Duration) {
    const endDates = {
      oneDay: startDate,
      severalDays: getLaterDay(period.endDate ?? startDate, addDays(startDate, 1)),
      untilEnded: null,
    };
    onChange({ startDate, endDate: endDates[nextDuration] });
  }

  return (
    <>
      <Choice
        label={t.notes.duration}
        options={DURATIONS.map((value) => ({ value, label: t.notes[value] }))}
        value={duration}
        onChange={(nextDuration) => changePeriod(period.startDate, nextDuration)}
      />
      <DayField
        label={duration === 'oneDay' ? t.doseEditor.date : t.common.firstDay}
        value={period.startDate}
        within={validDays}
        onChange={(startDate) => changePeriod(startDate, duration)}
      />
      {duration === 'severalDays' && period.endDate && (
        <DayField
          label={t.common.lastDay}
          value={period.endDate}
          within={{ from: period.startDate, to: validDays.to }}
          onChange={(endDate) => onChange({ startDate: period.startDate, endDate })}
        />
      )}
    </>
  );
}
