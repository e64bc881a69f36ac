import type { BarSeriesOption, LineSeriesOption, ScatterSeriesOption } from 'echarts/charts';

import type { RangePosition } from '../diary/inr/reading';
import { toDayIndex } from '../diary/time/day';
import type { DoseBar, Trends } from '../diary/trends/trends';
import { BUCKET_DAYS } from './dayAxis';
import type { ChartLayout } from './layout';
import { type ChartPalette, MARKERS } from './legend';

export type Series = BarSeriesOption | LineSeriesOption | ScatterSeriesOption;

const DOSE_AXIS_INDEX = 1;
const BAR_WIDTH_RATIO = 0.62;

/** `large` draws a series as one path instead of one per point. It supports built-in symbols only. */
const SINGLE_PATH = { large: true, largeThreshold: 0, progressive: 0 };

/** Unless `showSymbol` is false, echarts visits every point to decide that it has no symbol. */
export const PLAIN_LINE = { type: 'line', symbol: 'none', showSymbol: false, clip: false } as const;

export function createMarkerSeries(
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

export function createDoseSeries(
  trends: Trends,
  { size, dayScale }: ChartLayout,
  palette: ChartPalette,
): Series[] {
  const { bars, grouping } = trends;
  const halfWidth = (BUCKET_DAYS[grouping] * BAR_WIDTH_RATIO) / 2;

  const getCentre = ({ start }: DoseBar) => toDayIndex(start) + (BUCKET_DAYS[grouping] - 1) / 2;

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
      data: bars.filter((bar) => bar.taken > 0).map((bar) => [getCentre(bar), bar.taken]),
      barWidth: 2 * halfWidth * dayScale.dayWidth,
      itemStyle: { color: palette.dose },
    },
    // A `large` bar series cannot be stroked, so the hollow bars are one line with gaps.
    {
      ...PLAIN_LINE,
      id: 'unconfirmed',
      data: bars.filter((bar) => bar.unconfirmed > 0).flatMap(traceOutline),
      lineStyle: { color: palette.dose, width: 1 },
    },
    createMarkerSeries('differentAmount', differentAmounts, 0.55 * size.fontSize, palette),
  ];
  return series.map((options) => ({ ...options, yAxisIndex: DOSE_AXIS_INDEX, clip: false }));
}

/** Draws the days that have a note as bars above the doses. */
export function createNoteSeries(
  trends: Trends,
  { size, noteY, dayScale, rightAxis }: ChartLayout,
  palette: ChartPalette,
): Series {
  const thickness = 0.28 * size.fontSize;
  const y = rightAxis.scale.getValue(noteY);
  return {
    ...PLAIN_LINE,
    id: 'notes',
    yAxisIndex: DOSE_AXIS_INDEX,
    data: trends.noteSpans.flatMap(({ from, to }) => [
      [toDayIndex(from) - 0.5, y],
      [toDayIndex(to) + 0.5, y],
      [toDayIndex(to) + 0.5, NaN],
    ]),
    lineStyle: { color: palette[MARKERS.note.colour], width: thickness, cap: 'round' },
  };
}
