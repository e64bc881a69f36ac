import { patient } from '../../support/patient';
import { app } from '../app';

beforeEach(async () => {
  const diary = await patient();
  await diary.plan([1, 1, 0.5]);
  await app.launch(diary);
  await app.tap('More');
  await app.tap('Current plan');
});

describe('the review of a changed plan', () => {
  beforeEach(async () => {
    await app.tap('Change plan');
    await app.tap('Increase: Sat 6 Mar');
    await app.tap('Save');
  });

  test('shows the plan that it replaces', () => {
    app.see(/^The new plan takes over on 4 Mar 2027/);
    app.see('½ tablet');
  });

  test('says so when keeping the existing doses changes nothing', async () => {
    await app.tap('Keep existing');
    app.see(/^The new plan was not applied/);
  });

  test('replaces the current plan', async () => {
    await app.tap('Replace unconfirmed');
    app.see('¾ tablet');
  });
});

test('Today shows the last day of a stopped plan', async () => {
  await app.tap('Stop plan');
  await app.pick('2027-03-06');
  app.see('Stop this plan from Saturday 6 March?');
  await app.tap('Stop plan');
  await app.tap('Back');
  await app.tap('Today');
  app.see('Your plan ends on Friday 5 March.');
});
