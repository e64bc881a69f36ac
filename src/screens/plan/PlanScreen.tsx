import ClipboardList from 'lucide-react-native/icons/clipboard-list';

import type { Schedule } from '../../diary/model';
import { findCurrentSchedule, listLaterSchedules } from '../../diary/plan/schedule';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { useLocalization } from '../../ui/environment';
import { Section } from '../../ui/layout';
import { Page } from '../forms/Page';
import type { RouteProps } from '../routes';
import { useAppState, useToday } from '../state/store';
import { PlanExceptions } from './PlanExceptions';
import { PlanRows } from './PlanRows';
import { useStopPlan } from './useStopPlan';

function StoppablePlan({ plan }: { plan: Schedule }) {
  const { t } = useLocalization();
  const stopPlan = useStopPlan();
  return (
    <>
      <PlanRows plan={plan} />
      <Button kind="danger" label={t.plan.stop} onPress={() => stopPlan(plan)} />
    </>
  );
}

export function PlanScreen({ navigation }: RouteProps<'Plan'>) {
  const { t } = useLocalization();
  const today = useToday();
  const { schedules, lastEnded } = useAppState((state) => state.overview);
  const plan = findCurrentSchedule(schedules, today);
  const laterPlans = listLaterSchedules(schedules, today);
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
