import { mapBatches } from '../../batches';
import {
  selectDayRecords,
  selectDoseByDate,
  selectDosesOnDays,
  selectFirstDay,
  selectRecordsOnDays,
} from '../../db/dayQueries';
import { selectDueDoses } from '../../db/trendQueries';
import { mergeChanges } from '../../diary/change';
import { confirmIntake, removeIntakes, setDoseOutcomes } from '../../diary/intake/confirming';
import { correctTime, getIntakeKey, type StatedTime } from '../../diary/intake/intakeTimes';
import { type IntakeMove, moveIntake } from '../../diary/intake/moveIntake';
import { recordTakenAmount, type TakenTime } from '../../diary/intake/takenAmount';
import type { Dose, Quantity } from '../../diary/model';
import { setDayNote } from '../../diary/notes/dayNote';
import { resolveDay } from '../../diary/plan/resolveDay';
import { addDays, type Day, getEnclosingSpan, getLaterDay } from '../../diary/time/day';
import type { Instant } from '../../diary/time/instant';
import type { AppStore } from '../state';
import { type IntakeAnswers, writeIntakes } from './writeIntakes';

const FIRST_WINDOW_DAY_COUNT = 366;

/**
 * Returns missed doses, newest first. It reads back from yesterday in windows that double in length,
 * and stops after the one that reaches `minCount` doses.
 */
export const readMissed = (store: AppStore, minCount = Infinity) =>
  store.read(async ({ db, now }) => {
    const firstDay = (await selectFirstDay(db)) ?? now.day;
    let missedDoses: Dose[] = [];
    let to = addDays(now.day, -1);
    let dayCount = FIRST_WINDOW_DAY_COUNT;
    while (to >= firstDay && missedDoses.length < minCount) {
      const from = getLaterDay(firstDay, addDays(to, 1 - dayCount));
      const doses = await selectDueDoses(db, { from, to });
      missedDoses = missedDoses.concat(doses.reverse());
      to = addDays(from, -1);
      dayCount *= 2;
    }
    return missedDoses;
  });

export const confirmDose = (
  store: AppStore,
  day: Day,
  at?: StatedTime,
  answers: IntakeAnswers = {},
) =>
  writeIntakes(store, answers, async (context) =>
    confirmIntake(await selectDoseByDate(context.db, day), context, at),
  );

/** Replaces `oldTime`, by default the day's latest time. A null `at` removes it. */
export const editTakenTime = (
  store: AppStore,
  day: Day,
  at: StatedTime | null,
  oldTime?: Instant,
) =>
  store.write(async (context) =>
    correctTime(await selectDoseByDate(context.db, day), at, context, oldTime),
  );

export const undoDoses = (store: AppStore, days: Day[]) =>
  store.write(async ({ db, now }) =>
    removeIntakes(await selectRecordsOnDays(db, days), days, now.day),
  );

export const undoDose = (store: AppStore, day: Day) => undoDoses(store, [day]);

export const saveDoseOutcomes = (
  store: AppStore,
  days: Day[],
  outcome: 'taken' | 'notTaken',
  answers: IntakeAnswers = {},
) =>
  writeIntakes(store, answers, async ({ db, now }) => {
    const doses = await selectDosesOnDays(db, [...days].sort());
    return mergeChanges(await mapBatches(doses, (batch) => setDoseOutcomes(batch, outcome, now)));
  });

export const saveIntakeMove = (store: AppStore, move: IntakeMove) =>
  store.write(async (context) => {
    const records = await selectDayRecords(context.db, getEnclosingSpan([move.from, move.to]));
    return moveIntake(move, records, context);
  });

/** A note that was typed in the dose editor and is not saved yet. A null `text` removes it. */
export type NoteDraft = { date: Day; text: string | null };

export const saveTakenAmount = (
  store: AppStore,
  day: Day,
  taken: Quantity,
  options: IntakeAnswers & TakenTime & { note?: NoteDraft } = {},
) =>
  writeIntakes(store, options, async (context) => {
    const { note } = options;
    const records = await selectDayRecords(context.db, getEnclosingSpan([day, note?.date ?? day]));
    return {
      ...(note && setDayNote(records.notes, note.date, note.text, context)),
      ...recordTakenAmount(day, resolveDay(records, day), taken, options, context),
    };
  });

export const acknowledgeZoneChanges = (store: AppStore) =>
  store.write(({ now, zoneChanges }) => ({
    deviceState: {
      zone: now.zone,
      zoneChanges: zoneChanges.map((change) => ({ ...change, isAcknowledged: true })),
    },
  }));

/** The patient says that `dose` is recorded rightly, although it once lay ahead of the clock. */
export const acknowledgeFutureIntake = (store: AppStore, dose: Dose) =>
  store.write(({ futureIntakeKeys: keys }) => ({
    deviceState: { futureIntakeKeys: keys.filter((key) => key !== getIntakeKey(dose)) },
  }));
