import { QUARTER, WHOLE } from './amount';
import { findDrug } from './drugs';
import type { Medicine, Quantity, Settings } from './model';
import { refuseUnless } from './refusal';

/** The largest values that "Highest daily dose" can be raised to. */
export const MAX_AMOUNTS = { tablet: 40 * WHOLE, mg: 2000 * WHOLE };

export type Limits = { highest: number; step: number };

export type OwnLimits = Pick<Settings, 'highestTablets' | 'highestMg'>;

/** Feeds both the steppers and the checks. Stored and converted amounts are not held to it. */
export function limitsFor({ drug, unit }: Pick<Medicine, 'drug' | 'unit'>, own: OwnLimits): Limits {
  if (unit === 'tablet') return { highest: own.highestTablets ?? 4 * WHOLE, step: QUARTER };
  const { highestMg, stepMg } = findDrug(drug)?.substance ?? { highestMg: 20, stepMg: 0.5 };
  return { highest: own.highestMg ?? highestMg * WHOLE, step: stepMg * WHOLE };
}

export function refuseBadAmount(quantity: Quantity, own: OwnLimits): void {
  refuseUnless(Number.isInteger(quantity.amount), 'amountInexact');
  refuseUnless(quantity.amount >= 0, 'amountUnreadable');
  refuseUnless(quantity.amount <= limitsFor(quantity, own).highest, 'amountOverLimit');
}

/** The next amount on the step, or null where there is none. An empty field steps down to Skip. */
export function stepped(amount: number | null, direction: 1 | -1, limits: Limits): number | null {
  const { highest, step } = limits;
  if (amount === null && direction < 0) return 0;
  const steps = (amount ?? 0) / step;
  const next = (direction > 0 ? Math.floor(steps) + 1 : Math.ceil(steps) - 1) * step;
  return next < 0 || (direction > 0 && next > highest) ? null : next;
}
