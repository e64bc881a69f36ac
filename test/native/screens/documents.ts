import { THURSDAY_NOON } from '../../acceptance/steps';
import { app } from '../app';

beforeEach(async () => {
  await app.install(THURSDAY_NOON, { sample: 'month' });
  await app.tap('More');
});

test('an empty report period is refused', async () => {
  await app.tap('Report for the clinic');
  await app.tap('Choose dates');
  await app.tapRow('Last day');
  await app.pick('2026-12-31');
  await app.tap('Generate PDF');
  app.see('Nothing to report for this period');
});

test("the report's file name contains its period", async () => {
  await app.tap('Report for the clinic');
  await app.tap('1 month');
  await app.tap('Generate PDF');
  const { name } = await app.tapToReceiveFile('Share or print');
  expect(name).toBe('anticoagulation-report_2027-02-05_2027-03-04');
});
