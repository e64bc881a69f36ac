import { DateTime } from 'luxon';

/** A calendar day with no zone, as YYYY-MM-DD, so that days compare as text. */
export type Day = string & { readonly brand: 'Day' };

/** Both ends are included. */
export type Span = { from: Day; to: Day };

/** Bounds for a query or period with no start or no end. */
export const MIN_DAY = '1000-01-01' as Day;
export const MAX_DAY = '9000-01-01' as Day;

export const DAY_MS = 86_400_000;

// Plain arithmetic: these run once per row, where a luxon object costs 25 times more.
export const toDayIndex = (day: Day): number => Date.parse(day) / DAY_MS;

export const fromDayIndex = (number: number): Day =>
  new Date(number * DAY_MS).toISOString().slice(0, 10) as Day;

export const addDays = (day: Day, count: number): Day => fromDayIndex(toDayIndex(day) + count);

export const daysBetween = (from: Day, to: Day): number => toDayIndex(to) - toDayIndex(from);

const DAY_IN_ANY_YEAR =
  /^\d\d\d\d-(?:(?:0[1-9]|1[0-2])-(?:0[1-9]|1\d|2[0-8])|(?:0[13-9]|1[0-2])-(?:29|30)|(?:0[13578]|1[02])-31)$/;
const LEAP_DAY = /^\d\d\d\d-02-29$/;

export const isDay = (text: string): text is Day =>
  DAY_IN_ANY_YEAR.test(text) ||
  // In any other year, Date parses it as a day in March.
  (LEAP_DAY.test(text) && new Date(text).getUTCDate() === 29);

export const getEarlierDay = (a: Day, b: Day): Day => (a < b ? a : b);

export const getLaterDay = (a: Day, b: Day): Day => (a > b ? a : b);

export const getEnclosingSpan = (days: readonly Day[]): Span => ({
  from: days.reduce(getEarlierDay, MAX_DAY),
  to: days.reduce(getLaterDay, MIN_DAY),
});

/** Day 0 of the next month is the last day of this one. */
const countDaysInMonth = (day: Day): number =>
  new Date(Date.UTC(Number(day.slice(0, 4)), Number(day.slice(5, 7)), 0)).getUTCDate();

/** Works month by month, because formatting a `Date` for each day costs several times more. */
export function listDays({ from, to }: Span): Day[] {
  const days: Day[] = [];
  for (let firstDay = from; firstDay <= to; firstDay = addDays(from, days.length)) {
    const monthPrefix = firstDay.slice(0, 8);
    const lastNumber = to.startsWith(monthPrefix) ? getDayOfMonth(to) : countDaysInMonth(firstDay);
    for (let number = getDayOfMonth(firstDay); number <= lastNumber; number++) {
      days.push(`${monthPrefix}${number < 10 ? '0' : ''}${number}` as Day);
    }
  }
  return days;
}

/** Monday is 1 and Sunday is 7. */
export const getWeekday = (day: Day): number => new Date(day).getUTCDay() || 7;

export function getWeekSpan(day: Day, firstWeekday: number): Span {
  const from = addDays(day, -((getWeekday(day) - firstWeekday + 7) % 7));
  return { from, to: addDays(from, 6) };
}

export const getDayOfMonth = (day: Day): number => Number(day.slice(8));

export const addMonths = (day: Day, months: number): Day =>
  DateTime.fromISO(day, { zone: 'utc' }).plus({ months }).toISODate() as Day;

export function getMonthSpan(day: Day): Span {
  const from = `${day.slice(0, 8)}01` as Day;
  return { from, to: addDays(addMonths(from, 1), -1) };
}

/** The valid dates of an entry. Any other is most likely a mistyped year. */
export const getSupportedSpan = (today: Day): Span => ({
  from: '1940-01-01' as Day,
  to: addDays(today, 3653),
});

export const isWithin = (day: Day, { from, to }: Span): boolean => from <= day && day <= to;

export function indexByDate<T extends { date: Day }>(records: readonly T[]): Map<Day, T> {
  const recordsByDate = new Map<Day, T>();
  records.forEach((record) => recordsByDate.set(record.date, record));
  return recordsByDate;
}

export function groupByDate<T extends { date: Day }>(records: readonly T[]): Map<Day, T[]> {
  const groups = new Map<Day, T[]>();
  for (const record of records) {
    const group = groups.get(record.date);
    if (group) group.push(record);
    else groups.set(record.date, [record]);
  }
  return groups;
}

export const compareByDate = (a: { date: Day }, b: { date: Day }): number =>
  a.date > b.date ? 1 : a.date < b.date ? -1 : 0;

/** Sorted days as spans of consecutive ones. */
export function groupConsecutiveDays(days: readonly Day[]): Span[] {
  const runs: Span[] = [];
  for (const day of days) {
    const run = runs.at(-1);
    if (run && addDays(run.to, 1) === day) run.to = day;
    else runs.push({ from: day, to: day });
  }
  return runs;
}
