import { convertEpoch, convertWallTime, formatDay, HOUR_MS, listDays, MINUTE_MS } from './calendar';
import { getDose, hasAmount, isDue } from './state';

export const MAX_PENDING_COUNT = 60;

const createReminder = (kind, day, epochMs) => ({ id: `${kind}_${formatDay(day)}`, epochMs });

function listDoseReminders(model) {
  const { diary, now, zone } = model;
  const { reminderTime, followUpMinutes } = diary.profile;
  const getTriggerMs = (day, time = reminderTime) => convertWallTime(day, time, zone).epochMs;
  const firstDay = getTriggerMs(now.day) > now.epochMs ? now.day : now.day + 1;
  const lastDay = firstDay + 29;
  // Yesterday's follow-up or snooze can fall after midnight.
  const dueDays = listDays(now.day - 1, lastDay).filter((day) => isDue(getDose(model, day)));

  const required = dueDays.map((day) => createReminder('dose', day, getTriggerMs(day)));
  if (diary.doses.entries().some(([day, dose]) => day > lastDay && isDue(dose))) {
    required.push(
      createReminder('windowExpiring', lastDay - 3, getTriggerMs(lastDay - 3, '12:00')),
    );
    required.push(createReminder('windowExpired', lastDay + 1, getTriggerMs(lastDay + 1)));
  }
  for (const day of new Set(diary.plans.map(({ end }) => end + 1))) {
    if (day > lastDay + 1 || hasAmount(getDose(model, day))) continue;
    required.push(createReminder('planEnded', day, getTriggerMs(day)));
  }

  const extras = model.snoozes
    .filter(({ day }) => dueDays.includes(day))
    .map(({ day, epochMs }) => createReminder('snooze', day, epochMs));
  for (const day of followUpMinutes ? dueDays : []) {
    extras.push(createReminder('followUp', day, getTriggerMs(day) + followUpMinutes * MINUTE_MS));
  }
  return { required, extras };
}

function listCheckReminders({ diary: { profile, checkDay }, zone }) {
  if (checkDay === null || !profile.checkReminderEnabled) return [];
  const dayBefore = convertWallTime(checkDay - 1, profile.checkReminderTime, zone);
  return [
    createReminder('checkTomorrow', checkDay, dayBefore.epochMs),
    createReminder('check', checkDay, convertWallTime(checkDay, '09:00', zone).epochMs),
  ];
}

export function listExpectedReminders(model) {
  const { diary, testReminderMs, zone } = model;
  if (!diary.profile) return [];
  const { required = [], extras = [] } = diary.profile.reminderEnabled
    ? listDoseReminders(model)
    : {};
  required.push(...listCheckReminders(model));
  if (testReminderMs) {
    required.push(createReminder('test', convertEpoch(testReminderMs, zone).day, testReminderMs));
  }
  return [...required, ...extras.sort((a, b) => a.epochMs - b.epochMs)]
    .filter(({ epochMs }) => epochMs > model.epochMs)
    .slice(0, MAX_PENDING_COUNT);
}

/** The times of the doses taken within twelve hours of the clock, which may have been set back. */
export const listRecentIntakeTimes = (model) =>
  [...model.diary.doses.values()]
    .filter(({ takenAt }) => takenAt && Math.abs(takenAt.epochMs - model.epochMs) < 12 * HOUR_MS)
    .map(({ takenAt }) => takenAt.epochMs);

export function snoozeDose(model, day) {
  const others = model.snoozes.filter(
    (snooze) => snooze.day !== day && snooze.epochMs > model.epochMs,
  );
  model.snoozes = [...others, { day, epochMs: model.epochMs + 30 * MINUTE_MS }];
}
