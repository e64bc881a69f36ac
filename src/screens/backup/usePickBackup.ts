import type { AppStore } from '../../store/state';
import { findTables, pickInputFile } from '../../store/transfer/importFile';
import { readBackupFile } from '../../store/transfer/restore';
import type { Backup } from '../../transfer/backup/parseBackup';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { useLocalization } from '../../ui/environment';
import { useRoutes } from '../routes';

/** The returned function gives null if cancelled, or if the file is a spreadsheet, which it offers to import. */
export function usePickBackup() {
  const messages = useLocalization().t.csvImport;
  const { askConfirmation, showAlert } = useDialogs();
  const navigation = useRoutes();
  return async (store: AppStore): Promise<Backup | null> => {
    const file = await pickInputFile(store);
    if (!file) return null;
    const tables = file.isJson ? null : await findTables(file);
    if (!tables) return readBackupFile(store, file);
    const title = messages.isSpreadsheet;
    if (!store.state.getState().profile) await showAlert({ title, message: messages.setUpFirst });
    else if (await askConfirmation({ title }, messages.confirm, 'main'))
      navigation.replace('Import', { tables });
    return null;
  };
}
