import { createRecordingReminders } from '../stubs/reminders';
import { openApp } from '../support/patient';
import { app } from './app';

/** Asserts the saved amount of each day from `firstDay` on, as the screens word it. */
export async function expectSavedAmounts(firstDay, expectedAmounts) {
  const device = { ...app.device, reminders: createRecordingReminders(app.device.clock) };
  const reader = await openApp({ device });
  await reader.store.reminders.waitUntilIdle();
  expect(await reader.readAmountTexts(firstDay, expectedAmounts.length)).toEqual(expectedAmounts);
}
