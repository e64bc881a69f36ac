import ClipboardList from 'lucide-react-native/icons/clipboard-list';

import { getPlanPreviewSpan, type PlanOutlook } from '../../diary/plan/outlook';
import type { Plan } from '../../diary/plan/plan';
import { listDays } from '../../diary/time/day';
import { coversDay } from '../../diary/time/period';
import { readPlanOutlook } from '../../store/plan/outlook';
import { Button } from '../../ui/Button';
import { CappedList } from '../../ui/CappedList';
import { EmptyState } from '../../ui/EmptyState';
import { useLocalization } from '../../ui/environment';
import { Section } from '../../ui/layout';
import { Hint } from '../../ui/Text';
import { Page } from '../forms/Page';
import { type RouteProps, useRoutes } from '../routes';
import { useAppState, useProfile } from '../state/store';
import { useQuery } from '../state/useQuery';
import { DoseRow } from './DoseRow';
import { PlanExceptionList } from './PlanExceptionList';
import { PlanSummary } from './PlanSummary';
import { useStopPlan } from './useStopPlan';

type PlanProps = { plan: Plan; outlook: PlanOutlook };

function CurrentPlan({ plan, outlook }: PlanProps) {
  const { t } = useLocalization();
  const stopPlan = useStopPlan();
  return (
    <>
      <PlanSummary plan={plan} />
      <PlanExceptionList exceptions={outlook.exceptions} medicine={useProfile()} />
      <Section title={t.planWording.comingDays}>
        <CappedList
          items={listDays(getPlanPreviewSpan(plan, outlook.today))}
          row={(day) => <DoseRow key={day} day={day} dose={outlook.resolveDay(day)} />}
        />
      </Section>
      <Button kind="danger" label={t.plan.stop} onPress={() => stopPlan(plan)} />
    </>
  );
}

function LaterPlan({ plan, outlook }: PlanProps) {
  const { t, f } = useLocalization();
  const { navigate } = useRoutes();
  const stopPlan = useStopPlan();
  const firstDay = f.formatDay(plan.startDate, 'short');
  return (
    <Section title={t.plan.later}>
      <PlanSummary plan={plan} />
      <CappedList
        items={listDays(getPlanPreviewSpan(plan, outlook.today)).filter((day) =>
          coversDay(plan, day),
        )}
        row={(day) => <DoseRow key={day} day={day} dose={outlook.resolveDay(day)} />}
      />
      <Button
        label={t.planWording.changeLater(firstDay)}
        onPress={() => navigate('ScheduleEditor', { basedOn: plan.segments[0] })}
      />
      <Button
        kind="danger"
        label={t.planWording.stopLater(firstDay)}
        onPress={() => stopPlan(plan)}
      />
    </Section>
  );
}

function NoCurrentPlan({ outlook: { plans, exceptions } }: { outlook: PlanOutlook }) {
  const { t } = useLocalization();
  const profile = useProfile();
  if (plans.length + exceptions.length === 0) {
    return <EmptyState glyph={ClipboardList} title={t.plan.empty} hint={t.plan.emptyHint} />;
  }
  return (
    <>
      <Hint>{t.plan.empty}</Hint>
      <PlanExceptionList exceptions={exceptions} medicine={profile} />
    </>
  );
}

function Plans({ outlook }: { outlook: PlanOutlook }) {
  const currentPlan = outlook.plans.find((plan) => coversDay(plan, outlook.today));
  return (
    <>
      {currentPlan ? (
        <CurrentPlan plan={currentPlan} outlook={outlook} />
      ) : (
        <NoCurrentPlan outlook={outlook} />
      )}
      {outlook.plans
        .filter((plan) => plan !== currentPlan)
        .map((plan) => (
          <LaterPlan key={plan.id} plan={plan} outlook={outlook} />
        ))}
    </>
  );
}

export function PlanScreen({ navigation }: RouteProps<'Plan'>) {
  const { t } = useLocalization();
  const { schedules, lastEnded } = useAppState((state) => state.overview);
  const { data: outlook, failure } = useQuery(readPlanOutlook, undefined);
  const [schedule] = schedules;
  const footer = (
    <Button
      kind="main"
      label={schedule ? t.plan.change : t.calendar.addSchedule}
      onPress={() => navigation.navigate('ScheduleEditor', { basedOn: schedule ?? lastEnded })}
    />
  );
  return (
    <Page title={t.plan.title} footer={footer}>
      {outlook ? <Plans outlook={outlook} /> : failure}
    </Page>
  );
}
