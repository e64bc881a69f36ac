import { parseAmount } from '../../diary/amounts/amount';
import { parseInr } from '../../diary/inr/reading';
import type { Unit } from '../../diary/model';
import { findDrug } from '../../diary/tablets/drugs';
import type { ColumnIndexes, CsvField, CsvTable } from './types';
import {
  FALLBACK_HEADER_FIELDS,
  HEADER_FIELDS,
  HEADER_STOP_WORDS,
  splitWords,
  UNITS,
  UNRELATED_HEADERS,
} from './vocabulary';

type ParsedHeader = {
  field: CsvField | undefined;
  fallbackField: CsvField | undefined;
  unit: Unit | undefined;
  drug: string | undefined;
};

/** Every word must be known, so "Weekly dose" and "Target INR" match no field. */
export function parseHeader(cell: string): ParsedHeader {
  const words = splitWords(cell);
  const units = [...new Set(words.flatMap((word) => UNITS.get(word) ?? []))];
  const unit = units.length === 1 && !/\d/.test(cell) ? units[0] : undefined;
  const drug = words.map(findDrug).find(Boolean)?.name;
  const term = words
    .filter((word) => !HEADER_STOP_WORDS.has(word) && !UNITS.has(word) && !findDrug(word))
    .join('');
  const field = HEADER_FIELDS.get(term);
  // "Warfarin (mg)" and "Tablets taken" are dose columns.
  const impliesDose = term === '' ? !!(unit ?? drug) : field === 'status' && !!unit;
  if (impliesDose) return { field: undefined, fallbackField: 'dose', unit, drug };
  return { field, fallbackField: FALLBACK_HEADER_FIELDS.get(words.join('')), unit, drug };
}

/** `hasDuplicates` is true if two columns match one field. That field is left unmapped. */
export function mapHeader(header: readonly string[]) {
  const parsedHeaders = header.map(parseHeader);
  const exactFields = parsedHeaders.map(({ field }) => field);
  const fields = parsedHeaders.map(
    ({ field, fallbackField }) =>
      field ?? (exactFields.includes(fallbackField) ? undefined : fallbackField),
  );
  const columns: ColumnIndexes = {};
  let hasDuplicates = false;
  for (const [index, field] of fields.entries()) {
    if (!field) continue;
    const isUnique = fields.indexOf(field) === fields.lastIndexOf(field);
    // A second comment column cannot cause a misread. The preview lists it as left out.
    if (isUnique || field === 'comment') columns[field] ??= index;
    else hasDuplicates = true;
  }
  return { columns, hasDuplicates };
}

export const hasRequiredColumns = ({ date, dose, inr }: ColumnIndexes): boolean =>
  date !== undefined && (dose !== undefined || inr !== undefined);

/** Returns up to `maxCount` non-empty cells of a column. */
export function sampleColumn({ rows }: CsvTable, columnIndex: number, maxCount: number): string[] {
  const samples = [];
  for (const { cells } of rows) {
    const cell = cells[columnIndex]?.trim();
    if (cell) samples.push(cell);
    if (samples.length === maxCount) break;
  }
  return samples;
}

/** True if an unknown column may hold a dose, INR or status that no known column provides. */
function hasUnmappedData(table: CsvTable, columns: ColumnIndexes, maxDose: number): boolean {
  function fitsMissingField(cell: string) {
    const amount = parseAmount(cell.replace(/[a-z][a-z.]{0,20}$/i, ''));
    const fitsDose = columns.dose === undefined && typeof amount === 'number' && amount <= maxDose;
    return fitsDose || (columns.inr === undefined && typeof parseInr(cell) === 'number');
  }
  return table.header.some((cell, index) => {
    const isUnrelated = splitWords(cell).every((word) => UNRELATED_HEADERS.has(word));
    if (isUnrelated || Object.values(columns).includes(index)) return false;
    const mentionsStatus = splitWords(cell).some((word) => HEADER_FIELDS.get(word) === 'status');
    if (mentionsStatus && columns.status === undefined) return true;
    const samples = sampleColumn(table, index, 50);
    return samples.filter(fitsMissingField).length > samples.length / 2;
  });
}

/** `isCertain` is false if the patient has to confirm or complete `columns`. */
export function detectColumns(table: CsvTable, maxDose: number) {
  const { columns, hasDuplicates } = mapHeader(table.header);
  const isCertain =
    !hasDuplicates && hasRequiredColumns(columns) && !hasUnmappedData(table, columns, maxDose);
  return { columns, isCertain };
}
