import * as z from 'zod/mini';

import { AMOUNT_SCALE, toExactAmount } from '../../diary/amounts/amount';
import { MAX_AMOUNTS } from '../../diary/amounts/limits';
import { toExactInr } from '../../diary/inr/reading';
import {
  DOSE_TIMINGS,
  FOLLOW_UP_MINUTES,
  LANGUAGES,
  READING_SOURCES,
  REPORT_SECTIONS,
  TABLET_COLOURS,
} from '../../diary/model';
import { MAX_CYCLE_LENGTH } from '../../diary/plan/schedule';
import { MAX_SUPPLY_WARNING_DAYS } from '../../diary/profile';
import { MAX_STRENGTH_COUNT } from '../../diary/supply/strengths';
import type { Day } from '../../diary/time/day';
import type { Instant, Time } from '../../diary/time/instant';
import { BACKUP_VERSION } from './version';

/** Gives a validated string its branded type. */
const castString = <Brand extends string>(schema: z.ZodMiniType<string>) =>
  schema as z.ZodMiniType<Brand>;

/** The year is bounded so that a schedule cannot cover millennia. */
const plausibleYear = z.regex(/^(19|2[01])/);
const day = castString<Day>(z.iso.date().check(plausibleYear));
const instant = castString<Instant>(z.iso.datetime({ offset: true }).check(plausibleYear));
const time = castString<Time>(z.iso.time({ precision: -1 }));

const isStorableAmount = (value: number) =>
  value >= 0 && value * AMOUNT_SCALE <= MAX_AMOUNTS.mg && toExactAmount(value) !== null;

const amount = z.number().check(z.refine(isStorableAmount));
const positiveAmount = amount.check(z.positive());
const inr = z.number().check(z.refine((value) => typeof toExactInr(value) === 'number'));
const unit = z.enum(['tablet', 'mg']);
const nonBlankText = z.string().check(z.regex(/\S/));
const optionalText = z.nullish(z.string());

const MAX_FORMER_RANGE_COUNT = 1000;

const formerRanges = z.pipe(
  z.array(z.unknown()).check(z.maxLength(MAX_FORMER_RANGE_COUNT)),
  z
    .array(z.object({ targetLow: inr, targetHigh: inr, lastDay: day }))
    .check(
      z.refine((ranges) =>
        ranges.every(({ lastDay }, index) => lastDay > (ranges[index - 1]?.lastDay ?? '')),
      ),
    ),
);

/** A list with at most one `item` for each strength. */
const createStrengthList = <Item>(item: z.ZodMiniType<Item>) =>
  z.pipe(z.array(z.unknown()).check(z.maxLength(MAX_STRENGTH_COUNT)), z.array(item));

const strengths = createStrengthList(
  z.object({ strengthMg: positiveAmount, colour: z.nullable(z.enum(TABLET_COLOURS)) }),
);

export const profileSchema = z.object({
  drugName: nonBlankText,
  unit,
  tabletStrengthMg: z.nullish(positiveAmount),
  targetLow: inr,
  targetHigh: inr,
  formerRanges: z.optional(formerRanges),
  strengths: z.optional(strengths),
  supplyWarningDays: z.optional(z.int().check(z.positive(), z.maximum(MAX_SUPPLY_WARNING_DAYS))),
  reminderEnabled: z.boolean(),
  reminderTime: time,
  checkReminderEnabled: z.boolean(),
  timezone: z.string(),
  diaryId: z.nullish(nonBlankText),
  highestTablets: z.nullish(positiveAmount),
  highestMg: z.nullish(positiveAmount),
  followUpMinutes: z.nullish(z.literal(FOLLOW_UP_MINUTES)),
  reminderShowsAmount: z.optional(z.boolean()),
  checkReminderTime: z.optional(time),
  language: z.nullish(z.enum(LANGUAGES)),
  patientName: optionalText,
  treatmentReason: optionalText,
  emergencyName: optionalText,
  emergencyPhone: optionalText,
  clinicPhone: optionalText,
  medicineChangedAt: z.nullish(instant),
});

export const doseSchema = z.object({
  id: nonBlankText,
  date: day,
  amount: z.nullable(amount),
  unit,
  scheduleId: optionalText,
  status: z.enum(['planned', 'taken', 'missed']),
  takenAt: z.nullish(instant),
  note: optionalText,
  createdAt: instant,
  updatedAt: instant,
  drugName: z.optional(nonBlankText),
  tabletStrengthMg: z.nullish(positiveAmount),
  takenAmount: z.nullish(positiveAmount),
  notTaken: z.optional(z.boolean()),
  late: z.optional(z.boolean()),
  earlierTimes: z.optional(z.array(instant).check(z.minLength(1))),
});

