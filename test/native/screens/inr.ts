import { patient } from '../../support/patient';
import { app } from '../app';

test('a reading can be deleted without a swipe', async () => {
  const diary = await patient();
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
