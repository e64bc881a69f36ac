import { createCsvFile } from '../../src/store/transfer/exportFiles';
import { createPatient } from '../support/patient';
import { importCsv, readCsv, readImportFixture } from '../support/transfer';

let app;
beforeAll(async () => {
  app = await createPatient();
});

const readLines = (lines, answers) => readCsv(app, lines.join('\n'), answers);

test('a cut-off row is skipped also with another row below it', async () => {
  const { entries } = await readLines([
    readImportFixture('cut-off-export.csv'),
    'Total,1.5,,,,,,,,,',
  ]);
  expect(entries).toMatchObject({
    readings: [],
    skippedRows: [{ line: 3, reason: 'cutOff' }, { line: 4 }],
  });
});

test("the app's own export, cut off at any character, gives no changed entry", async () => {
  const source = await createPatient();
  await importCsv(
    source,
    'date,dose (mg),inr,comment,status\n2026-02-01,1.25,6.25,"a, b",not taken\n2026-02-02,12.5,,,missed',
  );
  const { text } = await createCsvFile(source.store);
  const { entries: complete } = await readCsv(app, text);
  for (let length = text.indexOf('\n') + 2; length < text.length; length++) {
    const { entries } = await readCsv(app, text.slice(0, length));
    expect(complete.doses).toEqual(expect.arrayContaining(entries.doses));
    expect(complete.readings).toEqual(expect.arrayContaining(entries.readings));
  }
});
