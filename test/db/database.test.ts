import { confirmDose } from '../../src/store/plan/doses';
import { patient } from '../support/patient';

test('the database itself refuses a second dose on a day', async () => {
  const app = await patient();
  await app.enter('2027-03-04', 1);
  expect(() => app.device.database.open().exec('insert into doses select * from doses')).toThrow(
    'UNIQUE',
  );
});

test('deleted entries are overwritten in the file', async () => {
  const app = await patient();
  expect(await app.device.database.execute('pragma secure_delete', [])).toEqual([
    { secure_delete: 1 },
  ]);
});

test('everything is there after a restart, and text stays text', async () => {
  const app = await patient();
  const note = `'); drop table doses; -- "Иван" 王 \\ {"a":1}`;
  await app.plan([1, 0.5]);
  await app.enter('2027-03-04', null, { note });
  const [diary, { profile }] = [await app.diary(), app.state];
  await app.restart();
  expect(app.state.profile).toEqual(profile);
  expect(await app.diary()).toEqual(diary);
  expect(diary.doses[0].note).toBe(note);
});

test('a write that fails does not take a concurrent one with it', async () => {
  const app = await patient();
  await app.enter('2027-03-04', 1);
  app.device.database.before = (sql) => {
    if (sql.includes('insert into "schedules"')) throw new Error('disk full');
  };
  const results = await Promise.allSettled([app.plan([2]), confirmDose(app.store, '2027-03-04')]);
  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
  expect((await app.diary()).doses).toMatchObject([{ amount: 10_000, outcome: 'taken' }]);
});
