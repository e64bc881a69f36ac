import { DateTime } from 'luxon';

import { getMonthSpan, getWeekSpan, isDay, listDays } from '../../src/diary/time/day';
import { correctInstant, resolveInstant } from '../../src/diary/time/instant';

test.each([
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['2026-02-30', false],
  ['2026-13-01', false],
  ['2026-3-1', false],
])('%s is a day: %s', (text, valid) => expect(isDay(text)).toBe(valid));

test('each month has only its own number of days', () => {
  const numbers = Array.from({ length: 33 }, (_, index) => String(index).padStart(2, '0'));
  const countDays = (month) => numbers.filter((day) => isDay(`2027-${month}-${day}`)).length;
  expect(numbers.slice(1, 13).map(countDays)).toEqual([
    31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31,
  ]);
});

test.each([
  ['2027-03-04', 1],
  ['2027-01-31', 2],
  ['1999-12-15', 450],
  ['2100-02-09', 40],
])('the days from %s are listed as the calendar has them: %i', (from, length) => {
  const expectedDays = Array.from({ length }, (_, days) =>
    DateTime.fromISO(from, { zone: 'utc' }).plus({ days }).toISODate(),
  );
  expect(listDays({ from, to: expectedDays.at(-1) })).toEqual(expectedDays);
});

test('a span that ends before it starts has no days', () => {
  expect(listDays({ from: '2027-03-04', to: '2027-03-03' })).toEqual([]);
});

test('weeks and months have the right ends', () => {
  expect(getWeekSpan('2027-03-07', 1)).toEqual({ from: '2027-03-01', to: '2027-03-07' });
  expect(getWeekSpan('2027-03-07', 7)).toEqual({ from: '2027-03-07', to: '2027-03-13' });
  expect(getMonthSpan('2028-02-10')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
});

test.each([
  ['2027-03-28', '2027-03-28T01:30:00.000Z'],
  ['2027-10-31', '2027-10-31T01:30:00.000+01:00'],
])('01:30 in London on %s is one instant that still reads 01:30', (day, instant) => {
  expect(resolveInstant({ day, time: '01:30' }, 'Europe/London')).toBe(instant);
});

test('a time corrected after a journey keeps the offset it was recorded with', () => {
  const corrected = correctInstant(
    '2027-03-04T18:04:00.000+05:30',
    { day: '2027-03-04', time: '17:30' },
    'Europe/London',
  );
  expect(corrected).toBe('2027-03-04T17:30:00.000+05:30');
});
