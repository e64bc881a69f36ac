import { render } from '@testing-library/react-native';

import { renderChartSvg } from '../../../src/chart/chartSvg';
import ChartSurface from '../../../src/phone/ChartSurface';
import { installFontProvider, rasteriseCanvas } from './rasterise';
import { buildSampleOption, CHART_SIZE, PALETTE } from './sampleChart';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));

const UNPAINTED = '#000000';

beforeAll(() => {
  installFontProvider();
  // Skia warns about the deprecated path methods that the echarts wrapper calls.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

async function paintChart(trendOverrides) {
  await render(<ChartSurface option={buildSampleOption(trendOverrides)} {...CHART_SIZE} />);
  return rasteriseCanvas();
}

const countPixels = (pixels, colour) => pixels.flat().filter((pixel) => pixel === colour).length;

test.each([
  ['inside the target band', 265, 86, PALETTE.band],
  ['above the target band', 80, 50, UNPAINTED],
  ['on the upper limit', 80, 70, PALETTE.limit],
  ['on the lower limit', 80, 103, PALETTE.limit],
  ['inside the in-range marker', 115, 87, PALETTE.inr],
  ['on the INR line', 228, 61, PALETTE.inr],
  ['inside the high marker', 265, 57, PALETTE.outOfRange],
  ['inside the low marker', 378, 120, PALETTE.outOfRange],
  ['near the top of a full dose bar', 78, 188, PALETTE.dose],
  ['above a half dose bar', 115, 188, UNPAINTED],
  ['inside a half dose bar', 115, 210, PALETTE.dose],
  ['inside a hollow unconfirmed bar', 153, 210, UNPAINTED],
])('the pixel %s (%i, %i) is %s', async (_description, x, y, expectedColour) => {
  const pixels = await paintChart();
  expect(pixels[y][x]).toBe(expectedColour);
});

test('paints the date labels below the plot', async () => {
  const labelRows = (await paintChart()).slice(230);
  expect(countPixels(labelRows, PALETTE.text)).toBeGreaterThan(100);
});

test.each([
  ['the upper limit', { left: 0, right: 55, top: 60, bottom: 80 }, PALETTE.inr],
  ['the lower limit', { left: 0, right: 55, top: 93, bottom: 113 }, PALETTE.inr],
  ["the dose's unit", { left: 440, right: 488, top: 150, bottom: 172 }, PALETTE.text],
])('paints a label for %s', async (_description, { left, right, top, bottom }, colour) => {
  const region = (await paintChart()).slice(top, bottom).map((row) => row.slice(left, right));
  expect(countPixels(region, colour)).toBeGreaterThan(50);
});

test("paints a tick's digits at the chart's font size", async () => {
  const tickRows = (await paintChart()).slice(125, 150).map((row) => row.slice(0, 55));
  const digitHeight = tickRows.filter((row) => row.includes(PALETTE.text)).length;
  expect(digitHeight).toBeGreaterThan(0.65 * CHART_SIZE.fontSize);
});

test('paints a note as a bar above the doses', async () => {
  const pixels = await paintChart({ noteSpans: [{ from: '2027-03-04', to: '2027-03-05' }] });
  expect(pixels[160][209]).toBe(PALETTE.text);
});

test('paints a label beside a reading with a sign', async () => {
  const pixels = await paintChart({ readings: [{ date: '2027-03-09', value: 800, sign: '>' }] });
  expect(countPixels(pixels, PALETTE.outOfRangeText)).toBeGreaterThan(20);
});

test('a new option replaces the painted series', async () => {
  const { rerender } = await render(<ChartSurface option={buildSampleOption()} {...CHART_SIZE} />);
  await rerender(<ChartSurface option={buildSampleOption({ readings: [] })} {...CHART_SIZE} />);
  const pixels = await rasteriseCanvas();
  expect(countPixels(pixels, PALETTE.dose)).toBeGreaterThan(0);
  expect(countPixels(pixels, PALETTE.inr)).toBe(0);
});

test('chartSvg returns SVG after the Skia renderer is registered', () => {
  const svg = renderChartSvg(buildSampleOption(), CHART_SIZE.width, CHART_SIZE.height);
  expect(svg).toMatch(/^<svg /);
  expect(svg).toContain(`fill="${PALETTE.outOfRange}"`);
});
