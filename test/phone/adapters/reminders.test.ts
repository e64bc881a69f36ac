import * as Notifications from 'expo-notifications';

import { reminders } from '../../../src/phone/reminders';
import { DOSE_NOTIFICATION } from './notificationsMock';

jest.mock('expo-notifications', () =>
  jest.requireActual('./notificationsMock').createNotificationsMock(),
);

const NAMES = { doses: 'Doses', checks: 'Checks', taken: 'Taken', snooze: 'Snooze' };
const { id, data, at } = DOSE_NOTIFICATION;

const buildNativeResponse = (actionIdentifier) => ({
  actionIdentifier,
  notification: { date: at.epochMs, request: { identifier: id, content: { data } } },
});

test.each([[['snooze']], [['taken', 'snooze']]])(
  'a notification with actions %j uses a category with those buttons',
  async (actions) => {
    await reminders.registerChannels(NAMES);
    await reminders.schedule({ ...DOSE_NOTIFICATION, actions });
    const [{ content }] = Notifications.scheduleNotificationAsync.mock.lastCall;
    expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledWith(
      content.categoryIdentifier,
      actions.map((identifier) => ({
        identifier,
        buttonTitle: NAMES[identifier],
        options: { opensAppToForeground: true },
      })),
    );
  },
);

test("a notification's data is scheduled with it and comes back with the pending list", async () => {
  await reminders.schedule(DOSE_NOTIFICATION);
  const requests = Notifications.scheduleNotificationAsync.mock.lastCall;
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValueOnce(requests);
  expect(await reminders.listPending()).toEqual([{ id, data }]);
});

test('a notification that was scheduled without data is listed with empty data', async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValueOnce([
    { identifier: id, content: {} },
  ]);
  expect(await reminders.listPending()).toEqual([{ id, data: {} }]);
});

test('a notification without actions has no category', async () => {
  await reminders.schedule({ ...DOSE_NOTIFICATION, actions: [] });
  const [{ content }] = Notifications.scheduleNotificationAsync.mock.lastCall;
  expect(content).not.toHaveProperty('categoryIdentifier');
});

test.each([
  ['taken', 'taken'],
  ['snooze', 'snooze'],
  [Notifications.DEFAULT_ACTION_IDENTIFIER, 'open'],
])('the action identifier %s is emitted as %s', (actionIdentifier, action) => {
  const listener = jest.fn();
  reminders.onResponse(listener);
  const [emitNativeResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  emitNativeResponse(buildNativeResponse(actionIdentifier));
  expect(listener.mock.calls).toEqual([[{ id, data, shownAtMs: at.epochMs, action }]]);
});

test('the response that launched the app is emitted and then cleared', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(buildNativeResponse('taken'));
  const listener = jest.fn();
  reminders.onResponse(listener);
  expect(listener.mock.calls).toEqual([[expect.objectContaining({ id, action: 'taken' })]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('openSettings requests the permission while the system can still prompt', async () => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain: true });
  await reminders.openSettings('permission');
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalled();
});
