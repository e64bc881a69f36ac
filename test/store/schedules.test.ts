import { confirmDose } from '../../src/store/intake/intakes';
import { deleteDose, readMonth } from '../../src/store/plan/doses';
import { previewSchedule, saveSchedule } from '../../src/store/plan/schedules';
import { createExpectedError, createPatient, toStoredAmount } from '../support/patient';

const REPLACE = { existing: 'replace' };

describe('a plan with no end', () => {
  test.each([[[]], [['2027-07-01', '2028-04-05']]])(
    'keeps its rhythm when opened on %j',
    async (days) => {
      const app = await createPatient({ now: '2027-03-01T12:00Z' });
      await app.savePlan([1, 1, 0.5]);
      for (const day of days) await app.returnAt(`${day}T12:00Z`);
      expect((await readMonth(app.store, '2028-04-01')).doses).toHaveLength(30);
      expect(await app.readAmountTexts('2028-04-04', 3)).toEqual([
        '1 tablet',
        '½ tablet',
        '1 tablet',
      ]);
    },
  );

  test.each(['2027-03-10', '2027-06-02', '2027-09-01'])(
    'never brings back %s once deleted',
    async (day) => {
      const app = await createPatient();
      await app.savePlan([1]);
      await deleteDose(app.store, day);
      await app.returnAt('2027-12-01T12:00Z');
      expect(await app.readAmountTexts(day, 2)).toEqual(['No dose', '1 tablet']);
    },
  );
});

test.each([
  ['cycleIncomplete', [1, null], {}],
  ['cycleLength', [], {}],
  ['cycleLength', Array(29).fill(1), {}],
  ['endBeforeStart', [1], { to: '2027-03-03' }],
  ['dayOutOfReach', [1], { to: '2207-03-03' }],
])('a plan is refused as %s', async (reason, cycle, options) => {
  const app = await createPatient();
  await expect(app.savePlan(cycle, options)).rejects.toMatchObject(createExpectedError(reason));
  expect(await app.listDoses()).toEqual([]);
});

