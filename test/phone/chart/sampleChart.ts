import { buildChartOption } from '../../../src/chart/chartOption';
import { computeChartLayout } from '../../../src/chart/layout';
import { createEnglishLocalization } from '../../../src/i18n/localization';

/** The plot spans x = 59–434 px and y = 12–220 px. Day `n` of March is at x = 40.5 + 37.5n. */
export const CHART_SIZE = { width: 488, height: 260, fontSize: 20 };

export const PALETTE = {
  text: '#ff00ff',
  grid: '#808080',
  band: '#00ff00',
  inr: '#0000ff',
  outOfRange: '#ff0000',
  outOfRangeText: '#800000',
  limit: '#ffff00',
  dose: '#00ffff',
};

/** The INR axis has 4.0 at y = 37 px, and 33.2 px per unit. */
const TRENDS = {
  span: { from: '2027-03-01', to: '2027-03-10' },
  range: { targetLow: 200, targetHigh: 300 },
  grouping: 'day',
  noteSpans: [],
  readings: [
    { date: '2027-03-02', value: 250 },
    { date: '2027-03-06', value: 350 },
    { date: '2027-03-09', value: 150 },
  ],
  bars: [
    { start: '2027-03-01', taken: 5, unconfirmed: 0 },
    { start: '2027-03-02', taken: 2.5, unconfirmed: 0 },
    { start: '2027-03-03', taken: 0, unconfirmed: 5 },
  ],
};

export function buildSampleOption(trendOverrides = {}) {
  const localization = createEnglishLocalization({ region: 'GB' });
  const trends = { ...TRENDS, ...trendOverrides };
  const layout = computeChartLayout(trends, CHART_SIZE, localization);
  return buildChartOption(trends, layout, PALETTE, localization);
}
