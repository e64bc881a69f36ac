import { createPatient, createPatientWithPlan, openApp } from '../../support/patient';
import {
  countStock,
  createPatientWithCombinations,
  createPatientWithStrengths,
  fillPillBox,
  refillStock,
} from '../../support/supply';
import { createBackupText, restoreText } from '../../support/transfer';
import { app } from '../app';

async function openSupply() {
  await app.tap('More');
  await app.tap('Supply and pill box');
}

async function openMedicineForm() {
  await app.tap('More');
  await app.tapRow('Drug and tablets');
}

async function returnToToday() {
  await app.tap('Back');
  await app.tap('Today');
}

async function addStrength(strengthText, colour) {
  await app.tap('Add a strength');
  await app.type('Strength in mg', strengthText);
  await app.tap(colour);
  await app.tap('Save');
}

async function addWholeTablet(strengthText) {
  await app.tap(`Increase: ${strengthText} tablets`);
  await app.tap(`Increase: ${strengthText} tablets`);
}

async function countTablets(rowLabel, countText) {
  await app.tapRow(rowLabel);
  await app.type('Tablets that I have', countText);
  await app.tap('Before today’s dose');
  await app.tap('Save');
}

/** Restores a backup of the diary on a new phone, and starts the app there. */
async function moveToNewPhone() {
  const { epochMs } = app.device.time;
  const text = await createBackupText(await openApp({ device: app.device }));
  const newPhone = await openApp({ now: new Date(epochMs).toISOString() });
  await restoreText(newPhone, text);
  await app.launch(newPhone);
}

test('four strengths and two combinations are shown on Today, also on a new phone', async () => {
  const diary = await createPatient({ unit: 'mg', strength: null });
  await diary.savePlan([4, 3.5, 4, 3.5, 3.5, 4, 3.5]);
  await app.launch(diary);
  await openMedicineForm();
  await addStrength('0.5', 'White');
  await addStrength('1', 'Brown');
  await addStrength('3', 'Blue');
  await addStrength('5', 'Pink');
  await app.tap('Back');
  await app.tap('Supply and pill box');
  for (const [amount, secondStrength] of [
    ['4 mg', '1 mg'],
    ['3.5 mg', '0.5 mg'],
  ]) {
    await app.tapRow(amount);
    await addWholeTablet('3 mg');
    await addWholeTablet(secondStrength);
    await app.tap('Save');
  }
  await returnToToday();
  app.see('1 × 3 mg + 1 × 1 mg');
  await moveToNewPhone();
  await app.setClock('2027-03-05T12:00Z');
  app.see('1 × 3 mg + 1 × 0.5 mg');
});

test('Marcumar in quarters needs no combinations, also on a new phone', async () => {
  const diary = await createPatient({ drug: 'Marcumar', strength: 3 });
  await diary.savePlan([0.75, 0.5, 0.25]);
  await app.launch(diary);
  await openSupply();
  app.dontSee('Which tablets you take');
  await countTablets('3 mg tablets', '10,25');
  await moveToNewPhone();
  await openSupply();
  // Six cycles use 9 tablets by 21 March, and the next two days use the other 1¼.
  app.seeControl('3 mg tablets: 10¼ tablets left. Lasts until 23 March');
  await app.tap('Fill a pill box');
  app.see('3¾ × 3 mg');
  app.seeLabel('Saturday 6 March, a quarter of a tablet');
});

test('28 tablets run down through a doubled dose, an undo, a pause and a refill', async () => {
  await app.launch(await createPatientWithPlan({ strength: null }));
  await openSupply();
  await countTablets('Tablets', '28');
  await returnToToday();

  await app.tap(/^Warfarin, 1 tablet/);
  await app.advanceTime(5000);
  await app.tap(/^Warfarin, 1 tablet/);
  await app.tap(/different amount/i);
  await app.tap(/Other amount/);
  await app.type('Number of tablets', '2');
  await app.tap('OK');
  await app.tap('Save');
  await app.tap(/just now/i);

  await app.setClock('2027-03-05T12:00Z');
  await app.tap(/^Warfarin, 1 tablet/);
  await app.advanceTime(5000);
  await app.tap(/^Warfarin, 1 tablet/);
  await app.tap('Undo');
  await app.tap('Undo');

  await app.tap('More');
  await app.tap('Pause');
  await app.tapRow('First day');
  await app.pick('2027-03-10');
  await app.tapRow('Last day');
  await app.pick('2027-03-12');
  await app.tap('Save');

  // After 2 on 4 March, 5 cover 5 to 9 March, and the other 21 cover 13 March to 2 April.
  await app.tap('Today');
  await app.setClock('2027-03-19T12:00Z');
  await app.tap('Running low: Tablets: Lasts until 2 April');
  await app.tap('I got more');
  await app.type('Tablets that I got', '28');
  await app.tap('Save');
  await moveToNewPhone();
  await openSupply();
  app.seeControl('Tablets: 43 tablets left. Lasts until 30 April');
});

test('a patient who has listed no strengths sees nothing about tablets on Today', async () => {
  await app.launch(await createPatientWithPlan({ unit: 'mg', strength: 1 }));
  app.dontSee(/tablets|pill box|×/i);
});

