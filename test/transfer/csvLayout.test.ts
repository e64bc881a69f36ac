import { readTableFile } from '../../src/store/transfer/importFile';
import { createPatient } from '../support/patient';
import { CSV_HEADER, readCsv } from '../support/transfer';

let app;
beforeAll(async () => {
  app = await createPatient();
});

const readValidCsv = async (content, answers) => (await readCsv(app, content, answers)).entries;

test.each([
  ['tabs and CR line endings', 'date\tdose\tunit\tinr\r2026-03-04\t2,5\tmg\t2,8\r'],
  ['a sep= line', '\ufeffsep=;\r\ndate;dose;unit;inr\r\n2026-03-04;2,5;mg;2,8'],
  [
    'title rows with a date',
    'My diary\nPrinted,2026-04-01\n\nDATE,Dose [mg],INR value\n2026-03-04,2.5,2.8',
  ],
  ['a header sorted below the data', '2026-03-04,2.5,2.8\ndate,dose_mg,inr'],
  ['a repeated header', 'date,dose (mg),inr\n2026-03-04,2.5,2.8\ndate,dose (mg),inr'],
  ['a weekday column', 'Day,Test date,Warfarin (mg),INR,Target INR\nWed,2026-03-04,2.5,2.8,2.5'],
  ['two comment columns', 'date,dose (mg),inr,comment,remarks\n2026-03-04,2.5,2.8,a,b'],
  ['Spanish headers', 'Fecha;Dosis diaria;Unidad;Valor INR\n2026-03-04;2,5;miligramos;2,8'],
  ['Italian headers', 'Data;Dosaggio;Unità;INR\n2026-03-04;2,5;milligrammi;2,8'],
  ['German headers', 'Tag;Dosis in mg;INR-Wert\n2026-03-04;2,5;2,8'],
  ['French headers', 'Date;Posologie;Unité;Résultat INR\n2026-03-04;2,5;milligrammes;2,8'],
  ['Portuguese headers', 'Data;Dosagem;Unidade;RNI\n2026-03-04;2,5;miligramas;2,8'],
  ['Dutch headers', 'Datum;Dosering;Eenheid;INR-waarde\n2026-03-04;2,5;milligram;2,8'],
])('a file with %s is read like a clean one', async (_name, content) => {
  expect(await readValidCsv(content)).toMatchObject({
    doses: [{ date: '2026-03-04', amount: 25_000, unit: 'mg' }],
    readings: [{ date: '2026-03-04', value: 280 }],
    skippedRows: [],
  });
});

test.each([
  ['no header', '2026-03-04;2,5;2,8'],
  ['unknown headers', 'Päivä;Annos;Tulos\n2026-03-04;2,5;2,8'],
  ['an unknown dose header', 'Date;Blood thinner;INR\n2026-03-04;2,5;2,8'],
  ['an unknown status header', 'Date;Dose;INR;Taken or not\n2026-03-04;2,5;2,8;no'],
  ['two dose columns', 'Date;Dose;INR;Dose\n2026-03-04;2,5;2,8;1'],
])('a file with %s needs chosen columns', async (_name, content) => {
  expect((await readCsv(app, content)).question.kind).toBe('columns');
  expect(
    await readValidCsv(content, { columns: ['date', 'dose', 'inr'], unit: 'mg' }),
  ).toMatchObject({
    doses: [{ amount: 25_000 }],
    readings: [{ value: 280 }],
    skippedRows: [],
  });
});

test('a dose column named after another drug records that drug', async () => {
  expect((await readValidCsv('Fecha,Sintrom (mg)\n2026-03-04,2')).doses).toMatchObject([
    { drug: 'Sintrom' },
  ]);
});

test.each([
  [{}, 'unit'],
  [{ unit: 'tablet' }, 'strength'],
  [{ unit: 'mg' }, undefined],
  [{ unit: 'tablet', strength: null }, undefined],
])('doses without a unit and the answers %j raise the question %s', async (answers, kind) => {
  expect((await readCsv(app, 'date,dose\n2026-03-04,1', answers)).question?.kind).toBe(kind);
});

test('line numbers count empty lines and line breaks inside quotes', async () => {
  const { skippedRows } = await readValidCsv(
    `${CSV_HEADER}\n\n2026-03-04,5,mg,,"a\nb"\nbad,5,mg,,`,
  );
  expect(skippedRows).toEqual([{ line: 5, reason: 'dateInvalid', value: 'bad' }]);
});

