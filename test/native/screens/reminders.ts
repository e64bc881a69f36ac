import { createPatientWithPlan } from '../../support/patient';
import { app } from '../app';

beforeEach(async () => app.launch(await createPatientWithPlan()));

test('"Show the amount" puts the amount into the pending reminders', async () => {
  await app.tap('More');
  await app.tapRow('Reminders');
  await app.tap(/^Show the amount/);
  const [{ title, body }] = app.listPendingReminders();
  expect(`${title} ${body}`).toMatch(/1\stablet/);
});

test('the snooze action schedules a reminder 30 minutes later', async () => {
  await app.setClock('2027-03-04T18:01Z');
  await app.respondToNotification('snooze');
  expect(app.listPendingReminders()[0].at).toMatchObject({ day: '2027-03-04', time: '18:31' });
});

test('with reminders off, the snooze action says that no reminder was set', async () => {
  await app.setClock('2027-03-04T18:01Z');
  await app.tap('More');
  await app.tapRow('Reminders');
  await app.tap('Daily reminder');
  await app.respondToNotification('snooze');
  app.see('Dose reminders are switched off, so no reminder was set.');
  app.dontSee('Reminder set');
});

test('"Next reminder" moves on when its time passes', async () => {
  await app.setClock('2027-03-04T17:59Z');
  await app.tap('More');
  await app.tapRow('Reminders');
  await app.advanceTime(120_000);
  app.seeLabel('Next reminder: Fri 5 Mar, 18:00');
});

describe('with the amount shown, the Taken action', () => {
  beforeEach(async () => {
    await app.tap('More');
    await app.tapRow('Reminders');
    await app.tap(/^Show the amount/);
    await app.tap('Back');
  });

  test("confirms today's dose and opens Today", async () => {
    await app.setClock('2027-03-04T18:35Z');
    await app.respondToNotification('taken');
    app.see('Taken at 18:35');
  });

  test("asks what happened if the reminder is yesterday's", async () => {
    await app.setClock('2027-03-05T09:00Z');
    await app.respondToNotification('taken');
    app.see('Dose for Thursday 4 March');
    await app.tap('Not taken');
    app.seeControl('Undo');
  });
});
