import type { EChartsCoreOption } from 'echarts/core';
import type { ComponentType } from 'react';
import type { HostInstance } from 'react-native';

import type { Day } from './diary/time/day';
import type { WallTime } from './diary/time/instant';

type Unsubscribe = () => void;

export type SqlValue = string | number | null;

export type Database = {
  /** Runs one statement on the one connection, opening the file first if need be. */
  execute: (sql: string, parameters: readonly SqlValue[]) => Promise<object[]>;
  /** Closes the database file and renames it. The next `execute` creates a new file. */
  archiveFile: () => Promise<void>;
  deleteArchivedFiles: () => Promise<void>;
};

/** `zone` returns a name that luxon accepts: an IANA zone, or a fixed offset such as UTC+8. */
export type Clock = { epochMs: () => number; zone: () => string };

export type NotificationAction = 'taken' | 'snooze';

/** Comes back unchanged with a pending or delivered notification. */
type NotificationData = {
  date: Day;
  /** The time that the reminder is for, also if it was issued again for being late. */
  plannedAtMs: number;
  /** Identifies a dose's quantity, whatever the language and unit. */
  amountKey?: string;
  /** Identifies the unit of the amount in the title. Absent if the title has none. */
  shownUnitKey?: string;
  /** Identifies the combination of tablets in the body. Absent if the body has none. */
  shownTabletsKey?: string;
};

export type Notification = {
  /** Scheduling an id again replaces the pending one. */
  id: string;
  channel: 'doses' | 'checks';
  /** One moment, both on the wall clock and as an instant. */
  at: WallTime & { epochMs: number };
  title: string;
  body: string;
  actions: NotificationAction[];
  data: NotificationData;
};

/** `data` is empty if the first release scheduled it. */
export type PendingNotification = { id: string; data: Partial<NotificationData> };

/** As it was shown, which may be older than the diary. */
export type DeliveredNotification = PendingNotification & { shownAtMs: number };

export type NotificationResponse = DeliveredNotification & { action: NotificationAction | 'open' };

/** The system settings that block or delay reminders, most severe first. */
export type ReminderBlock = 'permission' | 'dosesMuted' | 'checksMuted' | 'inexact';

export type Reminders = {
  /** Creates the notification channels and action buttons, labelled with `names`. */
  registerChannels: (
    names: Record<Notification['channel'] | NotificationAction, string>,
  ) => Promise<void>;
  requestPermission: () => Promise<void>;
  listBlocks: () => Promise<ReminderBlock[]>;
  /** Requests the permission again if the system allows it, else opens the settings for `block`. */
  openSettings: (block: ReminderBlock | 'failed') => Promise<void>;
  schedule: (notification: Notification) => Promise<void>;
  listPending: () => Promise<PendingNotification[]>;
  cancel: (id: string) => Promise<void>;
  listDelivered: () => Promise<DeliveredNotification[]>;
  dismiss: (id: string) => Promise<void>;
  /** Also emits the response that launched the app. Android may emit a response twice. */
  onResponse: (listener: (response: NotificationResponse) => void) => Unsubscribe;
};

export type PickedFile = {
  name: string;
  size: number;
  /** With `byteCount`, it need read only that much of the start. */
  bytes: (byteCount?: number) => Promise<Uint8Array>;
};

export type TextFile = { name: string; mimeType: string; text: string };

/** Directories outside the app that stay accessible after a restart. */
export type BackupDirectories = {
  /** Null when cancelled. */
  pick: () => Promise<{ uri: string; name: string } | null>;
  /** Returns the URI of a new, empty file. An existing file of that name is never replaced. */
  createFile: (directoryUri: string, file: Omit<TextFile, 'text'>) => Promise<string>;
  /** Returns the bytes that the file holds afterwards. */
  writeFile: (uri: string, text: string) => Promise<Uint8Array>;
  /** Does nothing if the file is gone. */
  removeFile: (uri: string) => Promise<void>;
};

