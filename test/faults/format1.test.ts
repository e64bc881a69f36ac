// The files in fixtures/format-1 stand for data that patients already have. Never regenerate them.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createTestDevice } from '../stubs/device';
import { openApp } from '../support/patient';
import { restoreText } from '../support/transfer';

const NOW = '2027-03-04T18:10Z';
const CREATED_AT = '2027-02-26T09:00:00.000+00:00';
const UPDATED_AT = '2027-03-04T08:15:30.250+00:00';
const WARFARIN = { drug: 'Warfarin', unit: 'tablet', strength: 50_000 };
const SINTROM = { drug: 'Sintrom', unit: 'mg', strength: null };

const createDose = (date, amount, fields) => ({
  id: `dose-${date}`,
  date,
  amount,
  ...WARFARIN,
  scheduleId: null,
  outcome: 'unconfirmed',
  takenAt: null,
  takenAmount: null,
  late: false,
  note: null,
  createdAt: CREATED_AT,
  updatedAt: UPDATED_AT,
  ...fields,
});

const EXPECTED_DOSES = [
  createDose('2027-02-26', 22_500, { ...SINTROM, scheduleId: 'schedule-1', outcome: 'taken' }),
  createDose('2027-02-27', 12_500, { ...SINTROM, scheduleId: 'schedule-1', outcome: 'notTaken' }),
  createDose('2027-02-28', 1250),
  createDose('2027-03-01', null, { outcome: 'taken', takenAmount: 5000 }),
  createDose('2027-03-02', 10_000, {
    outcome: 'taken',
    takenAt: '2027-03-02T18:04:12.345+05:45',
    takenAmount: 20_000,
    note: 'Took it twice, "by mistake"\nRang the clinic',
  }),
  createDose('2027-03-03', 7500, {
    strength: 30_000,
    outcome: 'taken',
    takenAt: '2027-03-04T00:10:00.000Z',
    late: true,
  }),
  createDose('2027-03-04', 15_000),
  createDose('2027-03-05', 0, { note: "Dentist's advice" }),
  { date: '2027-03-06', amount: null, note: '=1+1 🦷' },
];

const EXPECTED_DIARY = {
  profile: {
    ...WARFARIN,
    targetLow: 250,
    targetHigh: 350,
    highestTablets: 60_000,
    highestMg: 300_000,
    reminderEnabled: true,
    reminderTime: '17:45',
    followUpMinutes: 60,
    reminderShowsAmount: true,
    checkReminderEnabled: false,
    checkReminderTime: '10:30',
    language: 'en',
    patientName: 'Zoë O’Patient',
    treatmentReason: 'Mechanical heart valve',
    emergencyName: 'Daughter',
    emergencyPhone: '+44 7700 900123',
    clinicPhone: '020 7946 0000',
    timezone: 'Europe/London',
  },
  schedules: [
    {
      id: 'schedule-1',
      startDate: '2027-02-26',
      endDate: '2027-02-27',
      cycle: [22_500, 12_500],
      ...SINTROM,
      createdAt: CREATED_AT,
    },
    {
      id: 'schedule-2',
      startDate: '2027-07-01',
      endDate: null,
      cycle: [10_000, 0, 5000],
      ...WARFARIN,
      createdAt: UPDATED_AT,
    },
  ],
  readings: [
    {
      id: 'reading-1',
      date: '2027-02-26',
      measuredAt: null,
      value: 80,
      sign: '<',
      comment: null,
      createdAt: CREATED_AT,
    },
    {
      id: 'reading-2',
      date: '2027-03-01',
      measuredAt: '2027-03-01T23:30:00.000-08:00',
      value: 800,
      sign: '>',
      comment: 'Fièvre',
      createdAt: UPDATED_AT,
    },
    {
      id: 'reading-3',
      date: '2027-03-04',
      measuredAt: '2027-03-04T08:00:00.000Z',
      value: 304,
      sign: null,
      comment: null,
      createdAt: UPDATED_AT,
    },
  ],
  appointments: [
    { id: 'check-1', date: '2027-03-04', sourceReadingId: null },
    { id: 'check-2', date: '2027-03-18', sourceReadingId: 'reading-3' },
  ],
  presets: [
    {
      id: 'preset-1',
      periodDays: 45,
      periodEnd: '2027-03-01',
      sections: ['doses', 'readings', 'chart', 'comments', 'times'],
      headerName: 'Z. O’Patient',
    },
  ],
};

const EXPECTED_DEVICE_STATE = {
  lastBackupAt: UPDATED_AT,
  snoozes: [{ date: '2027-03-04', until: '2027-03-04T18:20:00.000+00:00' }],
  askIfPlanCurrent: true,
  undo: { of: 'restore', copy: '1_2027-03-04_0900_restore.json' },
  confirmedNotifications: ['dose_2027-03-03@1804096800000'],
};

const readFixture = (name) => readFileSync(join(__dirname, '../fixtures/format-1', name), 'utf8');

function openDatabaseDump() {
  const device = createTestDevice({ now: NOW });
  device.database.open().exec(readFixture('database.sql'));
  return openApp({ device });
}

async function openBackup() {
  const app = await openApp({ now: NOW });
  await restoreText(app, readFixture('backup.json'));
  return app;
}

describe.each([
  ['database', openDatabaseDump],
  ['backup', openBackup],
])('a format 1 %s', (_name, openFixture) => {
  test('opens with every record and field', async () => {
    const app = await openFixture();
    // Later formats may add fields.
    expect(await app.readDiary()).toMatchObject(EXPECTED_DIARY);
  });

  test("keeps every day's amount, state, time and note", async () => {
    const app = await openFixture();
    expect(await app.listDoses('2027-06-30')).toMatchObject(EXPECTED_DOSES);
  });

  test('keeps its open appointment', async () => {
    const app = await openFixture();
    expect(app.state.overview.appointment.id).toBe('check-2');
  });

  test('continues its plan without bringing back the deleted first day', async () => {
    const app = await openFixture();
    expect(await app.readAmountTexts('2027-07-01', 4)).toEqual([
      'No dose',
      'Skip',
      '½ tablet',
      '1 tablet',
    ]);
  });
});

test('a format 1 database keeps its device state', async () => {
  const app = await openDatabaseDump();
  expect(app.state.deviceState).toMatchObject(EXPECTED_DEVICE_STATE);
});
