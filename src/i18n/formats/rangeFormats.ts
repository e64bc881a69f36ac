import {
  listRangePeriods,
  type TargetRangeHistory,
  type TargetRangePeriod,
} from '../../diary/inr/targetRange';
import { MAX_DAY, MIN_DAY } from '../../diary/time/day';
import type { Localization } from '../localization';

/** "2.5–3.5", with its dates if another range came before or after it. */
export function formatRangePeriod(period: TargetRangePeriod, { t, f }: Localization): string {
  const range = f.formatRange(period);
  const [hasStart, hasEnd] = [period.from !== MIN_DAY, period.to !== MAX_DAY];
  if (hasStart && hasEnd) return `${range} (${f.formatSpan(period)})`;
  if (hasStart) return t.rangeHistory.since(range, f.formatDay(period.from, 'date'));
  return hasEnd ? t.rangeHistory.until(range, f.formatDay(period.to, 'date')) : range;
}

export const formatRangeHistory = (
  history: TargetRangeHistory,
  localization: Localization,
): string =>
  listRangePeriods(history)
    .map((period) => formatRangePeriod(period, localization))
    .join('; ');
