import { deriveId } from '../ids';
import type { DayOverride, DayRecords, Dose, Intake, Medicine } from '../model';
import { indexDayNotes, isDayNote } from '../notes/dayNote';
import {
  addDays,
  type Day,
  getEarlierDay,
  getLaterDay,
  indexByDate,
  listDays,
  MAX_DAY,
  type Span,
} from '../time/day';
import { findCoveringPeriod } from '../time/period';
import { isDue } from './dose';
import { getCycleAmount, MAX_CYCLE_LENGTH } from './schedule';

/** A day with only a note has no amount, so nothing reads its medicine. */
const NO_MEDICINE: Medicine = { drug: '', unit: 'mg', strength: null };

type SourceRecord = Medicine &
  Pick<DayOverride, 'id' | 'createdAt'> &
  Partial<Pick<DayOverride, 'updatedAt'>>;

function createUnconfirmedDose(
  source: Dose['source'],
  record: SourceRecord,
  { date, amount, note }: Pick<Dose, 'date' | 'amount' | 'note'>,
): Dose {
  return {
    id: source === 'override' ? record.id : deriveId(record.id, date),
    date,
    amount,
    drug: record.drug,
    unit: record.unit,
    strength: record.strength,
    scheduleId: source === 'schedule' ? record.id : null,
    outcome: 'unconfirmed',
    takenAt: null,
    earlierTimes: null,
    takenAmount: null,
    late: false,
    createdAt: record.createdAt,
    updatedAt: record.updatedAt ?? record.createdAt,
    source,
    note,
  };
}

/** Spreading `intake` would cost several times more, and this runs for each day of a history. */
const createAnsweredDose = (intake: Intake, note: string | null): Dose => ({
  id: intake.id,
  date: intake.date,
  amount: intake.amount,
  drug: intake.drug,
  unit: intake.unit,
  strength: intake.strength,
  scheduleId: intake.scheduleId,
  outcome: intake.outcome,
  takenAt: intake.takenAt,
  earlierTimes: intake.earlierTimes,
  takenAmount: intake.takenAmount,
  late: intake.late,
  createdAt: intake.createdAt,
  updatedAt: intake.updatedAt,
  source: 'intake',
  note,
});

/** Returns `resolveDay` for `records`, indexed once for many days. */
export function createDayResolver(records: DayRecords): (day: Day) => Dose | undefined {
  const intakes = indexByDate(records.intakes);
  const overrides = indexByDate(records.overrides);
  const noteTexts = indexDayNotes(records.notes);
  const notes = new Map(records.notes.filter(isDayNote).map((note) => [note.startDate, note]));

  return (date) => {
    const note = noteTexts.get(date) ?? null;
    const intake = intakes.get(date);
    if (intake) return createAnsweredDose(intake, note);

    const pause = findCoveringPeriod(records.pauses, date);
    if (pause) return createUnconfirmedDose('pause', pause, { date, amount: 0, note });

    const override = overrides.get(date);
    if (override && override.amount !== null) {
      return createUnconfirmedDose('override', override, { date, amount: override.amount, note });
    }

    const schedule = override ? undefined : findCoveringPeriod(records.schedules, date);
    if (schedule) {
      const amount = getCycleAmount(schedule, date);
      return createUnconfirmedDose('schedule', schedule, { date, amount, note });
    }

    const noteRecord = notes.get(date);
    return (
      noteRecord &&
      createUnconfirmedDose('note', { ...NO_MEDICINE, ...noteRecord }, { date, amount: null, note })
    );
  };
}

export type PlanRecords = Omit<DayRecords, 'intakes' | 'notes'>;

/** `createDayResolver` for days that have no intake. The doses have no notes. */
export const createPlanResolver = (records: PlanRecords) =>
  createDayResolver({ ...records, intakes: [], notes: [] });

/** `createDayResolver` for the days from `firstDay` on. It does not index the intakes before that. */
export function createDayResolverFrom(records: DayRecords, firstDay: Day) {
  const startIndex = records.intakes.findLastIndex(({ date }) => date < firstDay) + 1;
  return createDayResolver({ ...records, intakes: records.intakes.slice(startIndex) });
}

/**
 * The one answer for a day: the first of its intake, pause, override and schedule. Returns
 * undefined for a day with neither a dose nor a note of its own.
 */
export const resolveDay = (records: DayRecords, day: Day): Dose | undefined =>
  createDayResolver(records)(day);

/** Returns `MAX_DAY` if there is no record. */
export function getFirstRecordDate({
  intakes,
  pauses,
  overrides,
  schedules,
  notes,
}: DayRecords): Day {
  return [
    intakes[0]?.date,
    overrides[0]?.date,
    pauses[0]?.startDate,
    schedules[0]?.startDate,
    notes[0]?.startDate,
  ].reduce<Day>((firstDate, date) => getEarlierDay(firstDate, date ?? MAX_DAY), MAX_DAY);
}

/** Returns the days of `span` from the first of `records` on. `span.from` may be `MIN_DAY`. */
export const listRecordDays = (records: DayRecords, { from, to }: Span): Day[] =>
  listDays({ from: getLaterDay(from, getFirstRecordDate(records)), to });

/** Returns the days of `span` that have a dose or a note. `span.from` may be `MIN_DAY`. */
export function resolveSpan(records: DayRecords, span: Span): Dose[] {
  return listRecordDays(records, span)
    .map(createDayResolver(records))
    .filter((dose) => dose !== undefined);
}

/** `records` must hold everything after `afterDay`. */
export function findNextDueDose(records: DayRecords, afterDay: Day): Dose | undefined {
  const resolveDose = createDayResolverFrom(records, afterDay);
  const lastBoundary = [
    ...[...records.schedules, ...records.pauses].map(
      (period) => period.endDate ?? period.startDate,
    ),
    ...[...records.intakes.slice(-1), ...records.overrides.slice(-1)].map(({ date }) => date),
  ].reduce(getLaterDay, afterDay);
  // Beyond the last boundary the days only repeat, so one more cycle settles it.
  const lastDay = addDays(lastBoundary, MAX_CYCLE_LENGTH);
  for (let day = addDays(afterDay, 1); day <= lastDay; day = addDays(day, 1)) {
    const dose = resolveDose(day);
    if (dose && isDue(dose)) return dose;
  }
  return undefined;
}
