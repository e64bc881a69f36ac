import { buildChartOption } from '../../src/chart/chartOption';
import { renderChartSvg } from '../../src/chart/chartSvg';
import { computeChartLayout } from '../../src/chart/layout';
import { addDays, toDayIndex } from '../../src/diary/time/day';
import { GREYSCALE } from '../../src/report/chartSection';
import { readTrends } from '../../src/store/trends';
import { createPatient } from '../support/patient';

const SIZE = { width: 720, height: 250, fontSize: 14 };

async function buildChart(app, monthCount = 3) {
  const trends = await readTrends(app.store, monthCount);
  const layout = computeChartLayout(trends, SIZE, app.state.localization);
  const option = buildChartOption(trends, layout, GREYSCALE, app.state.localization);
  return { option, getData: (seriesId) => option.series.find(({ id }) => id === seriesId).data };
}

describe('a reading of >8', () => {
  let chart;
  beforeAll(async () => {
    const app = await createPatient();
    await app.addInr('2027-03-01', 8, { sign: '>' });
    chart = await buildChart(app);
  });

  test('lies above 8 and inside the axis', () => {
    const [[, y]] = chart.getData('high');
    expect(y).toBeGreaterThan(8);
    expect(y).toBeLessThanOrEqual(chart.option.yAxis[0].max);
  });

  test('is labelled with its sign', () => {
    expect(renderChartSvg(chart.option, SIZE.width, SIZE.height)).toContain('&gt;8.0');
  });
});

test.each([
  [56, [2, 3]],
  [57, [2, NaN, 3]],
])('readings %i days apart give the line %j', async (dayCount, expectedValues) => {
  const app = await createPatient();
  await app.addInr(addDays('2027-03-01', -dayCount), 2);
  await app.addInr('2027-03-01', 3);
  expect((await buildChart(app)).getData('inr').map(([, y]) => y)).toEqual(expectedValues);
});

test('a note with no end is marked from its first day through today', async () => {
  const app = await createPatient();
  await app.addNote('Antibiotic', '2027-03-01', null);
  const [[left], [right]] = (await buildChart(app, 1)).getData('notes');
  expect([left, right]).toEqual([toDayIndex('2027-03-01') - 0.5, toDayIndex('2027-03-04') + 0.5]);
});
