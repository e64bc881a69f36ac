import { createNow, MINUTE_MS } from '../../../diary/time/instant';
import { formatUtcOffset } from '../../../diary/time/zoneConverter';
import { isDateCell, parseDateTime } from '../cells/parseDateTime';
import { createLookup, normalizeTerm, splitTerms, splitWords } from '../cells/vocabulary';

// MedTimer writes local times in the phone's short format, in any of its locales.

const MAX_CELL_LENGTH = 60;
const DAY_MINUTES = 24 * 60;
const MIN_OFFSET_MINUTES = -12 * 60;
const MAX_OFFSET_MINUTES = 14 * 60;

/** The code point of 0 in Arabic, Persian, Devanagari, Bengali and Burmese. */
const DIGIT_ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0x1040];
const LOCAL_DIGIT = /[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\u09e6-\u09ef\u1040-\u1049]/g;

export const convertDigits = (text: string): string =>
  text.replace(LOCAL_DIGIT, (digit) => {
    const code = digit.charCodeAt(0);
    return String(code - (DIGIT_ZEROS.findLast((zero) => zero <= code) ?? 0));
  });

const normalizeTerms = (terms: string) => splitTerms(terms).map(normalizeTerm).join(' ');

const DAY_PERIODS = createLookup({
  am: normalizeTerms(`am vorm. ص ق.ظ. π.μ. dop. ap. de. fm f.m. ÖÖ дп пр.об. SA PG priešpiet priekšp.
    damanhã לפנה״צ முற்பகல் 午前 오전 上午 凌晨 清晨 早上`),
  pm: normalizeTerms(`pm nachm. م ب.ظ. μ.μ. odp. pop. ip. du. em ÖS пп сл.об. CH PTG popiet pēcp.
    datarde אחה״צ பிற்பகல் 午後 오후 下午 中午 傍晚 晚上`),
});

/** Words for "year" and "o'clock". */
const FILLER_WORDS = new Set(['г', 'ч', 'р', 'h', 'kl', 'klo', 'uhr', 'น', '،']);

const TIMESTAMP =
  /^(\d{1,4})[./-] ?(\d{1,2})[./-] ?(\d{1,4})(\D+)(\d{1,2})(?:[:.]| h )(\d\d)(?:[:.]\d\d)?(\D*)$/;

type LocalTimestamp = {
  /** In the order written. */
  dateParts: [string, string, string];
  /** Since midnight. Null if the cell has a word that is not in `DAY_PERIODS`. */
  minutes: number | null;
};

const readDayPeriodTerm = (text: string) =>
  text &&
  splitWords(text)
    .filter((word) => !FILLER_WORDS.has(word))
    .join('');

export function parseLocalTimestamp(cell: string): LocalTimestamp | null {
  if (cell.length > MAX_CELL_LENGTH) return null;
  // Right-to-left locales put direction marks between the numbers.
  const match = TIMESTAMP.exec(
    convertDigits(cell)
      .replace(/[\u200e\u200f\u061c]/g, '')
      .trim(),
  );
  if (!match) return null;
  const { 1: first = '', 2: second = '', 3: third = '', 5: hour, 6: minute } = match;
  const term = readDayPeriodTerm(`${match[4]} ${match[7]}`.trim());
  const dayPeriod = DAY_PERIODS.get(term);
  const hours = dayPeriod ? (Number(hour) % 12) + (dayPeriod === 'pm' ? 12 : 0) : Number(hour);
  const minutes = term && !dayPeriod ? null : hours * 60 + Number(minute);
  return { dateParts: [first, second, third], minutes };
}

/** Korean is written "24. 7. 2.", with a two-digit year first. */
const SHORT_YEAR_FIRST = /^\d\d\. [1-9]\d?\. [1-9]\d?\. /;

const padNumber = (value: number) => String(value).padStart(2, '0');

/** Rewrites `cell` in a form that `parseDateTime` reads. The order of day and month stays open. */
function rewriteLocalTimestamp(cell: string): string {
  const local = parseLocalTimestamp(cell);
  if (!local) return cell;
  const { dateParts, minutes } = local;
  const date = `${SHORT_YEAR_FIRST.test(cell) ? '20' : ''}${dateParts.join('/')}`;
  if (minutes === null) return isDateCell(cell) ? cell : date;
  return `${date} ${padNumber(Math.floor(minutes / 60))}:${padNumber(minutes % 60)}`;
}

/** Returns the UTC offset in minutes at which `epochMs` reads as `local`. */
function findOffset({ dateParts, minutes }: LocalTimestamp, epochMs: number): number | undefined {
  if (minutes === null) return undefined;
  const utcMinutes = Math.floor(epochMs / MINUTE_MS) % DAY_MINUTES;
  const eastOffset = (minutes - utcMinutes + DAY_MINUTES) % DAY_MINUTES;
  const offsets = [eastOffset, eastOffset - DAY_MINUTES].filter(
    (offset) => offset % 15 === 0 && offset >= MIN_OFFSET_MINUTES && offset <= MAX_OFFSET_MINUTES,
  );
  if (offsets.length < 2) return offsets[0];
  // +13:00 and -11:00 show the same time on different days.
  const writtenDate = `/${dateParts.map(Number).join('/')}/`;
  return offsets.find((offset) => {
    const date = new Date(epochMs + offset * MINUTE_MS);
    const [month, day] = [date.getUTCMonth() + 1, date.getUTCDate()];
    return writtenDate.includes(`/${month}/${day}/`) || writtenDate.includes(`/${day}/${month}/`);
  });
}

/**
 * `localCell` is in the exporting phone's zone and date order, and `utcCell` determines both.
 * `zone` is used only if the two do not match.
 */
export function resolveTimestamp(localCell: string, utcCell: string, zone: string): string {
  const utc = parseDateTime(utcCell, { dateOrder: undefined, currentYear: 0 });
  if (typeof utc === 'string' || !utc?.timeOfDay) return rewriteLocalTimestamp(localCell);
  const epochMs = Date.parse(
    `${utc.day}T${utc.timeOfDay.time}${utc.timeOfDay.isoSuffix ?? ':00Z'}`,
  );
  const local = parseLocalTimestamp(localCell);
  const offset = local ? findOffset(local, epochMs) : undefined;
  if (offset === undefined) return createNow(epochMs, zone).instant;
  const localIso = new Date(epochMs + offset * MINUTE_MS).toISOString().slice(0, 16);
  return localIso + formatUtcOffset(offset);
}
