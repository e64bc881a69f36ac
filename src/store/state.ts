import type { StoreApi } from 'zustand/vanilla';

import type { OnProgress } from '../batches';
import type { Db } from '../db/schema';
import type { Device, Notification, ReminderBlock } from '../device';
import type { DeviceState } from '../diary/deviceState';
import type { Change, Language, Profile, RuleContext } from '../diary/model';
import type { Day } from '../diary/time/day';
import type { Instant, Now } from '../diary/time/instant';
import type { ClockContext } from '../diary/time/zoneChange';
import type { Localization } from '../i18n/localization';
import type { Overview } from './overview';

export type AppState = {
  /** 'damaged' and 'newer' describe the database file. 'failed' is any other failure to open. */
  phase: 'opening' | 'open' | 'damaged' | 'newer' | 'storageFull' | 'failed';
  now: Now;
  localization: Localization;
  textScale: number;
  /** Null until setup is done. */
  profile: Profile | null;
  /** The language last chosen. It applies while there is no profile, and setup stores it there. */
  setupLanguage: Language | null;
  overview: Overview;
  deviceState: DeviceState;
  /** Incremented by every save, so that screens query again. */
  revision: number;
  /** The diary could not be read again on a return to the app, or at midnight. */
  stale: boolean;
  /** The fraction done of a long job whose screen has no progress bar of its own. */
  progress: number | null;
  isLocked: boolean;
  hasSafetyCopyFailed: boolean;
  directoryBackupFailedOn: Day | null;
  reminderProblem: ReminderBlock | 'failed' | null;
  /** Of the pending reminders, in order. A test reminder is not among them. */
  reminderTriggers: Notification['at'][];
  testReminderAt: Instant | null;
};

/** An action's exclusive access to the database. Before setup, reading `profile` throws. */
export type ActionContext = RuleContext & ClockContext & { db: Db; isSetUp: boolean };

export type SyncTrigger = 'save' | 'foreground';

export type ReminderSync = {
  /** Makes the device's notifications match the diary. A failure sets `reminderProblem`. */
  sync: (trigger: SyncTrigger) => Promise<void>;
  waitUntilIdle: () => Promise<void>;
};

export type AppStore = {
  device: Device;
  state: StoreApi<AppState>;
  /** The clock itself, where the state's `now` may be up to a minute old. */
  now: () => Now;
  read: <Result>(work: (context: ActionContext) => Promise<Result>) => Promise<Result>;
  /** Saves the decided change in one transaction, and only then shows it. */
  write: (
    decide: (context: ActionContext) => Change | Promise<Change>,
    onProgress?: OnProgress,
  ) => Promise<Change>;
  reminders: ReminderSync;
  open: () => Promise<void>;
  /** Archives the database file and creates an empty one. The next write sets `phase` to 'open'. */
  replaceDatabase: () => Promise<void>;
  /** Applies changes of the clock, the zone and the phone's settings. */
  refreshState: () => Promise<void>;
};
