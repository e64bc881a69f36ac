import { selectDayRecordsFrom, selectDosesOnDays } from '../../db/dayQueries';
import type { DeliveredNotification, PendingNotification } from '../../device';
import type { DeviceState } from '../../diary/deviceState';
import { listFutureIntakeKeys } from '../../diary/intake/intakeTimes';
import type { DayRecords, Dose } from '../../diary/model';
import { hasDose, isDue, isManualSkip } from '../../diary/plan/dose';
import { createDayResolver, resolveDay } from '../../diary/plan/resolveDay';
import {
  getLastDueDay,
  isDoseKind,
  parseReminderId,
  planReminders,
  type Reminder,
  REMINDER_WINDOW_DAYS,
} from '../../diary/reminders/reminderPlan';
import { addSnooze, advanceRemindedThrough } from '../../diary/reminders/reminderState';
import { isLowStock, listLastSupplyDays, type Stock } from '../../diary/supply/stock';
import { addDays, type Day, indexByDate } from '../../diary/time/day';
import { getEpochMs } from '../../diary/time/instant';
import type { ActionContext, AppState, SyncTrigger } from '../state';
import { queryStocks } from '../supply/stock';
import { listDeferredTakenDates } from './deferredResponses';
import { buildNotification, hasCurrentAmount } from './notifications';

export type SyncInput = {
  trigger: SyncTrigger;
  state: AppState;
  pending: PendingNotification[];
  delivered: DeliveredNotification[];
};

function isStale(
  delivered: DeliveredNotification,
  { now, profile }: ActionContext,
  { trigger, state: { overview } }: SyncInput,
  { stocks, dosesByDate }: { stocks: Stock[]; dosesByDate: Map<Day, Dose> },
) {
  const reminder = parseReminderId(delivered.id);
  if (!reminder) return true;
  const { kind, date } = reminder;
  if (kind === 'test') return false;
  if (kind === 'supply') {
    return !stocks.some((stock) => isLowStock(stock, profile.supplyWarningDays, now.day));
  }
  if (kind === 'check' || kind === 'checkTomorrow') return overview.appointment?.date !== date;
  const dose = dosesByDate.get(date);
  if (kind === 'planEnded') return hasDose(dose) && !isManualSkip(dose);
  if (!isDoseKind(kind) || !dose || !isDue(dose)) return true;

  const wasClockAhead = date > now.day && delivered.shownAtMs > now.epochMs;
  const isLaterDayAnswered = overview.doses.some(
    (other) => other.outcome !== 'unconfirmed' && date < other.date && other.date <= now.day,
  );
  if (wasClockAhead || isLaterDayAnswered) return true;
  // One from the first release has no data, so it is trusted only until the next save.
  if (delivered.data.amountKey === undefined) return trigger === 'save';
  if (overview.awaitedReading && delivered.data.shownUnitKey) return true;
  return !hasCurrentAmount(delivered, dose, { profile, combinations: overview.combinations });
}

async function queryStaleIds(context: ActionContext, input: SyncInput, stocks: Stock[]) {
  if (input.delivered.length === 0) return [];
  const dates = input.delivered.flatMap(({ id }) => parseReminderId(id)?.date ?? []);
  const dosesByDate = indexByDate(await selectDosesOnDays(context.db, dates));
  return input.delivered
    .filter((notification) => isStale(notification, context, input, { stocks, dosesByDate }))
    .map(({ id }) => id);
}

const listDoseDates = (notifications: { id: string }[]): Day[] =>
  notifications.flatMap(({ id }) => {
    const reminder = parseReminderId(id);
    return reminder?.kind === 'dose' ? reminder.date : [];
  });

/**
 * Returns the dates whose reminder fired while the app was closed: those in the tray, and those
 * missing from the front of the pending list although the diary has not changed.
 */
function listFiredDates(reminders: Reminder[], { trigger, pending, delivered }: SyncInput): Day[] {
  const [firstPendingDate] = trigger === 'foreground' ? listDoseDates(pending).sort() : [];
  const missingReminders = reminders.filter(
    ({ kind, date }) => kind === 'dose' && !!firstPendingDate && date < firstPendingDate,
  );
  return [...listDoseDates(delivered), ...missingReminders.map(({ date }) => date)];
}

