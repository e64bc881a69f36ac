import type { NotificationResponse } from '../../device';
import { parseReminderId } from '../../diary/reminders/reminderPlan';
import type { Day } from '../../diary/time/day';
import type { Now } from '../../diary/time/instant';
import type { AppState, AppStore } from '../state';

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
