import type { Kysely } from 'kysely';

import type { DeviceState } from '../diary/deviceState';
import type {
  Appointment,
  Combination,
  DayOverride,
  Intake,
  Note,
  Pause,
  PillBoxDay,
  Profile,
  Reading,
  ReportPreset,
  Schedule,
  StockEntry,
} from '../diary/model';

/** Columns are named as the records' fields are. */
export type Tables = {
  profile: Profile;
  intakes: Intake;
  pauses: Pause;
  overrides: DayOverride;
  notes: Note;
  schedules: Schedule;
  readings: Reading;
  appointments: Appointment;
  combinations: Combination;
  stockEntries: StockEntry;
  pillBoxDays: PillBoxDay;
  presets: ReportPreset;
  deviceState: DeviceState;
};

export type Db = Kysely<Tables>;

const parseJsonColumn = (text: unknown): unknown =>
  text === null ? null : JSON.parse(text as string);

/** The columns that SQLite has no type for. */
export const DECODERS: Record<string, (stored: unknown) => unknown> = {
  late: Boolean,
  done: Boolean,
  isClosed: Boolean,
  reminderEnabled: Boolean,
  reminderShowsAmount: Boolean,
  checkReminderEnabled: Boolean,
  askIfPlanCurrent: Boolean,
  earlierTimes: parseJsonColumn,
  hasStartedNewDiary: Boolean,
  backupDirectory: parseJsonColumn,
  lock: parseJsonColumn,
  deferredResponses: parseJsonColumn,
  cycle: parseJsonColumn,
  formerRanges: parseJsonColumn,
  strengths: parseJsonColumn,
  parts: parseJsonColumn,
  sections: parseJsonColumn,
  snoozes: parseJsonColumn,
  awaitedReadingIds: parseJsonColumn,
  zoneChanges: parseJsonColumn,
  futureIntakeKeys: parseJsonColumn,
  undo: parseJsonColumn,
  confirmedNotifications: parseJsonColumn,
};

/** The inverse of `DECODERS`. */
export function encodeValue(value: unknown): unknown {
  if (typeof value === 'boolean') return value ? 1 : 0;
  return typeof value === 'object' && value !== null ? JSON.stringify(value) : value;
}
