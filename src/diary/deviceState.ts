import type { Day } from './time/day';
import type { Instant, Time } from './time/instant';

export type ZoneChange = {
  /** A name that this phone reported, so it is safe to compute with. */
  fromZone: string;
  /** When the app first ran in the new zone, with that zone's offset. */
  at: Instant;
  /** The reminder time in force then. Null if reminders were off. */
  reminderTime: Time | null;
  isAcknowledged: boolean;
};

/** The part of the device state that a restore sets and its undo brings back. */
export type RestoreStatus = {
  lastBackupAt: Instant | null;
  /** No backup is asked for within a month of this day. */
  backupPostponedOn: Day | null;
  /** After a restore, until the patient answers. */
  askIfPlanCurrent: boolean;
  /** The time of a restored backup that may lack later entries, until the patient has seen it. */
  missingEntriesSince: Instant | null;
};

/** Where weekly backups go, and the files that this phone has written there. */
export type BackupDirectory = {
  uri: string;
  name: string;
  files: { uri: string; day: Day; diaryId: string | null }[];
};

/** State that belongs to this phone, and is in no backup. */
export type DeviceState = RestoreStatus & {
  backupDirectory: BackupDirectory | null;
  /** Null while the app lock is off. */
  lock: { showsAlertCard: boolean } | null;
  /** Responses to notifications that wait for an unlock. See `subscribeToResponses`. */
  deferredResponses: object[];
  /** The patient gave up an unreadable database, so one with no profile is not a sign of damage. */
  hasStartedNewDiary: boolean;
  snoozes: { date: Day; until: Instant }[];
  /** The safety copy that undoes the last import or run of restores, until the next entry. */
  undo: { of: 'import' | 'restore'; copy: string; status?: RestoreStatus } | null;
  /** The new readings for which the clinic's answer has not been entered. */
  awaitedReadingIds: string[];
  /** The latest notifications whose "Taken" action was applied, each as "id@shownAtMs". */
  confirmedNotifications: string[];
  /** The zone of the last save. */
  zone: string | null;
  /** The latest few, oldest first. */
  zoneChanges: ZoneChange[];
  /** The last date whose reminder may have fired. It stays when the clock moves back. */
  remindedThrough: Day | null;
  /** The intakes that were seen to lie ahead of the clock: see `wasAheadOfClock`. */
  futureIntakeKeys: string[];
};

export const INITIAL_DEVICE_STATE: DeviceState = {
  lastBackupAt: null,
  backupPostponedOn: null,
  missingEntriesSince: null,
  backupDirectory: null,
  lock: null,
  deferredResponses: [],
  hasStartedNewDiary: false,
  snoozes: [],
  askIfPlanCurrent: false,
  awaitedReadingIds: [],
  undo: null,
  confirmedNotifications: [],
  zone: null,
  zoneChanges: [],
  remindedThrough: null,
  futureIntakeKeys: [],
};
