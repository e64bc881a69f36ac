import type { Limits } from './limits';

const sortAscending = (amounts: number[]) => amounts.sort((a, b) => a - b);

/** Returns the lowest multiples of the step, up to the limit and at most `maxCount`. */
export const listStepAmounts = ({ step, highest }: Limits, maxCount: number): number[] =>
  Array.from(
    { length: Math.min(Math.floor(highest / step), maxCount) },
    (_, index) => (index + 1) * step,
  );

/**
 * Returns at most `keyCount` amounts for a keypad: `usedAmounts` first, then the lowest steps.
 * `usedAmounts` is in order of priority, which decides if they do not all fit.
 */
export function listKeyAmounts(usedAmounts: readonly number[], limits: Limits, keyCount: number) {
  const usedKeys = [...new Set(usedAmounts)]
    .filter((amount) => amount > 0 && amount <= limits.highest)
    .slice(0, keyCount);
  const amounts = new Set([...sortAscending(usedKeys), ...listStepAmounts(limits, keyCount)]);
  return [...amounts].slice(0, keyCount);
}
