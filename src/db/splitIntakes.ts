import type { Intake } from '../diary/model';
import { MIN_DAY } from '../diary/time/day';

const DAILY_COLUMNS = ['id', 'date', 'amount', 'takenAt'];

/** Each of these has one value in all of `similarIntakes`. */
export const SHARED_INTAKE_COLUMNS = [
  'createdAt',
  'updatedAt',
  'drug',
  'unit',
  'strength',
  'scheduleId',
  'outcome',
  'earlierTimes',
  'takenAmount',
  'late',
];

/** An answered `Dose` is an `Intake` too, but has fields that are not columns. */
export const INTAKE_COLUMNS = [...DAILY_COLUMNS, ...SHARED_INTAKE_COLUMNS];

/** A loop over `SHARED_INTAKE_COLUMNS` costs three times as much. */
const isSimilar = (a: Intake, b: Intake): boolean =>
  a.createdAt === b.createdAt &&
  a.updatedAt === b.updatedAt &&
  a.drug === b.drug &&
  a.unit === b.unit &&
  a.strength === b.strength &&
  a.scheduleId === b.scheduleId &&
  a.outcome === b.outcome &&
  a.earlierTimes === b.earlierTimes &&
  a.takenAmount === b.takenAmount &&
  a.late === b.late;

/**
 * Separates the exceptions of an imported history, such as late doses, so that the rest binds few
 * values per row. `similarIntakes` is sorted by date, and must be saved first: of two intakes for
 * one date, the second is in `otherIntakes`.
 */
export function splitIntakes(intakes: readonly Intake[]) {
  const similarIntakes: Intake[] = [];
  const otherIntakes: Intake[] = [];
  const firstIntake = intakes[0] as Intake;
  let latestDate = MIN_DAY;
  intakes.forEach((intake) => {
    const isInOrder = intake.date > latestDate;
    if (isInOrder) latestDate = intake.date;
    if (isInOrder && isSimilar(intake, firstIntake)) similarIntakes.push(intake);
    else otherIntakes.push(intake);
  });
  return { similarIntakes, otherIntakes };
}
