import { createTestDatabase } from './database';
import { createMemoryFiles } from './files';
import { createRecordingReminders } from './reminders';

const BRITISH = {
  languageTags: ['en-GB'],
  region: 'GB',
  uses24Hours: null,
  firstWeekday: 1,
};

/** What the store needs of a device, with a clock that the test sets. */
export function createTestDevice({
  now = '2027-03-04T12:00Z',
  zone = 'Europe/London',
  locale = BRITISH,
  path,
} = {}) {
  const time = { epochMs: Date.parse(now), zone };
  const clock = { epochMs: () => time.epochMs, zone: () => time.zone };
  const loggedErrors = [];
  let ids = 0;
  return {
    time,
    clock,
    database: createTestDatabase(path),
    reminders: createRecordingReminders(clock),
    files: createMemoryFiles(),
    // As in a UUID, the first characters differ: `deriveId` replaces the last eight.
    newId: () => `${++ids}-${now}`,
    locale: () => locale,
    textScale: () => 1,
    loggedErrors,
    logError: (error) => void loggedErrors.push(error),
    onForeground: () => () => {},
  };
}
