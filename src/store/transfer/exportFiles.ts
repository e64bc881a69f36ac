import type { TextFile } from '../../device';
import { serializeBackup } from '../../transfer/backup/serializeBackup';
import { serializeCsv } from '../../transfer/csv/exportCsv';
import { decodeUtf8, FileError } from '../../transfer/fileText';
import type { AppStore } from '../state';
import { readDiary } from './readDiary';

export const createBackupFile = (store: AppStore): Promise<TextFile> =>
  store.read(async (turn) => ({
    name: `anticoagulant-diary-backup-${turn.now.day}.json`,
    mimeType: 'application/json',
    text: serializeBackup(await readDiary(turn), turn.now),
  }));

export const createCsvFile = (store: AppStore): Promise<TextFile> =>
  store.read(async (turn) => ({
    name: `anticoagulant-diary-${turn.now.day}.csv`,
    mimeType: 'text/csv',
    text: serializeCsv(await readDiary(turn), turn.now.day),
  }));

/** Returns false if cancelled. Throws unless the saved file reads back as `file.text`. */
export async function saveVerifiedFile(store: AppStore, file: TextFile): Promise<boolean> {
  const savedBytes = await store.device.files.saveToDirectory(file);
  if (!savedBytes) return false;
  // TextDecoder strips a byte-order mark.
  const expectedText = file.text.replace(/^\ufeff/, '');
  if (decodeUtf8(savedBytes, 'readBackMismatch') !== expectedText)
    throw new FileError('readBackMismatch');
  return true;
}

export const recordBackupTime = (store: AppStore) =>
  store.write(({ now }) => ({ housekeeping: { lastBackupAt: now.instant } }));

/** Returns false if cancelled. */
export async function saveBackup(store: AppStore): Promise<boolean> {
  const isSaved = await saveVerifiedFile(store, await createBackupFile(store));
  if (isSaved) await recordBackupTime(store);
  return isSaved;
}
