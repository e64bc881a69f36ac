import type { Medicine, Profile, Quantity, Settings } from '../model';
import { findDrug } from '../tablets/drugs';
import { assertValid } from '../validation';
import { AMOUNT_SCALE, QUARTER_TABLET } from './amount';

/** The largest values that "Highest daily dose" can be raised to. */
export const MAX_AMOUNTS = { tablet: 40 * AMOUNT_SCALE, mg: 2000 * AMOUNT_SCALE };

export type Limits = { highest: number; step: number };

/** `highestTablets` counts tablets of `strength`. */
export type OwnLimits = Pick<Profile, 'highestTablets' | 'highestMg' | 'strength'>;

const convertToMg = (tablets: number, strength: number) =>
  Math.ceil((tablets * strength) / AMOUNT_SCALE);

/** Returns the patient's limit in mg. If one is set in each unit, the lower holds. */
function getOwnMgLimit({ highestTablets, highestMg, strength }: OwnLimits): number | null {
  if (!highestTablets || !strength) return highestMg;
  return Math.min(convertToMg(highestTablets, strength), highestMg ?? MAX_AMOUNTS.mg);
}

/** For both input controls and validation. It does not apply to stored or converted amounts. */
export function getLimits({ drug, unit, strength }: Medicine, ownLimits: OwnLimits): Limits {
  const ownMgLimit = getOwnMgLimit(ownLimits);
  if (unit === 'mg') {
    const { highestMg, stepMg } = findDrug(drug)?.substance ?? { highestMg: 20, stepMg: 0.5 };
    return { highest: ownMgLimit ?? highestMg * AMOUNT_SCALE, step: stepMg * AMOUNT_SCALE };
  }
  const highest =
    ownMgLimit && strength
      ? Math.min(Math.floor((ownMgLimit * AMOUNT_SCALE) / strength), MAX_AMOUNTS.tablet)
      : (ownLimits.highestTablets ?? 4 * AMOUNT_SCALE);
  return { highest, step: QUARTER_TABLET };
}

/** Returns the settings that make `quantity` the highest daily dose. */
export function createLimitSettings(
  { amount, unit, strength }: Quantity,
  ownLimits: OwnLimits,
): Partial<Settings> {
  // With the strength known, a limit in the other unit would still hold.
  const cleared = ownLimits.strength === null ? {} : { highestTablets: null, highestMg: null };
  if (unit === 'mg') return { ...cleared, highestMg: amount };
  if (strength === null || strength === ownLimits.strength)
    return { ...cleared, highestTablets: amount };
  return { ...cleared, highestMg: convertToMg(amount, strength) };
}

export function assertValidAmount(quantity: Quantity, ownLimits: OwnLimits): void {
  assertValid(Number.isInteger(quantity.amount), 'amountInexact');
  assertValid(quantity.amount >= 0, 'amountUnreadable');
  assertValid(quantity.amount <= getLimits(quantity, ownLimits).highest, 'amountOverLimit');
}

/** Returns the next multiple of `limits.step`, or null at a limit. A null `amount` steps down to 0. */
export function stepAmount(
  amount: number | null,
  direction: 1 | -1,
  limits: Limits,
): number | null {
  const { highest, step } = limits;
  if (amount === null && direction < 0) return 0;
  const steps = (amount ?? 0) / step;
  const next = (direction > 0 ? Math.floor(steps) + 1 : Math.ceil(steps) - 1) * step;
  return next < 0 || (direction > 0 && next > highest) ? null : next;
}
