import { getEditableAmount, showDose } from '../../src/diary/amounts/shownAmount';
import { confirmDose } from '../../src/store/intake/intakes';
import { saveSchedule } from '../../src/store/plan/schedules';
import {
  changeSettings,
  previewMedicineSwitch,
  saveMedicineCorrection,
  saveMedicineSwitch,
} from '../../src/store/profile';
import { createExpectedError, createPatient, toStoredAmount } from '../support/patient';

const createTabletQuantity = (strength, drug = 'Warfarin') => ({
  drug,
  unit: 'tablet',
  strength: toStoredAmount(strength),
});

describe('a change of unit', () => {
  test('reads converted exactly, also after a note is edited, and converts back', async () => {
    const app = await createPatient({ strength: 3 });
    await app.enterDose('2027-03-04', 0.75);
    await changeSettings(app.store, { unit: 'mg' });
    await app.enterDose('2027-03-04', null, { note: 'With food' });
    expect(await app.readAmountText('2027-03-04')).toBe('2.25 mg');
    expect(
      getEditableAmount(await app.readDose('2027-03-04'), app.state.profile, '2027-03-04'),
    ).toMatchObject({
      amount: toStoredAmount(2.25),
      medicine: { unit: 'mg' },
    });
    await changeSettings(app.store, { unit: 'tablet' });
    expect(await app.readAmountText('2027-03-04')).toBe('¾ tablet');
  });

  test('leaves in mg what is no fraction of a tablet', async () => {
    const app = await createPatient({ unit: 'mg' });
    await app.savePlan([8, 7.5]);
    await changeSettings(app.store, { unit: 'tablet' });
    expect(await app.readAmountTexts('2027-03-04', 2)).toEqual(['8 mg', '1½ tablets']);
  });

  test('keeps the unit of history when no strength is known', async () => {
    const app = await createPatient({ strength: null });
    await app.enterDose('2027-03-01', 1.5);
    await changeSettings(app.store, { unit: 'mg' });
    expect(await app.readAmountText('2027-03-01')).toBe('1½ tablets');
  });
});

describe('a first strength', () => {
  test.each([
    ['holds for earlier doses', saveMedicineCorrection, toStoredAmount(5), '1 tablet'],
    ['is for new tablets', saveMedicineSwitch, null, 'No dose'],
  ])('that %s', async (_name, save, pastStrength, tomorrow) => {
    const app = await createPatient({ strength: null });
    await app.savePlan([1], { from: '2027-03-01' });
    await save(app.store, createTabletQuantity(5));
    expect((await app.readDose('2027-03-01')).strength).toBe(pastStrength);
    expect(await app.readAmountText('2027-03-05')).toBe(tomorrow);
  });
});

describe('new tablets', () => {
  test('never show a coming mg dose in the former tablets, before or after it is taken', async () => {
    const app = await createPatient({ unit: 'mg', strength: 1 });
    await app.savePlan([4]);
    await saveMedicineSwitch(app.store, createTabletQuantity(5));
    await confirmDose(app.store, '2027-03-04');
    for (const day of ['2027-03-04', '2027-03-05', '2028-03-05'])
      expect(await app.readAmountText(day)).toBe('4 mg');
  });

  test('remove the coming tablet doses, single ones too, and keep history, Skips and notes', async () => {
    const app = await createPatient();
    await app.savePlan([1], { from: '2027-03-03', to: '2027-03-06', pastTaken: true });
    await app.enterDose('2027-03-05', 0);
    await app.enterDose('2027-08-01', 2, { note: 'Dentist' });
    expect(await previewMedicineSwitch(app.store, createTabletQuantity(2))).toMatchObject({
      obsoleteSchedules: [{ startDate: '2027-03-04', endDate: '2027-03-06' }],
      obsoleteOverrides: [{ date: '2027-08-01' }],
    });

    await saveMedicineSwitch(app.store, createTabletQuantity(2));
    expect(await app.readAmountTexts('2027-03-03', 4)).toEqual([
      '5 mg',
      'No dose',
      'Skip',
      'No dose',
    ]);
    expect(await app.readDose('2027-08-01')).toMatchObject({ amount: null, note: 'Dentist' });
  });

  test('of another drug remove the coming mg doses too, and the plan does not grow back', async () => {
    const app = await createPatient({ unit: 'mg' });
    await app.savePlan([5], { from: '2027-03-03' });
    await saveMedicineSwitch(app.store, createTabletQuantity(3, 'Marcumar'));
    await app.returnAt('2027-12-01T12:00Z');
    expect(await app.listDoses()).toMatchObject([{ date: '2027-03-03', drug: 'Warfarin' }]);
  });

  test.each([
    [5, createTabletQuantity(2), '10 mg'],
    [null, createTabletQuantity(2), 'Enter again'],
    [5, createTabletQuantity(3, 'Marcumar'), 'Enter again'],
  ])(
    'hide the tablet count of a former dose when the date goes back (strength %s)',
    async (strength, next, shown) => {
      const app = await createPatient({ strength });
      await app.enterDose('2027-03-04', 2);
      await app.returnAt('2027-03-05T12:00Z');
      await saveMedicineSwitch(app.store, next);
      await app.returnAt('2027-03-04T12:00Z');
      expect(await app.readAmountText('2027-03-04')).toBe(shown);
      expect(
        showDose(await app.readDose('2027-03-04'), next, '2027-03-04').formerTablets,
      ).toBeNull();
    },
  );

  test('refuse a plan that was drafted for the former ones', async () => {
    const app = await createPatient();
    const draft = app.createDraft([1]);
    await saveMedicineSwitch(app.store, createTabletQuantity(2));
    await expect(saveSchedule(app.store, draft, { existing: 'replace' })).rejects.toMatchObject(
      createExpectedError('medicineChanged'),
    );
  });

  test('"I entered it wrong" corrects history and the plan, and no amount', async () => {
    const app = await createPatient();
    await app.savePlan([1], { from: '2027-03-01', pastTaken: true });
    await saveMedicineCorrection(app.store, createTabletQuantity(2));
    for (const day of ['2027-03-01', '2028-01-01']) {
      expect(await app.readDose(day)).toMatchObject({
        amount: toStoredAmount(1),
        strength: toStoredAmount(2),
      });
    }
  });
});

