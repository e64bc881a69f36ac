import { createPatientWithPlan } from '../../support/patient';
import { app } from '../app';

beforeEach(async () => {
  await app.launch(await createPatientWithPlan());
  await app.tap('Calendar');
  await app.tap('Monday 1 March, No dose');
});

async function typeAmount(text) {
  await app.tap('Other amount');
  await app.type('Number of tablets', text);
  await app.tap('OK');
}

test('a typed amount over the highest dose is refused unless the limit is raised', async () => {
  await typeAmount('6');
  await app.tap('Cancel');
  app.seeControl('Amount: Not set');
});

test('raising the limit keeps the typed amount', async () => {
  await typeAmount('6');
  await app.tap('Yes, raise the limit to 6 tablets');
  app.seeControl('Amount: 6 tablets');
});

test('a typed amount is saved exactly', async () => {
  await typeAmount('0,125');
  await app.tap('Save');
  await app.tap('Yes, taken');
  app.seeControl('Monday 1 March, 0.125 tablet, Taken');
  app.see('⅛');
});

test('leaving with unsaved changes asks first', async () => {
  await typeAmount('2');
  await app.tap('Back');
  await app.tap('Keep editing');
  app.seeControl('Amount: 2 tablets');
});

test('a different amount can be recorded on an empty day', async () => {
  await app.tap('I took a different amount');
  await app.tap('Increase: Total taken that day');
  await app.tap('Save');
  app.see('Different amount taken. Planned: No dose');
});
