import type { Medicine, Quantity, Unit } from '../model';
import { isSameSubstance } from '../tablets/drugs';

/** One tablet or one milligram, in the ten-thousandths that amounts are stored in. */
export const AMOUNT_SCALE = 10_000;
export const QUARTER_TABLET = AMOUNT_SCALE / 4;

/** An unscaled number with its unit, for formatting. */
export type Measure = { value: number; unit: Unit };

export type AmountProblem = 'amountUnreadable' | 'amountAmbiguous' | 'amountInexact';

/** Indexed by eighths. */
export const FRACTION_GLYPHS = ['', '⅛', '¼', '⅜', '½', '⅝', '¾', '⅞'];

const DECIMAL = /^(\d{0,5})(?:[.,](\d+))?$/;
const FRACTION = /^(?:(\d{1,3})?\s*([⅛¼⅜½⅝¾⅞])|(?:(\d{1,3})\s+)?([1357])\s*[/⁄]\s*([248]))$/;
const THOUSANDS = /^[1-9]\d{0,2}[.,]\d\d0$/;

/** Parses "5", "0,75", ".5", "1/2", "1 1/2" or "1½" without rounding. */
export function parseAmount(input: string): number | AmountProblem {
  const text = input.trim();
  const decimal = text === '' ? null : DECIMAL.exec(text);
  if (decimal) {
    if (THOUSANDS.test(text)) return 'amountAmbiguous';
    return toExactAmount(Number(`${decimal[1]}.${decimal[2] ?? 0}`)) ?? 'amountInexact';
  }
  const fraction = FRACTION.exec(text);
  if (!fraction) return 'amountUnreadable';
  const [, wholeBeforeGlyph, glyph, whole, numerator, denominator] = fraction;
  const part = glyph ? FRACTION_GLYPHS.indexOf(glyph) / 8 : Number(numerator) / Number(denominator);
  // "5/4" is more likely two alternating doses than a fraction.
  return part < 1
    ? (Number(wholeBeforeGlyph ?? whole ?? 0) + part) * AMOUNT_SCALE
    : 'amountUnreadable';
}

/** Scales `value` by `AMOUNT_SCALE`. Returns null if that would round it. */
export function toExactAmount(value: number): number | null {
  const amount = Math.round(value * AMOUNT_SCALE);
  return amount / AMOUNT_SCALE === value ? amount : null;
}

// A product of two stored values is an integer at this scale, so sums stay exact.
const PRODUCT_SCALE = AMOUNT_SCALE * AMOUNT_SCALE;

function getScaledMg(amount: number, { unit, strength }: Medicine): number | null {
  if (unit === 'mg') return amount * AMOUNT_SCALE;
  return strength === null ? null : amount * strength;
}

/** Returns unscaled milligrams, or null for tablets of unknown strength. */
export function getMilligrams(amount: number, medicine: Medicine): number | null {
  const scaledMg = getScaledMg(amount, medicine);
  return scaledMg === null ? null : scaledMg / PRODUCT_SCALE;
}

/** For ordering comparable quantities: mg where known, else the stored tablet count. */
export const getMagnitude = (quantity: Quantity): number =>
  getMilligrams(quantity.amount, quantity) ?? quantity.amount;

/** In mg where known, else in tablets. Null for different drugs, or a mix of the two. */
export function sumQuantities(quantities: readonly Quantity[]): Measure | null {
  const first = quantities.find(({ amount }) => amount > 0) ?? quantities[0];
  if (!first) return null;
  const isInMg = getScaledMg(0, first) !== null;
  let sum = 0;
  for (const quantity of quantities) {
    if (quantity.amount === 0) continue;
    if (!isComparable(quantity, first)) return null;
    sum += getScaledMg(quantity.amount, quantity) ?? quantity.amount * AMOUNT_SCALE;
  }
  return { value: sum / PRODUCT_SCALE, unit: isInMg ? 'mg' : 'tablet' };
}

/** True if amounts of `a` and `b` can be summed or drawn on one scale. */
export const isComparable = (a: Medicine, b: Medicine): boolean =>
  (getScaledMg(0, a) === null) === (getScaledMg(0, b) === null) && isSameSubstance(a.drug, b.drug);

export const getMedicine = ({ drug, unit, strength }: Medicine): Medicine => ({
  drug,
  unit,
  strength,
});

export const hasSameTablets = (a: Medicine, b: Medicine): boolean =>
  a.strength === b.strength && isSameSubstance(a.drug, b.drug);

/** True if amounts planned in `planned` can be taken from `current`. Amounts in mg suit any strength. */
export const isUsableWith = (planned: Medicine, current: Medicine): boolean =>
  isSameSubstance(planned.drug, current.drug) &&
  (planned.unit === 'mg' || planned.strength === current.strength);

/** True also for one 5 mg tablet and 5 mg. */
export function isSameQuantity(a: Quantity, b: Quantity): boolean {
  if (a.amount === 0 || b.amount === 0) return a.amount === b.amount;
  const mg = getScaledMg(a.amount, a);
  return (
    isSameSubstance(a.drug, b.drug) &&
    mg === getScaledMg(b.amount, b) &&
    (mg !== null || a.amount === b.amount)
  );
}
