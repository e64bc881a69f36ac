import { THURSDAY_NOON } from '../../acceptance/steps';
import { app } from '../app';

beforeEach(() => app.install(THURSDAY_NOON, { sample: 'month' }));

async function saveInr(value) {
  await app.tap('Add INR');
  await app.type('INR value', value);
  await app.tap('Save');
}

async function saveCheckInFourWeeks() {
  await app.tap('4 weeks');
  app.see('Thu 1 Apr · In 28 days');
}

test('a visit with an unchanged plan takes at most 6 taps', async () => {
  await saveInr('2.4');
  await app.tap('Same as before');
  await saveCheckInFourWeeks();
  expect(app.tapCount).toBeLessThanOrEqual(6);
});

test('a visit that changes three weekdays takes at most 12 taps', async () => {
  await saveInr('3.6');
  await app.tap('The plan has changed');
  for (const weekday of ['Tuesday', 'Thursday', 'Saturday']) {
    await app.tapRow(weekday);
    await app.tap('one and a quarter tablets');
  }
  app.see('38.75 mg a week');
  app.see('Before: 42.5 mg');
  await app.tap('Save');
  await app.tap('Replace unconfirmed');
  await saveCheckInFourWeeks();
  app.seeControl(/^Warfarin, one and a quarter tablets/);
  expect(app.tapCount).toBeLessThanOrEqual(12);
});

test('a visit that opens on the weekday sheet leads to a new plan too', async () => {
  await saveInr('3.6');
  await app.tap('The plan has changed');
  await app.tap('Enter a new plan');
  await app.tapRow('Same every day');
  app.seeControl('Every day: Not set');
});

test("a second tap on a number of weeks does not confirm today's dose", async () => {
  await saveInr('2.4');
  await app.tap('Same as before');
  await app.tap('4 weeks');
  await app.tapImmediately(/^Warfarin, /);
  app.seeControl(/^Warfarin, .*Planned/);
});

test('a next check that is entered by date takes a time before the visit ends', async () => {
  await saveInr('2.4');
  await app.tap('Same as before');
  await app.tapRow('Next check');
  await app.pick('2027-04-01');
  await app.tapRow('Time (optional)');
  await app.pick('08:15');
  await app.tap('Save');
  app.seeControl(/Thu 1 Apr, 08:15/);
});

test('a visit on the day of the check preselects no next check', async () => {
  await app.setClock('2027-03-18T12:00Z');
  await saveInr('2.4');
  await app.tap('Same as before');
  const radios = app.listControls().filter(({ role }) => role === 'radio');
  expect(radios.map(({ checked }) => checked)).toEqual(Array(8).fill(false));
});

test('a visit can skip today and then continue the plan', async () => {
  await saveInr('5.1');
  await app.tap('The plan has changed');
  await app.tap('The first days are different');
  await app.tap('1');
  await app.tap('Skip');
  await app.tap('Save');
  await app.tap('Replace unconfirmed');
  await saveCheckInFourWeeks();
  app.see('No warfarin today');
});

test('continuing a plan that has run out asks before it becomes open-ended', async () => {
  await app.tap('More');
  await app.tap('Current plan');
  await app.tap('Stop plan');
  await app.pick('2027-03-05');
  await app.tap('Stop plan');
  await app.tap('Back');
  await app.tap('Today');
  await saveInr('2.4');
  await app.tap('The plan has changed');
  await app.tap('Save');
  app.see('Save this plan with no end date?');
});

describe("with the clinic's number saved", () => {
  beforeEach(async () => {
    await app.tap('More');
    await app.tap('Alert card');
    await app.tap('Edit details');
    await app.type('Clinic’s number', '020 7946 0000');
    await app.tap('Save');
    await app.tap('Back');
  });

  test('a reading in range does not offer to call the clinic', async () => {
    await app.tap('INR');
    app.seeControl(/^INR 2\.2, In range/);
    app.dontSee('Call the clinic');
  });

  test('a reading out of range offers to call the clinic', async () => {
    await app.tap('Today');
    await saveInr('4.8');
    await app.tap('Call the clinic');
    expect(app.device.dialledNumbers).toEqual([expect.stringMatching(/^020 ?7946 ?0000$/)]);
  });
});
