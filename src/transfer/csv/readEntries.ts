import { isSameQuantity } from '../../diary/amounts/amount';
import { getLimits } from '../../diary/amounts/limits';
import type { Profile } from '../../diary/model';
import { hasDose } from '../../diary/plan/dose';
import { compareByDate, type Day } from '../../diary/time/day';
import type { Now } from '../../diary/time/instant';
import { FileError } from '../fileText';
import { detectColumns, parseHeader } from './columns';
import { isExportHeader, unescapeFormula } from './exportFormat';
import { selectAnticoagulants } from './medicineNames';
import { AnswerRequiredError, CellError } from './parseCells';
import { createRowParser, getText, type ParsedRow } from './parseRow';
import type {
  CsvTable,
  ImportAnswers,
  ImportedDose,
  ImportEntries,
  ImportQuestion,
  SkippedRow,
} from './types';

export type ReadResult = { question: ImportQuestion } | { entries: ImportEntries };

const MAX_QUOTED_VALUE_LENGTH = 60;

/** Rows with equal amounts but different times or notes may be two intakes. */
function isSameDose(a: ImportedDose, b: ImportedDose): boolean {
  const getQuantity = (dose: ImportedDose) => ({
    ...dose,
    amount: dose.takenAmount ?? dose.amount ?? 0,
  });
  return (
    isSameQuantity(getQuantity(a), getQuantity(b)) &&
    a.outcome === b.outcome &&
    a.takenAt === b.takenAt &&
    (!a.note || !b.note || a.note === b.note)
  );
}

/** Reduces `rows` to one dose per date, and lists the dates whose doses disagree. */
function mergeDoses(rows: readonly ParsedRow[]) {
  const dosesByDate = new Map<Day, ImportedDose>();
  const notesByDate = new Map<Day, Set<string | null>>();
  const conflictingDates = new Set<Day>();
  for (const { dose } of rows) {
    if (!dose) continue;
    const previous = dosesByDate.get(dose.date);
    if (!previous) {
      dosesByDate.set(dose.date, dose);
      continue;
    }
    if (hasDose(previous) && hasDose(dose) && !isSameDose(previous, dose))
      conflictingDates.add(dose.date);
    const notes = notesByDate.get(dose.date) ?? new Set([previous.note]);
    notesByDate.set(dose.date, notes.add(dose.note));
    if (!hasDose(previous)) dosesByDate.set(dose.date, dose);
  }
  for (const [date, notes] of notesByDate) {
    const dose = dosesByDate.get(date);
    if (dose)
      dosesByDate.set(date, { ...dose, note: [...notes].filter(Boolean).join('; ') || null });
  }
  return { doses: [...dosesByDate.values()].sort(compareByDate), conflictingDates };
}

/** Rows whose doses disagree are skipped whole, with their readings. */
function mergeRows(rows: readonly ParsedRow[]) {
  const { doses, conflictingDates } = mergeDoses(rows);
  const validRows = [];
  const conflictingRows: SkippedRow[] = [];
  for (const row of rows) {
    const { line, dose } = row;
    const isConflicting = dose && conflictingDates.has(dose.date) && hasDose(dose);
    if (isConflicting) conflictingRows.push({ line, reason: 'conflictingDoses', value: dose.date });
    else validRows.push(row);
  }
  const readings = validRows.map(({ reading }) => reading).filter((reading) => reading !== null);
  return {
    doses: conflictingRows.length > 0 ? mergeDoses(validRows).doses : doses,
    readings: readings.sort(compareByDate),
    conflictingRows,
  };
}

const isDateHeader = (cell: string) => !/\d/.test(cell) && parseHeader(cell).field === 'date';

function listMedicineNames({ rows }: CsvTable, drugIndex: number | undefined): string[] {
  if (drugIndex === undefined) return [];
  return [...new Set(rows.map(({ cells }) => getText(cells, drugIndex)))].filter(Boolean);
}

/** Returns the entries of `table`, or the first question that `answers` leaves open. */
export function readEntries(
  table: CsvTable,
  answers: ImportAnswers,
  profile: Profile,
  now: Now,
): ReadResult {
  const detected = detectColumns(table, getLimits({ ...profile, unit: 'mg' }, profile).highest);
  if (!answers.columns && !detected.isCertain) {
    return { question: { kind: 'columns', detected: detected.columns } };
  }
  const columns = answers.columns ?? detected.columns;

  const names = listMedicineNames(table, columns.drug);
  const anticoagulants = isExportHeader(table.header)
    ? new Map(names.map((name) => [name, { drug: unescapeFormula(name), strength: null }]))
    : selectAnticoagulants(names, profile.drug, answers.medicineName);
  if (!anticoagulants) return { question: { kind: 'medicine', names } };

  const parseRow = createRowParser({ table, columns, anticoagulants, answers, profile, now });
  const parsedRows: ParsedRow[] = [];
  const invalidRows: SkippedRow[] = [];
  for (const row of table.rows) {
    try {
      const parsedRow = parseRow(row);
      if (parsedRow) parsedRows.push(parsedRow);
    } catch (error) {
      const { line, cells } = row;
      if (error instanceof AnswerRequiredError) {
        return { question: { kind: error.kind, line, value: error.value } };
      }
      if (!(error instanceof CellError)) throw error;
      // The rows below another header may have other units or columns.
      if (isDateHeader(getText(cells, columns.date)) && parsedRows.length > 0)
        throw new FileError('secondHeader', line);
      invalidRows.push({
        line,
        reason: error.reason,
        value: error.value.slice(0, MAX_QUOTED_VALUE_LENGTH),
      });
    }
  }

  if (parsedRows.length === 0 && invalidRows.length === 0) throw new FileError('noRows');
  const { doses, readings, conflictingRows } = mergeRows(parsedRows);
  const skippedRows = [...invalidRows, ...conflictingRows].sort((a, b) => a.line - b.line);
  const ignoredMedicines = names.filter((name) => !anticoagulants.has(name));
  const validRowCount = parsedRows.length - conflictingRows.length;
  return { entries: { columns, doses, readings, validRowCount, skippedRows, ignoredMedicines } };
}
