import { createPatient } from '../support/patient';
import { describeDoses, readCsv } from '../support/transfer';

let app;
beforeAll(async () => {
  app = await createPatient();
});

const readLines = (lines, answers) => readCsv(app, lines.join('\n'), answers);

describe('a column that may name the medicine', () => {
  test.each(['Name', 'Nombre', 'Naam', 'Brand name'])(
    'under "%s" keeps other medicines out',
    async (header) => {
      const { entries } = await readLines([
        `Date,${header},Dose (mg)`,
        '2026-02-01,Bisoprolol,10',
        '2026-02-02,Warfarin,3',
      ]);
      expect([describeDoses(entries), entries.leftOut.names]).toEqual([
        ['02-02 3 mg'],
        ['Bisoprolol'],
      ]);
    },
  );

  test.each([
    ['Name', 'Concor'],
    ['Name', 'Margaret'],
    ['Lääke', 'Warfarin'],
    ['What', 'Bisoprolol'],
    ['', 'Concor 5 mg'],
  ])('under "%s" with "%s" is asked about', async (header, cell) => {
    const { question } = await readLines([`Date,${header},Dose (mg)`, `2026-02-01,${cell},10`]);
    expect(question).toEqual({ kind: 'medicineColumn', columnIndex: 1 });
  });

  test('is asked about after the patient has chosen the other columns', async () => {
    const { question } = await readLines(['2026-02-01,Bisoprolol,10'], {
      columns: ['date', null, 'dose'],
    });
    expect(question.kind).toBe('medicineColumn');
  });

  test('is left out and named if the patient says no', async () => {
    const { entries } = await readLines(['Date,Name,Dose (mg)', '2026-02-01,Margaret,5'], {
      medicineColumns: { 1: false },
    });
    expect(entries).toMatchObject({ doses: [{ amount: 50_000 }], leftOut: { columnIndexes: [1] } });
  });
});

test.each([
  ['Date,Description,Amount,Balance', 'Coffee,3.50,1200.10', 'amountColumn'],
  ['Datum,Menge', '3', 'amountColumn'],
  ['Date,Amount (mg)', '3', undefined],
  ['Date,Amount', '3mg', undefined],
  ['Date,Amount,INR', '3,2.5', undefined],
])('the headers %s over %s raise the question %s', async (header, cells, kind) => {
  expect((await readLines([header, `2026-02-01,${cells}`], { unit: 'mg' })).question?.kind).toBe(
    kind,
  );
});

describe('a column that names the patient', () => {
  const readSheet = (header, secondName, ...otherLines) =>
    readLines([
      `${header},Date,Dose (mg)`,
      'Margaret,2026-02-01,3',
      `${secondName},2026-02-02,7`,
      ...otherLines,
    ]);

  test.each(['Patient', "Patient's name", 'Person', 'Nombre del paciente', 'Patiënt'])(
    'under "%s" rejects a sheet that two people share',
    (header) =>
      expect(readSheet(header, 'George')).rejects.toMatchObject({
        reason: 'severalPatients',
        detail: header,
      }),
  );

  test.each(['Margaret', 'MARGARET ', '', '-'])('accepts "%s" as the same person', async (name) => {
    const { entries } = await readSheet('Patient', name);
    expect(describeDoses(entries)).toEqual(['02-01 3 mg', '02-02 7 mg']);
  });

  test('does not take a row of totals for a second person', async () => {
    const { entries } = await readSheet('Patient', 'Margaret', 'Total,,10');
    expect(describeDoses(entries)).toEqual(['02-01 3 mg', '02-02 7 mg']);
  });

  test('is not confused with another fact about the patient', async () => {
    const { entries } = await readSheet('Patient seen by', 'George');
    expect(describeDoses(entries)).toEqual(['02-01 3 mg', '02-02 7 mg']);
  });
});

