import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import { reminders } from '../../../src/phone/reminders';
import { DOSE_NOTIFICATION } from './notificationsMock';

jest.mock('expo-notifications', () =>
  jest.requireActual('./notificationsMock').createNotificationsMock(),
);

test('a dose reminder is an alarm clock on the doses channel', async () => {
  await reminders.schedule(DOSE_NOTIFICATION);
  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0].trigger).toEqual({
    type: 'date',
    date: Date.parse('2027-03-04T18:00Z'),
    channelId: 'doses',
    delivery: 'alarmClock',
  });
});

test('the app-wide switch blocks reminders although the permission is granted', async () => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ status: 'denied', granted: true });
  expect(await reminders.listBlocks()).toEqual(['permission']);
});

test.each([
  ['NONE', 'default', true, ['dosesMuted']],
  ['MIN', 'default', true, ['dosesMuted']],
  ['LOW', 'default', true, ['dosesMuted']],
  ['HIGH', null, false, ['dosesMuted']],
  ['HIGH', null, true, []],
  ['DEFAULT', 'default', false, []],
])(
  'a doses channel with importance %s, sound %s and vibration %s has the blocks %j',
  async (importanceName, sound, enableVibrate, expectedBlocks) => {
    const importance = Notifications.AndroidImportance[importanceName];
    Notifications.getNotificationChannelAsync.mockImplementationOnce(async (channel) =>
      channel === 'doses' ? { importance, sound, enableVibrate } : null,
    );
    expect(await reminders.listBlocks()).toEqual(expectedBlocks);
  },
);

test('a denied exact alarm permission is a block', async () => {
  Notifications.getExactAlarmPermissionsAsync.mockResolvedValueOnce({ granted: false });
  expect(await reminders.listBlocks()).toEqual(['inexact']);
});

test.each([
  ['dosesMuted', 'doses'],
  ['checksMuted', 'checks'],
])('openSettings(%s) opens the settings of the %s channel', async (block, channel) => {
  await reminders.openSettings(block);
  expect(Linking.sendIntent).toHaveBeenCalledWith(
    'android.settings.CHANNEL_NOTIFICATION_SETTINGS',
    expect.arrayContaining([{ key: 'android.provider.extra.CHANNEL_ID', value: channel }]),
  );
});
