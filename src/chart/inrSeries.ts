import type { LineSeriesOption, ScatterSeriesOption } from 'echarts/charts';

import { INR_SCALE } from '../diary/inr/reading';
import {
  getReadingPosition,
  listRangePeriods,
  type TargetRangePeriod,
} from '../diary/inr/targetRange';
import { averageByDay, isInterpolated } from '../diary/inr/timeInRange';
import type { Reading } from '../diary/model';
import { toDayIndex } from '../diary/time/day';
import type { Trends } from '../diary/trends/trends';
import type { Localization } from '../i18n/localization';
import type { ChartLayout } from './layout';
import { type ChartPalette, hasDenseReadings } from './legend';
import { positionReadingLabels } from './readingLabels';
import { createMarkerSeries, PLAIN_LINE, type Series } from './series';
import { getPlottedValue } from './valueAxes';

const getPoint = (reading: Reading) => [
  toDayIndex(reading.date),
  getPlottedValue(reading) / INR_SCALE,
];

const getEdges = ({ from, to }: TargetRangePeriod, { dayScale }: ChartLayout) =>
  [
    Math.max(toDayIndex(from) - 0.5, dayScale.min),
    Math.min(toDayIndex(to) + 0.5, dayScale.max),
  ] as const;

function createBandSeries(
  period: TargetRangePeriod,
  layout: ChartLayout,
  palette: ChartPalette,
): LineSeriesOption {
  return {
    ...PLAIN_LINE,
    name: 'target',
    data: getEdges(period, layout).map((x) => [x, period.targetHigh / INR_SCALE]),
    lineStyle: { width: 0 },
    areaStyle: { color: palette.band, opacity: 1, origin: period.targetLow / INR_SCALE },
    z: -1,
  };
}

/** The band's tint is too faint to mark the limits, so each has a line. */
function createLimitSeries(
  periods: readonly TargetRangePeriod[],
  layout: ChartLayout,
  palette: ChartPalette,
): LineSeriesOption {
  const data = periods.flatMap((period) => {
    const [left, right] = getEdges(period, layout);
    return [period.targetLow, period.targetHigh].flatMap((limit) => [
      [left, limit / INR_SCALE],
      [right, limit / INR_SCALE],
      [right, NaN],
    ]);
  });
  return {
    ...PLAIN_LINE,
    id: 'limits',
    data,
    lineStyle: { color: palette.limit, width: layout.size.fontSize / 10 },
    z: 1,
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

function createLabelSeries(
  trends: Trends,
  layout: ChartLayout,
  palette: ChartPalette,
  localization: Localization,
): ScatterSeriesOption {
  return {
    id: 'values',
    type: 'scatter',
    data: positionReadingLabels(trends, layout, localization).map(({ reading, text, offset }) => ({
      value: getPoint(reading),
      label: {
        formatter: text,
        offset: [offset.x, offset.y],
        color:
          getReadingPosition(reading, trends.range) === 'in' ? palette.inr : palette.outOfRangeText,
      },
    })),
    symbolSize: 1,
    itemStyle: { color: palette.inr, opacity: 1 },
    label: { show: true, position: 'inside', fontSize: layout.size.fontSize, fontWeight: 'bold' },
    clip: false,
    z: 4,
  };
}

export function createInrSeries(
  trends: Trends,
  layout: ChartLayout,
  palette: ChartPalette,
  localization: Localization,
): Series[] {
  const { readings, range } = trends;
  const { size } = layout;
  const periods = listRangePeriods(range);
  const isDense = hasDenseReadings(trends);
  const { data, isolatedDayIndexes } = traceLine(readings);
  const markerSeries = (['in', 'high', 'low'] as const).map((position) => {
    const points = readings
      .filter(
        ({ date }) => !isDense || position !== 'in' || isolatedDayIndexes.has(toDayIndex(date)),
      )
      .filter((reading) => getReadingPosition(reading, range) === position)
      .map(getPoint);
    const symbolSize = size.fontSize * (isDense ? 0.45 : position === 'in' ? 0.65 : 0.9);
    return createMarkerSeries(position, points, symbolSize, palette);
  });
  return [
    ...periods.map((period) => createBandSeries(period, layout, palette)),
    createLimitSeries(periods, layout, palette),
    {
      ...PLAIN_LINE,
      id: 'inr',
      data,
      lineStyle: {
        color: palette.inr,
        width: size.fontSize * (isDense ? 0.07 : 0.16),
        join: 'round',
      },
    },
    ...markerSeries,
    createLabelSeries(trends, layout, palette, localization),
  ];
}
