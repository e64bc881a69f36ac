import { buildChartOption } from '../../src/chart/chartOption';
import { computeChartLayout } from '../../src/chart/layout';
import { getReadingPosition, listRangePeriods } from '../../src/diary/inr/targetRange';
import { computeTimeInRange } from '../../src/diary/inr/timeInRange';
import { toDayIndex } from '../../src/diary/time/day';
import { formatRangeHistory } from '../../src/i18n/formats/rangeFormats';
import { GREYSCALE } from '../../src/report/chartSection';
import { deleteTargetRange, saveTargetRange } from '../../src/store/inr/targetRange';
import { readTrends } from '../../src/store/trends';
import { createPatient, openApp } from '../support/patient';
import { createReport, extractText } from '../support/report';
import { createBackupText, restoreText } from '../support/transfer';

const saveRange = (app, targetLow, targetHigh, from) =>
  saveTargetRange(app.store, { targetLow, targetHigh, from });

const describeRanges = (app) => formatRangeHistory(app.state.profile, app.state.localization);

let app;
beforeEach(async () => {
  app = await createPatient();
  await app.addInr('2026-12-01', 2.1);
  await app.addInr('2026-12-21', 2.2);
  await app.addInr('2027-01-10', 2.3);
  await app.addInr('2027-01-30', 2.4);
  await saveRange(app, 250, 350, '2027-02-09');
});

test.each([
  ['2027-02-08', 'in'],
  ['2027-02-09', 'low'],
])('with a new range from 9 February, 2.4 on %s is "%s"', (date, expected) => {
  expect(getReadingPosition({ date, value: 240, sign: null }, app.state.profile)).toBe(expected);
});

test('a report of the earlier months judges them by their own range', async () => {
  const text = extractText(
    (await createReport(app, { periodDays: 62, periodEnd: '2027-01-31' })).html,
  );
  expect(text).toContain('0% | 100% | 0% | 60 | 4 of 4');
  expect(text).not.toContain('| Low');
});

test('the report names both ranges with their dates', async () => {
  expect(extractText((await createReport(app, { periodDays: 90 })).html)).toContain(
    'Target INR range: 2.0–3.0 until 8 Feb 2027; 2.5–3.5 since 9 Feb 2027',
  );
});

test('a change of range cuts an interval at the first day of the new range', () => {
  const readings = [
    { date: '2027-02-04', value: 200 },
    { date: '2027-02-24', value: 300 },
  ];
  // 5 days in the former range, 5 days below 2.5, then 10 days in the new range.
  expect(computeTimeInRange(readings, app.state.profile)).toEqual({
    percentages: { low: 25, in: 75, high: 0 },
    dayCount: 20,
  });
});

test("the chart's band steps up on the first day of the new range", async () => {
  const size = { width: 400, height: 300, fontSize: 12 };
  const { localization } = app.state;
  const trends = await readTrends(app.store, 3);
  const layout = computeChartLayout(trends, size, localization);
  const { series } = buildChartOption(trends, layout, GREYSCALE, localization);
  const stepX = toDayIndex('2027-02-09') - 0.5;
  expect(series.filter(({ name }) => name === 'target')).toMatchObject([
    { areaStyle: { origin: 2 }, data: [expect.anything(), [stepX, 3]] },
    { areaStyle: { origin: 2.5 }, data: [[stepX, 3.5], expect.anything()] },
  ]);
});

test.each([
  ['of all results leaves one range', null, '2.5–3.0'],
  [
    'of the latest range keeps the former one',
    '2027-02-09',
    '2.0–3.0 until 8 Feb 2027; 2.5–3.0 since 9 Feb 2027',
  ],
])('a correction %s', async (_name, from, expected) => {
  await saveRange(app, 250, 300, from);
  expect(describeRanges(app)).toBe(expected);
});

test('correcting the latest range to the former one leaves no change of range', async () => {
  await saveRange(app, 200, 300, '2027-02-09');
  expect(describeRanges(app)).toBe('2.0–3.0');
});

test('a range cannot start after today', async () => {
  await expect(saveRange(app, 300, 400, '2027-03-05')).rejects.toMatchObject({
    reason: 'futureTime',
  });
});

test.each([
  [0, '2.5–3.5 until 28 Feb 2027; 3.0–4.0 since 1 Mar 2027'],
  [1, '2.0–3.0 until 28 Feb 2027; 3.0–4.0 since 1 Mar 2027'],
  [2, '2.0–3.0 until 8 Feb 2027; 2.5–3.5 since 9 Feb 2027'],
])('removing the range at index %i of three leaves "%s"', async (index, expected) => {
  await saveRange(app, 300, 400, '2027-03-01');
  await deleteTargetRange(app.store, listRangePeriods(app.state.profile)[index]);
  expect(describeRanges(app)).toBe(expected);
});

test('a backup restores the former ranges', async () => {
  const restoredApp = await openApp();
  await restoreText(restoredApp, await createBackupText(app));
  expect(describeRanges(restoredApp)).toBe('2.0–3.0 until 8 Feb 2027; 2.5–3.5 since 9 Feb 2027');
});

test.each([
  ['out of date order', { targetLow: 2, targetHigh: 3, lastDay: '2026-01-01' }],
  ['inverted', { targetLow: 3, targetHigh: 2, lastDay: '2027-02-20' }],
])('a backup with a former range that is %s is refused', async (_name, formerRange) => {
  const backup = JSON.parse(await createBackupText(app));
  backup.profile.formerRanges.push(formerRange);
  await expect(restoreText(app, JSON.stringify(backup))).rejects.toMatchObject({
    reason: 'invalidField',
  });
});
