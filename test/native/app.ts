import assert from 'node:assert/strict';

import { fireEvent } from '@testing-library/react-native';

import { generateSampleDiary, SAMPLE_DAY_COUNTS } from '../../dev/sampleDiary';
import { THURSDAY_NOON } from '../acceptance/steps';
import { createTestDevice } from '../stubs/device';
import { createPickedFile } from '../stubs/files';
import { createRecordingReminders } from '../stubs/reminders';
import { openApp } from '../support/patient';
import { createAssertions } from './assertions';
import { addScreenStubs, createLocale } from './device';
import { captureOutputFile, createCorruptDatabase } from './files';
import { answerPicker, getOpenPicker } from './picker';
import * as queries from './queries';
import { dispatchEvent, resizeWindow, runAction, startApp, waitUntilIdle } from './rendering';
import { expectWarning } from './warnings';

async function writeSample(device, sampleName) {
  const dayCount = SAMPLE_DAY_COUNTS.get(sampleName);
  assert(
    dayCount,
    `sample is "${sampleName}", but must be one of: ${[...SAMPLE_DAY_COUNTS.keys()]}`,
  );
  const { store } = await openApp({ device });
  await store.write(({ now }) => generateSampleDiary(dayCount, now, 1));
  await store.reminders.waitUntilIdle();
}

/** A toast counts as visible until the next tap or restart. */
let expiredToastCount = 0;

async function pressControl(control) {
  app.tapCount++;
  expiredToastCount = app.device.toasts.length;
  await fireEvent.press(control);
  await waitUntilIdle();
}

