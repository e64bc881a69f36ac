import { render } from '@testing-library/react-native';

import { chartSvg } from '../../../src/chart/chartSvg';
import ChartSurface from '../../../src/phone/ChartSurface';
import { buildChartOption, CHART_SIZE, COLOURS } from './chartOption';
import { installFontProvider, rasteriseCanvas } from './rasterise';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));

const UNPAINTED = '#000000';

beforeAll(() => {
  installFontProvider();
  // Skia warns about the deprecated path methods that the echarts wrapper calls.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

async function paintChart() {
  await render(<ChartSurface option={buildChartOption()} {...CHART_SIZE} />);
  return rasteriseCanvas();
}

const countPixels = (pixels, colour) => pixels.flat().filter((pixel) => pixel === colour).length;

test.each([
  ['inside the lower step of the area', 100, 190, COLOURS.area],
  ['above the lower step of the area', 100, 150, UNPAINTED],
  ['inside the upper step of the area', 120, 150, COLOURS.area],
  ['inside the bar', 350, 170, COLOURS.bar],
  ['on a dash', 55, 90, COLOURS.dashedLine],
  ['between two dashes', 65, 90, UNPAINTED],
  ['at the upper left of the circle', 102, 42, COLOURS.symbol],
  ['at the upper left of the triangle', 262, 42, UNPAINTED],
  ['at the lower left of the triangle', 259, 63, COLOURS.symbol],
])('the pixel %s (%i, %i) is %s', async (_description, x, y, expectedColour) => {
  const pixels = await paintChart();
  expect(pixels[y][x]).toBe(expectedColour);
});

test('paints the axis labels', async () => {
  expect(countPixels(await paintChart(), COLOURS.label)).toBeGreaterThan(100);
});

test('a new option replaces the painted series', async () => {
  const option = buildChartOption();
  const { rerender } = await render(<ChartSurface option={option} {...CHART_SIZE} />);
  await rerender(
    <ChartSurface option={{ ...option, series: option.series.slice(0, 1) }} {...CHART_SIZE} />,
  );
  const pixels = await rasteriseCanvas();
  expect(countPixels(pixels, COLOURS.area)).toBeGreaterThan(0);
  expect(countPixels(pixels, COLOURS.symbol)).toBe(0);
});

test('chartSvg returns SVG after the Skia renderer is registered', () => {
  const svg = chartSvg(buildChartOption(), CHART_SIZE.width, CHART_SIZE.height);
  expect(svg).toMatch(/^<svg /);
  expect(svg).toContain(`fill="${COLOURS.symbol}"`);
});
