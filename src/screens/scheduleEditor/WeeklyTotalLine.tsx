import { sameSubstance } from '../../diary/drugs';
import type { Schedule } from '../../diary/model';
import type { ScheduleDraft } from '../../diary/newSchedule';
import { computeWeeklyTotal } from '../../diary/schedule';
import { useWording } from '../../ui/environment';
import { Row } from '../../ui/layout';
import { Hint, Text } from '../../ui/Text';

type Props = { draft: ScheduleDraft; previousPlan: Schedule | undefined };

/** Renders nothing until every day of `draft` has an amount. */
export function WeeklyTotalLine({ draft, previousPlan }: Props) {
  const { t, f } = useWording();
  const cycle = draft.cycle.filter((amount) => amount !== null);
  const total = cycle.length === draft.cycle.length && computeWeeklyTotal({ ...draft, cycle });
  if (!total) return null;
  const previousTotal =
    previousPlan &&
    sameSubstance(previousPlan.drug, draft.drug) &&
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
