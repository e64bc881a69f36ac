import { getCalendars, getLocales, Weekday } from 'expo-localization';

import type { Locale } from '../device';

/** `Weekday` counts from Sunday = 1, and ISO 8601 from Monday = 1. */
const convertToIsoWeekday = (weekday: Weekday) => (weekday === Weekday.SUNDAY ? 7 : weekday - 1);

export function getLocale(): Locale {
  const locales = getLocales();
  const [calendar] = getCalendars();
  return {
    languageTags: locales.map(({ languageTag }) => languageTag),
    region: locales[0].regionCode,
    uses24Hours: calendar.uses24hourClock,
    firstWeekday: convertToIsoWeekday(calendar.firstWeekday ?? Weekday.MONDAY),
  };
}
