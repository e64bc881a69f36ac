import { DatabaseSync } from 'node:sqlite';

import type { Device, Notification } from '../../src/device';
import { clock } from '../../src/phone/clock';

function throwUnsupported(): never {
  throw new Error('This Device method is not implemented by the Node stand-in');
}

const resolveVoid = () => Promise.resolve();

/** An in-memory device with no UI, for command-line tools that run the real store. */
export function createNodeDevice(connection = new DatabaseSync(':memory:')): Device {
  const safetyCopies = new Map<string, string>();
  const notifications = new Map<string, Notification>();
  const zone = clock.zone();
  return {
    database: {
      execute: (sql, parameters) =>
        new Promise((resolve) => resolve(connection.prepare(sql).all(...parameters))),
      archiveFile: throwUnsupported,
      deleteArchivedFiles: throwUnsupported,
    },
    clock: { epochMs: Date.now, zone: () => zone },
    reminders: {
      registerChannels: resolveVoid,
      requestPermission: resolveVoid,
      listBlocks: () => Promise.resolve([]),
      openSettings: throwUnsupported,
      schedule: (notification) =>
        Promise.resolve(void notifications.set(notification.id, notification)),
      listPending: () => Promise.resolve([...notifications.values()]),
      cancel: (id) => Promise.resolve(void notifications.delete(id)),
      listDelivered: () => Promise.resolve([]),
      dismiss: resolveVoid,
      onResponse: throwUnsupported,
    },
    files: {
      pick: throwUnsupported,
      saveToDirectory: ({ text }) => Promise.resolve(new TextEncoder().encode(text)),
      share: throwUnsupported,
      clearCache: resolveVoid,
      backupDirectories: null,
      safetyCopies: {
        list: () => Promise.resolve([...safetyCopies.keys()]),
        read: (name) => Promise.resolve(new TextEncoder().encode(safetyCopies.get(name))),
        write: (name, text) => Promise.resolve(void safetyCopies.set(name, text)),
        remove: (name) => Promise.resolve(void safetyCopies.delete(name)),
      },
    },
    picker: { open: throwUnsupported },
    makePdf: throwUnsupported,
    ChartSurface: throwUnsupported,
    newId: () => crypto.randomUUID(),
    locale: () => ({ languageTags: ['en-GB'], region: 'GB', uses24Hours: true, firstWeekday: 1 }),
    doubleTapTimeoutMs: 0,
    textScale: () => 1,
    onForeground: throwUnsupported,
    onBackground: throwUnsupported,
    isInBackground: throwUnsupported,
    screenLock: { authenticate: throwUnsupported, setPreviewHidden: throwUnsupported },
    toast: throwUnsupported,
    announce: throwUnsupported,
    moveAccessibilityFocus: throwUnsupported,
    successHaptic: throwUnsupported,
    selectionHaptic: throwUnsupported,
    dial: throwUnsupported,
    shareText: throwUnsupported,
    logError: (error) => console.error(error),
  };
}
