import { chmodSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';

import { detectDiaryFormat, inspectDiaryFile } from '../../dev/inspect/diaryFile';
import { parseOptions } from '../../dev/inspect/options';
import { inspectSpreadsheet } from '../../dev/inspect/spreadsheet';
import { runChild } from '../faults/runChild';
import { createPatientWithPlan, openApp } from '../support/patient';
import { setUpTempDirectory } from '../support/tempDirectory';
import { createBackupText } from '../support/transfer';

const NOW = '2027-03-04T18:10+00:00';

const resolveTempPath = setUpTempDirectory();

/** The extension is misleading on purpose. */
const getInputPath = () => resolveTempPath('input.csv');

const readFixture = (name) => readFileSync(join(__dirname, '../fixtures/format-1', name), 'utf8');

const readDirectory = () =>
  readdirSync(resolveTempPath('.')).map((name) => [
    name,
    readFileSync(resolveTempPath(name), 'base64'),
  ]);

function executeSql(sql) {
  const connection = new DatabaseSync(getInputPath());
  connection.exec(sql);
  connection.close();
}

const writeFormat1Database = () => executeSql(readFixture('database.sql'));
const writeFormat1Backup = () => writeFileSync(getInputPath(), readFixture('backup.json'));

async function writeFormat2Database() {
  writeFormat1Database();
  const app = await openApp({ now: NOW, path: getInputPath() });
  await app.store.reminders.waitUntilIdle();
  const backupText = await createBackupText(app);
  app.device.database.open().close();
  return backupText;
}

const writeFormat2Backup = async () => writeFileSync(getInputPath(), await writeFormat2Database());

async function inspectInput(...options) {
  const format = await detectDiaryFormat(getInputPath());
  const parsedOptions = parseOptions([getInputPath(), '--now', NOW, ...options]);
  return (await inspectDiaryFile(format, parsedOptions)).output;
}

describe.each([
  ['format 1 database', writeFormat1Database],
  ['format 2 database', writeFormat2Database],
  ['format 1 backup', writeFormat1Backup],
  ['format 2 backup', writeFormat2Backup],
])('inspecting a %s', (_name, writeInput) => {
  beforeEach(async () => {
    await writeInput();
  });

  test('prints every day with a dose up to --through', async () => {
    const { doses } = await inspectInput('--through', '2027-07-04');
    expect(doses.map(Object.values)).toEqual([
      ['2027-02-26', 2.25, 'mg', 2.25, 'taken'],
      ['2027-02-27', 1.25, 'mg', 1.25, 'not taken'],
      ['2027-02-28', 0.125, 'tablet', 0.625, 'missed'],
      ['2027-03-01', 0.5, 'tablet', 2.5, 'taken'],
      ['2027-03-02', 2, 'tablet', 10, 'taken'],
      ['2027-03-03', 0.75, 'tablet', 2.25, 'taken'],
      ['2027-03-04', 1.5, 'tablet', 7.5, 'planned'],
      ['2027-03-05', 0, 'tablet', 0, 'skip'],
      ['2027-07-02', 0, 'tablet', 0, 'skip'],
      ['2027-07-03', 0.5, 'tablet', 2.5, 'planned'],
      ['2027-07-04', 1, 'tablet', 5, 'planned'],
    ]);
  });

  test('prints every note by default', async () => {
    expect((await inspectInput()).notes).toEqual([
      { date: '2027-03-02', text: 'Took it twice, "by mistake"\nRang the clinic' },
      { date: '2027-03-05', text: "Dentist's advice" },
      { date: '2027-03-06', text: '=1+1 🦷' },
    ]);
  });

  test('changes no byte, and leaves no file beside it', async () => {
    const expected = readDirectory();
    await inspectInput('--range', '2-3');
    expect(readDirectory()).toEqual(expected);
  });
});

test('the command prints a read-only database as JSON', () => {
  writeFormat1Database();
  chmodSync(getInputPath(), 0o444);
  const child = runChild('../../dev/inspect.ts', getInputPath(), '--now', NOW);
  expect(child).toMatchObject({ status: 0, stderr: '' });
  expect(JSON.parse(child.stdout).readings.map(({ value }) => value)).toEqual([0.8, 8, 3.04]);
});

test('a database whose migration was killed reads whole, and keeps its journal', async () => {
  writeFormat1Database();
  const expectedOutput = await inspectInput();
  runChild('killedMigration.child.ts', getInputPath(), 'create table intakes');
  const expectedFiles = readDirectory();
  expect(expectedFiles).toHaveLength(2);
  expect(await inspectInput()).toEqual(expectedOutput);
  expect(readDirectory()).toEqual(expectedFiles);
});

test('tablets of unknown strength have a null mg', async () => {
  const app = await createPatientWithPlan({ strength: null });
  writeFileSync(getInputPath(), await createBackupText(app));
  expect((await inspectInput()).doses).toMatchObject([{ date: '2027-03-04', amount: 1, mg: null }]);
});

test.each([
  ['2027-03-04T23:30-08:00', 'planned'],
  ['2027-03-05T00:30+11:00', 'missed'],
])('with --now %s the dose of 4 March is %s', async (now, status) => {
  writeFormat1Backup();
  const { doses } = await inspectInput('--now', now, '--through', '2027-03-04');
  expect(doses.at(-1)).toMatchObject({ date: '2027-03-04', status });
});

test('--now and --through apply to a spreadsheet', async () => {
  const rows = ['date,dose,unit', '2020-03-03,5,mg', '2020-03-04,5,mg', '2020-03-05,5,mg'];
  writeFileSync(getInputPath(), rows.join('\n'));
  const { output } = await inspectSpreadsheet(
    parseOptions([getInputPath(), '--now', '2020-03-04T12:00', '--through', '2020-03-04']),
  );
  expect(output.doses.map(({ status }) => status)).toEqual(['taken', 'planned']);
});

test.each([
  ["the diary's range", [], '2.5–3.5'],
  ['that of --range', ['--range', '3-4'], '3.0–4.0'],
])('--report prints a diary with %s', async (_name, options, expected) => {
  writeFormat1Database();
  await inspectInput('--report', resolveTempPath('report.html'), ...options);
  expect(readFileSync(resolveTempPath('report.html'), 'utf8')).toContain(expected);
});

test('--report never overwrites the inspected file', async () => {
  writeFormat1Backup();
  await expect(inspectInput('--report', getInputPath())).rejects.toThrow('would overwrite');
});

test.each([
  ['--now', 'tomorrow', 'is not an instant'],
  ['--now', '18:00', 'is not an instant'],
  ['--through', '2027-02-30', 'YYYY-MM-DD'],
  ['--through', '2207-03-04', 'is not between 1940-01-01 and 2037-03-04'],
  ['--unit', 'mg', 'is not a spreadsheet'],
])('%s %s is refused', async (name, value, expected) => {
  writeFormat1Backup();
  await expect(inspectInput(name, value)).rejects.toThrow(expected);
});

test.each([
  ['pragma user_version = 99', 'is from a newer version'],
  ['pragma user_version = 1', 'no such table'],
  ['create table recipes (name text)', 'holds no diary'],
])('a database made by "%s" is refused', async (sql, expected) => {
  executeSql(sql);
  await expect(inspectInput()).rejects.toThrow(expected);
});

test('a cut-off backup is refused as a backup', async () => {
  writeFileSync(getInputPath(), `\ufeff\n${readFixture('backup.json').slice(0, 500)}`);
  await expect(inspectInput()).rejects.toMatchObject({ reason: 'notBackup' });
});
