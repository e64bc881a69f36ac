import { createPatient } from '../support/patient';
import { describeDoses, readCsv, readImportFixture } from '../support/transfer';

let app;
beforeAll(async () => {
  app = await createPatient();
});

const readLines = async (lines, answers) => (await readCsv(app, lines.join('\n'), answers)).entries;

describe('a MyTherapy export', () => {
  const HEADER = 'actual_date,scheduled_date,type,name,value,unit,status,note';

  test.each(['lab value,INR', 'Lab_Value,INR-Wert', 'measurement,International Normalized Ratio'])(
    'reads "%s" as an INR',
    async (cells) => {
      expect(
        (await readLines([HEADER, `2026-02-02 09:00:00,,${cells},2.40,,confirmed,`])).readings,
      ).toMatchObject([{ date: '2026-02-02', value: 240 }]);
    },
  );

  test('names the other medicines and measurements that it leaves out', async () => {
    const { entries } = await readCsv(app, readImportFixture('mytherapy.csv'), { strength: null });
    expect(entries.leftOut.names).toEqual(['Bisoprolol', 'Weight']);
  });

  test.each([
    ['2,40,,confirmed,', 'splitDecimal'],
    ['2.40,,rejected,', 'notMeasured'],
  ])('skips the INR "%s" as %s', async (cells, reason) => {
    expect(await readLines([HEADER, `2026-02-02 09:00:00,,lab value,INR,${cells}`])).toMatchObject({
      readings: [],
      skippedRows: [{ reason }],
    });
  });
});

test.each([
  ['2026-02-01 22:00:00 +0100', '0.0,1.5,count,Skipped', '02-01 1.5 tablet notTaken'],
  ['2026-02-01 22:00:00 +0100', '0.0,1.5,count,Not Logged', '02-01 1.5 tablet unconfirmed'],
  ['2026-02-01 22:00:00 +0100', '2.0,1.5,count,Taken', '02-01 2 tablet taken'],
  ['', '5.0,,mg,Taken', '02-02 5 mg taken'],
])('an Apple Health row scheduled for "%s" with %s is %s', async (scheduled, cells, expected) => {
  const entries = await readLines([
    'Date,Scheduled Date,Medication,Nickname,Dosage,Scheduled Dosage,Unit,Status,Archived,Codings',
    `2026-02-02 00:20:00 +0100,${scheduled},Warfarin Sodium 5 MG Oral Tablet,,${cells},No,`,
  ]);
  expect(describeDoses(entries)).toEqual([expected]);
});

describe('scheduled and taken times in two columns', () => {
  const expected = [
    { date: '2026-02-01', outcome: 'taken', takenAt: '2026-02-02T00:20:00.000+00:00' },
    { date: '2026-02-02', outcome: 'unconfirmed', takenAt: null },
  ];
  const timestampRows = ['2026-02-01 22:00,2026-02-02 00:20,5', '2026-02-02 22:00,,5'];
  const timeRows = ['2026-02-01,22:00,00:20,5', '2026-02-02,22:00,,5'];

  test.each([
    ['Scheduled,Taken,Dose (mg)', timestampRows],
    ['Geplant,Eingenommen um,Dosis (mg)', timestampRows],
    ['Date,Scheduled time,Time taken,Dose (mg)', timeRows],
    ['Fecha,Hora prevista,Hora de la toma,Dosis (mg)', timeRows],
    ['Data,Ora prevista,Ora di assunzione,Dose (mg)', timeRows],
    ['Date,Heure prévue,Heure de la prise,Dose (mg)', timeRows],
    ['Datum,Geplande tijd,Tijd van inname,Dosis (mg)', timeRows],
  ])('are read under %s', async (header, rows) => {
    expect((await readLines([header, ...rows])).doses).toMatchObject(expected);
  });

  test('can be chosen as columns', async () => {
    const answers = { columns: ['scheduledTime', 'takenAt', 'dose'], unit: 'mg' };
    expect((await readLines(timestampRows, answers)).doses).toMatchObject(expected);
  });

  test('never record the scheduled time as the time taken', async () => {
    const lines = ['Scheduled,Dose (mg),Taken', '2026-02-01 22:00,5,yes'];
    expect((await readLines(lines)).doses).toMatchObject([{ outcome: 'taken', takenAt: null }]);
  });
});
