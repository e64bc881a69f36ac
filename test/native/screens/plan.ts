import { deleteDose } from '../../../src/store/plan/doses';
import { createPatient, createPatientWithPlan } from '../../support/patient';
import { createTabletPlanCsv } from '../../support/transfer';
import { app } from '../app';

async function openCurrentPlan(diary) {
  await app.launch(diary);
  await app.tap('More');
  await app.tap('Current plan');
}

describe('an imported plan of other tablets', () => {
  beforeEach(async () => {
    await app.launch(await createPatient());
    await app.tap('More');
    await app.tap('Import');
    const text = createTabletPlanCsv('2027-03-04');
    await app.tapToPick('Choose a file', { name: 'plan.csv', text });
    await app.tap('Unknown');
    await app.tap('Add these as planned doses');
    await app.tap('Import');
    await app.tap('Current plan');
  });

  test('says why it must be entered again', () => {
    app.see('This was planned for different tablets from the ones you have now.');
  });

  test('shows no daily or weekly count of tablets', () => {
    app.dontSee(/\b(2|14) tablets/);
  });
});

describe('a plan with an edited day, a deleted day and a pause', () => {
  beforeEach(async () => {
    const diary = await createPatientWithPlan();
    await diary.enterDose('2027-03-05', 0.5);
    await deleteDose(diary.store, '2027-03-06');
    await diary.addPause('2027-03-08', '2027-03-09', 'Dentist');
    await diary.enterDose('2027-12-01', 2);
    await openCurrentPlan(diary);
  });

  test('gives each date its real amount', () => {
    app.seeLabel('Fri 5 Mar: half a tablet');
    app.seeLabel('Sat 6 Mar: No dose');
    app.seeLabel('Sun 7 Mar: 1 tablet');
    app.seeLabel('Mon 8 Mar: Skip');
  });

  test('names every exception, however far ahead', () => {
    app.seeLabel(/^Fri,? 5 Mar 2027: ½ tablet$/);
    app.seeLabel(/^Sat,? 6 Mar 2027: No dose$/);
    app.seeLabel('8 Mar 2027 – 9 Mar 2027: Pause (Dentist)');
    app.seeLabel(/^Wed,? 1 Dec 2027: 2 tablets$/);
  });
});

test('a plan that ends on the eve of a pause says that no dose follows', async () => {
  const diary = await createPatient();
  await diary.savePlan([1], { to: '2027-03-09' });
  await diary.addPause('2027-03-10', '2027-03-12');
  await openCurrentPlan(diary);
  app.seeLabel(/^From Sat,? 13 Mar 2027: No dose is planned$/);
});

describe('a plan from the 11th that keeps an existing one until the 20th', () => {
  let diary;
  beforeEach(async () => {
    diary = await createPatient();
    await diary.savePlan([1], { to: '2027-03-20' });
    await diary.savePlan([2], { from: '2027-03-11', existing: 'keep' });
    await openCurrentPlan(diary);
  });

  test('is a later plan from the 21st', () => {
    expect(app.listTexts().join('|')).toContain(
      'Later plan|2 tablets every day|From 21 Mar 2027, with no end',
    );
  });

  test('can be changed, which leaves the current plan', async () => {
    await app.tap('Change the plan that starts on Sun 21 Mar');
    await app.tapRow('Same every day');
    await app.tap('half a tablet');
    await app.tap('Save');
    await app.tap('Replace unconfirmed');
    expect(await diary.readAmountTexts('2027-03-20', 2)).toEqual(['1 tablet', '½ tablet']);
  });

  test('is named when the current plan is stopped', async () => {
    await app.tap('Stop plan');
    await app.pick();
    app.see(/This later plan stays: From 21 Mar 2027, with no end/);
  });

  test('can be stopped, which does not extend the current plan', async () => {
    await app.tap('Stop the plan that starts on Sun 21 Mar');
    await app.pick();
    app.see(/The plan before it still ends on Saturday 20 March\./);
    await app.tap('Stop plan');
    expect(await diary.readAmountTexts('2027-03-20', 2)).toEqual(['1 tablet', 'No dose']);
  });
});

test('Today shows the last day of a stopped plan', async () => {
  await openCurrentPlan(await createPatientWithPlan());
  await app.tap('Stop plan');
  await app.pick('2027-03-06');
  app.see('Stop this plan from Saturday 6 March?');
  await app.tap('Stop plan');
  await app.tap('Back');
  await app.tap('Today');
  app.see('Your plan ends on Friday 5 March.');
});
