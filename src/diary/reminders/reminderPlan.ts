import { memoize } from '../../memoize';
import type { Appointment, DayRecords, DeviceState, Settings } from '../model';
import { isDue } from '../plan/dose';
import { listPlanEndNoticeDays } from '../plan/planEnd';
import { findNextDueDose, resolveSpan } from '../plan/resolveDay';
import { addDays, type Day, isDay } from '../time/day';
import {
  epochOf,
  type Instant,
  MINUTE_MS,
  type Now,
  nowAt,
  type Time,
  type WallTime,
} from '../time/instant';
import { createZoneConverter } from '../time/zoneConverter';

export const REMINDER_WINDOW_DAYS = 30;
export const SNOOZE_MS = 30 * MINUTE_MS;
export const CHECK_DAY_TIME = '09:00' as Time;

/** iOS keeps 64 pending notifications and silently drops the rest. */
const MAX_PENDING_COUNT = 60;
const EXPIRY_WARNING_DAYS = 3;
const EXPIRY_WARNING_TIME = '12:00' as Time;

const DOSE_KINDS = ['dose', 'followUp', 'snooze'] as const;
const KINDS = [
  ...DOSE_KINDS,
  'checkTomorrow',
  'check',
  'windowExpiring',
  'windowExpired',
  'planEnded',
  'test',
] as const;

/** `date` is the day of the dose or check, which can differ from the trigger day. */
export type ReminderRef = { kind: (typeof KINDS)[number]; date: Day };

type Trigger = WallTime & { epochMs: number };

export type Reminder = ReminderRef & { at: Trigger };

export const formatReminderId = ({ kind, date }: ReminderRef): string => `${kind}_${date}`;

export function parseReminderId(id: string): ReminderRef | null {
  const [kindName, date = ''] = id.split('_');
  const kind = KINDS.find((candidate) => candidate === kindName);
  return kind && isDay(date) ? { kind, date } : null;
}

export const isDoseKind = (kind: ReminderRef['kind']): kind is (typeof DOSE_KINDS)[number] =>
  DOSE_KINDS.some((doseKind) => doseKind === kind);

export type ReminderPlanInput = {
  profile: Settings;
  /** The records from yesterday on. */
  records: DayRecords;
  appointment: Appointment | undefined;
  snoozes: DeviceState['snoozes'];
  testAt: Instant | null;
};

/** The sync after every save converts the same 30 days, so the converters are kept. */
const getZoneConverter = memoize(createZoneConverter);

function createWallTimeTrigger(day: Day, time: Time, zone: string): Trigger {
  return { day, time, epochMs: epochOf(getZoneConverter(zone)({ day, time })) };
}

function createEpochTrigger(epochMs: number, zone: string): Trigger {
  const { day, time } = nowAt(epochMs, zone);
  return { day, time, epochMs };
}

function getWindowEnd(reminderTime: Time, now: Now): Day {
  const hasFiredToday =
    createWallTimeTrigger(now.day, reminderTime, now.zone).epochMs <= now.epochMs;
  return addDays(now.day, hasFiredToday ? REMINDER_WINDOW_DAYS : REMINDER_WINDOW_DAYS - 1);
}

function planDailyReminders({ profile, records }: ReminderPlanInput, now: Now): Reminder[] {
  const createReminder = (kind: Reminder['kind'], date: Day, time = profile.reminderTime) => ({
    kind,
    date,
    at: createWallTimeTrigger(date, time, now.zone),
  });
  const windowEnd = getWindowEnd(profile.reminderTime, now);
  const reminders = resolveSpan(records, { from: addDays(now.day, -1), to: windowEnd })
    .filter(isDue)
    .map(({ date }) => createReminder('dose', date));

  // Only a running app can extend the window, so these two ask the patient to open it.
  if (findNextDueDose(records, windowEnd)) {
    const warningDate = addDays(windowEnd, -EXPIRY_WARNING_DAYS);
    reminders.push(createReminder('windowExpiring', warningDate, EXPIRY_WARNING_TIME));
    reminders.push(createReminder('windowExpired', addDays(windowEnd, 1)));
  }

  for (const date of listPlanEndNoticeDays(records)) {
    if (date <= addDays(windowEnd, 1)) reminders.push(createReminder('planEnded', date));
  }
  return reminders;
}

function planRepeats({ date, at }: Reminder, input: ReminderPlanInput, zone: string): Reminder[] {
  const { followUpMinutes } = input.profile;
  const snooze = input.snoozes.find((candidate) => candidate.date === date);
  const repeats: Reminder[] = [];
  if (snooze) {
    repeats.push({ kind: 'snooze', date, at: createEpochTrigger(epochOf(snooze.until), zone) });
  }
  if (followUpMinutes) {
    const epochMs = at.epochMs + followUpMinutes * MINUTE_MS;
    repeats.push({ kind: 'followUp', date, at: createEpochTrigger(epochMs, zone) });
  }
  return repeats;
}

function planCheckReminders({ profile, appointment }: ReminderPlanInput, zone: string): Reminder[] {
  if (!appointment || !profile.checkReminderEnabled) return [];
  const { date } = appointment;
  const dayBefore = createWallTimeTrigger(addDays(date, -1), profile.checkReminderTime, zone);
  return [
    { kind: 'checkTomorrow', date, at: dayBefore },
    { kind: 'check', date, at: createWallTimeTrigger(date, CHECK_DAY_TIME, zone) },
  ];
}

const selectUpcoming = (reminders: Reminder[], now: Now) =>
  reminders
    .filter(({ at }) => at.epochMs > now.epochMs)
    .sort((a, b) => a.at.epochMs - b.at.epochMs);

/** Returns the reminders that must be pending at `now`, ordered by trigger time. */
export function planReminders(input: ReminderPlanInput, now: Now): Reminder[] {
  const daily = input.profile.reminderEnabled ? planDailyReminders(input, now) : [];
  const required = [...daily, ...planCheckReminders(input, now.zone)];
  if (input.testAt) {
    const at = createEpochTrigger(epochOf(input.testAt), now.zone);
    required.push({ kind: 'test', date: at.day, at });
  }
  const optional = daily
    .filter(({ kind }) => kind === 'dose')
    .flatMap((reminder) => planRepeats(reminder, input, now.zone));
  const byPriority = [...selectUpcoming(required, now), ...selectUpcoming(optional, now)];
  return selectUpcoming(byPriority.slice(0, MAX_PENDING_COUNT), now);
}