describe('limits', () => {
  test('six tablets are refused, for one day or in a plan', async () => {
    const app = await createPatient({ strength: 1 });
    await expect(app.enterDose('2027-03-04', 6)).rejects.toMatchObject(
      createExpectedError('amountOverLimit'),
    );
    await expect(app.savePlan([1, 6])).rejects.toMatchObject(
      createExpectedError('amountOverLimit'),
    );
  });

  test('six tablets are accepted once the highest daily dose is raised', async () => {
    const app = await createPatient({ strength: 1 });
    await changeSettings(app.store, { highestTablets: toStoredAmount(6) });
    await app.enterDose('2027-03-04', 6);
    expect(await app.readAmountText('2027-03-04')).toBe('6 tablets');
  });

  test('a raised highest daily dose does not apply to new tablets', async () => {
    const app = await createPatient({ strength: 1 });
    await changeSettings(app.store, { highestTablets: toStoredAmount(6) });
    await saveMedicineSwitch(app.store, createTabletQuantity(5));
    await expect(app.enterDose('2027-03-04', 6)).rejects.toMatchObject(
      createExpectedError('amountOverLimit'),
    );
  });

  test.each([
    [{ highestTablets: toStoredAmount(2) }, 'mg', 10],
    [{ highestTablets: toStoredAmount(6) }, 'mg', 30],
    [{ highestMg: toStoredAmount(7.5) }, 'tablet', 1.5],
    [{ highestMg: toStoredAmount(25) }, 'tablet', 5],
  ])('with 5 mg tablets, the limit %j holds in %s at %d', async (settings, unit, limit) => {
    const app = await createPatient({ unit, settings });
    await app.savePlan([limit]);
    await expect(app.savePlan([limit + 0.25])).rejects.toMatchObject(
      createExpectedError('amountOverLimit'),
    );
  });

  test('a stored amount is not held to a limit lowered since', async () => {
    const app = await createPatient();
    await app.enterDose('2027-03-04', 3);
    await changeSettings(app.store, { highestTablets: toStoredAmount(2) });
    await app.enterDose('2027-03-04', null, { note: 'Kept' });
    expect(await app.readDose('2027-03-04')).toMatchObject({
      amount: toStoredAmount(3),
      note: 'Kept',
    });
  });

  test.each([
    ['Warfarin', 'mg', 1.25, '1.25 mg'],
    ['Warfarin', 'mg', 5, '5 mg'],
    ['Warfarin', 'mg', 0.5, '0.5 mg'],
    ['Sintrom', 'tablet', 0.125, '⅛ tablet'],
    ['Phenindione', 'mg', 100, '100 mg'],
  ])('%s in %s: %s is saved and reads "%s"', async (drug, unit, amount, shown) => {
    const app = await createPatient({ drug, unit });
    await app.enterDose('2027-03-04', amount);
    expect(await app.readAmountText('2027-03-04')).toBe(shown);
  });

  test('an amount that is not exact at the stored scale is refused', async () => {
    const app = await createPatient();
    const planned = { ...app.createQuantity(1), amount: 3333.3 };
    await expect(app.enterDose('2027-03-04', 1, { planned })).rejects.toMatchObject(
      createExpectedError('amountInexact'),
    );
  });
});
