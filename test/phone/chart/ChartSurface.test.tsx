import { render } from '@testing-library/react-native';

import { chartSvg } from '../../../src/chart/chartSvg';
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
  ['inside the target band', 60, 86, PALETTE.band],
  ['above the target band', 60, 50, UNPAINTED],
  ['inside the in-range marker', 95, 86, PALETTE.inr],
  ['on the INR line', 218, 53, PALETTE.inr],
  ['inside the high marker', 258, 46, PALETTE.outOfRange],
  ['inside the low marker', 378, 130, PALETTE.outOfRange],
  ['near the top of a full dose bar', 58, 175, PALETTE.dose],
  ['above a half dose bar', 98, 175, UNPAINTED],
  ['inside a half dose bar', 98, 210, PALETTE.dose],
  ['inside a hollow unconfirmed bar', 138, 210, UNPAINTED],
])('the pixel %s (%i, %i) is %s', async (_description, x, y, expectedColour) => {
  const pixels = await paintChart();
  expect(pixels[y][x]).toBe(expectedColour);
});

test('paints the date labels below the plot', async () => {
  const labelRows = (await paintChart()).slice(230);
  expect(countPixels(labelRows, PALETTE.text)).toBeGreaterThan(100);
});

test('paints a note as a bar above the plot', async () => {
  const pixels = await paintChart({ noteSpans: [{ from: '2027-03-04', to: '2027-03-05' }] });
  expect(pixels[6][198]).toBe(PALETTE.text);
});

test('paints a label beside a reading with a sign', async () => {
  const pixels = await paintChart({ readings: [{ date: '2027-03-09', value: 800, sign: '>' }] });
  const leftOfMarker = pixels.map((row) => row.slice(0, 366));
  expect(countPixels(leftOfMarker, PALETTE.outOfRange)).toBeGreaterThan(20);
});

test('a new option replaces the painted series', async () => {
  const { rerender } = await render(<ChartSurface option={buildSampleOption()} {...CHART_SIZE} />);
  await rerender(<ChartSurface option={buildSampleOption({ readings: [] })} {...CHART_SIZE} />);
  const pixels = await rasteriseCanvas();
  expect(countPixels(pixels, PALETTE.dose)).toBeGreaterThan(0);
  expect(countPixels(pixels, PALETTE.inr)).toBe(0);
});

test('chartSvg returns SVG after the Skia renderer is registered', () => {
  const svg = chartSvg(buildSampleOption(), CHART_SIZE.width, CHART_SIZE.height);
  expect(svg).toMatch(/^<svg /);
  expect(svg).toContain(`fill="${PALETTE.outOfRange}"`);
});
