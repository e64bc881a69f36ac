import { confirmDose, saveTakenAmount, undoDose } from '../../src/store/intake/intakes';
import { createCsvFile } from '../../src/store/transfer/exportFiles';
import { readTrends } from '../../src/store/trends';
import { createPatient, toStoredAmount } from '../support/patient';

const TODAY = '2027-03-04';

let app;
beforeEach(async () => {
  app = await createPatient();
});

const recordTablets = (day, count) => saveTakenAmount(app.store, day, app.createQuantity(count));

test.each([
  ['a doubled dose above the daily limit', 3, 6],
  ['a dose taken on a Skip', 0, 1],
  ['a dose taken on an empty day', null, 1],
])('%s keeps both amounts', async (_name, planned, taken) => {
  if (planned !== null) await app.enterDose(TODAY, planned);
  await recordTablets(TODAY, taken);
  expect(await app.readDose(TODAY)).toMatchObject({
    outcome: 'taken',
    amount: toStoredAmount(planned),
    takenAmount: toStoredAmount(taken),
  });
});

test('a confirmed dose keeps its time', async () => {
  await app.enterDose(TODAY, 1);
  await confirmDose(app.store, TODAY);
  await app.returnAt('2027-03-04T20:00Z');
  await recordTablets(TODAY, 2);
  expect(await app.readStateText(TODAY)).toBe('Taken at 12:00');
});

test('a second intake just now becomes the last dose taken', async () => {
  await app.enterDose(TODAY, 1);
  await confirmDose(app.store, TODAY);
  await app.returnAt('2027-03-05T00:10Z');
  await saveTakenAmount(app.store, TODAY, app.createQuantity(2), { isJustTaken: true });
  expect(app.state.overview.lastTaken.takenAt).toBe('2027-03-05T00:10:00.000+00:00');
});

test('a past day gets no time and no late flag', async () => {
  await recordTablets('2027-03-01', 2);
  expect(await app.readDose('2027-03-01')).toMatchObject({ takenAt: null, late: false });
});

test('recording the planned amount clears the difference', async () => {
  await app.enterDose(TODAY, 1);
  await recordTablets(TODAY, 2);
  await recordTablets(TODAY, 1);
  expect((await app.readDose(TODAY)).takenAmount).toBeNull();
});

test.each([
  [10, { unit: 'tablet', amount: 10_000, takenAmount: 20_000 }],
  [8, { unit: 'mg', amount: 50_000, takenAmount: 80_000 }],
])('%s mg taken instead of one 5 mg tablet is stored exactly', async (mg, expected) => {
  await app.enterDose(TODAY, 1);
  await saveTakenAmount(app.store, TODAY, { ...app.createQuantity(mg), unit: 'mg' });
  expect(await app.readDose(TODAY)).toMatchObject(expected);
});

test.each([
  [0, 'Skip'],
  [null, 'No dose'],
])('undo returns a day planned as %s to %s', async (planned, expected) => {
  if (planned !== null) await app.enterDose(TODAY, planned);
  await recordTablets(TODAY, 1);
  await undoDose(app.store, TODAY);
  expect(await app.readAmountText(TODAY)).toBe(expected);
});

test.each([
  ['2027-03-05', 1, 'futureDay'],
  [TODAY, 0, 'takenAmountMissing'],
  [TODAY, 8.25, 'amountOverLimit'],
])('on %s, %s tablets are refused as %s', async (day, count, reason) => {
  await expect(recordTablets(day, count)).rejects.toMatchObject({ reason });
});

describe('a doubled dose', () => {
  beforeEach(async () => {
    await app.enterDose(TODAY, 1);
    await recordTablets(TODAY, 2);
  });

  test('is charted and marked at the amount taken', async () => {
    expect((await readTrends(app.store, 1)).bars).toMatchObject([
      { taken: 10, hasDifferentAmount: true },
    ]);
  });

  test('is exported with the amount taken and the amount planned', async () => {
    expect((await createCsvFile(app.store)).text).toMatch(/2027-03-04,2,tablet,.*,Warfarin,5,1,/);
  });
});
