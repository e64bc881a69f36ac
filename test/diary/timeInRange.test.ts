import { computeTimeInRange } from '../../src/diary/inr/timeInRange';
import { edges, series } from '../fixtures/time-in-range.json';

function computeForCase({ readings, range: [low, high] }, span) {
  const storedReadings = readings.map(([date, value]) => ({
    date,
    value: Math.round(value * 100),
  }));
  return computeTimeInRange(
    storedReadings,
    { targetLow: Math.round(low * 100), targetHigh: Math.round(high * 100) },
    span,
  );
}

const matchPercent = (expected) => (expected === null ? undefined : expect.closeTo(expected, 6));

test.each([...series, ...edges])('case %# agrees to six decimals', (testCase) => {
  expect(computeForCase(testCase)?.percentages.in).toEqual(matchPercent(testCase.expectedPercent));
});

test.each(series)('case %# agrees to six decimals within its window', (testCase) => {
  const [from, to] = testCase.window;
  expect(computeForCase(testCase, { from, to }).percentages.in).toEqual(
    matchPercent(testCase.expectedPercentInWindow),
  );
});

test('an interval that crosses both limits is split into below, in and above', () => {
  const readings = [
    ['2024-01-01', 4],
    ['2024-01-21', 1.5],
  ];
  expect(computeForCase({ readings, range: [2, 3] })).toEqual({
    percentages: { low: 20, in: 40, high: 40 },
    dayCount: 20,
  });
});
