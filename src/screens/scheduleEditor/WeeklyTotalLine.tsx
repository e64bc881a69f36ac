import type { Schedule } from '../../diary/model';
import { computeWeeklyTotal } from '../../diary/plan/schedule';
import type { ScheduleDraft } from '../../diary/plan/scheduleDraft';
import { isSameSubstance } from '../../diary/tablets/drugs';
import { useLocalization } from '../../ui/environment';
import { Row } from '../../ui/layout';
import { Hint, Text } from '../../ui/Text';

type Props = { draft: ScheduleDraft; previousPlan: Schedule | undefined };

/** Renders nothing until every day of `draft` has an amount. */
export function WeeklyTotalLine({ draft, previousPlan }: Props) {
  const { t, f } = useLocalization();
  const cycle = draft.cycle.filter((amount) => amount !== null);
  const total = cycle.length === draft.cycle.length && computeWeeklyTotal({ ...draft, cycle });
  if (!total) return null;
  const previousTotal =
    previousPlan &&
    isSameSubstance(previousPlan.drug, draft.drug) &&
    computeWeeklyTotal(previousPlan);
  return (
    <Row wraps spread accessible style={{ rowGap: 0 }}>
      <Text variant="strong">{f.describeWeeklyTotal(total)}</Text>
      {previousTotal && (
        <Hint>{t.common.labelled(t.scheduleEditor.before, f.measure(previousTotal))}</Hint>
      )}
    </Row>
  );
}
