import { tapTodaysDose } from '../../acceptance/steps';
import { createPatientWithPlan } from '../../support/patient';
import { app } from '../app';
import { expectWarning } from '../warnings';

async function launchAndVisit(tabLabels) {
  const diary = await createPatientWithPlan();
  await diary.addInr('2027-03-01', 2.4);
  await app.launch(diary);
  for (const label of tabLabels) await app.tap(label);
}

async function countConfirmationStatements() {
  let statementCount = 0;
  app.device.database.before = () => statementCount++;
  await tapTodaysDose(app);
  return statementCount;
}

test('a save does not re-read the screens that are out of view', async () => {
  await launchAndVisit([]);
  const expectedCount = await countConfirmationStatements();
  await launchAndVisit(['Calendar', 'INR', 'Chart', 'More', 'Today']);
  expect(await countConfirmationStatements()).toBe(expectedCount);
});

test('a screen that comes back into view shows what was saved meanwhile', async () => {
  await launchAndVisit(['Calendar', 'Today']);
  await tapTodaysDose(app);
  await app.tap('Calendar');
  app.seeControl(/^Thursday 4 March.*Taken/);
});

describe('after a failed re-read', () => {
  beforeEach(async () => {
    await launchAndVisit(['Calendar', 'Today']);
    await tapTodaysDose(app);
    app.device.database.before = () => {
      throw new Error('Injected failure');
    };
    await app.tap('Calendar');
    app.device.database.before = () => {};
    expectWarning(/Injected failure/);
  });

  test('the outdated days are not shown', () => {
    app.see('The diary could not be read just now.');
    app.dontSeeControl(/^Thursday 4 March/);
  });

  test('Try again shows the current days', async () => {
    await app.tap('Try again');
    app.seeControl(/^Thursday 4 March.*Taken/);
  });
});
