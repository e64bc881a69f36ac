import { pickCsv, setUp, THURSDAY_NOON } from '../../acceptance/steps';
import { app } from '../app';

test('a file with no headers is imported after its four questions', async () => {
  await setUp(app, { strength: '3' });
  await pickCsv(app, '01.03.2027;0,75;2,8\n02.03.2027;1;');
  await app.tap(/^Column 1/);
  await app.tap('Date');
  await app.tap(/^Column 2/);
  await app.tap('Dose');
  await app.tap('Continue');
  await app.tap(/^Day first/);
  await app.tap('Tablets');
  await app.type('Tablet strength in mg', '3');
  await app.tap('Continue');
  app.see('1 Mar 2027 – 2 Mar 2027');
  await app.tap('Import');
  await app.tap('Calendar');
  app.seeControl('Monday 1 March, three quarters of a tablet, Taken');
});

test('an overwriting import shows old and new values, and can be undone', async () => {
  await app.install(THURSDAY_NOON, { sample: 'month' });
  await pickCsv(app, 'date,inr\n2027-02-25,4.4');
  app.see(/^INR 2\.\d, .* → INR 4\.4/);
  await app.tap('Overwrite');
  await app.tap('Import');
  await app.tap('Today');
  app.see('Last INR: 4.4');
  await app.tap('More');
  await app.tap(/^Undo import/);
  await app.tap('Undo import');
  await app.tap('Today');
  app.see(/^Last INR: 2\./);
});
