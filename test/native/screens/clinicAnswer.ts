import { setNextCheck } from '../../../src/store/inr/readings';
import { tapTodaysDose } from '../../acceptance/steps';
import { createPatient, createPatientWithPlan } from '../../support/patient';
import { addStrength } from '../../support/supply';
import { app } from '../app';
import { expectSavedAmounts } from '../savedAmounts';

const NOTICE = 'Clinic’s answer not entered';

async function typeInr(diary) {
  await app.launch(diary);
  await app.tap('Add INR');
  await app.type('INR value', '4.6');
}

async function saveInr(diary) {
  await typeInr(diary);
  await app.tap('Save');
}

test.each([
  ['"I haven’t heard yet"', () => app.tap('I haven’t heard yet')],
  ['going back', () => app.tap('Back')],
  ['closing the app', () => app.restart()],
])('after %s, Today says that the answer is not entered', async (_name, leaveVisit) => {
  await saveInr(await createPatientWithPlan());
  await leaveVisit();
  app.see(NOTICE);
});

test('a reminder that opens the dose over the unanswered visit says that the answer is not entered', async () => {
  await saveInr(await createPatientWithPlan());
  await app.setClock('2027-03-04T18:01Z');
  await app.respondToNotification('open');
  app.seeControl('Mark as taken');
  app.see(NOTICE);
});

describe('while the answer is awaited', () => {
  beforeEach(async () => {
    const diary = await createPatientWithPlan({ settings: { clinicPhone: '02079460000' } });
    await diary.addInr('2027-03-04', 4.6);
    await app.launch(diary);
  });

  test('the dose is confirmed with one tap, and the notice stays', async () => {
    await tapTodaysDose(app);
    app.see(/^Taken at 12:00/);
    app.see(NOTICE);
  });

  test('"Same" ends the wait and asks for the next check', async () => {
    await app.tap('Same');
    await app.tap('1 week');
    app.see('Thu 11 Mar · In 7 days');
    app.dontSee(NOTICE);
  });

  test('"Changed" ends the wait only once a plan is saved', async () => {
    await app.tap('Changed');
    await app.tap('Back');
    await app.tap('Changed');
    await app.tapRow('Same every day');
    await app.tap('half a tablet');
    await app.tap('Save');
    await app.tap('Replace unconfirmed');
    await app.tap('1 week');
    app.seeControl(/^Warfarin, half a tablet/);
    app.dontSee(NOTICE);
  });

  test('"Call" dials the clinic', async () => {
    await app.tap('Call');
    expect(app.device.dialledNumbers).toEqual(['02079460000']);
  });

  test('the notice can be dismissed', async () => {
    await app.tap('Dismiss this notice');
    app.dontSee(NOTICE);
  });
});

test("the visit shows the plan with each exception's real amount", async () => {
  const diary = await createPatientWithPlan();
  await diary.enterDose('2027-03-06', 0.5);
  await diary.addPause('2027-03-08', '2027-03-09', 'Surgery');
  await saveInr(diary);
  app.see('1 tablet every day');
  app.see(/Sat, 6 Mar 2027/);
  app.see(/½ tablet/);
  app.see(/Pause \(Surgery\)/);
});

describe('"Same as before"', () => {
  test('on the eve of a reduced plan changes no schedule', async () => {
    const diary = await createPatientWithPlan();
    await diary.savePlan([0.5], { from: '2027-03-05' });
    const { schedules } = await diary.readDiary();
    await saveInr(diary);
    await app.tap('Same as before');
    await app.tap('4 weeks');
    app.see('Thu 1 Apr · In 28 days');
    expect((await app.readDiary()).schedules).toEqual(schedules);
  });

  test.each([
    ['Continue it until Thu 11 Mar', '1 tablet'],
    ['Leave it as it is', 'No dose'],
  ])('with a plan that ends before the check takes 5 taps with "%s"', async (answer, amount) => {
    const diary = await createPatient();
    await diary.savePlan([1], { to: '2027-03-09' });
    await saveInr(diary);
    await app.tap('Same as before');
    await app.tap('1 week');
    app.see('Your plan ends on Tuesday 9 March.');
    await app.tap(answer);
    expect(app.tapCount).toBe(5);
    await expectSavedAmounts('2027-03-09', ['1 tablet', amount, amount, 'No dose']);
  });
});

