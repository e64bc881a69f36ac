import type { Locale } from '../../device';
import type { Day, Span } from '../../diary/time/day';
import type { Time } from '../../diary/time/instant';

const DAY_STYLES = {
  /** Thursday 7 January */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Thu 7 Jan */
  short: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Thu 7 Jan 2027 */
  full: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  /** 7 Jan 2027 */
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  dayMonth: { day: 'numeric', month: 'short' },
  dayLongMonth: { day: 'numeric', month: 'long' },
  month: { month: 'long', year: 'numeric' },
  shortMonth: { month: 'short', year: 'numeric' },
  monthName: { month: 'short' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DayStyle = keyof typeof DAY_STYLES;

/** Days and times carry no zone, so they are formatted as UTC and never shift. */
export function createDateFormats(tag: string, { uses24Hours, firstWeekday }: Locale) {
  // Making a formatter costs far more than using one.
  const formatters: Record<string, Intl.DateTimeFormat> = {};
  function formatIso(name: string, options: Intl.DateTimeFormatOptions, iso: string) {
    formatters[name] ??= new Intl.DateTimeFormat(tag, { ...options, timeZone: 'UTC' });
    return formatters[name].format(Date.parse(iso));
  }

  const hours24 =
    uses24Hours ?? formatIso('hour', { hour: 'numeric' }, '2000-01-01T13:00:00Z').includes('13');
  const timeStyle: Intl.DateTimeFormatOptions = hours24
    ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' };
  const formatDay = (value: Day, style: DayStyle) => formatIso(style, DAY_STYLES[style], value);

  const formatSpanInStyle = ({ from, to }: Span, style: DayStyle) =>
    from === to ? formatDay(from, style) : `${formatDay(from, style)} – ${formatDay(to, style)}`;

  return {
    firstWeekday,
    uses24Hours: hours24,
    formatDay,
    /** Three letters at most, for a narrow column. */
    formatShortWeekday: (value: Day) =>
      formatDay(value, 'shortWeekday').slice(0, 3).replace('.', ''),
    formatSpan: (span: Span) => formatSpanInStyle(span, 'date'),
    formatSpanInStyle,
    formatTime: (time: Time) => formatIso('time', timeStyle, `2000-01-01T${time}:00Z`),
  };
}

export type DateFormats = ReturnType<typeof createDateFormats>;
