import { readMonth } from '../../src/store/plan/doses';
import { subscribeToResponses } from '../../src/store/reminders/deferredResponses';
import { saveBackup } from '../../src/store/transfer/exportFiles';
import { readSafetyCopy } from '../../src/store/transfer/restore';
import { listSafetyCopies, writeWeeklyCopyIfDue } from '../../src/store/transfer/safetyCopies';
import { createPatientWithPlan, openApp } from '../support/patient';
import { importCsv } from '../support/transfer';
import { dumpTables } from './dumpTables';
import { INJECTED_MESSAGE, runWithFailure } from './injectFailure';
import { createFullDiary, CSV, WRITES } from './writes';

/** Makes every attempt at a write generate the same ids. */
function resetIds(device) {
  let idCount = 0;
  device.newId = () => `id-${++idCount}`;
}

const getDiaryState = ({ state: { phase, profile, overview, deviceState } }) => ({
  phase,
  profile,
  overview,
  deviceState,
});

/** Returns the state after a restart, which must change no table and find every safety copy readable. */
async function readRestartedState({ device }, expectedTables) {
  const restarted = await openApp({ device });
  await restarted.store.reminders.waitUntilIdle();
  expect(dumpTables(device)).toEqual(expectedTables);
  for (const { name } of await listSafetyCopies(device.files)) {
    await expect(readSafetyCopy(restarted.store, name)).resolves.toHaveProperty('diary');
  }
  return getDiaryState(restarted);
}

/** A restart reads only the tables and files, so it runs once for each different content. */
function createStoredStateCheck() {
  const statesByContent = new Map();
  return async function expectStoredState(app, expectedTables, failedOperation) {
    expect({ failedOperation, ...dumpTables(app.device) }).toEqual({
      failedOperation,
      ...expectedTables,
    });
    const content = JSON.stringify([expectedTables, [...app.device.files.kept]]);
    if (!statesByContent.has(content)) {
      statesByContent.set(content, await readRestartedState(app, expectedTables));
    }
    expect(getDiaryState(app)).toEqual(statesByContent.get(content));
  };
}

async function prepareApp(createApp = createFullDiary) {
  const app = await createApp();
  await app.store.reminders.waitUntilIdle();
  resetIds(app.device);
  return app;
}

/** Returns what is stored before and after `write` if nothing fails. */
async function recordWrite(write, createApp) {
  const app = await prepareApp(createApp);
  const oldTables = dumpTables(app.device);
  const oldCopies = new Map(app.device.files.kept);
  await write(app);
  return { oldTables, oldCopies, newTables: dumpTables(app.device) };
}

/** Fails each operation of `write` in turn, and retries on the same store until `write` resolves. */
async function expectAtomicWrite(write, { createApp, rollsBack = false }) {
  const { oldTables, oldCopies, newTables } = await recordWrite(write, createApp);
  expect(newTables).not.toEqual(oldTables);

  const app = await prepareApp(createApp);
  const expectStoredState = createStoredStateCheck();
  const rejectedOperations = [];
  for (let failureIndex = 0; ; failureIndex++) {
    resetIds(app.device);
    app.device.files.kept = new Map(oldCopies);
    const { error, failedOperation } = await runWithFailure(app, { failureIndex, rollsBack }, () =>
      write(app),
    );
    await expectStoredState(app, error ? oldTables : newTables, failedOperation);
    if (!error) break;
    expect(error.message).toBe(INJECTED_MESSAGE);
    rejectedOperations.push(failedOperation);
  }
  expect(rejectedOperations.at(-1)).toBe('execute(commit)');
}

for (const [name, write, createApp] of WRITES) {
  test(`${name} either rejects and saves nothing, or resolves and saves everything`, () =>
    expectAtomicWrite(write, { createApp }));
}

test.each(['confirming a dose', 'replacing a plan', 'restoring', 'snoozing a notification'])(
  'a reminder sync that fails at any operation after %s keeps the write and sets the banner',
  async (writeName) => {
    const [, write] = WRITES.find(([name]) => name === writeName);
    const { newTables } = await recordWrite(write);
    for (let failureIndex = 0; ; failureIndex++) {
      const app = await prepareApp();
      const failure = { failureIndex, startsAfterCommit: true };
      const { error, failedOperation } = await runWithFailure(app, failure, () => write(app));
      expect({ error, tables: dumpTables(app.device) }).toEqual({ tables: newTables });
      expect(app.state.reminderProblem).toBe(failedOperation && 'failed');
      if (failedOperation) continue;
      expect(failureIndex).toBeGreaterThan(0);
      break;
    }
  },
);

test('a write that SQLite has rolled back by itself rejects with the original error', () =>
  expectAtomicWrite((app) => importCsv(app, CSV), { rollsBack: true }));

test('a response to a locked app that fails at any operation is either reported or kept', async () => {
  for (let failureIndex = 0; ; failureIndex++) {
    const app = await createPatientWithPlan();
    await app.advanceClockTo('2027-03-04T18:04Z');
    app.store.state.setState({ isLocked: true });
    const onError = jest.fn();
    subscribeToResponses(app.store, jest.fn(), onError);
    const { reminders } = app.device;
    const { failedOperation } = await runWithFailure(app, { failureIndex }, () => {
      reminders.answer(reminders.arrived[0], 'snooze');
      return app.store.read(() => new Promise(setImmediate));
    });
    const { deferredResponses } = (await openApp({ device: app.device })).state.deviceState;
    expect(deferredResponses.length + onError.mock.calls.length).toBe(1);
    if (!failedOperation) break;
  }
});

test('a backup is saved although a full disk cannot record its time', async () => {
  const app = await createPatientWithPlan();
  app.device.database.before = (sql) => {
    if (sql.startsWith('update')) throw new Error(INJECTED_MESSAGE);
  };
  expect(await saveBackup(app.store)).toBe(true);
});

test('a distant month that fails to load at any operation has all its doses on the next attempt', async () => {
  for (let failureIndex = 0; ; failureIndex++) {
    const app = await createPatientWithPlan();
    await app.store.reminders.waitUntilIdle();
    const readJuly = () => readMonth(app.store, '2027-07-01');
    const { error, failedOperation } = await runWithFailure(app, { failureIndex }, readJuly);
    expect((await readJuly()).doses).toHaveLength(31);
    if (!failedOperation) break;
    expect(error.message).toBe(INJECTED_MESSAGE);
  }
});

test('a weekly copy that fails at any operation is reported and leaves no truncated file', async () => {
  const app = await createPatientWithPlan();
  for (let failureIndex = 0; ; failureIndex++) {
    await app.restart();
    await app.store.reminders.waitUntilIdle();
    const { failedOperation } = await runWithFailure(app, { failureIndex }, () =>
      writeWeeklyCopyIfDue(app.store),
    );
    expect(app.state.hasSafetyCopyFailed).toBe(failedOperation !== null);
    expect(app.device.files.kept.size).toBe(failedOperation ? 0 : 1);
    if (!failedOperation) break;
  }
});
