import type { Schedule } from '../../diary/model';
import { computeWeeklyTotal, listCycleDays, WEEK } from '../../diary/plan/schedule';
import { useLocalization } from '../../ui/environment';
import { Column, ListBox } from '../../ui/layout';
import { FactRow } from '../../ui/rows';
import { Hint, Text } from '../../ui/Text';
import { useToday } from '../state/store';
import { AmountRow } from './AmountRow';

export function PlanRows({ plan }: { plan: Schedule }) {
  const { t, f } = useLocalization();
  const messages = t.scheduleEditor;
  const total = computeWeeklyTotal(plan);
  const days = listCycleDays(plan, useToday(), f.firstWeekday);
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
        {days.length !== WEEK && (
          <FactRow label={messages.cycleLength} value={messages.days(days.length)} />
        )}
        {total && <FactRow label={messages.total} value={f.describeWeeklyTotal(total)} />}
      </ListBox>
    </Column>
  );
}
