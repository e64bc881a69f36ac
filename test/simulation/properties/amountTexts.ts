import assert from 'node:assert/strict';

import { parseAmount } from '../../../src/diary/amounts/amount';
import { addDays, getWeekSpan, listDays } from '../../../src/diary/time/day';
import { createReport } from '../../support/report';
import { convertToMg, isDue } from '../snapshot';

/** Asserts that the first figure in `text`, counted out in the current tablets, is the dose. */
function assertReadsAsDose(text, dose, profile) {
  const amount = dose?.takenAmount ?? dose?.amount;
  const [, figure, label] = /^[X (]*([\d.¼½¾⅛]+)\s?(mg|tab|former|old)?/.exec(text) ?? [];
  const message = `"${text}" is not the dose ${JSON.stringify(dose)}`;
  assert.equal(figure !== undefined, amount > 0, message);
  if (!figure) return;

  const isInMg = label ? label === 'mg' : profile.unit === 'mg';
  const strength = label === 'former' || label === 'old' ? null : profile.strength;
  const shownMg = isInMg ? figure * 10_000 : convertToMg(parseAmount(figure), { strength });
  const expectedMg = convertToMg(amount, dose);
  assert.equal(shownMg, expectedMg, message);
  if (expectedMg === null) assert.equal(parseAmount(figure), amount, message);
}

/** Returns the text of each cell of each table row. */
const parseTableRows = (html) =>
  html
    .split('<tr')
    .slice(1)
    .map((row) =>
      [...row.matchAll(/<t[dh]\b[^>]*>(.*?)<\/t[dh]>/gs)].map(([, cell]) =>
        cell.replace(/<[^>]+>/g, ' ').trim(),
      ),
    );

export const amountTextProperties = {
  "the amount on screen reads as the day's dose": {
    interval: 2,
    check({ app, after: { days, profile, today } }) {
      const { t, f } = app.state.localization;
      for (const date of listDays({ from: addDays(today, -3), to: addDays(today, 3) })) {
        const dose = days.get(date);
        const text = f.formatDoseAmount(dose, profile, today);
        if (text === t.amounts.outdated) assert.ok(isDue(dose) && date >= today, date);
        else assertReadsAsDose(text, dose, profile);
      }
    },
  },
  "the amount in the printed report reads as the day's dose": {
    interval: 20,
    async check({ app, after: { days, profile, today } }) {
      const { f } = app.state.localization;
      const dates = listDays({ from: getWeekSpan(today, f.firstWeekday).from, to: today });
      if (!dates.some((date) => days.get(date)?.amount)) return;
      const { html } = await createReport(app, { periodDays: dates.length, sections: ['doses'] });
      const weekLabel = f.formatDay(dates[0], 'date');
      const [, ...cells] = parseTableRows(html).find(
        (row) => row.length > 7 && row[0].replace(/\s+/g, ' ').startsWith(weekLabel),
      );
      dates.forEach((date, index) => assertReadsAsDose(cells[index], days.get(date), profile));
    },
  },
};
