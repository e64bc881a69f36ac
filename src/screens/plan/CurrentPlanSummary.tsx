import type { Medicine } from '../../diary/model';
import type { PlanOutlook } from '../../diary/plan/outlook';
import { readPlanOutlook } from '../../store/plan/outlook';
import { useLocalization } from '../../ui/environment';
import { Column } from '../../ui/layout';
import { Hint } from '../../ui/Text';
import { useProfile } from '../state/store';
import { useQuery } from '../state/useQuery';
import { PlanExceptionList } from './PlanExceptionList';
import { PlanSummary } from './PlanSummary';

/** The current plan and the later ones in words, with their exceptions. */
export function OutlookSummary({
  outlook,
  medicine,
}: {
  outlook: PlanOutlook;
  medicine: Medicine;
}) {
  const { t } = useLocalization();
  const { today, plans, exceptions } = outlook;
  return (
    <Column>
      {!plans.some(({ startDate }) => startDate <= today) && <Hint>{t.plan.empty}</Hint>}
      {plans.map((plan) => (
        <PlanSummary
          key={plan.id}
          plan={plan}
          label={plan.startDate > today ? t.plan.later : undefined}
          medicine={medicine}
        />
      ))}
      <PlanExceptionList exceptions={exceptions} medicine={medicine} />
    </Column>
  );
}

export function CurrentPlanSummary() {
  const profile = useProfile();
  const { data: outlook, failure } = useQuery(readPlanOutlook, undefined);
  return outlook ? <OutlookSummary outlook={outlook} medicine={profile} /> : failure;
}
