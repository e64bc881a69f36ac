import { createStore } from 'zustand/vanilla';

import type { Notification, NotificationResponse, Reminders } from '../../src/device';
import { clock, controls } from './controls';

type ById = Record<string, Notification>;
type Notifications = { pending: ById; delivered: ById; names: Record<string, string> };

const STORAGE_KEY = 'notifications';

export const notifications = createStore<Notifications>(() => ({
  pending: {},
  delivered: {},
  names: {},
  ...(JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? '{}') as Partial<Notifications>),
}));

addEventListener('pagehide', () =>
  sessionStorage.setItem(STORAGE_KEY, JSON.stringify(notifications.getState())),
);

function setNotification(list: 'pending' | 'delivered', id: string, notification?: Notification) {
  const others = Object.entries(notifications.getState()[list]).filter(([key]) => key !== id);
  notifications.setState({
    [list]: { ...Object.fromEntries(others), ...(notification && { [id]: notification }) },
  });
  return Promise.resolve();
}

function deliverDue() {
  for (const notification of Object.values(notifications.getState().pending)) {
    if (notification.at.epochMs > clock.epochMs()) continue;
    void setNotification('pending', notification.id);
    void setNotification('delivered', notification.id, notification);
  }
}

// Before the app's own listeners, as a phone delivers whether or not the app is running.
deliverDue();
controls.subscribe(deliverDue);
setInterval(deliverDue, 500);

const listeners = new Set<(answer: NotificationResponse) => void>();

export function respondToNotification(
  { id, data, at }: Notification,
  action: NotificationResponse['action'],
): void {
  void setNotification('delivered', id);
  for (const listener of listeners) listener({ id, data, shownAtMs: at.epochMs, action });
}

export const reminders: Reminders = {
  registerChannels: (names) => Promise.resolve(notifications.setState({ names })),
  requestPermission: () => Promise.resolve(),
  listBlocks: () => Promise.resolve(controls.getState().blocks),
  openSettings(block) {
    if (confirm(`System settings: lift the block “${block}”?`)) {
      controls.setState(({ blocks }) => ({ blocks: blocks.filter((each) => each !== block) }));
    }
    return Promise.resolve();
  },
  schedule: (notification) => setNotification('pending', notification.id, notification),
  listPending: () => Promise.resolve(Object.values(notifications.getState().pending)),
  cancel: (id) => setNotification('pending', id),
  listDelivered: () =>
    Promise.resolve(
      Object.values(notifications.getState().delivered).map((each) => ({
        ...each,
        shownAtMs: each.at.epochMs,
      })),
    ),
  dismiss: (id) => setNotification('delivered', id),
  onResponse(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