describe('over an older plan', () => {
  let app;
  beforeEach(async () => {
    app = await createPatient();
    await app.savePlan([1], { from: '2027-03-01' });
  });

  test('a taken dose never changes', async () => {
    await confirmDose(app.store, '2027-03-04');
    await app.savePlan([2, 1]);
    expect(await app.readAmountTexts('2027-03-04', 3)).toEqual([
      '1 tablet',
      '1 tablet',
      '2 tablets',
    ]);
  });

  test.each(['2027-03-04', '2027-05-01', '2028-01-01'])(
    '"keep existing" from %s says that it was not applied',
    async (from) => {
      await expect(app.savePlan([2], { from, existing: 'keep' })).rejects.toMatchObject(
        createExpectedError('planNotApplied'),
      );
    },
  );

  test('"keep existing" with only a deleted day free says that it was not applied', async () => {
    await deleteDose(app.store, '2027-03-05');
    await expect(app.savePlan([2], { existing: 'keep' })).rejects.toMatchObject(
      createExpectedError('planNotApplied'),
    );
  });

  test('"keep existing" names the days that it leaves out', async () => {
    await app.stopPlan('2027-03-21');
    const review = await previewSchedule(app.store, app.createDraft([2], '2027-03-11'), {
      existing: 'keep',
    });
    expect(review.unappliedPeriods).toEqual([{ startDate: '2027-03-11', endDate: '2027-03-20' }]);
  });

  test.each([
    [true, ['No dose', '½ tablet']],
    [false, ['2 tablets', '2 tablets']],
  ])(
    'with keepsEditedDays=%s, a deleted and a changed day become %j',
    async (keepsEditedDays, expected) => {
      await deleteDose(app.store, '2027-03-05');
      await app.enterDose('2027-03-06', 0.5);
      await app.savePlan([2], { keepsEditedDays });
      expect(await app.readAmountTexts('2027-03-05', 2)).toEqual(expected);
    },
  );

  test('the review names a later plan and a single dose that an open-ended plan covers', async () => {
    await app.savePlan([3], { from: '2027-09-01' });
    await app.enterDose('2027-08-01', 0.5);
    expect(await previewSchedule(app.store, app.createDraft([2]), REPLACE)).toMatchObject({
      replacedSchedules: [{ startDate: '2027-03-04' }, { startDate: '2027-09-01' }],
      editedDays: [{ date: '2027-08-01' }],
    });
  });

  test("moving a future plan's start three days later leaves those days empty", async () => {
    await app.savePlan([2], { from: '2027-03-10' });
    const editedPlanId = app.state.overview.schedules[1].planId;
    await saveSchedule(app.store, { ...app.createDraft([2], '2027-03-13'), editedPlanId }, REPLACE);
    expect(await app.readAmountTexts('2027-03-09', 5)).toEqual([
      '1 tablet',
      'No dose',
      'No dose',
      'No dose',
      '2 tablets',
    ]);
  });

  test('first amounts apply once, and the cycle follows them', async () => {
    await saveSchedule(app.store, { ...app.createDraft([2, 0.5]), firstAmounts: [0] }, REPLACE);
    expect(await app.readAmountTexts('2027-03-04', 4)).toEqual([
      'Skip',
      '2 tablets',
      '½ tablet',
      '2 tablets',
    ]);
  });

  test('42 first amounts with no cycle end on their last day', async () => {
    const firstAmounts = [...Array(41).fill(2), 0.5].map(toStoredAmount);
    await saveSchedule(app.store, { ...app.createDraft([]), firstAmounts }, REPLACE);
    expect(await app.readAmountTexts('2027-04-13', 3)).toEqual([
      '2 tablets',
      '½ tablet',
      'No dose',
    ]);
  });

  test('a Skip entered by hand stays and is named, however far ahead', async () => {
    await app.enterDose('2027-11-20', 0);
    const { keptSkips } = await previewSchedule(app.store, app.createDraft([2]), REPLACE);
    expect(keptSkips).toMatchObject([{ date: '2027-11-20' }]);
    await app.savePlan([2]);
    expect(await app.readAmountTexts('2027-11-19', 3)).toEqual(['2 tablets', 'Skip', '2 tablets']);
  });

  test("a plan's own Skips are replaced, and notes are kept", async () => {
    await app.savePlan([0]);
    await app.enterDose('2027-03-05', null, { note: 'Dentist' });
    await app.savePlan([2]);
    expect(await app.readDose('2027-03-05')).toMatchObject({
      amount: toStoredAmount(2),
      note: 'Dentist',
    });
  });

  test('replacing ends it for good, and the review says what follows', async () => {
    await app.enterDose('2027-04-01', 3);
    const review = await previewSchedule(
      app.store,
      app.createDraft([2], '2027-03-05', '2027-03-06'),
      REPLACE,
    );
    expect(review.end.nextDose.date).toBe('2027-04-01');
    await app.savePlan([2], { from: '2027-03-05', to: '2027-03-06' });
    await app.returnAt('2028-01-01T12:00Z');
    expect((await app.listDoses()).slice(3).map(({ date }) => date)).toEqual([
      '2027-03-04',
      '2027-03-05',
      '2027-03-06',
      '2027-04-01',
    ]);
  });

  test('a plan wholly in the past does not end it', async () => {
    await app.savePlan([2], { from: '2027-02-01', to: '2027-03-02' });
    expect(await app.readAmountTexts('2027-03-02', 2)).toEqual(['2 tablets', '1 tablet']);
    expect(await app.readAmountText('2028-01-01')).toBe('1 tablet');
  });
});

test.each([
  ['2027-03-07', null],
  ['2027-03-08', '2027-03-10'],
  ['2027-03-10', '2027-03-10'],
  ['2027-05-01', '2027-03-10'],
])('on %s, Today names the end of the plan: %s', async (today, named) => {
  const app = await createPatient();
  await app.savePlan([1], { to: '2027-03-08' });
  await app.savePlan([2], { from: '2027-03-09', to: '2027-03-10' });
  await app.returnAt(`${today}T12:00Z`);
  expect(app.state.overview.planEnd).toBe(named);
  expect(await app.readAmountText('2027-03-11')).toBe('No dose');
});

test.each(['2027-03-08', '2027-03-11', '2027-03-14'])(
  'on %s, Today names the end of a plan that only a pause follows',
  async (today) => {
    const app = await createPatient();
    await app.savePlan([1], { to: '2027-03-10' });
    await app.addPause('2027-03-11', '2027-03-13');
    await app.returnAt(`${today}T12:00Z`);
    expect(app.state.overview.planEnd).toBe('2027-03-10');
  },
);

test('Today names no end if another plan follows the pause', async () => {
  const app = await createPatient();
  await app.savePlan([1], { to: '2027-03-05' });
  await app.addPause('2027-03-06', '2027-03-08');
  await app.savePlan([2], { from: '2027-03-09' });
  expect(app.state.overview.planEnd).toBeNull();
});
