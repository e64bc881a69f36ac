import { confirmDose } from '../../src/store/intake/intakes';
import { changeSettings } from '../../src/store/profile';
import { createCsvFile } from '../../src/store/transfer/exportFiles';
import { confirmWithAnswers } from '../support/intakeQuestions';
import { createExpectedError, createPatient, createPatientWithPlan } from '../support/patient';
import { importCsv } from '../support/transfer';

const THURSDAY = '2027-03-04';
const FRIDAY = '2027-03-05';
const LOS_ANGELES = 'America/Los_Angeles';

describe('in Los Angeles, after an unanswered 23:30 reminder in Sydney', () => {
  let app;
  beforeEach(async () => {
    app = await createPatientWithPlan({
      zone: 'Australia/Sydney',
      now: `${THURSDAY}T12:00+11:00`,
      settings: { reminderTime: '23:30', reminderShowsAmount: true },
    });
    await app.advanceClockTo(`${THURSDAY}T07:30-08:00`, LOS_ANGELES);
    await app.restart();
  });

  test('the further notice says how long ago the dose was due, with no amount or Taken', async () => {
    expect(await app.listPending(`dose_${THURSDAY}`)).toMatchObject([
      {
        title: 'Dose for Thursday 4 March',
        body: expect.stringContaining('This dose was already due 19 hours ago.'),
        actions: ['snooze'],
      },
    ]);
  });

  test('a new reminder time does not change when the dose was due', async () => {
    await changeSettings(app.store, { reminderTime: '08:30' });
    await app.restart();
    const [{ body }] = await app.listPending(`dose_${THURSDAY}`);
    expect(body).toContain('This dose was already due 4 hours ago.');
  });

  test('the next day has an ordinary reminder', async () => {
    expect(await app.listPending(`dose_${FRIDAY}`)).toMatchObject([
      { title: 'Friday 5 March: 1 tablet', body: 'Open the diary to see this day’s dose.' },
    ]);
  });
});

describe('in Los Angeles, with an 08:00 reminder that was scheduled in Berlin', () => {
  let app;
  beforeEach(async () => {
    app = await createPatientWithPlan({
      zone: 'Europe/Berlin',
      now: `${THURSDAY}T08:05+01:00`,
      settings: { reminderTime: '08:00' },
    });
    await confirmDose(app.store, THURSDAY);
  });

  test('tomorrow cannot be confirmed if its reminder moved to local time before it fired', async () => {
    await app.returnAt(`${THURSDAY}T22:00-08:00`, LOS_ANGELES);
    await app.returnAt(`${THURSDAY}T23:01-08:00`);
    await expect(confirmDose(app.store, FRIDAY)).rejects.toMatchObject(
      createExpectedError('futureDay'),
    );
  });

  test("tomorrow's intake of this evening survives an export and import", async () => {
    await app.returnAt(`${THURSDAY}T23:01-08:00`, LOS_ANGELES);
    await confirmWithAnswers(app, FRIDAY);
    const newPhone = await createPatient({ now: '2027-03-10T12:00Z' });
    await importCsv(newPhone, (await createCsvFile(app.store)).text);
    expect(await newPhone.readStateText(FRIDAY)).toBe('Taken on Thu 4 Mar, 23:01');
  });
});

test('a dose whose reminder time was skipped by a flight east is reminded 30 minutes later', async () => {
  const app = await createPatientWithPlan({ zone: 'America/New_York' });
  await app.returnAt(`${THURSDAY}T19:00Z`, 'Europe/London');
  await app.advanceClockTo(`${FRIDAY}T06:00Z`);
  expect(app.device.reminders.arrived).toMatchObject([{ at: { day: THURSDAY, time: '19:30' } }]);
});

test('a day passed over on the short second leg of a flight east is asked about', async () => {
  const app = await createPatientWithPlan({ zone: 'Asia/Singapore' });
  await app.returnAt(`${FRIDAY}T07:00+11:00`, 'Australia/Sydney');
  expect(await confirmWithAnswers(app, FRIDAY)).toEqual(['whichDay']);
});

test('the evening tap asks nothing after a morning flight of one zone', async () => {
  const app = await createPatientWithPlan({ zone: 'Europe/Paris' });
  await app.returnAt(`${FRIDAY}T11:00Z`, 'Europe/London');
  await app.returnAt(`${FRIDAY}T18:01Z`);
  expect(await confirmWithAnswers(app, FRIDAY)).toEqual([]);
});
