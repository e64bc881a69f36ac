import type { StoreApi } from 'zustand/vanilla';

import type { OnProgress } from '../db/saveChange';
import type { Db } from '../db/schema';
import type { Device, ReminderBlock } from '../device';
import type { Change, Housekeeping, Profile, RuleContext } from '../diary/model';
import type { Instant, Now, WallTime } from '../diary/time';
import type { Wording } from '../i18n/wording';
import type { Overview } from './overview';

export type AppState = {
  phase: 'opening' | 'open' | 'damaged' | 'newer';
  now: Now;
  wording: Wording;
  textScale: number;
  /** Null until setup is done. */
  profile: Profile | null;
  overview: Overview;
  housekeeping: Housekeeping;
  /** Goes up with every save, so that screens read again. */
  revision: number;
  /** The diary could not be read again on a return to the app, or at midnight. */
  stale: boolean;
  hasSafetyCopyFailed: boolean;
  reminderProblem: ReminderBlock | 'failed' | null;
  nextReminder: WallTime | null;
  testReminderAt: Instant | null;
};

/** One action's sole use of the database. Before setup, reading `profile` is refused. */
export type Turn = RuleContext & { db: Db; isSetUp: boolean };

export type SyncTrigger = 'save' | 'foreground' | 'diaryReplaced';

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
  read: <Result>(work: (turn: Turn) => Promise<Result>) => Promise<Result>;
  /** Saves the decided change in one transaction, and only then shows it. */
  write: (
    decide: (turn: Turn) => Change | Promise<Change>,
    onProgress?: OnProgress,
  ) => Promise<Change>;
  reminders: ReminderSync;
  open: () => Promise<void>;
  /** Archives the database file and creates an empty one. The next write sets `phase` to 'open'. */
  replaceDatabase: () => Promise<void>;
  /** Applies changes of the clock, the zone and the phone's settings. */
  refreshState: () => Promise<void>;
};
