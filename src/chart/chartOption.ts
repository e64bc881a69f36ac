// Metro does not tree-shake, so `echarts/charts` would bundle every chart type.
import 'echarts/lib/chart/bar';
import 'echarts/lib/chart/line';
import 'echarts/lib/chart/scatter';
import 'echarts/lib/component/gridSimple';

import type { GridComponentOption } from 'echarts/components';
import type { ComposeOption } from 'echarts/core';

import { toDayIndex } from '../diary/time/day';
import type { Trends } from '../diary/trends/trends';
import type { Localization } from '../i18n/localization';
import { listDateLabels } from './dayAxis';
import { createInrSeries } from './inrSeries';
import { type ChartLayout, LABEL_MARGIN_EMS } from './layout';
import type { ChartPalette } from './legend';
import { createDoseSeries, createNoteSeries, type Series } from './series';

/** Shows each text at its axis value, and no other label. */
function createLabelOption(
  entries: [number, string][],
  { size }: ChartLayout,
  palette: ChartPalette,
) {
  const textsByValue = new Map(entries);
  return {
    color: palette.text,
    fontSize: size.fontSize,
    margin: LABEL_MARGIN_EMS * size.fontSize,
    showMinLabel: true,
    showMaxLabel: true,
    customValues: [...textsByValue.keys()],
    formatter: (value: number) => textsByValue.get(value) ?? '',
  };
}

function createValueAxisOption(
  { scale, ticks, labels }: ChartLayout['leftAxis' | 'rightAxis'],
  layout: ChartLayout,
  palette: ChartPalette,
) {
  const { fontSize } = layout.size;
  const entries = labels.map(({ text, y, style }): [number, string] => [
    scale.getValue(y),
    `{${style}|${text}}`,
  ]);
  // The Skia painter draws rich text at 12 px unless its own style has a `fontSize`.
  const rich = {
    tick: { fontSize, color: palette.text },
    title: { fontSize, fontWeight: 'bold', color: palette.text },
    limit: { fontSize, fontWeight: 'bold', color: palette.inr },
  } as const;
  return {
    type: 'value' as const,
    show: labels.length > 0,
    min: scale.getValue(layout.plot.bottom),
    max: scale.getValue(layout.plot.top),
    axisLine: { show: false, onZero: false },
    axisTick: { show: false, customValues: ticks },
    axisLabel: { ...createLabelOption(entries, layout, palette), rich },
    splitLine: { lineStyle: { color: palette.grid, width: fontSize / 20 } },
  };
}

/** Used for both the screen and the report. */
export function buildChartOption(
  trends: Trends,
  layout: ChartLayout,
  palette: ChartPalette,
  localization: Localization,
): ComposeOption<Series | GridComponentOption> {
  const { size, plot, dayScale } = layout;
  const dateLabels = listDateLabels(trends, dayScale, size, localization);
  const series = [
    ...(trends.readings.length > 0 ? createInrSeries(trends, layout, palette, localization) : []),
    ...createDoseSeries(trends, layout, palette),
    createNoteSeries(trends, layout, palette),
  ];
  return {
    animation: false,
    // With `outerBoundsMode` or `containShape`, echarts would move the plot away from `layout`.
    grid: {
      left: plot.left,
      top: plot.top,
      width: plot.right - plot.left,
      height: plot.bottom - plot.top,
      outerBoundsMode: 'none',
    },
    xAxis: {
      type: 'value',
      min: dayScale.min,
      max: dayScale.max,
      containShape: false,
      axisLine: { show: true, onZero: false, lineStyle: { color: palette.dose } },
      axisTick: { show: true, customValues: dateLabels.map(({ day }) => toDayIndex(day)) },
      axisLabel: createLabelOption(
        dateLabels.map(({ x, text }) => [dayScale.getValue(x), text]),
        layout,
        palette,
      ),
      splitLine: { show: false },
    },
    yAxis: [
      { ...createValueAxisOption(layout.leftAxis, layout, palette), position: 'left' },
      { ...createValueAxisOption(layout.rightAxis, layout, palette), position: 'right' },
    ],
    series: series.filter(({ data }) => (data as unknown[]).length > 0),
  };
}