describe('with a check on Monday 8 March', () => {
  let diary;
  beforeEach(async () => {
    diary = await createPatientWithPlan();
    await setNextCheck(diary.store, '2027-03-08');
  });

  test.each([
    ['Yes, that check is done', 'Not set'],
    ['No, keep that check', 'Mon 8 Mar · In 4 days'],
  ])('"%s" for a result on the 4th leaves the next check at: %s', async (answer, expected) => {
    await saveInr(diary);
    app.see('Was this your check for Monday 8 March?');
    await app.tap(answer);
    await app.tap('I haven’t heard yet');
    app.seeControl(`Next check: ${expected}`);
  });

  test.each([
    ['Keep Mon 8 Mar', 'Mon 8 Mar · In 4 days'],
    ['Change to Mon 15 Mar', 'Mon 15 Mar · In 11 days'],
  ])('a back-dated result\'s next check asks, and "%s" is applied', async (answer, expected) => {
    await typeInr(diary);
    await app.tapRow('Date');
    await app.pick('2027-02-15');
    await app.tap('4 weeks');
    await app.tap('Save');
    await app.tap(answer);
    app.see(expected);
  });

  describe('given a time and a place', () => {
    beforeEach(async () => {
      await app.launch(diary);
      await app.tapRow('Next check');
      await app.tapRow('Time (optional)');
      await app.pick('08:15');
      await app.type('Place (optional)', 'Elm Road');
      await app.tap('Save');
    });

    test.each(['Today', 'Calendar'])('%s shows them', async (tab) => {
      await app.tap(tab);
      app.see('Mon 8 Mar, 08:15, Elm Road · In 4 days');
    });

    test.each(['Report for the clinic', 'Large-print dose sheet'])(
      '"%s" prints them',
      async (title) => {
        await app.tap('More');
        await app.tap(title);
        await app.tap('Generate PDF');
        expect(await app.tapToReceive('Share or print')).toMatch(/8 Mar 2027, 08:15,? Elm Road/);
      },
    );
  });
});

test('Calendar leads to the pauses', async () => {
  await app.launch(await createPatientWithPlan());
  await app.tap('Calendar');
  await app.tap('Pause');
  app.seeControl('First day: Not set');
});

test('an unchanged visit with an early result and a plan that ends takes 6 taps', async () => {
  const diary = await createPatient();
  await diary.savePlan([1], { to: '2027-03-08' });
  await setNextCheck(diary.store, '2027-03-08');
  await saveInr(diary);
  for (const label of ['Yes, that check is done', 'Same as before', '1 week']) await app.tap(label);
  await app.tap('Continue it until Thu 11 Mar');
  expect(app.tapCount).toBe(6);
  await expectSavedAmounts('2027-03-11', ['1 tablet', 'No dose']);
});

describe('a plan in mg from before the strengths were listed', () => {
  beforeEach(async () => {
    const diary = await createPatient({ unit: 'mg', strength: null });
    await diary.savePlan([7.5], { to: '2027-03-08' });
    await addStrength(diary, 1);
    await addStrength(diary, 3);
    await saveInr(diary);
  });

  test('can be continued', async () => {
    await app.tap('Same as before');
    await app.tap('1 week');
    await app.tap('Continue it until Thu 11 Mar');
    await expectSavedAmounts('2027-03-11', ['7.5 mg', 'No dose']);
  });

  test('can be the start of the next plan', async () => {
    await app.tap('The plan has changed');
    await app.tapRow('Start from this plan');
    app.seeControl('Every day: 7.5 milligrams');
  });

  test('has its amount among the keys', async () => {
    await app.tap('The plan has changed');
    await app.tapRow('Same every day');
    app.seeControl('7.5 milligrams');
  });
});