/** Drives the whole app under jest-expo's presets. docs/architecture.md describes its use. */
export const app = {
  device: null,
  tapCount: 0,

  /** Starts the app on a new device. `options` also takes those of `launch`. */
  async install(now = THURSDAY_NOON, options = {}) {
    const { sample, zone, locale = 'en-GB', denyNotifications } = options;
    const device = createTestDevice({ now, zone, locale: createLocale(locale) });
    if (denyNotifications) device.reminders.blocked = ['permission'];
    if (sample) await writeSample(device, sample);
    await app.launch({ device }, options);
  },
  /** Starts the app on a diary that was seeded with the helpers of test/support/patient.ts. */
  async launch({ device, store }, { width = 390, ...options } = {}) {
    await store?.reminders.waitUntilIdle();
    app.device = addScreenStubs(device, options);
    app.tapCount = expiredToastCount = 0;
    await startApp(device, width);
  },
  async restart() {
    expiredToastCount = app.device.toasts.length;
    await startApp(app.device);
  },
  async corruptDatabase() {
    app.device.database = createCorruptDatabase();
    await app.restart();
    expectWarning(/file is not a database/);
  },

  runAction,
  setWindowWidth: resizeWindow,
  leaveApp: () => runAction(app.device.emitBackground),
  /** Sets what the phone answers when it is asked for a face, fingerprint or code. */
  setAuthenticationResult: (result) =>
    void app.device.screenLock.authenticate.mockResolvedValue(result),
  /** Returns to the app at `now`, when a backup must be due, with its directory gone. */
  async failWeeklyBackup(now) {
    app.device.files.backupDirectories.isMounted = false;
    await app.setClock(now);
    await app.advanceTime(2000);
    expectWarning(/could not be created/);
  },
  returnToApp: () => runAction(app.device.emitForeground),
  async setClock(now, zone = app.device.time.zone) {
    Object.assign(app.device.time, { epochMs: Date.parse(now), zone });
    app.device.reminders.deliverDue();
    await app.returnToApp();
  },
  /** Moves the clock and the timers while the app stays in the foreground. */
  async advanceTime(durationMs) {
    app.device.time.epochMs += durationMs;
    app.device.reminders.deliverDue();
    await runAction(() => jest.advanceTimersByTimeAsync(durationMs));
  },
  async setLocale(languageTag) {
    app.device.locale = () => createLocale(languageTag);
    await app.returnToApp();
  },
  async setTextScale(textScale) {
    app.device.textScale = () => textScale;
    await app.returnToApp();
  },

  /** Waits for the double-tap guard to expire, if it covers the control. */
  async tap(label) {
    const control = queries.getControl(label);
    if (!queries.acceptsTouches(control)) await app.advanceTime(app.device.doubleTapTimeoutMs);
    assert(queries.acceptsTouches(control), `The control "${label}" has pointerEvents: 'none'`);
    await pressControl(control);
  },
  /** Does nothing while the double-tap guard covers the control. */
  async tapImmediately(label) {
    const control = queries.getControl(label);
    if (queries.acceptsTouches(control)) await pressControl(control);
  },
  /** Taps the row whose accessible name is `label`, a colon and any value. */
  tapRow: (label) => app.tap(new RegExp(`^${RegExp.escape(queries.normalizeText(label))} ?: `)),
  type: (label, text) => dispatchEvent(queries.getField(label), 'changeText', text),
  /** Calls the `eventName` handler of the element labelled `label`, or of its nearest ancestor. */
  dispatchEvent: (label, eventName, event) =>
    dispatchEvent(queries.getLabelledElement(label), eventName, event),
  /** Gesture recognition is native code, so this calls the row's handler. */
  swipeLeft: (label) => runAction(() => queries.getSwipeHandler(label)('left')),
  /** Answers the open picker with YYYY-MM-DD or HH:mm. Without `value`, accepts its initial one. */
  pick: (value) => answerPicker(app.device, value),
  cancelPicker: () => getOpenPicker(app.device).close(null),

  /** `file` is `{ name, text }`, `{ name, bytes }`, or null to cancel the file picker. */
  async tapToPick(label, file) {
    const pickFile = jest.fn(
      async () => file && createPickedFile(file.bytes ?? file.text, file.name),
    );
    app.device.files.pick = pickFile;
    await app.tap(label);
    expect(pickFile).toHaveBeenCalledTimes(1);
  },
  /** Returns the saved or shared file as `{ name, text }`. A PDF also has `html` and `paper`. */
  tapToReceiveFile: (label) => captureOutputFile(app.device, () => app.tap(label)),
  tapToReceive: async (label) => (await app.tapToReceiveFile(label)).text,
  async tapToOpenSettings(label) {
    const { calls } = app.device.reminders;
    const previousCount = calls.length;
    await app.tap(label);
    expect(calls.slice(previousCount).map(([method]) => method)).toContain('openSettings');
  },

  /** `action` is 'open' or one of the buttons. `notification` defaults to the newest in the tray. */
  async respondToNotification(action, notification = app.listNotifications().at(-1)) {
    assert(notification, 'The notification tray is empty');
    expect(['open', ...notification.actions]).toContain(action);
    await runAction(() => app.device.reminders.answer(notification, action));
  },
  listNotifications: () => [...app.device.reminders.tray.values()],
  listPendingReminders: () =>
    [...app.device.reminders.pending.values()].sort((a, b) => a.at.epochMs - b.at.epochMs),
  seeNotifications: (count) => expect(app.listNotifications()).toHaveLength(count),

  ...createAssertions(() => app.listTexts()),
  listTexts: () => [...queries.listTexts(), ...app.device.toasts.slice(expiredToastCount)],
  listControls: queries.listControls,
  getFieldValue: (label) => queries.getField(label).props.value,
  getChartOption: () => queries.findByTestId('chart-surface').props.option,
  /** Reads the saved records through a second store, which leaves the app's reminders alone. */
  async readDiary() {
    const device = { ...app.device, reminders: createRecordingReminders(app.device.clock) };
    const reader = await openApp({ device });
    await reader.store.reminders.waitUntilIdle();
    return reader.readDiary();
  },
};
