import type { Reading } from '../../diary/model';
import { deleteReading } from '../../store/inr/readings';
import { useDialogs } from '../../ui/dialogs';
import { useLocalization } from '../../ui/environment';
import { useAction } from '../state/useAction';

export function useDeleteReading(onDeleted?: () => void) {
  const { t, f } = useLocalization();
  const { confirm } = useDialogs();
  const run = useAction();
  return (reading: Reading) =>
    run(async (store) => {
      const message = `${t.inr.name} ${f.inrWithSource(reading)}\n${f.measured(reading)}`;
      if (!(await confirm({ title: t.inr.deleteTitle, message }, t.common.delete))) return null;
      await deleteReading(store, reading.id);
      onDeleted?.();
      return t.inr.deleted;
    });
}
