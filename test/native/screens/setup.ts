import { es } from '../../../src/i18n/es';
import { setUp, tapTodaysDose } from '../../acceptance/steps';
import { app } from '../app';

describe('the drug picker', () => {
  beforeEach(async () => {
    await app.install();
    await app.tap('Get started');
  });

  test('rejects a direct anticoagulant', async () => {
    await app.type('Search by the name on the box', 'xarelto');
    app.see(/^Xarelto is not a vitamin K antagonist/);
  });

  test('accepts an unlisted name', async () => {
    await app.type('Search by the name on the box', 'Kumadin');
    await app.tap(/^Other/);
    await app.tap('Continue');
    await app.tap('Finish setup');
    await app.tap('More');
    app.seeControl('Drug and tablets: Kumadin');
  });
});

test("a first day's entries on Sintrom are all there after a restart", async () => {
  await setUp(app, { drug: 'Sintrom', strength: '4' });
  await app.tap('Add schedule');
  await app.tapRow('By weekday');
  const [half, quarter] = ['half a tablet', 'a quarter of a tablet'];
  for (const key of [half, quarter, half, half, quarter, half, half]) await app.tap(key);
  app.see('12 mg a week');
  await app.tap('Save');
  await tapTodaysDose(app);
  await app.tap('Add INR');
  await app.type('INR value', '3,4');
  await app.tap('Illness');
  await app.tap('3 weeks');
  await app.tap('Save');
  app.see('Result saved');

  await app.restart();
  app.seeControl(/^Sintrom, half a tablet, 2 mg, Taken at 12:00/);
  app.see('Thu 25 Mar · In 21 days');
  await app.tap('Calendar');
  app.seeControl('Friday 5 March, a quarter of a tablet, Planned');
  await app.tap('INR');
  app.seeControl(/^INR 3\.4, Out of range: High, .*Illness$/);
});

describe('a language chosen on the welcome screen', () => {
  beforeEach(async () => {
    await app.install();
    await app.tap('English');
    await app.tap('Español');
    await app.tap(es.common.back);
  });

  test('stays after a return to the app', async () => {
    await app.returnToApp();
    app.seeControl('Empezar');
  });

  test('is kept by setup', async () => {
    await app.tap('Empezar');
    await app.tapRow('Acenocumarol');
    await app.tap(es.setup.finish);
    await app.restart();
    app.seeControl('Hoy');
  });
});
