import assert from 'node:assert/strict';

import { parseAmount } from '../../../src/diary/amounts/amount';
import { findShownCombination } from '../../../src/diary/supply/dayTablets';
import { computeStock } from '../../../src/diary/supply/stock';
import { addDays, MIN_DAY } from '../../../src/diary/time/day';
import { readDoseSheetData } from '../../../src/store/doseSheet';
import { readPillBox } from '../../../src/store/supply/pillBox';
import { queryStocks } from '../../../src/store/supply/stock';
import { readSupplyAlerts } from '../../../src/store/supply/summary';
import { toStoredAmount } from '../../support/patient';
import { assertEqual, convertToMg, formatPlanned, isAnswered, isDue } from '../snapshot';
import { getDoseDate } from './reminders';

/** Reads "1 × 3 mg + ½ × 1 mg" in `text`, if it is there, and compares it with the dose of `date`. */
function assertTabletsAddUp(text, date, { days, profile }) {
  const parts = [...text.matchAll(/(\S+)\s×\s(\S+)\smg/g)].map((match) =>
    match.slice(1).map(parseAmount),
  );
  if (parts.length === 0) return;
  const dose = days.get(date);
  const totalMg =
    parts.reduce((sum, [count, strength]) => sum + count * strength, 0) / toStoredAmount(1);
  assertEqual(totalMg, convertToMg(dose.takenAmount ?? dose.amount, dose), `${text} on ${date}`);
  if (!isDue(dose)) return;
  const ownStrengths = [profile, ...profile.strengths].map(({ strength }) => strength);
  for (const [, strength] of parts) {
    assert.ok(ownStrengths.includes(strength), `${text} on ${date} has a former strength`);
  }
}

function assertCombinationsAddUp(doses, context, { app, after }) {
  for (const dose of doses) {
    const parts = findShownCombination(dose, context) ?? [];
    assertTabletsAddUp(app.state.localization.f.formatTablets(parts), dose.date, after);
  }
}

/** A Skip and an empty day both leave a compartment empty. */
const formatContents = (day) => (day?.amount ? formatPlanned(day) : 'empty');

export const supplyProperties = {
  "the tablets on Today and in reminders add up to the day's amount": {
    check(step) {
      const { overview, profile, today } = step.after;
      const todaysDoses = overview.doses.filter(({ date }) => date === today);
      assertCombinationsAddUp(todaysDoses, { ...overview, profile, today }, step);
      const { pending, tray } = step.app.device.reminders;
      for (const notification of [...pending.values(), ...tray.values()]) {
        assertTabletsAddUp(notification.body, getDoseDate(notification), step.after);
      }
    },
  },
  "the tablets on the dose sheet and for the pill box add up to the day's amount": {
    interval: 4,
    async check(step) {
      const { store, state } = step.app;
      const sheet = await readDoseSheetData(store);
      assertCombinationsAddUp(sheet.doses, sheet, step);
      const { days } = await readPillBox(store, { firstDay: step.after.today, dayCount: 7 });
      for (const { date, contents } of days) {
        assertTabletsAddUp(
          state.localization.f.formatTablets(contents?.parts ?? []),
          date,
          step.after,
        );
      }
    },
  },
  'a filled day whose amount has changed is reported': {
    async check({ app, after: { diary, days, today } }) {
      const changedDays = diary.pillBoxDays
        .filter(({ date }) => date >= today && !isAnswered(days.get(date)))
        .filter((filled) => formatContents(filled) !== formatContents(days.get(filled.date)));
      if (changedDays.length === 0) return;
      const { mismatches } = await readSupplyAlerts(app.store);
      for (const { date } of changedDays) {
        assert.ok(
          mismatches.some(({ filled }) => filled.date === date),
          `${date} is not reported`,
        );
      }
    },
  },
  'checkpoints give the same stock as reading every day': {
    interval: 2,
    async check({ app, after: { diary, days, profile, today } }) {
      const checkpoint = { untilDate: MIN_DAY, usedCount: 0, unknownDate: null };
      for (const { count, balance } of await app.store.read((context) => queryStocks(context, 1))) {
        const refillCount = diary.stockEntries
          .filter(({ kind, strength }) => kind === 'refill' && strength === count.strength)
          .reduce((sum, { tabletCount }) => sum + tabletCount, 0);
        const doses = [...days.values()].filter(({ date }) => date <= addDays(today, 1));
        const expected = computeStock(
          { count, checkpoint, refillCount },
          { doses },
          { ...diary, profile, today },
        );
        assertEqual(balance, expected.balance, `The balance of strength ${count.strength}`);
      }
    },
  },
};
