import { readFileSync, writeFileSync } from 'node:fs';

import { saveLock } from '../../src/store/lock';
import { eraseAllData, startNewDiary } from '../../src/store/maintenance';
import { chooseBackupDirectory } from '../../src/store/transfer/directoryBackup';
import { writeWeeklyCopyIfDue } from '../../src/store/transfer/safetyCopies';
import { createTestDatabase } from '../stubs/database';
import { createPatientWithPlan } from '../support/patient';
import { setUpTempDirectory } from '../support/tempDirectory';
import { createBackupText, restoreText } from '../support/transfer';

const PAGE_SIZE = 4096;
const USER_VERSION_LOW_BYTE = 63;

const resolveTempPath = setUpTempDirectory();

/** Builds a diary on disk, rewrites its file with `modifyFile`, and restarts the app. */
async function restartWithModifiedFile(modifyFile) {
  const path = resolveTempPath('diary.sqlite');
  const app = await createPatientWithPlan({ path });
  await app.savePlan([2], { from: '2020-01-01', to: '2020-12-31', pastTaken: true });
  await writeWeeklyCopyIfDue(app.store);
  const diary = await app.readDiary();
  const backupText = await createBackupText(app);
  await app.store.reminders.waitUntilIdle();
  app.device.database.open().close();

  const modifiedBytes = modifyFile(readFileSync(path));
  writeFileSync(path, modifiedBytes);
  app.device.database = createTestDatabase(path);
  await app.restart();
  return { app, path, diary, backupText, modifiedBytes };
}

describe.each([
  ['damaged', (bytes) => bytes.fill(0xff, 0, 100)],
  ['newer', (bytes) => bytes.fill(99, USER_VERSION_LOW_BYTE, USER_VERSION_LOW_BYTE + 1)],
])('a %s database', (phase, modifyFile) => {
  test('opens the recovery phase instead of an empty diary', async () => {
    const { app } = await restartWithModifiedFile(modifyFile);
    expect(app.state.phase).toBe(phase);
  });

  test('keeps the scheduled reminders', async () => {
    const { app } = await restartWithModifiedFile(modifyFile);
    await app.store.refreshState();
    expect(await app.listPending('dose')).toHaveLength(30);
  });

  test('can be replaced by a backup', async () => {
    const { app, diary, backupText } = await restartWithModifiedFile(modifyFile);
    await restoreText(app, backupText);
    await app.restart();
    expect(await app.readDiary()).toEqual(diary);
  });

  test('leads to setup if the app is closed after "Start a new diary"', async () => {
    const { app } = await restartWithModifiedFile(modifyFile);
    await startNewDiary(app.store);
    await app.restart();
    expect(app.state).toMatchObject({ phase: 'open', profile: null });
  });

  test('is archived unchanged when a new diary is started', async () => {
    const { app, path, modifiedBytes } = await restartWithModifiedFile(modifyFile);
    await startNewDiary(app.store);
    expect(app.state).toMatchObject({ phase: 'open', profile: null });
    expect(readFileSync(`${path}.archived`).equals(modifiedBytes)).toBe(true);
  });
});

test('an empty database file beside safety copies opens the recovery phase', async () => {
  const { app } = await restartWithModifiedFile(() => '');
  expect(app.state.phase).toBe('damaged');
});

test('corruption in a page that start-up does not read opens the recovery phase when it is read', async () => {
  const { app } = await restartWithModifiedFile((bytes) => {
    const pageStart = Math.floor(bytes.indexOf('2020-07-01') / PAGE_SIZE) * PAGE_SIZE;
    return bytes.fill(0xff, pageStart, pageStart + PAGE_SIZE);
  });
  expect(app.state.phase).toBe('open');
  await expect(app.readDiary()).rejects.toThrow('malformed');
  expect(app.state.phase).toBe('damaged');
});

test.each([
  ['a missing table', 'drop table deviceState'],
  ['a column with invalid JSON', `update deviceState set snoozes = '['`],
])('a database with %s opens the recovery phase', async (_description, statement) => {
  const app = await createPatientWithPlan();
  await app.store.reminders.waitUntilIdle();
  app.device.database.executeDirectly(statement);
  await app.restart();
  expect(app.state.phase).toBe('damaged');
});

test('the lock is not switched on if the file that keeps it through a recovery cannot be written', async () => {
  const app = await createPatientWithPlan();
  const error = new Error('No space left on device');
  jest.spyOn(app.device.files.safetyCopies, 'write').mockRejectedValue(error);
  await expect(saveLock(app.store, { showsAlertCard: false })).rejects.toBe(error);
  expect(app.state.deviceState.lock).toBeNull();
});

describe('with the lock and the weekly backup on', () => {
  let app;
  beforeEach(async () => {
    app = await createPatientWithPlan({ path: resolveTempPath('diary.sqlite') });
    await saveLock(app.store, { showsAlertCard: false });
    await chooseBackupDirectory(app.store);
  });

  async function restartDamaged() {
    await app.store.reminders.waitUntilIdle();
    app.device.database.executeDirectly('drop table deviceState');
    await app.restart();
  }

  test('a damaged database opens locked', async () => {
    await restartDamaged();
    expect(app.state).toMatchObject({ phase: 'damaged', isLocked: true });
  });

  test('both stay on after a recovery', async () => {
    const { lock, backupDirectory } = app.state.deviceState;
    const backupText = await createBackupText(app);
    await restartDamaged();
    await restoreText(app, backupText);
    await app.restart();
    expect(app.state.deviceState).toMatchObject({ lock, backupDirectory });
  });

  test('a lock that was switched off does not return with a damaged database', async () => {
    await saveLock(app.store, null);
    await restartDamaged();
    expect(app.state.isLocked).toBe(false);
  });

  test('erasing all data leaves no private file', async () => {
    await eraseAllData(app.store);
    expect(await app.device.files.safetyCopies.list()).toEqual([]);
  });
});
