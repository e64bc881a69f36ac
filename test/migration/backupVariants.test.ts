import { undoDose } from '../../src/store/intake/intakes';
import { createPatient, createPatientWithPlan, openApp } from '../support/patient';
import { createBackupText, restoreText } from '../support/transfer';

const CREATED_AT = '2027-03-01T09:00:00Z';

const PROFILE = {
  drugName: 'Warfarin',
  unit: 'tablet',
  tabletStrengthMg: 5,
  targetLow: 2,
  targetHigh: 3,
  reminderEnabled: true,
  reminderTime: '18:00',
  checkReminderEnabled: true,
  timezone: 'Europe/London',
};

const createDose = (date, amount, fields) => ({
  id: `dose-${date}`,
  date,
  amount,
  unit: 'tablet',
  scheduleId: null,
  status: 'planned',
  takenAt: null,
  note: null,
  createdAt: CREATED_AT,
  updatedAt: CREATED_AT,
  ...fields,
});

const createSchedule = (id, cycle, startDate, endDate, fields) => ({
  id,
  cycle,
  startDate,
  endDate,
  createdAt: CREATED_AT,
  ...fields,
});

const createBackup = (schedules, doses) => ({
  version: 1,
  profile: PROFILE,
  doses,
  schedules,
  readings: [],
  appointments: [],
});

async function restoreOnNewPhone(backup) {
  const app = await openApp();
  await restoreText(app, JSON.stringify(backup));
  return app;
}

describe('a format 1 diary', () => {
  const endedSchedule = createSchedule('old', [1], '2027-03-03', '2027-03-03', {
    generatedThrough: '2027-03-03',
  });
  const newSchedule = createSchedule('new', [2], '2027-03-04', null, {
    generatedThrough: '2027-03-04',
  });

  test.each([
    ['stopped', [endedSchedule], 'No dose'],
    ['replaced', [endedSchedule, newSchedule], '2 tablets'],
  ])(
    "does not bring back a %s plan when today's dose is undone",
    async (_name, schedules, expected) => {
      const takenDose = createDose('2027-03-04', 1, { scheduleId: 'old', status: 'taken' });
      const app = await restoreOnNewPhone(createBackup(schedules, [takenDose]));
      await undoDose(app.store, '2027-03-04');
      expect(await app.readAmountText('2027-03-04')).toBe(expected);
    },
  );

  test('has pauses that can still be removed', async () => {
    const skips = [createDose('2027-03-05', 0), createDose('2027-03-06', 0)];
    const app = await restoreOnNewPhone(createBackup([newSchedule], skips));
    await app.removePause('2027-03-05');
    expect(await app.readAmountTexts('2027-03-05', 2)).toEqual(['2 tablets', '2 tablets']);
  });
});

describe('in a backup with only the required fields', () => {
  const NEWER = { createdAt: '2027-03-02T09:00:00Z' };
  const NEWEST = { createdAt: '2027-03-03T09:00:00Z' };

  test.each([
    ['before it', '2027-02-01'],
    ['within it', '2027-03-02'],
  ])('a plan continues although a past plan %s was entered later', async (_name, pastDate) => {
    const schedules = [
      createSchedule('current', [1], '2027-03-01', null),
      createSchedule('past', [2], pastDate, pastDate, NEWER),
    ];
    const doses = [
      createDose(pastDate, 2, { scheduleId: 'past' }),
      createDose('2027-03-04', 1, { scheduleId: 'current' }),
    ];
    const app = await restoreOnNewPhone(createBackup(schedules, doses));
    expect(await app.readAmountText('2027-03-05')).toBe('1 tablet');
  });

  test('a replaced plan does not resume, although the newest plan does not overlap it', async () => {
    const schedules = [
      createSchedule('replaced', [2], '2027-03-01', null),
      createSchedule('current', [1], '2027-03-02', null, NEWER),
      createSchedule('past', [3], '2027-02-01', '2027-02-01', NEWEST),
    ];
    const doses = [createDose('2027-03-01', 2, { scheduleId: 'replaced' })];
    const app = await restoreOnNewPhone(createBackup(schedules, doses));
    expect(await app.readAmountText('2027-03-05')).toBe('1 tablet');
  });

  test('a plan that was replaced before its first dose gives no day an amount', async () => {
    const schedules = [
      createSchedule('replaced', [2], '2027-03-10', null),
      createSchedule('current', [1], '2027-03-04', null, NEWER),
    ];
    const app = await restoreOnNewPhone(createBackup(schedules, []));
    expect(await app.readAmountText('2027-03-10')).toBe('1 tablet');
  });
});

describe('a backup that was edited by hand', () => {
  async function createEditableBackup() {
    const app = await createPatient();
    await app.savePlan([1], { from: '2027-03-03', pastTaken: true });
    await app.enterDose('2027-03-03', null, { note: 'Dentist' });
    return JSON.parse(await createBackupText(app));
  }

  test.each([
    ["a planned dose's amount is changed", '2027-03-04', ({ doses }) => (doses[1].amount = 2)],
    ['a planned dose is removed', '2027-03-04', ({ doses }) => doses.pop()],
    ['a taken dose is removed', '2027-03-03', ({ doses }) => doses.shift()],
    ["a taken dose's note is removed", '2027-03-03', ({ doses }) => (doses[0].note = null)],
    ['the cycle is changed', '2027-03-04', ({ schedules }) => (schedules[0].cycle = [2])],
  ])('is refused by date if %s in one place only', async (_name, date, editBackup) => {
    const backup = await createEditableBackup();
    editBackup(backup);
    await expect(restoreOnNewPhone(backup)).rejects.toMatchObject({
      detail: expect.stringContaining(date),
    });
  });

  test("restores a taken dose's changed amount, which only `doses` holds", async () => {
    const backup = await createEditableBackup();
    backup.doses[0].amount = 2;
    expect(await (await restoreOnNewPhone(backup)).readAmountText('2027-03-03')).toBe('2 tablets');
  });

  test('restores lists in any order', async () => {
    const app = await createPatientWithPlan();
    await app.savePlan([2], { from: '2027-03-06' });
    const backup = JSON.parse(await createBackupText(app));
    backup.schedules.reverse();
    const restored = await restoreOnNewPhone(backup);
    expect(await restored.readAmountTexts('2027-03-05', 2)).toEqual(['1 tablet', '2 tablets']);
  });
});
