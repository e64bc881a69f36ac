import { createCsvFile } from '../../src/store/transfer/exportFiles';
import { createPatient } from '../support/patient';
import { importCsv, readCsv } from '../support/transfer';

const listNotes = async (app) =>
  (await app.readDiary()).notes.map(({ text, startDate, endDate }) => [text, startDate, endDate]);

test('export then import keeps the dates of every note', async () => {
  const notes = [
    ['Nosebleed', '2027-02-01', '2027-02-01'],
    ['=Antibiotic', '2027-02-01', '2027-02-07'],
    ['Heparin injections', '2027-03-01', null],
  ];
  const [source, target] = [await createPatient(), await createPatient()];
  for (const note of notes) await source.addNote(...note);
  await importCsv(target, (await createCsvFile(source.store)).text);
  expect(await listNotes(target)).toEqual(notes);
});

test.each([
  [false, '2027-03-03'],
  [true, null],
])(
  'with overwriteDuplicates=%s, an ended note that the file has as ongoing ends %s',
  async (overwriteDuplicates, expectedEnd) => {
    const app = await createPatient();
    await app.addNote('Antibiotic', '2027-03-01', '2027-03-03');
    await importCsv(app, 'date,inr,comment,note_until\n2027-03-01,,Antibiotic,ongoing', {
      overwriteDuplicates,
    });
    expect(await listNotes(app)).toEqual([['Antibiotic', '2027-03-01', expectedEnd]]);
  },
);

test.each([
  ['2027-02-28', 'endBeforeStart'],
  ['soon', 'dateInvalid'],
])('a note from 1 March until "%s" is skipped with %s', async (cell, reason) => {
  const { entries } = await readCsv(
    await createPatient(),
    `date,inr,comment,note_until\n2027-03-01,,Antibiotic,${cell}`,
  );
  expect(entries.skippedRows).toMatchObject([{ line: 2, reason }]);
});
