import { tapTodaysDose } from '../../acceptance/steps';
import { createPatientWithPlan } from '../../support/patient';
import { app } from '../app';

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
    app.see('Last dose taken: today at 00:10');
    app.see('a moment ago');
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
