import { clearAwaitedAnswer } from '../../store/inr/visit';
import type { AppStore } from '../../store/state';
import { Button } from '../../ui/Button';
import { useLocalization } from '../../ui/environment';
import { Section } from '../../ui/layout';
import { Page } from '../forms/Page';
import { ReadingCard } from '../inr/ReadingCard';
import { SinceInrLink } from '../inr/SinceInrLink';
import { CurrentPlanSummary } from '../plan/CurrentPlanSummary';
import type { RouteProps } from '../routes';
import { useAction } from '../state/useAction';
import { CallClinicButton } from './CallButtons';
import { useOfferContinuation } from './useOfferContinuation';
import { useVisitSchedule } from './useVisitSchedule';

/** The step between saving an INR and setting the next check. */
export function VisitScreen({ route, navigation }: RouteProps<'Visit'>) {
  const visit = route.params;
  const { t } = useLocalization();
  const runAction = useAction();
  const offerContinuation = useOfferContinuation();
  const schedule = useVisitSchedule();

  const openScheduleEditor = () =>
    navigation.replace('ScheduleEditor', { basedOn: schedule, visit });

  async function keepPlan(store: AppStore) {
    await clearAwaitedAnswer(store);
    if (visit.hasNextCheck) {
      await offerContinuation(store);
      navigation.goBack();
    } else {
      navigation.replace('NextCheck', { after: visit.reading, keepsPlan: true });
    }
  }

  const footer = (
    <>
      {schedule && <Button label={t.visit.samePlan} onPress={() => runAction(keepPlan)} />}
      <Button
        label={schedule ? t.visit.changedPlan : t.calendar.addSchedule}
        onPress={openScheduleEditor}
      />
      <Button kind="plain" label={t.clinicAnswer.notHeardYet} onPress={() => navigation.goBack()} />
    </>
  );
  return (
    <Page title={t.visit.title} footer={footer}>
      <ReadingCard reading={visit.reading} />
      <CallClinicButton inr={visit.reading} />
      <SinceInrLink visitDate={visit.reading.date} />
      <Section title={t.visit.question}>
        <CurrentPlanSummary />
      </Section>
    </Page>
  );
}
