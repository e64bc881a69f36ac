import { patient } from '../../support/patient';
import { app } from '../app';

beforeEach(async () => {
  const diary = await patient();
  await diary.plan([1, 1, 0.5]);
  await app.launch(diary);
  await app.tap('More');
  await app.tap('Current plan');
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
