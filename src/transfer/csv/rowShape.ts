import { CellError } from './parseCells';
import { isDateCell } from './parseDateTime';
import type { ColumnIndexes, CsvTable } from './types';

const INTEGER_PART = /^\s*[<>]?\d+$/;
const DECIMAL_PART = /^\d{1,3}\s*(mg)?$/i;

/** Detects an unquoted "2,8" in a comma-delimited file, which would otherwise be read as 2. */
function validateDecimal(
  cells: string[],
  index: number,
  isTooLong: boolean,
  columns: ColumnIndexes,
) {
  const nextCell = cells[index + 1];
  if (!nextCell || !(isTooLong || index + 1 === columns.comment)) return;
  if (INTEGER_PART.test(cells[index] ?? '') && DECIMAL_PART.test(nextCell)) {
    throw new CellError('splitDecimal', `${cells[index]},${nextCell}`);
  }
}

/** Throws `CellError` if `cells` does not line up with the header. */
export function validateRowShape(cells: string[], table: CsvTable, columns: ColumnIndexes): void {
  // A row with another delimiter is a single cell, which would be ignored as a date alone.
  const onlyCell = cells.length === 1 && cells[0];
  if (onlyCell && /\d[,;\t]/.test(onlyCell) && !isDateCell(onlyCell)) {
    throw new CellError('dateInvalid', onlyCell);
  }

  const isTooLong = cells.length > table.header.length;
  const extraCell = isTooLong && cells.slice(table.header.length).find((cell) => cell.trim());
  if (extraCell) throw new CellError('extraCell', extraCell.trim());

  if (table.delimiter !== ',') return;
  if (columns.dose !== undefined) validateDecimal(cells, columns.dose, isTooLong, columns);
  if (columns.inr !== undefined) validateDecimal(cells, columns.inr, isTooLong, columns);
}
