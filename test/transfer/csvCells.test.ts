import { listDays } from '../../src/diary/time/day';
import { resolveInstant } from '../../src/diary/time/instant';
import { createZoneConverter } from '../../src/diary/time/zoneConverter';
import { createPatient, toStoredAmount } from '../support/patient';
import { readCsv } from '../support/transfer';

let app;
beforeAll(async () => {
  app = await createPatient();
});

/** Reads a one-row file. `cells` overrides a valid 5 mg dose. */
async function readRow(cells, answers = { strength: null }) {
  const row = { date: '2026-03-04', dose: '5', unit: 'mg', ...cells };
  const { entries, question } = await readCsv(
    app,
    `${Object.keys(row).join(';')}\n${Object.values(row).join(';')}`,
    answers,
  );
  return {
    question,
    dose: entries?.doses[0],
    reading: entries?.readings[0],
    skipped: entries?.skippedRows[0],
  };
}

test.each([
  ['0,75', 0.75],
  ['.5', 0.5],
  ['1/2', 0.5],
  ['1 1/2', 1.5],
  ['1½', 1.5],
  ['5 mg', 5],
  ['2.50MG', 2.5],
  ['2.5E+00', 2.5],
  ['0', 0],
])('the dose %s is read as %s', async (dose, expected) => {
  expect((await readRow({ dose })).dose.amount).toBe(toStoredAmount(expected));
});

test.each([
  '2026/3/4',
  '20260304',
  '2026-Mar-04',
  '4 Mar 2026',
  '04-Mar-26',
  '4th March 2026',
  'March 4, 2026',
  'Wednesday, March 4, 2026',
  'Mi., 4. März 2026',
  '04. Mrz 26',
  'mié, 4 de marzo de 2026',
  'quarta-feira, 4 de março de 2026',
  '4 mars 2026',
  '4 mrt. 2026',
  '2026-03-04 00:00:00',
])('the date %s is read with no question and no time', async (date) => {
  expect((await readRow({ date })).dose).toMatchObject({ date: '2026-03-04', takenAt: null });
});

test.each(['04/03/2026', '13.03.2026', '4-3-26'])(
  'the date %s asks for the day and month order',
  async (date) => {
    expect((await readRow({ date })).question).toEqual({ kind: 'dateOrder', line: 2, value: date });
  },
);

test.each([
  ['04/03/2026', 'dmy', '2026-03-04'],
  ['04/03/2026', 'mdy', '2026-04-03'],
  ['4.3.28', 'dmy', '2028-03-04'],
  ['4.3.98', 'dmy', '1998-03-04'],
  ['mar. 03/02/2026', 'dmy', '2026-02-03'],
])('the date %s in %s order is %s', async (date, dateOrder, expected) => {
  expect((await readRow({ date }, { dateOrder })).dose.date).toBe(expected);
});

test.each([
  [{ date: '2026-07-04 18:04' }, '2026-07-04T18:04:00.000+01:00'],
  [{ date: '4 Mar 2026, 12:20 AM' }, '2026-03-04T00:20:00.000+00:00'],
  [{ date: '2026-03-04T23:30:05-05:00' }, '2026-03-04T23:30:05.000-05:00'],
  [{ time: '6:04 pm' }, '2026-03-04T18:04:00.000+00:00'],
  [{ time: '18h04' }, '2026-03-04T18:04:00.000+00:00'],
])('the time in %j is stored as %s', async (cells, expected) => {
  expect((await readRow(cells)).dose.takenAt).toBe(expected);
});

test("a row's comment and time go to its reading, not its dose", async () => {
  expect(await readRow({ inr: '> 8', time: '09:00', comment: 'Illness' })).toMatchObject({
    dose: { note: null, takenAt: null },
    reading: {
      sign: '>',
      value: 800,
      comment: 'Illness',
      measuredAt: '2026-03-04T09:00:00.000+00:00',
    },
  });
});

test.each(['', '-', 'n/a'])('the dose "%s" is no dose, not a Skip', async (dose) => {
  expect(await readRow({ dose, inr: '2,5' })).toMatchObject({
    dose: undefined,
    reading: { value: 250 },
  });
});

test.each([
  [{ dose: '7.5/8' }, 'amountUnreadable'],
  [{ dose: '1,000' }, 'amountAmbiguous'],
  [{ dose: '1-Feb' }, 'amountUnreadable'],
  [{ dose: '20.5' }, 'amountOverLimit'],
  [{ unit: 'tablets' }, 'amountOverLimit'],
  [{ dose: '1 tablet' }, 'unitInvalid'],
  [{ dose: '2 x 5 mg' }, 'unitInvalid'],
  [{ date: '2026-02-30' }, 'dateInvalid'],
  [{ date: '4 jui 2026' }, 'dateInvalid'],
  [{ date: 'Fri 2026-03-04' }, 'dateInvalid'],
  [{ date: '46085' }, 'dateInvalid'],
  [{ date: '' }, 'dateInvalid'],
  [{ date: '0226-03-04' }, 'dayOutOfReach'],
  [{ time: '25:00' }, 'timeInvalid'],
  [{ inr: '2.555' }, 'inrTooPrecise'],
  [{ date: '2027-03-05', inr: '2.5' }, 'futureTime'],
  [{ date: '2027-03-04 12:30', inr: '2.5' }, 'futureTime'],
  [{ date: '2027-03-05', status: 'taken' }, 'futureDay'],
  [{ status: 'perhaps' }, 'statusInvalid'],
  [{ comment: 'one;two' }, 'extraCell'],
])('a row with %j is skipped whole as %s', async (cells, reason) => {
  expect(await readRow(cells)).toMatchObject({
    dose: undefined,
    reading: undefined,
    skipped: { line: 2, reason },
  });
});

test.each(['Europe/London', 'America/Santiago', 'Australia/Lord_Howe'])(
  'bulk time conversion matches luxon in %s',
  (zone) => {
    const wallTimes = listDays({ from: '2026-01-01', to: '2026-12-31' }).flatMap((day) =>
      ['00:30', '01:30', '23:30'].map((time) => ({ day, time })),
    );
    expect(wallTimes.map(createZoneConverter(zone)).map(Date.parse)).toEqual(
      wallTimes.map((wallTime) => Date.parse(resolveInstant(wallTime, zone))),
    );
  },
);
