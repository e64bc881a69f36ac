import type { AppStore } from '../../store/state';
import { chooseBackupDirectory } from '../../store/transfer/directoryBackup';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { useLocalization } from '../../ui/environment';

/** Imported on demand, so that Today does not load the CSV writer. */
const loadExportFiles = () => import('../../store/transfer/exportFiles');

/** The ways to make a backup, each an `Action`. */
export function useBackupActions() {
  const { t } = useLocalization();
  const messages = t.backup;
  const { askConfirmation } = useDialogs();

  async function saveFile(store: AppStore) {
    const { saveBackup } = await loadExportFiles();
    return (await saveBackup(store)) ? messages.saved : null;
  }

  async function shareFile(store: AppStore) {
    const { createBackupFile, recordBackupTime } = await loadExportFiles();
    await store.device.files.share(await createBackupFile(store));
    // The share sheet resolves the same way when it is cancelled.
    const question = { title: messages.sharedQuestion, cancelLabel: messages.sharedNo };
    if (await askConfirmation(question, messages.sharedYes, 'tinted'))
      await recordBackupTime(store);
  }

  const chooseDirectory = async (store: AppStore) =>
    (await chooseBackupDirectory(store)) ? messages.saved : null;

  return { saveFile, shareFile, chooseDirectory };
}
