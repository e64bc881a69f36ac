import { getEpochMs, resolveInstant } from '../../../src/diary/time/instant';

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };

/** expo-notifications with its real constants, and mocks for the calls that reach native code. */
export const createNotificationsMock = () => ({
  ...jest.requireActual('expo-notifications'),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getExactAlarmPermissionsAsync: jest.fn(async () => GRANTED),
  getLastNotificationResponse: jest.fn(() => null),
  getNotificationChannelAsync: jest.fn(async () => null),
  getPermissionsAsync: jest.fn(async () => GRANTED),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
});

export const buildLondonTrigger = (day, time) => ({
  day,
  time,
  epochMs: getEpochMs(resolveInstant({ day, time }, 'Europe/London')),
});

export const DOSE_NOTIFICATION = {
  id: 'dose_2027-03-04',
  channel: 'doses',
  at: buildLondonTrigger('2027-03-04', '18:00'),
  title: 'Dose for Thursday 4 March',
  body: 'Time for your dose',
  actions: ['snooze'],
  data: { date: '2027-03-04', plannedAtMs: 1804183200000, amountKey: 'Warfarin 5 mg' },
};
