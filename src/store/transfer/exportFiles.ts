import type { TextFile } from '../../device';
import { serializeBackup } from '../../transfer/backup/serializeBackup';
import { serializeCsv } from '../../transfer/export/exportCsv';
import type { AppStore } from '../state';
import { trackProgress } from '../trackProgress';
import { assertFileReadsBack, BACKUP_MIME_TYPE } from './fileVerification';
import { readDiary } from './readDiary';

export const createBackupFile = (store: AppStore): Promise<TextFile> =>
  trackProgress(store, async (onProgress) => ({
    name: `anticoagulant-diary-backup-${store.now().day}.json`,
    mimeType: BACKUP_MIME_TYPE,
    text: await serializeBackup(await store.read(readDiary), store.now(), onProgress),
  }));

export const createCsvFile = (store: AppStore): Promise<TextFile> =>
  trackProgress(store, async (onProgress) => ({
    name: `anticoagulant-diary-${store.now().day}.csv`,
    mimeType: 'text/csv',
    text: await serializeCsv(await store.read(readDiary), store.now().day, onProgress),
  }));

/** Returns false if cancelled. Throws unless the saved file reads back as `file.text`. */
export async function saveVerifiedFile(store: AppStore, file: TextFile): Promise<boolean> {
  const savedBytes = await store.device.files.saveToDirectory(file);
  if (savedBytes) assertFileReadsBack(file, savedBytes);
  return savedBytes !== null;
}

/** Never rejects: on a full disk the backup itself has still succeeded. */
export const recordBackupTime = (store: AppStore) =>
  store
    .write(({ now }) => ({ deviceState: { lastBackupAt: now.instant } }))
    .catch(store.device.logError);

/** Returns false if cancelled. */
export async function saveBackup(store: AppStore): Promise<boolean> {
  const isSaved = await saveVerifiedFile(store, await createBackupFile(store));
  if (isSaved) await recordBackupTime(store);
  return isSaved;
}
