import type { DayOverride, Dose, Intake, Medicine, Quantity, RecordContext } from '../model';
import type { Day } from '../time/day';
import type { Instant, Now } from '../time/instant';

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
export const isDue = (dose: DoseFields): boolean => dose.outcome === 'unconfirmed' && !!dose.amount;

/** A day of a pause, or a Skip entered by hand. */
export const isManualSkip = (dose: Dose | undefined): boolean =>
  dose?.amount === 0 && (dose.source === 'pause' || dose.source === 'override');

/** Unconfirmed, from today on: the patient may yet act on its amount. */
export const isUpcoming = (dose: Dose, today: Day): boolean =>
  dose.outcome === 'unconfirmed' && dose.date >= today;

const toQuantity = ({ drug, unit, strength }: Medicine, amount: number | null): Quantity | null =>
  amount === null ? null : { drug, unit, strength, amount };

export const getPlannedQuantity = (dose: Dose | DayOverride): Quantity | null =>
  toQuantity(dose, dose.amount);

/** What was taken where that differs, else what was planned. */
export const getActualQuantity = (dose: Dose): Quantity | null =>
  toQuantity(dose, dose.takenAmount ?? dose.amount);

/** Oldest first. */
export const listIntakeTimes = ({
  takenAt,
  earlierTimes,
}: Pick<Intake, 'takenAt' | 'earlierTimes'>): Instant[] =>
  takenAt ? [...(earlierTimes ?? []), takenAt] : [];

/** A dose as a file or a format 1 database holds it. */
export type DoseFields = Omit<Dose, 'source'>;

type DoseContent = Omit<DoseFields, 'note'> & Partial<Pick<Dose, 'note'>>;

/** Compares the fields that the patient sees, ignoring ids and record timestamps. */
export const hasSameContent = (a: DoseContent, b: DoseContent): boolean =>
  a.amount === b.amount &&
  a.drug === b.drug &&
  a.unit === b.unit &&
  a.strength === b.strength &&
  a.outcome === b.outcome &&
  a.takenAt === b.takenAt &&
  a.takenAmount === b.takenAmount &&
  a.late === b.late &&
  a.note === b.note &&
  a.earlierTimes?.join() === b.earlierTimes?.join();

export const UNCONFIRMED = {
  outcome: 'unconfirmed',
  takenAt: null,
  earlierTimes: null,
  takenAmount: null,
  late: false,
} as const satisfies Partial<Dose>;

export function createDose(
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
    source: 'override',
    outcome: 'unconfirmed',
    takenAt: null,
    earlierTimes: null,
    takenAmount: null,
    late: false,
    note: null,
    createdAt: context.now.instant,
    updatedAt: context.now.instant,
  };
}

export const updateDose = (dose: Dose, fields: Partial<Dose>, now: Now): Dose => ({
  ...dose,
  ...fields,
  updatedAt: now.instant,
});

export function toIntake(dose: Omit<DoseFields, 'note'>): Intake {
  if (dose.outcome === 'unconfirmed') throw new Error(`dose ${dose.date} has no outcome`);
  return {
    id: dose.id,
    date: dose.date,
    amount: dose.amount,
    drug: dose.drug,
    unit: dose.unit,
    strength: dose.strength,
    scheduleId: dose.scheduleId,
    outcome: dose.outcome,
    takenAt: dose.takenAt,
    earlierTimes: dose.earlierTimes,
    takenAmount: dose.takenAmount,
    late: dose.late,
    createdAt: dose.createdAt,
    updatedAt: dose.updatedAt,
  };
}

export function toOverride(dose: DayOverride): DayOverride {
  const { id, date, amount, drug, unit, strength, createdAt, updatedAt } = dose;
  return { id, date, amount, drug, unit, strength, createdAt, updatedAt };
}

/**
 * True for a past answered dose that no schedule gave. Imported history stores such a day as an
 * intake alone, which halves its rows, and undoing the intake creates the override.
 */
export const hasImplicitOverride = (dose: Omit<DoseFields, 'note'>, today: Day): boolean =>
  dose.outcome !== 'unconfirmed' && dose.scheduleId === null && !!dose.amount && dose.date < today;
