import { CellError, isFilled } from '../cells/parseCells';
import { isDateCell } from '../cells/parseDateTime';
import type { Row, Table } from '../types';

const INTEGER_PART = /^\s*[<>]?\d+$/;
const DECIMAL_PART = /^\d{1,3}\s*(mg)?$/i;

/** The returned function throws `CellError` if a row does not line up with the header. */
export function createShapeValidator(
  { header, delimiter }: Table,
  numberIndexes: number[],
  commentIndex: number,
) {
  const splittableIndexes = delimiter === ',' ? numberIndexes : [];

  return function validateShape({ cells, isCutOff }: Row): void {
    if (isCutOff) throw new CellError('cutOff', cells.join(delimiter ?? ''));
    // A row with another delimiter is a single cell, which would be ignored as a date alone.
    const onlyCell = cells.length === 1 && cells[0];
    if (onlyCell && /\d[,;\t]/.test(onlyCell) && !isDateCell(onlyCell))
      throw new CellError('dateInvalid', onlyCell);

    const isTooLong = cells.length > header.length;
    const extraCell = isTooLong && cells.slice(header.length).find(isFilled);
    if (extraCell) throw new CellError('extraCell', extraCell.trim());

    // An unquoted "2,8" in a comma-delimited file would otherwise be read as 2.
    if (!isTooLong && (commentIndex < 0 || !cells[commentIndex])) return;
    for (const index of splittableIndexes) {
      const nextCell = cells[index + 1];
      if (!nextCell || !(isTooLong || index + 1 === commentIndex)) continue;
      if (INTEGER_PART.test(cells[index] ?? '') && DECIMAL_PART.test(nextCell))
        throw new CellError('splitDecimal', `${cells[index]},${nextCell}`);
    }
  };
}
