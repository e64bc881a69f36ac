import { selectNotes } from '../../src/db/noteQueries';
import { mergeRepeatedNotes } from '../../src/diary/notes/note';
import { deleteNote, saveNote } from '../../src/store/notes';
import { deleteDose } from '../../src/store/plan/doses';
import { createExpectedError, createPatient, createPatientWithPlan } from '../support/patient';

test.each([
  ['ends the day before', '2027-02-01', '2027-02-28', 0],
  ['ends on its first day', '2027-02-01', '2027-03-01', 1],
  ['covers all of it', '2027-02-01', '2027-04-01', 1],
  ['began years ago and has no end', '2020-01-01', null, 1],
  ['is one day within it', '2027-03-02', '2027-03-02', 1],
  ['starts on its last day', '2027-03-04', null, 1],
  ['starts the day after', '2027-03-05', null, 0],
])('a span and a note that %s (%s to %s) have %i in common', async (_, from, to, expectedCount) => {
  const app = await createPatient();
  await app.addNote('Antibiotic', from, to);
  const span = { from: '2027-03-01', to: '2027-03-04' };
  expect(await app.store.read(({ db }) => selectNotes(db, span))).toHaveLength(expectedCount);
});

test.each([
  [' ', '2027-03-04', '2027-03-04', 'noteMissing'],
  ['Cold', '2027-03-04', '2027-03-03', 'endBeforeStart'],
  ['Cold', '2027-03-04', '2207-03-04', 'dayOutOfReach'],
])('the note "%s" from %s to %s is refused with %s', async (text, from, to, reason) => {
  const app = await createPatient();
  await expect(app.addNote(text, from, to)).rejects.toMatchObject(createExpectedError(reason));
});

test('saving a deleted note does not bring it back', async () => {
  const app = await createPatient();
  const { notes } = await app.addNote('Cold', '2027-03-04');
  await deleteNote(app.store, notes[0].id);
  await expect(saveNote(app.store, notes[0])).rejects.toMatchObject(createExpectedError('noNote'));
});

test("editing and deleting the dose of a spanning note's first day leave the note alone", async () => {
  const app = await createPatientWithPlan();
  const { notes } = await app.addNote('Antibiotic', '2027-03-05', '2027-03-11');
  await app.enterDose('2027-03-05', 2);
  await deleteDose(app.store, '2027-03-05');
  expect((await app.readDiary()).notes).toEqual(notes);
});

test('repeats of a note merge only across adjacent days', () => {
  const createNote = (text, startDate, endDate = startDate) => ({ text, startDate, endDate });
  expect(
    mergeRepeatedNotes([
      createNote('Surgery', '2027-03-01'),
      createNote('Nosebleed', '2027-03-01'),
      createNote('Surgery', '2027-03-02'),
      createNote('Nosebleed', '2027-03-03'),
    ]),
  ).toEqual([
    createNote('Surgery', '2027-03-01', '2027-03-02'),
    createNote('Nosebleed', '2027-03-01'),
    createNote('Nosebleed', '2027-03-03'),
  ]);
});
