import { setUp } from '../../acceptance/steps';
import { createPatientWithPlan } from '../../support/patient';
import { app } from '../app';

beforeEach(async () => {
  await app.launch(await createPatientWithPlan());
  await app.tap('More');
});

test('a second tap does not reach the screen that the first one opened', async () => {
  await app.tapRow('Reminders');
  await app.tapImmediately('Daily reminder');
  await app.tap('Back');
  app.seeControl('Reminders: 18:00');
});

test('a second tap does not answer the dialog that the first one opened', async () => {
  await app.tap('Erase all data');
  await app.tapImmediately('Erase everything');
  await app.tap('Cancel');
  app.seeControl('Erase all data');
});

test('a second tap does not reach the screen beneath a closed dialog', async () => {
  await app.tap('Erase all data');
  await app.tap('Cancel');
  await app.tapImmediately('Export spreadsheet');
  await app.tap('Import');
  app.seeControl('Choose a file');
});

test('a second tap on Save does not reach the tab beneath it', async () => {
  await app.tapRow('Target INR range');
  await app.tap('Save');
  await app.tapImmediately('Calendar');
  app.see('Erase all data');
});

test('a second tap on "Finish setup" does not reach the tab beneath it', async () => {
  await setUp(app);
  await app.tapImmediately('Calendar');
  app.see('No dose planned for today');
});
