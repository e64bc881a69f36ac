import { selectDoseByDate } from '../../db/dayQueries';
import type { NotificationResponse } from '../../device';
import { confirm, takenRecently } from '../../diary/intake/confirming';
import type { Dose } from '../../diary/model';
import {
  formatReminderId,
  isDoseKind,
  parseReminderId,
  SNOOZE_MS,
} from '../../diary/reminders/reminderPlan';
import { addDays, type Day } from '../../diary/time/day';
import { epochOf, nowAt } from '../../diary/time/instant';
import type { AppStore } from '../state';
import { formatDoseTitles, isNotificationCurrent } from './notifications';

const TEST_DELAY_MS = 5000;
const MAX_STORED_KEY_COUNT = 30;

export type ResponseResult = {
  /** The day to open, or null for a notification that is not about a dose. */
  day: Day | null;
  appliedAction?: 'confirmed' | 'snoozed';
  /** Set when confirming needs a dialog first. */
  doseToPrompt?: Dose;
};

/** The dose date comes from `response.id`, never from the clock. */
export async function handleReminderResponse(
  store: AppStore,
  response: NotificationResponse,
): Promise<ResponseResult> {
  const reminder = parseReminderId(response.id);
  if (!reminder || !isDoseKind(reminder.kind)) return { day: null };
  const { date } = reminder;
  const result: ResponseResult = { day: date };
  if (response.action === 'open') return result;

  await store.write(async ({ db, now, profile }) => {
    const { localization, overview, deviceState } = store.state.getState();
    const context = { profile, localization };
    const dose = await selectDoseByDate(db, date);
    if (!dose || !isNotificationCurrent(response, dose, context, now)) return {};

    if (response.action === 'snooze') {
      // `planReminders` receives no dose older than yesterday's.
      if (date < addDays(now.day, -1)) return {};
      result.appliedAction = 'snoozed';
      const otherSnoozes = deviceState.snoozes.filter(
        (snooze) => snooze.date !== date && epochOf(snooze.until) > now.epochMs,
      );
      const until = nowAt(now.epochMs + SNOOZE_MS, now.zone).instant;
      return { deviceState: { snoozes: [...otherSnoozes, { date, until }] } };
    }

    if (response.title !== formatDoseTitles(dose, context).withAmount || date > now.day) return {};
    if (date < now.day || takenRecently(overview.lastTaken, now.epochMs)) {
      result.doseToPrompt = dose;
      return {};
    }
    // `isNotificationCurrent` compares times, so it misses an undo after the clock was set back.
    const notificationKey = `${response.id}@${response.shownAtMs}`;
    if (deviceState.confirmedNotifications.includes(notificationKey)) return {};
    const confirmedNotifications = [...deviceState.confirmedNotifications, notificationKey].slice(
      -MAX_STORED_KEY_COUNT,
    );
    result.appliedAction = 'confirmed';
    return { ...confirm(dose, now), deviceState: { confirmedNotifications } };
  });
  // Android keeps the notification after an action. A failed dismissal is not a failed save.
  await store.device.reminders.dismiss(response.id).catch(store.device.logError);
  return result;
}

/** Never rejects: the sync that follows reports the outcome in `reminderProblem`. */
export async function requestReminderPermission(store: AppStore): Promise<void> {
  // Android shows no prompt until the first sync has created the channels.
  await store.reminders.waitUntilIdle();
  await store.device.reminders.requestPermission().catch(store.device.logError);
  await store.reminders.sync('foreground');
}

/** Uses the same sync as real reminders. Returns whether the notification is pending. */
export async function sendTestReminder(store: AppStore): Promise<boolean> {
  const { epochMs, zone } = store.now();
  const { instant, day } = nowAt(epochMs + TEST_DELAY_MS, zone);
  store.state.setState({ testReminderAt: instant });
  await store.reminders.sync('save');
  const pendingIds = await store.device.reminders.listPendingIds();
  return pendingIds.includes(formatReminderId({ kind: 'test', date: day }));
}
