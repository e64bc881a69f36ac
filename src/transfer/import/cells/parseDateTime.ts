import { normalizeSearchText } from '../../../diary/tablets/drugs';
import { type Day, getWeekday, isDay } from '../../../diary/time/day';
import type { Time } from '../../../diary/time/instant';
import type { DateOrder } from '../types';
import { findMonthNumber, findWeekdayNumbers } from './vocabulary';

export type DateOptions = { dateOrder: DateOrder | undefined; currentYear: number };

export type ParsedTime = {
  time: Time;
  /** The rest of an ISO instant, such as ":30.000+01:00". Null if the cell has no UTC offset. */
  isoSuffix: string | null;
};

export type ParsedDateTime = { day: Day; timeOfDay: ParsedTime | null };

const TIME =
  /^(\d{1,2})(?:[:.h]([0-5]\d)(?::([0-5]\d)(?:[.,](\d{1,9}))?)?)?\s?(?:([ap])\.?\s?m\.?|(uhr|uur|h))?\s?(z|utc|[+-](?:0\d|1[0-4])(?::?[0-5]\d)?)?$/;

function formatOffset(offset: string): string {
  if (offset === 'z' || offset === 'utc') return 'Z';
  return `${offset.slice(0, 3)}:${offset.length > 3 ? offset.slice(-2) : '00'}`;
}

/** Longer than any date with its weekday and time. It bounds the work on one cell. */
const MAX_CELL_LENGTH = 80;
const ISO_DAY_LENGTH = 'YYYY-MM-DD'.length;

/** Parses "18:04", "18.04", "18h04", "6:04 PM", "6 pm" or "18:04:30+01:00". */
export function parseTime(text: string): ParsedTime | null {
  const match = TIME.exec(text.toLowerCase());
  if (!match) return null;
  // Array destructuring would run an iterator, which costs more than the match.
  const { 1: hourText, 2: minute, 3: second = '00', 4: fraction, 5: meridiem } = match;
  const { 6: hourWord, 7: offset } = match;
  if (!minute && !meridiem && !hourWord) return null;
  let hour = Number(hourText);
  if (meridiem) {
    if (hour < 1 || hour > 12) return null;
    hour = (hour % 12) + (meridiem === 'p' ? 12 : 0);
  }
  if (hour > 23) return null;
  const time = `${hour < 10 ? '0' : ''}${hour}:${minute ?? '00'}` as Time;
  if (!offset) return { time, isoSuffix: null };
  const milliseconds = fraction ? fraction.padEnd(3, '0').slice(0, 3) : '000';
  return { time, isoSuffix: `:${second}.${milliseconds}${formatOffset(offset)}` };
}

const YEAR = String.raw`(\d{4}|\d\d)`;
const ORDINAL_DAY = String.raw`(\d{1,2})(?:st|nd|rd|th|er|o|°)?`;
const MONTH_NAME = '([a-z]{3,10})';
const GAP = String.raw`(?: de | of |[\s.,/-]{0,3})`;
const REQUIRED_GAP = String.raw`[\s.,/-]{1,3}`;
const TIME_PART = String.raw`(?:(?:t|,?\s{1,3}(?:at |um |om |a |alle )?)(\d.*))?`;

const createFormat = (order: 'ymd' | DateOrder | 'ambiguous', datePattern: string) => ({
  order,
  pattern: new RegExp(`^${datePattern}${TIME_PART}$`),
});

const DATE_FORMATS = [
  createFormat('ymd', String.raw`(\d{4})[./-](\d{1,2}|[a-z]{3,10})[./-](\d{1,2})`),
  createFormat('ambiguous', String.raw`(\d{1,2})[./-] ?(\d{1,2})[./-] ?${YEAR}`),
  createFormat('ymd', String.raw`(\d{4})(\d\d)(\d\d)`),
  createFormat('dmy', `${ORDINAL_DAY}${GAP}${MONTH_NAME}\\.?${GAP}${YEAR}`),
  createFormat('mdy', `${MONTH_NAME}${GAP}${ORDINAL_DAY}${REQUIRED_GAP}${YEAR}`),
];

