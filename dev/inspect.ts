import { readFile, stat, writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import * as z from 'zod';

import { AMOUNT_SCALE, getMedicine } from '../src/diary/amounts/amount';
import { INR_SCALE } from '../src/diary/inr/reading';
import { computeTimeInRange } from '../src/diary/inr/timeInRange';
import { REPORT_SECTIONS, type TargetRange } from '../src/diary/model';
import { getDoseState, hasDose } from '../src/diary/plan/dose';
import { newProfile, parseTargetRange } from '../src/diary/profile';
import { proposedUnit } from '../src/diary/tablets/drugs';
import { type Day, earlier, later } from '../src/diary/time/day';
import { createReportPeriod } from '../src/diary/trends/reportData';
import { en } from '../src/i18n/en';
import { createAppStore } from '../src/store/createStore';
import { completeSetup } from '../src/store/profile';
import { readReportData } from '../src/store/report';
import type { AppStore } from '../src/store/state';
import { previewImport, readCsvFile, saveImport } from '../src/store/transfer/importCsv';
import { STATUS_LABELS } from '../src/transfer/csv/exportFormat';
import { DEFAULT_IMPORT_OPTIONS } from '../src/transfer/csv/planImport';
import { readEntries } from '../src/transfer/csv/readEntries';
import type { ImportQuestion, SkippedRow } from '../src/transfer/csv/types';
import { FileError } from '../src/transfer/fileText';
import { createNodeDevice } from './node/device';

const USAGE =
  'Usage: inspect FILE [--dates dmy|mdy] [--unit mg|tablet] [--drug NAME] [--range 2-3] [--report OUT.html]';

const optionsSchema = z.object({
  file: z.tuple([z.string()]),
  dates: z.enum(['dmy', 'mdy']).optional(),
  unit: z.enum(['mg', 'tablet']).optional(),
  drug: z.string().trim().min(1).default('Warfarin'),
  range: z.string().default('2-3'),
  report: z.string().optional(),
});

function parseOptions() {
  const option = { type: 'string' } as const;
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { dates: option, unit: option, drug: option, range: option, report: option },
  });
  const { data, error } = optionsSchema.safeParse({ ...values, file: positionals });
  if (error) throw new Error(`${z.prettifyError(error)}\n${USAGE}`);
  return data;
}

function parseRangeOption(text: string): TargetRange {
  const [, low = '', high = ''] = /^(.*)[-–](.*)$/.exec(text) ?? [];
  const range = parseTargetRange({ low, high });
  if (typeof range === 'string')
    throw new Error(`--range ${text} is invalid: ${en.validationErrors[range]}\n${USAGE}`);
  return range;
}

function formatQuestion(question: ImportQuestion): string {
  const text = en.csvImport.questions[question.kind];
  if (question.kind === 'columns') return `The headers do not identify the columns. ${text}`;
  if (question.kind === 'medicine') {
    return `${text} Pass --drug with one of: ${question.names.join(', ')}`;
  }
  const option = question.kind === 'unit' ? '--unit mg|tablet' : '--dates dmy|mdy';
  return `${en.csvImport.example(question.line, question.value)} ${text} Pass ${option}.`;
}

function formatSkippedRow({ line, reason, value }: SkippedRow) {
  return { line, reason: `“${value}”: ${{ ...en.validationErrors, ...en.rowProblems }[reason]}` };
}

async function writeReport(store: AppStore, dates: Day[], outputPath: string) {
  // Imported on demand, because loading echarts doubles the start-up time.
  const { renderReport } = await import('../src/report/renderReport');
  const period = createReportPeriod({ from: dates.reduce(earlier), to: dates.reduce(later) });
  const data = await readReportData(store, {
    ...period,
    sections: [...REPORT_SECTIONS],
    headerName: null,
  });
  await writeFile(outputPath, renderReport(data, store.state.getState().localization).html);
}

async function inspectFile() {
  const {
    file: [path],
    dates,
    unit,
    drug,
    ...options
  } = parseOptions();
  const range = parseRangeOption(options.range);
  const store = createAppStore(createNodeDevice());
  const now = store.now();
  const profile = newProfile(
    { drug, unit: unit ?? proposedUnit(drug), strength: null, ...range },
    now.zone,
  );

  const table = await readCsvFile(
    { size: (await stat(path)).size, bytes: () => readFile(path) },
    now.zone,
  );
  const result = readEntries(table, { dateOrder: dates, unit, strength: null }, profile, now);
  if ('question' in result) throw new Error(formatQuestion(result.question));
  const { entries } = result;
  const skipped = entries.skippedRows.map(formatSkippedRow);
  if (entries.validRowCount === 0) {
    const causes = skipped.slice(0, 10).map(({ line, reason }) => `Line ${line}: ${reason}`);
    throw new Error([en.fileErrors.noRows(), ...causes].join('\n'));
  }

  // The file's last dose stands for the patient's current medicine in the report.
  const currentMedicine = getMedicine(entries.doses.findLast(({ amount }) => amount) ?? profile);
  await store.open();
  await completeSetup(store, { ...profile, ...currentMedicine });
  const preview = await previewImport(store, {
    entries,
    options: { ...DEFAULT_IMPORT_OPTIONS, includeUpcoming: true },
  });
  const { doses, readings } = preview;
  if (options.report) {
    await saveImport(store, preview);
    await writeReport(
      store,
      [...doses, ...readings].map(({ date }) => date),
      options.report,
    );
  }

  return {
    doses: doses.filter(hasDose).map((dose) => ({
      date: dose.date,
      amount: (dose.takenAmount ?? dose.amount ?? 0) / AMOUNT_SCALE,
      unit: dose.unit,
      status: STATUS_LABELS[getDoseState(dose, now.day)],
    })),
    readings: readings.map(({ date, value, sign, comment }) => ({
      date,
      value: value / INR_SCALE,
      sign,
      comment,
    })),
    skipped,
    timeInRange: computeTimeInRange(readings, range)?.percentages.in ?? null,
  };
}

inspectFile().then(
  (output) => console.log(JSON.stringify(output, null, 2)),
  (error: Error) => {
    console.error(
      error instanceof FileError ? en.fileErrors[error.reason](error.detail) : error.message,
    );
    process.exitCode = 1;
  },
);
