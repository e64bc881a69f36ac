import { saveCombination } from '../../src/store/supply/combinations';
import { readPillBox, savePillBoxDays } from '../../src/store/supply/pillBox';
import { saveStockEntry } from '../../src/store/supply/stock';
import { saveNewStrength } from '../../src/store/supply/strengths';
import { readSupplySummary } from '../../src/store/supply/summary';
import { createPatient, toStoredAmount } from './patient';

// These helpers take plain numbers of mg and tablets.

export const addStrength = (app, strengthMg, colour = null) =>
  saveNewStrength(app.store, { strength: toStoredAmount(strengthMg), colour });

/** `countsByStrength` is such as `{ 3: 1, 0.5: 2 }`. */
export const enterCombination = (app, amountMg, countsByStrength) =>
  saveCombination(app.store, {
    amount: toStoredAmount(amountMg),
    parts: Object.entries(countsByStrength).map(([strengthMg, count]) => ({
      strength: toStoredAmount(Number(strengthMg)),
      count: toStoredAmount(count),
    })),
  });

export const countStock = (app, strengthMg, tabletCount, timing = { isAfterDose: false }) =>
  saveStockEntry(app.store, {
    kind: 'count',
    strength: toStoredAmount(strengthMg),
    tabletCount: toStoredAmount(tabletCount),
    ...timing,
  });

export const refillStock = (app, strengthMg, tabletCount) =>
  saveStockEntry(app.store, {
    kind: 'refill',
    strength: toStoredAmount(strengthMg),
    tabletCount: toStoredAmount(tabletCount),
  });

export async function fillPillBox(app, dayCount = 7, firstDay = null) {
  const { days } = await readPillBox(app.store, { firstDay, dayCount });
  return savePillBoxDays(
    app.store,
    days.flatMap(({ contents }) => contents ?? []),
  );
}

export async function readStock(app, strengthMg) {
  const { stocks } = await readSupplySummary(app.store);
  return stocks.find(({ count }) => count.strength === toStoredAmount(strengthMg));
}

/** The stock as the screens word it. */
export async function describeStock(app, strengthMg) {
  const { localization, now } = app.state;
  return localization.f.describeStock(await readStock(app, strengthMg), now.day).join('. ');
}

/** Has 0.5, 1, 3 and 5 mg tablets, and takes 4 mg on Tuesday, Thursday and Saturday, else 3.5 mg. */
export async function createPatientWithStrengths(options) {
  const app = await createPatient({ unit: 'mg', strength: null, ...options });
  await app.savePlan([4, 3.5, 4, 3.5, 3.5, 4, 3.5]);
  await addStrength(app, 0.5, 'white');
  await addStrength(app, 1, 'brown');
  await addStrength(app, 3, 'blue');
  await addStrength(app, 5, 'pink');
  return app;
}

export async function createPatientWithCombinations(options) {
  const app = await createPatientWithStrengths(options);
  await enterCombination(app, 4, { 3: 1, 1: 1 });
  await enterCombination(app, 3.5, { 3: 1, 0.5: 1 });
  return app;
}