export type Files = {
  /** Null when cancelled. */
  pick: () => Promise<PickedFile | null>;
  /** Writes a new file where the patient chooses, and reads it back. Null when cancelled. */
  saveToDirectory: (file: TextFile) => Promise<Uint8Array | null>;
  /** Resolves alike whether or not anything was sent. */
  share: (file: TextFile) => Promise<void>;
  /** Removes picked, shared and printed files. */
  clearCache: () => Promise<void>;
  /** Null on iOS, where access to a picked directory ends with the process. */
  backupDirectories: BackupDirectories | null;
  /** Stored in an app-private directory. */
  safetyCopies: {
    list: () => Promise<string[]>;
    read: (name: string) => Promise<Uint8Array>;
    write: (name: string, text: string) => Promise<void>;
    remove: (name: string) => Promise<void>;
  };
};

/** In points. */
export type Paper = { width: number; height: number; margin: number };

/** `name` has no extension. The page sets `paper`'s size and margin in its own `@page` rule. */
export type Printable = { name: string; html: string; paper: Paper };

export type Pdf = { preview: () => Promise<void>; share: () => Promise<void> };

/** It only draws. The screen registers the chart types that the option uses, and takes the taps. */
export type ChartSurfaceProps = { option: EChartsCoreOption; width: number; height: number };

/** Values are YYYY-MM-DD for a day and HH:mm for a time. */
export type PickRequest = {
  mode: 'day' | 'time';
  label: string;
  value: string;
  min?: Day;
  max?: Day;
  locale: string;
  uses24Hours: boolean;
  firstWeekday: number;
};

export type PickerWheelProps = PickRequest & { onChange: (value: string) => void };

/** The system's own dialog, giving null when cancelled, or a control for the app's dialog. */
export type Picker =
  | { open: (request: PickRequest) => Promise<string | null> }
  | { Wheel: ComponentType<PickerWheelProps> };

export type Locale = {
  /** BCP 47 tags, in order of preference. */
  languageTags: string[];
  region: string | null;
  /** Null leaves it to the language and region. */
  uses24Hours: boolean | null;
  /** Monday is 1 and Sunday is 7. */
  firstWeekday: number;
};

/** 'unavailable' means that the phone has no face, fingerprint or code set up. */
export type AuthenticationResult = 'granted' | 'denied' | 'unavailable';

export type ScreenLock = {
  authenticate: (labels: { prompt: string; cancel: string }) => Promise<AuthenticationResult>;
  /** Whether the system's app switcher hides the app's content. */
  setPreviewHidden: (isHidden: boolean) => Promise<void>;
};

/** Every platform service that the app uses. Each entry point passes in its own. */
export type Device = {
  database: Database;
  clock: Clock;
  reminders: Reminders;
  files: Files;
  picker: Picker;
  screenLock: ScreenLock;
  makePdf: (printable: Printable) => Promise<Pdf>;
  ChartSurface: ComponentType<ChartSurfaceProps>;
  newId: () => string;
  locale: () => Locale;
  /** Two taps within this time are one gesture. */
  doubleTapTimeoutMs: number;
  textScale: () => number;
  /** Emits when the app returns to the foreground. */
  onForeground: (listener: () => void) => Unsubscribe;
  /** On Android, it also emits when a system picker or share sheet opens. */
  onBackground: (listener: () => void) => Unsubscribe;
  isInBackground: () => boolean;
  /** Shows `message` briefly, and announces it. */
  toast: (message: string) => void;
  /** Announces `message` through the screen reader. */
  announce: (message: string) => void;
  moveAccessibilityFocus: (view: HostInstance) => void;
  successHaptic: () => void;
  /** A light tick, for a choice, switch, key or step. */
  selectionHaptic: () => void;
  dial: (phoneNumber: string) => Promise<void>;
  /** Opens the share sheet. Resolves alike whether or not anything was sent. */
  shareText: (text: string) => Promise<void>;
  /** Records an unexpected error in the local log. Nothing leaves the device. */
  logError: (error: unknown) => void;
};
