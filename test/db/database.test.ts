import { confirmDose } from '../../src/store/intake/intakes';
import { createPatient } from '../support/patient';

test('the database itself refuses a second dose on a day', async () => {
  const app = await createPatient();
  await app.enterDose('2027-03-04', 1);
  expect(() =>
    app.device.database.executeDirectly('insert into overrides select * from overrides'),
  ).toThrow('UNIQUE');
});

test.each([
  ['inside', '2027-03-10', '2027-03-11'],
  ['around', '2027-03-01', null],
  ['ending on the first day of', '2027-03-01', '2027-03-04'],
  ['starting on the last day of', '2027-03-20', null],
])('the database itself refuses a schedule %s another', async (_position, startDate, endDate) => {
  const app = await createPatient();
  await app.savePlan([1], { to: '2027-03-20' });
  const schedule = { ...app.state.overview.schedules[0], id: 'other', startDate, endDate };
  await expect(app.store.write(() => ({ schedules: [schedule] }))).rejects.toThrow('overlap');
});

test('a read cannot write', async () => {
  const app = await createPatient();
  await expect(app.store.read(({ db }) => db.deleteFrom('profile').execute())).rejects.toThrow(
    'readonly',
  );
});

test('deleted entries are overwritten in the file', async () => {
  const app = await createPatient();
  expect(await app.device.database.execute('pragma secure_delete', [])).toEqual([
    { secure_delete: 1 },
  ]);
});

test('everything is there after a restart, and text stays text', async () => {
  const app = await createPatient();
  const note = `'); drop table doses; -- "Иван" 王 \\ {"a":1}`;
  await app.savePlan([1, 0.5]);
  await app.enterDose('2027-03-04', null, { note });
  const [diary, { profile }] = [await app.readDiary(), app.state];
  await app.restart();
  expect(app.state.profile).toEqual(profile);
  expect(await app.readDiary()).toEqual(diary);
  expect(diary.notes[0].text).toBe(note);
});

test('a write that fails does not take a concurrent one with it', async () => {
  const app = await createPatient();
  await app.enterDose('2027-03-04', 1);
  app.device.database.before = (sql) => {
    if (sql.includes('insert into "schedules"')) throw new Error('disk full');
  };
  const results = await Promise.allSettled([
    app.savePlan([2]),
    confirmDose(app.store, '2027-03-04'),
  ]);
  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
  expect(await app.listDoses()).toMatchObject([{ amount: 10_000, outcome: 'taken' }]);
});
