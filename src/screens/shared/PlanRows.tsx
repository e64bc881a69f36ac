import type { Schedule } from '../../diary/model';
import { planDays, WEEK, weeklyTotal } from '../../diary/schedule';
import { useWording } from '../../ui/environment';
import { Column, ListBox } from '../../ui/layout';
import { FactRow } from '../../ui/rows';
import { Hint, Text } from '../../ui/Text';
import { AmountRow } from './AmountRow';
import { useToday } from './store';

export function PlanRows({ plan }: { plan: Schedule }) {
  const { t, f } = useWording();
  const words = t.scheduleEditor;
  const total = weeklyTotal(plan);
  const days = planDays(plan, useToday(), f.firstWeekday);
  return (
    <Column gap="xs">
      <Text variant="strong">{f.medicine(plan)}</Text>
      <Hint>{f.planPeriod(plan)}</Hint>
      <ListBox>
        {days.map(({ day, amount }) => (
          <AmountRow
            key={day}
            label={f.day(day, days.length === WEEK ? 'weekday' : 'short')}
            medicine={plan}
            amount={amount}
          />
        ))}
        {total ? (
          <FactRow label={words.total} value={words.weeklyTotal(f.measure(total))} />
        ) : (
          <FactRow label={words.cycleLength} value={words.days(days.length)} />
        )}
      </ListBox>
    </Column>
  );
}
