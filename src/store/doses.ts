import * as query from '../db/queries';
import { confirm, correctTime, settle, unconfirmDose } from '../diary/confirming';
import { type Day, earlier, later, monthOf } from '../diary/day';
import { type DoseEdit, doseQuestions, editDose, type EditedDays } from '../diary/doseEdit';
import type { Quantity } from '../diary/model';
import { refuseFarDay } from '../diary/refusal';
import { covers } from '../diary/schedule';
import { recordTakenAmount } from '../diary/takenAmount';
import type { WallTime } from '../diary/time';
import { generateThrough, keepAheadOf } from './planAhead';
import type { AppStore, Turn } from './state';

/** How many unconfirmed days are reviewed at once. Older ones follow when these are marked. */
const REVIEWED_AT_ONCE = 120;

/** A day's record. Plans are generated that far first, or a later extension would undo an edit. */
async function plannedDoseOn(turn: Turn, day: Day) {
  await generateThrough(turn, day);
  return query.doseOn(turn.db, day);
}

export const readDay = (store: AppStore, day: Day) =>
  store.read(async (turn) => ({ dose: await plannedDoseOn(turn, day) }));

export const readMonth = (store: AppStore, day: Day) =>
  store.read(async (turn) => {
    const month = monthOf(day);
    await keepAheadOf(turn, month.to);
    return { month, doses: await query.dosesIn(turn.db, month) };
  });

export const readMissed = (store: AppStore) =>
  store.read(({ db, now }) => query.missedDoses(db, now.day, REVIEWED_AT_ONCE));

export const confirmDose = (store: AppStore, day: Day, at?: WallTime) =>
  store.write(async ({ db, now }) => confirm(await query.doseOn(db, day), now, at));

export const editTakenTime = (store: AppStore, day: Day, at: WallTime) =>
  store.write(async ({ db, now }) => correctTime(await query.doseOn(db, day), at, now));

export const undoDose = (store: AppStore, day: Day) =>
  store.write(async (turn) => {
    const schedules = await query.schedulesReaching(turn.db, day);
    const coveringSchedules = schedules.filter((schedule) => covers(schedule, day));
    return unconfirmDose(await query.doseOn(turn.db, day), coveringSchedules, turn);
  });

export const settleDoses = (store: AppStore, days: Day[], outcome: 'taken' | 'notTaken') =>
  store.write(async ({ db, now }) => {
    const span = { from: days.reduce(earlier, now.day), to: days.reduce(later, now.day) };
    const chosen = new Set(days);
    const doses = (await query.dosesIn(db, span)).filter(({ date }) => chosen.has(date));
    return settle(doses, outcome, now);
  });

async function editedDays(turn: Turn, { from, date }: DoseEdit): Promise<EditedDays> {
  if (from !== date) refuseFarDay(date, turn.now.day);
  return {
    original: from === null ? undefined : await plannedDoseOn(turn, from),
    occupant: from === date ? undefined : await plannedDoseOn(turn, date),
  };
}

/** Refuses now what saving would refuse, so that no question is asked in vain. */
export const reviewDoseEdit = (store: AppStore, edit: DoseEdit) =>
  store.read(async (turn) => {
    const days = await editedDays(turn, edit);
    editDose(edit, days, turn);
    return { occupant: days.occupant, questions: doseQuestions(edit, days, turn.now.day) };
  });

export const saveDose = (store: AppStore, edit: DoseEdit) =>
  store.write(async (turn) => editDose(edit, await editedDays(turn, edit), turn));

export const deleteDose = (store: AppStore, day: Day) =>
  store.write(async (turn) => ((await plannedDoseOn(turn, day)) ? { removedDoses: [day] } : {}));

export const saveTakenAmount = (
  store: AppStore,
  day: Day,
  taken: Quantity,
  { isJustTaken = false } = {},
) =>
  store.write(async (turn) =>
    recordTakenAmount(day, await plannedDoseOn(turn, day), taken, isJustTaken, turn),
  );
