import { filterInBatches, mapInBatches } from '../../batches';
import { isSameQuantity } from '../../diary/amounts/amount';
import { RECORD_LISTS } from '../../diary/change';
import type { Diary, Dose } from '../../diary/model';
import { indexDayNotes, isDayNote } from '../../diary/notes/dayNote';
import { getActualQuantity, hasSameContent, isManualSkip } from '../../diary/plan/dose';
import { listUpcomingPauses } from '../../diary/plan/pause';
import { createDayResolver, createDayResolverFrom } from '../../diary/plan/resolveDay';
import { DAYS_PER_WEEK } from '../../diary/plan/schedule';
import {
  addDays,
  type Day,
  getLaterDay,
  indexByDate,
  listDays,
  type Span,
} from '../../diary/time/day';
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
    Object.keys(record)
      .filter((field) => !METADATA_FIELDS.includes(field))
      .sort()
      .map((field) => record[field as keyof object]),
  );

async function listMissingRecords<Item extends object>(
  records: readonly Item[],
  restoredRecords: readonly Item[],
): Promise<Item[]> {
  const restoredKeys = new Set(await mapInBatches(restoredRecords, getContentKey));
  return filterInBatches(records, (record) => !restoredKeys.has(getContentKey(record)));
}

/** Returns the dates with an entry in `current`, except those with only an intake that `restored` has too. */
async function listDatesToCompare(current: Diary, restored: Diary): Promise<Set<Day>> {
  const restoredIntakes = indexByDate(restored.intakes);
  const restoredNotes = indexDayNotes(restored.notes);
  const changedIntakes = await filterInBatches(current.intakes, (intake) => {
    const restoredIntake = restoredIntakes.get(intake.date);
    return (
      !restoredIntake || !hasSameContent(intake, restoredIntake) || restoredNotes.has(intake.date)
    );
  });
  const doseDates = [...changedIntakes, ...current.overrides].map(({ date }) => date);
  return new Set([...doseDates, ...indexDayNotes(current.notes).keys()]);
}

/** A day's intake, override and note are one entry to the patient. */
async function countLostDays(current: Diary, restored: Diary): Promise<number> {
  const dates = await listDatesToCompare(current, restored);
  const createResolver = (diary: Diary) =>
    createDayResolver({ ...diary, intakes: diary.intakes.filter(({ date }) => dates.has(date)) });
  const [resolveCurrent, resolveRestored] = [createResolver(current), createResolver(restored)];
  function isLost(date: Day): boolean {
    const dose = resolveCurrent(date);
    const restoredDose = resolveRestored(date);
    return dose && restoredDose ? !hasSameContent(dose, restoredDose) : dose !== restoredDose;
  }
  return (await filterInBatches([...dates], isLost)).length;
}

/** A new plan also shortens the one before it, which is no second entry. A stopped plan is one. */
async function countLostPlans(current: Diary, restored: Diary): Promise<number> {
  const changedSchedules = await listMissingRecords(current.schedules, restored.schedules);
  const newPlanIds = new Set(changedSchedules.map(({ planId }) => planId));
  for (const { planId } of restored.schedules) newPlanIds.delete(planId);
  return changedSchedules.length === 0 ? 0 : Math.max(1, newPlanIds.size);
}

/** Counts the entries of `current` that `restored` lacks or holds differently. */
export async function countLostEntries(current: Diary, restored: Diary): Promise<number> {
  const spanNotes = current.notes.filter((note) => !isDayNote(note));
  let lostCount =
    (await countLostDays(current, restored)) +
    (await countLostPlans(current, restored)) +
    (await listMissingRecords(spanNotes, restored.notes)).length +
    // The days of a pill box are one entry.
    Math.min(1, (await listMissingRecords(current.pillBoxDays, restored.pillBoxDays)).length);
  for (const { name } of RECORD_LISTS) {
    if (SEPARATELY_COUNTED_LISTS.includes(name)) continue;
    lostCount += (await listMissingRecords<object>(current[name], restored[name])).length;
  }
  return lostCount;
}

/** Returns the pauses of `current` with a day from `today` on that `restored` does not skip. */
export function listLostPauses(current: Diary, restored: Diary, today: Day): Span[] {
  const resolveRestored = createDayResolverFrom(restored, today);
  return listUpcomingPauses(current, today).filter(({ from, to }) =>
    listDays({ from: getLaterDay(from, today), to }).some(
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
  const resolveCurrent = current && createDayResolverFrom(current, today);
  const resolveRestored = createDayResolverFrom(restored, today);
  return listDays({ from: today, to: addDays(today, DAYS_PER_WEEK - 1) }).map(
    (date): DayComparison => {
      const [old, next] = [resolveCurrent?.(date), resolveRestored(date)];
      return {
        date,
        old,
        next,
        isChanged: current !== null && !hasSameAmountAndOutcome(old, next),
      };
    },
  );
}
