import { selectDayRecords, selectDoseByDate, selectDoses, selectPauses } from '../../db/dayQueries';
import { selectNotes } from '../../db/noteQueries';
import { selectReadings } from '../../db/queries';
import {
  deleteDay,
  type DoseEdit,
  editDose,
  listDoseQuestions,
  resolveEditedDays,
} from '../../diary/plan/doseEdit';
import { type Day, getEnclosingSpan, getMonthSpan } from '../../diary/time/day';
import { assertSupportedDay } from '../../diary/validation';
import { type IntakeAnswers, writeIntakes } from '../intake/writeIntakes';
import type { ActionContext, AppStore } from '../state';

export const readDay = (store: AppStore, day: Day) =>
  store.read(async ({ db }) => ({ dose: await selectDoseByDate(db, day) }));

export const readMonth = (store: AppStore, day: Day) =>
  store.read(async ({ db }) => {
    const month = getMonthSpan(day);
    return {
      month,
      doses: await selectDoses(db, month),
      pauses: await selectPauses(db, month),
      notes: await selectNotes(db, month),
      readings: await selectReadings(db, month),
    };
  });

export type MonthEntries = Awaited<ReturnType<typeof readMonth>>;

function selectEditedRecords({ db, now }: ActionContext, { from, date }: DoseEdit) {
  if (from !== date) assertSupportedDay(date, now.day);
  return selectDayRecords(db, getEnclosingSpan([from ?? date, date]));
}

/** Throws what saving would throw, so that no question is asked in vain. */
export const reviewDoseEdit = (store: AppStore, edit: DoseEdit) =>
  store.read(async (context) => {
    const records = await selectEditedRecords(context, edit);
    editDose({ ...edit, amountMeaning: 'both' }, records, context);
    return {
      ...resolveEditedDays(edit, records),
      questions: listDoseQuestions(edit, records, context.now.day),
    };
  });

export const saveDose = (store: AppStore, edit: DoseEdit, answers: IntakeAnswers = {}) =>
  writeIntakes(store, answers, async (context) =>
    editDose(edit, await selectEditedRecords(context, edit), context),
  );

export const deleteDose = (store: AppStore, day: Day) =>
  store.write(async (context) =>
    deleteDay(day, await selectDayRecords(context.db, { from: day, to: day }), context),
  );
