import { useEffect, useEffectEvent, useRef } from 'react';

import { unlockDiary } from '../../store/lock';
import { useEnvironment, useLocalization } from '../../ui/environment';
import { useAction } from '../state/useAction';

/** Opens the system's prompt once each time that the patient comes to the app, and on request. */
export function useUnlock() {
  const { t } = useLocalization();
  const { device } = useEnvironment();
  const runAction = useAction();
  const isPromptOpen = useRef(false);

  const unlock = () =>
    runAction(async (store) => {
      isPromptOpen.current = true;
      const result = await unlockDiary(store).finally(() => (isPromptOpen.current = false));
      return result === 'unavailable' ? t.lock.noPhoneLock : null;
    });

  const openPrompt = useEffectEvent(() => void unlock());
  useEffect(() => {
    // The prompt itself takes the app out of the foreground, so cancelling it must not reopen it.
    let isPromptDue = device.isInBackground();
    if (!isPromptDue) openPrompt();
    const unsubscribeFromBackground = device.onBackground(() => {
      isPromptDue = !isPromptOpen.current;
    });
    const unsubscribeFromForeground = device.onForeground(() => {
      if (isPromptDue) openPrompt();
      isPromptDue = false;
    });
    return () => {
      unsubscribeFromBackground();
      unsubscribeFromForeground();
    };
  }, [device]);

  return unlock;
}
