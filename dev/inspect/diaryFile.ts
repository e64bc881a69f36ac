import { createReadStream, existsSync } from 'node:fs';
import { mkdtemp, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';

import { editRangeHistory } from '../../src/diary/inr/targetRange';
import type { Diary } from '../../src/diary/model';
import { resolveSpan } from '../../src/diary/plan/resolveDay';
import { type Day, getLaterDay, MIN_DAY } from '../../src/diary/time/day';
import { createAppStore } from '../../src/store/createStore';
import { changeSettings } from '../../src/store/profile';
import type { AppStore } from '../../src/store/state';
import { readDiary } from '../../src/store/transfer/readDiary';
import { readBackupFile } from '../../src/store/transfer/restore';
import { detectFileKind } from '../../src/transfer/fileKind';
import { createNodeDevice } from '../node/device';
import { openInputFile, readFileStart } from './inputFile';
import { assertDiaryOptions, type InspectOptions } from './options';
import { formatDiary, selectEntriesThrough, writeReport } from './output';

const SQLITE_HEADER = 'SQLite format 3\0';
const PREFIX_BYTE_COUNT = 1024;

/** Returns null for any other file, such as a spreadsheet. */
export async function detectDiaryFormat(path: string) {
  // Reading a prefix from a pipe would consume it.
  if (!(await stat(path)).isFile()) return null;
  const prefix = await readFileStart(path, PREFIX_BYTE_COUNT);
  if (prefix.indexOf(SQLITE_HEADER) === 0) return 'database';
  return detectFileKind(prefix) === 'json' ? 'backup' : null;
}

/** Returns `today`, or the date of the last entry made for a later day. */
function findLastEntryDay({ intakes, overrides, readings, pauses, notes }: Diary, today: Day): Day {
  return [
    ...[...intakes, ...overrides, ...readings].map(({ date }) => date),
    ...pauses.map(({ endDate }) => endDate),
    ...notes.map(({ startDate }) => startDate),
  ].reduce(getLaterDay, today);
}

async function inspectStore(store: AppStore, options: InspectOptions) {
  const today = store.now().day;
  if (options.givenNames.includes('range')) {
    const { range } = options;
    await changeSettings(store, editRangeHistory(range, { ...range, from: null }, today));
  }
  const diary = await store.read(readDiary);
  const through = options.through ?? findLastEntryDay(diary, today);
  const doses = resolveSpan(diary, { from: MIN_DAY, to: through });
  const entries = selectEntriesThrough({ ...diary, doses }, through);
  if (options.report) await writeReport(store, entries, options.report);
  return { ...formatDiary(entries, today, diary.profile), skipped: [] };
}

async function inspectBackup(options: InspectOptions) {
  const { path, clock } = options;
  const store = createAppStore({ ...createNodeDevice(), clock });
  await store.open();
  const file = await openInputFile(path);
  const { diary } = await readBackupFile(store, file);
  await store.write(() => diary);
  return inspectStore(store, options);
}

async function openDatabase(connection: DatabaseSync, { path, clock }: InspectOptions) {
  const errors: unknown[] = [];
  const logError = (error: unknown) => void errors.push(error);
  const store = createAppStore({ ...createNodeDevice(connection), clock, logError });
  await store.open();
  await store.reminders.waitUntilIdle();
  const { phase, profile } = store.state.getState();
  if (phase === 'newer') throw new Error(`${path} is from a newer version of the app.`);
  if (errors.length > 0) throw new Error(`${path} could not be read: ${String(errors[0])}`);
  if (!profile) throw new Error(`${path} holds no diary.`);
  return store;
}

/** Opens a copy, because opening migrates a file and rolls back the journal of an interrupted write. */
async function inspectDatabase(options: InspectOptions) {
  const directory = await mkdtemp(join(tmpdir(), 'inspect-'));
  const copyPath = join(directory, 'diary.sqlite');
  let connection;
  try {
    for (const suffix of ['', '-journal', '-wal']) {
      const sourcePath = options.path + suffix;
      // `copyFile` would also copy a read-only mode.
      if (existsSync(sourcePath)) await writeFile(copyPath + suffix, createReadStream(sourcePath));
    }
    connection = new DatabaseSync(copyPath);
    const store = await openDatabase(connection, options);
    return await inspectStore(store, options).finally(store.reminders.waitUntilIdle);
  } finally {
    connection?.close();
    await rm(directory, { recursive: true });
  }
}

export async function inspectDiaryFile(format: 'backup' | 'database', options: InspectOptions) {
  assertDiaryOptions(options);
  const output = await (format === 'backup' ? inspectBackup(options) : inspectDatabase(options));
  return { output, leftOut: [] };
}
