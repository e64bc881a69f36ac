import { confirmDose } from '../../src/store/intake/intakes';
import { readIsBackupOverdue } from '../../src/store/maintenance';
import { readBackupFile, readSafetyCopy } from '../../src/store/transfer/restore';
import { listSafetyCopies, writeWeeklyCopyIfDue } from '../../src/store/transfer/safetyCopies';
import { createPickedFile } from '../stubs/files';
import { createOwner } from '../support/couple';
import { createPatient, openApp } from '../support/patient';
import {
  createBackupText,
  CSV_HEADER,
  importCsv,
  previewRestoreText,
  restoreBackup,
  restoreText,
} from '../support/transfer';

const TODAY = '2027-03-04';
const TOMORROW = '2027-03-05';
const NOON = '2027-03-04T12:00:00.000+00:00';

async function restoreWithoutUnusual(app, text) {
  const backup = await readBackupFile(app.store, createPickedFile(text));
  await restoreBackup(app.store, backup, { keepRecentDoses: true, removeUnusual: true });
}

describe.each(['tablet', 'mg'])("a backup in %s with tomorrow's 1.5 damaged to 15", (unit) => {
  async function createDamagedBackup(enterDoses) {
    const app = await createPatient({ unit });
    await enterDoses(app);
    const json = JSON.parse(await createBackupText(app));
    return { app, text: JSON.stringify(json, (_key, value) => (value === 1.5 ? 15 : value)) };
  }
  async function enterSingleDose(app) {
    await app.savePlan([2], { from: '2027-03-01', pastTaken: true });
    await app.enterDose(TOMORROW, 1.5);
  }
  const enterCycle = (app) => app.savePlan([2, 1.5]);

  test.each([
    ['a single dose', enterSingleDose],
    ['a cycle', enterCycle],
  ])('in %s is named by its date', async (_name, enterDoses) => {
    const { app, text } = await createDamagedBackup(enterDoses);
    const { unusual } = await previewRestoreText(app, text);
    expect(unusual.amounts).toMatchObject([{ date: TOMORROW, amount: 150_000 }]);
  });

  test('in a single dose can be left out, and no amount takes its place', async () => {
    const { app, text } = await createDamagedBackup(enterSingleDose);
    await restoreWithoutUnusual(app, text);
    expect(await app.readAmountText(TOMORROW)).toBe('No dose');
  });

  test('in a cycle can be left out, which stops that schedule', async () => {
    const { app, text } = await createDamagedBackup(enterCycle);
    await restoreWithoutUnusual(app, text);
    expect(await app.listDoses()).toEqual([]);
  });
});

test('an uneven plan that the patient has been taking is not unusual', async () => {
  const app = await createPatient();
  await app.savePlan([0.5, 0.5, 1.5], { from: '2027-02-20', pastTaken: true });
  const { unusual } = await previewRestoreText(app, await createBackupText(app));
  expect(unusual).toEqual({ amounts: [], futureIntakes: [] });
});

describe('a backup with a Taken day in the future', () => {
  let app;
  let text;
  beforeEach(async () => {
    const source = await createOwner();
    await source.returnAt(`${TOMORROW}T18:00Z`);
    await confirmDose(source.store, TOMORROW);
    await source.returnAt(NOON);
    text = await createBackupText(source);
    app = await openApp();
  });

  test('names that day', async () => {
    const { unusual } = await previewRestoreText(app, text);
    expect(unusual.futureIntakes).toMatchObject([{ date: TOMORROW }]);
  });

  test('still names that day once it has become today', async () => {
    await app.returnAt(`${TOMORROW}T09:00Z`);
    const { unusual } = await previewRestoreText(app, text);
    expect(unusual.futureIntakes).toMatchObject([{ date: TOMORROW }]);
  });

  test('gives that day its reminder if the answer is left out', async () => {
    await restoreWithoutUnusual(app, text);
    expect(await app.listPending(`dose_${TOMORROW}`)).toHaveLength(1);
  });
});

test('a changed plan counts as one lost entry', async () => {
  const app = await createOwner();
  const text = await createBackupText(app);
  await app.savePlan([1]);
  expect((await previewRestoreText(app, text)).lostEntryCount).toBe(1);
});

describe('a backup with a taken dose', () => {
  let app;
  let text;
  const importDose = (milligrams) =>
    importCsv(app, `${CSV_HEADER}\n2027-02-01,${milligrams},mg,,`, { overwriteDuplicates: true });
  beforeEach(async () => {
    app = await createOwner();
    await importDose(5);
    text = await createBackupText(app);
  });

  test('loses no entry if the dose is unchanged', async () => {
    expect((await previewRestoreText(app, text)).lostEntryCount).toBe(0);
  });

  test('loses one entry if the amount was corrected since', async () => {
    await importDose(4);
    expect((await previewRestoreText(app, text)).lostEntryCount).toBe(1);
  });
});

describe('the time from which entries are missing', () => {
  test("is the backup's if a taken dose is lost", async () => {
    const app = await createOwner();
    const text = await createBackupText(app);
    await app.returnAt(`${TODAY}T18:00Z`);
    await confirmDose(app.store, TODAY);
    await restoreText(app, text, false);
    expect(app.state.deviceState.missingEntriesSince).toBe(NOON);
  });

  test('is not set if nothing is lost', async () => {
    const app = await createOwner();
    await restoreText(app, await createBackupText(app));
    expect(app.state.deviceState.missingEntriesSince).toBeNull();
  });

  test('is that of the newest record if the file was made under a future year', async () => {
    const source = await createOwner();
    await source.returnAt('2029-03-04T12:00Z');
    const app = await openApp({ now: '2027-03-06T12:00Z' });
    await restoreText(app, await createBackupText(source));
    expect(app.state.deviceState.missingEntriesSince).toBe(NOON);
  });
});

describe('restoring a six-week-old file on a new phone', () => {
  let app;
  beforeAll(async () => {
    app = await openApp({ now: '2027-04-15T12:00Z' });
    await restoreText(app, await createBackupText(await createOwner()));
  });

  test('asks for the notification permission', () => {
    expect(app.device.reminders.calls.map(([method]) => method)).toContain('requestPermission');
  });

  test('counts the file as the last backup', () => {
    expect(app.state.deviceState.lastBackupAt).toBe(NOON);
  });

  test('asks for no new backup', async () => {
    expect(await readIsBackupOverdue(app.store)).toBe(false);
  });
});

test('a restored safety copy does not count as a backup', async () => {
  const app = await createOwner();
  await writeWeeklyCopyIfDue(app.store);
  const [{ name }] = await listSafetyCopies(app.device.files);
  await restoreBackup(app.store, await readSafetyCopy(app.store, name), { keepRecentDoses: true });
  expect(app.state.deviceState.lastBackupAt).toBeNull();
});
