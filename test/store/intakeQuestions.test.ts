import { listTimeCandidates } from '../../src/diary/intake/intakeTimes';
import { confirmDose, saveDoseOutcomes, saveTakenAmount } from '../../src/store/intake/intakes';
import { deleteDose } from '../../src/store/plan/doses';
import { confirmWithAnswers } from '../support/intakeQuestions';
import { createPatientWithPlan } from '../support/patient';

const THURSDAY = '2027-03-04';
const FRIDAY = '2027-03-05';

let app;
beforeEach(async () => {
  app = await createPatientWithPlan();
});

const expectQuestion = (save, kind) => expect(save).rejects.toMatchObject({ question: { kind } });

test('the evening tap asks nothing', async () => {
  await app.returnAt(`${THURSDAY}T18:05Z`);
  await confirmDose(app.store, THURSDAY);
  await app.returnAt(`${FRIDAY}T18:00Z`);
  expect(await confirmWithAnswers(app, FRIDAY)).toEqual([]);
});

test.each([
  ['00:10', ['whichDay']],
  ['05:59', ['whichDay']],
  ['06:00', []],
])('at %s with yesterday unconfirmed, confirming today asks %j', async (time, expected) => {
  await app.returnAt(`${FRIDAY}T${time}Z`);
  expect(await confirmWithAnswers(app, FRIDAY)).toEqual(expected);
});

test.each(['taken', 'notTaken'])(
  'after midnight, confirming today asks if yesterday was marked %s with no time',
  async (outcome) => {
    await app.returnAt(`${FRIDAY}T00:20Z`);
    await saveDoseOutcomes(app.store, [THURSDAY], outcome);
    await expectQuestion(confirmDose(app.store, FRIDAY), 'untimedDay');
  },
);

test('a missed dose taken just now asks if today is marked taken with no time', async () => {
  await app.returnAt(`${FRIDAY}T12:00Z`);
  await saveDoseOutcomes(app.store, [FRIDAY], 'taken');
  await expectQuestion(confirmDose(app.store, THURSDAY), 'untimedDay');
});

describe('with a dose taken at 23:00', () => {
  beforeEach(async () => {
    await app.returnAt(`${THURSDAY}T23:00Z`);
    await confirmDose(app.store, THURSDAY);
  });

  test.each([
    ['10:59', ['recentDose']],
    ['11:00', []],
  ])('confirming the next at %s asks %j', async (time, expected) => {
    await app.returnAt(`${FRIDAY}T${time}Z`);
    expect(await confirmWithAnswers(app, FRIDAY)).toEqual(expected);
  });

  test('a different amount for the next day is refused without an answer', async () => {
    await app.returnAt(`${FRIDAY}T08:00Z`);
    await expectQuestion(saveTakenAmount(app.store, FRIDAY, app.createQuantity(2)), 'recentDose');
    expect(await app.readStateText(FRIDAY)).toBe('Planned');
  });

  test('a stated time within 12 hours of it is called near, not recent', async () => {
    await app.returnAt('2027-03-20T12:00Z');
    await confirmDose(app.store, '2027-03-20');
    await expectQuestion(
      confirmDose(app.store, FRIDAY, { day: FRIDAY, time: '07:00' }),
      'nearbyDose',
    );
  });

  test('an answer does not cover a dose that was saved while the question was open', async () => {
    await app.enterDose('2027-03-03', 1);
    await app.returnAt(`${FRIDAY}T08:00Z`);
    const { answerKey } = await confirmDose(app.store, FRIDAY).catch((error) => error);
    await confirmWithAnswers(app, '2027-03-03');
    const answers = { answerKeys: [answerKey] };
    await expectQuestion(confirmDose(app.store, FRIDAY, undefined, answers), 'recentDose');
  });
});

describe("with today's dose recorded at 00:20", () => {
  beforeEach(async () => {
    await app.returnAt(`${FRIDAY}T00:20Z`);
    await confirmWithAnswers(app, FRIDAY);
  });

  test('marking yesterday from memory asks', async () => {
    await expectQuestion(saveDoseOutcomes(app.store, [THURSDAY], 'taken'), 'nightDose');
  });

  test('entering a plan whose past days were taken asks', async () => {
    await expectQuestion(app.savePlan([2], { from: THURSDAY, pastTaken: true }), 'nightDose');
  });

  test('entering yesterday as taken in the editor asks', async () => {
    await deleteDose(app.store, THURSDAY);
    await expectQuestion(app.enterDose(THURSDAY, 1, { wasTaken: true }), 'nightDose');
  });
});

test.each([
  ['00:20', [`${FRIDAY}T00:20`, `${THURSDAY}T00:20`]],
  ['21:00', [`${THURSDAY}T21:00`]],
])("at 00:30, the time %s for yesterday's dose can mean %j", async (time, expected) => {
  await app.returnAt(`${FRIDAY}T00:30Z`);
  const candidates = listTimeCandidates(THURSDAY, time, { now: app.state.now, zoneChanges: [] });
  expect(candidates.map((instant) => instant.slice(0, 16))).toEqual(expected);
});

describe("more of Thursday's dose, at a time before its recorded one,", () => {
  const recordMore = (time) => saveTakenAmount(app.store, THURSDAY, app.createQuantity(2), time);

  test("asks about Friday's dose after the clock was set back", async () => {
    await app.returnAt(`${FRIDAY}T09:00Z`);
    await confirmWithAnswers(app, THURSDAY);
    await confirmWithAnswers(app, FRIDAY);
    await app.returnAt(`${FRIDAY}T08:09Z`);
    await expectQuestion(recordMore({ isJustTaken: true }), 'futureDose');
  });

  test("asks about Wednesday's dose within 12 hours of that time", async () => {
    const wednesday = '2027-03-03';
    await app.savePlan([1], { from: wednesday });
    await confirmWithAnswers(app, wednesday, { day: wednesday, time: '23:00' });
    await app.returnAt(`${THURSDAY}T20:00Z`);
    await confirmWithAnswers(app, THURSDAY);
    await expectQuestion(recordMore({ at: { day: THURSDAY, time: '07:00' } }), 'nearbyDose');
  });
});
