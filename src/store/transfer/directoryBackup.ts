import pLimit from 'p-limit';

import type { BackupDirectories } from '../../device';
import { isWeeklyCopyDue, listExpiredWeeklyCopies } from '../../diary/backups/rotation';
import type { BackupDirectory } from '../../diary/deviceState';
import type { Now } from '../../diary/time/instant';
import { serializeBackup } from '../../transfer/backup/serializeBackup';
import type { AppStore } from '../state';
import { trackProgress } from '../trackProgress';
import { assertFileReadsBack, BACKUP_MIME_TYPE } from './fileVerification';
import { readDiary, serializeDiaryWhileIdle } from './readDiary';

/** Separate from the store's queue, so that a slow memory card never delays confirming a dose. */
const enqueue = pLimit(1);

function getDirectories({ device }: AppStore): BackupDirectories {
  const { backupDirectories } = device.files;
  if (!backupDirectories) throw new Error('files.backupDirectories is null on this device');
  return backupDirectories;
}

/** Another diary's files are never counted or deleted, because a phone can change hands. */
const selectOwnFiles = (files: BackupDirectory['files'], diaryId: string | null) =>
  files.filter((file) => file.diaryId === diaryId);

const clearFailure = (store: AppStore) => store.state.setState({ directoryBackupFailedOn: null });

type SerializedDiary = { diaryId: string | null; text: string };

/** Returns the URI of a new file that has been read back. A failure leaves no file behind. */
async function writeVerifiedFile(
  store: AppStore,
  directoryUri: string,
  { diaryId, text }: SerializedDiary,
  now: Now,
) {
  const directories = getDirectories(store);
  // Two phones may sync one directory, so the name includes part of the diary id.
  const suffix = (diaryId ?? '').replace(/\W/g, '').slice(-6);
  const file = {
    name: `anticoagulant-diary-weekly-${now.day}-${suffix}.json`,
    mimeType: BACKUP_MIME_TYPE,
    text,
  };
  const uri = await directories.createFile(directoryUri, file);
  try {
    assertFileReadsBack(file, await directories.writeFile(uri, file.text));
  } catch (error) {
    await directories.removeFile(uri).catch(store.device.logError);
    throw error;
  }
  return uri;
}

/** Deletes only files whose URI it recorded, and only once the new one is verified. */
async function writeBackup(store: AppStore, directory: BackupDirectory, diary: SerializedDiary) {
  const now = store.now();
  const { diaryId } = diary;
  const uri = await writeVerifiedFile(store, directory.uri, diary, now);
  // The URI of a file that the patient deleted can be given out again.
  const files = [
    { uri, day: now.day, diaryId },
    ...directory.files.filter((file) => file.uri !== uri),
  ];
  const expiredFiles = listExpiredWeeklyCopies(selectOwnFiles(files, diaryId), now.day);
  const backupDirectory = {
    ...directory,
    files: files.filter((file) => !expiredFiles.includes(file)),
  };
  // The diary may have been erased while the file was written.
  await store.write(({ isSetUp }) =>
    isSetUp ? { deviceState: { backupDirectory, lastBackupAt: now.instant } } : {},
  );
  clearFailure(store);
  for (const file of expiredFiles) {
    await getDirectories(store).removeFile(file.uri).catch(store.device.logError);
  }
}

/** Backs up at once. The directory becomes the setting only if that succeeds. */
export const backUpToDirectory = (store: AppStore, { uri, name }: Omit<BackupDirectory, 'files'>) =>
  enqueue(async () => {
    const previous = store.state.getState().deviceState.backupDirectory;
    const files = previous?.uri === uri ? previous.files : [];
    const diary = await store.read(readDiary);
    const text = await trackProgress(store, (onProgress) =>
      serializeBackup(diary, store.now(), onProgress),
    );
    await writeBackup(store, { uri, name, files }, { diaryId: diary.profile.diaryId, text });
  });

/** Returns false if cancelled. */
export async function chooseBackupDirectory(store: AppStore): Promise<boolean> {
  const directory = await getDirectories(store).pick();
  if (directory) await backUpToDirectory(store, directory);
  return directory !== null;
}

/** The files stay in the directory. */
export const stopDirectoryBackups = (store: AppStore) =>
  enqueue(async () => {
    await store.write(() => ({ deviceState: { backupDirectory: null } }));
    clearFailure(store);
  });

async function writeWeeklyBackup(store: AppStore): Promise<void> {
  const { profile, deviceState, directoryBackupFailedOn } = store.state.getState();
  const directory = deviceState.backupDirectory;
  const today = store.now().day;
  if (!profile || !directory || directoryBackupFailedOn === today) return;
  // A restore that can still be undone may be of the wrong file.
  if (deviceState.undo?.of === 'restore') return;
  if (!isWeeklyCopyDue(selectOwnFiles(directory.files, profile.diaryId), today)) return;

  const { text, isCurrent } = await serializeDiaryWhileIdle(store, profile);
  // The caller retries after each write.
  if (isCurrent()) await writeBackup(store, directory, { diaryId: profile.diaryId, text });
}

/** Never rejects: a failure sets `directoryBackupFailedOn`, and is retried on the next day. */
export const writeDirectoryBackupIfDue = (store: AppStore): Promise<void> =>
  enqueue(() => writeWeeklyBackup(store)).catch((error) => {
    store.device.logError(error);
    store.state.setState({ directoryBackupFailedOn: store.now().day });
  });
