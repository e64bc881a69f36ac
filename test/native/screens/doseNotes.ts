import { createPatientWithPlan } from '../../support/patient';
import { app } from '../app';

async function openDayWithNote(day, label) {
  const diary = await createPatientWithPlan();
  await diary.addNote('Nosebleed', day);
  await app.launch(diary);
  await app.tap('Calendar');
  await app.tap(label);
}

const listNoteDays = async () =>
  (await app.readDiary()).notes.map(({ startDate }) => startDate).join();

test("deleting a dose keeps the day's note, and says so", async () => {
  await openDayWithNote('2027-03-04', /^Thursday 4 March/);
  await app.tap('Delete');
  app.see(/The note stays: Nosebleed/);
  await app.tap('Delete');
  expect(await listNoteDays()).toBe('2027-03-04');
});

test('deleting a day that has only a note removes the note', async () => {
  await openDayWithNote('2027-03-01', /^Monday 1 March/);
  await app.tap('Delete');
  await app.tap('Delete');
  expect(await listNoteDays()).toBe('');
});

test.each([
  ['Thursday 4 March', '2027-03-04'],
  ['Friday 5 March', '2027-03-05'],
])('moving a dose asks which day its note is about, and applies "%s"', async (answer, expected) => {
  await openDayWithNote('2027-03-04', /^Thursday 4 March/);
  await app.tapRow('Date');
  await app.pick('2027-03-05');
  for (const label of ['Save', 'Continue', 'Replace it']) await app.tap(label);
  app.see('Which day is this note about?');
  await app.tap(answer);
  expect(await listNoteDays()).toBe(expected);
});
