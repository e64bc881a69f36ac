import { confirmDose } from '../../src/store/plan/doses';
import {
  previewPause,
  readUpcomingPauses,
  savePause,
  saveResume,
} from '../../src/store/plan/pause';
import { previewSchedule, saveSchedule, stopPlan } from '../../src/store/plan/schedules';
import { createPatientWithPlan } from '../support/patient';

const PAUSE = { from: '2027-03-04', to: '2027-03-06', reason: 'Surgery' };

let app;
beforeEach(async () => {
  app = await createPatientWithPlan();
});

test('a pause turns each of its days into a Skip', async () => {
  await savePause(app.store, PAUSE);
  expect(await app.amountsFrom('2027-03-04', 4)).toEqual(['Skip', 'Skip', 'Skip', '1 tablet']);
});

test("the reason is appended to a day's note", async () => {
  await app.enter('2027-03-05', null, { note: 'Cold' });
  await savePause(app.store, PAUSE);
  expect((await app.dose('2027-03-05')).note).toBe('Cold; Surgery');
});

test('a pause leaves a taken dose unchanged', async () => {
  await confirmDose(app.store, '2027-03-04');
  const expected = await app.dose('2027-03-04');
  await savePause(app.store, PAUSE);
  expect(await app.dose('2027-03-04')).toEqual(expected);
});

test('the preview of a distant pause shows the doses planned after it', async () => {
  const { daysAfter } = await previewPause(app.store, { from: '2027-12-01', to: '2027-12-05' });
  expect(daysAfter[0]).toMatchObject({ day: '2027-12-06', dose: { amount: 10_000 } });
});

test.each([
  ['2027-03-03', 'endBeforeStart'],
  ['2028-03-04', 'pauseTooLong'],
])('a pause from 4 March 2027 to %s is refused as %s', async (to, reason) => {
  await expect(savePause(app.store, { ...PAUSE, to })).rejects.toMatchObject({ reason });
});

test('removing a pause gives its remaining days the amounts of the current plan', async () => {
  await savePause(app.store, PAUSE);
  await app.plan([2]);
  await app.returnAt('2027-03-05T12:00Z');
  const [span] = await readUpcomingPauses(app.store);
  await saveResume(app.store, span);
  expect(await app.amountsFrom('2027-03-04', 3)).toEqual(['Skip', '2 tablets', '2 tablets']);
});

test('removing a pause does not revive a stopped plan', async () => {
  await savePause(app.store, PAUSE);
  await stopPlan(app.store, app.state.overview.schedules[0].id, '2027-03-05');
  await saveResume(app.store, PAUSE);
  expect(await app.amountsFrom('2027-03-04', 3)).toEqual(['1 tablet', 'No dose', 'No dose']);
});

test('"none today, then this plan" skips today and no later turn of the cycle', async () => {
  await saveSchedule(
    app.store,
    { ...app.draft([2, 0.5]), skipsFirstDay: true },
    { existing: 'replace' },
  );
  expect(await app.amountsFrom('2027-03-04', 3)).toEqual(['Skip', '½ tablet', '2 tablets']);
});

test('"none today" appears in the review even if the plan is otherwise the same', async () => {
  const { differences } = await previewSchedule(
    app.store,
    { ...app.draft([1]), skipsFirstDay: true },
    'replace',
  );
  expect(differences).toMatchObject([{ old: { date: '2027-03-04' }, next: { amount: 0 } }]);
});
