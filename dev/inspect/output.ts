import { writeFile } from 'node:fs/promises';

import { AMOUNT_SCALE, getMilligrams } from '../../src/diary/amounts/amount';
import { INR_SCALE } from '../../src/diary/inr/reading';
import { computeTimeInRange } from '../../src/diary/inr/timeInRange';
import {
  type Dose,
  NO_PATIENT_DETAILS,
  type Note,
  type Reading,
  REPORT_SECTIONS,
  type TargetRange,
} from '../../src/diary/model';
import { getDoseState, hasDose } from '../../src/diary/plan/dose';
import { type Day, getEnclosingSpan } from '../../src/diary/time/day';
import { compareByStartDate } from '../../src/diary/time/period';
import { createReportPeriod } from '../../src/diary/trends/reportData';
import { en } from '../../src/i18n/en';
import { readReportData } from '../../src/store/report';
import type { AppStore } from '../../src/store/state';
import { STATUS_LABELS } from '../../src/transfer/export/exportFormat';

type Entries = { doses: Dose[]; readings: Reading[]; notes: Note[] };

export const selectEntriesThrough = (
  { doses, readings, notes }: Entries,
  lastDay: Day,
): Entries => ({
  doses: doses.filter(({ date }) => date <= lastDay),
  readings: readings.filter(({ date }) => date <= lastDay),
  notes: notes.filter(({ startDate }) => startDate <= lastDay).sort(compareByStartDate),
});

function formatDose(dose: Dose, today: Day) {
  const amount = dose.takenAmount ?? dose.amount ?? 0;
  return {
    date: dose.date,
    amount: amount / AMOUNT_SCALE,
    unit: dose.unit,
    mg: getMilligrams(amount, dose),
    status: STATUS_LABELS[getDoseState(dose, today)],
  };
}

const formatNote = ({ startDate: date, endDate, text }: Note) =>
  endDate === date ? { date, text } : { date, text, endDate };

export const formatDiary = (
  { doses, readings, notes }: Entries,
  today: Day,
  range: TargetRange,
) => ({
  doses: doses.filter(hasDose).map((dose) => formatDose(dose, today)),
  readings: readings.map(({ date, value, sign, source, comment }) => ({
    date,
    value: value / INR_SCALE,
    sign,
    source,
    comment,
  })),
  notes: notes.map(formatNote),
  timeInRange: computeTimeInRange(readings, range)?.percentages.in ?? null,
});

/** Writes the report of the diary in `store` over the dates of `doses` and `readings`. */
export async function writeReport(
  store: AppStore,
  { doses, readings }: Entries,
  outputPath: string,
) {
  // Imported on demand, because loading echarts doubles the start-up time.
  const { renderReport } = await import('../../src/report/renderReport');
  const dates = [...doses, ...readings].map(({ date }) => date);
  if (dates.length === 0) throw new Error(en.validationErrors.emptyPeriod);
  const period = createReportPeriod(getEnclosingSpan(dates));
  const data = await readReportData(store, {
    ...period,
    sections: [...REPORT_SECTIONS],
    ...NO_PATIENT_DETAILS,
  });
  const { html } = await renderReport(data, store.state.getState().localization);
  await writeFile(outputPath, html);
}
