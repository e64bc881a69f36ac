import { createPatient } from '../../support/patient';
import { app } from '../app';

test('a reading can be deleted without a swipe', async () => {
  const diary = await createPatient();
  await diary.addInr('2027-02-18', 3);
  await diary.addInr('2027-02-25', 2.2);
  await app.launch(diary);
  await app.tap('INR');
  await app.tap(/^INR 2\.2/);
  await app.tap('Delete');
  app.see('Delete this result?');
  await app.tap('Delete');
  app.dontSeeControl(/^INR 2\.2/);
  expect((await app.readDiary()).readings).toMatchObject([{ date: '2027-02-18' }]);
});

describe('the editor of a new result', () => {
  beforeEach(async () => {
    await app.launch(await createPatient());
    await app.tap('INR');
    await app.tap('Add');
  });

  test('asks for the value and the date first', () => {
    const labels = ['INR value', 'Date', 'Time', 'My meter shows > or <', 'Comment (optional)'];
    expect(app.listTexts().filter((text) => labels.includes(text))).toEqual(labels);
  });

  test('clears the source on a second tap', async () => {
    await app.type('INR value', '2.5');
    await app.tap('Lab');
    await app.tap('Lab');
    await app.tap('Save');
    expect((await app.readDiary()).readings).toMatchObject([{ source: null }]);
  });

  test('shows the signs only on request', async () => {
    app.dontSeeControl('> Above');
    await app.tap('My meter shows > or <');
    app.seeControl('> Above');
  });

  test('shows the signs for a value above 10', async () => {
    await app.type('INR value', '12');
    app.seeControl('> Above');
  });

  test('keeps the signs when that value is corrected to 10', async () => {
    await app.type('INR value', '12');
    await app.type('INR value', '10');
    app.seeControl('> Above');
  });
});

test('the editor shows the sign of a saved result', async () => {
  const diary = await createPatient();
  await diary.addInr('2027-02-18', 8, { sign: '>' });
  await app.launch(diary);
  await app.tap('INR');
  await app.tap(/^INR >8\.0/);
  expect(app.listControls()).toContainEqual(
    expect.objectContaining({ label: '> Above', checked: true }),
  );
});
