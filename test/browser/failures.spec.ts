import { expect } from '@playwright/test';

import { THURSDAY_NOON } from '../acceptance/steps';
import { test } from './app';

/** Makes the browser's `objectName.methodName` throw. */
function injectFailure(page, objectName, methodName) {
  return page.evaluate(
    ([objectName, methodName]) => {
      window[objectName][methodName] = function () {
        throw new Error(`Injected failure in ${objectName}.${methodName}`);
      };
    },
    [objectName, methodName],
  );
}

test.beforeEach(async ({ app }) => {
  await app.install(THURSDAY_NOON, { sample: 'month' });
  await app.see('Planned');
});

test('a screen that throws offers a way back to the diary', async ({ app, page }) => {
  await injectFailure(page, 'Intl', 'NumberFormat');
  await app.tap('Chart');
  await app.see('This screen stopped working');
  await app.tap('Back to the diary');
  await app.see('Planned');
});

test('a failed save shows an error instead of a toast, and keeps the input', async ({
  app,
  page,
}) => {
  await injectFailure(page, 'crypto', 'randomUUID');
  await app.tap('Add INR');
  await app.type('INR value', '3.6');
  await app.tap('Save');
  await app.see('That did not work');
  expect(await page.locator('#toast p').count()).toBe(0);
  await app.tap('OK');
  await expect(page.getByRole('textbox', { name: 'INR value' })).toHaveValue('3.6');
});
