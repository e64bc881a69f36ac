import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { lazy } from 'react';
import { AccessibilityInfo, AppState, PixelRatio, Share } from 'react-native';

import type { Device } from '../device';
import { clock } from './clock';
import { database } from './database';
import { dial } from './dial';
import { files } from './files';
import { getLocale } from './locale';
import { picker } from './picker';
import { reminders } from './reminders';
import { screenLock } from './screenLock';
import { showToast } from './toast';

/** A dialog's native view is mounted or removed after the React effect that requests the focus. */
const FOCUS_DELAY_MS = 300;

function subscribeToAppState(expectedState: 'active' | 'background', listener: () => void) {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === expectedState) listener();
  });
  return () => subscription.remove();
}

export const phoneDevice: Device = {
  database,
  clock,
  reminders,
  files,
  picker,
  screenLock,
  // The dynamic imports keep printing, Skia and echarts out of start-up.
  makePdf: async (printable) => (await import('./pdf')).makePdf(printable),
  ChartSurface: lazy(() => import('./ChartSurface')),
  newId: randomUUID,
  locale: getLocale,
  // Android's default is 300 ms. Older patients tap more slowly.
  doubleTapTimeoutMs: 400,
  textScale: () => PixelRatio.getFontScale(),
  onForeground: (listener) => subscribeToAppState('active', listener),
  onBackground: (listener) => subscribeToAppState('background', listener),
  isInBackground: () => AppState.currentState === 'background',
  toast: showToast,
  announce: (message) => AccessibilityInfo.announceForAccessibility(message),
  moveAccessibilityFocus(view) {
    setTimeout(() => {
      if (view.isConnected) AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
    }, FOCUS_DELAY_MS);
  },
  successHaptic: () => void notificationAsync(NotificationFeedbackType.Success),
  selectionHaptic: () => void selectionAsync(),
  logError: (error) => console.error(error),
  dial,
  shareText: async (message) => void (await Share.share({ message })),
};
