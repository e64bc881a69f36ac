import assert from 'node:assert/strict';

import { getShownAmount } from '../model/amounts';
import { formatDay, HOUR_MS, parseDate } from '../model/calendar';
import {
  listExpectedReminders,
  listRecentIntakeTimes,
  MAX_PENDING_COUNT,
} from '../model/reminders';
import { getDose, isDue } from '../model/state';

/** Null for a notification that is not about a dose. */
export function getDoseDay({ id }) {
  const [kind, date] = id.split('_');
  return ['dose', 'followUp', 'snooze'].includes(kind) ? parseDate(date) : null;
}

/** Null if a notification for `day` may show no amount. */
export function formatAmountTitle(model, app, day) {
  const { profile } = model.diary;
  const { t, f } = app.state.localization;
  const shown = profile.reminderShowsAmount && getShownAmount(getDose(model, day), profile, true);
  return shown ? t.common.labelled(f.day(formatDay(day), 'long'), f.amount(shown)) : null;
}

function checkDoseNotification(model, app, notification) {
  const day = getDoseDay(notification);
  if (day === null) return;
  assert.ok(isDue(getDose(model, day)), `${notification.id} is for a day with no dose to take`);
  if (/tablet|mg/.test(notification.title) || notification.actions.includes('taken')) {
    assert.equal(notification.title, formatAmountTitle(model, app, day));
  }
}

function checkDoubleDoseWarnings(model, pending) {
  const pastIntakeTimes = listRecentIntakeTimes(model).filter(
    (epochMs) => epochMs <= model.epochMs,
  );
  const warnUntilMs = Math.max(...pastIntakeTimes) + 12 * HOUR_MS;
  for (const notification of pending) {
    if (notification.at.epochMs < warnUntilMs && getDoseDay(notification) !== null) {
      assert.match(notification.body, /^You recorded a dose at/);
    }
  }
}

export function checkReminders(model, app) {
  const { reminders } = app.device;
  const pending = [...reminders.pending.values()];
  assert.equal(app.state.reminderProblem, null);
  assert.ok(pending.length <= MAX_PENDING_COUNT, `${pending.length} reminders are pending`);
  assert.ok(!pending.some(({ disarmed }) => disarmed), 'A force-stop left a reminder disarmed');

  const actual = new Set(pending.map(({ id, at }) => `${id} at ${at.epochMs}`));
  const expected = new Set(
    listExpectedReminders(model).map(({ id, epochMs }) => `${id} at ${epochMs}`),
  );
  assert.deepEqual(
    { missing: [...expected.difference(actual)], unexpected: [...actual.difference(expected)] },
    { missing: [], unexpected: [] },
  );
  for (const notification of [...pending, ...reminders.tray.values()]) {
    checkDoseNotification(model, app, notification);
  }
  checkDoubleDoseWarnings(model, pending);
}
