import { deleteReading, setNextCheck } from '../../src/store/inr/readings';
import {
  clearAwaitedAnswer,
  readPlanShortfall,
  savePlanContinuation,
} from '../../src/store/inr/visit';
import { createExpectedError, createPatient, createPatientWithPlan } from '../support/patient';

const TODAY = '2027-03-04';

describe("the clinic's answer to a result saved at 10:00", () => {
  let app;
  beforeEach(async () => {
    app = await createPatientWithPlan({
      settings: { reminderShowsAmount: true, followUpMinutes: 30 },
    });
    await app.addInr(TODAY, 4.6, { time: '10:00' });
  });

  test('is still awaited days later, after a restart', async () => {
    await app.advanceClockTo('2027-03-09T12:00Z');
    await app.restart();
    expect(app.state.overview.awaitedReading.value).toBe(460);
  });

  test.each(['dose', 'followUp'])(
    "leaves that day's %s reminder with no amount or Taken",
    async (kind) => {
      expect(await app.listPending(`${kind}_${TODAY}`)).toMatchObject([
        {
          title: 'Dose for Thursday 4 March',
          body: expect.stringContaining('Please open your diary.'),
          actions: ['snooze'],
        },
      ]);
    },
  );

  test("leaves the next day's reminder with no amount or Taken too", async () => {
    expect(await app.listPending('dose_2027-03-05')).toMatchObject([
      { title: 'Dose for Friday 5 March', actions: ['snooze'] },
    ]);
  });

  test('gives the reminder its amount back once it is entered', async () => {
    await app.savePlan([0.5]);
    const [{ title, actions }] = await app.listPending(`dose_${TODAY}`);
    expect([title, actions]).toEqual(['Thursday 4 March: ½ tablet', ['taken', 'snooze']]);
  });

  test.each([
    ['a dismissal', () => clearAwaitedAnswer(app.store)],
    ['a new plan', () => app.savePlan([0.5])],
    [
      'back-dating the result by a month',
      () => app.addInr('2027-02-04', 4.6, { id: app.state.overview.lastReadings[0].id }),
    ],
    ['stopping the plan', () => app.stopPlan(TODAY)],
    ['deleting the result', () => deleteReading(app.store, app.state.overview.lastReadings[0].id)],
  ])('is not awaited after %s', async (_name, runAction) => {
    await runAction();
    expect(app.state.overview.awaitedReading).toBeUndefined();
  });

  test.each([
    ['a plan for past days', () => app.savePlan([2], { from: '2027-02-01', to: '2027-02-10' })],
    ['an older result', () => app.addInr('2027-03-01', 2.5)],
    [
      'a second result that is deleted again',
      async () => deleteReading(app.store, (await app.addInr(TODAY, 6.4)).readings[0].id),
    ],
  ])('is still awaited after %s', async (_name, runAction) => {
    await runAction();
    expect(app.state.overview.awaitedReading.value).toBe(460);
  });
});

test('no answer is awaited for a result more than a week old', async () => {
  const app = await createPatientWithPlan();
  await app.addInr('2027-02-24', 4.6);
  expect(app.state.overview.awaitedReading).toBeUndefined();
});

