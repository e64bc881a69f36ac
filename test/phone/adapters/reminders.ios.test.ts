import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import { reminders } from '../../../src/phone/reminders';
import { buildIosTrigger } from '../../../src/phone/reminderTrigger';
import { buildLondonTrigger, DOSE_NOTIFICATION } from './notificationsMock';

jest.mock('expo-notifications', () =>
  jest.requireActual('./notificationsMock').createNotificationsMock(),
);

const convertTrigger = (at) => buildIosTrigger({ ...DOSE_NOTIFICATION, at }, 'Europe/London');

test('a dose reminder is a time-sensitive calendar notification', async () => {
  await reminders.schedule(DOSE_NOTIFICATION);
  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
    identifier: DOSE_NOTIFICATION.id,
    content: { interruptionLevel: 'timeSensitive', sound: true },
    trigger: { type: 'calendar' },
  });
});

test('a calendar trigger has local date components and no time zone', () => {
  expect(convertTrigger(buildLondonTrigger('2027-07-01', '18:00'))).toEqual({
    type: 'calendar',
    year: 2027,
    month: 7,
    day: 1,
    hour: 18,
    minute: 0,
    second: 0,
  });
});

test('a calendar trigger takes its seconds from epochMs', () => {
  const at = { day: '2027-03-04', time: '12:00', epochMs: Date.parse('2027-03-04T12:00:35.400Z') };
  expect(convertTrigger(at)).toMatchObject({ hour: 12, minute: 0, second: 35 });
});

test('a time that daylight saving skips becomes a time that exists', () => {
  expect(convertTrigger(buildLondonTrigger('2027-03-28', '01:30'))).toMatchObject({
    day: 28,
    hour: 2,
    minute: 30,
  });
});

test.each(['2027-10-31T01:30+01:00', '2027-10-31T01:30+00:00'])(
  'the repeated time %s uses a date trigger',
  (instant) => {
    const at = { day: '2027-10-31', time: '01:30', epochMs: Date.parse(instant) };
    expect(convertTrigger(at)).toEqual({ type: 'date', date: at.epochMs });
  },
);

test('openSettings opens the app settings after a denial', async () => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain: false });
  await reminders.openSettings('permission');
  expect(Linking.openSettings).toHaveBeenCalled();
});

test.each([
  [{ allowsAlert: true, allowsSound: true }, []],
  [{ allowsAlert: null, allowsSound: null }, []],
  [{ allowsAlert: false, allowsSound: false }, ['dosesMuted', 'checksMuted']],
  [{ allowsAlert: true, allowsSound: false }, ['dosesMuted', 'checksMuted']],
  [{ allowsAlert: false, allowsSound: true }, ['dosesMuted', 'checksMuted']],
])('a granted permission with %j has the blocks %j', async (ios, expectedBlocks) => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ status: 'granted', ios });
  expect(await reminders.listBlocks()).toEqual(expectedBlocks);
});

test('openSettings opens the app settings for muted reminders', async () => {
  await reminders.openSettings('dosesMuted');
  expect(Linking.openSettings).toHaveBeenCalled();
});
