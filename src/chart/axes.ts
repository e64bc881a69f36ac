import {
  addDays,
  addMonths,
  type Day,
  dayFromNumber,
  dayNumber,
  daysBetween,
  earlier,
  later,
} from '../diary/time/day';
import type { Trends } from '../diary/trends/trends';
import type { Localization } from '../i18n/localization';

export type ChartSize = { width: number; height: number; fontSize: number };

/** The distance from each edge of the chart to its plot area. */
export function getPlotInsets({ fontSize }: ChartSize) {
  return { left: 1.9 * fontSize, right: 2.5 * fontSize, top: fontSize, bottom: 2 * fontSize };
}

export const BUCKET_DAYS = { day: 1, week: 7, month: 30 };

/** Each day is one unit wide. The axis also covers the weeks or months that the span cuts. */
export function getDayExtent({ span, bars, grouping }: Trends) {
  const [firstBar, lastBar] = [bars[0], bars.at(-1)];
  const firstIndex = dayNumber(earlier(span.from, firstBar?.start ?? span.from));
  const lastBarEnd = lastBar ? dayNumber(lastBar.start) + BUCKET_DAYS[grouping] - 1 : -Infinity;
  return { min: firstIndex - 0.5, max: Math.max(dayNumber(span.to), lastBarEnd) + 0.5 };
}

/** Converts between dates and x coordinates, for hit testing outside echarts. */
export function createDayScale(trends: Trends, size: ChartSize) {
  const { left, right } = getPlotInsets(size);
  const { min, max } = getDayExtent(trends);
  const dayWidth = (size.width - left - right) / (max - min);
  return {
    dayWidth,
    getX: (day: Day) => left + (dayNumber(day) - min) * dayWidth,
    getDay(x: number): Day {
      const day = dayFromNumber(Math.round(min + (x - left) / dayWidth));
      return earlier(later(day, trends.span.from), trends.span.to);
    },
  };
}

const MONTH_STEPS = [1, 2, 3, 4, 6, 12, 24, 60, 120, 240];
const MAX_MONTH_STEP = 600;
const MAX_DAY_TICK_SPAN_DAYS = 100;

/** The space for one date label, in multiples of the font size. */
const DAY_LABEL_EMS = 4.4;
const MONTH_LABEL_EMS = 5.2;

export function listDateTicks(
  trends: Trends,
  size: ChartSize,
  { f }: Localization,
): { day: Day; label: string }[] {
  const { span } = trends;
  const daysPerEm = size.fontSize / createDayScale(trends, size).dayWidth;
  const ticks = [];
  if (daysBetween(span.from, span.to) <= MAX_DAY_TICK_SPAN_DAYS) {
    const minStep = Math.ceil(DAY_LABEL_EMS * daysPerEm);
    const dayStep = minStep > 2 ? 7 * Math.ceil(minStep / 7) : minStep;
    for (let day = span.to; day >= span.from; day = addDays(day, -dayStep)) {
      ticks.unshift({ day, label: f.day(day, 'dayMonth') });
    }
    return ticks;
  }

  const monthStep =
    MONTH_STEPS.find((step) => step * 30 >= MONTH_LABEL_EMS * daysPerEm) ?? MAX_MONTH_STEP;
  const yearStep = Math.ceil(monthStep / 12);
  const firstYear = yearStep * Math.floor(Number(span.from.slice(0, 4)) / yearStep);
  for (let day = `${firstYear}-01-01` as Day; day <= span.to; day = addMonths(day, monthStep)) {
    if (day >= span.from)
      ticks.push({ day, label: monthStep < 12 ? f.day(day, 'shortMonth') : day.slice(0, 4) });
  }
  return ticks;
}
