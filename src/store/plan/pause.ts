import * as query from '../../db/queries';
import {
  listPauses,
  type Pause,
  planPause,
  planResume,
  validatePause,
} from '../../diary/plan/pause';
import { WEEK } from '../../diary/plan/schedule';
import { addDays, indexByDate, later, listDays, type Span } from '../../diary/time/day';
import { queryPlannedDoses } from '../planAhead';
import type { ActionContext, AppStore } from '../state';

/** Returns each day of `span` before and after pausing it, and the week that follows. */
export const previewPause = (store: AppStore, span: Span) =>
  store.read(async (context) => {
    validatePause(span, context);
    const weekAfter = { from: addDays(span.to, 1), to: addDays(span.to, WEEK) };
    const existing = await queryPlannedDoses(context, { from: span.from, to: weekAfter.to });
    const existingByDate = indexByDate(existing);
    const skipsByDate = indexByDate(planPause({ ...span, reason: null }, existing, context));
    return {
      days: listDays(span).map((day) => ({
        day,
        old: existingByDate.get(day),
        isPaused: skipsByDate.has(day),
      })),
      daysAfter: listDays(weekAfter).map((day) => ({ day, dose: existingByDate.get(day) })),
    };
  });

export const savePause = (store: AppStore, pause: Pause) =>
  store.write(async (context) => {
    validatePause(pause, context);
    return { doses: planPause(pause, await queryPlannedDoses(context, pause), context) };
  });

export const readUpcomingPauses = (store: AppStore) =>
  store.read(async ({ db, now }) => listPauses(await query.dosesFrom(db, now.day)));

async function buildResumeChange(context: ActionContext, { from, to }: Span) {
  const span = { from: later(from, context.now.day), to };
  const doses = await query.selectDoses(context.db, span);
  return planResume(
    { doses, schedules: await query.schedulesReaching(context.db, span.from) },
    context,
  );
}

export const previewResume = (store: AppStore, span: Span) =>
  store.read((context) => buildResumeChange(context, span));

export const saveResume = (store: AppStore, span: Span) =>
  store.write((context) => buildResumeChange(context, span));
