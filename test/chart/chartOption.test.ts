import { init } from 'echarts/core';

import { generateSampleDiary, SAMPLE_DAY_COUNTS } from '../../dev/sampleDiary';
import { buildChartOption } from '../../src/chart/chartOption';
import { renderChartSvg } from '../../src/chart/chartSvg';
import { computeChartLayout } from '../../src/chart/layout';
import { toDayIndex } from '../../src/diary/time/day';
import { readTrends } from '../../src/store/trends';
import { createPatient, openApp } from '../support/patient';

const SIZE = { width: 360, height: 250, fontSize: 14 };
const PALETTE = {
  text: '#010101',
  grid: '#020202',
  band: '#030303',
  inr: '#040404',
  outOfRange: '#050505',
  dose: '#060606',
  limit: '#070707',
  outOfRangeText: '#080808',
};

async function buildAllTimeChart(app) {
  const trends = await readTrends(app.store, null);
  const layout = computeChartLayout(trends, SIZE, app.state.localization);
  const option = buildChartOption(trends, layout, PALETTE, app.state.localization);
  return { layout, option, svg: renderChartSvg(option, SIZE.width, SIZE.height) };
}

describe('a chart with extreme readings and an unconfirmed dose', () => {
  let chart;
  beforeAll(async () => {
    const app = await createPatient();
    await app.savePlan([1], { from: '2027-02-20', pastTaken: true });
    await app.addInr('2027-02-20', 0.5);
    await app.addInr('2027-02-25', 2.5);
    await app.addInr('2027-03-04', 10);
    chart = await buildAllTimeChart(app);
  });

  test('has every INR inside its axis', () => {
    const [{ min, max }] = chart.option.yAxis;
    expect(min).toBeLessThan(0.5);
    expect(max).toBeGreaterThanOrEqual(10);
  });

  test('uses a different marker shape for in range, high and low', () => {
    const symbols = chart.option.series
      .filter(({ id }) => ['in', 'high', 'low'].includes(id))
      .map(({ symbol }) => symbol);
    expect(new Set(symbols).size).toBe(3);
  });

  test('draws the unconfirmed dose as an outline', () => {
    expect(chart.svg).toMatch(new RegExp(`fill="none"[^>]* stroke="${PALETTE.dose}"`));
  });

  test('maps a date to the x that the layout expects', () => {
    const instance = init(null, null, { renderer: 'svg', ssr: true, ...SIZE });
    instance.setOption(chart.option);
    const x = instance.convertToPixel({ xAxisIndex: 0 }, toDayIndex('2027-02-25'));
    instance.dispose();
    expect(chart.layout.dayScale.getX('2027-02-25')).toBeCloseTo(x);
  });
});

describe('a chart of 50 years', () => {
  let app;
  let chart;
  beforeAll(async () => {
    app = await openApp();
    await app.store.write(({ now }) => generateSampleDiary(SAMPLE_DAY_COUNTS.get('50y'), now, 1));
    chart = await buildAllTimeChart(app);
  });

  test('has every reading on its line', async () => {
    const line = chart.option.series.find(({ id }) => id === 'inr');
    expect(line.data).toHaveLength((await app.readDiary()).readings.length);
  });

  test('is under 150 KB as SVG', () => {
    expect(chart.svg.length).toBeLessThan(150_000);
  });
});
