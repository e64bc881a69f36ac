// The first release's own simulation wrote these diaries, and its code gave the expected values.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { compareByDate } from '../../src/diary/time/day';
import { createTestDevice } from '../stubs/device';

export const DIARY_NAMES = ['paused-plan', 'ended-plan', 'changed-tablets'];

export const readFixture = (diaryName, fileName) =>
  readFileSync(join(__dirname, '../fixtures/format-1-simulated', diaryName, fileName), 'utf8');

/** Returns the phone's `now` and `zone`, and its `pending` and `delivered` notifications. */
export const readDeviceFixture = (diaryName) => JSON.parse(readFixture(diaryName, 'device.json'));

/** Returns the phone as the first release left it. */
export function createFormat1Device(diaryName, path) {
  const { now, zone, pending, delivered } = readDeviceFixture(diaryName);
  const device = createTestDevice({ now, zone, path });
  device.database.open().exec(readFixture(diaryName, 'database.sql'));
  // The adapter lists a notification that was scheduled without data with empty data.
  for (const item of pending) device.reminders.pending.set(item.id, { ...item, data: {} });
  for (const item of delivered) device.reminders.tray.set(item.id, { ...item, data: {} });
  return device;
}

const sortById = (records) => [...records].sort((a, b) => a.id.localeCompare(b.id));

/** Compares every day up to two years ahead, the readings, the appointment and the settings. */
export async function expectReleasedDiary(app, diaryName, fileName = 'expected.json') {
  const expected = JSON.parse(readFixture(diaryName, fileName));
  const { through, doseGroups, readings, profile, appointmentDate } = expected;
  const doses = doseGroups.flatMap(({ dates, ...dose }) =>
    dates.map((date) => ({ date, ...dose })),
  );
  expect(await app.listDoses(through)).toMatchObject(doses.sort(compareByDate));
  const diary = await app.readDiary();
  expect(diary.profile).toMatchObject(profile);
  expect(sortById(diary.readings)).toMatchObject(sortById(readings));
  expect(app.state.overview.appointment?.date ?? null).toBe(appointmentDate);
}
