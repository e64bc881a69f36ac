import { isDoubleTap, isRecentlyTaken } from '../../src/diary/intake/confirming';
import { listDays } from '../../src/diary/time/day';
import {
  confirmDose,
  editTakenTime,
  readMissed,
  saveDoseOutcomes,
  undoDose,
} from '../../src/store/intake/intakes';
import { reviewDoseEdit, saveDose } from '../../src/store/plan/doses';
import { watchClock } from '../../src/store/watchClock';
import { createExpectedError, createPatient, createPatientWithPlan } from '../support/patient';

test('Missed is derived: after the clock visits 2037, every day reads as before', async () => {
  const app = await createPatientWithPlan();
  const before = await app.listDoses();
  await app.returnAt('2037-01-01T12:00Z');
  expect(await app.readStateText('2027-03-05')).toBe('Missed');
  await app.returnAt('2027-03-04T12:00Z');
  expect(await app.readStateText('2027-03-05')).toBe('Planned');
  expect((await app.listDoses()).slice(0, before.length)).toEqual(before);
});

describe('a Skip', () => {
  let app;
  beforeEach(async () => {
    app = await createPatient();
    await app.enterDose('2027-03-04', 0);
  });

  test('cannot be confirmed', async () => {
    await expect(confirmDose(app.store, '2027-03-04')).rejects.toMatchObject(
      createExpectedError('skipNotConfirmable'),
    );
  });

  test('never becomes Missed', async () => {
    await app.returnAt('2027-03-09T12:00Z');
    expect(await app.readStateText('2027-03-04')).toBe('Skip');
  });

  test('is not an empty day', async () => {
    await app.returnAt('2027-03-09T12:00Z');
    expect(await app.readAmountTexts('2027-03-04', 2)).toEqual(['Skip', 'No dose']);
  });
});

test('a future day cannot be confirmed', async () => {
  const { store } = await createPatientWithPlan();
  await expect(confirmDose(store, '2027-03-05')).rejects.toMatchObject(
    createExpectedError('futureDay'),
  );
  await expect(saveDoseOutcomes(store, ['2027-03-05'], 'taken')).rejects.toMatchObject(
    createExpectedError('futureDay'),
  );
});

test('a taken time cannot be changed to a future time', async () => {
  const { store } = await createPatientWithPlan();
  await confirmDose(store, '2027-03-04');
  await expect(
    editTakenTime(store, '2027-03-04', { day: '2027-03-04', time: '12:01' }),
  ).rejects.toMatchObject(createExpectedError('futureTime'));
});

test('a taken dose cannot be moved to a future day', async () => {
  const { store } = await createPatientWithPlan();
  await confirmDose(store, '2027-03-04');
  await expect(
    saveDose(store, { from: '2027-03-04', date: '2027-03-05', planned: null, note: null }),
  ).rejects.toMatchObject(createExpectedError('futureDay'));
});

test('two taps within a second confirm once, at the time of the first', async () => {
  const app = await createPatientWithPlan({ now: '2027-03-04T18:04:59.700Z' });
  const first = confirmDose(app.store, '2027-03-04');
  app.device.time.epochMs += 600;
  await Promise.all([first, confirmDose(app.store, '2027-03-04')]);
  expect(await app.readStateText('2027-03-04')).toBe('Taken at 18:04');
  const { lastTaken } = app.state.overview;
  expect(isDoubleTap(lastTaken, app.device.time.epochMs)).toBe(true);
  expect(isDoubleTap(lastTaken, app.device.time.epochMs + 500)).toBe(false);
});

test('a time can be edited, and undo makes the dose Planned again', async () => {
  const app = await createPatientWithPlan();
  await confirmDose(app.store, '2027-03-04');
  await editTakenTime(app.store, '2027-03-04', { day: '2027-03-04', time: '08:15' });
  expect(await app.readStateText('2027-03-04')).toBe('Taken at 08:15');
  await undoDose(app.store, '2027-03-04');
  expect(await app.readStateText('2027-03-04')).toBe('Planned');
});

test.each([
  [
    'just now',
    (store) => confirmDose(store, '2027-03-04'),
    { outcome: 'taken', late: true, takenAt: '2027-03-05T09:00:00.000+00:00' },
  ],
  [
    'at another time',
    (store) => confirmDose(store, '2027-03-04', { day: '2027-03-04', time: '21:00' }),
    { outcome: 'taken', late: true, takenAt: '2027-03-04T21:00:00.000Z' },
  ],
  [
    'as not taken',
    (store) => saveDoseOutcomes(store, ['2027-03-04'], 'notTaken'),
    { outcome: 'notTaken', late: false, takenAt: null },
  ],
])('a Missed dose answered %s', async (_name, answer, record) => {
  const app = await createPatientWithPlan();
  await app.returnAt('2027-03-05T09:00Z');
  await answer(app.store);
  expect(await app.readDose('2027-03-04')).toMatchObject(record);
  expect(await app.readStateText('2027-03-05')).toBe('Planned');
});

test('the last dose taken goes by the time it was taken, and is recent for twelve hours', async () => {
  const app = await createPatientWithPlan();
  await app.returnAt('2027-03-05T18:00Z');
  await confirmDose(app.store, '2027-03-05');
  await app.returnAt('2027-03-06T09:00Z');
  await confirmDose(app.store, '2027-03-04');
  const { lastTaken } = app.state.overview;
  expect(lastTaken.date).toBe('2027-03-04');
  expect(isRecentlyTaken(lastTaken, Date.parse('2027-03-06T20:59Z'))).toBe(true);
  expect(isRecentlyTaken(lastTaken, Date.parse('2027-03-06T21:00Z'))).toBe(false);
});

