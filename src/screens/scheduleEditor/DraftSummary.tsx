import { type Plan, showPlanWeeklyTotal } from '../../diary/plan/plan';
import { useLocalization } from '../../ui/environment';
import { Box, Row } from '../../ui/layout';
import { Hint, Text } from '../../ui/Text';
import { useProfile } from '../state/store';

type Props = { plan: Plan; previousPlan: Plan | undefined };

/** Reads the draft back in words, to be checked against the clinic's instructions. */
export function DraftSummary({ plan, previousPlan }: Props) {
  const { t, f } = useLocalization();
  const profile = useProfile();
  const total = showPlanWeeklyTotal(plan, profile);
  const previousTotal = previousPlan && showPlanWeeklyTotal(previousPlan, profile);
  return (
    <Box gap="xs">
      <Text variant="strong">{f.describePlan(plan, profile).join('\n')}</Text>
      {total && (
        <Row wraps spread accessible style={{ rowGap: 0 }}>
          <Text>{f.describeWeeklyTotal(total)}</Text>
          {previousTotal && (
            <Hint>
              {t.common.labelled(t.scheduleEditor.before, f.formatMeasure(previousTotal))}
            </Hint>
          )}
        </Row>
      )}
    </Box>
  );
}
