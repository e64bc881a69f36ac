import * as query from '../db/queries';
import { addDays, byDate, daysIn, later, type Span } from '../diary/day';
import { listPauses, type Pause, planPause, planResume, validatePause } from '../diary/pause';
import { WEEK } from '../diary/schedule';
import { queryPlannedDoses } from './planAhead';
import type { AppStore, Turn } from './state';

/** Returns each day of `span` before and after pausing it, and the week that follows. */
export const previewPause = (store: AppStore, span: Span) =>
  store.read(async (turn) => {
    validatePause(span, turn);
    const weekAfter = { from: addDays(span.to, 1), to: addDays(span.to, WEEK) };
    const existing = await queryPlannedDoses(turn, { from: span.from, to: weekAfter.to });
    const existingByDate = byDate(existing);
    const skipsByDate = byDate(planPause({ ...span, reason: null }, existing, turn));
    return {
      days: daysIn(span).map((day) => ({
        day,
        old: existingByDate.get(day),
        isPaused: skipsByDate.has(day),
      })),
      daysAfter: daysIn(weekAfter).map((day) => ({ day, dose: existingByDate.get(day) })),
    };
  });

export const savePause = (store: AppStore, pause: Pause) =>
  store.write(async (turn) => {
    validatePause(pause, turn);
    return { doses: planPause(pause, await queryPlannedDoses(turn, pause), turn) };
  });

export const readUpcomingPauses = (store: AppStore) =>
  store.read(async ({ db, now }) => listPauses(await query.dosesFrom(db, now.day)));

async function buildResumeChange(turn: Turn, { from, to }: Span) {
  const span = { from: later(from, turn.now.day), to };
  const doses = await query.dosesIn(turn.db, span);
  return planResume({ doses, schedules: await query.schedulesReaching(turn.db, span.from) }, turn);
}

export const previewResume = (store: AppStore, span: Span) =>
  store.read((turn) => buildResumeChange(turn, span));

export const saveResume = (store: AppStore, span: Span) =>
  store.write((turn) => buildResumeChange(turn, span));
