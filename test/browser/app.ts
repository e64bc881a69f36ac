import { readFile } from 'node:fs/promises';

import { expect, test as base } from '@playwright/test';

import { readPrintedPages } from './print';

const ROLES = ['button', 'tab', 'radio', 'switch', 'checkbox'];

// The browser evaluates XPath natively. Playwright evaluates CSS selectors in JavaScript.
const REACHABLE_ELEMENTS =
  '//*[@role="dialog"]//* | //body[not(.//*[@role="dialog"])]//*[not(ancestor::*[@id="tray"])]';
const UNHIDDEN_ELEMENTS = '//*[not(ancestor::*[@aria-hidden="true"])]';

/** Gives access to the origin's storage without starting the app, which would hold it open. */
async function openBlankPage(page) {
  await page.route('/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }), {
    times: 1,
  });
  await page.goto('/blank');
}

/** The acceptance checks' driver in Chromium, and a little more for the browser's own tests. */
export function createBrowserDriver(page) {
  const locateControl = (name) =>
    ROLES.map((role) => page.getByRole(role, { name, exact: true, disabled: false }))
      .reduce((all, one) => all.or(one))
      .and(page.locator(REACHABLE_ELEMENTS));
  const locateText = (matcher) =>
    page
      .getByText(matcher, { exact: true })
      .and(page.locator(UNHIDDEN_ELEMENTS))
      .filter({ visible: true });
  const setControls = (values) =>
    page.evaluate((values) => window.controls.setState(values), values);

  const app = {
    page,
    async install(
      now,
      { denyNotifications = false, sample = '', textScale = 1, doubleTapTimeoutMs = 0 } = {},
    ) {
      await openBlankPage(page);
      const state = {
        clockShiftMs: Date.parse(now) - Date.now(),
        textScale,
        doubleTapTimeoutMs,
        blocks: denyNotifications ? ['permission'] : [],
      };
      await page.evaluate(async (state) => {
        await new Promise((done) => (indexedDB.deleteDatabase('keyval-store').onsuccess = done));
        sessionStorage.clear();
        localStorage.setItem('controls', JSON.stringify({ state, version: 0 }));
      }, state);
      await page.goto(sample ? `/?sample=${sample}` : '/');
    },
    restart: () => page.reload(),
    /** Overwrites the stored database file with invalid bytes, and restarts. */
    async corruptDatabase() {
      await openBlankPage(page);
      await page.evaluate(async () => {
        const { target } = await new Promise(
          (resolve) => (indexedDB.open('keyval-store').onsuccess = resolve),
        );
        const transaction = target.result.transaction('keyval', 'readwrite');
        transaction.objectStore('keyval').put(new Uint8Array(4096).fill(1), 'database');
        await new Promise((resolve) => (transaction.oncomplete = resolve));
      });
      await page.goto('/');
    },
    setClock: (now, zone) =>
      setControls({ clockShiftMs: Date.parse(now) - Date.now(), ...(zone && { zone }) }),
    leaveApp: () => page.evaluate(() => window.appSwitcher.setState({ isOpen: true })),
    async failWeeklyBackup(now) {
      await page.evaluate(() => window.memoryCard.setState({ isMounted: false }));
      await app.setClock(now);
    },
    tap: (label) => locateControl(label).click(),
    /** Taps the row whose accessible name is `label`, a colon and any value. */
    tapRow: (label) => app.tap(new RegExp(`^${RegExp.escape(label)}\\s?: `)),
    type: (label, typed) => page.getByRole('textbox', { name: label, exact: true }).fill(typed),
    /** Answers the date or time picker that is open. */
    async pick(value) {
      await page.locator('.wheel').fill(value);
      await page.getByRole('dialog').getByRole('button').first().click();
    },
    cancelPicker: () => page.getByRole('dialog').getByRole('button').last().click(),
    async swipeLeft(label, fraction) {
      await locateControl(label).hover();
      const { x, y, width, height } = await locateControl(label).boundingBox();
      await page.mouse.move(x + width - 5, y + height / 2);
      await page.mouse.down();
      await page.mouse.move(x + width * (1 - fraction), y + height / 2, { steps: 20 });
      await page.mouse.up();
    },
    see: (matcher) => expect(locateText(matcher).first()).toBeVisible(),
    dontSee: (matcher) => expect(locateText(matcher)).toHaveCount(0),
    seeControl: (label) => expect(locateControl(label).first()).toBeVisible(),
    seeChart: () => page.locator('[role=img] svg').waitFor(),
    seeNotifications: (count) => expect(page.getByTestId('notification')).toHaveCount(count),
    async tapToOpenSettings(label) {
      await Promise.all([
        page.waitForEvent('dialog').then((dialog) => dialog.dismiss()),
        app.tap(label),
      ]);
    },
    async tapToPick(label, { name, text, bytes }) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), app.tap(label)]);
      await chooser.setFiles({
        name,
        mimeType: 'application/octet-stream',
        buffer: Buffer.from(bytes ?? text),
      });
    },
    async tapToDownload(label) {
      const [download] = await Promise.all([page.waitForEvent('download'), app.tap(label)]);
      return {
        name: download.suggestedFilename(),
        text: await readFile(await download.path(), 'utf8'),
      };
    },
    async tapToReceive(label) {
      const { name, text } = await app.tapToDownload(label);
      return name.endsWith('.html')
        ? (await readPrintedPages(page.context(), text)).join(' ')
        : text;
    },
  };
  return app;
}

export const test = base.extend({
  app: async ({ page }, provide) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error));
    await provide(createBrowserDriver(page));
    expect(errors).toEqual([]);
  },
});
