import type { AuthenticationResult } from '../device';
import type { DeviceState } from '../diary/deviceState';
import type { AppStore } from './state';

function requestAuthentication({ device, state }: AppStore): Promise<AuthenticationResult> {
  const { t } = state.getState().localization;
  return device.screenLock.authenticate({ prompt: t.lock.unlock, cancel: t.common.cancel });
}

export const saveLock = (store: AppStore, lock: DeviceState['lock']) =>
  store.write(() => ({ deviceState: { lock } }));

/** Switches the lock on only once the patient has shown that they can open it. */
export async function enableLock(store: AppStore): Promise<AuthenticationResult> {
  const result = await requestAuthentication(store);
  if (result === 'granted') await saveLock(store, { showsAlertCard: false });
  return result;
}

/** A phone whose own lock was removed opens the diary, because the app has no secret to ask for. */
export async function unlockDiary(store: AppStore): Promise<AuthenticationResult> {
  const result = await requestAuthentication(store);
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
