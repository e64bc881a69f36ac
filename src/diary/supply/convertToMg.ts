import { AMOUNT_SCALE } from '../amounts/amount';
import { MAX_AMOUNTS } from '../amounts/limits';
import type { Change, DayRecords, Medicine } from '../model';
import { updateSchedulesFrom } from '../plan/schedule';
import type { Day } from '../time/day';

const toStoredMg = (amount: number, { strength }: Medicine) =>
  (amount * (strength ?? 0)) / AMOUNT_SCALE;

/** A record that fails this stays in tablets, and is converted only for display. */
const isConvertible = (medicine: Medicine, amounts: readonly number[]) =>
  medicine.unit === 'tablet' &&
  medicine.strength !== null &&
  amounts
    .map((amount) => toStoredMg(amount, medicine))
    .every((mg) => Number.isInteger(mg) && mg <= MAX_AMOUNTS.mg);

/** Stores the amounts planned from `today` on in mg. Every day keeps exactly its quantity. */
export function convertPlanToMg({ schedules, overrides }: DayRecords, today: Day): Change {
  const convertible = schedules.filter((schedule) => isConvertible(schedule, schedule.cycle));
  return {
    ...updateSchedulesFrom(convertible, today, (schedule) => ({
      unit: 'mg',
      cycle: schedule.cycle.map((amount) => toStoredMg(amount, schedule)),
    })),
    overrides: overrides.flatMap((override) => {
      const { date, amount } = override;
      if (date < today || !amount || !isConvertible(override, [amount])) return [];
      return { ...override, unit: 'mg', amount: toStoredMg(amount, override) };
    }),
  };
}
