import type { Profile } from '../../../diary/model';
import { isMedicineName } from '../cells/medicineNames';
import { parseHeader } from '../cells/parseHeader';
import { splitWords, UNITS } from '../cells/vocabulary';
import type { Columns, ImportAnswers, ImportContext, ImportQuestion, Table } from '../types';
import { isAppleHealthHeader, readAppleHealth } from './appleHealth';
import { listColumnValues } from './columnCells';
import {
  detectColumns,
  hasAmountColumn,
  hasRequiredColumns,
  holdsMostly,
  isNameHeader,
  mapColumns,
} from './detectColumns';
import type { Layout } from './layout';
import { isMedTimerTable, readMedTimer } from './medTimer';
import { isMyTherapyHeader, readMyTherapy } from './myTherapy';
import { assertSinglePatient } from './patientColumn';
import { readSpreadsheet } from './spreadsheet';

const NAME_SAMPLE_COUNT = 50;

/** True if the headers of `table` name its dates, and its doses or INRs. */
export function isKnownLayout(table: Table): boolean {
  if (isMedTimerTable(table) || isMyTherapyHeader(table.header)) return true;
  const columns = mapColumns(table);
  return hasRequiredColumns(columns) && !isDoseColumnDoubtful(table, columns);
}

function mayNameMedicine({ header, rows }: Table, columnIndex: number, profileDrug: string) {
  const label = header[columnIndex] ?? '';
  if (parseHeader(label).field === 'comment') return false;
  const texts = listColumnValues(rows, columnIndex, NAME_SAMPLE_COUNT).filter((cell) =>
    /[^\d\s.,]/.test(cell),
  );
  return isNameHeader(label)
    ? texts.length > 0
    : texts.some((cell) => isMedicineName(cell, profileDrug));
}

/** True if the dose header is a word such as "Amount" and nothing else in `table` suggests doses. */
function isDoseColumnDoubtful(table: Table, columns: Columns): boolean {
  const hasUnit = (cell: string) =>
    splitWords(cell.replace(/\d/g, ' ')).some((word) => UNITS.has(word));
  return (
    !!parseHeader(table.header[columns.indexOf('dose')] ?? '').isVague &&
    !columns.some((field) => field === 'inr' || field === 'drug' || field === 'strength') &&
    !holdsMostly(table, columns.indexOf('unit'), hasUnit) &&
    !holdsMostly(table, columns.indexOf('dose'), hasUnit)
  );
}

function resolveColumns(
  table: Table,
  answers: ImportAnswers,
  profile: Profile,
): Columns | ImportQuestion {
  let chosen = answers.columns;
  if (!chosen) {
    const { columns: detected, isCertain } = detectColumns(table, profile);
    if (!isCertain) return { kind: 'columns', detected };
    if (!answers.isAmountDose && isDoseColumnDoubtful(table, detected)) {
      return answers.isAmountDose === undefined
        ? { kind: 'amountColumn', columnIndex: detected.indexOf('dose') }
        : { kind: 'columns', detected: detected.map((field) => (field === 'dose' ? null : field)) };
    }
    chosen = detected;
  }

  const { medicineColumns = {} } = answers;
  const columns = chosen.map((field, index) => (medicineColumns[index] ? 'drug' : field));
  if (columns.includes('drug') || !hasAmountColumn(columns)) return columns;
  const columnIndex = columns.findIndex(
    (field, index) =>
      !field && !(index in medicineColumns) && mayNameMedicine(table, index, profile.drug),
  );
  return columnIndex < 0 ? columns : { kind: 'medicineColumn', columnIndex };
}

/** Runs the reader for the layout of `table`, or returns the question that decides its columns. */
export function selectLayout(
  table: Table,
  { answers, profile, now }: ImportContext,
): Layout | ImportQuestion {
  assertSinglePatient(table);
  if (isMedTimerTable(table)) return readMedTimer(table, now.zone);
  if (isMyTherapyHeader(table.header)) return readMyTherapy(table);
  if (isAppleHealthHeader(table.header)) return readAppleHealth(table);
  const columns = resolveColumns(table, answers, profile);
  return Array.isArray(columns) ? readSpreadsheet(table, columns) : columns;
}
