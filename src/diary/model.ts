import type { Day } from './time/day';
import type { Instant, Now, Time } from './time/instant';

export type Unit = 'tablet' | 'mg';

/** What an amount is an amount of. Amounts and strengths are integers, in ten-thousandths. */
export type Medicine = {
  drug: string;
  unit: Unit;
  /** Milligrams in one tablet, where known. */
  strength: number | null;
};

export type Quantity = Medicine & { amount: number };

/** One day's record. Missed is not stored: see `doseState`. */
export type Dose = Medicine & {
  id: string;
  date: Day;
  /** What was planned. 0 is Skip. Null is a day with only a note or an unplanned intake. */
  amount: number | null;
  /** Null when the amount was entered by hand. The schedule itself may be gone. */
  scheduleId: string | null;
  outcome: 'unconfirmed' | 'taken' | 'notTaken';
  takenAt: Instant | null;
  /** Set only when it differs from what was planned. */
  takenAmount: number | null;
  /** Confirmed after its day had passed. */
  late: boolean;
  note: string | null;
  createdAt: Instant;
  updatedAt: Instant;
};

export type Schedule = Medicine & {
  id: string;
  startDate: Day;
  endDate: Day | null;
  /** The first amount falls on `startDate`. */
  cycle: number[];
  /** Days up to here are never filled again, so a deleted one stays deleted. */
  generatedThrough: Day;
  createdAt: Instant;
};

export type Sign = '>' | '<';

/** INRs are integers, in hundredths. */
export type Inr = { value: number; sign: Sign | null };

export type Reading = Inr & {
  id: string;
  date: Day;
  measuredAt: Instant | null;
  comment: string | null;
  createdAt: Instant;
};

export type Appointment = { id: string; date: Day; sourceReadingId: string | null; done: boolean };

export const REPORT_SECTIONS = ['doses', 'readings', 'chart', 'comments', 'times'] as const;
export type ReportSection = (typeof REPORT_SECTIONS)[number];

export type ReportPreset = {
  id: string;
  periodDays: number;
  /** Set when the period was chosen by dates. Otherwise it ends today. */
  periodEnd: Day | null;
  sections: ReportSection[];
  headerName: string | null;
};

export const LANGUAGES = ['en', 'es', 'it', 'de', 'fr', 'pt', 'nl'] as const;
export type Language = (typeof LANGUAGES)[number];

export const FOLLOW_UP_MINUTES = [30, 60, 120] as const;

export type TargetRange = { targetLow: number; targetHigh: number };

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
    /** The zone at setup. Never compute with it: another phone may not know the name. */
    timezone: string;
  };

/** All that a backup holds. */
export type Diary = {
  profile: Profile;
  doses: Dose[];
  /** Oldest first: where two overlap, the older one fills the day. */
  schedules: Schedule[];
  readings: Reading[];
  appointments: Appointment[];
  presets: ReportPreset[];
};

/** What this phone remembers about itself. It is no part of a backup. */
export type DeviceState = {
  lastBackupAt: Instant | null;
  snoozes: { date: Day; until: Instant }[];
  /** After a restore, until the patient answers. */
  askIfPlanCurrent: boolean;
  /** The safety copy that undoes the last import or restore, until the next change. */
  undo: { of: 'import' | 'restore'; copy: string } | null;
  /** The latest notifications whose "Taken" action was applied, each as "id@shownAtMs". */
  confirmedNotifications: string[];
};

export const INITIAL_DEVICE_STATE: DeviceState = {
  lastBackupAt: null,
  snoozes: [],
  askIfPlanCurrent: false,
  undo: null,
  confirmedNotifications: [],
};

/** A rule's answer, saved whole or not at all. Removals happen first; records replace their like. */
export type Change = Partial<Diary> & {
  /** Empties the diary, but not the housekeeping. */
  removeAll?: boolean;
  removedDoses?: Day[];
  removedSchedules?: string[];
  removedReadings?: string[];
  removedAppointments?: string[];
  deviceState?: Partial<DeviceState>;
};

/** What rules need of the world in order to make a record. */
export type RecordContext = { now: Now; newId: () => string };

export type RuleContext = RecordContext & { profile: Profile };
