import { DAYS_PER_WEEK } from '../../diary/plan/schedule';
import { addDays, type Day, getSupportedSpan } from '../../diary/time/day';
import { useLocalization } from '../../ui/environment';
import { Choice } from '../../ui/inputs/chips';
import { DayField } from '../../ui/inputs/pickerFields';
import { useToday } from '../state/store';

const WEEK_COUNTS = [1, 2, 3, 4, 5, 6, 7, 8];

type Props = {
  /** The day that the weeks are counted from. */
  after: Day;
  value: Day | null;
  onChange: (day: Day) => unknown;
  /** Called for a number of weeks, in place of `onChange`. */
  onPickWeeks?: (day: Day) => unknown;
  onClear?: () => void;
  emptyText?: string;
};

export function NextCheckFields({ after, onPickWeeks, ...field }: Props) {
  const { t } = useLocalization();
  const today = useToday();
  const options = WEEK_COUNTS.map((weeks) => ({
    value: addDays(after, weeks * DAYS_PER_WEEK),
    label: t.check.weeks(weeks),
  }));
  return (
    <>
      <DayField
        label={t.check.title}
        opensAt={addDays(today, 1)}
        within={{ from: today, to: getSupportedSpan(today).to }}
        {...field}
      />
      <Choice
        bare
        label={t.check.inWeeks}
        options={options.filter(({ value }) => value >= today)}
        value={field.value ?? undefined}
        onChange={onPickWeeks ?? field.onChange}
      />
    </>
  );
}
