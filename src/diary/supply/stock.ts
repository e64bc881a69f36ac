import type { Dose, StockEntry } from '../model';
import { isDue, isUpcoming } from '../plan/dose';
import { addDays, type Day } from '../time/day';
import { getInstantDay } from '../time/instant';
import type { TabletContext } from './dayTablets';
import { addDayUse, computeDayUse, type CountWithCheckpoint, type StockUse } from './stockUse';

export const FORECAST_DAYS = 366;

export type StockForecast =
  /** The dose on the day after `date` is the first for which the tablets are too few. */
  | { kind: 'lastsUntil'; date: Day }
  /** The tablets outlast the plan, whose last dose is on `date`. */
  | { kind: 'planEnds'; date: Day }
  /** The dose of `date` does not say which tablets it takes. */
  | { kind: 'unknownTablets'; date: Day }
  | { kind: 'runOut' | 'futureCount' | 'noPlan' | 'unused' | 'beyondForecast' };

/** `balance` is the number of tablets left now, or null if the use since `count` is not known. */
export type Stock = { count: StockEntry; balance: number | null; forecast: StockForecast };

type DoseWindow = {
  /** In date order, from the checkpoint or earlier to the end of the forecast. */
  doses: readonly Dose[];
  hasLaterDose: boolean;
};

function forecastStock(
  { count, balance }: { count: StockEntry; balance: number },
  { doses, hasLaterDose }: DoseWindow,
  context: TabletContext,
): StockForecast {
  if (balance < 0) return { kind: 'runOut' };
  const dueDoses = doses.filter((dose) => isUpcoming(dose, context.today) && isDue(dose));
  let remainingCount = balance;
  for (const dose of dueDoses) {
    const dayUse = computeDayUse(dose, count, context);
    if (dayUse === null) return { kind: 'unknownTablets', date: dose.date };
    remainingCount -= dayUse;
    if (remainingCount >= 0) continue;
    if (dose.date === context.today) return { kind: 'runOut' };
    return { kind: 'lastsUntil', date: addDays(dose.date, -1) };
  }
  if (hasLaterDose) return { kind: remainingCount === balance ? 'unused' : 'beyondForecast' };
  const lastDose = dueDoses.at(-1);
  return lastDose ? { kind: 'planEnds', date: lastDose.date } : { kind: 'noPlan' };
}

/** A past day that was not confirmed counts as used. */
export function computeStock(
  { count, checkpoint, refillCount }: CountWithCheckpoint & { refillCount: number },
  window: DoseWindow,
  context: TabletContext,
): Stock {
  // One day ahead can be the result of a flight west.
  if (getInstantDay(count.createdAt) > addDays(context.today, 1)) {
    return { count, balance: null, forecast: { kind: 'futureCount' } };
  }
  const { usedCount, unknownDate } = window.doses
    .filter((dose) => dose.date >= checkpoint.untilDate && !isUpcoming(dose, context.today))
    .reduce<StockUse>((use, dose) => addDayUse(use, dose, count, context), checkpoint);
  if (unknownDate) {
    return { count, balance: null, forecast: { kind: 'unknownTablets', date: unknownDate } };
  }
  const balance = count.tabletCount + refillCount - usedCount;
  const forecast = forecastStock({ count, balance }, window, context);
  return { count, balance: Math.max(0, balance), forecast };
}

export function isLowStock({ forecast }: Stock, warningDays: number, today: Day): boolean {
  if (forecast.kind === 'lastsUntil') return forecast.date <= addDays(today, warningDays);
  return forecast.kind === 'runOut';
}

/** Such a stock can give no warning until the patient counts again or names the tablets. */
export const isUnknownStock = ({ forecast: { kind } }: Stock): boolean =>
  kind === 'unknownTablets' || kind === 'futureCount';

export const listLastSupplyDays = (stocks: readonly Stock[]): Day[] =>
  stocks.flatMap(({ forecast }) => (forecast.kind === 'lastsUntil' ? forecast.date : [])).sort();
