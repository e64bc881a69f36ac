import { confirmDose, undoDose } from '../../src/store/intake/intakes';
import { handleReminderResponse } from '../../src/store/reminders/actions';
import { createPatientWithPlan } from '../support/patient';

/** Starts the app at `now`, as a notification response does when the app is not running. */
async function restartAt(now, reminderShowsAmount = true) {
  const app = await createPatientWithPlan({ settings: { reminderShowsAmount } });
  await app.advanceClockTo(now);
  await app.restart();
  const sendResponse = (index, action) =>
    handleReminderResponse(app.store, { ...app.device.reminders.arrived[index], action });
  return { app, sendResponse };
}

test('Taken confirms its day once, and not again after an undo', async () => {
  const { app, sendResponse } = await restartAt('2027-03-04T18:04Z');
  expect(await sendResponse(0, 'taken')).toEqual({ day: '2027-03-04', appliedAction: 'confirmed' });
  await app.advanceClockTo('2027-03-04T18:10Z');
  expect(await sendResponse(0, 'taken')).toEqual({ day: '2027-03-04' });
  expect(await app.readStateText('2027-03-04')).toBe('Taken at 18:04');
  await undoDose(app.store, '2027-03-04');
  await sendResponse(0, 'taken');
  expect(await app.readStateText('2027-03-04')).toBe('Planned');
});

test("yesterday's notification, answered today, asks about yesterday and marks nothing", async () => {
  const { app, sendResponse } = await restartAt('2027-03-05T09:00Z');
  expect(await sendResponse(0, 'open')).toEqual({ day: '2027-03-04' });
  expect((await sendResponse(0, 'taken')).doseToPrompt.date).toBe('2027-03-04');
  expect([await app.readStateText('2027-03-04'), await app.readStateText('2027-03-05')]).toEqual([
    'Missed',
    'Planned',
  ]);
});

test('with two notifications open, a response applies to its own dose', async () => {
  const { app, sendResponse } = await restartAt('2027-03-05T18:04Z');
  await sendResponse(1, 'taken');
  expect([await app.readStateText('2027-03-04'), await app.readStateText('2027-03-05')]).toEqual([
    'Missed',
    'Taken at 18:04',
  ]);
});

test.each([
  ['that showed no amount', false, () => {}],
  ['whose amount has changed since', true, (app) => app.enterDose('2027-03-05', 2)],
  ['within twelve hours of another dose', true, (app) => confirmDose(app.store, '2027-03-04')],
])(
  'Taken on a notification %s confirms nothing by itself',
  async (_name, showsAmount, changeDiary) => {
    const { app, sendResponse } = await restartAt('2027-03-05T18:04Z', showsAmount);
    await changeDiary(app);
    await sendResponse(1, 'taken');
    expect(await app.readStateText('2027-03-05')).toBe('Planned');
  },
);

test('a snooze stays pending across saves and restarts until the dose is confirmed', async () => {
  const { app, sendResponse } = await restartAt('2027-03-04T18:04Z');
  await sendResponse(0, 'snooze');
  await app.addInr('2027-03-04', 2.5);
  await app.restart();
  expect(await app.listPending('snooze')).toMatchObject([{ at: { time: '18:34' } }]);
  await confirmDose(app.store, '2027-03-04');
  expect(await app.listPending('snooze')).toEqual([]);
});

test('a snooze past midnight names its own day and no amount', async () => {
  const { app, sendResponse } = await restartAt('2027-03-04T23:50Z');
  await sendResponse(0, 'snooze');
  await app.returnAt('2027-03-05T00:01Z');
  expect(await app.listPending('snooze')).toMatchObject([
    { title: 'Dose for Thursday 4 March', actions: ['snooze'] },
  ]);
});
