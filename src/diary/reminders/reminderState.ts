import { isSameQuantity } from '../amounts/amount';
import type { DeviceState } from '../deviceState';
import type { Dose, Settings } from '../model';
import { getPlannedQuantity, hasDose, isDue } from '../plan/dose';
import { addDays, type Day, getLaterDay, MIN_DAY } from '../time/day';
import { createNow, getEpochMs, type Now } from '../time/instant';
import { getFormerDueTime, trackZoneChanges } from '../time/zoneChange';
import { getLastDueDay, REMINDER_WINDOW_DAYS, SNOOZE_MS } from './reminderPlan';

/** Returns `snoozes` with one for `date` that ends in 30 minutes. */
export function addSnooze(snoozes: DeviceState['snoozes'], date: Day, now: Now) {
  const otherSnoozes = snoozes.filter(
    (snooze) => snooze.date !== date && getEpochMs(snooze.until) > now.epochMs,
  );
  return [...otherSnoozes, { date, until: createNow(now.epochMs + SNOOZE_MS, now.zone).instant }];
}

/**
 * Returns the latest of `remindedThrough` and `dates`. A date far ahead comes from a wrong clock,
 * which can have fired only the reminders of one window.
 */
export function advanceRemindedThrough(remindedThrough: Day | null, dates: Day[], today: Day): Day {
  const latestDate = dates.reduce(getLaterDay, remindedThrough ?? MIN_DAY);
  const isFarAhead = latestDate > addDays(today, 2 * REMINDER_WINDOW_DAYS);
  return isFarAhead ? addDays(today, REMINDER_WINDOW_DAYS) : latestDate;
}

/** The settings and today's dose, on one side of a save. */
type DiaryState = { settings: Settings | null; dose: Dose | undefined };

type Save = { kind: 'edit' | 'restore' | 'undoTransfer'; before: DiaryState; after: DiaryState };

/** A dose that comes from a backup, or is entered on an empty day, may have been taken already. */
function hasBecomeDueAgain({ kind, before, after }: Save): boolean {
  if (!before.dose || !hasDose(before.dose)) return kind === 'undoTransfer';
  if (!isDue(before.dose)) return kind !== 'restore';
  const previous = getPlannedQuantity(before.dose);
  const current = after.dose && getPlannedQuantity(after.dose);
  return !previous || !current || !isSameQuantity(previous, current);
}

/** New tablets, for example, remove a due dose minutes before the patient enters it afresh. */
const removesDueDose = ({ kind, before, after }: Save): boolean =>
  kind === 'edit' && !!before.dose && isDue(before.dose) && !hasDose(after.dose);

/**
 * Returns the fields of `deviceState` that must change with `save`: the zone, the last day that may
 * have been reminded, and a snooze for a due dose that the save or a flight left with no reminder.
 */
export function updateReminderState(
  deviceState: DeviceState,
  save: Save,
  now: Now,
): Partial<DeviceState> {
  const { settings, dose } = save.after;
  if (!settings) return {};
  const update: Partial<DeviceState> = {};
  if (deviceState.zone !== now.zone) {
    update.zone = now.zone;
    update.zoneChanges = trackZoneChanges(deviceState, save.before.settings, now);
  }

  const lastDueDay = getLastDueDay(settings.reminderTime, now);
  const formerLastDueDay = getLastDueDay(
    (save.before.settings ?? settings).reminderTime,
    createNow(now.epochMs, deviceState.zone ?? now.zone),
  );
  const dueDays = [lastDueDay, formerLastDueDay];
  const remindedThrough = advanceRemindedThrough(deviceState.remindedThrough, dueDays, now.day);
  if (remindedThrough !== deviceState.remindedThrough) update.remindedThrough = remindedThrough;

  if (!settings.reminderEnabled || lastDueDay !== now.day) return update;
  const zoneChange = update.zoneChanges?.at(-1);
  const formerDueAt = zoneChange && getFormerDueTime(zoneChange, now.day);
  const wasTimeSkipped = !!formerDueAt && getEpochMs(formerDueAt) > now.epochMs;
  // A snooze fires only if its day has a due dose by then.
  const needsSnooze =
    dose && isDue(dose) ? wasTimeSkipped || hasBecomeDueAgain(save) : removesDueDose(save);
  if (needsSnooze) update.snoozes = addSnooze(deviceState.snoozes, now.day, now);
  return update;
}
