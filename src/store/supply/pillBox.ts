import { selectDayRecords } from '../../db/dayQueries';
import { selectPillBoxDaysFrom } from '../../db/supplyQueries';
import type { PillBoxDay } from '../../diary/model';
import { createDayResolver } from '../../diary/plan/resolveDay';
import { findAmountWithoutCombination } from '../../diary/supply/dayTablets';
import { buildPillBoxDay, listPillBoxMismatches } from '../../diary/supply/pillBox';
import { addDays, type Day, getLaterDay, listDays, MIN_DAY } from '../../diary/time/day';
import type { AppStore } from '../state';
import { queryFirstUntakenDay, queryTabletContext, type SupplyContext } from './combinations';

/** `lastDay` is null if no day from today on is marked as filled. */
export async function queryPillBoxStatus(context: SupplyContext) {
  const { db, now } = context;
  const filledDays = await selectPillBoxDaysFrom(db, now.day);
  const lastDay = filledDays.at(-1)?.date ?? null;
  if (!lastDay) return { lastDay, mismatches: [] };
  const resolveDay = createDayResolver(await selectDayRecords(db, { from: now.day, to: lastDay }));
  const tabletContext = await queryTabletContext(context);
  return { lastDay, mismatches: listPillBoxMismatches(filledDays, resolveDay, tabletContext) };
}

/** A null `firstDay` means the first day that is neither taken nor filled. */
export type PillBoxOptions = { firstDay: Day | null; dayCount: number };

export const readPillBox = (store: AppStore, { firstDay, dayCount }: PillBoxOptions) =>
  store.read(async (context) => {
    const status = await queryPillBoxStatus(context);
    const dayAfterFilled = status.lastDay && addDays(status.lastDay, 1);
    const defaultDay = dayAfterFilled ?? (await queryFirstUntakenDay(context));
    const from = getLaterDay(firstDay ?? defaultDay, context.now.day);
    const span = { from, to: addDays(from, dayCount - 1) };
    const resolveDay = createDayResolver(await selectDayRecords(context.db, span));
    const tabletContext = await queryTabletContext(context);
    const filledDates = (await selectPillBoxDaysFrom(context.db, from)).map(({ date }) => date);
    const days = listDays(span).map((date) => {
      const dose = resolveDay(date);
      const contents = buildPillBoxDay(date, dose, tabletContext);
      return { date, dose, contents, isFilled: filledDates.includes(date) };
    });
    const missingAmounts = days.flatMap(
      ({ dose, contents }) =>
        (dose && contents && findAmountWithoutCombination(dose, tabletContext)) ?? [],
    );
    return { status, span, days, missingAmounts: [...new Set(missingAmounts)] };
  });

export type PillBox = Awaited<ReturnType<typeof readPillBox>>;

/** Saves `days` as the screen showed them, so that a change since then shows as a mismatch. */
export const savePillBoxDays = (store: AppStore, days: PillBoxDay[]) =>
  store.write(async ({ db, now }) => {
    const storedDates = (await selectPillBoxDaysFrom(db, MIN_DAY)).map(({ date }) => date);
    // Yesterday is kept, because a flight west can make it today again.
    const removedPillBoxDays = storedDates.filter((date) => date < addDays(now.day, -1));
    return { removedPillBoxDays, pillBoxDays: days };
  });

export const clearPillBox = (store: AppStore) =>
  store.write(async ({ db }) => ({
    removedPillBoxDays: (await selectPillBoxDaysFrom(db, MIN_DAY)).map(({ date }) => date),
  }));