test.each([
  ['2026-03-04,5,mg,2,8', 'splitDecimal'],
  ['2026-03-04,5,mg,2,8,', 'splitDecimal'],
  ['2026-03-04,2,5,mg,,', 'splitDecimal'],
  ['2026-03-04;5;mg;;', 'dateInvalid'],
])('the misaligned row %s is skipped as %s', async (row, reason) => {
  expect(await readValidCsv(`${CSV_HEADER}\n${row}`)).toMatchObject({
    validRowCount: 0,
    skippedRows: [{ reason }],
  });
});

test.each([
  ['morning', 1, 0],
  ['again by mistake', 0, 2],
])(
  'an equal second dose with the comment "%s" gives %s doses and %s skipped rows',
  async (comment, doseCount, skippedCount) => {
    const { doses, skippedRows } = await readValidCsv(
      `${CSV_HEADER}\n2026-03-04,5,mg,,morning\n2026-03-04,5.0,mg,,${comment}`,
    );
    expect([doses.length, skippedRows.length]).toEqual([doseCount, skippedCount]);
  },
);

test('a blank in a column of ticks is not taken', async () => {
  const { doses } = await readValidCsv('Date,Dose (mg),Taken\n2026-03-04,5,x\n2026-03-05,5,');
  expect(doses.map(({ outcome }) => outcome)).toEqual(['taken', 'unconfirmed']);
});

test.each(['Warfrin', 'Clexane (warfarin stopped)'])(
  'a spreadsheet row for "%s" is listed as skipped',
  async (value) => {
    const { skippedRows } = await readValidCsv(
      `date,drug,dose (mg)\n2026-03-04,Warfarin,5\n2026-03-05,${value},20`,
    );
    expect(skippedRows).toEqual([{ line: 3, reason: 'otherMedicine', value }]);
  },
);

test.each([
  ['is empty', '', 'noRows'],
  ['has only a header', CSV_HEADER, 'noRows'],
  ['has only dates', `${CSV_HEADER}\n2026-03-04,,,,`, 'noRows'],
  [
    'changes its header',
    'date,dose (mg)\n2026-03-04,5\ndate,dose (tablets)\n2026-03-05,1',
    'secondHeader',
  ],
  ['is UTF-16', Buffer.from(`${CSV_HEADER}\n2026-03-04,5,mg,,`, 'utf16le'), 'notUtf8'],
  ['is a damaged workbook', Uint8Array.of(0x50, 0x4b, 3, 4, 20, 0, 0xff), 'unreadableWorkbook'],
  [
    'has an unclosed quote',
    `${CSV_HEADER}\n2026-03-04,5,mg,,"a\n2026-03-05,5,mg,,`,
    'unclosedQuote',
  ],
  [
    'has two stray quotes',
    `${CSV_HEADER}\n2026-03-04,5,mg,,"a\n2026-03-05,5,mg,,2"`,
    'unclosedQuote',
  ],
  ['has 100,001 rows', `date,inr${'\n2026-03-04,2'.repeat(100_001)}`, 'tooManyRows'],
])('a file that %s is rejected', async (_name, content, reason) => {
  await expect(readCsv(app, content)).rejects.toMatchObject({ reason });
});

test('a file of 100,000 rows is accepted', async () => {
  expect((await readValidCsv(`date,inr${'\n2026-03-04,2'.repeat(100_000)}\n`)).validRowCount).toBe(
    100_000,
  );
});

test('empty rows do not count towards the limit', async () => {
  const content = `date,inr\n2026-03-04,2${'\n,'.repeat(200_000)}\n2026-03-05,25`;
  expect(await readValidCsv(content)).toMatchObject({
    validRowCount: 1,
    skippedRows: [{ line: 200_003 }],
  });
});

test('comments with line breaks stay whole throughout a long file', async () => {
  const comment = 'a\n'.repeat(40) + 'b';
  const { readings } = await readValidCsv(
    `date,inr,comment${`\n2026-03-04,2,"${comment}"`.repeat(2000)}`,
  );
  expect(readings.map((reading) => reading.comment)).toEqual(Array(2000).fill(comment));
});

test('a file over 20 MB is rejected from its first bytes alone', async () => {
  const file = {
    size: 20 * 1024 * 1024 + 1,
    bytes: (byteCount) =>
      byteCount
        ? Promise.resolve(new Uint8Array(byteCount))
        : Promise.reject(new Error('byteCount is missing')),
  };
  await expect(readTableFile(file)).rejects.toMatchObject({ reason: 'tooLarge' });
});
