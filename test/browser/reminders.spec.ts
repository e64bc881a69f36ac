import { expect } from '@playwright/test';

import { THURSDAY_NOON } from '../acceptance/steps';
import { test } from './app';

test.use({ viewport: { width: 1200, height: 900 } });

test("a notification's actions work from the page, and the panel lists what is pending", async ({
  app,
  page,
}) => {
  const tapAction = (name) =>
    page.getByTestId('notification').getByRole('button', { name, exact: true }).click();
  const firstPending = page.getByTestId('pending-reminder').first();
  await app.install(THURSDAY_NOON, { sample: 'month' });
  await app.tap('More');
  await app.tap(/^Reminders/);
  await app.tap(/^Show the amount/);
  await expect(firstPending).toHaveText(/2027-03-04 18:00 .* tablet/);
  await app.tap('Back');

  await app.setClock('2027-03-04T18:01Z');
  await tapAction('Remind me in 30 minutes');
  await expect(firstPending).toHaveText(/2027-03-04 18:31/);
  await app.setClock('2027-03-04T18:35Z');
  await tapAction('Taken');
  await app.see('Taken at 18:35');

  await app.setClock('2027-03-06T09:00Z');
  await tapAction('Taken');
  await app.see('Dose for Friday 5 March');
  await app.tap('Not taken');
  await app.seeControl('Undo');
});
