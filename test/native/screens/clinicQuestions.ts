import { createClinicStory } from '../../support/clinicStory';
import { createPatient, createPatientWithPlan } from '../../support/patient';
import { app } from '../app';

describe('after antibiotics, a missed day, a pause, a nosebleed and two results', () => {
  beforeEach(async () => app.launch(await createClinicStory()));

  test('Today shows both results', () => {
    app.seeLabel(/^Last INR: 3\.8 \(Meter\)/);
    app.seeLabel(/^Last INR: 3\.1 \(Lab\)/);
  });

  test('one screen has every answer', async () => {
    await app.tap('INR');
    await app.tap('Since your last INR');
    app.seeLabel('Total confirmed: 22.5 mg');
    const answers = [
      'Not taken',
      'Pause (Dental treatment)',
      'Nosebleed',
      'Heparin injections',
      'Antibiotic',
    ];
    expect(app.listTexts().filter((text) => answers.includes(text))).toEqual(answers);
  });

  test('the answers can be shared as text', async () => {
    await app.tap('INR');
    await app.tap('Since your last INR');
    await app.tap('Share as text');
    expect(app.device.sharedTexts).toEqual([expect.stringContaining('2 Mar 2027: Nosebleed')]);
  });

  test('the INR list has the total before each result', async () => {
    await app.tap('INR');
    app.seeControl(/^INR 3\.1 \(Lab\),.*7 days before: 22\.5 mg$/);
    app.seeControl(/^INR 2\.4,.*7 days before: 37\.5 mg$/);
  });

  test('the INR list has a heading for each year', async () => {
    await app.tap('INR');
    expect(app.listTexts().filter((text) => /^(\d{4}|2\.\d)$/.test(text))).toEqual([
      '2027',
      '2.4',
      '2.2',
      '2026',
      '2.6',
    ]);
  });

  test('Calendar marks the results', async () => {
    await app.tap('Calendar');
    app.seeControl(/^Thursday 4 March,.*INR 3\.8 \(Meter\) · 3\.1 \(Lab\)$/);
  });

  test('Calendar marks every day of a note', async () => {
    await app.tap('Calendar');
    await app.tap('Previous month');
    app.seeControl(/^Friday 19 February,.*Has a note$/);
    app.dontSeeControl(/^Saturday 20 February,.*Has a note$/);
  });

  test('the report carries the details that the patient entered', async () => {
    await app.tap('More');
    await app.tap('Report for the clinic');
    await app.tapRow('Date of birth (optional)');
    await app.pick('1938-05-17');
    await app.type('Patient number (optional)', 'A-1234');
    await app.type('Reason for treatment (optional)', 'Atrial fibrillation');
    await app.tap('Generate PDF');
    expect(await app.tapToReceive('Share or print')).toMatch(
      /Date of birth: 17 May 1938 · Patient number: A-1234.*Reason for treatment.*Atrial fibrillation/,
    );
  });
});

test('a note that runs until ended stays on Today through its last day', async () => {
  await app.launch(await createPatientWithPlan());
  await app.tap('Add note');
  await app.tap('Heparin injections');
  await app.tap('Until I end it');
  await app.tap('Save');
  await app.setClock('2027-03-20T12:00Z');
  await app.tap('Heparin injections: From 4 Mar 2027, ongoing');
  await app.tap('End it today');
  app.seeControl('Heparin injections: 4 Mar 2027 – 20 Mar 2027');
  await app.setClock('2027-03-21T12:00Z');
  app.dontSee('Heparin injections');
});

test('a note for earlier days is added from Calendar', async () => {
  await app.launch(await createPatientWithPlan());
  await app.tap('Calendar');
  await app.tap('Add note');
  await app.type('Your note', 'Cold');
  await app.tap('Several days');
  await app.tapRow('First day');
  await app.pick('2027-02-10');
  await app.tapRow('Last day');
  await app.pick('2027-02-14');
  await app.tap('Save');
  await app.tap('Notes');
  app.seeControl('Cold: 10 Feb 2027 – 14 Feb 2027');
});

test('deleting a note asks first', async () => {
  const diary = await createPatient();
  await diary.addNote('Cold', '2027-03-04');
  await app.launch(diary);
  await app.tapRow('Cold');
  await app.tap('Delete');
  app.see('Delete this note?');
  await app.tap('Delete');
  expect((await app.readDiary()).notes).toEqual([]);
});

test("yesterday's re-test with no time is shown beside the result that has one", async () => {
  const diary = await createPatient();
  await diary.addInr('2027-03-03', 7.9, { time: '14:00' });
  await app.launch(diary);
  await app.tap('Add INR');
  await app.type('INR value', '2.9');
  await app.tap('Lab');
  await app.tapRow('Date');
  await app.pick('2027-03-03');
  await app.tap('Save');
  await app.restart();
  app.see('7.9');
  app.seeLabel(/^Last INR: 2\.9 \(Lab\)/);
});

test('the visit leads to the time since the result before', async () => {
  const diary = await createPatientWithPlan();
  await diary.addInr('2027-02-11', 2.4);
  await app.launch(diary);
  await app.tap('Add INR');
  await app.type('INR value', '2.9');
  await app.tap('Save');
  await app.tap('Since your last INR');
  app.see('11 Feb 2027 – 4 Mar 2027');
});

test('Calendar marks the next check', async () => {
  await app.install(undefined, { sample: 'month' });
  await app.tap('Calendar');
  app.seeControl(/^Thursday 18 March,.*Next check$/);
});
