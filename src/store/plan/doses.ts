import * as query from '../../db/queries';
import {
  confirm,
  correctTime,
  setDoseOutcomes,
  unconfirmDose,
} from '../../diary/intake/confirming';
import { recordTakenAmount } from '../../diary/intake/takenAmount';
import type { Quantity } from '../../diary/model';
import { type DoseEdit, doseQuestions, editDose, type EditedDays } from '../../diary/plan/doseEdit';
import { covers } from '../../diary/plan/schedule';
import { type Day, earlier, later, monthOf } from '../../diary/time/day';
import type { WallTime } from '../../diary/time/instant';
import { assertSupportedDay } from '../../diary/validation';
import { generateThrough, keepAheadOf } from '../planAhead';
import type { ActionContext, AppStore } from '../state';

/** How many unconfirmed days are reviewed at once. Older ones follow when these are marked. */
const REVIEWED_AT_ONCE = 120;

/** A day's record. Plans are generated that far first, or a later extension would undo an edit. */
async function plannedDoseOn(context: ActionContext, day: Day) {
  await generateThrough(context, day);
  return query.selectDoseByDate(context.db, day);
}

export const readDay = (store: AppStore, day: Day) =>
  store.read(async (context) => ({ dose: await plannedDoseOn(context, day) }));

export const readMonth = (store: AppStore, day: Day) =>
  store.read(async (context) => {
    const month = monthOf(day);
    await keepAheadOf(context, month.to);
    return { month, doses: await query.selectDoses(context.db, month) };
  });

export const readMissed = (store: AppStore) =>
  store.read(({ db, now }) => query.missedDoses(db, now.day, REVIEWED_AT_ONCE));

export const confirmDose = (store: AppStore, day: Day, at?: WallTime) =>
  store.write(async ({ db, now }) => confirm(await query.selectDoseByDate(db, day), now, at));

export const editTakenTime = (store: AppStore, day: Day, at: WallTime) =>
  store.write(async ({ db, now }) => correctTime(await query.selectDoseByDate(db, day), at, now));

export const undoDose = (store: AppStore, day: Day) =>
  store.write(async (context) => {
    const schedules = await query.schedulesReaching(context.db, day);
    const coveringSchedules = schedules.filter((schedule) => covers(schedule, day));
    return unconfirmDose(await query.selectDoseByDate(context.db, day), coveringSchedules, context);
  });

export const saveDoseOutcomes = (store: AppStore, days: Day[], outcome: 'taken' | 'notTaken') =>
  store.write(async ({ db, now }) => {
    const span = { from: days.reduce(earlier, now.day), to: days.reduce(later, now.day) };
    const chosen = new Set(days);
    const doses = (await query.selectDoses(db, span)).filter(({ date }) => chosen.has(date));
    return setDoseOutcomes(doses, outcome, now);
  });

async function editedDays(context: ActionContext, { from, date }: DoseEdit): Promise<EditedDays> {
  if (from !== date) assertSupportedDay(date, context.now.day);
  return {
    original: from === null ? undefined : await plannedDoseOn(context, from),
    targetDateDose: from === date ? undefined : await plannedDoseOn(context, date),
  };
}

/** Refuses now what saving would refuse, so that no question is asked in vain. */
export const reviewDoseEdit = (store: AppStore, edit: DoseEdit) =>
  store.read(async (context) => {
    const days = await editedDays(context, edit);
    editDose(edit, days, context);
    return {
      targetDateDose: days.targetDateDose,
      questions: doseQuestions(edit, days, context.now.day),
    };
  });

export const saveDose = (store: AppStore, edit: DoseEdit) =>
  store.write(async (context) => editDose(edit, await editedDays(context, edit), context));

export const deleteDose = (store: AppStore, day: Day) =>
  store.write(async (context) =>
    (await plannedDoseOn(context, day)) ? { removedDoses: [day] } : {},
  );

export const saveTakenAmount = (
  store: AppStore,
  day: Day,
  taken: Quantity,
  { isJustTaken = false } = {},
) =>
  store.write(async (context) =>
    recordTakenAmount(day, await plannedDoseOn(context, day), taken, isJustTaken, context),
  );
