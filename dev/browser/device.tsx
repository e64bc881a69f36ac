import { lazy } from 'react';

import type { Device, PickerWheelProps } from '../../src/device';
import { clock, controls } from './controls';
import { database } from './database';
import { files } from './files';
import { makePdf } from './pdf';
import { reminders } from './reminders';
import { isInBackground, onAppStateChange, screenLock } from './screenLock';

const Wheel = ({ mode, label, value, min, max, onChange }: PickerWheelProps) => (
  <input
    className="wheel"
    type={mode === 'day' ? 'date' : 'time'}
    aria-label={label}
    {...{ value, min, max }}
    onChange={({ target }) => onChange(target.value)}
  />
);

const createMessageWriter = (id: string) => (textContent: string) => {
  const line = Object.assign(document.createElement('p'), { textContent });
  document.getElementById(id)?.replaceChildren(line);
  setTimeout(() => line.remove(), 2500);
};

const vibrateFor = (durationMs: number) =>
  void ('vibrate' in navigator && navigator.vibrate(durationMs));

export const browserDevice: Device = {
  database,
  clock,
  reminders,
  files,
  picker: { Wheel },
  makePdf,
  ChartSurface: lazy(() => import('./ChartSurface')),
  newId: () => crypto.randomUUID(),
  locale() {
    const preferredLocale = new Intl.Locale(navigator.language);
    return {
      languageTags: [...navigator.languages],
      region: preferredLocale.region ?? null,
      uses24Hours: null,
      firstWeekday: 'getWeekInfo' in preferredLocale ? preferredLocale.getWeekInfo().firstDay : 1,
    };
  },
  doubleTapTimeoutMs: controls.getState().doubleTapTimeoutMs,
  textScale: () => controls.getState().textScale,
  onForeground(listener) {
    const notifyIfVisible = () => isInBackground() || listener();
    const unsubscribeFromAppState = onAppStateChange(notifyIfVisible);
    const unsubscribeFromPanel = controls.subscribe(notifyIfVisible);
    return () => {
      unsubscribeFromAppState();
      unsubscribeFromPanel();
    };
  },
  onBackground: (listener) => onAppStateChange(() => isInBackground() && listener()),
  isInBackground,
  screenLock,
  toast: createMessageWriter('toast'),
  announce: createMessageWriter('announcement'),
  moveAccessibilityFocus(view) {
    // A page has one focus, so moving it would take the keyboard from an auto-focused input.
    if (document.activeElement instanceof HTMLInputElement) return;
    const element = view as unknown as HTMLElement;
    if (!element.hasAttribute('tabindex')) element.tabIndex = -1;
    element.focus({ preventScroll: true });
  },
  successHaptic: () => vibrateFor(20),
  selectionHaptic: () => vibrateFor(5),
  logError: (error) => console.error(error),
  shareText: (text) => files.share({ name: 'shared-text.txt', mimeType: 'text/plain', text }),
  dial: (phoneNumber) => Promise.resolve(createMessageWriter('toast')(`Calling ${phoneNumber}`)),
};
