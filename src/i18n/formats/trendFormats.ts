import { findLastReadings, type RangePosition } from '../../diary/inr/reading';
import { roundPercentages, type TimeInRange } from '../../diary/inr/timeInRange';
import type { Trends } from '../../diary/trends/trends';
import type { Localization } from '../localization';
import { formatRangeHistory } from './rangeFormats';

/** A smaller difference between two percentages is floating-point error. */
const PERCENT_TOLERANCE = 1e-9;

/** Only an exact share reads as 0% or 100%. */
function formatShare(exact: number, rounded: number, percentFormat: Intl.NumberFormat): string {
  const isExact = Math.abs(exact - rounded) < PERCENT_TOLERANCE;
  if (rounded === 0 && !isExact) return `<${percentFormat.format(0.01)}`;
  if (rounded === 100 && !isExact) return `>${percentFormat.format(0.99)}`;
  return percentFormat.format(rounded / 100);
}

export function formatRangeShares(timeInRange: TimeInRange, { tag }: Localization) {
  const percentFormat = new Intl.NumberFormat(tag, { style: 'percent' });
  const rounded = roundPercentages(timeInRange);
  const formatPosition = (position: RangePosition) =>
    formatShare(timeInRange.percentages[position], rounded[position], percentFormat);
  return { low: formatPosition('low'), in: formatPosition('in'), high: formatPosition('high') };
}

/** The time-in-range figures as labelled values, for the report. */
export function formatTimeInRange(
  { timeInRange, inRangeCount, readings }: Trends,
  localization: Localization,
) {
  const messages = localization.t.statistics;
  const readingsItem = {
    label: messages.readingsInRange,
    value: messages.countOfTotal(inRangeCount, readings.length),
  };
  if (!timeInRange)
    return [{ label: messages.timeInRange, value: messages.notEnoughData }, readingsItem];

  const shares = formatRangeShares(timeInRange, localization);
  const percentItems = (['low', 'in', 'high'] as const).map((position) => ({
    label: messages.positions[position],
    value: shares[position],
  }));
  return [
    ...percentItems,
    { label: messages.daysCounted, value: String(timeInRange.dayCount) },
    readingsItem,
  ];
}

/** The chart's accessibility label. */
export function formatChartSummary(
  { readings, span, range }: Trends,
  localization: Localization,
): string {
  const { t, f } = localization;
  const heading = `${t.tabs.Chart}, ${f.formatSpan(span)}. ${t.inr.target(formatRangeHistory(range, localization))}.`;
  if (readings.length === 0) return heading;
  const lowest = readings.reduce((a, b) => (b.value < a.value ? b : a));
  const highest = readings.reduce((a, b) => (b.value > a.value ? b : a));
  return `${heading} ${t.chart.spokenSummary(readings.length, f.formatInr(lowest), f.formatInr(highest), f.formatSameDayInrs(findLastReadings(readings)))}`;
}
