import { THURSDAY_NOON } from '../../acceptance/steps';
import { app } from '../app';

beforeEach(async () => {
  await app.install(THURSDAY_NOON, { sample: 'month' });
  await app.tap('More');
  await app.tap('Pause');
  await app.tapRow('First day');
  await app.pick();
});

test('a pause previews the dose that it skips', () => {
  app.see('1½ tablets → Skip');
});

test('a pause can be removed again', async () => {
  await app.tap('Save');
  await app.tap('Pause');
  await app.tap('4 Mar 2027: Remove this pause');
  await app.tap('Remove this pause');
  app.see('Pause removed');
  app.dontSeeControl('Save');
  await app.tap('Back');
  await app.tap('Today');
  app.see('Planned');
});
