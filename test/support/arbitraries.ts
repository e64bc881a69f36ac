import * as fc from 'fast-check';

import { DOSE_TIMINGS, LANGUAGES, REPORT_SECTIONS } from '../../src/diary/model';
import { addDays, compareByDate } from '../../src/diary/time/day';

/** The default date of the test clock. */
const TODAY = '2027-03-04';

const createRecord = (fields) => fc.record(fields, { noNullPrototype: true });
const createDay = (min, max) => fc.integer({ min, max }).map((offset) => addDays(TODAY, offset));
const padTwoDigits = (value) => String(value).padStart(2, '0');

const time = fc.tuple(fc.nat(23), fc.nat(59)).map((parts) => parts.map(padTwoDigits).join(':'));
const isoTime = fc
  .tuple(
    time,
    fc.constantFrom(':00.000', ':59.123'),
    fc.constantFrom('Z', '+00:00', '+05:45', '-08:00'),
  )
  .map((parts) => `T${parts.join('')}`);
const instant = fc.tuple(createDay(-400, -3), isoTime).map((parts) => parts.join(''));

const text = fc
  .array(
    fc.oneof(
      fc.string({ unit: 'grapheme', maxLength: 6 }),
      fc.constantFrom(
        '=1+1',
        "'",
        '"',
        ',',
        ';',
        '\n',
        '\t',
        '-',
        '@',
        'n/a',
        '8',
        '<b>',
        '\\',
        '[',
      ),
    ),
    { minLength: 1, maxLength: 4 },
  )
  .map((parts) => parts.join('').trim())
  .filter(Boolean);
const optionalText = fc.option(text);

const positiveAmount = fc.oneof(
  fc.integer({ min: 1, max: 40_000 }),
  fc.constantFrom(2500, 10_000, 12_500),
);
const amount = fc.oneof(positiveAmount, fc.constant(0));

const medicineFields = {
  drug: fc.oneof(fc.constantFrom('Warfarin', 'Sintrom'), text),
  unit: fc.constantFrom('tablet', 'mg'),
  strength: fc.option(positiveAmount),
};

const profile = createRecord({
  ...medicineFields,
  targetLow: fc.integer({ min: 50, max: 300 }),
  targetHigh: fc.integer({ min: 301, max: 1000 }),
  formerRanges: fc.subarray([
    { targetLow: 150, targetHigh: 255, lastDay: '2020-02-29' },
    { targetLow: 200, targetHigh: 300, lastDay: '2026-12-31' },
  ]),
  highestTablets: fc.option(fc.integer({ min: 40_000, max: 400_000 })),
  highestMg: fc.option(fc.integer({ min: 40_000, max: 20_000_000 })),
  reminderEnabled: fc.boolean(),
  reminderTime: time,
  followUpMinutes: fc.constantFrom(null, 30, 60, 120),
  reminderShowsAmount: fc.boolean(),
  checkReminderEnabled: fc.boolean(),
  checkReminderTime: time,
  language: fc.constantFrom(null, ...LANGUAGES),
  patientName: optionalText,
  treatmentReason: optionalText,
  emergencyName: optionalText,
  emergencyPhone: optionalText,
  clinicPhone: optionalText,
  supplyWarningDays: fc.integer({ min: 1, max: 60 }),
  medicineChangedAt: fc.option(instant),
  diaryId: fc.uuid(),
  timezone: fc.constantFrom('Europe/London', 'Mars/Olympus_Mons'),
});

const metadataFields = { id: fc.uuid(), createdAt: instant, updatedAt: instant };

/** Clears the fields that the generated outcome and amounts rule out. */
function normalizeIntake({ takenTime, earlierTime, ...intake }) {
  if (intake.outcome === 'notTaken') {
    return {
      ...intake,
      amount: intake.amount || 1,
      takenAt: null,
      earlierTimes: null,
      takenAmount: null,
      late: false,
    };
  }
  const [takenAt, earlierAt] = [takenTime, earlierTime].map((time) => time && intake.date + time);
  const takenAmount = intake.takenAmount === intake.amount ? null : intake.takenAmount;
  return {
    ...intake,
    takenAmount: intake.amount ? takenAmount : (takenAmount ?? 1),
    takenAt,
    earlierTimes: Date.parse(earlierAt) < Date.parse(takenAt) ? [earlierAt] : null,
  };
}

const intake = createRecord({
  ...metadataFields,
  ...medicineFields,
  date: createDay(-100, -3),
  amount: fc.option(amount),
  scheduleId: fc.option(fc.uuid()),
  outcome: fc.constantFrom('taken', 'notTaken'),
  takenTime: fc.option(isoTime),
  takenAmount: fc.option(positiveAmount, { freq: 2 }),
  earlierTime: fc.option(isoTime),
  late: fc.boolean(),
}).map(normalizeIntake);