test.each([
  ['Europe/London', '2027-03-04T23:59:30Z', '2027-03-04', '2027-03-05'],
  ['America/Santiago', '2027-09-04T23:59:30-04:00', '2027-09-04', '2027-09-05'],
])('in %s an open app rolls over when the day ends', async (zone, now, day, nextDay) => {
  const app = await createPatientWithPlan({ zone, now });
  await app.store.reminders.waitUntilIdle();
  jest.useFakeTimers();
  const stop = watchClock(app.store);
  app.device.time.epochMs += 30_000;
  await jest.advanceTimersByTimeAsync(31_000);
  stop();
  jest.useRealTimers();
  expect(app.state.now.day).toBe(nextDay);
  expect(app.state.overview.missed).toMatchObject([{ date: day }]);
});

test('past doses entered as taken get no time and no late flag', async () => {
  const app = await createPatient();
  await app.savePlan([1, 0], { from: '2027-03-02', pastTaken: true });
  await app.enterDose('2027-02-01', 1, { wasTaken: true });
  for (const day of ['2027-02-01', '2027-03-02']) {
    expect(await app.readDose(day)).toMatchObject({ outcome: 'taken', takenAt: null, late: false });
  }
  expect([await app.readStateText('2027-03-03'), await app.readStateText('2027-03-04')]).toEqual([
    'Skip',
    'Planned',
  ]);
});

test('after five weeks away nothing is confirmed, and the days can be marked together', async () => {
  const app = await createPatientWithPlan();
  await app.returnAt('2027-04-08T12:00Z');
  const days = (await readMissed(app.store)).map(({ date }) => date);
  expect(days).toHaveLength(35);
  await saveDoseOutcomes(app.store, days.slice(1), 'taken');
  expect(await readMissed(app.store)).toMatchObject([{ date: '2027-04-07' }]);
});

describe('after four years away', () => {
  let app;
  beforeEach(async () => {
    app = await createPatientWithPlan();
    await app.returnAt('2031-03-04T12:00Z');
  });

  test('every missed day is read once, newest first', async () => {
    const expectedDays = listDays({ from: '2027-03-04', to: '2031-03-03' }).reverse();
    expect((await readMissed(app.store)).map(({ date }) => date)).toEqual(expectedDays);
  });

  test('a page of missed days reads only the last year', async () => {
    expect(await readMissed(app.store, 120)).toHaveLength(366);
  });
});

describe('editing a dose', () => {
  test.each([
    ['a taken dose', '2027-03-04', '2027-03-04', 2, ['planOrIntake']],
    ['only the note of a taken dose', '2027-03-04', '2027-03-04', null, []],
    ['onto an occupied day', '2027-03-05', '2027-03-06', null, ['move', 'replaceTargetDose']],
    ['onto a day that the plan has yet to reach', null, '2028-03-06', 2, ['replaceTargetDose']],
    ['on an empty past day', null, '2027-03-01', 1, ['wasTaken']],
  ])('%s', async (_name, from, date, amount, questions) => {
    const app = await createPatientWithPlan();
    await confirmDose(app.store, '2027-03-04');
    const edit = { from, date, planned: amount && app.createQuantity(amount), note: 'A note' };
    expect((await reviewDoseEdit(app.store, edit)).questions).toEqual(questions);
  });

  test('a move empties the first day and keeps the notes of both', async () => {
    const app = await createPatientWithPlan();
    await app.enterDose('2027-03-06', 2, { note: 'Dentist' });
    await saveDose(app.store, {
      from: '2027-03-05',
      date: '2027-03-06',
      planned: null,
      note: 'Moved',
    });
    expect(await app.readAmountTexts('2027-03-05', 2)).toEqual(['No dose', '1 tablet']);
    expect((await app.readDose('2027-03-06')).note).toBe('Dentist; Moved');
  });

  test('a taken dose is never replaced by one still to take, nor turned into a Skip', async () => {
    const app = await createPatientWithPlan();
    await confirmDose(app.store, '2027-03-04');
    await expect(app.enterDose('2027-03-04', 2, { from: null })).rejects.toMatchObject(
      createExpectedError('dayAlreadyTaken'),
    );
    await expect(app.enterDose('2027-03-04', 0)).rejects.toMatchObject(
      createExpectedError('takenCannotBeSkip'),
    );
  });
});

test('flying from Sydney to Los Angeles: Missed is Planned again, and Taken keeps its time', async () => {
  const app = await createPatientWithPlan({
    zone: 'Australia/Sydney',
    now: '2027-03-04T12:00+11:00',
  });
  await app.returnAt('2027-03-05T08:04+11:00');
  await confirmDose(app.store, '2027-03-05');
  await app.returnAt('2027-03-04T20:00-08:00', 'America/Los_Angeles');
  expect(await app.readStateText('2027-03-04')).toBe('Planned');
  expect(await app.readStateText('2027-03-05')).toBe('Taken at 08:04');
  expect(app.state.overview.lastTaken.date).toBe('2027-03-05');
});
