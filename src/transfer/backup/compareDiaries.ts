import { isSameQuantity } from '../../diary/amounts/amount';
import { RECORD_LISTS } from '../../diary/change';
import type { Diary, Dose } from '../../diary/model';
import { isDayNote } from '../../diary/notes/dayNote';
import { getActualQuantity, hasSameContent, isManualSkip } from '../../diary/plan/dose';
import { listUpcomingPauses } from '../../diary/plan/pause';
import { createDayResolver } from '../../diary/plan/resolveDay';
import { WEEK } from '../../diary/plan/schedule';
import { addDays, type Day, later, listDays, type Span } from '../../diary/time/day';
import { findCoveringPeriod } from '../../diary/time/period';

/** Every other list counts one entry for each record. A preset is a setting, not an entry. */
const SEPARATELY_COUNTED_LISTS = [
  'intakes',
  'overrides',
  'notes',
  'schedules',
  'pillBoxDays',
  'presets',
];

/** Converting format 1 or importing a file again gives the same entry other metadata. */
const METADATA_FIELDS = ['id', 'createdAt', 'updatedAt'];

const getContentKey = (record: object) =>
  JSON.stringify(
    Object.entries(record)
      .filter(([field]) => !METADATA_FIELDS.includes(field))
      .sort(([a], [b]) => (a < b ? -1 : 1)),
  );

function listMissingRecords<Item extends object>(
  records: readonly Item[],
  restoredRecords: readonly Item[],
): Item[] {
  const restoredKeys = new Set(restoredRecords.map(getContentKey));
  return records.filter((record) => !restoredKeys.has(getContentKey(record)));
}

/** A day's intake, override and note are one entry to the patient. */
function countLostDays(current: Diary, restored: Diary): number {
  const [resolveCurrent, resolveRestored] = [
    createDayResolver(current),
    createDayResolver(restored),
  ];
  const enteredDates = new Set([
    ...[...current.intakes, ...current.overrides].map(({ date }) => date),
    ...current.notes.filter(isDayNote).map(({ startDate }) => startDate),
  ]);
  return [...enteredDates].filter((date) => {
    const [dose, restoredDose] = [resolveCurrent(date), resolveRestored(date)];
    return dose && restoredDose ? !hasSameContent(dose, restoredDose) : dose !== restoredDose;
  }).length;
}

/** A new plan also shortens the one before it, which is no second entry. A stopped plan is one. */
function countLostPlans(current: Diary, restored: Diary): number {
  const changedSchedules = listMissingRecords(current.schedules, restored.schedules);
  const newPlanIds = new Set(changedSchedules.map(({ planId }) => planId));
  for (const { planId } of restored.schedules) newPlanIds.delete(planId);
  return changedSchedules.length === 0 ? 0 : Math.max(1, newPlanIds.size);
}

/** Counts the entries of `current` that `restored` lacks or holds differently. */
export function countLostEntries(current: Diary, restored: Diary): number {
  const otherRecords = RECORD_LISTS.filter(
    ({ name }) => !SEPARATELY_COUNTED_LISTS.includes(name),
  ).flatMap(({ name }) => listMissingRecords<object>(current[name], restored[name]));
  const spanNotes = current.notes.filter((note) => !isDayNote(note));
  return (
    countLostDays(current, restored) +
    countLostPlans(current, restored) +
    listMissingRecords(spanNotes, restored.notes).length +
    // The days of a pill box are one entry.
    Math.min(1, listMissingRecords(current.pillBoxDays, restored.pillBoxDays).length) +
    otherRecords.length
  );
}

/** Returns the pauses of `current` with a day from `today` on that `restored` does not skip. */
export function listLostPauses(current: Diary, restored: Diary, today: Day): Span[] {
  const resolveRestored = createDayResolver(restored);
  return listUpcomingPauses(current, today).filter(({ from, to }) =>
    listDays({ from: later(from, today), to }).some(
      (day) => !isManualSkip(resolveRestored(day)) && !findCoveringPeriod(restored.pauses, day),
    ),
  );
}

export type DayComparison = { date: Day; old?: Dose; next?: Dose; isChanged: boolean };

function hasSameAmountAndOutcome(a: Dose | undefined, b: Dose | undefined): boolean {
  const [quantityOfA, quantityOfB] = [a && getActualQuantity(a), b && getActualQuantity(b)];
  if (!quantityOfA || !quantityOfB) return !quantityOfA && !quantityOfB;
  return isSameQuantity(quantityOfA, quantityOfB) && a?.outcome === b?.outcome;
}

/** With no `current` diary, no day counts as changed. */
export function compareComingWeek(current: Diary | null, restored: Diary, today: Day) {
  const resolveCurrent = current && createDayResolver(current);
  const resolveRestored = createDayResolver(restored);
  return listDays({ from: today, to: addDays(today, WEEK - 1) }).map((date): DayComparison => {
    const [old, next] = [resolveCurrent?.(date), resolveRestored(date)];
    return { date, old, next, isChanged: current !== null && !hasSameAmountAndOutcome(old, next) };
  });
}
