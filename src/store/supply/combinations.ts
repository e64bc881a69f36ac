import { selectDayRecordsFrom, selectDoseByDate } from '../../db/dayQueries';
import { selectCombinationsFrom } from '../../db/supplyQueries';
import {
  type CombinationEdit,
  editCombination,
  endCombinations,
  isCurrentCombination,
  listPlannedMgAmounts,
} from '../../diary/supply/combinations';
import type { TabletContext } from '../../diary/supply/dayTablets';
import { addDays, type Day } from '../../diary/time/day';
import type { ActionContext, AppStore } from '../state';

export type SupplyContext = Pick<ActionContext, 'db' | 'now' | 'profile'>;

/** The result answers for the days from `from` on. */
export const queryTabletContext = async (
  { db, now, profile }: SupplyContext,
  from: Day = now.day,
): Promise<TabletContext> => ({
  profile,
  today: now.day,
  combinations: await selectCombinationsFrom(db, from),
});

/** The day from which a change of tablets applies: today, unless its dose is already taken. */
export async function queryFirstUntakenDay({ db, now }: SupplyContext): Promise<Day> {
  const dose = await selectDoseByDate(db, now.day);
  return dose?.outcome === 'taken' ? addDays(now.day, 1) : now.day;
}

async function queryVersions(context: ActionContext, amount: number) {
  const firstDay = await queryFirstUntakenDay(context);
  const combinations = await selectCombinationsFrom(context.db, firstDay);
  return { firstDay, versions: combinations.filter((version) => version.amount === amount) };
}

export const saveCombination = (store: AppStore, edit: CombinationEdit) =>
  store.write(async (context) =>
    editCombination(edit, await queryVersions(context, edit.amount), context),
  );

export const deleteCombination = (store: AppStore, amount: number) =>
  store.write(async (context) => {
    const { versions, firstDay } = await queryVersions(context, amount);
    return endCombinations(versions, firstDay, context.now.day);
  });

/** Every planned amount in mg and every amount that has a combination, in ascending order. */
export async function queryCombinationList({ db, now, profile }: SupplyContext) {
  const records = await selectDayRecordsFrom(db, now.day);
  const combinations = (await selectCombinationsFrom(db, now.day)).filter(isCurrentCombination);
  const partsByAmount = new Map(combinations.map(({ amount, parts }) => [amount, parts]));
  return [...new Set([...listPlannedMgAmounts(records, profile, now.day), ...partsByAmount.keys()])]
    .sort((a, b) => a - b)
    .map((amount) => ({ amount, parts: partsByAmount.get(amount) }));
}
