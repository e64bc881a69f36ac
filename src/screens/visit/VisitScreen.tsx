import { hasSameTablets } from '../../diary/amounts/amount';
import { findCurrentSchedule } from '../../diary/plan/schedule';
import { Button } from '../../ui/Button';
import { useLocalization } from '../../ui/environment';
import { Section } from '../../ui/layout';
import { Hint } from '../../ui/Text';
import { Page } from '../forms/Page';
import { ReadingCard } from '../inr/ReadingCard';
import { PlanExceptions } from '../plan/PlanExceptions';
import { PlanRows } from '../plan/PlanRows';
import type { RouteProps } from '../routes';
import { useAppState, useProfile, useToday } from '../state/store';
import { CallClinicButton } from './CallButtons';
import { useFinishVisit } from './useFinishVisit';

/** The step between saving an INR and setting the next check. */
export function VisitScreen({ route, navigation }: RouteProps<'Visit'>) {
  const visit = route.params;
  const { t } = useLocalization();
  const finishVisit = useFinishVisit();
  const { schedules, lastEnded } = useAppState((state) => state.overview);
  const today = useToday();
  const profile = useProfile();
  const plan =
    findCurrentSchedule(schedules, today) ??
    (lastEnded && hasSameTablets(lastEnded, profile) ? lastEnded : undefined);

  const openScheduleEditor = () => navigation.replace('ScheduleEditor', { basedOn: plan, visit });
  // A plan never extends itself, so continuing one that has run out means saving it again.
  const keepPlan = () =>
    plan?.endDate && plan.endDate <= today ? openScheduleEditor() : finishVisit(visit);

  const footer = (
    <>
      {plan && <Button label={t.visit.samePlan} onPress={keepPlan} />}
      <Button
        label={plan ? t.visit.changedPlan : t.calendar.addSchedule}
        onPress={openScheduleEditor}
      />
      <Button kind="plain" label={t.visit.notNow} onPress={() => navigation.goBack()} />
    </>
  );
  return (
    <Page title={t.visit.title} footer={footer}>
      <ReadingCard reading={visit.reading} />
      <CallClinicButton inr={visit.reading} />
      <PlanExceptions />
      <Section title={t.visit.question}>
        {plan ? <PlanRows plan={plan} /> : <Hint>{t.plan.empty}</Hint>}
      </Section>
    </Page>
  );
}
