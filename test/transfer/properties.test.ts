import { readFileSync } from 'node:fs';

import * as fc from 'fast-check';

import { getReadingKey } from '../../src/diary/inr/reading';
import { hasDose } from '../../src/diary/plan/dose';
import { createCsvFile } from '../../src/store/transfer/exportFiles';
import { readBackupFile } from '../../src/store/transfer/restore';
import { FileError } from '../../src/transfer/inputFile';
import { createPickedFile } from '../stubs/files';
import { arbitraryDiary } from '../support/arbitraries';
import { createPatient, createPatientWithPlan, openApp } from '../support/patient';
import {
  createBackupText,
  importCsv,
  readCsv,
  restoreBackup,
  restoreText,
} from '../support/transfer';

const checkProperty = (arbitrary, numRuns, predicate) =>
  fc.assert(fc.asyncProperty(arbitrary, predicate), { seed: 2027, numRuns });

async function openWithDiary(diary) {
  const app = await openApp();
  await app.store.write(() => diary);
  return app;
}

test('backup then restore gives an identical diary', () =>
  checkProperty(arbitraryDiary, 60, async (diary) => {
    const source = await openWithDiary(diary);
    const target = await openApp();
    await restoreText(target, await createBackupText(source));
    expect(await target.readDiary()).toEqual(await source.readDiary());
  }));

test('every database column is in the backup round trip or is an explained exclusion', async () => {
  const exclusions = {
    'stockCheckpoints.untilDate': 'A cache that every save rebuilds.',
    'stockCheckpoints.countId': 'A cache that every save rebuilds.',
    'stockCheckpoints.medicineKey': 'A cache that every save rebuilds.',
    'stockCheckpoints.usedCount': 'A cache that every save rebuilds.',
    'stockCheckpoints.unknownDate': 'A cache that every save rebuilds.',
    'deviceState.lastBackupAt': 'Describes this phone, not the diary.',
    'deviceState.backupPostponedOn': 'Restoring a file sets it.',
    'deviceState.missingEntriesSince': 'Every restore sets it.',
    'deviceState.backupDirectory': 'Names a directory that only this phone may use.',
    'deviceState.lock': 'Relies on the screen lock of this phone.',
    'deviceState.deferredResponses': 'Emptied by the unlock that comes before any export.',
    'deviceState.hasStartedNewDiary': 'Describes the database file.',
    'deviceState.snoozes': 'Expires within 30 minutes.',
    'deviceState.awaitedReadingIds': 'A restore asks its own question about the plan.',
    'deviceState.askIfPlanCurrent': 'Every restore sets it.',
    'deviceState.zone': 'Is where this phone is.',
    'deviceState.zoneChanges': 'Are where this phone has been.',
    'deviceState.remindedThrough': 'Describes notifications on this phone.',
    'deviceState.futureIntakeKeys': 'Describes the clock of this phone.',
    'deviceState.confirmedNotifications': 'Names notifications on this phone.',
    'deviceState.undo': 'Names a file on this phone.',
  };
  const diaries = await fc.sample(arbitraryDiary, { seed: 2027, numRuns: 20 });
  const roundTripColumns = diaries
    .flatMap((diary) => Object.entries({ ...diary, profile: [diary.profile] }))
    .flatMap(([table, records]) =>
      Object.keys(records[0] ?? {}).map((column) => `${table}.${column}`),
    );
  const { device } = await openApp();
  const rows = await device.database.execute(
    `select tables.name || '.' || columns.name as name
     from sqlite_schema as tables, pragma_table_info(tables.name) as columns where tables.type = 'table'`,
    [],
  );
  expect(new Set(rows.map(({ name }) => name))).toEqual(
    new Set([...roundTripColumns, ...Object.keys(exclusions)]),
  );
});

async function selectExportedContent(app) {
  const { readings } = await app.readDiary();
  const exportedDoses = await app.listDoses('2027-04-03');
  return {
    doses: exportedDoses.map(({ id, scheduleId, source, createdAt, updatedAt, ...content }) =>
      hasDose(content) ? content : { date: content.date, note: content.note },
    ),
    readings: readings.map(getReadingKey).sort(),
  };
}