/** The capture group of each date component, by component order. */
const GROUP_INDEXES = {
  ymd: { year: 1, month: 2, day: 3 },
  dmy: { year: 3, month: 2, day: 1 },
  mdy: { year: 3, month: 1, day: 2 },
};

const LEADING_WORD = /^([a-z]{2,10})(?:-feira)?[\s.,]+(.*)$/;

function expandYear(yearText: string, currentYear: number): string {
  if (yearText.length === 4) return yearText;
  const year = 2000 + Number(yearText);
  return String(year <= currentYear + 1 ? year : year - 100);
}

type DateTimeResult = ParsedDateTime | 'dateOrderRequired' | null;

function matchDateTime(text: string, { dateOrder, currentYear }: DateOptions): DateTimeResult {
  for (const format of DATE_FORMATS) {
    const match = format.pattern.exec(text);
    if (!match) continue;
    const order = format.order === 'ambiguous' ? dateOrder : format.order;
    if (!order) return 'dateOrderRequired';

    const groups = GROUP_INDEXES[order];
    const year = expandYear(match[groups.year] ?? '', currentYear);
    const monthText = match[groups.month] ?? '';
    const month = monthText.length > 2 ? String(findMonthNumber(monthText)) : monthText;
    const day = `${year}-${month.padStart(2, '0')}-${match[groups.day]?.padStart(2, '0')}`;
    if (!isDay(day)) return null;

    const timeText = match[4];
    if (timeText === undefined) return { day, timeOfDay: null };
    const timeOfDay = parseTime(timeText);
    return timeOfDay && { day, timeOfDay };
  }
  return null;
}

function parseAnyFormat(cell: string, options: DateOptions): DateTimeResult {
  if (cell.length > MAX_CELL_LENGTH || !/[\d０-９]/.test(cell)) return null;
  const text = normalizeSearchText(cell);
  if (text.length > MAX_CELL_LENGTH) return null;
  const result = matchDateTime(text, options);
  if (result) return result;
  // The weekday is tried second, because "mar" abbreviates both March and martes.
  const [, word, rest = ''] = LEADING_WORD.exec(text) ?? [];
  const weekdays = word ? findWeekdayNumbers(word) : [];
  const dateTime = weekdays.length > 0 ? matchDateTime(rest, options) : null;
  if (!dateTime || dateTime === 'dateOrderRequired') return dateTime;
  // A contradicting weekday means a typing error or the wrong day and month order.
  return weekdays.includes(getWeekday(dateTime.day)) ? dateTime : null;
}

/** The form that programs write needs no search through `DATE_FORMATS`. */
function parseIsoDateTime(cell: string): ParsedDateTime | null {
  const separator = cell[ISO_DAY_LENGTH];
  if (separator !== 'T' && separator !== ' ') return null;
  const day = cell.slice(0, ISO_DAY_LENGTH);
  if (!isDay(day)) return null;
  const timeOfDay = parseTime(cell.slice(ISO_DAY_LENGTH + 1));
  return timeOfDay && { day, timeOfDay };
}

const PADDED_DATE = /^(\d\d)[./-](\d\d)[./-](\d\d\d\d)$/;

/** Gives "2026-03-04" for "04/03/2026", the form that spreadsheets write, without `DATE_FORMATS`. */
function reorderPaddedDate(cell: string, dateOrder: DateOrder): string | null {
  const match = PADDED_DATE.exec(cell);
  const { year, month, day } = GROUP_INDEXES[dateOrder];
  return match && `${match[year]}-${match[month]}-${match[day]}`;
}

/** Parses a date with an optional weekday before it and time after it. Null if it is invalid. */
export function parseDateTime(cell: string, options: DateOptions): DateTimeResult {
  if (cell.length === ISO_DAY_LENGTH) {
    if (isDay(cell)) return { day: cell, timeOfDay: null };
    const day = options.dateOrder && reorderPaddedDate(cell, options.dateOrder);
    if (day && isDay(day)) return { day, timeOfDay: null };
  }
  return parseIsoDateTime(cell) ?? parseAnyFormat(cell, options);
}

/** True if `cell` has the form of a date, in any day and month order. */
export const isDateCell = (cell: string): boolean =>
  parseDateTime(cell.trim(), { dateOrder: undefined, currentYear: 2000 }) !== null;
