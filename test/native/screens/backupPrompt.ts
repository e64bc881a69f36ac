import { tapTodaysDose, THURSDAY_NOON } from '../../acceptance/steps';
import { createPatientWithPlan } from '../../support/patient';
import { app } from '../app';
import { expectWarning } from '../warnings';

const PROMPT = /^Make a backup/;

describe('with 30 days in no backup', () => {
  beforeEach(() => app.install(THURSDAY_NOON, { sample: 'month' }));

  test('Today asks only after the dose is confirmed', async () => {
    app.dontSeeControl(PROMPT);
    await tapTodaysDose(app);
    app.seeControl(PROMPT);
  });

  test('two taps save a backup, and the row goes', async () => {
    await tapTodaysDose(app);
    await app.tap(PROMPT);
    await app.tapToReceive('Save to a folder');
    app.see('Backup saved');
    app.dontSeeControl(PROMPT);
  });

  test('the row can start weekly backups', async () => {
    await tapTodaysDose(app);
    await app.tap(PROMPT);
    await app.tap('Back up every week');
    app.see('Backup saved');
    expect(app.device.files.backupDirectories.textsByUri.size).toBe(1);
  });

  test('the row stays if no folder is chosen', async () => {
    app.device.files.saveToDirectory = async () => null;
    await tapTodaysDose(app);
    await app.tap(PROMPT);
    await app.tap('Save to a folder');
    app.seeControl(PROMPT);
  });

  test('the row can wait a month', async () => {
    await tapTodaysDose(app);
    await app.tap(PROMPT);
    await app.tap('Remind me in a month');
    await app.setClock('2027-04-02T12:00Z');
    await tapTodaysDose(app);
    app.dontSeeControl(PROMPT);
    await app.setClock('2027-04-03T12:00Z');
    await tapTodaysDose(app);
    app.seeControl(PROMPT);
  });
});

describe('the weekly backup', () => {
  const FAILURE = /^The weekly backup could not be saved to “Backups”/;

  async function openBackupScreen(diary) {
    await app.launch(diary);
    await app.tap('More');
    await app.tapRow('Export backup');
  }

  test('shows a failure on Today until a retry succeeds', async () => {
    await openBackupScreen(await createPatientWithPlan());
    await app.tap('Back up every week');
    app.device.files.backupDirectories.isMounted = false;
    await app.setClock('2027-03-11T12:00Z');
    await app.restart();
    await app.advanceTime(2000);
    expectWarning(/could not be created/);
    app.see(FAILURE);

    app.device.files.backupDirectories.isMounted = true;
    await app.tap('Try again');
    app.dontSee(FAILURE);
  });

  test('is not offered where access to a directory does not last', async () => {
    const diary = await createPatientWithPlan();
    diary.device.files.backupDirectories = null;
    await openBackupScreen(diary);
    app.dontSeeControl('Back up every week');
  });
});
