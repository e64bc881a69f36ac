import { createPatient } from '../support/patient';
import { describeDoses, readCsv, readImportFixture } from '../support/transfer';

let app;
beforeAll(async () => {
  app = await createPatient();
});

const readLines = async (lines, answers) => (await readCsv(app, lines.join('\n'), answers)).entries;

describe('a MedTimer export', () => {
  const HEADER =
    'Reminded;Name;Dosage;Taken;Tags;Interval;Notes;Reminded (ISO 8601);Taken (ISO 8601)';
  const sample = readImportFixture('medtimer.csv').toString();

  function createRow(name, dosage, { hour = 18, isTaken = true, note = '' } = {}) {
    const [local, utc] = [`01.02.26 ${hour}:00`, `2026-02-01T${hour - 1}:00:00Z`];
    return [
      local,
      name,
      dosage,
      isTaken ? local : '',
      '',
      '0:00',
      note,
      utc,
      isTaken ? utc : '',
    ].join(';');
  }

  const LOCALES =
    `ar ar-EG bg bn ca cs da de el en en-CA en-GB es fi fr fr-CA he hi hr hu id it ja ko lt nb nl
    pl pt ro ru sk sr sv ta tr uk vi zh zh-TW`.split(/\s+/);

  function formatLocal(utc, locale, hour12, timeZone = 'America/Los_Angeles') {
    const format = (options) =>
      new Intl.DateTimeFormat(locale, { ...options, timeZone }).format(new Date(utc));
    return `${format({ dateStyle: 'short' })} ${format({ timeStyle: 'short', hour12 })}`;
  }

  async function readUtcRow(utc, local) {
    const header =
      'Напоминание;Название;Дозировка;Принято;Теги;Интервал;Заметки;А (ISO 8601);Б (ISO 8601)';
    return (await readLines([header, `${local};Warfarin;5 mg;${local};;0:00;dizzy;${utc};${utc}`]))
      .doses;
  }

  describe.each([true, false])('with hour12=%s', (hour12) => {
    test.each([...LOCALES, 'fa', 'th'])(
      'keeps the local day, time and note in %s',
      async (locale) => {
        const utc = '2026-02-04T02:05:00Z';
        expect(await readUtcRow(utc, formatLocal(utc, locale, hour12))).toMatchObject([
          { date: '2026-02-03', takenAt: '2026-02-03T18:05:00.000-08:00', note: 'dizzy' },
        ]);
      },
    );

    test.each(LOCALES)('is read in the layout of 2024 in %s', async (locale) => {
      const local = formatLocal('2024-07-03T01:05:00Z', locale, hour12);
      const lines = ['Czas;Nazwa;Dawka;Wzięte', `${local};Warfarin;5 mg;${local}`];
      expect(
        (await readLines(lines, { dateOrder: locale === 'en' ? 'mdy' : 'dmy' })).doses,
      ).toMatchObject([
        { date: '2024-07-02', outcome: 'taken', takenAt: '2024-07-02T18:05:00.000+01:00' },
      ]);
    });
  });

  test.each([
    ['Pacific/Auckland', '2026-02-04T15:05:00.000+13:00'],
    ['Pacific/Pago_Pago', '2026-02-03T15:05:00.000-11:00'],
  ])('keeps the day in %s, at the date line', async (zone, takenAt) => {
    const utc = '2026-02-04T02:05:00Z';
    expect(await readUtcRow(utc, formatLocal(utc, 'en-NZ', true, zone))).toMatchObject([
      { takenAt },
    ]);
  });

  test('reads the "x" of the first exports as taken, with no time', async () => {
    const lines = [
      'Zeit;Name;Dosierung;Genommen',
      '01.02.24 18:00;Marcumar;3 mg;x',
      '02.02.24 18:00;Marcumar;3 mg;',
    ];
    expect((await readLines(lines, { dateOrder: 'dmy' })).doses).toMatchObject([
      { outcome: 'taken', takenAt: null },
      { outcome: 'unconfirmed' },
    ]);
  });

  test('marks a dose taken after midnight as late, on its scheduled day', async () => {
    expect((await readLines([sample])).doses[1]).toMatchObject({
      date: '2026-03-03',
      takenAt: '2026-03-04T00:20:00.000-05:00',
      late: true,
    });
  });

  test.each([
    'late; out for dinner',
    '"late" again',
    '"late"',
    'two\nlines',
    'a\n\nb; c',
    'INR on\n3/5/26',
  ])('keeps the unquoted note %j', async (note) => {
    expect((await readLines([sample.replace('late; out for dinner', note)])).doses[1].note).toBe(
      note,
    );
  });

  test('is read the same after a spreadsheet has padded its rows', async () => {
    const padded = sample.replace(
      /^.+$/gm,
      (line) => line + ';'.repeat(10 - line.split(';').length),
    );
    expect(await readLines([padded])).toEqual(await readLines([sample]));
  });

  test('takes the tablet strength from the medicine name', async () => {
    expect(
      (await readLines([HEADER, createRow('Warfarin 3mg (2/7)', '2 tablets')])).doses,
    ).toMatchObject([{ drug: 'Warfarin', unit: 'tablet', amount: 20_000, strength: 30_000 }]);
  });

  test('asks for the anticoagulant if no name is known', async () => {
    expect((await readCsv(app, sample.replaceAll('Warfarin', 'Thinner'))).question).toEqual({
      kind: 'medicine',
      names: ['Vitamin D', 'Thinner'],
    });
  });

  test('imports every strength of the chosen medicine, and nothing else', async () => {
    const rows = ['Thinner 3 mg', 'Thinner 1 mg', 'Zinc 5 mg'].map((name) =>
      createRow(name, '1 tablet'),
    );
    const entries = await readLines([HEADER, ...rows], { medicineName: 'Thinner 1 mg' });
    expect([describeDoses(entries), entries.leftOut.names]).toEqual([
      ['02-01 4 mg taken'],
      ['Zinc 5 mg'],
    ]);
  });

  const unanswered = { isTaken: false };
  test.each([
    [
      'two brands',
      [
        ['Marevan 3 mg', '1'],
        ['Warfarin 0,5 mg', '1'],
      ],
      '3.5 mg taken',
    ],
    [
      'two reminders',
      [
        ['Warfarin 2 mg', '1'],
        ['Warfarin 2 mg', '½', { hour: 21 }],
      ],
      '1.5 tablet taken',
    ],
    [
      'a repeated row',
      [
        ['Warfarin', '5 mg'],
        ['Warfarin', '5 mg'],
      ],
      '5 mg taken',
    ],
    [
      'one of two strengths taken',
      [
        ['Warfarin 3 mg', '1'],
        ['Warfarin 1 mg', '2', unanswered],
      ],
      '1 tablet taken',
    ],
    [
      'two strengths unanswered',
      [
        ['Warfarin 3 mg', '1', unanswered],
        ['Warfarin 1 mg', '2', unanswered],
      ],
      '5 mg unconfirmed',
    ],
    [
      'a stock warning',
      [
        ['Warfarin', '14 left', unanswered],
        ['Warfarin', '5 mg'],
      ],
      '5 mg taken',
    ],
    [
      'a reminder for a test',
      [
        ['Warfarin blood test', '1'],
        ['Warfarin', '5 mg'],
      ],
      '5 mg taken',
    ],
  ])('reads a day with %s as one dose', async (_name, rows, expected) => {
    const entries = await readLines([HEADER, ...rows.map((row) => createRow(...row))], {
      unit: 'tablet',
    });
    expect([describeDoses(entries), entries.skippedRows]).toEqual([[`02-01 ${expected}`], []]);
  });

  test.each([
    ['an unreadable part', ['Warfarin 3 mg', '1'], ['Warfarin 1 mg', 'two'], 'doseIncomplete'],
    [
      'a semicolon in a dosage',
      ['Warfarin 3 mg', '1'],
      ['Warfarin 1 mg', '2; 8 pm'],
      'doseIncomplete',
    ],
    ['a sum over the limit', ['Warfarin 10 mg', '2'], ['Warfarin 5 mg', '1'], 'amountOverLimit'],
    [
      'two tablets of unknown strength',
      ['Warfarin blue', '1'],
      ['Warfarin brown', '2'],
      'conflictingDoses',
    ],
  ])('imports no part of a day with %s', async (_name, first, second, reason) => {
    const lines = [HEADER, createRow(...first), createRow(...second)];
    expect(await readLines(lines, { unit: 'tablet', strength: null })).toMatchObject({
      doses: [],
      skippedRows: [{ line: 2, reason }, { line: 3 }],
    });
  });

  test('asks for the strength of each name', async () => {
    const text = [
      HEADER,
      createRow('Warfarin blue', '1 tab'),
      createRow('Warfarin brown', '2 tabs'),
    ].join('\n');
    const strengthsByName = new Map([['Warfarin blue', 30_000]]);
    expect((await readCsv(app, text, { strengthsByName })).question).toMatchObject({
      kind: 'strength',
      medicineName: 'Warfarin brown',
    });
  });

  test('keeps the note of an unanswered row beside the dose taken, and names that row', async () => {
    const lines = [
      HEADER,
      createRow('Warfarin', '5 mg', { ...unanswered, note: 'INR high' }),
      createRow('Warfarin', '2 mg'),
    ];
    expect(await readLines(lines)).toMatchObject({
      doses: [{ amount: 20_000, note: 'INR high' }],
      leftOut: { cells: [{ line: 2 }] },
    });
  });
});
