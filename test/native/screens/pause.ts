import { confirmDose } from '../../../src/store/intake/intakes';
import { deleteDose } from '../../../src/store/plan/doses';
import { createPatient, createPatientWithPlan } from '../../support/patient';
import { app } from '../app';

const SURGERY_ROW = '10 Mar 2027 – 12 Mar 2027: Surgery';

let diary;
beforeEach(async () => {
  diary = await createPatientWithPlan();
});

async function openPauses() {
  await app.launch(diary);
  await app.tap('More');
  await app.tap('Pause');
}

async function pickDay(label, day) {
  await app.tapRow(label);
  await app.pick(day);
}

const listChanges = () => app.listTexts().filter((text) => text.includes('→'));

test('a new pause previews the doses that it skips', async () => {
  await openPauses();
  await pickDay('First day', '2027-03-10');
  app.seeLabel('Wed 10 Mar: 1 tablet becomes Skip');
});

test('a new pause says that a taken dose stays', async () => {
  await confirmDose(diary.store, '2027-03-04');
  await openPauses();
  await pickDay('First day', '2027-03-04');
  app.seeLabel('Thu 4 Mar: 1 tablet, Taken');
  expect(listChanges()).toEqual([]);
});

test('a new pause says so when no dose follows it', async () => {
  await diary.stopPlan('2027-03-10');
  await openPauses();
  await pickDay('First day', '2027-03-10');
  app.see('No dose is planned for the day after the pause: Thursday 11 March.');
});

test('a run of Skips is listed and can be removed', async () => {
  await diary.enterDose('2027-03-10', 0);
  await diary.enterDose('2027-03-11', 0);
  await openPauses();
  await app.tapRow('10 Mar 2027 – 11 Mar 2027');
  await app.tap('Remove this pause');
  expect(await diary.readAmountTexts('2027-03-10', 2)).toEqual(['1 tablet', '1 tablet']);
});

describe('a pause from 10 to 12 March', () => {
  beforeEach(() => diary.addPause('2027-03-10', '2027-03-12', 'Surgery'));

  test('can be moved, with a preview of only the days that change', async () => {
    await openPauses();
    await app.tap(SURGERY_ROW);
    await pickDay('Last day', '2027-03-13');
    await pickDay('First day', '2027-03-11');
    expect(listChanges()).toEqual(['Skip → 1 tablet', '1 tablet → Skip']);
    await app.tap('Save');
    app.seeControl('11 Mar 2027 – 13 Mar 2027: Surgery');
    app.dontSeeControl(SURGERY_ROW);
  });

  test('is offered in place of a new pause that overlaps it', async () => {
    await openPauses();
    await app.tap('Add pause');
    await pickDay('First day', '2027-03-11');
    app.dontSeeControl('Save');
    await app.tapRow('Open the pause');
    expect(app.getFieldValue('Reason (optional)')).toBe('Surgery');
  });

  test('is named on Today, and can be ended early from there', async () => {
    await diary.returnAt('2027-03-11T12:00Z');
    await app.launch(diary);
    await app.tap('Pause (Surgery): Last day: Friday 12 March');
    await app.tap('End the pause early');
    await app.pick('2027-03-12');
    expect(listChanges()).toEqual(['Skip → 1 tablet']);
    await app.tap('Save');
    expect(await diary.readAmountTexts('2027-03-10', 3)).toEqual(['Skip', 'Skip', '1 tablet']);
  });

  test.each([
    ['Yes, taken', 'Taken'],
    ['Leave unconfirmed', 'Missed'],
    ['Cancel', 'Skip'],
  ])(
    'that is removed after it has passed asks, and "%s" leaves its days %s',
    async (answer, expected) => {
      await diary.returnAt('2027-04-01T12:00Z');
      await openPauses();
      await app.tap(SURGERY_ROW);
      await app.tap('Remove this pause');
      await app.tap('Remove this pause');
      app.see('Were these 3 doses taken?');
      await app.tap(answer);
      expect(await diary.readStateText('2027-03-11')).toBe(expected);
    },
  );

  test('that is ended from yesterday asks about yesterday only', async () => {
    await diary.returnAt('2027-03-12T12:00Z');
    await openPauses();
    await app.tap(SURGERY_ROW);
    await app.tap('End the pause early');
    await app.pick('2027-03-11');
    await app.tap('Save');
    await app.tap('Yes, taken');
    const states = await Promise.all(
      ['2027-03-10', '2027-03-11', '2027-03-12'].map(diary.readStateText),
    );
    expect(states).toEqual(['Skip', 'Taken', 'Planned']);
  });

  test('stays if the patient goes back from its removal', async () => {
    await openPauses();
    await app.tap(SURGERY_ROW);
    await app.tap('Remove this pause');
    await app.tap('Back');
    await app.tap('Back');
    app.seeControl(SURGERY_ROW);
  });

  test('takes the place of the amount in the dose editor', async () => {
    await app.launch(diary);
    await app.tap('Calendar');
    await app.tap(/^Thursday 11 March/);
    app.see('Pause (Surgery): 10 Mar 2027 – 12 Mar 2027');
    app.dontSeeControl('Increase: Amount');
    await app.tap('Open the pause');
    app.seeControl('End the pause early');
  });
});

test('removing a pause restores a deleted day and an edited one, and leaves the Skip before it', async () => {
  await diary.enterDose('2027-03-09', 0);
  await deleteDose(diary.store, '2027-03-10');
  await diary.enterDose('2027-03-11', 0.5);
  await diary.addPause('2027-03-10', '2027-03-12', 'Surgery');
  await openPauses();
  await app.tap(SURGERY_ROW);
  await app.tap('Remove this pause');
  expect(listChanges()).toEqual(['Skip → No dose', 'Skip → ½ tablet', 'Skip → 1 tablet']);
  await app.tap('Remove this pause');
  expect(await diary.readAmountTexts('2027-03-09', 4)).toEqual([
    'Skip',
    'No dose',
    '½ tablet',
    '1 tablet',
  ]);
});

test.each([
  ['2027-03-07', 'ends'],
  ['2027-03-12', 'ended'],
])(
  'on %s, Today says that no dose follows a plan that %s on the eve of a pause',
  async (today, verb) => {
    diary = await createPatient();
    await diary.savePlan([1], { to: '2027-03-09' });
    await diary.addPause('2027-03-10', '2027-03-12');
    await diary.returnAt(`${today}T12:00Z`);
    await app.launch(diary);
    app.see(
      `Your plan ${verb} on Tuesday 9 March. No dose is planned for the day after the pause.`,
    );
  },
);
