import type { Medicine } from '../../diary/model';
import { computePlanWeeklyTotal, type Plan } from '../../diary/plan/plan';
import { useLocalization } from '../../ui/environment';
import { Box } from '../../ui/layout';
import { Hint, Text } from '../../ui/Text';
import { useAppState } from '../state/store';

type Props = {
  plan: Plan;
  label?: string;
  /** The tablets to count in, if not the profile's: a backup has its own. */
  medicine?: Medicine;
};

/** A plan in words, with its tablets, period and weekly total. */
export function PlanSummary({ plan, label, medicine }: Props) {
  const { f } = useLocalization();
  const profile = useAppState((state) => state.profile);
  const total = computePlanWeeklyTotal(plan);
  return (
    <Box gap="xs">
      {label ? <Hint>{label}</Hint> : null}
      {f.describePlan(plan, medicine ?? profile ?? plan).map((line) => (
        <Text key={line} variant="strong">
          {line}
        </Text>
      ))}
      <Text>{f.planPeriod(plan)}</Text>
      <Hint>{f.describeDoseMedicine(plan, medicine ?? profile ?? plan)}</Hint>
      {total && <Hint>{f.describeWeeklyTotal(total)}</Hint>}
    </Box>
  );
}
