import { Platform, View } from 'react-native';

import { recordWarning } from './warnings';

/** The intrinsic height of UIDatePicker's wheels. */
const WHEEL_HEIGHT = 216;

const Wheel = (request) => (
  <View testID="picker-wheel" request={request} style={{ height: WHEEL_HEIGHT }} />
);

const ChartSurface = ({ option, width, height }) => (
  <View testID="chart-surface" option={option} style={{ width, height }} />
);

/** Returns the `Locale` of a phone that is set to the BCP 47 tag `languageTag`. */
export function createLocale(languageTag) {
  const locale = new Intl.Locale(languageTag);
  return {
    languageTags: [languageTag],
    region: locale.region ?? null,
    uses24Hours: null,
    firstWeekday: locale.getWeekInfo().firstDay,
  };
}

/** Adds the parts of `Device` that only screens use to `device`, which comes from `createTestDevice`. */
export function addScreenStubs(device, { textScale = 1, doubleTapTimeoutMs = 400 }) {
  const foregroundListeners = new Set();
  const backgroundListeners = new Set();
  let isInBackground = false;

  const openSystemPicker = (request) =>
    new Promise((resolve) => {
      function close(value) {
        device.systemPicker = null;
        resolve(value);
      }
      device.systemPicker = { request, close };
    });

  return Object.assign(device, {
    toasts: [],
    announcements: [],
    dialledNumbers: [],
    previewedPdfs: [],
    sharedPdfs: [],
    sharedTexts: [],
    /** Android's date or time dialog, while it is open. */
    systemPicker: null,
    emitForeground() {
      isInBackground = false;
      for (const listener of [...foregroundListeners]) listener();
    },
    emitBackground() {
      isInBackground = true;
      for (const listener of [...backgroundListeners]) listener();
    },

    picker: Platform.OS === 'android' ? { open: openSystemPicker } : { Wheel },
    makePdf: async (printable) => ({
      preview: async () => void device.previewedPdfs.push(printable),
      share: async () => void device.sharedPdfs.push({ ...printable }),
    }),
    ChartSurface,
    doubleTapTimeoutMs,
    textScale: () => textScale,
    onForeground(listener) {
      foregroundListeners.add(listener);
      return () => foregroundListeners.delete(listener);
    },
    onBackground(listener) {
      backgroundListeners.add(listener);
      return () => backgroundListeners.delete(listener);
    },
    isInBackground: () => isInBackground,
    screenLock: {
      authenticate: jest.fn(async () => 'granted'),
      setPreviewHidden: jest.fn(async () => {}),
    },
    toast: (message) => void device.toasts.push(message),
    announce: (message) => void device.announcements.push(message),
    moveAccessibilityFocus: jest.fn(),
    logError: recordWarning,
    successHaptic: jest.fn(),
    selectionHaptic: jest.fn(),
    shareText: async (text) => void device.sharedTexts.push(text),
    dial: async (phoneNumber) => void device.dialledNumbers.push(phoneNumber),
  });
}
