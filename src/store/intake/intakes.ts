import {
  selectDayRecords,
  selectDoseByDate,
  selectDoses,
  selectFirstDay,
} from '../../db/dayQueries';
import { confirm, correctTime, removeIntake, setDoseOutcomes } from '../../diary/intake/confirming';
import { recordTakenAmount } from '../../diary/intake/takenAmount';
import type { Dose, Quantity } from '../../diary/model';
import { isDue } from '../../diary/plan/dose';
import { addDays, type Day, earlier, later } from '../../diary/time/day';
import type { WallTime } from '../../diary/time/instant';
import type { AppStore } from '../state';

/** How many unconfirmed days are reviewed at once. Older ones follow when these are marked. */
const MAX_MISSED_COUNT = 120;
const MISSED_PAGE_DAYS = 366;

/** Newest first. */
export const readMissed = (store: AppStore) =>
  store.read(async ({ db, now }) => {
    const firstDay = (await selectFirstDay(db)) ?? now.day;
    const missedDoses: Dose[] = [];
    let to = addDays(now.day, -1);
    while (to >= firstDay && missedDoses.length < MAX_MISSED_COUNT) {
      const page = await selectDoses(db, { from: addDays(to, 1 - MISSED_PAGE_DAYS), to });
      missedDoses.push(...page.filter(isDue).reverse());
      to = addDays(to, -MISSED_PAGE_DAYS);
    }
    return missedDoses.slice(0, MAX_MISSED_COUNT);
  });

export const confirmDose = (store: AppStore, day: Day, at?: WallTime) =>
  store.write(async ({ db, now }) => confirm(await selectDoseByDate(db, day), now, at));

export const editTakenTime = (store: AppStore, day: Day, at: WallTime) =>
  store.write(async ({ db, now }) => correctTime(await selectDoseByDate(db, day), at, now));

export const undoDose = (store: AppStore, day: Day) =>
  store.write(async ({ db, now }) =>
    removeIntake(await selectDayRecords(db, { from: day, to: day }), day, now.day),
  );

export const saveDoseOutcomes = (store: AppStore, days: Day[], outcome: 'taken' | 'notTaken') =>
  store.write(async ({ db, now }) => {
    const span = { from: days.reduce(earlier, now.day), to: days.reduce(later, now.day) };
    const chosenDays = new Set(days);
    const doses = (await selectDoses(db, span)).filter(({ date }) => chosenDays.has(date));
    return setDoseOutcomes(doses, outcome, now);
  });

export const saveTakenAmount = (
  store: AppStore,
  day: Day,
  taken: Quantity,
  { isJustTaken = false } = {},
) =>
  store.write(async (context) =>
    recordTakenAmount(day, await selectDoseByDate(context.db, day), taken, isJustTaken, context),
  );
