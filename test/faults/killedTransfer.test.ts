import { readFileSync, writeFileSync } from 'node:fs';

import { listDays } from '../../src/diary/time/day';
import { confirmDose } from '../../src/store/intake/intakes';
import { createPatient, createPatientWithPlan, openApp } from '../support/patient';
import { setUpTempDirectory } from '../support/tempDirectory';
import { createBackupText, CSV_HEADER, importCsv, restoreText } from '../support/transfer';
import { dumpTables } from './dumpTables';
import { runChild } from './runChild';

const HISTORY = { from: '2020-01-01', to: '2026-12-31' };

const resolveTempPath = setUpTempDirectory();

const createLongCsv = () =>
  [CSV_HEADER, ...listDays(HISTORY).map((date) => `${date},5,mg,2.5,`)].join('\n');

async function createLongBackup() {
  const app = await createPatient({ drug: 'Sintrom', strength: 4 });
  await app.savePlan([1, 0.5], { ...HISTORY, pastTaken: true });
  return createBackupText(app);
}

/** Returns the tables of the new file. */
async function createDatabaseFile(path) {
  const app = await createPatientWithPlan({ path });
  await confirmDose(app.store, '2027-03-04');
  await app.addInr('2027-03-04', 2.8);
  return closeDatabase(app);
}

/** Uses the child process's clock, from which the stub derives its ids. */
const reopenDatabaseFile = (path) => openApp({ path, now: '2027-03-04T13:00Z' });

/** Returns the tables as they were on closing. */
async function closeDatabase(app) {
  await app.store.reminders.waitUntilIdle();
  const tables = dumpTables(app.device);
  app.device.database.open().close();
  return tables;
}

describe.each([
  ['import', createLongCsv, importCsv],
  ['restore', createLongBackup, restoreText],
])('a process killed during %s', (transferKind, createInput, runTransfer) => {
  async function killAndReopen(killPoint) {
    const [databasePath, inputPath] = ['diary.sqlite', 'input'].map(resolveTempPath);
    const oldTables = await createDatabaseFile(databasePath);
    const oldBytes = readFileSync(databasePath);
    writeFileSync(inputPath, await createInput());

    const child = runChild(
      'killedTransfer.child.ts',
      databasePath,
      inputPath,
      transferKind,
      killPoint,
    );
    expect(child).toMatchObject({ signal: 'SIGKILL', stderr: '' });
    expect(readFileSync(databasePath).equals(oldBytes)).toBe(false);

    const app = await reopenDatabaseFile(databasePath);
    expect(app.state.phase).toBe('open');
    expect(await app.device.database.execute('pragma integrity_check', [])).toEqual([
      { integrity_check: 'ok' },
    ]);
    return { oldTables, tables: await closeDatabase(app) };
  }

  test.each(['midWrite', 'beforeCommit'])('at %s leaves the old diary whole', async (killPoint) => {
    const { oldTables, tables } = await killAndReopen(killPoint);
    expect(tables).toEqual(oldTables);
  });

  test('after the commit leaves the new diary whole', async () => {
    const referencePath = resolveTempPath('reference.sqlite');
    await createDatabaseFile(referencePath);
    const reference = await reopenDatabaseFile(referencePath);
    await runTransfer(reference, await createInput());
    const expectedTables = await closeDatabase(reference);

    expect((await killAndReopen('afterCommit')).tables).toEqual(expectedTables);
  });
});
