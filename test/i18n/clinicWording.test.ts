import { formatTimeInRange } from '../../src/i18n/formats/trendFormats';
import { createEnglishLocalization, loadLocalization } from '../../src/i18n/localization';

const LOCALE = { languageTags: ['en-GB'], region: 'GB', uses24Hours: true, firstWeekday: 1 };

test.each([
  [14.6, 58.7, 26.7, '14% 59% 27%'],
  [33.3, 33.3, 33.4, '33% 33% 34%'],
  [0, 99.7, 0.3, '0% >99% <1%'],
  [0.2, 59.6, 40.2, '<1% 60% 40%'],
  [0, 100, 0, '0% 100% 0%'],
  [30, -1e-14, 70, '30% 0% 70%'],
])('time in range of %d, %d and %d reads %s', (low, inRange, high, expected) => {
  const timeInRange = { percentages: { low, in: inRange, high }, dayCount: 90 };
  const items = formatTimeInRange({ timeInRange, readings: [] }, createEnglishLocalization(LOCALE));
  expect(
    items
      .slice(0, 3)
      .map(({ value }) => value)
      .join(' '),
  ).toBe(expected);
});

test.each([
  ['en', 'Warfarin', 'No warfarin today'],
  ['en', 'Sintrom', 'No Sintrom today'],
  ['de', 'Phenprocoumon', 'Heute kein Phenprocoumon'],
  ['fr', 'Acenocoumarol', 'Pas d’acenocoumarol aujourd’hui'],
])('in %s, a Skip day of %s reads "%s"', async (language, drug, expected) => {
  expect((await loadLocalization(language, LOCALE)).f.describeSkipDay(drug)).toBe(expected);
});
