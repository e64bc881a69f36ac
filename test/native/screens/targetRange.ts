import { setRange } from '../../acceptance/steps';
import { createPatient } from '../../support/patient';
import { app } from '../app';

beforeEach(async () => {
  const diary = await createPatient();
  await diary.addInr('2027-01-30', 2.4);
  await diary.addInr('2027-03-01', 2.3);
  await app.launch(diary);
  await setRange(app, '2.5', '3.5');
});

test('a correction recomputes every badge', async () => {
  await app.tap('Correct it for all results');
  await app.tap('INR');
  app.seeControl(/^INR 2\.4, Out of range: Low/);
});

test('cancelling the question saves nothing', async () => {
  await app.tap('Cancel');
  expect((await app.readDiary()).profile).toMatchObject({ targetLow: 200, formerRanges: [] });
});

describe('a range that is new from a date', () => {
  beforeEach(async () => {
    await app.tap('New from a date');
    await app.pick('2027-02-09');
  });

  test('gives each reading the badge of its own day', async () => {
    await app.tap('INR');
    app.see('Target 2.5–3.5 since 9 Feb 2027');
    app.seeControl(/^INR 2\.3, Out of range: Low/);
    app.seeControl(/^INR 2\.4, In range.*Target at the time: 2\.0–3\.0/);
  });

  test('leaves an earlier reading its former target in the editor', async () => {
    await app.tap('INR');
    await app.tap(/^INR 2\.4/);
    app.see('Target 2.0–3.0');
    app.see('In range');
  });

  test('can be removed', async () => {
    await app.tapRow('Target INR range');
    await app.tap('2.5–3.5 since 9 Feb 2027');
    app.see(/its days get the range 2\.0–3\.0/);
    await app.tap('Remove this range');
    await app.tap('INR');
    app.seeControl(/^INR 2\.3, In range/);
  });
});
