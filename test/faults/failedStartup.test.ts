import { startNewDiary } from '../../src/store/maintenance';
import { writeWeeklyCopyIfDue } from '../../src/store/transfer/safetyCopies';
import { createPatientWithPlan, openApp } from '../support/patient';
import { createBackupText, restoreText } from '../support/transfer';
import { dumpTables } from './dumpTables';
import { INJECTED_MESSAGE, runWithFailure } from './injectFailure';

async function restartUntilIdle(app) {
  await app.restart();
  await app.store.reminders.waitUntilIdle();
}

test('a first start that fails at any operation is completed by the next start', async () => {
  const app = await openApp();
  await app.store.reminders.waitUntilIdle();
  const expectedTables = dumpTables(app.device);
  for (let failureIndex = 0; ; failureIndex++) {
    await app.device.database.archiveFile();
    const { failedOperation } = await runWithFailure(app, { failureIndex }, app.restart);
    await restartUntilIdle(app);
    expect(app.state.phase).toBe('open');
    expect(dumpTables(app.device)).toEqual(expectedTables);
    if (!failedOperation) break;
  }
});

test('a return to the app that fails at any operation is reported, and the next one catches up', async () => {
  for (let failureIndex = 0; ; failureIndex++) {
    const app = await createPatientWithPlan();
    await app.advanceClockTo('2027-07-01T12:00Z');
    const { failedOperation } = await runWithFailure(app, { failureIndex }, app.store.refreshState);
    expect(app.state.stale || app.state.reminderProblem === 'failed').toBe(
      failedOperation !== null,
    );
    await app.store.refreshState();
    expect(app.state.overview.doses).toHaveLength(15);
    if (!failedOperation) break;
  }
});

test('a restore from the recovery screen that fails at any operation never leaves an empty diary', async () => {
  for (let failureIndex = 0; ; failureIndex++) {
    const app = await createPatientWithPlan();
    await writeWeeklyCopyIfDue(app.store);
    const backupText = await createBackupText(app);
    app.device.database.executeDirectly('pragma user_version = 99');
    await restartUntilIdle(app);
    const { error, failedOperation } = await runWithFailure(app, { failureIndex }, () =>
      restoreText(app, backupText),
    );
    await app.restart();
    expect(app.state).toMatchObject(
      error
        ? { phase: expect.stringMatching(/damaged|newer/) }
        : { phase: 'open', profile: { drug: 'Warfarin' } },
    );
    if (!failedOperation) break;
  }
});

test('a new diary from the recovery screen that fails at any operation keeps the safety copy', async () => {
  for (let failureIndex = 0; ; failureIndex++) {
    const app = await openApp();
    const copyName = '1_2027-03-01_1200_weekly.json';
    await app.device.files.safetyCopies.write(copyName, '{}');
    await restartUntilIdle(app);
    const { error, failedOperation } = await runWithFailure(app, { failureIndex }, () =>
      startNewDiary(app.store),
    );
    await app.restart();
    expect(app.state.phase).toBe(error ? 'damaged' : 'open');
    expect(await app.device.files.safetyCopies.list()).toEqual([copyName]);
    if (!failedOperation) break;
  }
});

test("a full disk at start-up shows today's dose, not the recovery screen", async () => {
  const app = await createPatientWithPlan();
  await app.advanceClockTo('2027-03-05T12:00Z');
  app.device.database.before = (sql) => {
    if (/insert into/.test(sql)) throw new Error(INJECTED_MESSAGE);
  };
  await app.restart();
  expect(app.state).toMatchObject({ phase: 'open', stale: false });
  expect(app.state.overview.doses).toContainEqual(
    expect.objectContaining({ date: '2027-03-05', amount: 10_000 }),
  );
});

test('a start that fails at any operation never reports a damaged diary', async () => {
  const app = await openApp();
  for (let failureIndex = 0; ; failureIndex++) {
    await app.store.reminders.waitUntilIdle();
    await app.device.database.archiveFile();
    const { failedOperation } = await runWithFailure(app, { failureIndex }, app.restart);
    expect(app.state.phase).toMatch(/^(open|storageFull)$/);
    if (!failedOperation) break;
  }
});

describe('a start at which the localization cannot be loaded', () => {
  const error = new Error('The locale is unavailable');

  async function reopenWithoutLocale() {
    const app = await createPatientWithPlan();
    const spy = jest.spyOn(app.device, 'locale').mockImplementation(() => {
      throw error;
    });
    await app.store.open();
    spy.mockRestore();
    return app;
  }

  test('ends in the failed phase', async () => {
    expect((await reopenWithoutLocale()).state.phase).toBe('failed');
  });

  test('logs the error', async () => {
    expect((await reopenWithoutLocale()).device.loggedErrors).toContain(error);
  });

  test('opens the diary on the next attempt', async () => {
    const app = await reopenWithoutLocale();
    await app.store.open();
    expect(app.state).toMatchObject({ phase: 'open', profile: { drug: 'Warfarin' } });
  });
});