const override = createRecord({
  ...metadataFields,
  ...medicineFields,
  date: createDay(-100, 30),
  amount: fc.option(amount),
});

/** Up to one record in each of two date ranges, so that they never overlap. */
const createDisjointPeriods = (fields, lastEndDate) =>
  fc
    .tuple(
      fc.option(
        createRecord({ ...fields, startDate: createDay(-90, -60), endDate: createDay(-60, -30) }),
      ),
      fc.option(createRecord({ ...fields, startDate: createDay(-29, 5), endDate: lastEndDate })),
    )
    .map((periods) => periods.filter(Boolean))
    .filter(([first, second]) => !second || first.id !== second.id);

const schedules = createDisjointPeriods(
  {
    ...medicineFields,
    id: fc.uuid(),
    planId: fc.uuid(),
    cycle: fc.array(amount, { minLength: 1, maxLength: 28 }),
    createdAt: instant,
  },
  fc.option(createDay(5, 20)),
);

const pauses = createDisjointPeriods(
  { ...metadataFields, ...medicineFields, reason: optionalText },
  createDay(5, 10),
);

const note = createRecord({
  ...metadataFields,
  startDate: createDay(-100, 30),
  extraDayCount: fc.constantFrom(0, 0, 5, null),
  text,
}).map(({ extraDayCount, ...fields }) => ({
  ...fields,
  endDate: extraDayCount === null ? null : addDays(fields.startDate, extraDayCount),
}));

const reading = createRecord({
  id: fc.uuid(),
  date: createDay(-12, -3),
  measuredAt: fc.option(isoTime),
  value: fc.integer({ min: 50, max: 1000 }),
  sign: fc.constantFrom(null, '>', '<'),
  source: fc.constantFrom(null, 'meter', 'lab'),
  comment: optionalText,
  createdAt: instant,
}).map((fields) => ({
  ...fields,
  measuredAt: fields.measuredAt && fields.date + fields.measuredAt,
}));

const check = createRecord({
  id: fc.uuid(),
  date: createDay(-50, 50),
  time: fc.option(time),
  location: optionalText,
  sourceReadingId: fc.option(fc.uuid()),
  earlyResultDate: fc.option(createDay(-50, 0)),
  isClosed: fc.boolean(),
});

const preset = createRecord({
  id: fc.uuid(),
  periodDays: fc.integer({ min: 1, max: 30_000 }),
  periodEnd: fc.option(createDay(-50, 0)),
  sections: fc.subarray([...REPORT_SECTIONS]),
  headerName: optionalText,
  birthDate: fc.option(createDay(-36_000, -7000)),
  patientNumber: optionalText,
  treatmentReason: optionalText,
});

const createList = (record, key, maxLength) =>
  fc.uniqueArray(record, { selector: (item) => item[key], maxLength, size: 'max' });

const combination = createRecord({
  id: fc.uuid(),
  amount: fc.constant(32_500),
  parts: fc.constant([
    { strength: 30_000, count: 10_000 },
    { strength: 5000, count: 5000 },
  ]),
  startDate: createDay(-50, -20),
  endDate: createDay(-20, -1),
  createdAt: instant,
});

const stockCount = createRecord({
  id: fc.uuid(),
  kind: fc.constant('count'),
  tabletCount: fc.nat(8000).map((quarterCount) => quarterCount * 2500),
  doseTiming: fc.constantFrom(...DOSE_TIMINGS),
  createdAt: instant,
});

const pillBoxDay = createRecord({
  ...medicineFields,
  date: createDay(0, 13),
  amount: fc.constantFrom(0, 7500),
  parts: fc.constantFrom(null, [], [{ strength: null, count: 7500 }]),
});

/** Lists the profile's own strength, and makes the count one of that strength. */
function normalizeSupply(diary) {
  const { strength } = diary.profile;
  const strengths = strength === null ? [] : [{ strength, colour: 'brown' }];
  const stockEntries = diary.stockEntries.map((entry) => ({ ...entry, strength }));
  return { ...diary, profile: { ...diary.profile, strengths }, stockEntries };
}

export const arbitraryDiary = createRecord({
  profile,
  intakes: createList(intake, 'date', 20).map((intakes) => intakes.sort(compareByDate)),
  pauses,
  overrides: createList(override, 'date', 10).map((overrides) => overrides.sort(compareByDate)),
  schedules,
  notes: createList(note, 'id', 8),
  readings: createList(reading, 'id', 10),
  appointments: createList(check, 'id', 3),
  presets: createList(preset, 'id', 2),
  combinations: createList(combination, 'id', 1),
  stockEntries: createList(stockCount, 'id', 1),
  pillBoxDays: createList(pillBoxDay, 'date', 3),
}).map(normalizeSupply);
