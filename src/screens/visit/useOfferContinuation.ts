import { readPlanShortfall, savePlanContinuation } from '../../store/inr/visit';
import type { AppStore } from '../../store/state';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { useLocalization } from '../../ui/environment';
import { useProfile, useToday } from '../state/store';

/** Returns a function that says if the plan ends before the saved next check, and offers to continue it. */
export function useOfferContinuation() {
  const { t, f } = useLocalization();
  const messages = t.continuePlan;
  const { askConfirmation, showAlert } = useDialogs();
  const profile = useProfile();
  const today = useToday();

  return async (store: AppStore) => {
    const shortfall = await readPlanShortfall(store);
    if (!shortfall) return;
    const { plan, lastDay, canContinue, continuedEndDate } = shortfall;
    const { appointment } = store.state.getState().overview;
    const title = (lastDay < today ? t.today.planEnded : t.today.planEnds)(
      f.formatDay(lastDay, 'long'),
    );
    const checkLine = t.common.labelled(
      t.check.title,
      appointment ? f.formatDay(appointment.date, 'long') : t.common.notSet,
    );
    if (!canContinue) {
      await showAlert({ title, message: `${checkLine}\n\n${messages.needsNewPlan}` });
      return;
    }
    const message = [checkLine, '', ...f.describePlan(plan, profile)].join('\n');
    const label = continuedEndDate
      ? messages.until(f.formatDay(continuedEndDate, 'short'))
      : messages.withNoEnd;
    if (await askConfirmation({ title, message, cancelLabel: messages.decline }, label, 'tinted')) {
      await savePlanContinuation(store);
    }
  };
}
