import { createPatientWithPlan } from '../../support/patient';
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
