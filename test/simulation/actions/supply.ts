import * as fc from 'fast-check';

import { listCountableStrengths, listStrengths } from '../../../src/diary/supply/strengths';
import { deleteCombination, saveCombination } from '../../../src/store/supply/combinations';
import { clearPillBox } from '../../../src/store/supply/pillBox';
import { deleteStockEntry, saveStockEntry } from '../../../src/store/supply/stock';
import { deleteStrength, saveTabletColour } from '../../../src/store/supply/strengths';
import { readSupplySummary } from '../../../src/store/supply/summary';
import { toStoredAmount } from '../../support/patient';
import { addStrength, fillPillBox } from '../../support/supply';
import { index, recentDayOffset, selectItem } from '../inputs';
import { assertEqual, convertToMg, formatPlanned, listChangedDays } from '../snapshot';

/** Fills `amount` from `strengths` in turn. The result may fall short, which must be refused. */
function fillGreedily(amount, strengths) {
  let remainingMg = amount;
  return strengths.map((strength, strengthIndex) => {
    const step = strengthIndex === strengths.length - 1 ? 0.25 : 1;
    const count = Math.floor(remainingMg / strength / step) * step;
    remainingMg -= count * strength;
    return { strength, count: toStoredAmount(count) };
  });
}

const readBalances = async (app) =>
  new Map(
    (await readSupplySummary(app.store)).stocks.map(({ count, balance }) => [
      count.strength,
      balance,
    ]),
  );

export const supplyActions = {
  addStrength: {
    weight: 3,
    input: { strengthMg: fc.constantFrom(0.5, 1, 3) },
    prepare: ({ app, before }, { strengthMg }) => ({
      namedDays: [{ startDate: before.today }],
      run: () => addStrength(app, strengthMg, 'blue'),
      check({ after }) {
        assertEqual(listChangedDays(before, after, formatPlanned).join(), '', 'Changed amounts');
      },
    }),
  },
  removeStrength: {
    weight: 6,
    input: { index },
    prepare({ app, before }, input) {
      const listed = selectItem(before.profile.strengths, input.index);
      return listed && { run: () => deleteStrength(app.store, listed.strength) };
    },
  },
  changeColour: {
    weight: 1,
    input: { index, colour: fc.constantFrom('pink', null) },
    prepare({ app, before }, input) {
      const listed = selectItem(listStrengths(before.profile), input.index);
      return (
        listed && {
          run: () => saveTabletColour(app.store, { ...listed, colour: input.colour }),
          check: ({ after }) =>
            assertEqual(
              selectItem(after.profile.strengths, input.index).colour,
              input.colour,
              'colour',
            ),
        }
      );
    },
  },
  enterCombination: {
    weight: 5,
    input: { dayOffset: recentDayOffset, isStrongestFirst: fc.boolean() },
    async prepare({ app, before, day }, { isStrongestFirst }) {
      const dose = before.days.get(day);
      const amount = dose && convertToMg(dose.takenAmount ?? dose.amount, dose);
      if (!amount) return null;
      const strengths = listStrengths(before.profile).map(({ strength }) => strength);
      const parts = fillGreedily(amount, isStrongestFirst ? strengths.reverse() : strengths);
      const previous = before.diary.combinations.findLast(
        (combination) => combination.amount === amount,
      );
      const previousBalances =
        previous?.createdAt.slice(0, 10) < before.today ? await readBalances(app) : [];
      return {
        run: () => saveCombination(app.store, { amount, parts }),
        async check() {
          for (const [strength, balance] of previousBalances) {
            if (balance !== null)
              assertEqual((await readBalances(app)).get(strength), balance, 'balance');
          }
        },
      };
    },
  },
  removeCombination: {
    weight: 5,
    input: { index },
    prepare({ app, before }, input) {
      const combination = selectItem(before.overview.combinations, input.index);
      return combination && { run: () => deleteCombination(app.store, combination.amount) };
    },
  },
  addStockEntry: {
    weight: 4,
    input: {
      index,
      entryKind: fc.constantFrom('count', 'refill'),
      tabletCount: fc.constantFrom(28, 0, 6.5, 500),
      isAfterDose: fc.boolean(),
    },
    prepare({ app, before }, input) {
      const strength = selectItem(listCountableStrengths(before.profile), input.index);
      if (strength === undefined) return null;
      const { entryKind: kind, tabletCount, isAfterDose } = input;
      return {
        run: () =>
          saveStockEntry(app.store, {
            kind,
            strength,
            tabletCount: toStoredAmount(tabletCount),
            isAfterDose,
          }),
      };
    },
  },
  removeStockEntry: {
    weight: 6,
    input: { index },
    prepare({ app, before }, input) {
      const entry = selectItem(before.diary.stockEntries, input.index);
      return (
        entry && {
          run: () => deleteStockEntry(app.store, entry),
          check: ({ after }) =>
            assertEqual(
              after.diary.stockEntries.find(({ id }) => id === entry.id),
              undefined,
              entry.id,
            ),
        }
      );
    },
  },
  emptyPillBox: {
    weight: 1,
    prepare: ({ app }) => ({
      run: () => clearPillBox(app.store),
      check: ({ after }) => assertEqual(after.diary.pillBoxDays.length, 0, 'pillBoxDays'),
    }),
  },
  fillPillBox: {
    weight: 1,
    input: { dayCount: fc.constantFrom(7, 14) },
    prepare: ({ app, day }, { dayCount }) => ({
      run: () => fillPillBox(app, dayCount, day),
      async check({ result: { pillBoxDays } }) {
        const { mismatches } = (await readSupplySummary(app.store)).pillBox;
        const isRefilled = ({ filled }) => pillBoxDays.some(({ date }) => date === filled.date);
        assertEqual(mismatches.filter(isRefilled).length, 0, 'Mismatches straight after filling');
      },
    }),
  },
};
