import assert from 'node:assert/strict';

import * as fc from 'fast-check';

import {
  handleReminderResponse,
  requestReminderPermission,
  sendTestReminder,
} from '../../../src/store/reminders/actions';
import { formatAmountTitle, getDoseDay } from '../invariants/reminders';
import { confirmDose } from '../model/doses';
import { listRecentIntakeTimes, snoozeDose } from '../model/reminders';
import { getDose, isDue } from '../model/state';
import { selectItem } from './inputs';

/** The only effect that `action` on `notification` may have. Undefined if it may have none. */
function getAllowedEffect({ model, app }, notification, action) {
  const day = getDoseDay(notification);
  const today = model.now.day;
  if (day === null || action === 'open' || !isDue(getDose(model, day))) return undefined;
  if (action === 'snooze') return day >= today - 1 ? 'snoozed' : undefined;
  const isSafe =
    day === today &&
    notification.title === formatAmountTitle(model, app, day) &&
    listRecentIntakeTimes(model).length === 0 &&
    !model.usedNotifications.has(notification);
  return isSafe ? 'confirmed' : undefined;
}

function prepareResponse(context, notification, action) {
  if (!notification) return null;
  const { model, store } = context;
  const isInTray = store.device.reminders.tray.get(notification.id) === notification;
  const allowedEffect = getAllowedEffect(context, notification, action);
  const day = getDoseDay(notification);
  return {
    keepsUndo: true,
    run: () => handleReminderResponse(store, { ...notification, action }),
    updateModel({ appliedAction }) {
      // The app may ignore a response to a notification that is no longer in the tray.
      if (isInTray || appliedAction) assert.equal(appliedAction, allowedEffect);
      if (appliedAction === 'snoozed') snoozeDose(model, day);
      if (appliedAction === 'confirmed') {
        confirmDose(model, day);
        model.usedNotifications.add(notification);
        model.undoDiary = null;
      }
    },
  };
}

const responseFields = {
  index: fc.constantFrom(0, 0, 0, 1, 2, 5),
  action: fc.constantFrom('taken', 'taken', 'taken', 'snooze', 'open'),
};

export const notificationActions = {
  answerNotification: {
    weight: 10,
    input: responseFields,
    prepare(context, { index, action }) {
      const notifications = [...context.app.device.reminders.tray.values()];
      return prepareResponse(context, selectItem(notifications, index), action);
    },
  },
  answerNotificationLateOrAgain: {
    weight: 5,
    input: responseFields,
    prepare: (context, { index, action }) =>
      prepareResponse(context, selectItem(context.app.device.reminders.arrived, index), action),
  },
  sendTestReminder: {
    weight: 1,
    prepare: ({ model, store }) => ({
      keepsUndo: true,
      async run() {
        await requestReminderPermission(store);
        await sendTestReminder(store);
      },
      updateModel: () => Object.assign(model, { testReminderMs: model.epochMs + 5000 }),
    }),
  },
};
