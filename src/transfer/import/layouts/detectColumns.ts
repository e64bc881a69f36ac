import { parseAmount } from '../../../diary/amounts/amount';
import { getLimits } from '../../../diary/amounts/limits';
import { parseInr } from '../../../diary/inr/reading';
import type { Profile } from '../../../diary/model';
import { isExportHeader } from '../../export/exportFormat';
import {
  DERIVED_VALUE_WORDS,
  HEADER_FIELDS,
  NAME_WORDS,
  PERSON_WORDS,
  PLANNED_HEADERS,
  RANGE_WORDS,
  UNRELATED_HEADERS,
} from '../cells/headerVocabulary';
import { parseMedicineName } from '../cells/medicineNames';
import { parseStatus } from '../cells/parseCells';
import { isDateCell, parseTime } from '../cells/parseDateTime';
import { isNegatedStatusHeader, parseHeader, parseSource } from '../cells/parseHeader';
import { normalizeTerm, SOURCES, splitWords } from '../cells/vocabulary';
import type { Columns, Field, Table } from '../types';
import { isColumnFilled, listColumnValues } from './columnCells';
import { findWeekdayColumns } from './weekdayColumns';

const SAMPLE_COUNT = 50;

/** The fields that more than one column may have. */
export const REPEATABLE_FIELDS: Field[] = ['inr', 'comment', 'weekdayDose'];
export const AMOUNT_FIELDS: Field[] = ['dose', 'weekdayDose', 'weeklyTotal'];

export const hasAmountColumn = (columns: Columns): boolean =>
  AMOUNT_FIELDS.some((field) => columns.includes(field));

export const hasRequiredColumns = (columns: Columns): boolean =>
  (['date', 'scheduledTime', 'takenAt'] as const).some((field) => columns.includes(field)) &&
  (hasAmountColumn(columns) || columns.includes('inr'));

/** True if most of the different values of a column satisfy `isMatch`. */
export function holdsMostly(
  { rows }: Table,
  columnIndex: number,
  isMatch: (cell: string) => unknown,
): boolean {
  const samples = listColumnValues(rows, columnIndex, SAMPLE_COUNT);
  return samples.filter(isMatch).length > samples.length / 2;
}

export function isNameHeader(label: string): boolean {
  const words = splitWords(label);
  return (
    words.some((word) => NAME_WORDS.has(word)) && !words.some((word) => PERSON_WORDS.has(word))
  );
}

/** "2.50" is an amount here, although `parseTime` accepts it. */
const isTimestamp = (cell: string) =>
  isDateCell(cell) || (/[:a-z]/i.test(cell) && !!parseTime(cell));

/** "OK" fits both a dose and an INR, so a column needs another status to be about doses. */
function holdsRangePositions({ rows }: Table, columnIndex: number): boolean {
  const cells = listColumnValues(rows, columnIndex, SAMPLE_COUNT);
  return (
    cells.some((cell) => splitWords(cell).some((word) => RANGE_WORDS.has(word))) &&
    cells.every((cell) => !parseStatus(cell) || normalizeTerm(cell) === 'ok')
  );
}

/** Some headers mean one thing over times and another over ticks or amounts. */
function refineField(
  table: Table,
  columnIndex: number,
  field: Field | undefined,
): Field | undefined {
  const label = table.header[columnIndex] ?? '';
  // In other files, only the cells tell what these two headers mean.
  if ((label === 'status' || label === 'source') && isExportHeader(table.header)) return label;
  const isPlanned = PLANNED_HEADERS.has(normalizeTerm(label));
  if (field === 'status' && holdsRangePositions(table, columnIndex)) return undefined;
  if (field === 'status') return holdsMostly(table, columnIndex, isTimestamp) ? 'takenAt' : field;
  if (field === 'scheduledTime' || isPlanned)
    return holdsMostly(table, columnIndex, isTimestamp) ? 'scheduledTime' : undefined;
  return field;
}

/** Maps the columns whose header, or header and cells, leave no doubt. */
export function mapColumns(table: Table): Columns {
  const { header } = table;
  const weekdayIndexes = findWeekdayColumns(header) ?? [];
  const parsedHeaders = header.map(parseHeader);
  const exactFields = parsedHeaders.map(({ field }, index) =>
    weekdayIndexes.includes(index) ? 'weekdayDose' : refineField(table, index, field),
  );
  const columns = parsedHeaders.map(
    ({ fallbackField }, index) =>
      exactFields[index] ?? (exactFields.includes(fallbackField) ? null : (fallbackField ?? null)),
  );

  if (!columns.includes('date')) {
    // The dates may be under "Time", or under "Week starting" in a sheet with a row a week.
    const dateIndexes = [...columns.keys()].filter(
      (index) =>
        (columns[index] === 'time' || (weekdayIndexes.length > 0 && !columns[index])) &&
        holdsMostly(table, index, isDateCell),
    );
    if (dateIndexes.length === 1) columns[dateIndexes[0] ?? 0] = 'date';
  }

  // A total beside the daily amounts is derived from them.
  const isTotal = (field: Field | null) =>
    weekdayIndexes.length > 0
      ? field === 'dose' || field === 'weeklyTotal'
      : field === 'weeklyTotal' && columns.includes('dose');
  const isExtraComment = (index: number) =>
    columns[index] === 'comment' && index > columns.indexOf('comment');
  return columns.map((field, index) => (isTotal(field) || isExtraComment(index) ? null : field));
}

