import { getCalendars, Weekday } from 'expo-localization';

import { getLocale } from '../../../src/phone/locale';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getLocales: () => [{ languageTag: 'en-GB', regionCode: 'GB' }],
  getCalendars: jest.fn(),
}));

test.each([
  ['MONDAY', 1],
  ['SATURDAY', 6],
  ['SUNDAY', 7],
])('a week that starts on %s has firstWeekday %i', (name, expectedWeekday) => {
  getCalendars.mockReturnValue([{ firstWeekday: Weekday[name] }]);
  expect(getLocale().firstWeekday).toBe(expectedWeekday);
});
