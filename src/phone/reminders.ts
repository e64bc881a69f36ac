import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type {
  DeliveredNotification,
  Notification,
  NotificationAction,
  PendingNotification,
  Reminders,
} from '../device';
import { clock } from './clock';
import { listBlocks, openSettings, requestPermission } from './reminderBlocks';
import { buildAndroidTrigger, buildIosTrigger } from './reminderTrigger';

const CHANNELS: Notification['channel'][] = ['doses', 'checks'];
const ACTIONS: NotificationAction[] = ['taken', 'snooze'];

/** A notification without actions has no category, because Android rejects an empty one. */
const CATEGORIES: NotificationAction[][] = [['snooze'], ['taken', 'snooze']];

const formatCategoryId = (actions: NotificationAction[]) => actions.join('_');

const convertRequest = (request: Notifications.NotificationRequest): PendingNotification => ({
  id: request.identifier,
  data: request.content.data ?? {},
});

function convertDelivered({ request, date }: Notifications.Notification): DeliveredNotification {
  // `date` is in epoch milliseconds on both platforms.
  return { ...convertRequest(request), shownAtMs: date };
}

// Applies to a notification that arrives while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const reminders: Reminders = {
  async registerChannels(names) {
    if (Platform.OS === 'android') {
      for (const channel of CHANNELS) {
        await Notifications.setNotificationChannelAsync(channel, {
          name: names[channel],
          importance: Notifications.AndroidImportance.HIGH,
          enableVibrate: true,
        });
      }
    }
    for (const actions of CATEGORIES) {
      const buttons = actions.map((identifier) => ({
        identifier,
        buttonTitle: names[identifier],
        // A terminated iOS app never receives a response that does not open it.
        options: { opensAppToForeground: true },
      }));
      await Notifications.setNotificationCategoryAsync(formatCategoryId(actions), buttons);
    }
  },
  requestPermission,
  listBlocks,
  openSettings,
  async schedule(notification) {
    const { id, channel, title, body, actions, data } = notification;
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        data,
        sound: true,
        interruptionLevel: channel === 'doses' ? 'timeSensitive' : 'active',
        ...(actions.length > 0 && { categoryIdentifier: formatCategoryId(actions) }),
      },
      trigger:
        Platform.OS === 'android'
          ? buildAndroidTrigger(notification)
          : buildIosTrigger(notification, clock.zone()),
    });
  },
  async listPending() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(convertRequest);
  },
  cancel: Notifications.cancelScheduledNotificationAsync,
  async listDelivered() {
    const presented = await Notifications.getPresentedNotificationsAsync();
    return presented.map(convertDelivered);
  },
  dismiss: Notifications.dismissNotificationAsync,
  onResponse(listener) {
    function emitResponse({ notification, actionIdentifier }: Notifications.NotificationResponse) {
      // Otherwise the next subscriber in this process would receive the response again.
      Notifications.clearLastNotificationResponse();
      const action = ACTIONS.find((candidate) => candidate === actionIdentifier) ?? 'open';
      listener({ ...convertDelivered(notification), action });
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(emitResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) emitResponse(launchResponse);
    return () => subscription.remove();
  },
};
