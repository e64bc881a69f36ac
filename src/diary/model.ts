import type { DeviceState } from './deviceState';
import type { Day } from './time/day';
import type { Instant, Now, Time } from './time/instant';

export type Unit = 'tablet' | 'mg';

/** The drug and unit of an amount. Amounts and strengths are integers, in ten-thousandths. */
export type Medicine = {
  drug: string;
  unit: Unit;
  /** Milligrams in one tablet, where known. */
  strength: number | null;
};

export type Quantity = Medicine & { amount: number };

/** Both ends are included. A null `endDate` means no end. */
export type Period = { startDate: Day; endDate: Day | null };

type RecordMetadata = { id: string; createdAt: Instant; updatedAt: Instant };

/** The patient's answer for one day. It keeps the amount planned then, whatever changes later. */
export type Intake = Medicine &
  RecordMetadata & {
    date: Day;
    /** The planned amount. 0 is Skip, and null means that nothing was planned. */
    amount: number | null;
    /** Null unless a schedule gave `amount`. That schedule may have been removed since. */
    scheduleId: string | null;
    outcome: 'taken' | 'notTaken';
    /** The latest time at which some of this day's amount was taken. */
    takenAt: Instant | null;
    /** The times before `takenAt`, oldest first. Null unless it was taken at several times. */
    earlierTimes: Instant[] | null;
    /** Set only when it differs from `amount`. */
    takenAmount: number | null;
    /** Confirmed after its day had passed. */
    late: boolean;
  };

/** Its days are Skips, and the records beneath it stay unchanged. Pauses never overlap. */
export type Pause = Medicine &
  RecordMetadata & { startDate: Day; endDate: Day; reason: string | null };

/** One day's amount, entered by hand. An `amount` of 0 is Skip, and null is a deleted day. */
export type DayOverride = Medicine & RecordMetadata & { date: Day; amount: number | null };

/** One segment of a plan. Schedules never overlap. */
export type Schedule = Medicine &
  Period & {
    id: string;
    /** Shared by the segments that were entered in one save. */
    planId: string;
    /** The first amount falls on `startDate`. */
    cycle: number[];
    createdAt: Instant;
  };

export type Note = Period & RecordMetadata & { text: string };

/** The records that a day is computed from. Each list is sorted by date. */
export type DayRecords = {
  intakes: Intake[];
  pauses: Pause[];
  overrides: DayOverride[];
  schedules: Schedule[];
  notes: Note[];
};

/** A day as screens and files see it. It is never stored: see `resolveDay`. */
export type Dose = Omit<Intake, 'outcome'> & {
  outcome: Intake['outcome'] | 'unconfirmed';
  /** The kind of record that decided the day. With 'note', the day has no dose. */
  source: 'intake' | 'pause' | 'override' | 'schedule' | 'note';
  /** The text of the notes that cover this day only. */
  note: string | null;
};

export type Sign = '>' | '<';

/** INRs are integers, in hundredths. */
export type Inr = { value: number; sign: Sign | null };

export const READING_SOURCES = ['meter', 'lab'] as const;
export type ReadingSource = (typeof READING_SOURCES)[number];

export type Reading = Inr & {
  id: string;
  date: Day;
  measuredAt: Instant | null;
  source: ReadingSource | null;
  comment: string | null;
  createdAt: Instant;
};

/** Whether it is done is derived from the readings: see `isAppointmentDone`. */
export type Appointment = {
  id: string;
  date: Day;
  time: Time | null;
  location: string | null;
  sourceReadingId: string | null;
  /** The date of an earlier reading that the patient said was this check. */
  earlyResultDate: Day | null;
  /** A restored file marked it done, although it holds no reading for it. */
  isClosed: boolean;
};

export const REPORT_SECTIONS = ['doses', 'readings', 'chart', 'comments', 'times'] as const;
export type ReportSection = (typeof REPORT_SECTIONS)[number];

/** What the report says about the patient. Each is printed only if set. */
export type PatientDetails = {
  headerName: string | null;
  birthDate: Day | null;
  patientNumber: string | null;
  treatmentReason: string | null;
};

export const NO_PATIENT_DETAILS: PatientDetails = {
  headerName: null,
  birthDate: null,
  patientNumber: null,
  treatmentReason: null,
};

export type ReportPreset = PatientDetails & {
  id: string;
  /** See `getReportSpan`: without `periodEnd`, 30, 90, 180 and 365 stand for whole months. */
  periodDays: number;
  /** Set when the period was chosen by dates. Otherwise it ends today. */
  periodEnd: Day | null;
  sections: ReportSection[];
};