/** True if dismissing `staleIds` leaves no notification for today's dose, and none is to come. */
function losesTodaysReminder(
  staleIds: string[],
  { now, profile }: ActionContext,
  { delivered, state }: SyncInput,
): boolean {
  const todaysNotifications = delivered.filter(({ id }) => {
    const reminder = parseReminderId(id);
    return reminder?.date === now.day && isDoseKind(reminder.kind);
  });
  return (
    todaysNotifications.length > 0 &&
    todaysNotifications.every(({ id }) => staleIds.includes(id)) &&
    getLastDueDay(profile.reminderTime, now) === now.day &&
    !state.deviceState.snoozes.some(
      ({ date, until }) => date === now.day && getEpochMs(until) > now.epochMs,
    )
  );
}

/** Returns the fields that record what this sync sees, but a later one could not. */
function computeDeviceStateUpdate(
  { records, staleIds }: { records: DayRecords; staleIds: string[] },
  context: ActionContext,
  input: SyncInput,
): Partial<DeviceState> {
  const { now } = context;
  const update: Partial<DeviceState> = {};
  const todaysDose = resolveDay(records, now.day);
  if (todaysDose && isDue(todaysDose) && losesTodaysReminder(staleIds, context, input)) {
    update.snoozes = addSnooze(input.state.deviceState.snoozes, now.day, now);
  }
  const windowEnd = addDays(now.day, REMINDER_WINDOW_DAYS);
  const keys = listFutureIntakeKeys(
    records.intakes.filter(({ date }) => date <= windowEnd),
    context,
  );
  if (keys.some((key) => !context.futureIntakeKeys.includes(key))) update.futureIntakeKeys = keys;
  return update;
}

/** Returns the notifications that must be pending, and the delivered ones that must go. */
export async function readSyncPlan(context: ActionContext, input: SyncInput) {
  if (!context.isSetUp) return { expected: [], staleIds: input.delivered.map(({ id }) => id) };
  const stocks = await queryStocks(context);
  const staleIds = await queryStaleIds(context, input, stocks);

  const { db, now, profile, zoneChanges } = context;
  const { overview, localization, testReminderAt: testAt } = input.state;
  const { appointment, awaitedReading, lastTaken, combinations } = overview;
  const records = await selectDayRecordsFrom(db, addDays(now.day, -1));
  const update = computeDeviceStateUpdate({ records, staleIds }, context, input);
  const deviceState = { ...input.state.deviceState, ...update };
  const { snoozes, futureIntakeKeys } = deviceState;
  const pendingTimes = new Map(input.pending.map(({ id, data }) => [id, data.plannedAtMs]));
  const lastSupplyDays = listLastSupplyDays(stocks);
  const reminders = planReminders(
    {
      profile,
      records,
      appointment,
      lastSupplyDays,
      snoozes,
      futureIntakeKeys,
      testAt,
      pendingTimes,
    },
    now,
  );

  const firedDates = listFiredDates(reminders, input);
  const remindedThrough = advanceRemindedThrough(deviceState.remindedThrough, firedDates, now.day);
  const hasFiredEarly =
    remindedThrough !== deviceState.remindedThrough &&
    remindedThrough > getLastDueDay(profile.reminderTime, now);

  if (hasFiredEarly) update.remindedThrough = remindedThrough;
  const resolveDose = createDayResolver(records);
  const facts = {
    now,
    zoneChanges,
    futureIntakeKeys,
    profile,
    combinations,
    localization,
    appointment,
    awaitedReading,
    deferredTakenDates: listDeferredTakenDates(input.state),
    lastTaken,
    remindedThrough,
  };
  return {
    expected: reminders.map((reminder) =>
      buildNotification(reminder, resolveDose(reminder.date), facts),
    ),
    staleIds,
    // On an ordinary day nothing is written.
    deviceState: Object.keys(update).length > 0 ? update : undefined,
  };
}
