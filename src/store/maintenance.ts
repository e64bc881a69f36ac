import { selectFirstDay } from '../db/dayQueries';
import { INITIAL_DEVICE_STATE } from '../diary/model';
import { daysBetween } from '../diary/time/day';
import { dayOfInstant } from '../diary/time/instant';
import type { AppStore } from './state';

const BACKUP_INTERVAL_DAYS = 30;

/** With no backup yet, the interval runs from the diary's first entry. */
export const isBackupOverdue = (store: AppStore) =>
  store.read(async ({ db, now }) => {
    const { lastBackupAt } = store.state.getState().deviceState;
    const since = lastBackupAt ? dayOfInstant(lastBackupAt) : await selectFirstDay(db);
    return since !== null && daysBetween(since, now.day) > BACKUP_INTERVAL_DAYS;
  });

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
  await store.write(() => ({ removeAll: true }));
}
