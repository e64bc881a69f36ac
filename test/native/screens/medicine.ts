import { saveMedicineSwitch } from '../../../src/store/profile';
import { createPatient, createPatientWithPlan, toStoredAmount } from '../../support/patient';
import { createReport, extractText } from '../../support/report';
import { app } from '../app';

describe('a change from tablets to milligrams with no strength', () => {
  beforeEach(async () => {
    await app.launch(await createPatientWithPlan({ strength: null }));
    await app.tap('More');
    await app.tapRow('Drug and tablets');
    await app.tap('Milligrams');
    await app.tap('Save');
  });

  test('warns that recorded doses keep their unit', () => {
    app.see(/keep their original unit/);
  });

  test('converts the doses once the strength of the same tablets is given', async () => {
    await app.tap('Change unit');
    await app.tapRow('Drug and tablets');
    await app.type('Tablet strength in mg (optional)', '2,5');
    await app.tap('Save');
    await app.tap('Yes, the same tablets');
    await app.tap('Today');
    app.seeControl(/^Warfarin, .*2\.5 (mg|milligrams)/);
  });
});

async function openMedicineForm(diary) {
  await app.launch(diary);
  await app.tap('More');
  await app.tapRow('Drug and tablets');
}

async function saveAsCorrection() {
  await app.tap('Save');
  await app.tap('I entered it wrong');
}

test.each(['Warfarin', 'Cumadin by mistake'])(
  'correcting %s to Coumadin changes only the name',
  async (drug) => {
    await openMedicineForm(await createPatientWithPlan({ drug }));
    await app.tapRow('Drug');
    await app.type('Search by the name on the box', 'coumadin');
    await app.tapRow('Coumadin');
    await saveAsCorrection();
    await app.tap('Correct history');
    const expected = { drug: 'Coumadin', unit: 'tablet', strength: toStoredAmount(5) };
    expect(await app.readDiary()).toMatchObject({ profile: expected, schedules: [expected] });
  },
);

test('choosing another substance clears the strength', async () => {
  await openMedicineForm(await createPatientWithPlan());
  await app.tapRow('Drug');
  await app.tapRow('Acenocoumarol');
  expect(app.getFieldValue('Tablet strength in mg (optional)')).toBe('');
});

describe('correcting the last strength after 5, 3 and 5 mg tablets', () => {
  beforeEach(async () => {
    const diary = await createPatient();
    await diary.enterDose('2027-03-04', 1);
    for (const [day, strengthMg] of [
      ['2027-03-05', 3],
      ['2027-03-06', 5],
    ]) {
      await diary.returnAt(`${day}T12:00Z`);
      await saveMedicineSwitch(diary.store, {
        drug: 'Warfarin',
        unit: 'tablet',
        strength: toStoredAmount(strengthMg),
      });
      await diary.enterDose(day, 1);
    }
    await diary.returnAt('2027-03-08T12:00Z');
    await openMedicineForm(diary);
    await app.type('Tablet strength in mg (optional)', '2');
    await saveAsCorrection();
  });

  test('names the first day that it changes', () => {
    app.see(
      /^From 6 Mar 2027 on, doses recorded as “Warfarin, 5 mg tablets” become “Warfarin, 2 mg tablets”/,
    );
  });

  test('leaves the first two periods', async () => {
    await app.tap('Correct history');
    const { overrides } = await app.readDiary();
    expect(overrides.map(({ strength }) => strength)).toEqual([5, 3, 2].map(toStoredAmount));
  });
});

describe('a dose from before the first strength, which is of new tablets,', () => {
  let diary;
  beforeEach(async () => {
    diary = await createPatient({ strength: null });
    await diary.enterDose('2027-03-03', 1.5, { wasTaken: true });
    await openMedicineForm(diary);
    await app.type('Tablet strength in mg (optional)', '2');
    await app.tap('Save');
    await app.tap('No, these tablets are new');
  });

  test('is marked in the calendar', async () => {
    await app.tap('Calendar');
    app.see('old');
    app.see('old: Former tablets, of unknown strength');
    app.seeControl(/^Wednesday 3 March, one and a half tablets \(former tablets\)/);
  });

  test('is marked in the dose editor', async () => {
    await app.tap('Calendar');
    await app.tap(/^Wednesday 3 March/);
    app.see('Warfarin: Former tablets, of unknown strength');
  });

  test('is marked in the chart, cells and totals of the report', async () => {
    await diary.restart();
    const text = extractText((await createReport(diary)).html);
    expect(text).toMatch(
      /daily dose in former tablets.* 1½ old .* 1½ former tablets .* old = Former tablets/,
    );
  });
});
