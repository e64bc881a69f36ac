import { confirmDose } from '../../src/store/intake/intakes';
import { changeSettings } from '../../src/store/profile';
import { createExpectedError, createPatientWithPlan } from '../support/patient';
import { createBackupText, restoreText } from '../support/transfer';

const TODAY = '2027-03-04';
const LONG_TEXT = 'a'.repeat(100_001);

test.each([
  ['a note', (app) => app.enterDose(TODAY, 1, { note: LONG_TEXT })],
  ['a comment', (app) => app.addInr(TODAY, 2.5, { comment: LONG_TEXT })],
  ['a setting', (app) => changeSettings(app.store, { patientName: LONG_TEXT })],
])('%s of 100,001 characters is refused', async (_name, saveText) => {
  await expect(saveText(await createPatientWithPlan())).rejects.toMatchObject(
    createExpectedError('textTooLong'),
  );
});

test('a NUL in a new note is not saved', async () => {
  const app = await createPatientWithPlan();
  await app.enterDose(TODAY, 1, { note: 'Den\0tist' });
  expect((await app.readDose(TODAY)).note).toBe('Dentist');
});

describe('an older long note', () => {
  let app;
  beforeEach(async () => {
    app = await createPatientWithPlan();
    await app.enterDose(TODAY, 1, { note: 'placeholder' });
    await restoreText(app, (await createBackupText(app)).replaceAll('placeholder', LONG_TEXT));
  });

  test.each([
    ['its dose is confirmed', () => confirmDose(app.store, TODAY)],
    ['its amount is edited', () => app.enterDose(TODAY, 2, { note: LONG_TEXT })],
  ])('stays whole when %s', async (_name, changeDose) => {
    await changeDose();
    expect((await app.readDose(TODAY)).note).toHaveLength(100_001);
  });

  test('can be shortened a little', async () => {
    await app.enterDose(TODAY, 1, { note: LONG_TEXT.slice(1) });
    expect((await app.readDose(TODAY)).note).toHaveLength(100_000);
  });
});
