import { getMedicine } from '../../src/diary/amounts/amount';
import type { SetupAnswers } from '../../src/diary/profile';
import { getDefaultUnit } from '../../src/diary/tablets/drugs';
import { MAX_DAY } from '../../src/diary/time/day';
import { en } from '../../src/i18n/en';
import { getColumnName, prefixSheet } from '../../src/screens/import/tableTexts';
import { createAppStore } from '../../src/store/createStore';
import { completeSetup } from '../../src/store/profile';
import {
  previewImport,
  readImportEntries,
  readTableFile,
  saveImport,
} from '../../src/store/transfer/importFile';
import { DEFAULT_IMPORT_OPTIONS } from '../../src/transfer/import/change/options';
import type {
  ImportAnswers,
  ImportQuestion,
  SkippedRow,
  Table,
} from '../../src/transfer/import/types';
import { createNodeDevice } from '../node/device';
import { openInputFile } from './inputFile';
import type { InspectOptions } from './options';
import { formatDiary, selectEntriesThrough, writeReport } from './output';

const MAX_LISTED_CAUSE_COUNT = 10;
const COLUMNS_HINT = 'Pass --columns with a field or "-" for each column, such as date,dose,-,inr.';

function formatQuestion(question: ImportQuestion, table: Table): string {
  const text = en.csvImport.questions[question.kind];
  if (question.kind === 'columns')
    return `The headers do not identify the columns. ${text} ${COLUMNS_HINT}`;
  if (question.kind === 'medicine')
    return `${text} Pass --drug with one of: ${question.names.join(', ')}`;
  if ('columnIndex' in question)
    return `Column “${getColumnName(table, question.columnIndex, en)}”: ${text} ${COLUMNS_HINT}`;
  if (question.kind === 'strength') throw new Error('answers.strength is missing');
  const options = {
    dateOrder: '--dates dmy|mdy',
    unit: '--unit mg|tablet',
    doseMeaning: '--doses day|until-next|weekly',
  };
  const example = prefixSheet(question, en.csvImport.example(question.line, question.value), en);
  return `${example} ${text} Pass ${options[question.kind]}.`;
}

function formatSkippedRow({ sheet, line, reason, value }: SkippedRow) {
  return {
    sheet,
    line,
    reason: `“${value}”: ${{ ...en.validationErrors, ...en.rowProblems }[reason]}`,
  };
}

function createAnswers(
  { dates, unit, doses, columns }: InspectOptions,
  { header }: Table,
): ImportAnswers {
  if (columns && columns.length !== header.length)
    throw new Error(
      `--columns lists ${columns.length} columns, but the file has ${header.length}.`,
    );
  const medicineColumns = columns && Object.fromEntries(columns.map((_, index) => [index, false]));
  return { dateOrder: dates, unit, doseMeaning: doses, strength: null, columns, medicineColumns };
}

async function openEmptyDiary(answers: SetupAnswers, { clock }: InspectOptions) {
  const store = createAppStore({ ...createNodeDevice(), clock });
  await store.open();
  await completeSetup(store, answers);
  return store;
}

/** Runs the app's importer on a CSV file, a workbook or a zip. */
export async function inspectSpreadsheet(options: InspectOptions) {
  const { path, drug, range } = options;
  const medicine = { drug, unit: options.unit ?? getDefaultUnit(drug), strength: null };
  const store = await openEmptyDiary({ ...medicine, ...range }, options);

  const [table] = await readTableFile(await openInputFile(path));
  const result = await readImportEntries(store, table, createAnswers(options, table));
  if ('question' in result) throw new Error(formatQuestion(result.question, table));
  const { entries } = result;
  const skipped = entries.skippedRows.concat(entries.skippedWeekdays).map(formatSkippedRow);
  if (entries.validRowCount === 0) {
    const causes = skipped
      .slice(0, MAX_LISTED_CAUSE_COUNT)
      .map(({ line, reason }) => `Line ${line}: ${reason}`);
    throw new Error([en.fileErrors.noRows(), ...causes].join('\n'));
  }

  const preview = await previewImport(store, {
    entries,
    options: { ...DEFAULT_IMPORT_OPTIONS, includeUpcoming: true },
  });
  const shownEntries = selectEntriesThrough(
    { ...preview, notes: preview.change.notes ?? [] },
    options.through ?? MAX_DAY,
  );
  if (options.report) {
    // The file's last dose stands for the patient's current medicine.
    const currentMedicine = getMedicine(entries.doses.findLast(({ amount }) => amount) ?? medicine);
    const reportStore = await openEmptyDiary({ ...currentMedicine, ...range }, options);
    await saveImport(reportStore, preview);
    await writeReport(reportStore, shownEntries, options.report);
  }

  const { columnIndexes, names, cells } = entries.leftOut;
  const columns = columnIndexes.map((index) => getColumnName(table, index, en));
  return {
    output: { ...formatDiary(shownEntries, store.now().day, range), skipped },
    leftOut: [
      ...table.leftOutSheetNames.map((name) => `sheet “${name}”`),
      ...columns.map((name) => `column “${name}”`),
      ...names.map((name) => `rows of “${name}”`),
      ...cells.map((cell) => prefixSheet(cell, en.csvImport.line(cell.line, cell.value), en)),
    ],
  };
}
