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

test('the dose sheet has four weeks, the next check and the print date', async () => {
  await app.tap('Large-print dose sheet');
  await app.tap('Generate PDF');
  expect(await app.tapToReceive('Share or print')).toMatch(
    /Next check: Thu, 18 Mar 2027 Thu 4 Mar 1½ tablets Fri 5 Mar 1 tablet .* Wed 31 Mar 1 tablet Printed on 4 Mar 2027/,
  );
});

test('the printed alert card has the details and the last entries', async () => {
  await app.tap('Alert card');
  await app.tap('Edit details');
  await app.type('Reason for treatment', 'Mechanical <heart> valve');
  await app.type('Clinic’s number', '020 7946 0000');
  await app.tap('Save');
  await app.tap('Print at wallet size');
  expect(await app.tapToReceive('Share or print')).toMatch(
    /I take an anticoagulant.*Warfarin.*2\.0–3\.0.*Mechanical <heart> valve.*2\.2 · 25 Feb 2027.*5 mg · 3 Mar 2027.*020 7946 0000/,
  );
});
