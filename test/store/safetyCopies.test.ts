import { readFileSync } from 'node:fs';

import { addDays } from '../../src/diary/time/day';
import { confirmDose } from '../../src/store/intake/intakes';
import { eraseAllData } from '../../src/store/maintenance';
import { readSafetyCopy } from '../../src/store/transfer/restore';
import { listSafetyCopies, writeWeeklyCopyIfDue } from '../../src/store/transfer/safetyCopies';
import { createPatientWithPlan } from '../support/patient';
import { setUpTempDirectory } from '../support/tempDirectory';
import { importCsv } from '../support/transfer';

const CSV = 'date,inr\n2027-03-01,2.5';

const listCopyLabels = async (app) =>
  (await listSafetyCopies(app.device.files)).map(({ day, reason }) => `${day} ${reason}`);

test('a weekly copy holds the whole diary in the backup format', async () => {
  const app = await createPatientWithPlan();
  await writeWeeklyCopyIfDue(app.store);
  const [{ name }] = await listSafetyCopies(app.device.files);
  expect((await readSafetyCopy(app.store, name)).diary).toEqual(await app.readDiary());
});

test('daily use leaves the last four weekly copies', async () => {
  const app = await createPatientWithPlan();
  for (let dayIndex = 0; dayIndex < 40; dayIndex++) {
    await app.returnAt(`${addDays('2027-03-04', dayIndex)}T12:00Z`);
    await writeWeeklyCopyIfDue(app.store);
  }
  expect(await listCopyLabels(app)).toEqual([
    '2027-04-08 weekly',
    '2027-04-01 weekly',
    '2027-03-25 weekly',
    '2027-03-18 weekly',
  ]);
});

test('two jumps to 1970 evict no weekly copy', async () => {
  const app = await createPatientWithPlan();
  const realDays = ['2027-03-04', '2027-03-11', '2027-03-18', '2027-03-25'];
  for (const day of [...realDays, '1970-01-01', '2027-03-26', '1970-01-01', '2027-03-27']) {
    await app.returnAt(`${day}T12:00Z`);
    await writeWeeklyCopyIfDue(app.store);
  }
  expect((await listCopyLabels(app)).sort()).toEqual(
    ['1970-01-01', ...realDays].map((day) => `${day} weekly`),
  );
});

test('a series of imports does not evict the weekly copy', async () => {
  const app = await createPatientWithPlan();
  await writeWeeklyCopyIfDue(app.store);
  for (let importCount = 0; importCount < 12; importCount++) await importCsv(app, CSV);
  expect(await listCopyLabels(app)).toEqual([
    '2027-03-04 import',
    '2027-03-04 import',
    '2027-03-04 weekly',
  ]);
});

test('a write during a weekly copy runs first and cancels the copy', async () => {
  const app = await createPatientWithPlan();
  let confirmation;
  app.device.database.before = (sql) => {
    if (sql.startsWith('select * from "intakes"'))
      confirmation ??= confirmDose(app.store, '2027-03-04');
  };
  await writeWeeklyCopyIfDue(app.store);
  await expect(confirmation).resolves.toMatchObject({ intakes: [{ outcome: 'taken' }] });
  expect(await listCopyLabels(app)).toEqual([]);
});

test('a failed weekly copy is reported in the state', async () => {
  const app = await createPatientWithPlan();
  app.device.files.safetyCopies.write = () => Promise.reject(new Error('ENOSPC'));
  await writeWeeklyCopyIfDue(app.store);
  expect(app.state.hasSafetyCopyFailed).toBe(true);
});

describe('erasing all data', () => {
  const resolveTempPath = setUpTempDirectory();

  test('removes the profile, safety copies, cached files and reminders', async () => {
    const app = await createPatientWithPlan();
    const { files } = app.device;
    await importCsv(app, CSV);
    await files.share({ name: 'diary.csv', text: CSV });
    await eraseAllData(app.store);
    await app.restart();
    expect(app.state).toMatchObject({ phase: 'open', profile: null });
    expect([...files.kept.keys(), ...files.cached, ...(await app.listPending())]).toEqual([]);
  });

  test('leaves no entry readable in the database file', async () => {
    const path = resolveTempPath('diary.sqlite');
    const app = await createPatientWithPlan({ path });
    expect(readFileSync(path).includes('Warfarin')).toBe(true);
    await eraseAllData(app.store);
    expect(readFileSync(path).includes('Warfarin')).toBe(false);
  });
});
