import { isOverdue } from '../../../diary/inr/appointment';
import type { Reading } from '../../../diary/model';
import { clearAwaitedAnswer } from '../../../store/inr/visit';
import type { AppStore } from '../../../store/state';
import { Button, ButtonRow } from '../../../ui/Button';
import { useDialogs } from '../../../ui/dialogs/dialogs';
import { useLocalization } from '../../../ui/environment';
import { Notice } from '../../../ui/Notice';
import { useRoutes } from '../../routes';
import { useAppState, useProfile, useToday } from '../../state/store';
import { useAction } from '../../state/useAction';
import { useCallNumber } from '../../visit/CallButtons';
import { useOfferContinuation } from '../../visit/useOfferContinuation';
import { useVisitSchedule } from '../../visit/useVisitSchedule';

function AnswerPrompt({ reading }: { reading: Reading }) {
  const { t } = useLocalization();
  const messages = t.clinicAnswer;
  const { navigate } = useRoutes();
  const { askConfirmation } = useDialogs();
  const { clinicPhone } = useProfile();
  const today = useToday();
  const appointment = useAppState(({ overview }) => overview.appointment);
  const basedOn = useVisitSchedule();
  const runAction = useAction();
  const offerContinuation = useOfferContinuation();
  const callNumber = useCallNumber();
  const hasNextCheck = !!appointment && !isOverdue(appointment, today);

  async function keepPlan(store: AppStore) {
    await clearAwaitedAnswer(store);
    if (hasNextCheck) await offerContinuation(store);
    else navigate('NextCheck', { after: reading, keepsPlan: true });
  }

  async function callClinic() {
    if (clinicPhone) await callNumber(t.visit.callClinic, clinicPhone);
    else if (await askConfirmation({ title: messages.noNumber }, messages.addNumber, 'main')) {
      navigate('AlertCardEditor');
    }
  }

  const dismiss = {
    label: messages.dismiss,
    onPress: () => runAction(async (store) => void (await clearAwaitedAnswer(store))),
  };
  return (
    <Notice attention message={messages.notEntered} dismiss={dismiss}>
      <ButtonRow>
        <Button grows label={messages.same} onPress={() => runAction(keepPlan)} />
        <Button
          grows
          label={messages.changed}
          onPress={() => navigate('ScheduleEditor', { basedOn, visit: { reading, hasNextCheck } })}
        />
        <Button grows label={messages.call} onPress={callClinic} />
      </ButtonRow>
    </Notice>
  );
}

/** Stays from a new INR until the clinic's answer is entered or the patient dismisses it. */
export function AwaitedAnswerNotice() {
  const reading = useAppState(({ overview }) => overview.awaitedReading);
  return reading && <AnswerPrompt reading={reading} />;
}
