import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';

import { by, device, element, waitFor } from 'detox';

import type { Driver } from '../acceptance/driver';
import { buildPattern, findControl, findElement } from './elements';

const TIMEOUT_MS = 15_000;
const RETRY_INTERVAL_MS = 250;

/** Detox's idle detection does not cover op-sqlite's worker thread, so queries are retried. */
async function retryUntilTimeout(query) {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    try {
      return await query();
    } catch {
      await sleep(RETRY_INTERVAL_MS);
    }
  }
  return query();
}

const waitForControl = (label) => retryUntilTimeout(() => findControl(label));

const tapControl = async (label) => (await waitForControl(label)).tap();

const extractPdfText = (base64) =>
  execFileSync(process.execPath, [require.resolve('./extractPdfText.mjs')], {
    input: Buffer.from(base64, 'base64'),
    encoding: 'utf8',
  });

export function createDetoxDriver({ getState, resetState }): Driver {
  function setClockOffset(now) {
    getState().clockOffsetMs = Date.parse(now) - Date.now();
  }

  const countSettingsCalls = () =>
    getState().reminders.calls.filter(([method]) => method === 'openSettings').length;

  return {
    async install(now, { denyNotifications = false } = {}) {
      // The previous instance must not write to the new state.
      await device.terminateApp();
      resetState();
      setClockOffset(now);
      if (denyNotifications) getState().reminders.blocked = ['permission'];
      await device.launchApp({ delete: true, newInstance: true });
    },
    restart: () => device.launchApp({ newInstance: true }),
    async setClock(now) {
      await device.sendToHome();
      setClockOffset(now);
      getState().reminders.deliverDue();
      await device.launchApp({ newInstance: false });
    },
    tap: tapControl,
    async type(label, text) {
      const fieldType = device.getPlatform() === 'ios' ? 'UITextField' : 'android.widget.EditText';
      const field = await retryUntilTimeout(() =>
        findElement(by.label(label).and(by.type(fieldType))),
      );
      await field.replaceText(text);
    },
    async swipeLeft(label, fractionOfWidth) {
      const startX = 0.98;
      await (await waitForControl(label)).swipe('left', 'slow', fractionOfWidth, startX);
    },
    see: (text) => retryUntilTimeout(() => findElement(by.text(buildPattern(text)))),
    dontSee: (text) =>
      waitFor(element(by.text(buildPattern(text))))
        .not.toExist()
        .withTimeout(TIMEOUT_MS),
    seeControl: waitForControl,
    seeNotifications: (count) =>
      retryUntilTimeout(() => assert.equal(getState().reminders.tray.size, count)),
    async tapToOpenSettings(label) {
      const expectedCount = countSettingsCalls() + 1;
      await tapControl(label);
      await retryUntilTimeout(() => assert.equal(countSettingsCalls(), expectedCount));
    },
    async tapToPick(label, file) {
      getState().fileToPick = file;
      await tapControl(label);
    },
    async tapToReceive(label) {
      getState().receivedFile = null;
      await tapControl(label);
      await retryUntilTimeout(() =>
        assert(getState().receivedFile, `No file was received after tapping ${label}`),
      );
      const { text, pdfBase64 } = getState().receivedFile;
      return text ?? extractPdfText(pdfBase64);
    },
  };
}
