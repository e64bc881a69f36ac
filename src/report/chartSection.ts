import { html, raw } from 'hono/html';

import { buildChartOption } from '../chart/chartOption';
import { renderChartSvg } from '../chart/chartSvg';
import { computeChartLayout } from '../chart/layout';
import { type ChartPalette, formatChartCaption, listLegendItems } from '../chart/legend';
import type { ReportData } from '../diary/trends/reportData';
import type { Trends } from '../diary/trends/trends';
import type { Localization } from '../i18n/localization';
import { frameSection, measureFrame, measureParagraph, type Section } from './sections';

export const GREYSCALE: ChartPalette = {
  text: '#000000',
  grid: '#aaaaaa',
  band: '#e0e0e0',
  limit: '#666666',
  inr: '#000000',
  outOfRange: '#000000',
  outOfRangeText: '#000000',
  dose: '#666666',
};
const MAX_CHART_HEIGHT_PT = 180;
const MIN_CHART_HEIGHT_PT = 96;
const UNTITLED_GAP_PT = 6;
const FONT_SIZE_PT = 9;
const PX_PER_PT = 4 / 3;

export const CHART_CSS = `
  .chart > svg { display: block }
  .legend span { white-space: nowrap; margin-right: 8pt }
  .legend svg { width: 7pt; height: 7pt; overflow: visible }`;

/** A table that is switched off takes its series with it, unless the chart is printed alone. */
function selectChartedTrends({ trends, sections }: ReportData): Trends {
  const [showsDoses, showsReadings] = [sections.includes('doses'), sections.includes('readings')];
  if (showsDoses === showsReadings) return trends;
  return showsDoses
    ? { ...trends, readings: [] }
    : { ...trends, bars: [], incomparableThrough: null };
}

function renderPlot(trends: Trends, localization: Localization, width: number, height: number) {
  const size = {
    width: Math.floor(width * PX_PER_PT),
    height: Math.floor(height * PX_PER_PT),
    fontSize: FONT_SIZE_PT * PX_PER_PT,
  };
  const layout = computeChartLayout(trends, size, localization);
  const option = buildChartOption(trends, layout, GREYSCALE, localization);
  // The option contains only numbers and dates, so the SVG contains no patient text.
  return raw(renderChartSvg(option, size.width, size.height));
}

/** `freeHeight` is what remains of page 1. The chart shrinks towards it, but stays legible. */
export function createChartSection(
  data: ReportData,
  localization: Localization,
  width: number,
  freeHeight: number,
): Section {
  const noteSpans = data.sections.includes('comments') ? data.trends.noteSpans : [];
  const trends = { ...selectChartedTrends(data), noteSpans };
  const legendItems = listLegendItems(trends, GREYSCALE, localization);
  const legend = legendItems.map(
    ({ label, path, fill, stroke }) =>
      html`<span
        ><svg viewBox="0 0 12 12"><path d="${path}" fill="${fill}" stroke="${stroke}" /></svg>
        ${label}</span
      > `,
  );
  // "MM" reserves the width of a marker and its margin.
  const legendHeight = measureParagraph(
    legendItems.map(({ label }) => `MM${label}`).join(' '),
    width,
  );
  const untitledFrame = { footnote: formatChartCaption(trends, localization), width };
  const titledFrame = { ...untitledFrame, title: localization.t.tabs.Chart };
  // On a full page the title gives way, because the legend also says what the chart shows.
  const fitsTitle = freeHeight - measureFrame(titledFrame) - legendHeight >= MIN_CHART_HEIGHT_PT;
  const frame = fitsTitle ? titledFrame : untitledFrame;
  const gap = fitsTitle ? 0 : UNTITLED_GAP_PT;
  const fittingHeight = Math.floor(freeHeight - measureFrame(frame) - legendHeight);
  const height = Math.min(Math.max(fittingHeight, MIN_CHART_HEIGHT_PT), MAX_CHART_HEIGHT_PT);
  return frameSection(frame, {
    frameHeight: 0,
    rowHeights: legendItems.length > 0 ? [height + legendHeight] : [],
    render: () =>
      html`<div class="chart" style="padding-top:${gap}pt">
          ${renderPlot(trends, localization, width, height - gap)}
        </div>
        <p class="legend">${legend}</p>`,
  });
}
