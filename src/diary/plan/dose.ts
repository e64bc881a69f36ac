import type { Change, Dose, Medicine, Quantity, RecordContext } from '../model';
import type { Day } from '../time/day';
import type { Now } from '../time/instant';

/** "none" is a day that holds only a note. */
export type DoseState = 'planned' | 'taken' | 'missed' | 'notTaken' | 'skip' | 'none';

export function getDoseState(dose: Dose, today: Day): DoseState {
  if (dose.outcome !== 'unconfirmed') return dose.outcome;
  if (dose.amount === null) return 'none';
  if (dose.amount === 0) return 'skip';
  return dose.date < today ? 'missed' : 'planned';
}

/** Something was planned or taken, as opposed to no record or a note alone. */
export const hasDose = (dose: Pick<Dose, 'amount' | 'takenAmount'> | undefined): boolean =>
  dose !== undefined && (dose.amount !== null || dose.takenAmount !== null);

/** Planned or Missed. */
export const isDue = (dose: Dose): boolean => dose.outcome === 'unconfirmed' && !!dose.amount;

/** A Skip that no schedule generated, such as a day of a pause. */
export const isManualSkip = ({ amount, scheduleId, outcome }: Dose): boolean =>
  amount === 0 && scheduleId === null && outcome === 'unconfirmed';

/** Unconfirmed, from today on: the patient may yet act on its amount. */
export const isComing = (dose: Dose, today: Day): boolean =>
  dose.outcome === 'unconfirmed' && dose.date >= today;

const quantity = ({ drug, unit, strength }: Medicine, amount: number | null): Quantity | null =>
  amount === null ? null : { drug, unit, strength, amount };

export const getPlannedQuantity = (dose: Dose): Quantity | null => quantity(dose, dose.amount);

/** What was taken where that differs, else what was planned. */
export const getActualQuantity = (dose: Dose): Quantity | null =>
  quantity(dose, dose.takenAmount ?? dose.amount);

const CONTENT_FIELDS = [
  'amount',
  'drug',
  'unit',
  'strength',
  'outcome',
  'takenAt',
  'takenAmount',
  'late',
  'note',
] as const;

/** Compares the fields that the patient sees, ignoring ids and record timestamps. */
export const hasSameContent = (a: Dose, b: Dose): boolean =>
  CONTENT_FIELDS.every((field) => a[field] === b[field]);

export const UNCONFIRMED = {
  outcome: 'unconfirmed',
  takenAt: null,
  takenAmount: null,
  late: false,
} as const satisfies Partial<Dose>;

export function newDose(
  date: Day,
  medicine: Medicine,
  amount: number | null,
  context: RecordContext,
): Dose {
  return {
    id: context.newId(),
    date,
    amount,
    drug: medicine.drug,
    unit: medicine.unit,
    strength: medicine.strength,
    scheduleId: null,
    outcome: 'unconfirmed',
    takenAt: null,
    takenAmount: null,
    late: false,
    note: null,
    createdAt: context.now.instant,
    updatedAt: context.now.instant,
  };
}

export const updated = (dose: Dose, fields: Partial<Dose>, now: Now): Dose => ({
  ...dose,
  ...fields,
  updatedAt: now.instant,
});

/** Takes unconfirmed doses off the plan. A day's note outlives its dose. */
export function unplanDoses(
  doses: readonly Dose[],
  now: Now,
): Required<Pick<Change, 'doses' | 'removedDoses'>> {
  return {
    removedDoses: doses.filter(({ note }) => note === null).map(({ date }) => date),
    doses: doses
      .filter(({ note }) => note !== null)
      .map((dose) => updated(dose, { amount: null, scheduleId: null }, now)),
  };
}
