import { selectDayRecordsFrom, selectDoseByDate, selectDoses } from '../../db/dayQueries';
import {
  saveCheckpoints,
  selectCounts,
  selectRefillCount,
  selectStockEntries,
} from '../../db/supplyQueries';
import type { StockEntry } from '../../diary/model';
import { findNextDueDose, resolveSpan } from '../../diary/plan/resolveDay';
import { findAmountWithoutCombination } from '../../diary/supply/dayTablets';
import { computeStock, FORECAST_DAYS, type Stock } from '../../diary/supply/stock';
import {
  addStockEntry,
  needsDoseTiming,
  removeStockEntry,
  type StockEdit,
} from '../../diary/supply/stockEntries';
import {
  buildCheckpoints,
  type CountWithCheckpoint,
  getCheckpointDate,
  getMedicineKey,
} from '../../diary/supply/stockUse';
import { addDays, type Day, getEarlierDay } from '../../diary/time/day';
import type { AppStore } from '../state';
import { queryTabletContext, type SupplyContext } from './combinations';

const getFirstUncachedDay = (counts: readonly CountWithCheckpoint[], today: Day) =>
  counts.map(({ checkpoint }) => checkpoint.untilDate).reduce(getEarlierDay, today);

/**
 * Runs in the transaction of every save. It keeps a checkpoint within the last six weeks for each
 * count, so that reading the stock costs the same however old the count is.
 */
export async function updateStockCheckpoints(context: SupplyContext): Promise<void> {
  const { db, now, profile } = context;
  const medicineKey = getMedicineKey(profile);
  const untilDate = getCheckpointDate(now.day);
  const outdatedCounts = (await selectCounts(db, medicineKey, now.day)).filter(
    ({ checkpoint }) => checkpoint.untilDate < untilDate,
  );
  if (outdatedCounts.length === 0) return;

  const from = getFirstUncachedDay(outdatedCounts, now.day);
  const doses = await selectDoses(db, { from, to: untilDate });
  const tabletContext = await queryTabletContext(context, from);
  for (const outdated of outdatedCounts) {
    const checkpoints = buildCheckpoints(outdated, doses, untilDate, tabletContext);
    await saveCheckpoints(db, { countId: outdated.count.id, medicineKey }, checkpoints);
  }
}

/** Returns the stock of each counted strength, with a forecast over `dayCount` days after today. */
export async function queryStocks(context: SupplyContext, dayCount = FORECAST_DAYS) {
  const { db, now, profile } = context;
  const counts = await selectCounts(db, getMedicineKey(profile), now.day);
  if (counts.length === 0) return [];

  const span = { from: getFirstUncachedDay(counts, now.day), to: addDays(now.day, dayCount) };
  const records = await selectDayRecordsFrom(db, span.from);
  const tabletContext = await queryTabletContext(context, span.from);
  const window = {
    doses: resolveSpan(records, span),
    hasLaterDose: findNextDueDose(records, span.to) !== undefined,
  };
  const stocks: Stock[] = [];
  for (const { count, checkpoint } of counts) {
    const refillCount = await selectRefillCount(db, count.strength);
    stocks.push(computeStock({ count, checkpoint, refillCount }, window, tabletContext));
  }
  return stocks;
}

const queryStockState = async (context: SupplyContext, strength: number | null) => ({
  entries: await selectStockEntries(context.db, strength),
  todaysDose: await selectDoseByDate(context.db, context.now.day),
  tabletContext: await queryTabletContext(context),
});

/** Returns the amount whose missing combination keeps `stock` from being computed. */
async function queryBlockingAmount(context: SupplyContext, stock: Stock | undefined) {
  if (stock?.forecast.kind !== 'unknownTablets') return null;
  const { date } = stock.forecast;
  const dose = await selectDoseByDate(context.db, date);
  return dose ? findAmountWithoutCombination(dose, await queryTabletContext(context, date)) : null;
}

export const readStockDetails = (store: AppStore, strength: number | null) =>
  store.read(async (context) => {
    const { entries, todaysDose, tabletContext } = await queryStockState(context, strength);
    const stock = (await queryStocks(context)).find(({ count }) => count.strength === strength);
    return {
      stock,
      entries,
      needsDoseTiming: needsDoseTiming(todaysDose, strength, tabletContext),
      blockingAmount: await queryBlockingAmount(context, stock),
    };
  });

export type StockDetails = Awaited<ReturnType<typeof readStockDetails>>;

export const saveStockEntry = (store: AppStore, edit: StockEdit) =>
  store.write(async (context) =>
    addStockEntry(edit, await queryStockState(context, edit.strength), context),
  );

export const deleteStockEntry = (store: AppStore, entry: StockEntry) =>
  store.write(async ({ db }) =>
    removeStockEntry(entry, await selectStockEntries(db, entry.strength)),
  );
