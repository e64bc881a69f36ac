import { applicationId } from 'expo-application';
import {
  AndroidImportance,
  getExactAlarmPermissionsAsync,
  getNotificationChannelAsync,
  getPermissionsAsync,
  type NotificationPermissionsStatus,
  PermissionStatus,
  requestExactAlarmPermissionsAsync,
  requestPermissionsAsync,
} from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { Notification, ReminderBlock } from '../device';

type Channel = Notification['channel'];

const PACKAGE_EXTRA = { key: 'android.provider.extra.APP_PACKAGE', value: applicationId as string };

/** Android's "Silent" is LOW, or MIN when it is also minimised. */
const MUTED_IMPORTANCES = [AndroidImportance.NONE, AndroidImportance.MIN, AndroidImportance.LOW];

async function isChannelMuted(channel: Channel, { ios }: NotificationPermissionsStatus) {
  // iOS has no channels, and the permission stays granted with banners or sounds turned off.
  if (Platform.OS === 'ios') return ios?.allowsAlert === false || ios?.allowsSound === false;
  const settings = await getNotificationChannelAsync(channel);
  if (!settings) return false;
  const { importance, sound, enableVibrate } = settings;
  return MUTED_IMPORTANCES.includes(importance) || (!sound && !enableVibrate);
}

export async function listBlocks(): Promise<ReminderBlock[]> {
  const blocks: ReminderBlock[] = [];
  const permissions = await getPermissionsAsync();
  // Unlike `granted`, `status` includes Android's app-wide notification switch.
  if (permissions.status !== PermissionStatus.GRANTED) blocks.push('permission');
  if (await isChannelMuted('doses', permissions)) blocks.push('dosesMuted');
  if (await isChannelMuted('checks', permissions)) blocks.push('checksMuted');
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
  if (Platform.OS === 'ios') return Linking.openSettings();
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
