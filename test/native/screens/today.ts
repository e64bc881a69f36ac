import { tapTodaysDose } from '../../acceptance/steps';
import { createPatientWithPlan } from '../../support/patient';
import { app } from '../app';
import { measureFrame } from '../layout/viewport';

beforeEach(async () => app.launch(await createPatientWithPlan()));

test("the dose button's own label has the drug, the amount and the state", () => {
  app.seeControl('Warfarin, 1 tablet, 5 mg, Planned');
});

test('a confirmation is announced in a toast', async () => {
  await tapTodaysDose(app);
  expect(app.device.toasts).toEqual(['Dose confirmed']);
});

test('a double tap confirms the dose and opens no menu', async () => {
  await tapTodaysDose(app);
  await app.advanceTime(200);
  await tapTodaysDose(app);
  app.see('Taken at 12:00');
  app.dontSee('Undo');
});

describe("a taken dose's menu", () => {
  beforeEach(async () => {
    await tapTodaysDose(app);
    await app.setClock('2027-03-04T12:30Z');
    await tapTodaysDose(app);
  });

  test('edits the time', async () => {
    await app.tap('Edit time');
    await app.pick('08:15');
    app.see('Taken at 08:15');
  });

  test('undoes the dose after a confirmation', async () => {
    await app.tap('Undo');
    app.see('Undo this entry?');
    await app.tap('Undo');
    app.see('Planned');
  });
});

describe("after midnight, with yesterday's dose unconfirmed", () => {
  beforeEach(async () => {
    await app.setClock('2027-03-05T00:10Z');
    await tapTodaysDose(app);
    await app.tap('Yesterday, Thursday 4 March: 1 tablet');
  });

  test("a tap can confirm yesterday's dose instead of today's", () => {
    app.see('Last dose taken: today at 00:10 (a moment ago)');
    app.see('Planned');
  });

  test('a second dose needs a confirmation', async () => {
    await tapTodaysDose(app);
    app.see('You recorded a dose at 00:10');
    await app.tap('Cancel');
    app.see('Planned');
  });
});

test('several unconfirmed days are marked together', async () => {
  await app.setClock('2027-03-09T12:00Z');
  await app.tap('Review unconfirmed days');
  await app.tap('Select all');
  await app.tap('Mark as taken');
  app.see('5 days');
  await app.tap('Mark as taken');
  app.see('No past day is waiting for an answer');
});

test('the date follows the time zone on a return to the app', async () => {
  await app.setClock('2027-03-04T12:00Z', 'Pacific/Auckland');
  app.see('Friday 5 March');
});

test('a confirmed dose gives its time once', async () => {
  await tapTodaysDose(app);
  expect(app.listTexts().filter((text) => text.includes('12:00'))).toEqual(['Taken at 12:00']);
});

test("the dose's label mentions a dose taken within 12 hours", async () => {
  await app.setClock('2027-03-04T23:00Z');
  await tapTodaysDose(app);
  await app.setClock('2027-03-05T08:00Z');
  app.seeControl('Warfarin, 1 tablet, 5 mg, Planned, Warning below');
  app.see('Last dose taken: yesterday at 23:00 (9 hours ago)');
});

describe('the week strip', () => {
  test('shows the three days before a Monday', async () => {
    await app.setClock('2027-03-08T12:00Z');
    app.seeControl(/^Friday 5 March, 1 tablet, Missed/);
  });

  test('opens a day without confirming it', async () => {
    await app.tap('Thursday 4 March, 1 tablet, Planned');
    app.seeControl('Mark as taken');
  });
});

test.each([
  [1.8, 0, 1],
  [2.5, 1, 2],
  [9, 2, 3],
])('an INR of %d is marked between thirds %d and %d of the scale', async (value, start, end) => {
  const diary = await createPatientWithPlan();
  await diary.addInr('2027-02-01', value);
  await app.launch(diary);
  const scale = await measureFrame('range-scale');
  const marker = await measureFrame('range-marker');
  const position = (3 * (marker.x + marker.width / 2 - scale.x)) / scale.width;
  expect(position).toBeGreaterThan(start);
  expect(position).toBeLessThan(end);
});

test('Taken does not wait for the reminder sync', async () => {
  app.device.reminders.listPending = jest.fn(() => new Promise(() => {}));
  await tapTodaysDose(app);
  expect(app.device.reminders.listPending).toHaveBeenCalled();
  app.see('Taken at 12:00');
  expect(app.device.successHaptic).toHaveBeenCalled();
});
