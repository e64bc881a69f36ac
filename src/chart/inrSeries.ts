import type { LineSeriesOption, ScatterSeriesOption } from 'echarts/charts';

import { INR_SCALE } from '../diary/inr/reading';
import {
  getReadingPosition,
  listRangePeriods,
  type TargetRangePeriod,
} from '../diary/inr/targetRange';
import { averageByDay, isInterpolated } from '../diary/inr/timeInRange';
import type { Inr, Reading } from '../diary/model';
import { dayNumber } from '../diary/time/day';
import type { Trends } from '../diary/trends/trends';
import type { Localization } from '../i18n/localization';
import { type ChartSize, createDayScale, getDayExtent } from './axes';
import { type ChartPalette, hasDenseReadings } from './legend';
import { createMarkerSeries, type Series } from './series';

const SIGN_FACTORS = { '>': 1.07, '<': 0.8 };

/** A reading with a sign is drawn beyond its number, and labelled with what the meter showed. */
export const getPlottedValue = ({ value, sign }: Inr): number =>
  sign ? value * SIGN_FACTORS[sign] : value;

const getPoint = (reading: Reading) => [
  dayNumber(reading.date),
  getPlottedValue(reading) / INR_SCALE,
];

function createBandSeries(
  period: TargetRangePeriod,
  trends: Trends,
  palette: ChartPalette,
): LineSeriesOption {
  const { min, max } = getDayExtent(trends);
  const edges = [
    Math.max(dayNumber(period.from) - 0.5, min),
    Math.min(dayNumber(period.to) + 0.5, max),
  ];
  return {
    name: 'target',
    type: 'line',
    data: edges.map((x) => [x, period.targetHigh / INR_SCALE]),
    symbol: 'none',
    lineStyle: { width: 0 },
    areaStyle: { color: palette.band, opacity: 1, origin: period.targetLow / INR_SCALE },
    clip: false,
    z: -1,
  };
}

/** As in time in range, the line joins daily averages and leaves out long gaps. */
function traceLine(readings: readonly Reading[]) {
  const points = averageByDay(
    readings.map((reading) => ({ date: reading.date, value: getPlottedValue(reading) })),
  );
  const data: number[][] = [];
  const isolatedDayIndexes = new Set<number>();
  points.forEach((point, index) => {
    const [previous, next] = [points[index - 1], points[index + 1]];
    const continuesLine = previous && isInterpolated(previous, point);
    if (previous && !continuesLine) data.push([point.dayIndex, NaN]);
    if (!continuesLine && !(next && isInterpolated(point, next)))
      isolatedDayIndexes.add(point.dayIndex);
    data.push([point.dayIndex, point.value / INR_SCALE]);
  });
  return { data, isolatedDayIndexes };
}

function createSignSeries(
  trends: Trends,
  size: ChartSize,
  palette: ChartPalette,
  { f }: Localization,
): ScatterSeriesOption {
  const { getX } = createDayScale(trends, size);
  return {
    id: 'signs',
    type: 'scatter',
    data: trends.readings
      .filter(({ sign }) => sign !== null)
      .map((reading) => ({
        value: getPoint(reading),
        label: {
          formatter: f.inr(reading),
          position: getX(reading.date) > size.width / 2 ? 'left' : 'right',
        },
      })),
    symbolSize: 1,
    itemStyle: { color: palette.outOfRange, opacity: 1 },
    label: {
      show: true,
      color: palette.outOfRange,
      fontSize: size.fontSize,
      distance: 0.6 * size.fontSize,
    },
    clip: false,
  };
}

export function createInrSeries(
  trends: Trends,
  size: ChartSize,
  palette: ChartPalette,
  localization: Localization,
): Series[] {
  const { readings, range } = trends;
  const isDense = hasDenseReadings(trends);
  const { data, isolatedDayIndexes } = traceLine(readings);
  const markerSeries = (['in', 'high', 'low'] as const).map((position) => {
    const points = readings
      .filter(
        ({ date }) => !isDense || position !== 'in' || isolatedDayIndexes.has(dayNumber(date)),
      )
      .filter((reading) => getReadingPosition(reading, range) === position)
      .map(getPoint);
    const symbolSize = size.fontSize * (isDense ? 0.45 : position === 'in' ? 0.6 : 0.85);
    return createMarkerSeries(position, points, symbolSize, palette);
  });
  return [
    ...listRangePeriods(range).map((period) => createBandSeries(period, trends, palette)),
    {
      id: 'inr',
      type: 'line',
      data,
      symbol: 'none',
      lineStyle: { color: palette.inr, width: size.fontSize * (isDense ? 0.07 : 0.15) },
      clip: false,
    },
    ...markerSeries,
    createSignSeries(trends, size, palette, localization),
  ];
}
