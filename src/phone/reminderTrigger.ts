import { type NotificationTriggerInput, SchedulableTriggerInputTypes } from 'expo-notifications';
import { DateTime } from 'luxon';

import type { Notification } from '../device';

export function buildAndroidTrigger({ at, channel }: Notification): NotificationTriggerInput {
  return {
    type: SchedulableTriggerInputTypes.DATE,
    date: at.epochMs,
    channelId: channel,
    // Vendor battery policies defer other exact alarms, but not an alarm clock.
    delivery: channel === 'doses' ? 'alarmClock' : 'bestEffort',
  };
}

export function buildIosTrigger({ at }: Notification, zone: string): NotificationTriggerInput {
  // `at.time` has no seconds, and may be a time that daylight saving skips.
  const localTime = DateTime.fromMillis(at.epochMs, { zone });
  const isAmbiguous = localTime.getPossibleOffsets().length > 1;
  // Date components cannot select one occurrence of a time that daylight saving repeats.
  if (isAmbiguous) return { type: SchedulableTriggerInputTypes.DATE, date: at.epochMs };

  // Without `timezone`, the trigger follows local time when the phone changes zone.
  const { year, month, day, hour, minute, second } = localTime;
  return { type: SchedulableTriggerInputTypes.CALENDAR, year, month, day, hour, minute, second };
}
