// Metro does not tree-shake, so `echarts/charts` would bundle every chart type.
import 'echarts/lib/chart/bar';
import 'echarts/lib/chart/line';
import 'echarts/lib/chart/scatter';
import 'echarts/lib/component/gridSimple';

import type { GridComponentOption } from 'echarts/components';
import type { ComposeOption } from 'echarts/core';

import { INR_SCALE } from '../diary/inr/reading';
import { listRangePeriods } from '../diary/inr/targetRange';
import { dayNumber } from '../diary/time/day';
import type { Trends } from '../diary/trends/trends';
import type { Localization } from '../i18n/localization';
import { type ChartSize, getDayExtent, getPlotInsets, listDateTicks } from './axes';
import { createInrSeries, getPlottedValue } from './inrSeries';
import type { ChartPalette } from './legend';
import { createDoseSeries, createNoteSeries, type Series } from './series';

/** Fractions of the plot height. The bars stay below the INR line, so that neither hides the other. */
const INR_HEIGHT_RATIO = 0.66;
const DOSE_HEIGHT_RATIO = 0.26;

const NOTE_SCALE = { min: 0, max: 1, ticks: [] };

function computeInrScale({ readings, range, bars }: Trends) {
  const values = readings.map(getPlottedValue);
  const periods = listRangePeriods(range);
  const lowerLimit = Math.min(INR_SCALE, ...periods.map(({ targetLow }) => targetLow));
  const upperLimit = Math.max(...periods.map(({ targetHigh }) => targetHigh));
  const lowest = Math.floor(values.reduce((a, b) => Math.min(a, b), lowerLimit) / INR_SCALE);
  const max = Math.ceil(values.reduce((a, b) => Math.max(a, b), upperLimit + 1) / INR_SCALE);
  const step = max - lowest > 5 ? 2 : 1;
  const ticks = [];
  for (let tick = max; tick >= lowest; tick -= step) ticks.unshift(tick);
  const heightRatio = bars.length > 0 ? INR_HEIGHT_RATIO : 1;
  return { min: max - (max - lowest) / heightRatio, max, ticks: readings.length > 0 ? ticks : [] };
}

function computeDoseScale({ bars, readings }: Trends) {
  const highest = Math.ceil(Math.max(1, ...bars.map((bar) => bar.taken + bar.unconfirmed)));
  const heightRatio = readings.length > 0 ? DOSE_HEIGHT_RATIO : 1;
  return { min: 0, max: highest / heightRatio, ticks: bars.length > 0 ? [0, highest] : [] };
}

/** Used for both the screen and the report. */
export function buildChartOption(
  trends: Trends,
  size: ChartSize,
  palette: ChartPalette,
  localization: Localization,
): ComposeOption<Series | GridComponentOption> {
  const labelStyle = { color: palette.text, fontSize: size.fontSize, margin: size.fontSize / 2 };
  const dateLabels = new Map(
    listDateTicks(trends, size, localization).map(({ day, label }) => [dayNumber(day), label]),
  );
  const dateTicks = [...dateLabels.keys()];
  const series = [
    ...(trends.readings.length > 0 ? createInrSeries(trends, size, palette, localization) : []),
    ...createDoseSeries(trends, size, palette),
    createNoteSeries(trends, size, palette),
  ];
  return {
    animation: false,
    // With `outerBoundsMode` or `containShape`, echarts would move the plot away from `createDayScale`.
    grid: { ...getPlotInsets(size), outerBoundsMode: 'none' },
    xAxis: {
      type: 'value',
      ...getDayExtent(trends),
      containShape: false,
      axisLine: { show: true, onZero: false, lineStyle: { color: palette.text } },
      axisTick: { show: true, customValues: dateTicks },
      axisLabel: {
        ...labelStyle,
        customValues: dateTicks,
        formatter: (value: number) => dateLabels.get(value) ?? '',
      },
      splitLine: { show: false },
    },
    yAxis: [computeInrScale(trends), computeDoseScale(trends), NOTE_SCALE].map(
      ({ min, max, ticks }) => ({
        type: 'value',
        show: ticks.length > 0,
        min,
        max,
        axisLine: { show: false, onZero: false },
        axisTick: { show: false, customValues: ticks },
        axisLabel: { ...labelStyle, customValues: ticks },
        splitLine: { lineStyle: { color: palette.grid, width: size.fontSize / 20 } },
      }),
    ),
    series: series.filter(({ data }) => (data as unknown[]).length > 0),
  };
}
