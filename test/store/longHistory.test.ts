import { generateSampleDiary } from '../../dev/sampleDiary';
import { addDays } from '../../src/diary/time/day';
import { confirmDose, readMissed, undoDoses } from '../../src/store/intake/intakes';
import { saveMedicineCorrection } from '../../src/store/profile';
import { createBackupFile, createCsvFile } from '../../src/store/transfer/exportFiles';
import { writeWeeklyCopyIfDue } from '../../src/store/transfer/safetyCopies';
import { createPatient, createPatientWithPlan, openApp, toStoredAmount } from '../support/patient';

const TODAY = '2027-03-04';

async function openLongDiary(intakeCount = 1100) {
  const app = await openApp();
  const diary = generateSampleDiary(1200, app.state.now, 1);
  diary.intakes = diary.intakes.slice(-intakeCount);
  await app.store.write(() => diary);
  await app.store.reminders.waitUntilIdle();
  return { app, diary };
}

function recordProgress({ store }) {
  const fractions = [];
  store.state.subscribe(({ progress }, previous) => {
    if (progress !== previous.progress) fractions.push(progress);
  });
  return fractions;
}

afterEach(() => jest.restoreAllMocks());

test.each([999, 1000, 1001])('all of %i intakes are read, a page at a time', async (count) => {
  const { app, diary } = await openLongDiary(count);
  expect((await app.readDiary()).intakes).toEqual(diary.intakes);
});

test('an unconfirmed day is found wherever it lies among confirmed ones', async () => {
  const app = await createPatient();
  await app.savePlan([1], { from: addDays(TODAY, -70), pastTaken: true });
  const { intakes } = await app.readDiary();
  expect(intakes).toHaveLength(70);
  for (const intake of intakes) {
    await undoDoses(app.store, [intake.date]);
    expect(await readMissed(app.store)).toMatchObject([{ date: intake.date }]);
    await app.store.write(() => ({ intakes: [intake] }));
  }
});

test('a dose is confirmed while the weekly copy is being serialized', async () => {
  const { app } = await openLongDiary();
  // Every batch then seems to take 20 ms, as on a slow phone.
  let elapsedMs = performance.now();
  jest.spyOn(performance, 'now').mockImplementation(() => (elapsedMs += 20));
  const events = [];
  const tapDose = () => confirmDose(app.store, TODAY).then(() => events.push('confirmed'));
  app.device.database.before = (sql) => {
    // The copy's last query.
    if (sql.includes('from "presets"')) setTimeout(tapDose);
  };
  await writeWeeklyCopyIfDue(app.store);
  events.push('copy ended');
  expect(events).toEqual(['confirmed', 'copy ended']);
});

test.each([
  ['a backup', createBackupFile],
  ['a CSV export', createCsvFile],
  [
    'a correction of the medicine',
    (store) =>
      saveMedicineCorrection(store, {
        drug: 'Warfarin',
        unit: 'tablet',
        strength: toStoredAmount(3),
      }),
  ],
])('%s of a long diary publishes a rising progress, and then none', async (_name, runJob) => {
  const { app } = await openLongDiary();
  const fractions = recordProgress(app);
  await runJob(app.store);
  expect(fractions.pop()).toBeNull();
  expect(fractions.length).toBeGreaterThan(1);
  expect(fractions).toEqual(fractions.toSorted((a, b) => a - b));
});

test('confirming a dose publishes no progress', async () => {
  const app = await createPatientWithPlan();
  const fractions = recordProgress(app);
  await confirmDose(app.store, TODAY);
  expect(fractions).toEqual([]);
});
