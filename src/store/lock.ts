import type { AuthenticationResult, NotificationResponse } from '../device';
import type { DeviceState } from '../diary/model';
import { parseReminderId } from '../diary/reminders/reminderPlan';
import type { Day } from '../diary/time/day';
import type { Now } from '../diary/time/instant';
import type { AppState, AppStore } from './state';

function authenticate({ device, state }: AppStore): Promise<AuthenticationResult> {
  const { t } = state.getState().localization;
  return device.screenLock.authenticate({ prompt: t.lock.unlock, cancel: t.common.cancel });
}

export const saveLock = (store: AppStore, lock: DeviceState['lock']) =>
  store.write(() => ({ deviceState: { lock } }));

/** Switches the lock on only once the patient has shown that they can open it. */
export async function enableLock(store: AppStore): Promise<AuthenticationResult> {
  const result = await authenticate(store);
  if (result === 'granted') await saveLock(store, { showsAlertCard: false });
  return result;
}

/** A phone whose own lock was removed opens the diary, because the app has no secret to ask for. */
export async function unlockDiary(store: AppStore): Promise<AuthenticationResult> {
  const result = await authenticate(store);
  if (result !== 'denied') store.state.setState({ isLocked: false });
  return result;
}

/** Hides the app switcher's preview, and locks on leaving the app. Returns a function that stops both. */
export function startLockProtection({ device, state }: AppStore): () => void {
  const setPreviewHidden = (isHidden: boolean) =>
    void device.screenLock.setPreviewHidden(isHidden).catch(device.logError);
  setPreviewHidden(true);
  const unsubscribe = device.onBackground(() => state.setState({ isLocked: true }));
  return () => {
    unsubscribe();
    setPreviewHidden(false);
  };
}

/** `respondedAt` is set if the response waited for an unlock. */
export type UnlockedResponse = NotificationResponse & { respondedAt?: Now };

const selectDeferredResponses = ({ deviceState }: AppState) =>
  deviceState.deferredResponses as UnlockedResponse[];

const getDeferredResponses = ({ state }: AppStore) => selectDeferredResponses(state.getState());

export const hasDeferredAction = (state: AppState): boolean =>
  selectDeferredResponses(state).some(({ action }) => action !== 'open');

export const listDeferredTakenDates = (state: AppState): Day[] =>
  selectDeferredResponses(state)
    .filter(({ action }) => action === 'taken')
    .flatMap(({ id }) => parseReminderId(id)?.date ?? []);

/** It is saved, because the system hands a response over only once and the app may be killed. */
const deferResponse = (store: AppStore, response: NotificationResponse) =>
  store.write(({ now }) => ({
    deviceState: {
      deferredResponses: [...getDeferredResponses(store), { ...response, respondedAt: now }],
    },
  }));

async function takeDeferredResponses(store: AppStore): Promise<UnlockedResponse[]> {
  // The read waits for a response that is still being saved.
  const responses = await store.read(() => Promise.resolve(getDeferredResponses(store)));
  if (responses.length === 0) return [];
  await store.write(() => ({
    deviceState: { deferredResponses: getDeferredResponses(store).slice(responses.length) },
  }));
  // A plain tap from an earlier day would open that day's dose in place of today's.
  return responses.filter(
    ({ action, respondedAt }) => action !== 'open' || respondedAt?.day === store.now().day,
  );
}

/** Like `reminders.onResponse`, but a response to a locked app is emitted after the unlock. */
export function subscribeToResponses(
  store: AppStore,
  listener: (response: UnlockedResponse) => void,
  onError: (error: unknown) => void,
): () => void {
  const { device, state } = store;
  const emitDeferredResponses = () =>
    void takeDeferredResponses(store).then(
      (responses) => responses.forEach((response) => listener(response)),
      onError,
    );

  if (!state.getState().isLocked) emitDeferredResponses();
  const unsubscribeFromLock = state.subscribe(({ isLocked }, previous) => {
    if (previous.isLocked && !isLocked) emitDeferredResponses();
  });
  const unsubscribeFromDevice = device.reminders.onResponse((response) => {
    if (state.getState().isLocked) deferResponse(store, response).catch(onError);
    else listener(response);
  });
  return () => {
    unsubscribeFromLock();
    unsubscribeFromDevice();
  };
}
