import { isExportHeader } from '../../export/exportFormat';
import type { FileError } from '../../inputFile';
import { isFilled } from '../cells/parseCells';
import { isDateCell } from '../cells/parseDateTime';
import { parseHeader } from '../cells/parseHeader';
import { isMedTimerTable } from '../layouts/medTimer';
import { isMyTherapyHeader } from '../layouts/myTherapy';
import { findWeekdayColumns } from '../layouts/weekdayColumns';
import type { Row, Table } from '../types';

/** The non-empty rows of one CSV file or worksheet. `delimiter` is null for a worksheet. */
export type Sheet = {
  name: string;
  rows: Row[];
  delimiter: string | null;
  /** Why a file in a zip has no rows. */
  error?: FileError;
};

/** The header must be within this many non-empty rows. */
export const HEADER_SEARCH_ROW_COUNT = 30;
export const MAX_COLUMN_COUNT = 200;

/** The number of different fields that `cells` names. */
function countKnownFields(cells: string[]): number {
  if (cells.length < 2 || cells.some(isDateCell)) return 0;
  if (isExportHeader(cells) || isMyTherapyHeader(cells) || findWeekdayColumns(cells))
    return cells.length;
  const fields = cells.map(parseHeader).map(({ field, fallbackField }) => field ?? fallbackField);
  return new Set(fields.filter(Boolean)).size;
}

/** Returns the row that names the most fields, so that a row of group titles does not win. */
export function findKnownHeader(rows: Row[]): Row | undefined {
  const firstRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  let best: { row: Row; fieldCount: number } | undefined;
  for (const [index, row] of firstRows.entries()) {
    const header = row.cells.slice(0, MAX_COLUMN_COUNT);
    if (isMedTimerTable({ header, rows: firstRows.slice(index + 1) })) return row;
    if (best && header.some(isDateCell)) break;
    const fieldCount = countKnownFields(header);
    if (fieldCount > (best?.fieldCount ?? 1)) best = { row, fieldCount };
  }
  return best?.row;
}

export const findFirstDataIndex = (rows: Row[]): number =>
  rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .findIndex(
      ({ cells }) => cells.length > 1 && cells.slice(0, MAX_COLUMN_COUNT).some(isDateCell),
    );

function isLabelRow({ cells }: Row): boolean {
  const labels = cells.filter(isFilled);
  return labels.length > 1 && labels.every((label) => !/^\s*\d/.test(label));
}

/** A merged title is stored in its first column only, and heads each label beneath it. */
function joinLabels(titles: string[], labels: string[]): string[] {
  const length = Math.min(Math.max(titles.length, labels.length), MAX_COLUMN_COUNT);
  return Array.from({ length }, (_, index) => {
    const title = titles.slice(0, index + 1).findLast(isFilled) ?? '';
    return isFilled(labels[index] ?? '') ? `${title} ${labels[index]}` : (titles[index] ?? '');
  });
}

function countKnownColumns(labels: string[]): number {
  const parsedHeaders = labels.slice(0, MAX_COLUMN_COUNT).map(parseHeader);
  const namedCount = parsedHeaders.filter(
    ({ field, fallbackField }) => field ?? fallbackField,
  ).length;
  return namedCount + (findWeekdayColumns(labels.slice(0, MAX_COLUMN_COUNT))?.length ?? 0);
}

const hasValueCell = ({ cells }: Row) =>
  cells
    .slice(0, MAX_COLUMN_COUNT)
    .some((cell) => /^[\d.,]+$/.test(cell.trim()) || isDateCell(cell));

/** Joins `headerRow` to the row above or below it, if together they name more columns. */
function joinHeaderRows(rows: Row[], headerRow: Row): { rows: Row[]; headerRow: Row } {
  const headerIndex = rows.indexOf(headerRow);
  for (const upperIndex of [headerIndex - 1, headerIndex]) {
    const [upper, lower] = [rows[upperIndex], rows[upperIndex + 1]];
    if (!upper || !lower || [upper, lower].some(hasValueCell)) continue;
    const joinedRow = { ...upper, cells: joinLabels(upper.cells, lower.cells) };
    if (countKnownColumns(joinedRow.cells) <= countKnownColumns(headerRow.cells)) continue;
    const joinedRows = rows.slice(0, upperIndex).concat(joinedRow, rows.slice(upperIndex + 2));
    return { rows: joinedRows, headerRow: joinedRow };
  }
  return { rows, headerRow };
}

/** Returns null if `rows` have neither a known header nor a date. */
function findHeader(rows: Row[]): { rows: Row[]; headerRow?: Row } | null {
  const knownHeader = findKnownHeader(rows);
  if (knownHeader) return joinHeaderRows(rows, knownHeader);
  const firstDataIndex = findFirstDataIndex(rows);
  if (firstDataIndex < 0) return null;
  const rowAbove = rows[firstDataIndex - 1];
  return rowAbove && isLabelRow(rowAbove) ? { rows, headerRow: rowAbove } : { rows };
}

function padHeader(labels: string[], rows: Row[]): string[] {
  const width = rows.reduce((count, { cells }) => Math.max(count, cells.length), labels.length);
  const length = Math.min(width, MAX_COLUMN_COUNT);
  return Array.from({ length }, (_, index) => labels[index] ?? '');
}

/** Splits `sheet` into title rows, header and data. Returns null if it holds no dated rows. */
export function findTable({ name, rows: sheetRows, delimiter }: Sheet): Table | null {
  const match = findHeader(sheetRows);
  if (!match) return null;
  const { rows, headerRow } = match;
  // In a CSV file, a cell beyond the header is a sign of a misaligned row. In a worksheet it is not.
  const header = padHeader(headerRow?.cells ?? [], headerRow && delimiter ? [] : rows);
  const headerIndex = headerRow ? rows.indexOf(headerRow) : -1;
  const rowsAbove = rows.slice(0, Math.max(headerIndex, 0));

  // Sorting a sheet can move its header below the data.
  const dateIndex = header.findIndex((label) => parseHeader(label).field === 'date');
  const hasDate = ({ cells }: Row) => isDateCell(cells[dateIndex] ?? '');
  const differsFromHeader = ({ cells }: Row) =>
    (cells[0] ?? '') !== header[0] || header.some((label, index) => label !== (cells[index] ?? ''));
  const dataRows = rowsAbove
    .filter(hasDate)
    .concat(rows.slice(headerIndex + 1).filter(differsFromHeader));
  if (dataRows.length === 0) return null;
  const titleRows = rowsAbove.filter((row) => !hasDate(row));
  return {
    header,
    rows: dataRows,
    titleRows,
    delimiter,
    sheetNames: [name],
    leftOutSheetNames: [],
  };
}
