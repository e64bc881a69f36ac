import { createPatient } from '../support/patient';
import { describeDoses, readCsv } from '../support/transfer';

let app;
beforeAll(async () => {
  app = await createPatient();
});

const readLines = (lines, answers) => readCsv(app, lines.join('\n'), answers);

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

describe('a row that repeats another in all but its date and time', () => {
  const readRepeatedRows = async (secondDate) =>
    (
      await readLines([
        'date,dose (mg),status,taken_at,comment',
        '2027-03-02,5,taken,18:05,Cold',
        `${secondDate},5,taken,19:00,Cold`,
      ])
    ).entries;

  test('has its own time', async () => {
    const { doses } = await readRepeatedRows('2027-03-03');
    expect(doses.map(({ takenAt }) => takenAt.slice(0, 16))).toEqual([
      '2027-03-02T18:05',
      '2027-03-03T19:00',
    ]);
  });

  test('has the comment too', async () => {
    const { doses } = await readRepeatedRows('2027-03-03');
    expect(doses.map(({ note }) => note)).toEqual(['Cold', 'Cold']);
  });

  test('is skipped if it is taken on a future day', async () => {
    const { skippedRows } = await readRepeatedRows('2027-03-05');
    expect(skippedRows).toMatchObject([{ line: 3, reason: 'futureDay' }]);
  });
});
