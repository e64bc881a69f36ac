import { addDays, type Day, getSupportedSpan, isWithin } from '../../../diary/time/day';
import { getEpochMs, type Instant } from '../../../diary/time/instant';
import { NIGHT_END_TIME } from '../../../diary/time/zoneChange';
import { createZoneConverter } from '../../../diary/time/zoneConverter';
import { CellError } from '../cells/parseCells';
import {
  parseDateTime,
  type ParsedDateTime,
  type ParsedTime,
  parseTime,
} from '../cells/parseDateTime';
import type { RowFields } from '../layouts/layout';
import type { ImportContext } from '../types';
import { QuestionError } from './questionError';

/** What follows the day in a stored instant, which the app's own export writes unchanged. */
const INSTANT_SUFFIX =
  /^T(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}(?:Z|[+-](?:0\d|1[0-4]):[0-5]\d)$/;

const EVENING_START = '17:00';

export type TimeParser = ReturnType<typeof createTimeParser>;

/** The returned parsers throw `CellError` or `QuestionError`. */
export function createTimeParser({ answers, now }: ImportContext) {
  const dateOptions = { dateOrder: answers.dateOrder, currentYear: Number(now.day.slice(0, 4)) };
  const validDays = getSupportedSpan(now.day);
  // No UTC offset can put a time on an earlier day into the future.
  const firstRecentDay = addDays(now.day, -2);
  const convertWallTime = createZoneConverter(now.zone);

  function parseDate(cell: string, invalidReason: 'dateInvalid' | 'timeInvalid'): ParsedDateTime {
    const parsed = parseDateTime(cell, dateOptions);
    if (parsed === 'dateOrderRequired') throw new QuestionError({ kind: 'dateOrder' }, cell);
    if (!parsed) throw new CellError(invalidReason, cell);
    if (!isWithin(parsed.day, validDays)) throw new CellError('dayOutOfReach', cell);
    return parsed;
  }

  function createInstant(day: Day, { time, isoSuffix }: ParsedTime): Instant {
    const instant = isoSuffix
      ? (`${day}T${time}${isoSuffix}` as Instant)
      : convertWallTime({ day, time });
    if (day >= firstRecentDay && getEpochMs(instant) > now.epochMs)
      throw new CellError('futureTime', `${day} ${time}`);
    return instant;
  }

  /** Reads `ownCell` if the file has that column, else the row's time column or date cell. */
  function parseInstant(
    ownCell: string | null,
    fields: RowFields,
    date: ParsedDateTime,
  ): Instant | null {
    const cell = ownCell ?? fields.time;
    if (!cell) {
      // Spreadsheets append 00:00 to a date that has no time.
      const hasTime = ownCell === null && date.timeOfDay && date.timeOfDay.time !== '00:00';
      return hasTime && date.timeOfDay ? createInstant(date.day, date.timeOfDay) : null;
    }
    if (
      date.day < firstRecentDay &&
      cell.startsWith(date.day) &&
      INSTANT_SUFFIX.test(cell.slice(date.day.length))
    )
      return cell as Instant;
    const bareTime = parseTime(cell);
    if (bareTime) return createInstant(date.day, bareTime);
    const { day, timeOfDay } = parseDate(cell, 'timeInvalid');
    return timeOfDay && createInstant(day, timeOfDay);
  }

  /** A dose scheduled for 22:00 and taken at "00:20" was taken on the next day. */
  function parseTakenAt(cell: string | null, fields: RowFields, date: ParsedDateTime) {
    const scheduledCell = fields.scheduledTime || fields.time;
    const scheduled = cell && (date.timeOfDay ?? (scheduledCell && parseTime(scheduledCell)));
    const taken = scheduled && scheduled.time >= EVENING_START && parseTime(cell);
    return taken && taken.time < NIGHT_END_TIME
      ? createInstant(addDays(date.day, 1), taken)
      : parseInstant(cell, fields, date);
  }

  const parseEarlierTimes = (
    fields: RowFields,
    date: ParsedDateTime,
    takenAt: Instant,
  ): Instant[] =>
    fields.earlierTimes.split(/\s+/).map((cell) => {
      const instant = parseInstant(cell, fields, date);
      if (!instant || getEpochMs(instant) > getEpochMs(takenAt))
        throw new CellError('timeInvalid', cell);
      return instant;
    });

  return { parseDate, parseInstant, parseTakenAt, parseEarlierTimes };
}
