import assert from 'node:assert/strict';

import { addDays, listDays } from '../../../src/diary/time/day';
import { assertEqual, isDue } from '../snapshot';

const MAX_PENDING_COUNT = 60;

/** Returns undefined for a notification that is not about a dose. */
export const getDoseDate = ({ id }) => /^(?:dose|followUp|snooze)_(.{10})/.exec(id)?.[1];

const listDoseNotifications = ({ device: { reminders } }) =>
  [...reminders.pending.values(), ...reminders.tray.values()].filter(getDoseDate);

const getShownAmount = ({ title }) => /\S+\s(tablets?|mg)/.exec(title)?.[0];

export function assertShowsDaysAmount(notification, { app, after: { days, profile } }) {
  const shownAmount = getShownAmount(notification);
  const date = getDoseDate(notification);
  // A delivered notification outlasts a change of unit, which leaves its amount true.
  const isDelivered = notification.shownAtMs !== undefined;
  const shownUnit = shownAmount?.endsWith('mg') ? 'mg' : 'tablet';
  const medicine = isDelivered ? { ...profile, unit: shownUnit } : profile;
  const expected = app.state.localization.f.formatDoseAmount(days.get(date), medicine, date);
  assertEqual(shownAmount, expected, notification.id);
}

export const reminderProperties = {
  'only a due dose has a notification': {
    check({ app, after }) {
      for (const notification of listDoseNotifications(app)) {
        assert.ok(isDue(after.days.get(getDoseDate(notification))), notification.id);
      }
    },
  },
  "a notification that shows an amount shows its day's": {
    check(step) {
      for (const notification of listDoseNotifications(step.app).filter(getShownAmount)) {
        assertShowsDaysAmount(notification, step);
      }
    },
  },
  "no reminder offers Taken while the clinic's answer is awaited": {
    check({ app, after: { overview } }) {
      if (!overview.awaitedReading) return;
      for (const notification of listDoseNotifications(app)) {
        assert.ok(!notification.actions.includes('taken'), notification.id);
      }
    },
  },
  "a save that removes today's delivered reminder leaves another, if the dose is still due": {
    check({ app, kind, action, after: { days, today, profile }, memory }) {
      const isTodays = (notification) => getDoseDate(notification) === today;
      const hadReminder = memory.trayNotifications?.some(isTodays);
      memory.trayNotifications = [...app.device.reminders.tray.values()];
      if (!hadReminder || action.keepsRecords || kind === 'answerNotification') return;
      if (!profile.reminderEnabled || !isDue(days.get(today))) return;
      assert.ok(listDoseNotifications(app).some(isTodays), `${today} has no reminder`);
    },
  },
  'each due dose of the next 30 days is reminded at the local reminder time': {
    check({ app, after: { days, profile, now, today } }) {
      if (!profile.reminderEnabled) return;
      const { pending, arrived } = app.device.reminders;
      const remindedDates = new Set(arrived.map(getDoseDate));
      const from = now.time < profile.reminderTime ? today : addDays(today, 1);
      for (const date of listDays({ from, to: addDays(today, 29) })) {
        if (!isDue(days.get(date)) || remindedDates.has(date)) continue;
        const { at, disarmed } = pending.get(`dose_${date}`) ?? {};
        assert.ok(at && !disarmed, `${date} has no reminder`);
        assertEqual(`${at.day} ${at.time}`, `${date} ${profile.reminderTime}`, 'trigger');
      }
    },
  },
  'the pending notifications fit the budget': {
    check({ app }) {
      const { size } = app.device.reminders.pending;
      assert.ok(size <= MAX_PENDING_COUNT, `${size} notifications are pending`);
    },
  },
};