test('a screen reader hears each tablet with its strength', async () => {
  await app.launch(await createPatientWithCombinations());
  app.seeControl(
    /^Warfarin, 4 milligrams, 1 tablet of 3 milligrams plus 1 tablet of 1 milligram, Planned/,
  );
});

test('with large text, "Taken" comes before the tablets', async () => {
  await app.launch(await createPatientWithCombinations(), { textScale: 2, width: 320 });
  await app.tap(/^Warfarin, 4 milligrams/);
  expect(app.listTexts().join()).toMatch(/Taken at 12:00.*1 × 3 mg/);
});

test('tablets that do not add up are not saved', async () => {
  await app.launch(await createPatientWithStrengths());
  await app.tap('Add tablets for 4 mg');
  await addWholeTablet('5 mg');
  await app.tap('Save');
  app.see(/^These tablets do not add up to the dose/);
  expect((await app.readDiary()).combinations).toEqual([]);
});

describe('a second strength, for a patient who counts in tablets,', () => {
  beforeEach(async () => {
    await app.launch(await createPatientWithPlan());
    await openMedicineForm();
    await addStrength('1', 'Brown');
  });

  test('moves to mg after a question', async () => {
    await app.tap('Use milligrams');
    await returnToToday();
    app.seeControl(/^Warfarin, 5 milligrams, Planned/);
  });

  test('is not saved if the question is cancelled', async () => {
    await app.tap('Cancel');
    expect((await app.readDiary()).profile).toMatchObject({ unit: 'tablet', strengths: [] });
  });
});

test('removing a strength names the combinations that go with it', async () => {
  await app.launch(await createPatientWithCombinations());
  await openMedicineForm();
  await app.tapRow('1 mg tablets');
  await app.tap('Remove this strength');
  app.see(/These combinations are removed: 4 mg: 1 × 3 mg \+ 1 × 1 mg$/);
});

test('changing the drug names the combinations that go with it', async () => {
  await app.launch(await createPatientWithCombinations());
  await openMedicineForm();
  await app.tapRow('Drug');
  await app.tapRow('Acenocoumarol');
  await app.tap('Save');
  await app.tap('I have new tablets');
  app.see(/These combinations are removed: 3\.5 mg: .* 4 mg: /);
});

test.each([
  ['2027-03-16', false],
  ['2027-03-17', true],
])(
  'for tablets that last until 31 March, the row on Today on %s is shown: %s',
  async (day, expected) => {
    const diary = await createPatientWithPlan();
    await countStock(diary, 5, 28);
    await diary.returnAt(`${day}T12:00Z`);
    await app.launch(diary);
    expect(app.listTexts().includes('Running low: 5 mg tablets')).toBe(expected);
  },
);

test('Today says when a new amount stops the count, and leads to its tablets', async () => {
  const diary = await createPatientWithCombinations();
  await countStock(diary, 3, 28);
  await diary.enterDose('2027-03-08', 6);
  await app.launch(diary);
  await app.tap(/no tablets are entered for the dose of 8 March$/);
  app.seeControl('Add tablets for 6 mg');
});

test('a refill that was entered by mistake can be deleted', async () => {
  const diary = await createPatientWithPlan();
  await countStock(diary, 5, 28);
  await refillStock(diary, 5, 100);
  await app.launch(diary);
  await openSupply();
  await app.tapRow('5 mg tablets');
  await app.tapRow('Added: 100 tablets');
  await app.tap('Delete');
  app.see('28 tablets left');
});

test('a pill box of 14 days from a chosen day has the total of each strength', async () => {
  const diary = await createPatientWithCombinations();
  await diary.addPause('2027-03-20', '2027-03-25');
  await app.launch(diary);
  await openSupply();
  await app.tap('Fill a pill box');
  await app.tapRow('First day');
  await app.pick('2027-03-08');
  await app.tap('14 days');
  expect(app.listTexts()).toEqual(expect.arrayContaining(['12 × 3 mg', '5 × 1 mg', '7 × 0.5 mg']));
});

test('marking a pill box as filled names its last day', async () => {
  await app.launch(await createPatientWithCombinations());
  await openSupply();
  await app.tap('Fill a pill box');
  await app.tap('Mark as filled');
  app.see('Filled until Wednesday 10 March');
});

describe('a pause within a filled pill box', () => {
  beforeEach(async () => {
    const diary = await createPatientWithCombinations();
    await fillPillBox(diary);
    await diary.addPause('2027-03-06', '2027-03-07');
    await app.launch(diary);
  });

  test('is named on Today with its days', () => {
    app.see('Your pill box no longer matches your plan: Sat 6 Mar – Sun 7 Mar');
  });

  test('shows what to take out', async () => {
    await app.tap('Check the pill box');
    app.seeLabel('Saturday 6 March, Leave empty, In the box: 1 × 3 mg + 1 × 1 mg');
  });

  test('is no longer named once the box is corrected', async () => {
    await app.tap('Check the pill box');
    await app.tap('I have corrected the box');
    app.dontSee(/no longer matches/);
  });
});
