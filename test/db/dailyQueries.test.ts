import { generateSampleDiary } from '../../dev/sampleDiary';
import { getMedicine } from '../../src/diary/amounts/amount';
import { addDays } from '../../src/diary/time/day';
import { readLastLocation, readLatestReadings, setNextCheck } from '../../src/store/inr/readings';
import { readSinceInr } from '../../src/store/inr/sinceInr';
import { confirmDose, readMissed } from '../../src/store/intake/intakes';
import { readIsBackupOverdue } from '../../src/store/maintenance';
import { readDayNotes } from '../../src/store/notes';
import { readDay, readMonth } from '../../src/store/plan/doses';
import { readPlanOutlook } from '../../src/store/plan/outlook';
import { readStockDetails } from '../../src/store/supply/stock';
import { readSupplyAlerts, readSupplySummary } from '../../src/store/supply/summary';
import { openApp, toStoredAmount } from '../support/patient';
import { countVisitedRows, listTableScans, recordStatements } from '../support/queryCosts';

const TODAY = '2027-03-04';
const SHORT_HISTORY_DAYS = 400;
const LONG_HISTORY_DAYS = 1200;
const RECORD_INTERVAL_DAYS = 30;

/** Adds a pause, an override, a two-day note and a former combination for each month. */
function addRareRecords(diary, dayCount) {
  for (let age = RECORD_INTERVAL_DAYS; age < dayCount; age += RECORD_INTERVAL_DAYS) {
    const date = addDays(TODAY, -age);
    const identity = { id: `record-${age}`, createdAt: `${date}T09:00:00.000Z` };
    const metadata = { ...identity, updatedAt: identity.createdAt };
    const period = { startDate: date, endDate: addDays(date, 1) };
    const medicine = getMedicine(diary.profile);
    const parts = [{ strength: toStoredAmount(5), count: toStoredAmount(1) }];
    diary.pauses.push({ ...metadata, ...medicine, ...period, reason: null });
    diary.overrides.push({ ...metadata, ...medicine, date, amount: 0 });
    diary.notes.push({ ...metadata, ...period, text: 'A cold' });
    diary.combinations.push({ ...identity, ...period, amount: toStoredAmount(5), parts });
  }
}

/** Every table holds history, and the tablets were last counted on the first day. */
async function openHistory(dayCount) {
  const app = await openApp();
  const diary = generateSampleDiary(dayCount, app.state.now, 1);
  addRareRecords(diary, dayCount);
  diary.stockEntries.push({
    id: 'count',
    kind: 'count',
    strength: toStoredAmount(5),
    tabletCount: toStoredAmount(2000),
    doseTiming: 'beforeDose',
    createdAt: `${addDays(TODAY, -dayCount)}T09:00:00.000Z`,
  });
  await app.store.write(() => diary);
  await app.store.reminders.waitUntilIdle();
  return app;
}

async function recordAction(dayCount, action) {
  const app = await openHistory(dayCount);
  const statements = await recordStatements(app.device.database, async () => {
    await action(app);
    await app.store.reminders.waitUntilIdle();
  });
  expect(statements).not.toEqual([]);
  return { connection: app.device.database.open(), statements };
}

async function listActionScans(action) {
  const { connection, statements } = await recordAction(SHORT_HISTORY_DAYS, action);
  return statements.flatMap((statement) => listTableScans(connection, statement));
}

async function listGrowingQueries(action) {
  const short = await recordAction(SHORT_HISTORY_DAYS, action);
  const long = await recordAction(LONG_HISTORY_DAYS, action);
  const shortCounts = countVisitedRows(short.connection, short.statements);
  return Object.entries(countVisitedRows(long.connection, long.statements))
    .filter(([sql, count]) => count !== shortCounts[sql])
    .map(([sql, count]) => `${shortCounts[sql]} rows, then ${count}: ${sql}`);
}

const DAILY_ACTIONS = {
  'start-up': (app) => app.restart(),
  'confirming a dose': ({ store }) => confirmDose(store, TODAY),
  'the reminder sync': ({ store }) => store.reminders.sync('foreground'),
  Today: ({ store }) =>
    Promise.all([store.refreshState(), readIsBackupOverdue(store), readSupplyAlerts(store)]),
  'a month': ({ store }) => readMonth(store, '2027-02-01'),
  'a day': ({ store }) => Promise.all([readDay(store, TODAY), readDayNotes(store, TODAY)]),
  'the first unconfirmed days': ({ store }) => readMissed(store, 1),
  'the INR list': ({ store }) => readLatestReadings(store, 10),
  'the current plan': ({ store }) => readPlanOutlook(store),
  'saving a plan': (app) => app.savePlan([1, 1.5]),
  'saving an INR': (app) => app.addInr(TODAY, 2.5),
  'setting the next check': ({ store }) =>
    Promise.all([readLastLocation(store), setNextCheck(store, '2027-04-01')]),
  'the summary since the last INR': ({ store }) => readSinceInr(store),
  'the stock': ({ store }) =>
    Promise.all([readSupplySummary(store), readStockDetails(store, toStoredAmount(5))]),
};

describe.each(Object.entries(DAILY_ACTIONS))('%s', (_name, action) => {
  test('scans no table that grows with the history', async () => {
    expect(await listActionScans(action)).toEqual([]);
  });

  test('visits as many rows of a long history as of a short one', async () => {
    expect(await listGrowingQueries(action)).toEqual([]);
  });
});

const createSqlAction = (sql, parameters) => (app) => app.device.database.execute(sql, parameters);

test.each([
  ['select * from intakes where takenAmount > ?', [0]],
  ['select * from readings order by value limit ?', [1]],
])('the plan check reports: %s', async (sql, parameters) => {
  expect(await listActionScans(createSqlAction(sql, parameters))).toHaveLength(1);
});

test.each([
  ['select count(*) from intakes where date < ?', [TODAY]],
  ['select count(*) from readings where date between ? and ?', ['1000-01-01', TODAY]],
  ['select * from pauses where startDate <= ? and endDate >= ?', [TODAY, TODAY]],
  ['select * from readings where sign is not null order by date desc limit ?', [1]],
])('the row count reports a search that is open towards the past: %s', async (sql, parameters) => {
  expect(await listGrowingQueries(createSqlAction(sql, parameters))).toHaveLength(1);
});
