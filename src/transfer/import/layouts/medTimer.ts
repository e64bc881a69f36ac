import { memoize } from '../../../memoize';
import { FileError } from '../../inputFile';
import { CellError, getText } from '../cells/parseCells';
import { parseHeader } from '../cells/parseHeader';
import type { Field, Row, Table } from '../types';
import { listColumnValues } from './columnCells';
import { BLANK_FIELDS, type Layout, type RowText } from './layout';
import { convertDigits, parseLocalTimestamp, resolveTimestamp } from './medTimerTimes';

// Headers are translated, so columns are read by position.
const REMINDED_INDEX = 0;
const NAME_INDEX = 1;
const DOSAGE_INDEX = 2;
const TAKEN_INDEX = 3;
const NOTE_INDEX = 6;

/** What each of the first four headers may mean, if it is in one of the app's languages. */
const EXPECTED_FIELDS: Field[][] = [
  ['time', 'scheduledTime'],
  ['drug'],
  ['dose'],
  ['status', 'takenAt'],
];

const SAMPLE_ROW_COUNT = 20;
const ISO_TIMESTAMP_START = /^\s*\d{4}-\d\d-\d\d[T ]\d\d:/;
const EMBEDDED_UTC_CELL = /;\d{4}-\d\d-\d\dT\d\d:/;
const THREE_NUMBERS = /^\D*\d+\D+\d+\D+\d/;
const CYCLE_SUFFIX = / ?\(\d{1,3}\/\d{1,3}\)$/;
/** The first exports have this in place of the time taken. */
const TAKEN_MARK = 'x';

/** Exports since December 2024 end with the reminded and taken times in UTC. */
const findUtcIndex = (header: readonly string[]) =>
  header.findIndex((cell) => /iso.?8601/i.test(cell));

const isTakenCell = (cell: string) => cell === TAKEN_MARK || !!parseLocalTimestamp(cell);

const startsRecord = ({ cells }: Row) =>
  cells.length > DOSAGE_INDEX && !!parseLocalTimestamp(getText(cells, REMINDED_INDEX));

/** An export without the UTC columns is recognised by the form of its four columns. */
export function isMedTimerTable({ header, rows }: Pick<Table, 'header' | 'rows'>): boolean {
  if (findUtcIndex(header) > TAKEN_INDEX) return true;
  const labels = header.slice(0, header.findLastIndex((label) => label.trim()) + 1);
  if (labels.length !== EXPECTED_FIELDS.length || labels.some((label) => /\d/.test(label)))
    return false;
  const parsedHeaders = labels.map(parseHeader);
  const fitsHeaders = parsedHeaders.every(
    ({ field, unit, drug }, index) =>
      !unit && !drug && (!field || EXPECTED_FIELDS[index]?.includes(field)),
  );
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  const takenCells = listColumnValues(sampleRows, TAKEN_INDEX);
  return (
    fitsHeaders &&
    sampleRows.filter(startsRecord).length > sampleRows.length / 2 &&
    listColumnValues(sampleRows, NAME_INDEX).some((name) => /^\D/.test(name)) &&
    (takenCells.length > 0
      ? takenCells.filter(isTakenCell).length > takenCells.length / 2
      : !!parsedHeaders[TAKEN_INDEX]?.field)
  );
}

const findUtcCell = (cells: string[], minIndex: number) =>
  cells.findIndex((cell, index) => index >= minIndex && ISO_TIMESTAMP_START.test(cell));

/** Notes are unquoted, so a line break in one splits its row. This rejoins such rows. */
function joinSplitRows(rows: Row[], utcIndex: number): Row[] {
  const joinedRows: Row[] = [];
  let openRow: Row | null = null;
  let previousLine = 0;
  for (const row of rows) {
    if (openRow && !startsRecord(row)) {
      const [firstCell, ...otherCells] = row.cells;
      const lineBreaks = '\n'.repeat(Math.max(row.line - previousLine, 1));
      openRow.cells.push(`${openRow.cells.pop()}${lineBreaks}${firstCell}`);
      for (const cell of otherCells) openRow.cells.push(cell);
      if (findUtcCell(otherCells, 0) >= 0) openRow = null;
    } else {
      const endsInNote = row.cells.length > NOTE_INDEX && findUtcCell(row.cells, utcIndex) < 0;
      openRow = endsInNote ? { ...row, cells: [...row.cells] } : null;
      joinedRows.push(openRow ?? row);
    }
    previousLine = row.line;
  }
  return joinedRows;
}

const removeCycleSuffix = (name: string) => convertDigits(name).replace(CYCLE_SUFFIX, '');

/** `zone` is used for a row whose local time cannot be read. */
export function readMedTimer(table: Table, zone: string): Layout {
  const utcIndex = findUtcIndex(table.header);
  const hasNotes = utcIndex > NOTE_INDEX;
  const rows = hasNotes ? joinSplitRows(table.rows, utcIndex) : table.rows;

  const readName = memoize(removeCycleSuffix);

  function readRow({ cells, line, isCutOff }: Row): RowText {
    if (isCutOff || cells.length <= Math.max(utcIndex, DOSAGE_INDEX))
      throw new CellError('cutOff', cells.join(';'));
    const takenCell = getText(cells, TAKEN_INDEX);
    const hasTakenTime = takenCell !== '' && takenCell !== TAKEN_MARK;
    // A semicolon in the dosage moves its end into the next cell. The whole is then no valid amount.
    const isDosageSplit = hasTakenTime && !THREE_NUMBERS.test(convertDigits(takenCell));
    const dosage = getText(cells, DOSAGE_INDEX) + (isDosageSplit ? `;${takenCell}` : '');
    // Each semicolon in the note shifts the UTC columns by one.
    const shift = Math.max(findUtcCell(cells, utcIndex) - utcIndex, 0);
    const getUtcCell = (offset: number) =>
      utcIndex < 0 ? '' : getText(cells, utcIndex + shift + offset);
    const note = hasNotes ? cells.slice(NOTE_INDEX, NOTE_INDEX + shift + 1).join(';') : '';
    // A spreadsheet that opened the export made one cell of the rows between two quotation marks.
    if (EMBEDDED_UTC_CELL.test(note)) throw new FileError('unclosedQuote', line);
    return {
      dateCell: resolveTimestamp(getText(cells, REMINDED_INDEX), getUtcCell(0), zone),
      takenAtCell: hasTakenTime ? resolveTimestamp(takenCell, getUtcCell(1), zone) : '',
      fields: {
        ...BLANK_FIELDS,
        drug: readName(getText(cells, NAME_INDEX)),
        dose: convertDigits(dosage),
        // An empty time means skipped or unanswered, so "not taken" would be a guess.
        status: takenCell ? 'taken' : 'not confirmed',
        comment: note.trim(),
      },
    };
  }

  // A spreadsheet pads the header over the cells that a semicolon in a note has shifted.
  const isUsedColumn = (index: number) =>
    index <= TAKEN_INDEX ||
    (hasNotes && index === NOTE_INDEX) ||
    index === utcIndex ||
    index === utcIndex + 1 ||
    !table.header[index];

  return {
    origin: 'appLog',
    rows,
    readRow,
    medicineNames: [...new Set(listColumnValues(rows, NAME_INDEX).map(removeCycleSuffix))],
    hasStatuses: true,
    usedColumnIndexes: [...table.header.keys()].filter(isUsedColumn),
  };
}
