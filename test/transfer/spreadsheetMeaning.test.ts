import { createCsvFile } from '../../src/store/transfer/exportFiles';
import { createPatient } from '../support/patient';
import { describeDoses, importCsv, readCsv, readImportFixture } from '../support/transfer';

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

describe('doses that are never on consecutive days', () => {
  const HEADER = 'Date,INR,Dose (mg)';
  const VISITS = ['2026-02-02,2.4,5', '2026-02-04,3.4,4', '2026-02-07,2.7,35'];

  test.each([
    ['three doses', [HEADER, ...VISITS], 'doseMeaning'],
    ['two doses', [HEADER, ...VISITS.slice(0, 2)], undefined],
    ['two doses on consecutive days', [HEADER, ...VISITS, '2026-02-01,,5'], undefined],
    ['statuses', [`${HEADER},Taken`, ...VISITS.map((row) => `${row},yes`)], undefined],
  ])('are asked about, or not, in a file with %s', async (_name, lines, kind) => {
    expect((await readLines(lines)).question?.kind).toBe(kind);
  });

  test('as weekly totals are kept as text, also over the daily limit', async () => {
    const { entries } = await readLines([HEADER, '2026-02-02,2.4,35', '2026-02-09,,17.5'], {
      doseMeaning: 'weekly',
    });
    expect(entries).toMatchObject({
      doses: [{ date: '2026-02-09', amount: null, note: 'Weekly total: 17.5\u00a0mg' }],
      readings: [{ value: 240, comment: 'Weekly total: 35\u00a0mg' }],
    });
  });

  test.each(['Weekly dose', 'Dose (mg/week)', 'Wochendosis', 'Dosis semanal total'])(
    'under "%s" are weekly totals',
    async (header) => {
      const { entries } = await readLines([`Date,INR,${header}`, '2026-02-02,2.4,17.5']);
      expect(entries).toMatchObject({
        doses: [],
        readings: [{ comment: expect.stringContaining('Weekly total: 17.5') }],
      });
    },
  );

  test.each([
    ['a new dose', '2026-02-04,3.4,4', [2, 3, 4, 5, 6]],
    ['a blank dose', '2026-02-04,6.4,', [2, 3, 6]],
    ['a bad dose', '2026-02-04,3.4,4/5', [2, 3, 6]],
    ['a bad date', '2026-02-44,3.4,4', [2, 6]],
  ])(
    'repeat until a row with %s, in either order of rows',
    async (_name, middleRow, expectedDays) => {
      const rows = ['2026-02-02,2.4,5', middleRow, '2026-02-06,2.7,3'];
      for (const ordered of [rows, rows.toReversed()]) {
        const { entries } = await readLines([HEADER, ...ordered], { doseMeaning: 'until-next' });
        expect(entries.doses.map(({ date }) => Number(date.slice(8)))).toEqual(expectedDays);
      }
    },
  );
});

describe('a row a week', () => {
  const WEEK_FROM_THURSDAY = [
    '02-05 4 mg',
    '02-06 5 mg',
    '02-07 6 mg',
    '02-08 7 mg',
    '02-09 1 mg',
    '02-10 2 mg',
    '02-11 3 mg',
  ];

  test.each([
    ['Week starting;Mon;Tues;Weds;Thurs;Fri;Sat;Sun;Total', '1;2;3;4;5;6;7;28'],
    ['Date;S;M;T;W;T;F;S', '7;1;2;3;4;5;6'],
    ['Date;Sun;Sat;Fri;Thu;Wed;Tue;Mon', '7;6;5;4;3;2;1'],
    ['Fecha;L;M;X;J;V;S;D', '1;2;3;4;5;6;7'],
    ['Data;Lunedì;Martedì;Mercoledì;Giovedì;Venerdì;Sabato;Domenica', '1;2;3;4;5;6;7'],
    ['Datum;Mo.;Di.;Mi.;Do.;Fr.;Sa.;So.;Wochendosis', '1;2;3;4;5;6;7;28'],
    ['Semaine du;lun;mar;mer;jeu;ven;sam;dim', '1;2;3;4;5;6;7'],
    ['Data;2ª;3ª;4ª;5ª;6ª;Sáb;Dom', '1;2;3;4;5;6;7'],
    [
      'Data;Segunda-feira;Terça-feira;Quarta-feira;Quinta-feira;Sexta-feira;Sábado;Domingo',
      '1;2;3;4;5;6;7',
    ],
    ['Datum;zo;ma;di;wo;do;vr;za', '7;1;2;3;4;5;6'],
  ])('under %s gives the seven days from its date', async (header, cells) => {
    const { entries } = await readLines([header, `2026-02-05;${cells}`], { unit: 'mg' });
    expect(describeDoses(entries)).toEqual(WEEK_FROM_THURSDAY);
  });

  describe('that another row overlaps with different doses', () => {
    const LINES = [
      'Date,INR,Mon,Tue,Wed,Thu,Fri,Sat,Sun',
      '2026-02-02,4.4,5,,,5,5,3,',
      '2026-02-05,3.1,4,,,4,4,3,',
    ];

    test('keeps its INR and its other days', async () => {
      const { entries } = await readLines(LINES, { unit: 'mg' });
      expect(describeDoses(entries)).toEqual(['02-02 5 mg', '02-07 3 mg', '02-09 4 mg']);
      expect(entries.readings).toMatchObject([{ value: 440 }, { value: 310 }]);
    });

    test('has the days that are left out named', async () => {
      const { entries } = await readLines(LINES, { unit: 'mg' });
      const value = '2026-02-05, 2026-02-06';
      expect(entries.skippedWeekdays).toMatchObject([
        { line: 2, value },
        { line: 3, value },
      ]);
    });
  });

  test('with one bad cell is skipped whole', async () => {
    const { entries } = await readLines(
      ['Date,INR,Mon,Tue,Wed,Thu,Fri,Sat,Sun', '2026-02-02,2.4,5,5,5,50,5,5,5'],
      { unit: 'mg' },
    );
    expect(entries).toMatchObject({
      doses: [],
      readings: [],
      skippedRows: [{ line: 2, value: '50' }],
    });
  });
});

test.each(['hold', 'No dose', 'Pausa', 'nada', 'sospeso', 'keine', 'Arrêt', 'nenhuma', 'geen'])(
  'the dose "%s" is a Skip',
  async (word) => {
    expect((await readLines(['Date,Dose', `2026-02-02,${word}`])).entries.doses).toMatchObject([
      { amount: 0 },
    ]);
  },
);

describe.each(['forgot', 'olvidada', 'dimenticata', 'Vergessen', 'oublié', 'esqueci', 'vergeten'])(
  'the word "%s"',
  (word) => {
    test('as a status makes the dose not taken', async () => {
      const { entries } = await readLines(['Date,Dose,Status', `2026-02-02,5 mg,${word}`]);
      expect(describeDoses(entries)).toEqual(['02-02 5 mg notTaken']);
    });

    test('as a dose is kept as a note, with no amount invented', async () => {
      const { entries } = await readLines(['Date,Dose,INR', `2026-02-02,${word},1.8`]);
      expect(entries).toMatchObject({
        doses: [{ amount: null, note: word }],
        readings: [{ value: 180 }],
      });
    });
  },
);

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
