import type { Trends } from '../diary/trends/trends';
import { measureText } from '../graphics/textLayout';
import type { Localization } from '../i18n/localization';
import { createDayScale } from './dayAxis';
import type { ChartSize } from './geometry';
import { type AxisLabel, computeDoseAxis, computeInrAxis, LINE_HEIGHT_EMS } from './valueAxes';

export const LABEL_MARGIN_EMS = 0.6;

const TOP_INSET_EMS = 0.6;
const BOTTOM_INSET_EMS = 2;
const EDGE_MARGIN_EMS = 0.5;

/** The share of the plot's height. The bars stay below the INR line, so neither hides the other. */
const DOSE_HEIGHT_RATIO = 0.17;

const measureAxisEms = (labels: readonly AxisLabel[]) =>
  Math.max(0, ...labels.map(({ text }) => measureText(text))) + LABEL_MARGIN_EMS + EDGE_MARGIN_EMS;

/**
 * Positions the plot and the labels of its value axes. Echarts measures text differently under each
 * renderer, so its own avoidance of overlaps would differ between the screen and the report.
 */
export function computeChartLayout(trends: Trends, size: ChartSize, localization: Localization) {
  const { width, height, fontSize } = size;
  const lineHeight = LINE_HEIGHT_EMS * fontSize;
  const top = TOP_INSET_EMS * fontSize;
  const bottom = height - BOTTOM_INSET_EMS * fontSize;
  // Echarts drops a label that lies outside its axis, so the title starts a pixel inside the plot.
  const fullPanel = { top: top + 1 + lineHeight, bottom, fontSize };
  const doseTop = bottom - DOSE_HEIGHT_RATIO * (bottom - top);
  const isSplit = trends.readings.length > 0 && trends.bars.length > 0;
  const inrPanel = isSplit ? { ...fullPanel, bottom: doseTop - 2 * lineHeight } : fullPanel;
  const dosePanel = isSplit ? { ...fullPanel, top: doseTop } : fullPanel;

  const { leftLabels, rightLabels, ...inrAxis } = computeInrAxis(trends, inrPanel, localization);
  const doseAxis = computeDoseAxis(trends, dosePanel, localization);
  const leftAxis = { ...inrAxis, labels: leftLabels };
  const rightAxis = { ...doseAxis, labels: [...rightLabels, ...doseAxis.labels] };
  const left = measureAxisEms(leftAxis.labels) * fontSize;
  const right = width - measureAxisEms(rightAxis.labels) * fontSize;
  return {
    size,
    plot: { left, right, top, bottom },
    noteY: dosePanel.top - lineHeight,
    leftAxis,
    rightAxis,
    dayScale: createDayScale(trends, left, right),
  };
}

export type ChartLayout = ReturnType<typeof computeChartLayout>;