export const TABLET_COLOURS = [
  'white',
  'beige',
  'yellow',
  'orange',
  'pink',
  'red',
  'purple',
  'blue',
  'teal',
  'green',
  'brown',
] as const;
export type TabletColour = (typeof TABLET_COLOURS)[number];

export type ListedStrength = { strength: number; colour: TabletColour | null };

/** `count` tablets, in ten-thousandths, of a strength that is null if it is unknown. */
export type TabletPart = { strength: number | null; count: number };

export type CombinationPart = TabletPart & { strength: number };

/**
 * The tablets that the patient takes for `amount` mg. The periods of one amount never overlap. One
 * that ends on the day before it starts answers only for earlier days: see `findCombination`.
 */
export type Combination = Period & {
  id: string;
  amount: number;
  parts: CombinationPart[];
  createdAt: Instant;
};

export const DOSE_TIMINGS = ['beforeDose', 'afterDose', 'afterConfirmation'] as const;

/** A strength has at most one count, and the refills made since. */
export type StockEntry = {
  id: string;
  kind: 'count' | 'refill';
  strength: number | null;
  tabletCount: number;
  /** When a count was made relative to its day's dose. Null for a refill. */
  doseTiming: (typeof DOSE_TIMINGS)[number] | null;
  createdAt: Instant;
};

/** What the patient put into the pill box for `date`. `parts` is null for mg alone. */
export type PillBoxDay = Quantity & { date: Day; parts: TabletPart[] | null };

/** Combinations and stock are always of the profile's drug. */
export type SupplyRecords = {
  combinations: Combination[];
  stockEntries: StockEntry[];
  pillBoxDays: PillBoxDay[];
};

export const EMPTY_SUPPLY: SupplyRecords = { combinations: [], stockEntries: [], pillBoxDays: [] };

export const LANGUAGES = ['en', 'es', 'it', 'de', 'fr', 'pt', 'nl'] as const;
export type Language = (typeof LANGUAGES)[number];

export const FOLLOW_UP_MINUTES = [30, 60, 120] as const;

export type TargetRange = { targetLow: number; targetHigh: number };

/** It held from the day after the previous one's `lastDay`. */
export type FormerTargetRange = TargetRange & { lastDay: Day };

/** All of the profile that can change without touching a dose. */
export type Settings = TargetRange & {
  unit: Unit;
  /** "Highest daily dose". Null leaves the drug list's limit. */
  highestTablets: number | null;
  highestMg: number | null;
  reminderEnabled: boolean;
  reminderTime: Time;
  followUpMinutes: (typeof FOLLOW_UP_MINUTES)[number] | null;
  reminderShowsAmount: boolean;
  checkReminderEnabled: boolean;
  /** For the reminder on the day before a check. */
  checkReminderTime: Time;
  /** How many days before the tablets run out the patient is told. */
  supplyWarningDays: number;
  /** Null follows the phone. */
  language: Language | null;
  patientName: string | null;
  treatmentReason: string | null;
  emergencyName: string | null;
  emergencyPhone: string | null;
  clinicPhone: string | null;
};

export type Profile = Medicine &
  Settings & {
    /** Tells two patients' backups apart. Null only in a file that has none. */
    diaryId: string | null;
    /** The zone at setup. Never compute with it: another phone may not know the name. */
    timezone: string;
    /** The start of the current medicine period. Null if no change of tablets is recorded. */
    medicineChangedAt: Instant | null;
    /** The ranges before the current one, in date order: see `getTargetRange`. */
    formerRanges: FormerTargetRange[];
    /** Empty until the patient lists their strengths. It then includes `strength`. */
    strengths: ListedStrength[];
  };

/** All that a backup holds. */
export type Diary = DayRecords &
  SupplyRecords & {
    profile: Profile;
    readings: Reading[];
    appointments: Appointment[];
    presets: ReportPreset[];
  };

/** A rule's result, saved atomically. Removals are applied first, then records are upserted by key. */
export type Change = Partial<Diary> & {
  /** Empties the diary, but not the device state. */
  removeAll?: boolean;
  removedIntakes?: Day[];
  removedPauses?: string[];
  removedOverrides?: Day[];
  removedNotes?: string[];
  removedSchedules?: string[];
  removedReadings?: string[];
  removedAppointments?: string[];
  removedCombinations?: string[];
  removedStockEntries?: string[];
  removedPillBoxDays?: Day[];
  deviceState?: Partial<DeviceState>;
};

/** The clock and id source that a rule needs to create a record. */
export type RecordContext = { now: Now; newId: () => string };

export type RuleContext = RecordContext & { profile: Profile };