/** Maps a "Name" column that names an anticoagulant, and a column of "meter" and "lab". */
function mapByContent(table: Table, headerColumns: Columns, profileDrug: string): Columns {
  const columns = [...headerColumns];
  function mapFirst(field: Field, isMatch: (label: string, index: number) => boolean) {
    if (columns.includes(field)) return;
    const columnIndex = table.header.findIndex(
      (label, index) => !columns[index] && isMatch(label, index),
    );
    if (columnIndex >= 0) columns[columnIndex] = field;
  }
  mapFirst(
    'drug',
    (label, index) =>
      isNameHeader(label) &&
      splitWords(label).every((word) => NAME_WORDS.has(word)) &&
      listColumnValues(table.rows, index, SAMPLE_COUNT).some(
        (name) => parseMedicineName(name, profileDrug).drug,
      ),
  );
  if (columns.includes('inr'))
    mapFirst('source', (_label, index) =>
      holdsMostly(table, index, (cell) => splitWords(cell).length <= 2 && parseSource(cell)),
    );
  return columns;
}

/** True if a column with an unknown header may hold doses, INRs, their dates or statuses that would be lost. */
function hasUnmappedData(table: Table, columns: Columns, profile: Profile): boolean {
  const maxDose = getLimits({ ...profile, unit: 'mg' }, profile).highest;
  const isInr = (cell: string) => typeof parseInr(cell) === 'number';
  function isDose(cell: string) {
    const amount = parseAmount(cell.slice(0, 40).replace(/[a-z][a-z.]*$/i, ''));
    return typeof amount === 'number' && amount <= maxDose;
  }
  const hasDailyDoses = columns.includes('dose') || columns.includes('weekdayDose');
  return table.header.some((label, index) => {
    const words = splitWords(label);
    const isUnrelated =
      words.every((word) => UNRELATED_HEADERS.has(word)) ||
      words.some((word) => DERIVED_VALUE_WORDS.has(word));
    if (columns[index] || isUnrelated) return false;
    const mentions = (field: Field) => words.some((word) => HEADER_FIELDS.get(word) === field);
    const mentionsInr = mentions('inr') || words.some((word) => SOURCES.has(word));
    const mayHoldStatuses = mentions('status')
      ? !holdsRangePositions(table, index)
      : hasDailyDoses && isNegatedStatusHeader(label) && isColumnFilled(table.rows, index);
    if (mayHoldStatuses && !columns.includes('status')) return true;
    // Doses and INRs side by side may each have their own dates.
    if (hasDailyDoses && (mentions('dose') || mentionsInr) && holdsMostly(table, index, isDateCell))
      return true;
    // Beside weekday columns, a number without "INR" in its header is the week's total.
    const lacksInr =
      !columns.includes('inr') && !columns.includes('weekdayDose') && !parseHeader(label).field;
    const mayHoldInrs = lacksInr || mentionsInr;
    return holdsMostly(
      table,
      index,
      (cell) => (!hasDailyDoses && isDose(cell)) || (mayHoldInrs && isInr(cell)),
    );
  });
}

/** `isCertain` is false if the patient has to confirm or complete `columns`. */
export function detectColumns(table: Table, profile: Profile) {
  const mapped = mapByContent(table, mapColumns(table), profile.drug);
  const isRepeated = (field: Field | null) =>
    !!field &&
    !REPEATABLE_FIELDS.includes(field) &&
    mapped.indexOf(field) !== mapped.lastIndexOf(field);
  const columns = mapped.map((field) => (isRepeated(field) ? null : field));
  const isCertain =
    !mapped.some(isRepeated) &&
    hasRequiredColumns(columns) &&
    findDateIndex(table, columns) >= 0 &&
    !hasUnmappedData(table, columns, profile);
  return { columns, isCertain };
}

/** Returns the column that gives a row's day, or -1. A dose belongs to the day it was scheduled for. */
export function findDateIndex(table: Table, columns: Columns): number {
  const holdsDates = (field: Field) => holdsMostly(table, columns.indexOf(field), isDateCell);
  if (holdsDates('scheduledTime')) return columns.indexOf('scheduledTime');
  return columns.indexOf(!columns.includes('date') && holdsDates('takenAt') ? 'takenAt' : 'date');
}
