import ClipboardList from 'lucide-react-native/icons/clipboard-list';

import type { Schedule } from '../../diary/model';
import { currentPlan, listLaterPlans } from '../../diary/schedule';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { useWording } from '../../ui/environment';
import { Section } from '../../ui/layout';
import type { RouteProps } from '../routes';
import { Page } from '../shared/Page';
import { PlanExceptions } from '../shared/PlanExceptions';
import { PlanRows } from '../shared/PlanRows';
import { useAppState, useToday } from '../shared/store';
import { useStopPlan } from './useStopPlan';

function StoppablePlan({ plan }: { plan: Schedule }) {
  const { t } = useWording();
  const stopPlan = useStopPlan();
  return (
    <>
      <PlanRows plan={plan} />
      <Button kind="danger" label={t.plan.stop} onPress={() => stopPlan(plan)} />
    </>
  );
}

export function PlanScreen({ navigation }: RouteProps<'Plan'>) {
  const { t } = useWording();
  const today = useToday();
  const { schedules, lastEnded } = useAppState((state) => state.overview);
  const plan = currentPlan(schedules, today);
  const laterPlans = listLaterPlans(schedules, today);
  const footer = (
    <Button
      kind="main"
      label={plan ? t.plan.change : t.calendar.addSchedule}
      onPress={() => navigation.navigate('ScheduleEditor', { basedOn: plan ?? lastEnded })}
    />
  );
  return (
    <Page title={t.plan.title} footer={footer}>
      <PlanExceptions />
      {plan ? (
        <StoppablePlan plan={plan} />
      ) : (
        <EmptyState glyph={ClipboardList} title={t.plan.empty} hint={t.plan.emptyHint} />
      )}
      {laterPlans.map((other) => (
        <Section key={other.id} title={t.plan.later}>
          <StoppablePlan plan={other} />
        </Section>
      ))}
    </Page>
  );
}
