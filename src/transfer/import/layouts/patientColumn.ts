import { FileError } from '../../inputFile';
import { IDENTITY_WORDS, PATIENT_WORDS } from '../cells/headerVocabulary';
import { getValue } from '../cells/parseCells';
import { isDateCell } from '../cells/parseDateTime';
import { normalizeTerm, splitWords } from '../cells/vocabulary';
import type { Table } from '../types';
import { listColumnValues } from './columnCells';

function isPatientHeader(label: string): boolean {
  const words = splitWords(label).filter((word) => !IDENTITY_WORDS.has(word));
  return words.length > 0 && words.every((word) => PATIENT_WORDS.has(word));
}

const readName = (cells: string[], columnIndex: number) =>
  normalizeTerm(getValue(cells, columnIndex));

/** Throws `FileError` for a sheet that several people share, whose doses would all be imported. */
export function assertSinglePatient({ header, rows }: Table): void {
  for (const [columnIndex, label] of header.entries()) {
    if (!isPatientHeader(label)) continue;
    // A row of totals may have a word of its own in this column.
    const datedRows = rows.filter(({ cells }) => cells.some(isDateCell));
    if (listColumnValues(datedRows, columnIndex, 2, readName).length > 1)
      throw new FileError('severalPatients', label.trim());
  }
}
