import type { Trends } from '../diary/trends/trends';
import type { Localization } from './localization';
import { formatRangeHistory } from './rangeFormats';

/** The time-in-range figures as labelled values, for the Chart tab and the report. */
export function formatTimeInRange(
  { timeInRange, inRangeCount, readings }: Trends,
  { t, tag }: Localization,
) {
  const messages = t.statistics;
  const readingsItem = {
    label: messages.readingsInRange,
    value: messages.countOfTotal(inRangeCount, readings.length),
  };
  if (!timeInRange)
    return [{ label: messages.timeInRange, value: messages.notEnoughData }, readingsItem];

  const percentFormat = new Intl.NumberFormat(tag, { style: 'percent' });
  const percentItems = (['low', 'in', 'high'] as const).map((position) => ({
    label: messages.positions[position],
    value: percentFormat.format(timeInRange.percentages[position] / 100),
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
  const heading = `${t.tabs.Chart}, ${f.span(span)}. ${t.inr.target(formatRangeHistory(range, localization))}.`;
  const latest = readings.at(-1);
  if (!latest) return heading;
  const lowest = readings.reduce((a, b) => (b.value < a.value ? b : a));
  const highest = readings.reduce((a, b) => (b.value > a.value ? b : a));
  return `${heading} ${t.chart.spokenSummary(readings.length, f.inr(lowest), f.inr(highest), f.inr(latest))}`;
}
