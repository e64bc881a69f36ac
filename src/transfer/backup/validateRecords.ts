import type * as z from 'zod/mini';

import { mapInBatches } from '../../batches';
import type { Period } from '../../diary/model';
import { compareByDate, type Day, isDay } from '../../diary/time/day';
import { compareByStartDate, reachesDay } from '../../diary/time/period';
import { FileError } from '../inputFile';

function findRecordDate(record: unknown): Day | undefined {
  const { date, startDate, measuredAt } = (record ?? {}) as Record<string, unknown>;
  return [date, startDate, measuredAt]
    .filter((value) => typeof value === 'string')
    .map((value) => value.slice(0, 'YYYY-MM-DD'.length))
    .find(isDay);
}

/** The detail is the date of `record`, which a patient can recognize. Without one it is `path`. */
const createRecordError = (record: unknown, ...path: PropertyKey[]) =>
  new FileError('invalidField', findRecordDate(record) ?? path.join('.'));

export function validateValue<Output>(
  schema: z.ZodMiniType<Output>,
  value: unknown,
  ...path: (string | number)[]
) {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw createRecordError(value, ...path, ...(result.error.issues[0]?.path ?? []));
}

/** Rejects a repeated id, because saving would replace the first record with the second. */
export function validateList<Output extends { id: string }>(
  schema: z.ZodMiniType<Output>,
  list: unknown[],
  name: string,
) {
  const ids = new Set<string>();
  return mapInBatches(list, (value, index) => {
    const record = validateValue(schema, value, name, index);
    if (ids.has(record.id)) throw createRecordError(record, name, index, 'id');
    ids.add(record.id);
    return record;
  });
}

export async function validatePeriods<
  Output extends Partial<Period> & { id: string; startDate: Day },
>(schema: z.ZodMiniType<Output>, list: unknown[], name: string) {
  const periods = await validateList(schema, list, name);
  const inverted = periods.find(({ startDate, endDate }) => endDate && endDate < startDate);
  if (inverted) throw createRecordError(inverted);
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
