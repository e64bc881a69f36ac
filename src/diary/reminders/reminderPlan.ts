import { memoize } from '../../memoize';
import type { DeviceState } from '../deviceState';
import { wasAheadOfClock } from '../intake/intakeTimes';
import type { Appointment, DayRecords, Settings } from '../model';
import { isDue } from '../plan/dose';
import { listPlanEndNoticeDays } from '../plan/planEnd';
import { findNextDueDose, resolveSpan } from '../plan/resolveDay';
import { addDays, type Day, isDay } from '../time/day';
import {
  createNow,
  getEpochMs,
  HOUR_MS,
  type Instant,
  MINUTE_MS,
  type Now,
  type Time,
  type WallTime,
} from '../time/instant';
import { createZoneConverter } from '../time/zoneConverter';

export const REMINDER_WINDOW_DAYS = 30;
export const SNOOZE_MS = 30 * MINUTE_MS;
export const CHECK_DAY_TIME = '09:00' as Time;

/** iOS keeps 64 pending notifications and silently drops the rest. */
const MAX_PENDING_COUNT = 60;
const CHECK_LEAD_TIME_MS = 120 * MINUTE_MS;
const EXPIRY_WARNING_DAYS = 3;
const EXPIRY_WARNING_TIME = '12:00' as Time;
const SUPPLY_WARNING_TIME = '10:00' as Time;
const MAX_LATENESS_MS = 12 * HOUR_MS;

const DOSE_KINDS = ['dose', 'followUp', 'snooze'] as const;
const KINDS = [
  ...DOSE_KINDS,
  'checkTomorrow',
  'check',
  'windowExpiring',
  'windowExpired',
  'planEnded',
  'supply',
  'futureIntake',
  'test',
] as const;

/** `date` is the day of the dose or check, which can differ from the trigger day. */
export type ReminderRef = { kind: (typeof KINDS)[number]; date: Day };

type Trigger = WallTime & { epochMs: number };

export type Reminder = ReminderRef & {
  at: Trigger;
  /** For a snooze or follow-up, the time of the day's first reminder. */
  dueAtMs?: number;
  /** The original trigger time of a reminder that is issued again for being late. */
  plannedAtMs?: number;
};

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
  /** The last day that each counted strength covers, in date order. */
  lastSupplyDays: Day[];
  snoozes: DeviceState['snoozes'];
  futureIntakeKeys: string[];
  testAt: Instant | null;
  /** The `plannedAtMs` of each pending notification, by id. */
  pendingTimes: Map<string, number | undefined>;
};

/** The sync after every save converts the same 30 days, so the converters are kept. */
const getZoneConverter = memoize(createZoneConverter);

function createWallTimeTrigger(day: Day, time: Time, zone: string): Trigger {
  return { day, time, epochMs: getEpochMs(getZoneConverter(zone)({ day, time })) };
}

function createEpochTrigger(epochMs: number, zone: string): Trigger {
  const { day, time } = createNow(epochMs, zone);
  return { day, time, epochMs };
}

/** Returns the last day whose reminder time has passed: today or yesterday. */
export function getLastDueDay(reminderTime: Time, now: Now): Day {
  const hasPassed = createWallTimeTrigger(now.day, reminderTime, now.zone).epochMs <= now.epochMs;
  return hasPassed ? now.day : addDays(now.day, -1);
}

function planDailyReminders(
  { profile, records, futureIntakeKeys }: ReminderPlanInput,
  now: Now,
): Reminder[] {
  const createReminder = (kind: Reminder['kind'], date: Day, time = profile.reminderTime) => ({
    kind,
    date,
    at: createWallTimeTrigger(date, time, now.zone),
  });
  const windowEnd = addDays(getLastDueDay(profile.reminderTime, now), REMINDER_WINDOW_DAYS);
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

  // A day answered under a wrong clock has no dose reminder, although its dose may still be due.
  for (const intake of records.intakes) {
    if (intake.date <= windowEnd && wasAheadOfClock(intake, { now, futureIntakeKeys })) {
      reminders.push(createReminder('futureIntake', intake.date));
    }
  }
  return reminders;
}

