import type { CellObject, WorkBook } from '@e965/xlsx';

import { type OnProgress, visitInBatches } from '../../../batches';
import { FileError, MAX_FILE_BYTES } from '../../inputFile';
import { isFilled, normalizeLineBreaks } from '../cells/parseCells';
import type { Row } from '../types';
import { loadSheetJs } from './lazyLibraries';
import { MAX_COLUMN_COUNT, type Sheet } from './sheet';

/** More than any amount or INR has, and fewer than the noise in 2.3000000000000003. */
const DECIMAL_PLACES = 9;
const NOT_AVAILABLE_ERROR_CODE = 0x2a;

/** A cell with only a time falls on day 0 of the workbook's date system. */
const EPOCH_DAYS = ['1899-12-30', '1899-12-31', '1904-01-01'];

function formatDate(date: Date): string {
  // Times are stored as fractions of a day, so 18:05 may come as 18:04:59.999.
  const rounded = new Date(Math.round(date.getTime() / 1000) * 1000);
  if (Number.isNaN(rounded.getTime())) return '#ERROR';
  const iso = rounded.toISOString();
  const [day, time] = [iso.slice(0, 10), iso.slice(11, 19)];
  if (EPOCH_DAYS.includes(day)) return time;
  return time === '00:00:00' ? day : `${day} ${time}`;
}

/** Returns the stored value of `cell`, as the text that a CSV file would have. */
function formatCell(cell: CellObject | undefined): string {
  if (!cell) return '';
  const { t: type, v: value, f: formula } = cell;
  // A formula that was never calculated has no stored value. It must not pass as 0 or as blank.
  if (type === 'z') return formula ? `=${formula}` : '';
  if (type === 'e') return value === NOT_AVAILABLE_ERROR_CODE ? '#N/A' : '#ERROR';
  if (typeof value === 'number') return String(Number(value.toFixed(DECIMAL_PLACES)));
  return typeof value === 'object' && value
    ? formatDate(value)
    : normalizeLineBreaks(String(value ?? ''));
}

function formatCells(cells: CellObject[]): string[] {
  if (cells.length <= MAX_COLUMN_COUNT) return Array.from(cells, formatCell);
  // `cells` is sparse and may be 16,384 long. `flatMap` visits only the cells that exist.
  const distantCells = cells.slice(MAX_COLUMN_COUNT).flatMap(formatCell).filter(isFilled);
  return [...formatCells(cells.slice(0, MAX_COLUMN_COUNT)), ...distantCells];
}

function readWorkbook(bytes: Uint8Array): WorkBook {
  const { read } = loadSheetJs();
  try {
    return read(bytes, {
      dense: true,
      cellDates: true,
      UTC: true,
      cellText: false,
      cellHTML: false,
      sheetStubs: true,
    });
  } catch {
    throw new FileError('unreadableWorkbook');
  }
}

/** Reads an .xlsx, .xls or .ods file. */
export async function parseWorkbook(bytes: Uint8Array, onProgress?: OnProgress): Promise<Sheet[]> {
  const workbook = readWorkbook(bytes);
  const sheets = [];
  let textLength = 0;
  for (const [sheetIndex, name] of workbook.SheetNames.entries()) {
    const cellsByRow = workbook.Sheets[name]?.['!data'] ?? [];
    const rows: Row[] = [];
    await visitInBatches(
      // `cellsByRow` is sparse.
      Object.keys(cellsByRow).map(Number),
      (rowIndex) => {
        const cells = formatCells(cellsByRow[rowIndex] ?? []);
        // Any number of cells can share one stored text.
        for (const cell of cells) textLength += cell.length;
        if (textLength > MAX_FILE_BYTES) throw new FileError('tooLargeUnpacked');
        if (cells.some(isFilled)) rows.push({ line: rowIndex + 1, cells });
      },
      (fraction) => onProgress?.((sheetIndex + fraction) / workbook.SheetNames.length),
    );
    sheets.push({ name, rows, delimiter: null });
  }
  return sheets;
}
