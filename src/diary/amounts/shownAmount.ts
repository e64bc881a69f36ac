import type { Dose, Medicine, Quantity } from '../model';
import { getActualQuantity, getPlannedQuantity, isUpcoming } from '../plan/dose';
import { isSameSubstance } from '../tablets/drugs';
import type { Day } from '../time/day';
import {
  AMOUNT_SCALE,
  getMedicine,
  getMilligrams,
  hasSameTablets,
  type Measure,
  sumQuantities,
  toExactAmount,
} from './amount';

/** `isFormerTablets` marks a count of tablets that the patient no longer has, and whose mg are unknown. */
export type ShownMeasure = Measure & { isFormerTablets?: boolean };

/** A stored amount, converted for display with the current drug, unit and strength. */
export type ShownAmount = ShownMeasure & {
  /** Goes beneath a tablet count. */
  mg: number | null;
  /** Goes beneath the mg of a dose that was entered in tablets of another strength or drug. */
  formerTablets: { count: number; strengthMg: number } | null;
  formerDrug: string | null;
  /** Still to take, but planned for another medicine: no figure of it is safe to show. */
  outdated: boolean;
};

/** Only the tablets now in the patient's box are counted as tablets. Others read in mg. */
function getMeasure(quantity: Quantity, current: Medicine): Measure {
  const { amount, unit, strength } = quantity;
  const mg = getMilligrams(amount, quantity);
  if (mg === null) return { value: amount / AMOUNT_SCALE, unit };
  if (current.unit === 'tablet' && strength !== null && hasSameTablets(quantity, current)) {
    if (unit === 'tablet') return { value: amount / AMOUNT_SCALE, unit };
    if ((amount * 4) % strength === 0) return { value: amount / strength, unit: 'tablet' };
  }
  return { value: mg, unit: 'mg' };
}

export function showQuantity(quantity: Quantity, current: Medicine): ShownAmount {
  const { amount, strength, drug } = quantity;
  const { value, unit } = getMeasure(quantity, current);
  const inFormerTablets = quantity.unit === 'tablet' && !hasSameTablets(quantity, current);
  return {
    value,
    unit,
    mg: unit === 'tablet' ? getMilligrams(amount, quantity) : null,
    isFormerTablets: inFormerTablets && strength === null && amount > 0,
    formerTablets:
      inFormerTablets && strength !== null
        ? { count: amount / AMOUNT_SCALE, strengthMg: strength / AMOUNT_SCALE }
        : null,
    formerDrug: isSameSubstance(drug, current.drug) ? null : drug,
    outdated: false,
  };
}

/** `sumQuantities`, marked if it counts former tablets. */
export function showTotal(quantities: readonly Quantity[], current: Medicine): ShownMeasure | null {
  const total = sumQuantities(quantities);
  if (total?.unit !== 'tablet') return total;
  const isFormerTablets = quantities.some(
    (quantity) => quantity.amount > 0 && !hasSameTablets(quantity, current),
  );
  return { ...total, isFormerTablets };
}

/**
 * For an amount that is still to be taken. A change of medicine clears those of the former one,
 * but an undo, an import or a date that goes back can make one upcoming again.
 */
export function showUpcomingQuantity(quantity: Quantity, current: Medicine): ShownAmount {
  const shown = showQuantity(quantity, current);
  if (quantity.amount === 0 || hasSameTablets(quantity, current)) return shown;
  const outdated = shown.unit === 'tablet' || shown.formerDrug !== null;
  return { ...shown, formerTablets: null, outdated };
}

/** What was taken, else what is planned. Null for a note alone. */
export function showDose(dose: Dose, current: Medicine, today: Day): ShownAmount | null {
  const quantity = getActualQuantity(dose);
  return (
    quantity && (isUpcoming(dose, today) ? showUpcomingQuantity : showQuantity)(quantity, current)
  );
}

/** Returns `quantity` as a stored amount in `medicine.unit`, or null if it has no exact one. */
export function convertAmount(quantity: Quantity, medicine: Medicine): number | null {
  const { value, unit } = getMeasure(quantity, medicine);
  return value === 0 || unit === medicine.unit ? toExactAmount(value) : null;
}

/** Returns the planned amount of `dose`, with the medicine and unit that its editor uses. */
export function getEditableAmount(dose: Dose | undefined, current: Medicine, today: Day) {
  const planned = dose && getPlannedQuantity(dose);
  const shown = dose && showDose(dose, current, today);
  const asStored = dose && { medicine: getMedicine(dose), amount: dose.amount };
  // Planned and taken amounts share one unit.
  if (asStored && dose.takenAmount !== null) return asStored;
  if (!asStored || !planned || !shown || shown.outdated || planned.amount === 0) {
    return { medicine: getMedicine(current), amount: planned?.amount === 0 ? 0 : null };
  }
  const medicine = { ...getMedicine(isUpcoming(dose, today) ? current : dose), unit: shown.unit };
  const amount = convertAmount(planned, medicine);
  return amount === null ? asStored : { medicine, amount };
}
