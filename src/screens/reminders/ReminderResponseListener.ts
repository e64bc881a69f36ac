import { useEffect, useEffectEvent } from 'react';

import { handleReminderResponse } from '../../store/reminders/actions';
import {
  subscribeToResponses,
  type UnlockedResponse,
} from '../../store/reminders/deferredResponses';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { useLocalization } from '../../ui/environment';
import { useConfirming } from '../intake/useConfirming';
import { useRoutes } from '../routes';
import { useAppStore } from '../state/store';
import { useReportFailure } from '../state/useAction';

/** Handles taps on notifications and on their action buttons. Renders nothing. */
export function ReminderResponseListener(): null {
  const store = useAppStore();
  const navigation = useRoutes();
  const { t } = useLocalization();
  const { tapDose } = useConfirming();
  const { showAlert } = useDialogs();
  const reportFailure = useReportFailure();

  async function handleResponse(response: UnlockedResponse) {
    const result = await handleReminderResponse(store, response);
    const { day, appliedAction, doseToPrompt } = result;
    // An open editor may hold unsaved input, so the day is pushed on top of it.
    const opensToday = navigation.isFocused() && (day === null || day === store.now().day);
    if (opensToday) navigation.navigate('Tabs', { screen: 'Today' });
    else if (day && !appliedAction) navigation.navigate('DoseEditor', { date: day });
    if (appliedAction === 'confirmed') store.device.toast(t.confirming.confirmed);
    if (appliedAction === 'snoozed') store.device.toast(t.reminders.snoozed);
    if (result.areRemindersOff) {
      await showAlert({ title: t.reminders.title, message: t.intake.remindersOff });
    }
    if (doseToPrompt) await tapDose(doseToPrompt, result.isAmountUnseen);
  }

  const onResponse = useEffectEvent(
    (response: UnlockedResponse) => void handleResponse(response).catch(reportFailure),
  );
  const onError = useEffectEvent((error: unknown) => void reportFailure(error));
  useEffect(
    () =>
      subscribeToResponses(
        store,
        (response) => onResponse(response),
        (error) => onError(error),
      ),
    [store],
  );
  return null;
}
