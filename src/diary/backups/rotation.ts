// The clock can jump by years in either direction, so no rule here trusts the newest date.
import { DAYS_PER_WEEK } from '../plan/schedule';
import { type Day, daysBetween } from '../time/day';

const WEEKLY_COPY_COUNT = 4;

type DatedCopy = { day: Day };

export const isWeeklyCopyDue = (copies: readonly DatedCopy[], today: Day): boolean =>
  copies.every(({ day }) => Math.abs(daysBetween(day, today)) >= DAYS_PER_WEEK);

/**
 * Keeps the copies nearest to `today`, counted separately on each side of it. A copy made while
 * the clock is set back therefore evicts none from the real present.
 */
export function listExpiredWeeklyCopies<Copy extends DatedCopy>(
  copies: readonly Copy[],
  today: Day,
): Copy[] {
  const getDistance = ({ day }: DatedCopy) => Math.abs(daysBetween(day, today));
  const nearestFirst = [...copies].sort((a, b) => getDistance(a) - getDistance(b));
  return [
    ...nearestFirst.filter(({ day }) => day <= today).slice(WEEKLY_COPY_COUNT),
    ...nearestFirst.filter(({ day }) => day > today).slice(WEEKLY_COPY_COUNT),
  ];
}
