import { selectDayRecordsFrom, selectDoseByDate } from '../../db/dayQueries';
import type { DeliveredNotification, PendingNotification } from '../../device';
import { hasDose, isDue, isManualSkip } from '../../diary/plan/dose';
import { createDayResolver } from '../../diary/plan/resolveDay';
import {
  getLastDueDay,
  isDoseKind,
  parseReminderId,
  planReminders,
  type Reminder,
} from '../../diary/reminders/reminderPlan';
import { advanceRemindedThrough } from '../../diary/reminders/reminderState';
import { isLowStock, listLastSupplyDays, type Stock } from '../../diary/supply/stock';
import { addDays, type Day } from '../../diary/time/day';
import type { ActionContext, AppState, SyncTrigger } from '../state';
import { queryTabletContext } from '../supply/combinations';
import { queryStocks } from '../supply/stock';
import { buildNotification, hasCurrentAmount } from './notifications';

export type SyncInput = {
  trigger: SyncTrigger;
  state: AppState;
  pending: PendingNotification[];
  delivered: DeliveredNotification[];
};

async function isStale(
  delivered: DeliveredNotification,
  context: ActionContext,
  { trigger, state: { overview }, stocks }: SyncInput & { stocks: Stock[] },
) {
  const { db, now, profile } = context;
  const reminder = parseReminderId(delivered.id);
  if (!reminder) return true;
  const { kind, date } = reminder;
  if (kind === 'test') return false;
  if (kind === 'supply') {
    return !stocks.some((stock) => isLowStock(stock, profile.supplyWarningDays, now.day));
  }
  if (kind === 'check' || kind === 'checkTomorrow') return overview.appointment?.date !== date;
  const dose = await selectDoseByDate(db, date);
  if (kind === 'planEnded') return hasDose(dose) && !isManualSkip(dose);
  if (!isDoseKind(kind) || !dose || !isDue(dose)) return true;

  const wasClockAhead = date > now.day && delivered.shownAtMs > now.epochMs;
  const isLaterDayAnswered = overview.doses.some(
    (other) => other.outcome !== 'unconfirmed' && date < other.date && other.date <= now.day,
  );
  if (wasClockAhead || isLaterDayAnswered) return true;
  // One from the first release has no data, so it is trusted only until the next save.
  if (delivered.data.amountKey === undefined) return trigger === 'save';
  return !hasCurrentAmount(delivered, dose, await queryTabletContext(context, date));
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

/** Returns the notifications that must be pending, and the delivered ones that must go. */
export async function readSyncPlan(context: ActionContext, input: SyncInput) {
  if (!context.isSetUp) return { expected: [], staleIds: input.delivered.map(({ id }) => id) };
  const stocks = await queryStocks(context);
  const staleIds = [];
  for (const notification of input.delivered) {
    if (await isStale(notification, context, { ...input, stocks })) staleIds.push(notification.id);
  }

  const { db, now, profile, zoneChanges } = context;
  const { overview, deviceState, localization, testReminderAt: testAt } = input.state;
  const { appointment, awaitedReading, lastTaken, combinations } = overview;
  const records = await selectDayRecordsFrom(db, addDays(now.day, -1));
  const pendingTimes = new Map(input.pending.map(({ id, data }) => [id, data.plannedAtMs]));
  const lastSupplyDays = listLastSupplyDays(stocks);
  const reminders = planReminders(
    {
      profile,
      records,
      appointment,
      lastSupplyDays,
      snoozes: deviceState.snoozes,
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

  const resolve = createDayResolver(records);
  const facts = {
    now,
    zoneChanges,
    profile,
    combinations,
    today: now.day,
    localization,
    appointment,
    awaitedReading,
    lastTaken,
    remindedThrough,
  };
  return {
    expected: reminders.map((reminder) =>
      buildNotification(reminder, resolve(reminder.date), facts),
    ),
    staleIds,
    // The sync removes the evidence, so it is stored. On an ordinary day nothing is written.
    deviceState: hasFiredEarly ? { remindedThrough } : undefined,
  };
}
