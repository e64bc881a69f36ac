import type { Locale } from '../device';
import { type Language, LANGUAGES } from '../diary/model';
import { type Catalogue, en } from './en';
import { createAmountFormats, getDecimalSeparator } from './formats/amountFormats';
import { createDateFormats } from './formats/dateFormats';
import { createDoseFormats } from './formats/doseFormats';
import { createPlanFormats } from './formats/planFormats';
import { createSupplyFormats } from './formats/supplyFormats';

/** Only the language in use is evaluated. */
const CATALOGUE_LOADERS: Record<Language, () => Promise<Catalogue>> = {
  en: () => Promise.resolve(en),
  es: async () => (await import('./es')).es,
  it: async () => (await import('./it')).it,
  de: async () => (await import('./de')).de,
  fr: async () => (await import('./fr')).fr,
  pt: async () => (await import('./pt')).pt,
  nl: async () => (await import('./nl')).nl,
};

/** Each name is in its own language, so that it can be found whichever language is active. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  it: 'Italiano',
  de: 'Deutsch',
  fr: 'Français',
  pt: 'Português',
  nl: 'Nederlands',
};

const findLanguage = (tag: string) => LANGUAGES.find((language) => language === tag.split('-')[0]);

/** An iPhone's decimal keypad has only the region's separator, so examples must use that one. */
function localizeExamples(catalogue: Catalogue, separator: string): Catalogue {
  const entries = Object.entries(catalogue.validationErrors).map(([reason, message]) => [
    reason,
    message.replace(/(\d)[.,](\d\d?)(?!\d)/g, `$1${separator}$2`),
  ]);
  const validationErrors = Object.fromEntries(entries) as Catalogue['validationErrors'];
  return { ...catalogue, validationErrors };
}

function createLocalization(language: Language, catalogue: Catalogue, locale: Locale) {
  const tag = locale.region ? `${language}-${locale.region}` : language;
  const separator = getDecimalSeparator(tag);
  const t = localizeExamples(catalogue, separator);
  const formats = { ...createDateFormats(tag, locale), ...createAmountFormats(separator, t) };
  const recordFormats = { ...formats, ...createDoseFormats(t, formats) };
  const f = {
    ...recordFormats,
    ...createPlanFormats(t, recordFormats),
    ...createSupplyFormats(t, formats),
  };
  return { language, locale, tag, t, f };
}

/** `t` holds the texts and `f` the formats of amounts, dates and numbers. */
export type Localization = ReturnType<typeof createLocalization>;

const DEFAULT_LOCALE: Locale = {
  languageTags: ['en'],
  region: null,
  uses24Hours: true,
  firstWeekday: 1,
};

export const createEnglishLocalization = (locale = DEFAULT_LOCALE): Localization =>
  createLocalization('en', en, locale);

/** Returns `current` if the language and `locale` are unchanged, so that no screen renders again. */
export async function loadLocalization(
  chosen: Language | null,
  locale: Locale,
  current?: Localization,
) {
  const language = chosen ?? locale.languageTags.map(findLanguage).find(Boolean) ?? 'en';
  if (current?.language === language && JSON.stringify(current.locale) === JSON.stringify(locale)) {
    return current;
  }
  return createLocalization(language, await CATALOGUE_LOADERS[language](), locale);
}
