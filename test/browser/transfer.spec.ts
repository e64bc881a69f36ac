import { expect } from '@playwright/test';

import { exportBackup, pickCsv, setUp, tapTodaysDose, THURSDAY_NOON } from '../acceptance/steps';
import { test } from './app';

test('a file with no headers is imported after its four questions', async ({ app }) => {
  await setUp(app, { strength: '3' });
  await pickCsv(app, '01.03.2027;0,75;2,8\n02.03.2027;1;');
  await app.tap(/^Column 1/);
  await app.tap('Date');
  await app.tap(/^Column 2/);
  await app.tap('Dose');
  await app.tap('Continue');
  await app.tap(/^Day first/);
  await app.tap('Tablets');
  await app.type('Tablet strength in mg', '3');
  await app.tap('Continue');
  await app.see('1 Mar 2027 – 2 Mar 2027');
  await app.tap('Import');
  await app.tap('Calendar');
  await app.seeControl('Monday 1 March, three quarters of a tablet, Taken');
});

test('an overwriting import shows old and new values, and can be undone', async ({ app }) => {
  await app.install(THURSDAY_NOON, { sample: 'month' });
  await pickCsv(app, 'date,inr\n2027-02-25,4.4');
  await app.see(/^INR 2\.\d, .* → INR 4\.4/);
  await app.tap('Overwrite');
  await app.tap('Import');
  await app.tap('Today');
  await app.see('Last INR: 4.4');
  await app.tap('More');
  await app.tap(/^Undo import/);
  await app.tap('Undo import');
  await app.tap('Today');
  await app.see(/^Last INR: 2\./);
});

test.describe('with a month of history', () => {
  test.beforeEach(async ({ app }) => {
    await app.install(THURSDAY_NOON, { sample: 'month' });
    await app.tap('More');
  });

  test('an unreadable backup shows the cause', async ({ app }) => {
    await app.tap('Restore backup');
    await app.tapToPick('Choose a file', { name: 'backup.json', text: '{"version":99}' });
    await app.see('Backup could not be read');
    await app.see(/format version 99/);
  });

  test("restoring an older backup keeps today's confirmed dose", async ({ app }) => {
    const text = await exportBackup(app);
    await app.see('Backup saved');
    await app.tap('Back');
    await app.tap('Today');
    await tapTodaysDose(app);
    await app.tap('More');
    await app.tap('Restore backup');
    await app.tapToPick('Choose a file', { name: 'backup.json', text });
    await app.seeControl(/^Keep doses confirmed in the last 48 hours/);
    await app.tap('Replace my diary');
    await app.see(/^This plan comes from a backup/);
    await app.see(/^Taken at 12:/);
  });

  test('restoring a backup of former tablets does not bring their doses back', async ({ app }) => {
    const text = await exportBackup(app);
    await app.tap('Back');
    await app.tapRow('Drug and tablets');
    await app.type('Tablet strength in mg (optional)', '10');
    await app.tap('Save');
    await app.tap('I have new tablets');
    await app.tap('Remove and continue');
    await app.see('First 14 days');
    await app.tap('Back');
    await app.tap('Restore backup');
    await app.tapToPick('Choose a file', { name: 'backup.json', text });
    await app.tap('Warfarin, 10 mg tablets');
    await app.tap('Replace my diary');
    await app.see('No dose planned for today');
  });

  test('sharing a backup counts only if the patient says that it was sent', async ({ app }) => {
    await app.tap(/^Export backup/);
    await app.tapToReceive('Share');
    await app.tap('Not this time');
    await app.see('None yet');
    await app.tapToReceive('Share');
    await app.tap('Yes, I did');
    await app.see('4 Mar 2027');
  });

  test('a weekly safety copy appears under Restore', async ({ app }) => {
    await app.tap('Restore backup');
    await expect(async () => {
      await app.tap('Back');
      await app.tap('Restore backup');
      await expect(app.control(/Weekly copy$/)).toBeVisible({ timeout: 500 });
    }).toPass();
  });

  test('erasing all data returns to setup', async ({ app }) => {
    await app.tap('Erase all data');
    await app.tap('Erase everything');
    await app.seeControl('Get started');
    await app.restart();
    await app.seeControl('Get started');
  });

  test('a damaged database shows the recovery screen, which restores a backup', async ({ app }) => {
    const text = await exportBackup(app);
    await app.see('Backup saved');
    await app.corruptDatabase();
    await app.see('Your diary could not be opened');
    await app.tap('Restore backup');
    await app.tapToPick('Choose a file', { name: 'backup.json', text });
    await app.tap('Restore');
    await app.see('Planned');
  });
});
