import { selectDayRecordsFrom } from '../../db/dayQueries';
import { isOverdue } from '../../diary/inr/appointment';
import { NO_AWAITED_ANSWER } from '../../diary/inr/clinicAnswer';
import { continuePlan, findPlanShortfall } from '../../diary/plan/continuePlan';
import { MAX_FIRST_AMOUNT_COUNT } from '../../diary/plan/scheduleDraft';
import { addDays } from '../../diary/time/day';
import type { ActionContext, AppStore } from '../state';

export const clearAwaitedAnswer = (store: AppStore) =>
  store.write(() => ({ deviceState: NO_AWAITED_ANSWER }));

async function buildPlanShortfall(store: AppStore, { db, now, profile }: ActionContext) {
  const { appointment } = store.state.getState().overview;
  const checkDate = appointment && !isOverdue(appointment, now.day) ? appointment.date : null;
  // Far enough back to hold every segment of a plan that was entered day by day.
  const records = await selectDayRecordsFrom(db, addDays(now.day, -MAX_FIRST_AMOUNT_COUNT));
  return findPlanShortfall(records, checkDate, profile, now.day);
}

export const readPlanShortfall = (store: AppStore) =>
  store.read((context) => buildPlanShortfall(store, context));

export const savePlanContinuation = (store: AppStore) =>
  store.write(async (context) => continuePlan(await buildPlanShortfall(store, context), context));
