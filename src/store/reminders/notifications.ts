import type { DeliveredNotification, Notification } from '../../device';
import { getMilligrams } from '../../diary/amounts/amount';
import { showDose } from '../../diary/amounts/shownAmount';
import { isRecentlyTaken } from '../../diary/intake/confirming';
import type { Appointment, Dose, Profile, Reading, Unit } from '../../diary/model';
import { formatReminderId, isDoseKind, type Reminder } from '../../diary/reminders/reminderPlan';
import {
  findShownCombination,
  getPartsKey,
  type TabletContext,
} from '../../diary/supply/dayTablets';
import { hasSeveralStrengths } from '../../diary/supply/strengths';
import { isSameSubstance } from '../../diary/tablets/drugs';
import type { Day } from '../../diary/time/day';
import { getEpochMs, getInstantTime } from '../../diary/time/instant';
import { type ClockContext, findEarlierDueTime } from '../../diary/time/zoneChange';
import type { Localization } from '../../i18n/localization';

type PresentTablets = Omit<TabletContext, 'today'>;

type NotificationContext = ClockContext &
  PresentTablets & {
    localization: Localization;
    appointment: Appointment | undefined;
    awaitedReading: Reading | undefined;
    /** The dates whose Taken action waits for an unlock. */
    deferredTakenDates: Day[];
    lastTaken: Dose | undefined;
    remindedThrough: Day;
  };

/** Null if a notification may not show the amount of `dose`. */
function getNotifiedAmount(dose: Dose, profile: Profile) {
  const amount = profile.reminderShowsAmount ? showDose(dose, profile, dose.date) : null;
  return amount?.outdated ? null : amount;
}

/** A notification asks for its dose to be taken now, so one of a past day has the present tablets too. */
const findNotifiedCombination = (dose: Dose, { profile, combinations }: PresentTablets) =>
  findShownCombination(dose, { profile, combinations, today: dose.date });

/** Equal for one 5 mg tablet and 5 mg. */
function getAmountKey(dose: Dose): string {
  const mg = getMilligrams(dose.amount ?? 0, dose);
  return `${dose.drug} ${mg === null ? `${dose.amount} tablet` : `${mg} mg`}`;
}

/** A count of tablets is true only for as long as the patient has tablets of that strength. */
const getUnitKey = (unit: Unit, { strength }: Profile) =>
  unit === 'mg' ? unit : `${unit} ${strength}`;

/** True if `delivered` was made for the present amount of `dose`, and shows no other amount or tablets. */
export function hasCurrentAmount(
  { data }: DeliveredNotification,
  dose: Dose,
  context: PresentTablets,
): boolean {
  const { profile } = context;
  const combination = findNotifiedCombination(dose, context);
  if (data.shownUnitKey && !isSameSubstance(dose.drug, profile.drug)) return false;
  const currentUnitKeys = [undefined, getUnitKey('mg', profile)];
  if (!hasSeveralStrengths(profile)) currentUnitKeys.push(getUnitKey('tablet', profile));
  return (
    data.date === dose.date &&
    data.amountKey === getAmountKey(dose) &&
    currentUnitKeys.includes(data.shownUnitKey) &&
    [undefined, combination && getPartsKey(combination)].includes(data.shownTabletsKey)
  );
}

/** The line that keeps a notification from reading as a new dose to take. */
function formatRecentDoseLine({ at }: Reminder, { lastTaken, localization }: NotificationContext) {
  const { t, f } = localization;
  if (!lastTaken?.takenAt || !isRecentlyTaken(lastTaken, at.epochMs)) return null;
  return getEpochMs(lastTaken.takenAt) > at.epochMs
    ? t.intake.futureRecord(f.formatInstant(lastTaken.takenAt, 'full'))
    : t.confirming.recordedAt(f.formatTime(getInstantTime(lastTaken.takenAt)));
}

/** The line of a reminder that must not offer the dose before the diary is opened. Else null. */
function formatOpenDiaryLine({ date }: Reminder, context: NotificationContext) {
  const { t } = context.localization;
  if (context.deferredTakenDates.includes(date)) return t.lock.actionWaits;
  return context.awaitedReading ? t.clinicAnswer.reminder : null;
}

function buildDoseContent(reminder: Reminder, dose: Dose, context: NotificationContext) {
  const { kind, date, at } = reminder;
  const { t, f } = context.localization;
  const day = f.formatDay(date, 'long');
  const earlierDueAt = findEarlierDueTime(date, context);
  const dueAtMs = earlierDueAt ? getEpochMs(earlierDueAt) : reminder.dueAtMs;
  const isOverdue = dueAtMs !== undefined && dueAtMs < at.epochMs;
  const mayBeRepeat = !isOverdue && date <= context.remindedThrough;
  const openDiaryLine = formatOpenDiaryLine(reminder, context);
  const doseLine =
    kind === 'dose' && !isOverdue ? t.notifications.dose : t.notifications.unconfirmed;
  // An amount could prompt a late intake after midnight, or a second one after a flight.
  const amount =
    at.day === date && !earlierDueAt && !openDiaryLine && getNotifiedAmount(dose, context.profile);
  const combination = amount && findNotifiedCombination(dose, context);
  const lines = [
    formatRecentDoseLine(reminder, context),
    isOverdue && t.intake.alreadyDue(f.formatElapsedTime(at.epochMs - dueAtMs)),
    mayBeRepeat && t.intake.mayBeRepeat,
    combination && f.formatTablets(combination),
    openDiaryLine ?? doseLine,
  ];
  const actions: Notification['actions'] = amount ? ['taken', 'snooze'] : ['snooze'];
  return {
    // Both titles name the day, because a notification can stay in the tray past midnight.
    title: amount ? t.common.labelled(day, f.formatAmount(amount)) : t.confirming.doseFor(day),
    body: lines.filter(Boolean).join('\n'),
    actions,
    amountKeys: {
      amountKey: getAmountKey(dose),
      ...(amount && { shownUnitKey: getUnitKey(amount.unit, context.profile) }),
      ...(combination && { shownTabletsKey: getPartsKey(combination) }),
    },
  };
}

export function buildNotification(
  reminder: Reminder,
  dose: Dose | undefined,
  context: NotificationContext,
): Notification {
  const { kind, date, at, plannedAtMs = at.epochMs } = reminder;
  const { t, f } = context.localization;
  const messages = t.notifications;
  const base = { id: formatReminderId(reminder), at, data: { date, plannedAtMs }, actions: [] };
  if (kind === 'check' || kind === 'checkTomorrow') {
    // The location is left out, because the lock screen shows this.
    const time = context.appointment?.time;
    const title = messages.checkTitle(
      f.formatDay(date, 'long') + (time ? `, ${f.formatTime(time)}` : ''),
    );
    return { ...base, channel: 'checks', title, body: messages.checkBody };
  }
  if (kind === 'supply') {
    const { notificationTitle: title, notificationBody: body } = t.supply;
    return { ...base, channel: 'checks', title, body };
  }
  if (kind === 'futureIntake') {
    const { futureNotificationTitle: title, futureNotificationBody: body } = t.intake;
    return { ...base, channel: 'doses', title, body };
  }
  if (!isDoseKind(kind)) return { ...base, channel: 'doses', ...messages[kind] };
  if (!dose) throw new Error(`dose is undefined for reminder ${base.id}`);

  const { amountKeys, ...content } = buildDoseContent(reminder, dose, context);
  return { ...base, channel: 'doses', ...content, data: { ...base.data, ...amountKeys } };
}
