import { openAsBlob } from 'node:fs';
import { parseArgs } from 'node:util';

import * as z from 'zod';

import { WHOLE } from '../src/diary/amount';
import { doseState, holdsDose } from '../src/diary/dose';
import { proposedUnit } from '../src/diary/drugs';
import { newProfile } from '../src/diary/profile';
import { INR_ONE } from '../src/diary/reading';
import { nowAt } from '../src/diary/time';
import { en } from '../src/i18n/en';
import { readCsvFile } from '../src/store/transfer/importCsv';
import { STATUS_LABELS } from '../src/transfer/csv/exportFormat';
import { DEFAULT_IMPORT_OPTIONS, planImport } from '../src/transfer/csv/planImport';
import { readEntries } from '../src/transfer/csv/readEntries';
import type { ImportQuestion, SkippedRow } from '../src/transfer/csv/types';
import { FileError } from '../src/transfer/fileText';

const USAGE = 'Usage: inspect FILE [--dates dmy|mdy] [--unit mg|tablet] [--drug NAME]';

const optionsSchema = z.object({
  file: z.tuple([z.string()]),
  dates: z.enum(['dmy', 'mdy']).optional(),
  unit: z.enum(['mg', 'tablet']).optional(),
  drug: z.string().trim().min(1).default('Warfarin'),
});

function parseOptions() {
  const stringOption = { type: 'string' } as const;
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { dates: stringOption, unit: stringOption, drug: stringOption },
  });
  const { data, error } = optionsSchema.safeParse({ ...values, file: positionals });
  if (error) throw new Error(`${z.prettifyError(error)}\n${USAGE}`);
  return data;
}

function formatQuestion(question: ImportQuestion): string {
  const text = en.csvImport.questions[question.kind];
  if (question.kind === 'columns') return `The headers do not identify the columns. ${text}`;
  if (question.kind === 'medicine')
    return `${text} Pass --drug with one of: ${question.names.join(', ')}`;
  const option = question.kind === 'unit' ? '--unit mg|tablet' : '--dates dmy|mdy';
  return `${en.csvImport.example(question.line, question.value)} ${text} Pass ${option}.`;
}

function formatSkippedRow({ line, reason, value }: SkippedRow) {
  return { line, reason: `“${value}”: ${{ ...en.refusals, ...en.rowProblems }[reason]}` };
}

async function inspectFile() {
  const { file, dates, unit, drug } = parseOptions();
  const now = nowAt(Date.now(), new Intl.DateTimeFormat().resolvedOptions().timeZone);
  const profile = newProfile({ drug, unit: unit ?? proposedUnit(drug), strength: null }, now.zone);
  const table = await readCsvFile(await openAsBlob(file[0]), now.zone);
  const result = readEntries(table, { dateOrder: dates, unit, strength: null }, profile, now);
  if ('question' in result) throw new Error(formatQuestion(result.question));

  const skipped = result.entries.skippedRows.map(formatSkippedRow);
  if (result.entries.validRowCount === 0) {
    const causes = skipped.slice(0, 10).map(({ line, reason }) => `Line ${line}: ${reason}`);
    throw new Error([en.fileErrors.noRows(), ...causes].join('\n'));
  }
  const { doses, readings } = planImport(
    result.entries,
    { doses: [], readings: [], openChecks: [] },
    { ...DEFAULT_IMPORT_OPTIONS, includeUpcoming: true },
    { now, newId: () => crypto.randomUUID() },
  ).change;

  return {
    doses: doses.filter(holdsDose).map((dose) => ({
      date: dose.date,
      amount: (dose.takenAmount ?? dose.amount ?? 0) / WHOLE,
      unit: dose.unit,
      status: STATUS_LABELS[doseState(dose, now.day)],
    })),
    readings: readings.map(({ date, value, sign, comment }) => ({
      date,
      value: value / INR_ONE,
      sign,
      comment,
    })),
    skipped,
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
