import { applicationId } from 'expo-application';
import {
  AndroidImportance,
  getExactAlarmPermissionsAsync,
  getNotificationChannelAsync,
  getPermissionsAsync,
  PermissionStatus,
  requestExactAlarmPermissionsAsync,
  requestPermissionsAsync,
} from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { Notification, ReminderBlock } from '../device';

type Channel = Notification['channel'];

const PACKAGE_EXTRA = { key: 'android.provider.extra.APP_PACKAGE', value: applicationId as string };

async function isChannelMuted(channel: Channel) {
  if (Platform.OS !== 'android') return false;
  return (await getNotificationChannelAsync(channel))?.importance === AndroidImportance.NONE;
}

export async function listBlocks(): Promise<ReminderBlock[]> {
  const blocks: ReminderBlock[] = [];
  // Unlike `granted`, `status` includes Android's app-wide notification switch.
  if ((await getPermissionsAsync()).status !== PermissionStatus.GRANTED) blocks.push('permission');
  if (await isChannelMuted('doses')) blocks.push('dosesMuted');
  if (await isChannelMuted('checks')) blocks.push('checksMuted');
  if (!(await getExactAlarmPermissionsAsync()).granted) blocks.push('inexact');
  return blocks;
}

export async function requestPermission(): Promise<void> {
  await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
}

async function requestPermissionOrOpenSettings() {
  const { granted, canAskAgain } = await getPermissionsAsync();
  if (!granted && canAskAgain) return requestPermission();
  if (Platform.OS === 'ios') return Linking.openSettings();
  return Linking.sendIntent('android.settings.APP_NOTIFICATION_SETTINGS', [PACKAGE_EXTRA]);
}

function openChannelSettings(channel: Channel) {
  return Linking.sendIntent('android.settings.CHANNEL_NOTIFICATION_SETTINGS', [
    PACKAGE_EXTRA,
    { key: 'android.provider.extra.CHANNEL_ID', value: channel },
  ]);
}

export async function openSettings(block: ReminderBlock | 'failed'): Promise<void> {
  switch (block) {
    case 'permission':
      return requestPermissionOrOpenSettings();
    case 'dosesMuted':
      return openChannelSettings('doses');
    case 'checksMuted':
      return openChannelSettings('checks');
    case 'inexact':
      // Stays pending until the app returns to the foreground.
      await requestExactAlarmPermissionsAsync();
      return;
    case 'failed':
      return Linking.openSettings();
  }
}