/** A snooze replaces a follow-up that would come before it or soon after it. */
function planRepeats({ date, at }: Reminder, input: ReminderPlanInput, now: Now): Reminder[] {
  const isLaterDayAnswered = input.records.intakes.some(
    (intake) => date < intake.date && intake.date <= now.day,
  );
  if (isLaterDayAnswered) return [];
  const createRepeat = (kind: Reminder['kind'], epochMs: number) => ({
    kind,
    date,
    at: createEpochTrigger(epochMs, now.zone),
    dueAtMs: at.epochMs,
  });
  const { followUpMinutes } = input.profile;
  const snooze = input.snoozes.find((candidate) => candidate.date === date);
  const repeats = snooze ? [createRepeat('snooze', getEpochMs(snooze.until))] : [];
  if (followUpMinutes) {
    const epochMs = at.epochMs + followUpMinutes * MINUTE_MS;
    const isReplaced = snooze && epochMs < getEpochMs(snooze.until) + SNOOZE_MS;
    if (!isReplaced) repeats.push(createRepeat('followUp', epochMs));
  }
  return repeats;
}

/**
 * Without exact alarms, Android may still hold a reminder after its time. A past trigger cannot be
 * scheduled, so such a reminder moves to a minute from now. Of several for one dose, the first does.
 */
function reissueLateReminders(reminders: Reminder[], input: ReminderPlanInput, now: Now) {
  const reissuedDates = new Set<Day>();
  return reminders.map((reminder) => {
    const plannedAtMs = reminder.at.epochMs;
    const latenessMs = now.epochMs - plannedAtMs;
    if (latenessMs < 0 || latenessMs > MAX_LATENESS_MS) return reminder;
    if (input.pendingTimes.get(formatReminderId(reminder)) !== plannedAtMs) return reminder;
    if (isDoseKind(reminder.kind)) {
      if (reissuedDates.has(reminder.date)) return reminder;
      reissuedDates.add(reminder.date);
    }
    return { ...reminder, plannedAtMs, at: createEpochTrigger(now.epochMs + MINUTE_MS, now.zone) };
  });
}

function createCheckDayTrigger({ date, time }: Appointment, zone: string): Trigger {
  const defaultTrigger = createWallTimeTrigger(date, CHECK_DAY_TIME, zone);
  if (!time) return defaultTrigger;
  const epochMs = createWallTimeTrigger(date, time, zone).epochMs - CHECK_LEAD_TIME_MS;
  return epochMs < defaultTrigger.epochMs ? createEpochTrigger(epochMs, zone) : defaultTrigger;
}

function planCheckReminders({ profile, appointment }: ReminderPlanInput, zone: string): Reminder[] {
  if (!appointment || !profile.checkReminderEnabled) return [];
  const { date } = appointment;
  const dayBefore = createWallTimeTrigger(addDays(date, -1), profile.checkReminderTime, zone);
  return [
    { kind: 'checkTomorrow', date, at: dayBefore },
    { kind: 'check', date, at: createCheckDayTrigger(appointment, zone) },
  ];
}

/** Only the next warning is pending, however many strengths are counted. */
function planSupplyWarnings({ profile, lastSupplyDays }: ReminderPlanInput, now: Now): Reminder[] {
  const warnings = [...new Set(lastSupplyDays)].map((date): Reminder => {
    const day = addDays(date, -profile.supplyWarningDays);
    return { kind: 'supply', date, at: createWallTimeTrigger(day, SUPPLY_WARNING_TIME, now.zone) };
  });
  // The past ones stay in the list for `reissueLateReminders`.
  const pastCount = warnings.filter(({ at }) => at.epochMs <= now.epochMs).length;
  return warnings.slice(0, pastCount + 1);
}

const sortByTrigger = (reminders: Reminder[]) =>
  reminders.sort((a, b) => a.at.epochMs - b.at.epochMs);

/** Returns the reminders that must be pending at `now`, ordered by trigger time. */
export function planReminders(input: ReminderPlanInput, now: Now): Reminder[] {
  const daily = input.profile.reminderEnabled ? planDailyReminders(input, now) : [];
  const required = [
    ...daily,
    ...planCheckReminders(input, now.zone),
    ...planSupplyWarnings(input, now),
  ];
  if (input.testAt) {
    const at = createEpochTrigger(getEpochMs(input.testAt), now.zone);
    required.push({ kind: 'test', date: at.day, at });
  }
  const optional = daily
    .filter(({ kind }) => kind === 'dose')
    .flatMap((reminder) => planRepeats(reminder, input, now));
  const byPriority = [...sortByTrigger(required), ...sortByTrigger(optional)];
  const upcoming = reissueLateReminders(byPriority, input, now).filter(
    ({ at }) => at.epochMs > now.epochMs,
  );
  return sortByTrigger(upcoming.slice(0, MAX_PENDING_COUNT));
}
