import * as query from '../db/queries';
import { saveChange } from '../db/saveChange';
import { addDays, type Day, earlier, type Span } from '../diary/day';
import { DAYS_AHEAD, extendSchedules, type PlanAhead } from '../diary/schedule';
import type { Turn } from './state';

/** Makes the schedules' doses exist through a day. */
export async function generateThrough(turn: Turn, through: Day): Promise<void> {
  const { db } = turn;
  const schedules = await query.schedulesToExtend(db, through);
  if (schedules.length === 0) return;
  const from = schedules.map(({ generatedThrough }) => generatedThrough).reduce(earlier);
  const existing = await query.dosesIn(db, { from, to: through });
  const change = extendSchedules(schedules, existing, through, turn);
  if (db.isTransaction) await saveChange(db, change);
  else await db.transaction().execute((transaction) => saveChange(transaction, change));
}

export const keepAheadOf = (turn: Turn, day: Day): Promise<void> =>
  generateThrough(turn, addDays(day, DAYS_AHEAD));

/** Generates the schedules through `span` first, so that no planned day is missing. */
export async function queryPlannedDoses(turn: Turn, span: Span) {
  await generateThrough(turn, span.to);
  return query.dosesIn(turn.db, span);
}

export async function planFrom({ db }: Turn, day: Day): Promise<PlanAhead> {
  return {
    schedules: await query.schedulesReaching(db, day),
    doses: await query.dosesFrom(db, day),
  };
}
