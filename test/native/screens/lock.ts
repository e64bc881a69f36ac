import { createPatientWithPlan } from '../../support/patient';
import { app } from '../app';
import { expectWarning } from '../warnings';

const LOCKED = 'Your diary is locked';
const TODAYS_DOSE = /^Warfarin, 1 tablet/;

beforeEach(async () => {
  const settings = { patientName: 'Owner', reminderShowsAmount: true, followUpMinutes: 30 };
  await app.launch(await createPatientWithPlan({ settings }));
});

async function toggleLock() {
  await app.tap('More');
  await app.tapRow('App lock');
  await app.tap('Lock the diary');
}

test('the lock is off by default', async () => {
  await app.leaveApp();
  await app.returnToApp();
  expect(app.device.screenLock.authenticate).not.toHaveBeenCalled();
  app.seeControl(TODAYS_DOSE);
});

test('the lock stays off if the prompt is cancelled', async () => {
  app.setAuthenticationResult('denied');
  await toggleLock();
  await app.restart();
  app.seeControl(TODAYS_DOSE);
});

test('a phone with no lock of its own is told to set a code first', async () => {
  app.setAuthenticationResult('unavailable');
  await toggleLock();
  app.see(/^Set a code in the phone’s settings/);
});

test("the app switcher's picture is hidden only while the lock is on", async () => {
  await toggleLock();
  await app.tap('Lock the diary');
  expect(app.device.screenLock.setPreviewHidden.mock.calls).toEqual([[true], [false]]);
});

test('the alert card opens read-only without the lock, if the patient chose that', async () => {
  await toggleLock();
  await app.tap('Alert card opens without the lock');
  app.setAuthenticationResult('denied');
  await app.restart();
  await app.tap('Alert card');
  app.see('Owner');
  expect(app.listControls().map(({ label }) => label)).toEqual(['Back']);
});

describe('with the lock on', () => {
  beforeEach(async () => {
    await toggleLock();
    await app.restart();
    app.setAuthenticationResult('denied');
    app.device.screenLock.authenticate.mockClear();
  });

  async function unlockDiary() {
    app.setAuthenticationResult('granted');
    await app.tap('Unlock the diary');
  }

  test.each([
    ['starting', () => app.restart()],
    ['leaving', () => app.leaveApp()],
  ])('%s the app shows nothing of the diary', async (_name, lockApp) => {
    await lockApp();
    expect(app.listTexts()).toEqual(['Dose Diary', LOCKED, 'Unlock the diary']);
  });

  test('coming back unlocks with no tap', async () => {
    app.setAuthenticationResult('granted');
    await app.leaveApp();
    app.see(LOCKED);
    await app.returnToApp();
    app.seeControl(TODAYS_DOSE);
  });

  test('a cancelled prompt that covered the app does not open again by itself', async () => {
    const { authenticate } = app.device.screenLock;
    authenticate.mockImplementation(async () => {
      await Promise.resolve();
      app.device.emitBackground();
      return 'denied';
    });
    await app.restart();
    await app.returnToApp();
    expect(authenticate).toHaveBeenCalledTimes(1);
  });

  test("the diary opens once the phone's lock is removed", async () => {
    app.setAuthenticationResult('unavailable');
    await app.restart();
    app.seeControl(TODAYS_DOSE);
  });

  test('the recovery screen waits for the unlock', async () => {
    app.device.database.executeDirectly('drop table deviceState');
    await app.restart();
    expectWarning(/no such table/);
    app.dontSeeControl('Restore backup');
    await unlockDiary();
    app.seeControl('Restore backup');
  });

  test('typed text is still there after an unlock', async () => {
    await app.tap('INR');
    await app.tap('Add');
    await app.type('INR value', '2.6');
    await app.leaveApp();
    await app.returnToApp();
    await unlockDiary();
    expect(app.getFieldValue('INR value')).toBe('2.6');
  });

  test('sharing goes on after a share sheet that locked the app', async () => {
    app.device.files.share = async () => app.device.emitBackground();
    await app.tap('More');
    await app.tapRow('Export backup');
    await app.tap('Share');
    await app.returnToApp();
    await unlockDiary();
    app.see('Did you send or save the backup?');
  });

  test("a tap on yesterday's notification that was never unlocked leads to Today", async () => {
    await app.leaveApp();
    await app.setClock('2027-03-04T18:04Z');
    await app.respondToNotification('open');
    await app.setClock('2027-03-05T09:00Z');
    await unlockDiary();
    app.seeControl(TODAYS_DOSE);
  });

  describe('"Taken" on a notification', () => {
    beforeEach(async () => {
      await app.leaveApp();
      await app.setClock('2027-03-04T18:04Z');
      await app.respondToNotification('taken');
    });

    test('records nothing before the unlock', async () => {
      expect((await app.readDiary()).intakes).toEqual([]);
    });

    test('is named on the locked screen', () => {
      app.see('Your answer to the reminder is recorded when you unlock.');
    });

    test('leaves the follow-up with no amount or Taken', () => {
      expect(app.listPendingReminders()[0]).toMatchObject({
        title: 'Dose for Thursday 4 March',
        body: expect.stringContaining('Your answer to the reminder is recorded when you unlock.'),
        actions: ['snooze'],
      });
    });

    test('is applied at the unlock', async () => {
      await unlockDiary();
      app.see('Taken at 18:04');
    });

    test('keeps the time of the tap if the unlock comes the next day', async () => {
      await app.setClock('2027-03-05T09:00Z');
      await unlockDiary();
      expect((await app.readDiary()).intakes).toMatchObject([
        { date: '2027-03-04', takenAt: '2027-03-04T18:04:00.000+00:00', late: false },
      ]);
    });

    test('survives a restart before the unlock', async () => {
      await app.restart();
      await unlockDiary();
      app.see('Taken at 18:04');
    });
  });
});
