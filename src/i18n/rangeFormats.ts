import {
  listRangePeriods,
  type TargetRangeHistory,
  type TargetRangePeriod,
} from '../diary/inr/targetRange';
import { MAX_DAY, MIN_DAY } from '../diary/time/day';
import type { Localization } from './localization';

/** "2.5–3.5", with its dates if another range came before or after it. */
export function formatRangePeriod(period: TargetRangePeriod, { t, f }: Localization): string {
  const range = f.range(period);
  const [hasStart, hasEnd] = [period.from !== MIN_DAY, period.to !== MAX_DAY];
  if (hasStart && hasEnd) return `${range} (${f.span(period)})`;
  if (hasStart) return t.rangeHistory.since(range, f.day(period.from, 'date'));
  return hasEnd ? t.rangeHistory.until(range, f.day(period.to, 'date')) : range;
}

export const formatRangeHistory = (
  history: TargetRangeHistory,
  localization: Localization,
): string =>
  listRangePeriods(history)
    .map((period) => formatRangePeriod(period, localization))
    .join('; ');
