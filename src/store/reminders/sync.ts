import pLimit from 'p-limit';

import { selectDayRecordsFrom, selectDoseByDate } from '../../db/dayQueries';
import type { DeliveredNotification, Notification, ReminderBlock } from '../../device';
import type { Settings } from '../../diary/model';
import { hasDose, isManualSkip } from '../../diary/plan/dose';
import { createDayResolver } from '../../diary/plan/resolveDay';
import { isDoseKind, parseReminderId, planReminders } from '../../diary/reminders/reminderPlan';
import { addDays } from '../../diary/time/day';
import type { ActionContext, AppState, AppStore, ReminderSync, SyncTrigger } from '../state';
import { buildNotification, isNotificationCurrent } from './notifications';

async function buildExpectedNotifications({ db, now, profile }: ActionContext, state: AppState) {
  const { overview, deviceState, localization, testReminderAt: testAt } = state;
  const { appointment, lastTaken } = overview;
  const records = await selectDayRecordsFrom(db, addDays(now.day, -1));
  const input = { profile, records, appointment, snoozes: deviceState.snoozes, testAt };
  const resolve = createDayResolver(records);
  return planReminders(input, now).map((reminder) =>
    buildNotification(
      reminder,
      { dose: resolve(reminder.date), lastTaken },
      { profile, localization },
    ),
  );
}

async function isStale(delivered: DeliveredNotification, context: ActionContext, state: AppState) {
  const reminder = parseReminderId(delivered.id);
  if (!reminder || !context.isSetUp) return true;
  const { kind, date } = reminder;
  if (kind === 'test') return false;
  if (kind === 'check' || kind === 'checkTomorrow')
    return state.overview.appointment?.date !== date;
  const dose = await selectDoseByDate(context.db, date);
  if (kind === 'planEnded') return hasDose(dose) && !isManualSkip(dose);
  const formatContext = { profile: context.profile, localization: state.localization };
  return !isDoseKind(kind) || !isNotificationCurrent(delivered, dose, formatContext, context.now);
}

/** Returns the most severe problem that affects a reminder enabled in `settings`. */
function selectProblem(blocks: ReminderBlock[], hasFailed: boolean, settings: Settings | null) {
  if (blocks.includes('permission')) return 'permission';
  if (!settings?.reminderEnabled) return null;
  if (hasFailed) return 'failed';
  return blocks.find((block) => block !== 'checksMuted' || settings.checkReminderEnabled) ?? null;
}

export function createReminderSync({
  device,
  state,
  read,
}: Pick<AppStore, 'device' | 'state' | 'read'>): ReminderSync {
  const { reminders } = device;
  const enqueue = pLimit(1);
  /** The last payload scheduled under each id, so that a save schedules only the difference. */
  const scheduledPayloads = new Map<string, string>();

  async function scheduleIfChanged(notification: Notification, isPending: boolean) {
    const payload = JSON.stringify(notification);
    if (isPending && scheduledPayloads.get(notification.id) === payload) return;
    scheduledPayloads.delete(notification.id);
    try {
      await reminders.schedule(notification);
    } catch (error) {
      // The previous notification with this id may show an outdated amount.
      await reminders.cancel(notification.id);
      throw error;
    }
    scheduledPayloads.set(notification.id, payload);
  }

  async function syncNotifications(trigger: SyncTrigger) {
    // An unreadable diary must not cancel the reminders that are already scheduled.
    if (state.getState().phase !== 'open') return;
    let hasFailed = false;
    // Each call fails separately, so that one rejection does not drop the other reminders.
    const catchFailure = <Result>(call: Promise<Result>) =>
      call.catch((error) => {
        device.logError(error);
        hasFailed = true;
        return undefined;
      });

    if (trigger === 'foreground') {
      // Android still lists alarms that a force-stop cancelled, so all are scheduled again.
      scheduledPayloads.clear();
      await catchFailure(
        reminders.registerChannels(state.getState().localization.t.notifications.names),
      );
    }
    const pendingIds = (await catchFailure(reminders.listPendingIds())) ?? [
      ...scheduledPayloads.keys(),
    ];
    const delivered = (await catchFailure(reminders.listDelivered())) ?? [];
    const plan = await catchFailure(
      read(async (context) => {
        const staleIds = [];
        for (const notification of delivered) {
          if (
            trigger === 'diaryReplaced' ||
            (await isStale(notification, context, state.getState()))
          ) {
            staleIds.push(notification.id);
          }
        }
        const expected = context.isSetUp
          ? await buildExpectedNotifications(context, state.getState())
          : [];
        return { staleIds, expected };
      }),
    );

    if (plan) {
      const expectedIds = new Set(plan.expected.map(({ id }) => id));
      for (const id of pendingIds) {
        if (!expectedIds.has(id)) await catchFailure(reminders.cancel(id));
      }
      for (const id of plan.staleIds) await catchFailure(reminders.dismiss(id));
      for (const notification of plan.expected) {
        await catchFailure(scheduleIfChanged(notification, pendingIds.includes(notification.id)));
      }
    }
    const blocks = (await catchFailure(reminders.listBlocks())) ?? [];
    state.setState(({ profile }) => ({
      reminderProblem: selectProblem(blocks, hasFailed, profile),
      nextReminder: plan?.expected[0]?.at ?? null,
    }));
  }

  return {
    sync: (trigger) => enqueue(() => syncNotifications(trigger)),
    waitUntilIdle: () => enqueue(() => undefined),
  };
}
