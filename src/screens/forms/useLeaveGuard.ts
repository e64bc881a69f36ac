import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useDialogs } from '../../ui/dialogs/dialogs';
import { useLocalization } from '../../ui/environment';
import { useRoutes } from '../routes';

/**
 * While `hasUnsavedChanges` is true, every way back asks for confirmation. With `stepBack`, it calls
 * that instead. Returns a function that leaves without asking, for use after a save.
 */
export function useLeaveGuard(hasUnsavedChanges: boolean, stepBack?: (() => void) | null) {
  const navigation = useRoutes();
  const { common } = useLocalization().t;
  const { askConfirmation } = useDialogs();
  const isSaved = useRef(false);

  usePreventRemove(hasUnsavedChanges || !!stepBack, ({ data }) => {
    const navigateAway = () => navigation.dispatch(data.action);
    if (isSaved.current) return navigateAway();
    if (stepBack) return stepBack();
    const question = { title: common.discardTitle, cancelLabel: common.keepEditing };
    void askConfirmation(question, common.discard).then(
      (isConfirmed) => isConfirmed && navigateAway(),
    );
  });

  return (navigateAway: () => void = () => navigation.goBack()) => {
    isSaved.current = true;
    // The patient may have left during a long save, and the screen now on top is not this one.
    if (navigation.isFocused()) navigateAway();
  };
}
