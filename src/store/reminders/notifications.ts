import type { DeliveredNotification, Notification } from '../../device';
import { showDose } from '../../diary/amounts/shownAmount';
import { takenRecently } from '../../diary/intake/confirming';
import type { Dose, Profile } from '../../diary/model';
import { isDue } from '../../diary/plan/dose';
import { formatReminderId, isDoseKind, type Reminder } from '../../diary/reminders/reminderPlan';
import { epochOf, type Now, timeOfInstant } from '../../diary/time/instant';
import type { Localization } from '../../i18n/localization';

type FormatContext = { profile: Profile; localization: Localization };

/** Both titles include `dose.date`, because a notification can stay in the tray past midnight. */
export function formatDoseTitles(dose: Dose, { profile, localization: { t, f } }: FormatContext) {
  const day = f.day(dose.date, 'long');
  const amount = profile.reminderShowsAmount ? showDose(dose, profile, dose.date) : null;
  return {
    withoutAmount: t.confirming.doseFor(day),
    withAmount: amount && !amount.outdated ? t.common.labelled(day, f.amount(amount)) : null,
  };
}

export function buildNotification(
  reminder: Reminder,
  { dose, lastTaken }: { dose?: Dose; lastTaken?: Dose },
  context: FormatContext,
): Notification {
  const { kind, date, at } = reminder;
  const { t, f } = context.localization;
  const messages = t.notifications;
  const id = formatReminderId(reminder);
  if (kind === 'check' || kind === 'checkTomorrow') {
    const title = messages.checkTitle(f.day(date, 'long'));
    return { id, at, channel: 'checks', title, body: messages.checkBody, actions: [] };
  }
  if (!isDoseKind(kind)) return { id, at, channel: 'doses', ...messages[kind], actions: [] };
  if (!dose) throw new Error(`dose is undefined for reminder ${id}`);

  const { withoutAmount, withAmount } = formatDoseTitles(dose, context);
  // After midnight the dose is Missed, and showing its amount could prompt a late intake.
  const showsAmount = withAmount !== null && at.day === date;
  const recentAt = takenRecently(lastTaken, at.epochMs) && lastTaken?.takenAt;
  const warning = recentAt ? `${t.confirming.recordedAt(f.time(timeOfInstant(recentAt)))}\n` : '';
  return {
    id,
    at,
    channel: 'doses',
    title: showsAmount ? withAmount : withoutAmount,
    body: warning + (kind === 'dose' ? messages.dose : messages.unconfirmed),
    actions: showsAmount ? ['taken', 'snooze'] : ['snooze'],
  };
}

/** True if `dose` is still due and has not changed since `delivered` was shown. */
export function isNotificationCurrent(
  delivered: DeliveredNotification,
  dose: Dose | undefined,
  context: FormatContext,
  now: Now,
): boolean {
  if (!dose || !isDue(dose)) return false;
  const updatedAtMs = epochOf(dose.updatedAt);
  const wasUpdated = delivered.shownAtMs < updatedAtMs && updatedAtMs <= now.epochMs;
  return !wasUpdated && Object.values(formatDoseTitles(dose, context)).includes(delivered.title);
}
