import { isOverdue } from '../../src/diary/inr/appointment';
import { getRangePosition, parseInr } from '../../src/diary/inr/reading';
import { en } from '../../src/i18n/en';
import { deleteReading, setNextCheck } from '../../src/store/inr/readings';
import { changeSettings } from '../../src/store/profile';
import { createExpectedError, createPatient } from '../support/patient';

test.each([
  ['2,5', 250],
  ['2.5', 250],
  ['3', 300],
  ['3.04', 304],
  ['0.5', 50],
  ['10', 1000],
  ['2.555', 'inrTooPrecise'],
  ['0.4', 'inrTooLow'],
  ['25', 'inrTooHigh'],
  ['', 'inrUnreadable'],
  ['2.5.1', 'inrUnreadable'],
])('typing "%s" gives %s', (typed, result) => {
  expect(parseInr(typed)).toBe(result);
});

test('the error for a value above 10 mentions ">10"', () => {
  expect(en.validationErrors[parseInr('12')]).toContain('>10');
});

test.each([
  [null, 200, 'in'],
  [null, 300, 'in'],
  [null, 304, 'high'],
  [null, 199, 'low'],
  ['>', 300, 'high'],
  ['<', 200, 'low'],
  ['>', 800, 'high'],
])('%s %s at 2.0–3.0 is %s', (sign, value, position) => {
  expect(getRangePosition({ sign, value }, { targetLow: 200, targetHigh: 300 })).toBe(position);
});

test('the last INR goes by the time measured, and two on one day are both kept', async () => {
  const app = await createPatient();
  await app.addInr('2027-03-03', 8, { time: '15:00', sign: '>' });
  await app.addInr('2027-03-03', 2.4, { time: '09:00' });
  await app.addInr('2027-03-01', 2.2);
  expect(app.state.localization.f.formatInr(app.state.overview.lastReadings.at(-1))).toBe('>8.0');
  expect((await app.readDiary()).readings.map(({ value }) => value)).toEqual([220, 240, 800]);
});

test("a reading's date and time read the same from another zone, also after an edit there", async () => {
  const app = await createPatient({ zone: 'Australia/Sydney' });
  const [reading] = (await app.addInr('2027-03-04', 2.5, { time: '07:30' })).readings;
  await app.returnAt('2027-03-03T20:00-08:00', 'America/Los_Angeles');
  await app.addInr('2027-03-04', 2.6, { id: reading.id, time: '07:30' });
  expect(app.state.overview.lastReadings.at(-1)).toEqual({ ...reading, value: 260 });
  expect(app.state.localization.f.formatReadingTime(reading)).toBe('4 Mar 2027, 07:30');
});

test('a future reading and an inverted range are refused', async () => {
  const app = await createPatient();
  await expect(app.addInr('2027-03-04', 2.5, { time: '12:01' })).rejects.toMatchObject(
    createExpectedError('futureTime'),
  );
  await expect(app.addInr('2027-03-05', 2.5)).rejects.toMatchObject(
    createExpectedError('futureTime'),
  );
  await expect(changeSettings(app.store, { targetLow: 300 })).rejects.toMatchObject(
    createExpectedError('rangeInverted'),
  );
});

describe('the check appointment', () => {
  test('is set, moved and cleared without an INR, one at a time', async () => {
    const app = await createPatient();
    await setNextCheck(app.store, '2027-03-10');
    await setNextCheck(app.store, '2027-03-12');
    expect((await app.readDiary()).appointments).toMatchObject([{ date: '2027-03-12' }]);
    await setNextCheck(app.store, null);
    expect((await app.readDiary()).appointments).toEqual([]);
  });

  test('is overdue until a reading on or after its date marks it done', async () => {
    const app = await createPatient();
    await setNextCheck(app.store, '2027-03-10');
    await app.returnAt('2027-03-12T12:00Z');
    await app.addInr('2027-03-09', 2.5);
    expect(isOverdue(app.state.overview.appointment, '2027-03-12')).toBe(true);
    await app.addInr('2027-03-10', 2.5, { nextCheck: '2027-04-01' });
    expect(app.state.overview.appointment.date).toBe('2027-04-01');
  });

  test('is left alone when its reading is edited or deleted', async () => {
    const app = await createPatient();
    const [{ id }] = (await app.addInr('2027-03-04', 2.5, { nextCheck: '2027-03-25' })).readings;
    await app.addInr('2027-03-03', 2.6, { id });
    await deleteReading(app.store, id);
    expect(app.state.overview.appointment).toMatchObject({ date: '2027-03-25' });
  });
});
