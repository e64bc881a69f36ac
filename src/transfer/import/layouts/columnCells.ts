import { getValue } from '../cells/parseCells';
import type { Row } from '../types';

/** Returns the different non-blank cells of a column, up to `maxCount`. */
export function listColumnValues(
  rows: Row[],
  columnIndex: number,
  maxCount = Infinity,
  readCell = getValue,
): string[] {
  if (columnIndex < 0) return [];
  const values = new Set<string>();
  let previousCell;
  for (let index = 0; index < rows.length; index++) {
    const { cells } = rows[index] as Row;
    const cell = cells[columnIndex];
    if (!cell || cell === previousCell) continue;
    previousCell = cell;
    const value = readCell(cells, columnIndex);
    if (value) values.add(value);
    if (values.size === maxCount) break;
  }
  return [...values];
}

export const isColumnFilled = (rows: Row[], columnIndex: number): boolean =>
  listColumnValues(rows, columnIndex, 1).length > 0;
