import { selectFirstDay } from '../../db/dayQueries';
import type { Device, Files } from '../../device';
import type { Format1Diary } from '../../diary/format1';
import type { Diary } from '../../diary/model';
import { type Day, daysBetween } from '../../diary/time/day';
import type { Now, Time, WallTime } from '../../diary/time/instant';
import { serializeBackup, serializeFormat1Backup } from '../../transfer/backup/serializeBackup';
import type { AppStore } from '../state';
import { readDiaryInPages } from './readDiary';

/** Counted per reason, so that a series of imports cannot evict the weekly copies. */
const MAX_COPY_COUNTS = { weekly: 4, import: 2, restore: 2, upgrade: 1 };
const WEEKLY_INTERVAL_DAYS = 7;

/** The sequence number orders the copies, because the clock can be set back. */
const FILE_NAME = /^(\d+)_(\d{4}-\d\d-\d\d)_(\d\d)(\d\d)_(weekly|import|restore|upgrade)\.json$/;

export type SafetyCopy = WallTime & {
  name: string;
  sequenceNumber: number;
  reason: keyof typeof MAX_COPY_COUNTS;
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

  const evictedCopies = copies
    .filter((copy) => copy.reason === reason)
    .slice(MAX_COPY_COUNTS[reason] - 1);
  for (const copy of evictedCopies) {
    if (copy.name !== undoCopyName) await files.safetyCopies.remove(copy.name);
  }
  return name;
}

/** Returns the file name. Call it inside `store.read` or `store.write`, so that no erase overlaps it. */
export function writeSafetyCopy(
  store: AppStore,
  diary: Diary,
  reason: SafetyCopy['reason'],
  now: Now,
) {
  const undoCopyName = store.state.getState().deviceState.undo?.copy;
  const text = serializeBackup(diary, now);
  return writeCopyFile(store.device, { text, reason, now, undoCopyName });
}

export const writeUpgradeCopy = (device: Device, diary: Format1Diary, now: Now) =>
  writeCopyFile(device, { text: serializeFormat1Backup(diary, now), reason: 'upgrade', now });

const yieldToEventLoop = () => new Promise((resolve) => setTimeout(resolve, 0));

async function writeWeeklyCopy(store: AppStore): Promise<void> {
  const { profile, revision } = store.state.getState();
  if (!profile) return;
  const lastCopy = (await listSafetyCopies(store.device.files)).find(
    ({ reason }) => reason === 'weekly',
  );
  if (lastCopy && Math.abs(daysBetween(lastCopy.day, store.now().day)) < WEEKLY_INTERVAL_DAYS)
    return;
  if ((await store.read(({ db }) => selectFirstDay(db))) === null) return;

  const diary = await readDiaryInPages(profile, async (select) => {
    await yieldToEventLoop();
    return store.read(({ db }) => select(db));
  });
  await store.read(async ({ now }) => {
    // A write between two pages makes `diary` inconsistent. The caller retries after each write.
    if (store.state.getState().revision === revision)
      await writeSafetyCopy(store, diary, 'weekly', now);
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
