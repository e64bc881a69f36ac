import { deleteDose } from '../../../src/store/plan/doses';
import { tapTodaysDose } from '../../acceptance/steps';
import { createPatient, createPatientWithPlan } from '../../support/patient';
import { app } from '../app';
import { expectSavedAmounts } from '../savedAmounts';

const TODAY = '2027-03-04';

async function addDailySchedule(diary, keyLabel) {
  await app.launch(diary);
  await app.tap('Calendar');
  await app.tap('Add schedule');
  await app.tapRow('Same every day');
  await app.tap(keyLabel);
}

async function copyCurrentPlan(diary) {
  await app.launch(diary);
  await app.tap('Calendar');
  await app.tap('Current plan');
  await app.tap('Change plan');
  await app.tapRow('Start from this plan');
}

async function changeCell(cellLabel, keyLabel) {
  await app.tapRow(cellLabel);
  await app.tap(keyLabel);
}

async function pickDate(fieldLabel, day) {
  await app.tapRow(fieldLabel);
  await app.pick(day);
}

describe('the review of a changed weekday', () => {
  beforeEach(async () => {
    await copyCurrentPlan(await createPatientWithPlan());
    await changeCell('Saturday', 'half a tablet');
    await app.tap('Save');
  });

  test('shows the old week beside the new one once, with both totals', () => {
    app.seeLabel('Saturday: 1 tablet becomes ½ tablet');
    app.seeLabel('Sunday: 1 tablet');
    app.seeLabel('Each week: 35 mg becomes 32.5 mg');
    expect(app.listTexts().filter((text) => text.startsWith('½'))).toHaveLength(1);
  });

  test('offers only to replace', () => {
    app.seeControl('Replace unconfirmed');
    app.dontSeeControl('Keep existing');
  });

  test('goes back to the amounts as they were entered', async () => {
    await app.tap('Back');
    app.seeControl('Saturday: half a tablet');
  });
});

describe('a plan that ends on the eve of a pause', () => {
  beforeEach(async () => {
    const diary = await createPatient();
    await diary.addPause('2027-03-07', '2027-03-10');
    await addDailySchedule(diary, '1 tablet');
    await pickDate('End date', '2027-03-06');
    await app.tap('Save');
  });

  test('is reviewed with a warning that no dose follows', () => {
    app.see(/No dose follows the pause \(7 Mar 2027 – 10 Mar 2027\)\.$/);
  });

  test('is announced on Today', async () => {
    await app.tap('Save');
    await app.tap('Today');
    app.see(/^Your plan ends on Saturday 6 March\./);
  });
});

describe('with one day deleted, one changed and one paused', () => {
  beforeEach(async () => {
    const diary = await createPatientWithPlan();
    await deleteDose(diary.store, '2027-03-05');
    await diary.enterDose('2027-03-06', 0.5);
    await diary.addPause('2027-03-07', '2027-03-07');
    await copyCurrentPlan(diary);
    await changeCell('Every day', '2 tablets');
  });

  test("the preview shows each day's real amount and names the exceptions", () => {
    app.seeLabel('Thu 4 Mar: 2 tablets');
    app.seeLabel('Fri 5 Mar (changed by you): No dose');
    app.seeLabel('Sat 6 Mar (changed by you): half a tablet');
    app.seeLabel('Sun 7 Mar (in a pause): Skip');
    app.seeLabel('Wed 17 Mar: 2 tablets');
  });

  test('the review lists them, with neither answer preselected', async () => {
    await app.tap('Save');
    app.see(/Do they stay as they are\? Fri, 5 Mar 2027: No dose Sat, 6 Mar 2027: ½ tablet$/);
    app.see('The Skip days that you entered stay: 7 Mar 2027.');
    const radios = app.listControls().filter(({ role }) => role === 'radio');
    expect(radios.map(({ checked }) => checked)).toEqual([false, false]);
  });

  test.each([
    ['Yes, keep them', ['No dose', '½ tablet']],
    ['No, use the new plan', ['2 tablets', '2 tablets']],
  ])('"%s" gives them %j', async (answer, amounts) => {
    await app.tap('Save');
    await app.tap(answer);
    await app.tap('Replace unconfirmed');
    await expectSavedAmounts(TODAY, ['2 tablets', ...amounts, 'Skip', '2 tablets']);
  });

  test('replacing without an answer asks for one', async () => {
    await app.tap('Save');
    await app.tap('Replace unconfirmed');
    await expectSavedAmounts(TODAY, ['1 tablet']);
    await app.tap('Yes, keep them');
    await expectSavedAmounts(TODAY, ['2 tablets', 'No dose']);
  });
});

test('an open-ended plan names the later plan and the single dose that it would replace', async () => {
  const diary = await createPatient();
  await diary.savePlan([0.5], { from: '2027-06-01' });
  await diary.enterDose('2027-05-20', 1.5);
  await addDailySchedule(diary, '1 tablet');
  await app.tap('Save');
  app.see('This later plan is removed: From 1 Jun 2027, with no end ½ tablet every day');
  app.see(/Do they stay as they are\? Thu, 20 May 2027: 1½ tablets$/);
  app.see('These days had no plan, and get the new one: 4 Mar 2027 – 31 May 2027');
});

test("moving a future plan's start three days later leaves those days with no dose", async () => {
  const diary = await createPatient();
  await diary.savePlan([1, 2], { from: '2027-03-10' });
  await copyCurrentPlan(diary);
  await pickDate('Start date', '2027-03-13');
  await app.tap('Save');
  app.see('These days are left with no plan: 10 Mar 2027 – 12 Mar 2027');
  await app.tap('Replace unconfirmed');
  await expectSavedAmounts('2027-03-10', [...Array(3).fill('No dose'), '1 tablet', '2 tablets']);
});

test('"Keep existing" says which days it fills and where the plan will not apply', async () => {
  const diary = await createPatient();
  await diary.savePlan([1], { to: '2027-03-20' });
  await addDailySchedule(diary, '2 tablets');
  await pickDate('Start date', '2027-03-11');
  await app.tap('Save');
  app.see('The new plan fills only these days: From 21 Mar 2027, with no end');
  app.see('It will not apply on these days: 11 Mar 2027 – 20 Mar 2027');
  await app.tap('Keep existing');
  await expectSavedAmounts('2027-03-11', [...Array(10).fill('1 tablet'), '2 tablets']);
});

test('"Keep existing" over an open-ended plan with a deleted day says that nothing applies', async () => {
  const diary = await createPatientWithPlan();
  await deleteDose(diary.store, '2027-03-08');
  await addDailySchedule(diary, '1 tablet');
  for (const weekday of ['Monday', 'Wednesday', 'Friday'])
    await changeCell(weekday, 'half a tablet');
  await app.tap('Save');
  app.see(/^None of the new plan will apply/);
  await app.tap('Keep existing');
  app.see(/^The new plan was not applied/);
  app.dontSee('Plan saved');
});

test("the review says that today's taken dose does not change", async () => {
  const diary = await createPatientWithPlan();
  await app.launch(diary);
  await tapTodaysDose(app);
  await addDailySchedule(diary, '2 tablets');
  app.seeLabel('Thu 4 Mar: 1 tablet, Taken');
  await app.tap('Save');
  app.see(/so they do not change: Thu, 4 Mar 2027: 1 tablet$/);
});
