import { INTAKE_COLUMNS } from '../../src/db/splitIntakes';
import { createPatient } from '../support/patient';

const INTAKE = {
  id: 'first',
  date: '2027-03-01',
  amount: 10_000,
  drug: 'Warfarin',
  unit: 'tablet',
  strength: 50_000,
  scheduleId: null,
  outcome: 'taken',
  takenAt: null,
  earlierTimes: null,
  takenAmount: null,
  late: false,
  createdAt: '2027-03-04T12:00:00.000Z',
  updatedAt: '2027-03-04T12:00:00.000Z',
};

async function saveAndReadIntakes(intakes) {
  const app = await createPatient();
  await app.store.write(() => ({ intakes }));
  return (await app.readDiary()).intakes;
}

test('every column of an intake is saved', async () => {
  const app = await createPatient();
  const columns = await app.device.database.execute('pragma table_info(intakes)', []);
  expect(INTAKE_COLUMNS.toSorted()).toEqual(columns.map(({ name }) => name).sort());
});

test.each([
  ['id', 'second', {}],
  ['amount', 5000, {}],
  ['drug', 'Acenocoumarol', {}],
  ['unit', 'mg', {}],
  ['strength', 30_000, {}],
  ['scheduleId', 'schedule', {}],
  ['outcome', 'notTaken', {}],
  ['takenAt', '2027-03-02T18:00:00.000Z', {}],
  ['earlierTimes', ['2027-03-02T17:00:00.000Z'], { takenAt: '2027-03-03T18:00:00.000Z' }],
  ['takenAmount', 20_000, {}],
  ['late', true, {}],
  ['createdAt', '2027-03-02T18:00:00.000Z', {}],
  ['updatedAt', '2027-03-04T13:00:00.000Z', {}],
])(
  'an intake keeps its own %s among intakes that are otherwise equal',
  async (column, value, sharedFields) => {
    const intake = { ...INTAKE, ...sharedFields };
    const intakes = [
      intake,
      { ...intake, date: '2027-03-02', [column]: value },
      { ...intake, date: '2027-03-03' },
    ];
    expect(await saveAndReadIntakes(intakes)).toEqual(intakes);
  },
);

test('of two intakes for one date in a change, the second is saved', async () => {
  const secondIntake = { ...INTAKE, date: '2027-03-02' };
  const intakes = [INTAKE, { ...secondIntake, outcome: 'notTaken' }, secondIntake];
  expect(await saveAndReadIntakes(intakes)).toEqual([INTAKE, secondIntake]);
});