describe('with a check on 10 March', () => {
  const CHECK_DATE = '2027-03-10';
  let app;
  beforeEach(async () => {
    app = await createPatient();
    await setNextCheck(app.store, CHECK_DATE);
  });
  const getOpenCheckDate = () => app.state.overview.appointment?.date;

  test.each([
    [null, CHECK_DATE, '09:00'],
    ['14:00', CHECK_DATE, '09:00'],
    ['11:00', CHECK_DATE, '09:00'],
    ['08:15', CHECK_DATE, '06:15'],
    ['01:00', '2027-03-09', '23:00'],
  ])('a time of %s is reminded on %s at %s', async (checkTime, day, time) => {
    await setNextCheck(app.store, CHECK_DATE, { time: checkTime });
    expect(await app.listPending('check_')).toMatchObject([{ at: { day, time } }]);
  });

  test('its reminder names the time, but not the place', async () => {
    await setNextCheck(app.store, CHECK_DATE, { time: '08:15', location: 'Warfarin clinic' });
    const [reminder] = await app.listPending('checkTomorrow');
    expect(reminder.title).toBe('Check on Wednesday 10 March, 08:15');
    expect(JSON.stringify(reminder)).not.toContain('Warfarin');
  });

  test.each([
    [TODAY, true, undefined],
    [TODAY, false, CHECK_DATE],
    ['2027-03-03', true, undefined],
    ['2027-03-02', true, CHECK_DATE],
  ])(
    'a result on %s with isEarlyResult=%s leaves open: %s',
    async (date, isEarlyResult, expected) => {
      await app.addInr(date, 2.5, { isEarlyResult });
      expect(getOpenCheckDate()).toBe(expected);
    },
  );

  test.each([
    ['deleting', (id) => deleteReading(app.store, id)],
    ['back-dating', (id) => app.addInr('2027-02-04', 2.5, { id })],
  ])('%s its early result reopens it', async (_name, changeReading) => {
    const { readings } = await app.addInr(TODAY, 2.5, { isEarlyResult: true });
    await changeReading(readings[0].id);
    expect(getOpenCheckDate()).toBe(CHECK_DATE);
  });

  test('the answer for a deleted early result does not apply to the next one', async () => {
    const { readings } = await app.addInr(TODAY, 2.5, { isEarlyResult: true });
    await deleteReading(app.store, readings[0].id);
    await app.addInr(TODAY, 2.6, { isEarlyResult: false });
    expect(getOpenCheckDate()).toBe(CHECK_DATE);
  });

  test.each([
    ['deleted', (id) => deleteReading(app.store, id)],
    ['back-dated', (id) => app.addInr('2027-02-04', 2.5, { id })],
  ])(
    'the answer for a %s early result does not pass to one that is moved to its day',
    async (_name, changeReading) => {
      const [olderReading] = (await app.addInr('2027-02-10', 2.2)).readings;
      const [earlyResult] = (await app.addInr(TODAY, 2.5, { isEarlyResult: true })).readings;
      await changeReading(earlyResult.id);
      await app.addInr(TODAY, 2.2, { id: olderReading.id });
      expect(getOpenCheckDate()).toBe(CHECK_DATE);
    },
  );

  test('a back-dated result cannot replace it without an answer', async () => {
    await expect(app.addInr('2027-02-15', 2.5, { nextCheck: '2027-03-15' })).rejects.toMatchObject(
      createExpectedError('appointmentUnanswered'),
    );
  });

  test('it cannot be moved to a day that already has a result', async () => {
    await app.addInr(TODAY, 2.5);
    await expect(setNextCheck(app.store, TODAY)).rejects.toMatchObject(
      createExpectedError('checkNotAfterReading'),
    );
  });

  test('a plan that reaches it needs no continuation', async () => {
    await app.savePlan([1], { to: CHECK_DATE });
    expect(await readPlanShortfall(app.store)).toBeNull();
  });

  test('a continued plan stays in step and ends on that day', async () => {
    await app.savePlan([1, 2], { to: '2027-03-08' });
    await savePlanContinuation(app.store);
    expect(await app.readAmountTexts('2027-03-08', 4)).toEqual([
      '1 tablet',
      '2 tablets',
      '1 tablet',
      'No dose',
    ]);
  });

  test('continuing a plan that has ended leaves the past days empty', async () => {
    await app.savePlan([1, 2], { from: '2027-02-25', to: '2027-03-01' });
    await savePlanContinuation(app.store);
    expect(await app.readAmountTexts('2027-03-02', 4)).toEqual([
      'No dose',
      'No dose',
      '2 tablets',
      '1 tablet',
    ]);
  });

  test('a continued plan stops at a later plan and does not resume after it', async () => {
    await app.savePlan([2], { to: '2027-03-05' });
    await app.savePlan([0.5], { from: '2027-03-07', to: '2027-03-08' });
    await savePlanContinuation(app.store);
    expect(await app.readAmountTexts('2027-03-06', 4)).toEqual([
      '2 tablets',
      '½ tablet',
      '½ tablet',
      'No dose',
    ]);
  });

  test('a continued plan leaves a pause in place', async () => {
    await app.savePlan([1], { to: '2027-03-05' });
    await app.addPause('2027-03-06', '2027-03-07');
    await savePlanContinuation(app.store);
    expect(await app.readAmountTexts('2027-03-06', 3)).toEqual(['Skip', 'Skip', '1 tablet']);
  });

  test('a course that does not repeat cannot be continued', async () => {
    await app.savePlan([2, 1, 0.5], { to: '2027-03-06' });
    await expect(savePlanContinuation(app.store)).rejects.toMatchObject(
      createExpectedError('noPlan'),
    );
  });
});
