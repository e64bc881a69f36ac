import { isRecentlyTaken } from '../../diary/intake/confirming';
import { isDayAmbiguous } from '../../diary/intake/intakeQuestions';
import { wasAheadOfClock } from '../../diary/intake/intakeTimes';
import { isDue } from '../../diary/plan/dose';
import { findAmountWithoutCombination } from '../../diary/supply/dayTablets';
import { addDays } from '../../diary/time/day';
import { getEpochMs, HOUR_MS } from '../../diary/time/instant';
import { summarizeZoneChange } from '../../diary/time/zoneChange';
import type { AppState } from '../../store/state';
import { selectClockContext } from '../state/store';

const MAX_ELAPSED_MS = 48 * HOUR_MS;

export const selectTodaysDose = ({ overview, now }: AppState) =>
  overview.doses.find(({ date }) => date === now.day);

export function selectIsDoseDue(state: AppState): boolean {
  const dose = selectTodaysDose(state);
  return !!dose && isDue(dose);
}

export const selectMissedYesterday = ({ overview, now }: AppState) =>
  overview.missed.find(({ date }) => date === addDays(now.day, -1));

/** Yesterday's and today's doses, while tablets taken now could be meant for either. */
export function selectUnconfirmedPair(state: AppState) {
  const yesterdaysDose = selectMissedYesterday(state);
  const todaysDose = selectTodaysDose(state);
  if (!yesterdaysDose || todaysDose?.source === 'intake') return null;
  return isDayAmbiguous(selectClockContext(state)) ? { yesterdaysDose, todaysDose } : null;
}

/** The last dose taken is shown once: on today's dose, as a warning, or beneath the week. */
export function selectLastDosePlacement({ overview: { lastTaken }, now }: AppState) {
  if (!lastTaken) return null;
  if (lastTaken.date === now.day) return 'dose';
  return isRecentlyTaken(lastTaken, now.epochMs) ? 'warning' : 'week';
}

/** After a flight, the day and time of the last dose alone do not tell how long ago it was. */
export function selectElapsedText({ overview: { lastTaken }, now, localization }: AppState) {
  const elapsedMs = lastTaken?.takenAt ? now.epochMs - getEpochMs(lastTaken.takenAt) : Infinity;
  return elapsedMs >= 0 && elapsedMs <= MAX_ELAPSED_MS
    ? localization.f.formatElapsedTime(elapsedMs)
    : null;
}

/** Null for a patient who has listed no strengths. */
export function selectAmountWithoutCombination(state: AppState): number | null {
  const { profile, now, overview } = state;
  const dose = selectTodaysDose(state);
  if (!dose || !profile || profile.strengths.length === 0) return null;
  const context = { profile, combinations: overview.combinations, today: now.day };
  return findAmountWithoutCombination(dose, context);
}

export const selectZoneChange = (state: AppState) =>
  summarizeZoneChange(selectClockContext(state), !!selectMissedYesterday(state));

/** Today's answer, if it lay ahead of the clock and no longer does. */
export function selectReachedDose(state: AppState) {
  const dose = selectTodaysDose(state);
  if (dose?.source !== 'intake' || dose.date === state.overview.futureDose?.date) return undefined;
  return wasAheadOfClock(dose, selectClockContext(state)) ? dose : undefined;
}
