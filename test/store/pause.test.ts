import { confirmDose } from '../../src/store/intake/intakes';
import { previewPause, readPauses, savePause } from '../../src/store/plan/pause';
import { createPatientWithPlan } from '../support/patient';

const PAUSE = { id: null, from: '2027-03-04', to: '2027-03-06', reason: 'Surgery' };

let app;
beforeEach(async () => {
  app = await createPatientWithPlan();
});

test('a pause turns each of its days into a Skip', async () => {
  await savePause(app.store, PAUSE);
  expect(await app.readAmountTexts('2027-03-04', 4)).toEqual(['Skip', 'Skip', 'Skip', '1 tablet']);
});

test("a pause leaves a day's note unchanged", async () => {
  await app.enterDose('2027-03-05', null, { note: 'Cold' });
  await savePause(app.store, PAUSE);
  expect((await app.readDose('2027-03-05')).note).toBe('Cold');
});

test('a pause leaves a taken dose unchanged', async () => {
  await confirmDose(app.store, '2027-03-04');
  const expected = await app.readDose('2027-03-04');
  await savePause(app.store, PAUSE);
  expect(await app.readDose('2027-03-04')).toEqual(expected);
});

test('the preview of a distant pause shows the doses planned after it', async () => {
  const { daysAfter } = await previewPause(app.store, {
    id: null,
    from: '2027-12-01',
    to: '2027-12-05',
  });
  expect(daysAfter[0]).toMatchObject({ day: '2027-12-06', next: { amount: 10_000 } });
});

test.each([
  ['2027-03-03', 'endBeforeStart'],
  ['2028-03-04', 'pauseTooLong'],
])('a pause from 4 March 2027 to %s is refused as %s', async (to, reason) => {
  await expect(savePause(app.store, { ...PAUSE, to })).rejects.toMatchObject({ reason });
});

test('removing a pause gives its days the amounts of the current plan', async () => {
  await savePause(app.store, PAUSE);
  await app.savePlan([2]);
  await app.removePause(PAUSE.from);
  expect(await app.readAmountTexts('2027-03-04', 2)).toEqual(['2 tablets', '2 tablets']);
});

test('shortening a pause gives the freed days their doses', async () => {
  await savePause(app.store, PAUSE);
  const [pause] = await readPauses(app.store);
  await savePause(app.store, { ...pause, to: '2027-03-04' });
  expect(await app.readAmountTexts('2027-03-04', 2)).toEqual(['Skip', '1 tablet']);
});

test('removing a pause does not revive a stopped plan', async () => {
  await savePause(app.store, PAUSE);
  await app.stopPlan('2027-03-05');
  await app.removePause(PAUSE.from);
  expect(await app.readAmountTexts('2027-03-04', 3)).toEqual(['1 tablet', 'No dose', 'No dose']);
});

test('an amount for a paused day is refused, because it would not apply', async () => {
  await savePause(app.store, PAUSE);
  await expect(app.enterDose('2027-03-05', 1)).rejects.toMatchObject({ reason: 'dayPaused' });
});
