import type { BarSeriesOption, LineSeriesOption, ScatterSeriesOption } from 'echarts/charts';

import { INR_SCALE, type RangePosition } from '../diary/inr/reading';
import {
  getReadingPosition,
  listRangePeriods,
  type TargetRangePeriod,
} from '../diary/inr/targetRange';
import type { Reading } from '../diary/model';
import { dayNumber } from '../diary/time/day';
import type { DoseBar, Trends } from '../diary/trends/trends';
import { BUCKET_DAYS, type ChartSize, createDayScale, getDayExtent } from './axes';
import { type ChartPalette, hasDenseReadings, MARKERS } from './legend';

export type Series = BarSeriesOption | LineSeriesOption | ScatterSeriesOption;

const DOSE_AXIS_INDEX = 1;
const BAR_WIDTH_RATIO = 0.7;

/** `large` draws a series as one path instead of one per point. It supports built-in symbols only. */
const SINGLE_PATH = { large: true, largeThreshold: 0, progressive: 0 };

function createMarkerSeries(
  marker: RangePosition | 'differentAmount',
  data: number[][],
  symbolSize: number,
  palette: ChartPalette,
): ScatterSeriesOption {
  return {
    ...SINGLE_PATH,
    id: marker,
    type: 'scatter',
    data,
    symbol: MARKERS[marker].symbol,
    symbolSize,
    itemStyle: { color: palette[MARKERS[marker].colour], opacity: 1 },
    clip: false,
    z: 5,
  };
}

export function createDoseSeries(trends: Trends, size: ChartSize, palette: ChartPalette): Series[] {
  const { bars, grouping } = trends;
  const halfWidth = (BUCKET_DAYS[grouping] * BAR_WIDTH_RATIO) / 2;

  const getCentre = ({ start }: DoseBar) => dayNumber(start) + (BUCKET_DAYS[grouping] - 1) / 2;

  function traceOutline(bar: DoseBar): number[][] {
    const [left, right] = [getCentre(bar) - halfWidth, getCentre(bar) + halfWidth];
    const top = bar.taken + bar.unconfirmed;
    return [
      [left, 0],
      [left, top],
      [right, top],
      [right, 0],
      [right, NaN],
    ];
  }

  const differentAmounts = bars
    .filter((bar) => bar.hasDifferentAmount)
    .map((bar) => [getCentre(bar), bar.taken]);
  const series: Series[] = [
    {
      ...SINGLE_PATH,
      id: 'taken',
      type: 'bar',
      data: bars.map((bar) => [getCentre(bar), bar.taken]),
      barWidth: 2 * halfWidth * createDayScale(trends, size).dayWidth,
      itemStyle: { color: palette.dose },
    },
    // A `large` bar series cannot be stroked, so the hollow bars are one line with gaps.
    {
      id: 'unconfirmed',
      type: 'line',
      data: bars.filter((bar) => bar.unconfirmed > 0).flatMap(traceOutline),
      symbol: 'none',
      lineStyle: { color: palette.dose, width: 1 },
    },
    createMarkerSeries('differentAmount', differentAmounts, 0.55 * size.fontSize, palette),
  ];
  return series.map((options) => ({ ...options, yAxisIndex: DOSE_AXIS_INDEX, clip: false }));
}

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

export function createInrSeries(trends: Trends, size: ChartSize, palette: ChartPalette): Series[] {
  const { readings, range } = trends;
  const isDense = hasDenseReadings(trends);
  const getPoint = ({ date, value }: Reading) => [dayNumber(date), value / INR_SCALE];
  const positions = isDense ? (['high', 'low'] as const) : (['in', 'high', 'low'] as const);
  const markerSeries = positions.map((position) => {
    const points = readings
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
      data: readings.map(getPoint),
      symbol: 'none',
      lineStyle: { color: palette.inr, width: size.fontSize * (isDense ? 0.07 : 0.15) },
      clip: false,
    },
    ...markerSeries,
  ];
}
