import { selectFirstDay } from '../db/dayQueries';
import { isBackupOverdue } from '../diary/backups/overdue';
import { INITIAL_DEVICE_STATE } from '../diary/deviceState';
import type { AppStore } from './state';

export const readIsBackupOverdue = (store: AppStore) =>
  store.read(async ({ db, now }) =>
    isBackupOverdue(store.state.getState().deviceState, await selectFirstDay(db), now.day),
  );

export const postponeBackup = (store: AppStore) =>
  store.write(({ now }) => ({ deviceState: { backupPostponedOn: now.day } }));

export const dismissMissingEntries = (store: AppStore) =>
  store.write(() => ({ deviceState: { missingEntriesSince: null } }));

export const dismissPlanPrompt = (store: AppStore) =>
  store.write(() => ({ deviceState: { askIfPlanCurrent: false } }));

/** Files are deleted before the commit, so a failure leaves the diary intact and can be retried. */
export const eraseAllData = (store: AppStore) =>
  store.write(async () => {
    const { files, database } = store.device;
    await files.clearCache();
    await database.deleteArchivedFiles();
    for (const name of await files.safetyCopies.list()) await files.safetyCopies.remove(name);
    return { removeAll: true, deviceState: INITIAL_DEVICE_STATE };
  });

/** Archives an unreadable database file and opens an empty one. */
export async function startNewDiary(store: AppStore): Promise<void> {
  await store.replaceDatabase();
  await store.write(() => ({ removeAll: true, deviceState: { hasStartedNewDiary: true } }));
}
