import type { Reading } from '../../diary/model';
import { deleteReading } from '../../store/inr/readings';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { useLocalization } from '../../ui/environment';
import { useAction } from '../state/useAction';

export function useDeleteReading(onDeleted?: () => void) {
  const { t, f } = useLocalization();
  const { askConfirmation } = useDialogs();
  const runAction = useAction();
  return (reading: Reading) =>
    runAction(async (store) => {
      const message = `${t.inr.name} ${f.formatInrWithSource(reading)}\n${f.formatReadingTime(reading)}`;
      if (!(await askConfirmation({ title: t.inr.deleteTitle, message }, t.common.delete)))
        return null;
      await deleteReading(store, reading.id);
      onDeleted?.();
      return t.inr.deleted;
    });
}
