import { getValue } from '../cells/parseCells';
import type { Row } from '../types';

/** Returns the different non-blank cells of a column, up to `maxCount`. */
export function listColumnValues(
  rows: Row[],
  columnIndex: number,
  maxCount = Infinity,
  readCell = getValue,
): string[] {
  const values = new Set<string>();
  let previousCell;
  for (const { cells } of columnIndex < 0 ? [] : rows) {
    if (cells[columnIndex] === previousCell) continue;
    previousCell = cells[columnIndex];
    const value = readCell(cells, columnIndex);
    if (value) values.add(value);
    if (values.size === maxCount) break;
  }
  return [...values];
}

export const isColumnFilled = (rows: Row[], columnIndex: number): boolean =>
  listColumnValues(rows, columnIndex, 1).length > 0;
