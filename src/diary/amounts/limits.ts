import type { Medicine, Quantity, Settings } from '../model';
import { findDrug } from '../tablets/drugs';
import { assertValid } from '../validation';
import { AMOUNT_SCALE, QUARTER } from './amount';

/** The largest values that "Highest daily dose" can be raised to. */
export const MAX_AMOUNTS = { tablet: 40 * AMOUNT_SCALE, mg: 2000 * AMOUNT_SCALE };

export type Limits = { highest: number; step: number };

export type OwnLimits = Pick<Settings, 'highestTablets' | 'highestMg'>;

/** Feeds both the steppers and the checks. Stored and converted amounts are not held to it. */
export function getLimits({ drug, unit }: Pick<Medicine, 'drug' | 'unit'>, own: OwnLimits): Limits {
  if (unit === 'tablet') return { highest: own.highestTablets ?? 4 * AMOUNT_SCALE, step: QUARTER };
  const { highestMg, stepMg } = findDrug(drug)?.substance ?? { highestMg: 20, stepMg: 0.5 };
  return { highest: own.highestMg ?? highestMg * AMOUNT_SCALE, step: stepMg * AMOUNT_SCALE };
}

export function assertValidAmount(quantity: Quantity, own: OwnLimits): void {
  assertValid(Number.isInteger(quantity.amount), 'amountInexact');
  assertValid(quantity.amount >= 0, 'amountUnreadable');
  assertValid(quantity.amount <= getLimits(quantity, own).highest, 'amountOverLimit');
}

/** The next amount on the step, or null where there is none. An empty field steps down to Skip. */
export function stepped(amount: number | null, direction: 1 | -1, limits: Limits): number | null {
  const { highest, step } = limits;
  if (amount === null && direction < 0) return 0;
  const steps = (amount ?? 0) / step;
  const next = (direction > 0 ? Math.floor(steps) + 1 : Math.ceil(steps) - 1) * step;
  return next < 0 || (direction > 0 && next > highest) ? null : next;
}
