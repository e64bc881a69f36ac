import * as query from '../db/queries';
import { saveChange } from '../db/saveChange';
import { DAYS_AHEAD, extendSchedules, type PlanAhead } from '../diary/plan/schedule';
import { addDays, type Day, earlier, type Span } from '../diary/time/day';
import type { ActionContext } from './state';

/** Makes the schedules' doses exist through a day. */
export async function generateThrough(context: ActionContext, through: Day): Promise<void> {
  const { db } = context;
  const schedules = await query.schedulesToExtend(db, through);
  if (schedules.length === 0) return;
  const from = schedules.map(({ generatedThrough }) => generatedThrough).reduce(earlier);
  const existing = await query.selectDoses(db, { from, to: through });
  const change = extendSchedules(schedules, existing, through, context);
  if (db.isTransaction) await saveChange(db, change);
  else await db.transaction().execute((transaction) => saveChange(transaction, change));
}

export const keepAheadOf = (context: ActionContext, day: Day): Promise<void> =>
  generateThrough(context, addDays(day, DAYS_AHEAD));

/** Generates the schedules through `span` first, so that no planned day is missing. */
export async function queryPlannedDoses(context: ActionContext, span: Span) {
  await generateThrough(context, span.to);
  return query.selectDoses(context.db, span);
}

export async function planFrom({ db }: ActionContext, day: Day): Promise<PlanAhead> {
  return {
    schedules: await query.schedulesReaching(db, day),
    doses: await query.dosesFrom(db, day),
  };
}
