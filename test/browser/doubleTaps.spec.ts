import { THURSDAY_NOON } from '../acceptance/steps';
import { test } from './app';

/** Long enough that a slow test machine still delivers the second tap within it. */
const DOUBLE_TAP_TIMEOUT_MS = 3000;

test.beforeEach(async ({ app }) => {
  await app.install(THURSDAY_NOON, { sample: 'month', doubleTapTimeoutMs: DOUBLE_TAP_TIMEOUT_MS });
  await app.tap('More');
});

/** Unlike `app.tap`, this does not wait until the control accepts input. */
async function tapImmediately(app, label) {
  const { x, y, width, height } = await app.control(label).boundingBox();
  await app.page.mouse.click(x + width / 2, y + height / 2);
}

test('a second tap does not reach the screen that the first one opened', async ({ app }) => {
  await app.tapRow('Reminders');
  await tapImmediately(app, 'Daily reminder');
  await app.tap('Back');
  await app.seeControl('Reminders: 18:00');
});

test('a second tap does not answer the dialog that the first one opened', async ({ app }) => {
  await app.tap('Erase all data');
  await tapImmediately(app, 'Erase everything');
  await app.tap('Cancel');
  await app.seeControl('Erase all data');
});

test('a second tap does not reach the screen beneath a closed dialog', async ({ app }) => {
  await app.tap('Erase all data');
  await app.tap('Cancel');
  await tapImmediately(app, 'Export spreadsheet');
  await app.tap('Import');
  await app.seeControl('Choose a file');
});
