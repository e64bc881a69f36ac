import { useDialogs } from '../../ui/dialogs/dialogs';
import { useLocalization } from '../../ui/environment';
import { useAppState } from '../state/store';
import { useAction } from '../state/useAction';

/** Returns the props of a control that undoes the last import or restore, or null if none can be. */
export function useUndoTransfer() {
  const { t } = useLocalization();
  const { askConfirmation } = useDialogs();
  const runAction = useAction();
  const undo = useAppState(({ deviceState }) => deviceState.undo);
  if (!undo) return null;

  const label = t.undoTransfer[undo.of];
  const onPress = () =>
    runAction(async (store) => {
      if (!(await askConfirmation({ title: label, message: t.undoTransfer.message }, label)))
        return null;
      // Imported on demand, so that Today and More do not load zod.
      const { undoTransfer } = await import('../../store/transfer/restore');
      await undoTransfer(store);
      // The undo may have changed the language.
      return store.state.getState().localization.t.confirming.undone;
    });
  return { label, onPress };
}
