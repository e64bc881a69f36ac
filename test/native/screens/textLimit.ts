import { createPatientWithPlan } from '../../support/patient';
import { app } from '../app';
import { getField } from '../queries';

const NOTE = 'Note (optional)';

async function openDoseWithNote(note) {
  const diary = await createPatientWithPlan();
  await diary.enterDose('2027-03-05', 1, { note });
  await app.launch(diary);
  await app.tap('Calendar');
  await app.tap(/^Friday 5 March/);
}

test('a note field takes 2,000 characters', async () => {
  await openDoseWithNote(null);
  expect(getField(NOTE).props.maxLength).toBe(2000);
});

test('a full field says so', async () => {
  await openDoseWithNote(null);
  await app.type(NOTE, 'a'.repeat(2000));
  app.see('This field is full: no more text fits.');
});

test('an older, longer note can be corrected at its own length', async () => {
  await openDoseWithNote('a'.repeat(5000));
  await app.type(NOTE, 'a'.repeat(4999));
  expect(getField(NOTE).props.maxLength).toBe(5000);
});

test('a pasted NUL is dropped', async () => {
  await openDoseWithNote(null);
  await app.type(NOTE, 'Den\0tist');
  expect(app.getFieldValue(NOTE)).toBe('Dentist');
});
