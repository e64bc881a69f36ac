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
    await app.passTo('2027-07-01T12:00Z');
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
    app.device.database.open().exec('pragma user_version = 99');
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

test("a full disk at start-up shows today's dose with a warning, not the recovery screen", async () => {
  const app = await createPatientWithPlan();
  await app.passTo('2027-03-05T12:00Z');
  app.device.database.before = (sql) => {
    if (/insert into/.test(sql)) throw new Error(INJECTED_MESSAGE);
  };
  await app.restart();
  expect(app.state).toMatchObject({ phase: 'open', stale: true });
  expect(app.state.overview.doses).toContainEqual(
    expect.objectContaining({ date: '2027-03-05', amount: 10_000 }),
  );
});
