import type { Change, DayRecords } from './model';
import { compareByDate } from './time/day';
import { compareByStartDate } from './time/period';

/** Each list of records in a diary, its key field, and the field of a change that removes from it. */
export const RECORD_LISTS = [
  { name: 'intakes', key: 'date', removal: 'removedIntakes' },
  { name: 'pauses', key: 'id', removal: 'removedPauses' },
  { name: 'overrides', key: 'date', removal: 'removedOverrides' },
  { name: 'schedules', key: 'id', removal: 'removedSchedules' },
  { name: 'notes', key: 'id', removal: 'removedNotes' },
  { name: 'readings', key: 'id', removal: 'removedReadings' },
  { name: 'appointments', key: 'id', removal: 'removedAppointments' },
  { name: 'combinations', key: 'id', removal: 'removedCombinations' },
  { name: 'stockEntries', key: 'id', removal: 'removedStockEntries' },
  { name: 'pillBoxDays', key: 'date', removal: 'removedPillBoxDays' },
  { name: 'presets', key: 'id', removal: null },
] as const;

/** Concatenates the lists of `changes`. For any other field, the last value wins. */
export function mergeChanges(changes: readonly Change[]): Change {
  const merged: Record<string, unknown> = {};
  for (const change of changes) {
    for (const [field, value] of Object.entries(change)) {
      const previous = merged[field];
      merged[field] = Array.isArray(previous) ? previous.concat(value) : value;
    }
  }
  return merged;
}

function applyToList<Item, Key extends keyof Item>(
  list: readonly Item[],
  key: Key,
  removedKeys: readonly Item[Key][] = [],
  upserts: readonly Item[] = [],
): Item[] {
  const itemsByKey = new Map(list.map((item) => [item[key], item]));
  for (const removedKey of removedKeys) itemsByKey.delete(removedKey);
  for (const item of upserts) itemsByKey.set(item[key], item);
  return [...itemsByKey.values()];
}

/** Returns the records as they would be after saving `change`, for a preview. */
export function applyChange(records: DayRecords, change: Change): DayRecords {
  const intakes = applyToList(records.intakes, 'date', change.removedIntakes, change.intakes);
  const pauses = applyToList(records.pauses, 'id', change.removedPauses, change.pauses);
  const overrides = applyToList(
    records.overrides,
    'date',
    change.removedOverrides,
    change.overrides,
  );
  const schedules = applyToList(records.schedules, 'id', change.removedSchedules, change.schedules);
  const notes = applyToList(records.notes, 'id', change.removedNotes, change.notes);
  return {
    intakes: intakes.sort(compareByDate),
    pauses: pauses.sort(compareByStartDate),
    overrides: overrides.sort(compareByDate),
    schedules: schedules.sort(compareByStartDate),
    notes: notes.sort(compareByStartDate),
  };
}
