import { isSameQuantity, sumQuantities, toExactAmount } from '../../../diary/amounts/amount';
import { getLimits } from '../../../diary/amounts/limits';
import { toTimeFields } from '../../../diary/intake/intakeTimes';
import type { Quantity } from '../../../diary/model';
import { hasDose } from '../../../diary/plan/dose';
import type { ImportedDose, SkippedRow } from '../types';
import type { RowContext } from './dateRows';
import type { DayPart } from './rowEntries';

type MergeProblem = Extract<SkippedRow['reason'], 'conflictingDoses' | 'amountOverLimit'>;

const getQuantity = (dose: ImportedDose): Quantity => ({
  ...dose,
  amount: dose.takenAmount ?? dose.amount ?? 0,
});

/** False for a note alone. A forgotten dose may have no amount. */
export const isDosePart = ({ dose }: DayPart): boolean =>
  hasDose(dose) || dose.outcome === 'notTaken';

const getName = ({ datedRow }: DayPart) => datedRow.fields.drug;

/** Rows with equal amounts but different times or notes may be two intakes. */
const isSameDose = (a: ImportedDose, b: ImportedDose): boolean =>
  isSameQuantity(getQuantity(a), getQuantity(b)) &&
  a.outcome === b.outcome &&
  a.takenAt === b.takenAt &&
  (!a.note || !b.note || a.note === b.note);

/** Overlapping exports repeat rows. */
function removeRepeats(parts: DayPart[]): DayPart[] {
  const getKey = ({ datedRow }: DayPart) =>
    JSON.stringify([datedRow.dateCell, datedRow.takenAtCell, datedRow.fields]);
  return [...new Map(parts.map((part) => [getKey(part), part])).values()];
}

/** Keeps the unit if all of `quantities` are of one tablet or all in mg, and otherwise gives mg. */
function addQuantities(
  first: Quantity,
  quantities: Quantity[],
  isOneName: boolean,
): Quantity | null {
  const total = sumQuantities(quantities);
  // Tablets of unknown strength under two names may be two strengths.
  if (!total || (total.unit === 'tablet' && !isOneName)) return null;
  if (quantities.every(({ unit, strength }) => unit === first.unit && strength === first.strength))
    return { ...first, amount: quantities.reduce((sum, { amount }) => sum + amount, 0) };
  const amount = toExactAmount(total.value);
  return amount === null ? null : { ...first, unit: 'mg', strength: null, amount };
}

/** Adds up a day's rows in an app's log, which has a row for each tablet strength and reminder. */
function sumParts(
  first: ImportedDose,
  parts: DayPart[],
  { profile }: RowContext,
): ImportedDose | MergeProblem {
  const doses = parts.map(({ dose }) => dose);
  const nameCount = new Set(parts.map(getName)).size;
  // A second unanswered row under one name may be a stock warning.
  if (first.outcome !== 'taken' && nameCount < parts.length) return 'conflictingDoses';
  const total = addQuantities(getQuantity(first), doses.map(getQuantity), nameCount === 1);
  if (!total) return 'conflictingDoses';
  if (total.amount > getLimits(total, profile).highest) return 'amountOverLimit';
  return {
    ...first,
    ...total,
    takenAmount: null,
    outcome: doses.every(({ outcome }) => outcome === first.outcome)
      ? first.outcome
      : 'unconfirmed',
    ...toTimeFields(doses.flatMap(({ takenAt }) => takenAt ?? [])),
    late: doses.some(({ late }) => late),
  };
}

/** Reduces the rows of one day to one dose, or returns why they cannot be. */
export function mergeDay(
  parts: [DayPart, ...DayPart[]],
  context: RowContext,
): { dose: ImportedDose; isSum: boolean } | MergeProblem {
  const note = [...new Set(parts.map(({ dose }) => dose.note))].filter(Boolean).join('; ') || null;
  const doseParts = removeRepeats(parts.filter(isDosePart));
  const first = (doseParts[0] ?? parts[0]).dose;
  if (context.layout.origin === 'appLog' && doseParts.length > 1) {
    const sum = sumParts(first, doseParts, context);
    return typeof sum === 'string' ? sum : { dose: { ...sum, note }, isSum: true };
  }
  const isConsistent = doseParts.every(({ dose }) => isSameDose(dose, first));
  return isConsistent ? { dose: { ...first, note }, isSum: false } : 'conflictingDoses';
}
