import { mergeChanges } from '../change';
import type { Change, DayRecords, Dose, Quantity, RecordContext } from '../model';
import {
  createDose,
  getActualQuantity,
  isDue,
  listIntakeTimes,
  toIntake,
  updateDose,
} from '../plan/dose';
import { createDayResolver } from '../plan/resolveDay';
import { addDays, type Day, daysBetween } from '../time/day';
import {
  getEpochMs,
  getInstantDay,
  getInstantTime,
  type Instant,
  resolveInstant,
} from '../time/instant';
import type { ClockContext } from '../time/zoneChange';
import { assertValid } from '../validation';
import { removeIntakes } from './confirming';
import { toTimeFields, wasAheadOfClock } from './intakeTimes';
import { toTakenAmountFields } from './takenAmount';

export type IntakeMove = {
  from: Day;
  to: Day;
  /** What was taken, if not the amount recorded on `from`. */
  taken?: Quantity | null;
};

/**
 * Returns the times that `dose` has once it is moved to `to`. They stay as they are, unless the
 * clock was ahead: then they move with the date, and any that is still to come is dropped.
 */
export function listMovedTimes(dose: Dose, to: Day, context: ClockContext): Instant[] {
  const { now } = context;
  const times = listIntakeTimes(dose);
  if (!wasAheadOfClock(dose, context)) return times;
  const dayCount = daysBetween(dose.date, to);
  return times
    .map((at) => ({ day: addDays(getInstantDay(at), dayCount), time: getInstantTime(at) }))
    .map((wallTime) => resolveInstant(wallTime, now.zone))
    .filter((at) => getEpochMs(at) <= now.epochMs);
}

/** Returns those of `doses` that the taken `dose` may have been meant for, latest first. */
export function listMoveTargets(dose: Dose, doses: readonly Dose[], context: ClockContext): Dose[] {
  const { now } = context;
  if (dose.outcome !== 'taken') return [];
  if (dose.date !== now.day && !wasAheadOfClock(dose, context)) return [];
  const yesterday = addDays(now.day, -1);
  return doses
    .filter(({ date }) => yesterday <= date && date <= now.day && date < dose.date)
    .filter((target) => isDue(target) || target.outcome === 'notTaken')
    .reverse();
}

/** Moves only what was taken and when. Both days keep their planned amounts. */
export function moveIntake(
  { from, to, taken }: IntakeMove,
  records: DayRecords,
  context: RecordContext & ClockContext,
): Change {
  const { now } = context;
  const resolveDose = createDayResolver(records);
  const source = resolveDose(from);
  const quantity = taken ?? (source && getActualQuantity(source));
  assertValid(source?.outcome === 'taken' && quantity, 'noDose');
  assertValid(quantity.amount > 0, 'takenCannotBeSkip');
  assertValid(to <= now.day, 'futureDay');
  const target = resolveDose(to) ?? createDose(to, quantity, null, context);
  assertValid(target.outcome !== 'taken', 'dayAlreadyTaken');

  const times = listMovedTimes(source, to, context);
  const firstDay = times[0] ? getInstantDay(times[0]) : to;
  assertValid(firstDay >= to, 'timeBeforeDose');
  const fields = { ...toTakenAmountFields(target, quantity), ...toTimeFields(times) };
  const intake = toIntake(updateDose(target, { ...fields, late: firstDay > to }, now));
  return mergeChanges([removeIntakes(records, [from], now.day), { intakes: [intake] }]);
}
