import { exportBackup, tapTodaysDose, THURSDAY_NOON } from '../../acceptance/steps';
import { app } from '../app';

beforeEach(async () => {
  await app.install(THURSDAY_NOON, { sample: 'month' });
  await app.tap('More');
});

test('an unreadable backup shows the cause', async () => {
  await app.tap('Restore backup');
  await app.tapToPick('Choose a file', { name: 'backup.json', text: '{"version":99}' });
  app.see('Backup could not be read');
  app.see(/format version 99/);
});

test("restoring an older backup keeps today's confirmed dose", async () => {
  const text = await exportBackup(app);
  app.see('Backup saved');
  await app.tap('Back');
  await app.tap('Today');
  await tapTodaysDose(app);
  await app.tap('More');
  await app.tap('Restore backup');
  await app.tapToPick('Choose a file', { name: 'backup.json', text });
  app.seeControl(/^Keep doses confirmed in the last 48 hours/);
  await app.tap('Replace my diary');
  app.see(/^This plan comes from a backup/);
  app.see(/^Taken at 12:/);
});

test('restoring a backup of former tablets does not bring their doses back', async () => {
  const text = await exportBackup(app);
  await app.tap('Back');
  await app.tapRow('Drug and tablets');
  await app.type('Tablet strength in mg (optional)', '10');
  await app.tap('Save');
  await app.tap('I have new tablets');
  await app.tap('Remove and continue');
  app.see('How did your clinic give the doses?');
  await app.tap('Back');
  await app.tap('Restore backup');
  await app.tapToPick('Choose a file', { name: 'backup.json', text });
  await app.tap('Warfarin, 10 mg tablets');
  await app.tap('Replace my diary');
  app.see('No dose planned for today');
});

test('sharing a backup counts only if the patient says that it was sent', async () => {
  await app.tap(/^Export backup/);
  await app.tapToReceive('Share');
  await app.tap('Not this time');
  app.see('None yet');
  await app.tapToReceive('Share');
  await app.tap('Yes, I did');
  app.see('4 Mar 2027');
});

test('a weekly safety copy appears under Restore', async () => {
  await app.advanceTime(2000);
  await app.tap('Restore backup');
  app.seeControl(/Weekly copy$/);
});

test('erasing all data returns to setup', async () => {
  await app.tap('Erase all data');
  await app.tap('Erase everything');
  app.seeControl('Get started');
  await app.restart();
  app.seeControl('Get started');
});

test('a damaged database shows the recovery screen, which restores a backup', async () => {
  const text = await exportBackup(app);
  app.see('Backup saved');
  await app.corruptDatabase();
  app.see('Your diary could not be opened');
  await app.tap('Restore backup');
  await app.tapToPick('Choose a file', { name: 'backup.json', text });
  await app.tap('Restore');
  app.see('Planned');
});
