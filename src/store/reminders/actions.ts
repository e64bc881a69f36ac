import { selectDoseByDate } from '../../db/dayQueries';
import { confirmIntake } from '../../diary/intake/confirming';
import { IntakeQuestionError } from '../../diary/intake/intakeQuestions';
import type { Dose } from '../../diary/model';
import { isDue } from '../../diary/plan/dose';
import { formatReminderId, isDoseKind, parseReminderId } from '../../diary/reminders/reminderPlan';
import { addSnooze } from '../../diary/reminders/reminderState';
import { addDays, type Day } from '../../diary/time/day';
import { createNow } from '../../diary/time/instant';
import { writeIntakes } from '../intake/writeIntakes';
import type { AppStore } from '../state';
import { queryTabletContext } from '../supply/combinations';
import type { UnlockedResponse } from './deferredResponses';
import { hasCurrentAmount } from './notifications';
import { rejectOnTimeout } from './sync';

const TEST_DELAY_MS = 5000;
const MAX_STORED_KEY_COUNT = 30;

export type ResponseResult = {
  /** The day to open, or null for a notification that is not about a dose. */
  day: Day | null;
  appliedAction?: 'confirmed' | 'snoozed';
  /** A snooze was refused, because dose reminders are switched off. */
  areRemindersOff?: boolean;
  /** Set when confirming needs a dialog first. */
  doseToPrompt?: Dose;
  isAmountUnseen?: boolean;
};

async function handleSnooze(store: AppStore, date: Day): Promise<ResponseResult> {
  const result: ResponseResult = { day: date };
  await store.write(async ({ db, now, profile }) => {
    const dose = await selectDoseByDate(db, date);
    // `planReminders` receives no dose older than yesterday's.
    if (!dose || !isDue(dose) || date < addDays(now.day, -1)) return {};
    if (!profile.reminderEnabled) {
      result.areRemindersOff = true;
      return {};
    }
    result.appliedAction = 'snoozed';
    const { snoozes } = store.state.getState().deviceState;
    return { deviceState: { snoozes: addSnooze(snoozes, date, now) } };
  });
  return result;
}

async function handleTaken(store: AppStore, date: Day, response: UnlockedResponse) {
  const result: ResponseResult = { day: date };
  try {
    const change = await writeIntakes(
      store,
      { tappedAt: response.respondedAt },
      async (context) => {
        const dose = await selectDoseByDate(context.db, date);
        // Android may emit a response again, also after an undo.
        const { confirmedNotifications: keys } = store.state.getState().deviceState;
        const notificationKey = `${response.id}@${response.shownAtMs}`;
        if (!dose || !isDue(dose) || keys.includes(notificationKey)) return {};

        result.doseToPrompt = dose;
        result.isAmountUnseen =
          !response.data.shownUnitKey ||
          !hasCurrentAmount(response, dose, await queryTabletContext(context));
        // The time of the response says nothing about when a missed dose was taken.
        if (result.isAmountUnseen || date < context.now.day) return {};
        const confirmedNotifications = [...keys, notificationKey].slice(-MAX_STORED_KEY_COUNT);
        return { ...confirmIntake(dose, context), deviceState: { confirmedNotifications } };
      },
    );
    if (change.intakes) return { day: date, appliedAction: 'confirmed' } satisfies ResponseResult;
  } catch (error) {
    if (!(error instanceof IntakeQuestionError)) throw error;
  }
  return result;
}

/** The dose date comes from `response.id`, never from the clock. */
export async function handleReminderResponse(
  store: AppStore,
  response: UnlockedResponse,
): Promise<ResponseResult> {
  const reminder = parseReminderId(response.id);
  if (!reminder || !isDoseKind(reminder.kind)) return { day: null };
  if (response.action === 'open') return { day: reminder.date };
  const result = await (response.action === 'snooze'
    ? handleSnooze(store, reminder.date)
    : handleTaken(store, reminder.date, response));
  // Android keeps the notification after an action. One that still needs an answer stays, and a
  // failed dismissal is not a failed save.
  if (!result.doseToPrompt)
    store.device.reminders.dismiss(response.id).catch(store.device.logError);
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
  const { instant, day } = createNow(epochMs + TEST_DELAY_MS, zone);
  store.state.setState({ testReminderAt: instant });
  await store.reminders.sync('save');
  const pending = await rejectOnTimeout(store.device.reminders.listPending());
  return pending.some(({ id }) => id === formatReminderId({ kind: 'test', date: day }));
}
