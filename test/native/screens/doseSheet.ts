import { createPatient, createPatientWithPlan } from '../../support/patient';
import { app } from '../app';

async function openDoseSheet(diary) {
  await app.launch(diary);
  await app.tap('More');
  await app.tap('Large-print dose sheet');
}

async function generateSheet() {
  await app.tap('Generate PDF');
  return app.tapToReceive('Share or print');
}

test('with no plan it says so and offers no PDF', async () => {
  await openDoseSheet(await createPatient());
  app.see(/^You have no plan for these four weeks/);
  app.dontSeeControl('Generate PDF');
});

test('it covers four weeks from the chosen day, and is dated today', async () => {
  await openDoseSheet(await createPatientWithPlan());
  await app.tapRow('First day');
  await app.pick('2027-03-08');
  const dates = (await generateSheet()).match(/\d+ (Mar|Apr)/g);
  expect([dates[0], ...dates.slice(27)]).toEqual(['8 Mar', '4 Apr', '4 Mar']);
});

test('a name typed here is printed', async () => {
  await openDoseSheet(await createPatientWithPlan());
  await app.type(/name/i, 'Mary Jones');
  expect(await generateSheet()).toContain('Mary Jones');
});

test('it prints the notes that cover its days, and no others', async () => {
  const diary = await createPatientWithPlan();
  await diary.addNote('Antibiotic', '2027-02-27', '2027-03-05');
  await diary.addNote('Dentist', '2027-03-12');
  await diary.addNote('Holiday', '2027-04-01');
  await openDoseSheet(diary);
  expect((await generateSheet()).match(/Antibiotic|Dentist|Holiday/g)).toEqual([
    'Antibiotic',
    'Dentist',
  ]);
});