test.each([
  ['Date,Lab INR,Home INR', ['2026-02-02,2.6,2.4']],
  ['Datum,INR (Labor),INR Selbstmessung', ['2026-02-02,2.6,2.4']],
  ['Date,INR,Where', ['2026-02-02,2.6,Lab', '2026-02-02,2.4,CoaguChek']],
])('the headers %s give a lab and a meter reading', async (header, rows) => {
  expect((await readLines([header, ...rows])).entries.readings).toMatchObject([
    { value: 260, source: 'lab' },
    { value: 240, source: 'meter' },
  ]);
});

test('"Clinic INR" is a reading with no source', async () => {
  const { entries } = await readLines(['Date,Clinic INR,Self-test INR', '2026-02-02,2.6,2.4']);
  expect(entries.readings.map(({ source }) => source)).toEqual([null, 'meter']);
});

test('a second INR column with an unknown word in its header is asked about', async () => {
  expect((await readLines(['Datum,INR,INR Urlaub', '2026-02-02,2.6,2.4'])).question.kind).toBe(
    'columns',
  );
});

test.each([
  ['Date,INR,Dose (mg),,,,,,', ',,Mon,Tue,Wed,Thu,Fri,Sat,Sun', '2.4,5,,,,,,', 1],
  ['Date,INR,,Dose', ',Lab,Home,mg', '2.4,2.6,5', 2],
])('the two header rows %s and %s are read as one', async (upper, lower, cells, readingCount) => {
  const { entries } = await readLines([upper, lower, `2026-02-02,${cells}`]);
  expect([describeDoses(entries), entries.readings.length]).toEqual([['02-02 5 mg'], readingCount]);
});

test('a row of chart limits below the header does not make INR columns of them', async () => {
  const { entries } = await readLines(['Date,INR,,', ',,2,3', '2026-02-01,2.4,2,3']);
  expect(entries.readings).toMatchObject([{ value: 240 }]);
});

test.each(['Dose date,Dose (mg),INR date,INR', 'Date,Dose (mg),Lab date,INR'])(
  'doses and INRs with their own dates, under %s, are asked about',
  async (header) => {
    expect((await readLines([header, '2026-02-01,5,2026-01-05,3'])).question.kind).toBe('columns');
  },
);

describe('a column headed "Missed"', () => {
  const LINES = ['Date,Dose (mg),Missed', '2026-02-01,5,', '2026-02-02,5,yes', '2026-02-03,5,no'];

  test('is asked about', async () => {
    expect((await readLines(LINES)).question.kind).toBe('columns');
  });

  test('as the status makes a ticked dose not taken', async () => {
    const { entries } = await readLines(LINES, { columns: ['date', 'dose', 'status'] });
    expect(describeDoses(entries)).toEqual(['02-01 5 mg', '02-02 5 mg notTaken', '02-03 5 mg']);
  });
});

test('a "Status" column about the INR is left out', async () => {
  const { entries } = await readLines([
    'Date,INR,Dose (mg),Status',
    '2026-02-02,2.7,5,OK',
    '2026-02-03,3.4,4,Too high',
  ]);
  expect(entries).toMatchObject({ validRowCount: 2, leftOut: { columnIndexes: [3] } });
});

test.each([
  ['Date,Dose', '5 mg/day', { amount: 50_000, unit: 'mg' }],
  ['Date,Dose', '1 comprimé par jour', { amount: 10_000, unit: 'tablet' }],
  ['Date,Tablets (5 mg)', '1.5', { amount: 15_000, unit: 'tablet', strength: 50_000 }],
  ['Date,Name,Dose', 'Warfarin 500 micrograms,1 tablet', { strength: 5000 }],
])('under %s, the cells %s give %j', async (header, cells, expected) => {
  const { entries } = await readLines([header, `2026-02-02,${cells}`], { strength: null });
  expect(entries.doses).toMatchObject([expected]);
});

test('filled cells that no entry holds are named', async () => {
  const { entries } = await readLines([
    'My log',
    'Date,Dose (mg),Taken,,Empty',
    'New tablets,,,,',
    '2026-02-01,5,x,tired,',
    '2026-02-02,,x,,',
  ]);
  expect(entries.leftOut).toMatchObject({
    columnIndexes: [3],
    cells: [{ value: 'My log' }, { value: 'New tablets' }, { line: 5, value: 'x' }],
  });
});
