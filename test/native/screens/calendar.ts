import { THURSDAY_NOON } from '../../acceptance/steps';
import { app } from '../app';
import { computeLayout } from '../layout/computeLayout';

const findBox = async (testId) =>
  (await computeLayout()).boxes.find(({ view }) => view.testId === testId);

beforeEach(async () => {
  await app.install(THURSDAY_NOON, { sample: 'month', width: 390 });
  await app.tap('Calendar');
});

test('a month of five weeks is 436 dp tall', async () => {
  expect((await findBox('month-grid')).height).toBeCloseTo(436, 0);
});

test('each day fills a row at 200% text', async () => {
  await app.setTextScale(2);
  expect((await findBox('calendar-day')).width).toBeGreaterThan(350);
});