export const scheduleSchema = z.object({
  id: nonBlankText,
  startDate: day,
  endDate: z.nullish(day),
  // The length is checked first, so that a huge array does not produce an issue per element.
  cycle: z.pipe(
    z.array(z.unknown()).check(z.minLength(1), z.maxLength(MAX_CYCLE_LENGTH)),
    z.array(amount),
  ),
  createdAt: instant,
  unit: z.optional(unit),
  drugName: z.optional(nonBlankText),
  tabletStrengthMg: z.nullish(positiveAmount),
  planId: z.optional(nonBlankText),
  generatedThrough: z.optional(day),
});

const medicineFields = {
  drugName: nonBlankText,
  unit,
  tabletStrengthMg: z.nullable(positiveAmount),
};
const metadataFields = { id: nonBlankText, createdAt: instant, updatedAt: instant };

export const overrideSchema = z.object({
  ...metadataFields,
  ...medicineFields,
  date: day,
  amount: z.nullable(amount),
});

export const pauseSchema = z.object({
  ...metadataFields,
  ...medicineFields,
  startDate: day,
  endDate: day,
  reason: z.nullable(z.string()),
});

export const noteSchema = z.object({
  ...metadataFields,
  startDate: day,
  endDate: z.nullable(day),
  text: z.string(),
});

export const readingSchema = z.object({
  id: nonBlankText,
  measuredAt: z.union([instant, day]),
  value: inr,
  comment: optionalText,
  createdAt: instant,
  sign: z.nullish(z.enum(['>', '<'])),
  source: z.nullish(z.enum(READING_SOURCES)),
});

export const appointmentSchema = z.object({
  id: nonBlankText,
  date: day,
  time: z.nullish(time),
  location: optionalText,
  sourceReadingId: optionalText,
  earlyResultDate: z.nullish(day),
  done: z.boolean(),
  isClosed: z.optional(z.boolean()),
});

export const presetSchema = z.object({
  id: nonBlankText,
  periodDays: z.int().check(z.positive(), z.maximum(100_000)),
  sections: z.pipe(
    z.array(z.unknown()).check(z.maxLength(REPORT_SECTIONS.length)),
    z.array(z.enum(REPORT_SECTIONS)),
  ),
  headerName: optionalText,
  birthDate: z.nullish(day),
  patientNumber: optionalText,
  treatmentReason: optionalText,
  periodEnd: z.nullish(day),
});

export const combinationSchema = z.object({
  id: nonBlankText,
  amountMg: positiveAmount,
  tablets: createStrengthList(z.object({ strengthMg: positiveAmount, count: positiveAmount })),
  startDate: day,
  endDate: z.nullable(day),
  createdAt: instant,
});

export const stockEntrySchema = z.object({
  id: nonBlankText,
  kind: z.enum(['count', 'refill']),
  strengthMg: z.nullable(positiveAmount),
  tabletCount: amount,
  doseTiming: z.nullable(z.enum(DOSE_TIMINGS)),
  createdAt: instant,
});

export const pillBoxDaySchema = z.object({
  ...medicineFields,
  date: day,
  amount,
  tablets: z.nullable(
    createStrengthList(z.object({ strengthMg: z.nullable(positiveAmount), count: positiveAmount })),
  ),
});

/** Records are validated one at a time, so that parsing stops at the first invalid one. */
const records = z.custom<unknown[]>(Array.isArray);

export const backupSchema = z.object({
  version: z.literal(BACKUP_VERSION),
  exportedAt: z.optional(instant),
  profile: profileSchema,
  doses: records,
  schedules: records,
  readings: records,
  appointments: records,
  reportPresets: z.optional(records),
  dayOverrides: z.optional(records),
  pauses: z.optional(records),
  notes: z.optional(records),
  combinations: z.optional(records),
  stockEntries: z.optional(records),
  pillBoxDays: z.optional(records),
});

export type BackupProfile = z.infer<typeof profileSchema>;
export type BackupDose = z.infer<typeof doseSchema>;
export type BackupSchedule = z.infer<typeof scheduleSchema>;
export type BackupOverride = z.infer<typeof overrideSchema>;
export type BackupReading = z.infer<typeof readingSchema>;
export type BackupFile = z.infer<typeof backupSchema>;