test('export then import keeps every dose and reading', () =>
  checkProperty(arbitraryDiary, 60, async (diary) => {
    fc.pre(diary.intakes.length > 0);
    const source = await openWithDiary(diary);
    const target = await createPatient();
    await importCsv(target, (await createCsvFile(source.store)).text, { includeUpcoming: true });
    expect(await selectExportedContent(target)).toEqual(await selectExportedContent(source));
  }));

test("importing a diary's own export with overwrite changes nothing", () =>
  checkProperty(arbitraryDiary, 40, async (diary) => {
    fc.pre(diary.intakes.length > 0);
    const app = await openWithDiary(diary);
    const expected = await app.readDiary();
    await importCsv(app, (await createCsvFile(app.store)).text, {
      includeUpcoming: true,
      overwriteDuplicates: true,
    });
    expect(await app.readDiary()).toEqual(expected);
  }));

/** Random bytes, or one of `samples` with a few ranges replaced. */
function createCorruptedBytes(samples) {
  const replacement = fc.oneof(
    fc.constantFrom('', '"', ',', ';', '\n', '0', '9', '-1', '1e9', 'null', '[]', '{}', 'Z'),
    fc.string({ maxLength: 3 }),
  );
  const edits = fc.array(fc.tuple(fc.noBias(fc.nat()), fc.nat(3), replacement), {
    minLength: 1,
    maxLength: 3,
  });
  const editedSample = fc.tuple(fc.constantFrom(...samples), edits).map(([sample, editList]) => {
    const characters = [...sample];
    for (const [offset, length, inserted] of editList)
      characters.splice(offset % sample.length, length, inserted);
    return new TextEncoder().encode(characters.join(''));
  });
  return fc.oneof({ arbitrary: editedSample, weight: 9 }, fc.uint8Array());
}

function ignoreFileError(error) {
  if (!(error instanceof FileError)) throw error;
}

const csvSamples = [
  'fractions',
  'german-spreadsheet',
  'us-spreadsheet',
  'medtimer',
  'mytherapy',
].map((name) => readFileSync(`test/fixtures/import/${name}.csv`, 'utf8'));
const ALL_ANSWERS = { dateOrder: 'dmy', unit: 'mg', strength: null };

async function createBackupSample() {
  const app = await createPatient();
  await app.savePlan([1, 0.5], { from: '2027-03-03', to: '2027-03-04', pastTaken: true });
  await app.addInr('2027-03-04', 2.5, { time: '09:00', nextCheck: '2027-03-20' });
  return createBackupText(app);
}

test('no bytes make a reader throw anything but FileError, or change the diary', async () => {
  const app = await createPatientWithPlan();
  const expected = await app.readDiary();
  await checkProperty(
    createCorruptedBytes([...csvSamples, await createBackupSample()]),
    1500,
    async (bytes) => {
      await readCsv(app, bytes, ALL_ANSWERS).catch(ignoreFileError);
      await readBackupFile(app.store, createPickedFile(bytes)).catch(ignoreFileError);
    },
  );
  expect(await app.readDiary()).toEqual(expected);
});

test('whatever the CSV reader accepts can be saved', async () => {
  const app = await createPatient();
  await checkProperty(createCorruptedBytes(csvSamples), 150, async (bytes) => {
    const result = await readCsv(app, bytes, ALL_ANSWERS).catch(ignoreFileError);
    fc.pre(result?.entries !== undefined);
    await expect(
      importCsv(app, bytes, { answers: ALL_ANSWERS, overwriteDuplicates: true }),
    ).resolves.toBeDefined();
  });
});

test('whatever the backup reader accepts can be restored', async () =>
  checkProperty(createCorruptedBytes([await createBackupSample()]), 60, async (bytes) => {
    const app = await openApp();
    const backup = await readBackupFile(app.store, createPickedFile(bytes)).catch(ignoreFileError);
    fc.pre(backup !== undefined);
    await restoreBackup(app.store, backup, { keepRecentDoses: true });
    expect(app.state.profile).toEqual({ ...backup.diary.profile, diaryId: expect.any(String) });
  }));
