import { selectFirstDay } from '../../db/dayQueries';
import type { Device, Files } from '../../device';
import { isWeeklyCopyDue, listExpiredWeeklyCopies } from '../../diary/backups/rotation';
import type { Format1Diary } from '../../diary/format1';
import type { Diary } from '../../diary/model';
import type { Day } from '../../diary/time/day';
import type { Now, Time, WallTime } from '../../diary/time/instant';
import { serializeBackup, serializeFormat1Backup } from '../../transfer/backup/serializeBackup';
import type { AppStore } from '../state';
import { serializeDiaryWhileIdle } from './readDiary';

/**
 * Counted per reason, so that one kind of copy never evicts another. 'restore' is the copy from
 * before a run of restores, and 'retry' one from within it.
 */
const MAX_COPY_COUNTS = { import: 2, restore: 3, retry: 2, upgrade: 1 };

/** The sequence number orders the copies, because the clock can be set back. */
const FILE_NAME =
  /^(\d+)_(\d{4}-\d\d-\d\d)_(\d\d)(\d\d)_(weekly|import|restore|retry|upgrade)\.json$/;

export type SafetyCopy = WallTime & {
  name: string;
  sequenceNumber: number;
  reason: 'weekly' | keyof typeof MAX_COPY_COUNTS;
};

function parseFileName(name: string): SafetyCopy[] {
  const match = FILE_NAME.exec(name);
  if (!match) return [];
  const [, sequenceNumber, day, hour, minute, reason] = match;
  return [
    {
      name,
      sequenceNumber: Number(sequenceNumber),
      day: day as Day,
      time: `${hour}:${minute}` as Time,
      reason: reason as SafetyCopy['reason'],
    },
  ];
}

/** Newest first. */
export async function listSafetyCopies({ safetyCopies }: Files): Promise<SafetyCopy[]> {
  const copies = (await safetyCopies.list()).flatMap(parseFileName);
  return copies.sort((a, b) => b.sequenceNumber - a.sequenceNumber);
}

/** `olderCopies` are newest first. */
function listExpiredCopies(olderCopies: SafetyCopy[], newCopy: SafetyCopy): SafetyCopy[] {
  const { reason, day } = newCopy;
  const copies = [newCopy, ...olderCopies.filter((copy) => copy.reason === reason)];
  return reason === 'weekly'
    ? listExpiredWeeklyCopies(copies, day)
    : copies.slice(MAX_COPY_COUNTS[reason]);
}

type CopyRequest = { text: string; reason: SafetyCopy['reason']; now: Now; undoCopyName?: string };

/** Writes the file, evicts the oldest of its reason except `undoCopyName`, and returns its name. */
async function writeCopyFile(
  { files, logError }: Device,
  { text, reason, now, undoCopyName }: CopyRequest,
) {
  const copies = await listSafetyCopies(files);
  const sequenceNumber = (copies[0]?.sequenceNumber ?? 0) + 1;
  const name = `${sequenceNumber}_${now.day}_${now.time.replace(':', '')}_${reason}.json`;
  try {
    await files.safetyCopies.write(name, text);
  } catch (error) {
    // A truncated file would count as the latest copy and evict a readable one.
    await files.safetyCopies.remove(name).catch(logError);
    throw error;
  }

  const newCopy = { name, sequenceNumber, reason, day: now.day, time: now.time };
  for (const copy of listExpiredCopies(copies, newCopy)) {
    if (copy.name !== undoCopyName) await files.safetyCopies.remove(copy.name);
  }
  return name;
}

/** Returns the file name. Call it inside `store.read` or `store.write`, so that no erase overlaps it. */
export async function writeSafetyCopy(
  store: AppStore,
  diary: Diary,
  reason: SafetyCopy['reason'],
  now: Now,
) {
  const undoCopyName = store.state.getState().deviceState.undo?.copy;
  const text = await serializeBackup(diary, now);
  return writeCopyFile(store.device, { text, reason, now, undoCopyName });
}

export const writeUpgradeCopy = async (device: Device, diary: Format1Diary, now: Now) =>
  writeCopyFile(device, { text: await serializeFormat1Backup(diary, now), reason: 'upgrade', now });

async function writeWeeklyCopy(store: AppStore): Promise<void> {
  const { profile } = store.state.getState();
  if (!profile) return;
  const copies = await listSafetyCopies(store.device.files);
  const weeklyCopies = copies.filter(({ reason }) => reason === 'weekly');
  if (!isWeeklyCopyDue(weeklyCopies, store.now().day)) return;
  if ((await store.read(({ db }) => selectFirstDay(db))) === null) return;

  const { text, isCurrent } = await serializeDiaryWhileIdle(store, profile);
  await store.read(async ({ now }) => {
    // The caller retries after each write.
    if (isCurrent()) await writeCopyFile(store.device, { text, reason: 'weekly', now });
  });
}

/** Never rejects: a failure sets `hasSafetyCopyFailed`, which also stops retries until a restart. */
export async function writeWeeklyCopyIfDue(store: AppStore): Promise<void> {
  if (store.state.getState().hasSafetyCopyFailed) return;
  await writeWeeklyCopy(store).catch((error) => {
    store.device.logError(error);
    store.state.setState({ hasSafetyCopyFailed: true });
  });
}
