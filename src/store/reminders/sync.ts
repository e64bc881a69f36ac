import pLimit from 'p-limit';

import type { Notification, ReminderBlock } from '../../device';
import { parseReminderId } from '../../diary/reminders/reminderPlan';
import type { AppState, AppStore, ReminderSync, SyncTrigger } from '../state';
import { readSyncPlan } from './syncPlan';

const DEVICE_CALL_TIMEOUT_MS = 10_000;

/** Rejects if the system does not settle `call`, which would otherwise block every later sync. */
export function rejectOnTimeout<Result>(call: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`A notification call timed out after ${DEVICE_CALL_TIMEOUT_MS} ms`)),
      DEVICE_CALL_TIMEOUT_MS,
    );
    call.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}

const isTest = ({ id }: Notification) => parseReminderId(id)?.kind === 'test';

/** Returns the most severe problem that affects a reminder which is switched on. */
function selectProblem(
  blocks: ReminderBlock[],
  { hasFailed, expected }: { hasFailed: boolean; expected: Notification[] },
  { profile }: AppState,
): AppState['reminderProblem'] {
  const usesDoseChannel = expected.some(isTest) || !!profile?.reminderEnabled;
  const usesCheckChannel =
    expected.some(({ channel }) => channel === 'checks') || !!profile?.checkReminderEnabled;
  if (!usesDoseChannel && !usesCheckChannel) return null;
  if (blocks.includes('permission')) return 'permission';
  if (hasFailed) return 'failed';
  const isRelevant = (block: ReminderBlock) =>
    block.startsWith('checks') ? usesCheckChannel : usesDoseChannel;
  return blocks.find(isRelevant) ?? null;
}

/** `save` is `store.write` without the sync that follows it. */
type Dependencies = Pick<AppStore, 'device' | 'state' | 'read'> & { save: AppStore['write'] };

export function createReminderSync({ device, state, read, save }: Dependencies): ReminderSync {
  const { reminders } = device;
  const enqueue = pLimit(1);
  /** The last payload sent under each id, so that a save schedules only the difference. */
  const scheduledPayloads = new Map<string, string>();
  let expectedPayloads = new Map<string, string>();

  const sync = (trigger: SyncTrigger) => enqueue(() => syncNotifications(trigger));

  async function scheduleIfChanged(notification: Notification, isPending: boolean) {
    const { id } = notification;
    const payload = expectedPayloads.get(id) as string;
    if (isPending && scheduledPayloads.get(id) === payload) return;
    scheduledPayloads.delete(id);
    const call = reminders.schedule(notification).then(() => {
      scheduledPayloads.set(id, payload);
      // A call that timed out can still take effect, after the dose was taken or changed.
      if (expectedPayloads.get(id) !== payload) void sync('save');
    });
    try {
      await rejectOnTimeout(call);
    } catch (error) {
      // The previous notification with this id may show an outdated amount.
      await rejectOnTimeout(reminders.cancel(id));
      throw error;
    }
  }

  async function syncNotifications(trigger: SyncTrigger) {
    // An unreadable diary must not cancel the reminders that are already scheduled.
    if (state.getState().phase !== 'open') return;
    let hasFailed = false;
    // Each call fails separately, so that one rejection does not drop the other reminders.
    const catchFailure = <Result>(work: Promise<Result>) =>
      work.catch((error) => {
        device.logError(error);
        hasFailed = true;
        return undefined;
      });
    const callDevice = <Result>(call: Promise<Result>) => catchFailure(rejectOnTimeout(call));

    if (trigger === 'foreground') {
      // Android still lists alarms that a force-stop cancelled, so all are scheduled again.
      scheduledPayloads.clear();
      const { names } = state.getState().localization.t.notifications;
      await callDevice(reminders.registerChannels(names));
    }
    const pending =
      (await callDevice(reminders.listPending())) ??
      [...scheduledPayloads.keys()].map((id) => ({ id, data: {} }));
    const delivered = (await callDevice(reminders.listDelivered())) ?? [];
    const plan = await catchFailure(
      read((context) =>
        readSyncPlan(context, { trigger, state: state.getState(), pending, delivered }),
      ),
    );

    if (plan) {
      const { expected, staleIds, deviceState } = plan;
      if (deviceState) await save(() => ({ deviceState })).catch(device.logError);
      expectedPayloads = new Map(expected.map((item) => [item.id, JSON.stringify(item)]));
      const pendingIds = pending.map(({ id }) => id);
      const strayIds = pendingIds.filter((id) => !expectedPayloads.has(id));
      // The calls of each step run together, so that their timeouts do not add up.
      await Promise.all([
        ...strayIds.map((id) => callDevice(reminders.cancel(id))),
        ...staleIds.map((id) => callDevice(reminders.dismiss(id))),
      ]);
      await Promise.all(
        expected.map((item) => catchFailure(scheduleIfChanged(item, pendingIds.includes(item.id)))),
      );
    }
    const blocks = (await callDevice(reminders.listBlocks())) ?? [];
    const expected = plan?.expected ?? [];
    state.setState((current) => ({
      reminderProblem: selectProblem(blocks, { hasFailed, expected }, current),
      reminderTriggers: expected.filter((item) => !isTest(item)).map(({ at }) => at),
    }));
  }

  return { sync, waitUntilIdle: () => enqueue(() => undefined) };
}

/** Returns the trigger of the next reminder that can arrive. */
export const selectNextReminder = ({ reminderProblem, reminderTriggers, now }: AppState) =>
  reminderProblem === 'permission'
    ? undefined
    : reminderTriggers.find(({ epochMs }) => epochMs > now.epochMs);
