import type * as z from 'zod/mini';

import type { Period } from '../../diary/model';
import { compareByDate, type Day } from '../../diary/time/day';
import { compareByStartDate, reachesDay } from '../../diary/time/period';
import { FileError } from '../fileText';

export function validateValue<Output>(
  schema: z.ZodMiniType<Output>,
  value: unknown,
  ...path: (string | number)[]
) {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw new FileError('invalidField', [...path, ...(result.error.issues[0]?.path ?? [])].join('.'));
}

/** Rejects a repeated id, because saving would replace the first record with the second. */
export function validateList<Output extends { id: string }>(
  schema: z.ZodMiniType<Output>,
  list: unknown[],
  name: string,
) {
  const ids = new Set<string>();
  return list.map((value, index) => {
    const record = validateValue(schema, value, name, index);
    if (ids.has(record.id)) throw new FileError('invalidField', `${name}.${index}.id`);
    ids.add(record.id);
    return record;
  });
}

export function validatePeriods<Output extends Partial<Period> & { id: string; startDate: Day }>(
  schema: z.ZodMiniType<Output>,
  list: unknown[],
  name: string,
) {
  const periods = validateList(schema, list, name);
  const index = periods.findIndex(({ startDate, endDate }) => endDate && endDate < startDate);
  if (index >= 0) throw new FileError('invalidField', `${name}.${index}.endDate`);
  return periods;
}

/** Sorts `records` in place, and rejects two on one date. */
export function sortUniqueDates<Item extends { date: Day }>(records: Item[]): Item[] {
  records.sort(compareByDate);
  const duplicate = records.find(({ date }, index) => date === records[index + 1]?.date);
  if (duplicate) throw new FileError('duplicateDose', duplicate.date);
  return records;
}

/** Sorts `periods` in place, and rejects an overlap. */
export function sortDisjointPeriods<Item extends Period>(periods: Item[]): Item[] {
  periods.sort(compareByStartDate);
  const overlapping = periods.find(({ startDate }, index) => {
    const previous = periods[index - 1];
    return previous && reachesDay(previous, startDate);
  });
  if (overlapping) throw new FileError('duplicateDose', overlapping.startDate);
  return periods;
}
