// Whatever the app writes, it reads.
import { randomUUID } from 'node:crypto';

import * as fc from 'fast-check';

import { addDays } from '../../src/diary/time/day';
import { createCsvFile } from '../../src/store/transfer/exportFiles';
import { readTableFile } from '../../src/store/transfer/importFile';
import { readBackupFile } from '../../src/store/transfer/restore';
import { createPickedFile } from '../stubs/files';
import { arbitraryDiary } from '../support/arbitraries';
import { createPatient, openApp, toStoredAmount } from '../support/patient';
import { createBackupText, CSV_HEADER, importCsv, readCsv } from '../support/transfer';

const MAX_FILE_BYTES = 20 * 1024 * 1024;

/** The first release had no limit on text, so a diary may hold any of these. */
const OLDER_TEXTS = {
  'a NUL': 'a\0b',
  '100,001 characters': 'a'.repeat(100_001),
  '300,000 "["': '['.repeat(300_000),
  '100,000 commas and quotation marks': ',"'.repeat(50_000),
  '20,000 lines': `${'a,\n'.repeat(20_000)}a`,
};

const readOwnBackup = async (app) =>
  readBackupFile(app.store, createPickedFile(await createBackupText(app)));

/** Saves `diary` as a restore does, with `text` as its first note and first comment. */
async function openWithText(diary, text) {
  const replaceFirst = (records, fields) =>
    records.map((record, index) => (index === 0 ? { ...record, ...fields } : record));
  const app = await openApp();
  await app.store.write(() => ({
    ...diary,
    notes: replaceFirst(diary.notes, { text }),
    readings: replaceFirst(diary.readings, { comment: text }),
    removeAll: true,
  }));
  return app;
}

describe.each(Object.keys(OLDER_TEXTS))('a note with %s', (name) => {
  const text = OLDER_TEXTS[name];
  let app;
  beforeAll(async () => {
    const source = await createPatient();
    await source.enterDose('2027-03-04', 1, { note: 'short' });
    app = await openWithText(await source.readDiary(), text);
  });

  test('is read back whole from a backup', async () => {
    const { diary } = await readOwnBackup(app);
    expect(diary.notes[0].text === text).toBe(true);
  });

  test('is read back from an export, less any NUL', async () => {
    const target = await createPatient();
    await importCsv(target, (await createCsvFile(app.store)).text, { includeUpcoming: true });
    expect((await target.readDose('2027-03-04')).note === text.replace('\0', '')).toBe(true);
  });
});

describe('after a legal 70,000-row import', () => {
  const DOSE_COUNT = 31_000;
  let app;
  let backupText;
  beforeAll(async () => {
    const rows = Array.from({ length: 70_000 }, (_, index) => {
      const date = addDays('1941-01-01', index % DOSE_COUNT);
      return index < DOSE_COUNT
        ? `${date},5,mg,2,Copied from the paper booklet`
        : `${date},,,2.${Math.floor(index / DOSE_COUNT)},`;
    });
    app = await createPatient();
    app.device.newId = randomUUID;
    await importCsv(app, [CSV_HEADER, ...rows].join('\n'));
    backupText = await createBackupText(app);
  }, 120_000);

  test('the backup is over the size limit, and is read back', async () => {
    const file = createPickedFile(backupText);
    expect(file.size).toBeGreaterThan(MAX_FILE_BYTES);
    const { diary } = await readBackupFile(app.store, file);
    expect([diary.intakes.length, diary.readings.length]).toEqual([DOSE_COUNT, 70_000]);
  });

  test('the export is over the row limit, and is read back', async () => {
    const [table] = await readTableFile(createPickedFile((await createCsvFile(app.store)).text));
    expect([table.rows.length, table.titleRows.length]).toEqual([DOSE_COUNT + 70_000, 0]);
  });

  test('the backup with one byte added is refused from its first bytes alone', async () => {
    const file = createPickedFile(`${backupText} `);
    const readBytes = jest.spyOn(file, 'bytes');
    await expect(readBackupFile(app.store, file)).rejects.toMatchObject({ reason: 'tooLarge' });
    expect(readBytes.mock.calls).toEqual([[expect.any(Number)]]);
  });
});

test.each([
  [
    'parts taken in two zones',
    'Date,Name,Dose,Status,Time taken\n2027-03-01,Warfarin,3 mg,taken,2027-03-01T18:00+01:00\n2027-03-01,Warfarin,2 mg,taken,2027-03-01T17:30Z',
  ],
  [
    'an earlier time after the time taken',
    'date,dose,taken_at,earlier_times\n2027-03-01,5 mg,08:00,11:00',
  ],
])('an import with %s gives a backup that is read back', async (_name, csv) => {
  const app = await createPatient();
  await importCsv(app, csv);
  expect((await readOwnBackup(app)).diary).toEqual(await app.readDiary());
});

test('a file that declares more than 100 MB is refused', async () => {
  const file = { ...createPickedFile('{"fileSize":"000104857601",'), size: 104_857_601 };
  await expect(readBackupFile((await createPatient()).store, file)).rejects.toMatchObject({
    reason: 'tooLarge',
  });
});

test('a plan since 1940 gives a backup that is read back with the clock in 2199', async () => {
  const app = await createPatient();
  await app.savePlan([1, 0.5], { from: '1940-01-01' });
  app.device.time.epochMs = Date.parse('2199-01-01');
  expect((await readOwnBackup(app)).diary).toEqual(await app.readDiary());
});

const arbitraryCase = fc.record({
  diary: arbitraryDiary.filter(({ readings }) => readings.length > 0),
  text: fc.constantFrom(...Object.values(OLDER_TEXTS)),
  // A far future costs a dose for every day of an open-ended plan, so it is drawn rarely.
  year: fc.oneof({ arbitrary: fc.constantFrom(1970, 2027, 2028), weight: 9 }, fc.constant(2099)),
});

const checkProperty = (predicate) =>
  fc.assert(
    fc.asyncProperty(arbitraryCase, async ({ diary, text, year }) => {
      const app = await openWithText(diary, text);
      await app.returnAt(`${year}-03-04T12:00Z`);
      await predicate(app, year);
    }),
    { seed: 2027, numRuns: 20, endOnFailure: true },
  );

test('any diary, under any clock, gives a backup that is read back as that diary', () =>
  checkProperty(async (app) => {
    expect((await readOwnBackup(app)).diary).toEqual(await app.readDiary());
  }));

test('any diary, under any clock, gives an export whose every row is read back', () =>
  checkProperty(async (app, year) => {
    const { text } = await createCsvFile(app.store);
    // No import takes an entry in the future, or an upcoming dose over the limit.
    const now = `${Math.max(year, 2027)}-03-04T12:00Z`;
    const target = await createPatient({ now, settings: { highestMg: toStoredAmount(100) } });
    const { entries } = await readCsv(target, text);
    expect(entries.skippedRows).toEqual([]);
  }));
