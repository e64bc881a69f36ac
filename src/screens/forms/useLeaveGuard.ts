import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useDialogs } from '../../ui/dialogs';
import { useLocalization } from '../../ui/environment';
import { useRoutes } from '../routes';

/**
 * While `unsaved` is true, every way back asks for confirmation. With `stepBack`, it calls
 * that instead. Returns a function that leaves without asking, for use after a save.
 */
export function useLeaveGuard(unsaved: boolean, stepBack?: (() => void) | null) {
  const navigation = useRoutes();
  const { common } = useLocalization().t;
  const { confirm } = useDialogs();
  const saved = useRef(false);

  usePreventRemove(unsaved || !!stepBack, ({ data }) => {
    const go = () => navigation.dispatch(data.action);
    if (saved.current) return go();
    if (stepBack) return stepBack();
    const question = { title: common.discardTitle, cancelLabel: common.keepEditing };
    void confirm(question, common.discard).then((sure) => sure && go());
  });

  return (go: () => void = () => navigation.goBack()) => {
    saved.current = true;
    // The patient may have left during a long save, and the screen now on top is not this one.
    if (navigation.isFocused()) go();
  };
}
