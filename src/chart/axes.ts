import {
  addDays,
  addMonths,
  type Day,
  dayFromNumber,
  dayNumber,
  daysBetween,
  type Span,
} from '../diary/day';
import type { Wording } from '../i18n/wording';

export type ChartSize = { width: number; height: number; fontSize: number };

/** The distance from each edge of the chart to its plot area. */
export function getPlotInsets({ fontSize }: ChartSize) {
  return { left: 1.9 * fontSize, right: 2.5 * fontSize, top: fontSize, bottom: 2 * fontSize };
}

/** Each day is one unit wide and centred on its day number. */
export const getDayExtent = ({ from, to }: Span) => ({
  min: dayNumber(from) - 0.5,
  max: dayNumber(to) + 0.5,
});

/** Converts between dates and x coordinates, for hit testing outside echarts. */
export function createDayScale(span: Span, size: ChartSize) {
  const { left, right } = getPlotInsets(size);
  const { min, max } = getDayExtent(span);
  const dayWidth = (size.width - left - right) / (max - min);
  return {
    dayWidth,
    getX: (day: Day) => left + (dayNumber(day) - min) * dayWidth,
    getDay(x: number): Day {
      const dayIndex = Math.min(Math.max(min + (x - left) / dayWidth, min + 0.5), max - 0.5);
      return dayFromNumber(Math.round(dayIndex));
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
  span: Span,
  size: ChartSize,
  { f }: Wording,
): { day: Day; label: string }[] {
  const daysPerEm = size.fontSize / createDayScale(span, size).dayWidth;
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
