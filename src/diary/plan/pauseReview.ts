import { applyChange } from '../change';
import type { Change, DayRecords, Dose } from '../model';
import { addDays, type Day, listDays, type Span } from '../time/day';
import { hasDose, isDue, isManualSkip } from './dose';
import { createDayResolver } from './resolveDay';
import { DAYS_PER_WEEK } from './schedule';

type DayComparison = { day: Day; old: Dose | undefined; next: Dose | undefined };

export type PauseReview = {
  changedDays: DayComparison[];
  /** The doses that past days get back, which the patient may have taken. */
  pastDoses: Dose[];
  /** Doses within the pause that are already taken, which a pause never changes. */
  takenDoses: Dose[];
  /** The week after the pause. Empty if the pause is removed. */
  daysAfter: DayComparison[];
  /** The first day after the pause and any Skips that adjoin it, if that day has no dose. */
  emptyRestartDay: Day | null;
};

/** `oldSpan` is null for a new pause, and `nextSpan` for a removed one. */
export type PauseChange = { change: Change; oldSpan: Span | null; nextSpan: Span | null };

export function reviewPauseChange(
  { change, oldSpan, nextSpan }: PauseChange,
  records: DayRecords,
  today: Day,
): PauseReview {
  const resolveOld = createDayResolver(records);
  const resolveNext = createDayResolver(applyChange(records, change));
  const compareDay = (day: Day) => ({ day, old: resolveOld(day), next: resolveNext(day) });

  const days = new Set([oldSpan, nextSpan].flatMap((span) => (span ? listDays(span) : [])));
  const changedDays = [...days]
    .sort()
    .map(compareDay)
    .filter(({ old, next }) => (old?.amount ?? null) !== (next?.amount ?? null));
  const pastDoses = changedDays
    .flatMap(({ next }) => next ?? [])
    .filter((dose) => dose.date < today && isDue(dose));
  if (!nextSpan) {
    return { changedDays, pastDoses, takenDoses: [], daysAfter: [], emptyRestartDay: null };
  }

  let restartDay = addDays(nextSpan.to, 1);
  while (isManualSkip(resolveNext(restartDay))) restartDay = addDays(restartDay, 1);
  return {
    changedDays,
    pastDoses,
    takenDoses: listDays(nextSpan)
      .flatMap((day) => resolveNext(day) ?? [])
      .filter(({ outcome }) => outcome === 'taken'),
    daysAfter: listDays({
      from: addDays(nextSpan.to, 1),
      to: addDays(nextSpan.to, DAYS_PER_WEEK),
    }).map(compareDay),
    emptyRestartDay: hasDose(resolveNext(restartDay)) ? null : restartDay,
  };
}
