import Papa from 'papaparse';

import { selectDoseAggregates } from '../../../src/db/trendQueries';
import { addDays, indexByDate, listDays } from '../../../src/diary/time/day';
import { readDoseSheetData } from '../../../src/store/doseSheet';
import { readMonth } from '../../../src/store/plan/doses';
import { readReportData } from '../../../src/store/report';
import { createCsvFile } from '../../../src/store/transfer/exportFiles';
import { toStoredAmount } from '../../support/patient';
import { createBackupText } from '../../support/transfer';
import { assertEqual, formatActual, formatDose, isDue } from '../snapshot';

const createSpanAround = (day, dayCount) => ({
  from: addDays(day, -dayCount),
  to: addDays(day, dayCount),
});

/** Asserts that a view's `doses` are the snapshot's on every day of `span`. */
function assertSameDoses(doses, span, { days }, format = formatDose) {
  const dosesByDate = indexByDate(doses);
  for (const date of listDays(span)) {
    assertEqual(format(dosesByDate.get(date)), format(days.get(date)), date);
  }
}

/** Asserts that a file's `doses` have the snapshot's amount and outcome on every day up to `to`. */
function assertFileDoses(doses, to, snapshot) {
  const [from = to] = snapshot.days.keys();
  const format = (dose) => `${formatActual(dose)} taken=${dose?.outcome === 'taken'}`;
  assertSameDoses(doses, { from, to }, snapshot, format);
}

export const agreementProperties = {
  'Today agrees on every day': {
    check({ after }) {
      assertSameDoses(after.overview.doses, createSpanAround(after.today, 6), after);
    },
  },
  'Calendar and the dose editor agree on every day': {
    interval: 4,
    async check({ app, after, changedDays: [day = after.today] }) {
      const { month, doses } = await readMonth(app.store, day);
      assertSameDoses(doses, month, after);
      assertEqual(formatDose(await app.readDose(day)), formatDose(after.days.get(day)), day);
    },
  },
  'the dose sheet agrees on every day': {
    interval: 10,
    async check({ app, after }) {
      if (!isDue(after.days.get(addDays(after.today, 1)))) return;
      const { span, doses } = await readDoseSheetData(app.store);
      assertSameDoses(doses, span, after);
    },
  },
  'the report and its chart agree on every day': {
    interval: 10,
    async check({ app, after }) {
      const span = { from: addDays(after.today, -29), to: after.today };
      const expectedDoses = listDays(span).flatMap((date) => after.days.get(date) ?? []);
      if (!expectedDoses.some(({ amount }) => amount)) return;
      const options = { periodDays: 30, periodEnd: span.to, sections: ['doses'], headerName: null };
      const { doses, trends } = await readReportData(app.store, options);
      assertSameDoses(doses, span, after);
      const takenDoses = expectedDoses.filter(({ outcome }) => outcome === 'taken');
      assertEqual(trends.takenCount, takenDoses.length, 'takenCount');
    },
  },
  'the chart has the amount of every unanswered day': {
    interval: 10,
    async check({ app, after }) {
      const span = createSpanAround(after.today, 20);
      const options = { grouping: 'day', firstWeekday: 1, today: after.today };
      const aggregates = await app.store.read(({ db }) => selectDoseAggregates(db, span, options));
      const aggregatesByDate = new Map(
        aggregates.map((aggregate) => [aggregate.bucketStart, aggregate]),
      );
      for (const date of listDays(span)) {
        const dose = after.days.get(date);
        assertEqual(
          aggregatesByDate.get(date)?.unconfirmedSum ?? 0,
          isDue(dose) ? dose.amount : 0,
          date,
        );
      }
    },
  },
  'the export agrees on every day': {
    interval: 10,
    async check({ app, after }) {
      const { data: rows } = Papa.parse((await createCsvFile(app.store)).text, { header: true });
      const doses = rows
        .filter((row) => row.dose)
        .map((row) => ({
          ...row,
          amount: toStoredAmount(row.dose),
          strength: toStoredAmount(row.strength_mg || null),
          outcome: row.status.replace(' late', ''),
        }));
      assertFileDoses(doses, addDays(after.today, 30), after);
    },
  },
  "a backup's doses agree on every day up to today": {
    interval: 10,
    async check({ app, after }) {
      const doses = JSON.parse(await createBackupText(app)).doses.map((record) => ({
        date: record.date,
        amount: toStoredAmount(record.takenAmount ?? record.amount),
        drug: record.drugName,
        unit: record.unit,
        strength: toStoredAmount(record.tabletStrengthMg),
        outcome: record.status,
      }));
      assertFileDoses(doses, after.today, after);
    },
  },
};
