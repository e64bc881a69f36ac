import {
  addDays,
  type Day,
  fromDayIndex,
  getEarlierDay,
  getLaterDay,
  type Span,
  toDayIndex,
} from '../diary/time/day';
import type { Trends } from '../diary/trends/trends';
import { measureText } from '../graphics/textLayout';
import type { Localization } from '../i18n/localization';
import type { ChartSize } from './geometry';

export const BUCKET_DAYS = { day: 1, week: 7, month: 30 };

/**
 * Converts between dates and the x coordinates from `left` to `right`. Each day is one unit wide,
 * and the axis also covers the weeks or months that the span cuts.
 */
export function createDayScale({ span, bars, grouping }: Trends, left: number, right: number) {
  const [firstBar, lastBar] = [bars[0], bars.at(-1)];
  const lastBarEnd = lastBar ? toDayIndex(lastBar.start) + BUCKET_DAYS[grouping] - 1 : -Infinity;
  const min = toDayIndex(getEarlierDay(span.from, firstBar?.start ?? span.from)) - 0.5;
  const max = Math.max(toDayIndex(span.to), lastBarEnd) + 0.5;
  const dayWidth = (right - left) / (max - min);
  const getValue = (x: number) => min + (x - left) / dayWidth;
  return {
    min,
    max,
    dayWidth,
    getValue,
    getX: (day: Day) => left + (toDayIndex(day) - min) * dayWidth,
    findDay: (x: number) =>
      getEarlierDay(getLaterDay(fromDayIndex(Math.round(getValue(x))), span.from), span.to),
  };
}

type DayScale = ReturnType<typeof createDayScale>;

const DAY_STEPS = [1, 2, 7, 14, 21, 28, 42, 56, 112];
const MONTH_STEPS = [1, 2, 3, 4, 6, 12, 24, 60, 120, 240, 600, 1200];
const MIN_LABEL_GAP_EMS = 0.75;
/** No label is narrower, so a step that leaves less space is rejected without formatting. */
const MIN_LABEL_EMS = 2;

function listDayTicks({ from, to }: Span, dayStep: number): Day[] {
  const ticks = [];
  for (let day = to; day >= from; day = addDays(day, -dayStep)) ticks.unshift(day);
  return ticks;
}

const getMonthIndex = (day: Day) => 12 * Number(day.slice(0, 4)) + Number(day.slice(5, 7)) - 1;

function listMonthTicks({ from, to }: Span, monthStep: number): Day[] {
  const ticks = [];
  const firstIndex = monthStep * Math.ceil(getMonthIndex(from) / monthStep);
  for (let index = firstIndex; index <= getMonthIndex(to); index += monthStep) {
    const month = String((index % 12) + 1).padStart(2, '0');
    ticks.push(`${Math.floor(index / 12)}-${month}-01` as Day);
  }
  return ticks.filter((day) => day >= from);
}

/** `x` is the centre of the text, which moves inwards from its tick at an edge of the chart. */
type DateLabel = { day: Day; text: string; x: number; halfWidth: number };

const hasCollision = (labels: readonly DateLabel[], minGap: number) =>
  labels.some((label, index) => {
    const next = labels[index + 1];
    return next && next.x - next.halfWidth - (label.x + label.halfWidth) < minGap;
  });

/** Returns the labels of the shortest step at which none collide. January is named by its year. */
export function listDateLabels(
  { span, grouping }: Trends,
  { getX, dayWidth }: DayScale,
  { width, fontSize }: ChartSize,
  { f }: Localization,
): DateLabel[] {
  const isDaily = grouping === 'day';

  function formatTick(day: Day) {
    if (isDaily) return f.formatDay(day, 'dayMonth');
    return day.endsWith('-01-01') ? day.slice(0, 4) : f.formatDay(day, 'monthName');
  }

  function createLabel(day: Day): DateLabel {
    const text = formatTick(day);
    const halfWidth = (measureText(text) * fontSize) / 2;
    return { day, text, halfWidth, x: Math.min(Math.max(getX(day), halfWidth), width - halfWidth) };
  }

  const stepWidth = dayWidth * (isDaily ? 1 : BUCKET_DAYS.month);
  for (const step of isDaily ? DAY_STEPS : MONTH_STEPS) {
    if (step * stepWidth < MIN_LABEL_EMS * fontSize) continue;
    const labels = (isDaily ? listDayTicks : listMonthTicks)(span, step).map(createLabel);
    if (!hasCollision(labels, MIN_LABEL_GAP_EMS * fontSize)) return labels;
  }
  return [];
}
