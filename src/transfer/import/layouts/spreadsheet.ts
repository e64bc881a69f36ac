import { isExportHeader, unescapeFormula } from '../../export/exportFormat';
import { FileError } from '../../inputFile';
import { getText, getValue, parseDoseWord, parseStatus } from '../cells/parseCells';
import { isDateCell } from '../cells/parseDateTime';
import { isNegatedStatusHeader, parseHeader } from '../cells/parseHeader';
import type { Columns, Field, Row, Table } from '../types';
import { isColumnFilled, listColumnValues } from './columnCells';
import { AMOUNT_FIELDS, findDateIndex } from './detectColumns';
import type { InrCell, Layout, RowFields } from './layout';
import { createShapeValidator } from './rowShape';
import { findWeekdayColumns } from './weekdayColumns';

/** Two stray quotation marks make one cell of the rows between them. */
function hasEmbeddedRow(comment: string, { delimiter, header }: Table, dateIndex: number): boolean {
  if (!delimiter || !comment.includes('\n')) return false;
  return comment
    .split('\n')
    .slice(1)
    .map((line) => line.split(delimiter))
    .some((cells) => cells.length > header.length / 2 && isDateCell(cells[dateIndex] ?? ''));
}

/** Reads a table in which each column holds one field: a patient's sheet, or the app's own export. */
export function readSpreadsheet(table: Table, columns: Columns): Layout {
  const { header, rows } = table;
  const listIndexes = (...fields: Field[]) =>
    columns.flatMap((field, index) => (field && fields.includes(field) ? index : []));
  const parseHeaderAt = (index: number) => parseHeader(header[index] ?? '');
  const dayIndex = findDateIndex(table, columns);
  const dateIndex = columns.indexOf('date');
  const timeIndex = columns.indexOf('time');
  const scheduledIndex = columns.indexOf('scheduledTime');
  const takenAtIndex = columns.indexOf('takenAt');
  const measuredAtIndex = columns.indexOf('measuredAt');
  const earlierTimesIndex = columns.indexOf('earlierTimes');
  const doseIndex = columns.indexOf('dose');
  const plannedDoseIndex = columns.indexOf('plannedDose');
  const weeklyTotalIndex = columns.indexOf('weeklyTotal');
  const unitIndex = columns.indexOf('unit');
  const statusIndex = columns.indexOf('status');
  const drugIndex = columns.indexOf('drug');
  const strengthIndex = columns.indexOf('strength');
  const sourceIndex = columns.indexOf('source');
  const noteUntilIndex = columns.indexOf('noteUntil');
  const pauseReasonIndex = columns.indexOf('pauseReason');
  const commentIndexes = listIndexes('comment');
  const inrColumns = listIndexes('inr').map((index) => ({
    index,
    source: parseHeaderAt(index).source ?? null,
  }));
  const weekdayIndexes = columns.includes('weekdayDose')
    ? findWeekdayColumns(header)?.map((index) => (columns[index] === 'weekdayDose' ? index : -1))
    : undefined;

  const isOwnExport = isExportHeader(header);
  const readDrugCell = isOwnExport ? getText : getValue;
  const isStatusNegated = isNegatedStatusHeader(header[statusIndex] ?? '');
  const hasStatusColumn = !isStatusNegated && isColumnFilled(rows, statusIndex);
  // Beside a scheduled time, or under the header "Taken", a blank time is an unanswered dose.
  const isTimeStatus =
    !hasStatusColumn &&
    takenAtIndex >= 0 &&
    (scheduledIndex >= 0 ||
      parseHeaderAt(takenAtIndex).field === 'status' ||
      (timeIndex >= 0 && inrColumns.length === 0));
  const validateShape = createShapeValidator(
    table,
    listIndexes('inr', ...AMOUNT_FIELDS),
    columns.indexOf('comment'),
  );

  function readTakenAt(cells: string[]): string | null {
    if (takenAtIndex >= 0) return getValue(cells, takenAtIndex);
    // The scheduled time is never recorded as the time taken.
    return dayIndex === scheduledIndex
      ? getValue(cells, timeIndex) || getValue(cells, dateIndex)
      : null;
  }

  function readStatus(cells: string[]): string {
    const cell = getValue(cells, statusIndex);
    const status = isStatusNegated && parseStatus(cell);
    if (!status) return cell;
    return status === 'taken' || parseDoseWord(cell) === 'forgotten' ? 'not taken' : '';
  }

  function readInrs(cells: string[]): InrCell[] {
    const inrs = [];
    for (const { index, source } of inrColumns) {
      const text = getValue(cells, index);
      if (text) inrs.push({ text, source });
    }
    return inrs;
  }

  function readComment({ cells, line }: Row): string {
    let comment = '';
    for (const index of commentIndexes) {
      const text = cells[index] && unescapeFormula(getText(cells, index));
      if (text) comment = comment ? `${comment}; ${text}` : text;
    }
    if (comment && !isOwnExport && hasEmbeddedRow(comment, table, dayIndex))
      throw new FileError('unclosedQuote', line);
    return comment;
  }

  function readRow(row: Row): RowFields {
    validateShape(row);
    const { cells } = row;
    const takenAt = readTakenAt(cells);
    return {
      date: getText(cells, dayIndex) || getText(cells, dateIndex) || (takenAt ?? ''),
      time: getValue(cells, timeIndex),
      scheduledTime: getValue(cells, scheduledIndex),
      takenAt,
      measuredAt: measuredAtIndex < 0 ? null : getValue(cells, measuredAtIndex),
      earlierTimes: getValue(cells, earlierTimesIndex),
      dose: getValue(cells, doseIndex),
      plannedDose: getValue(cells, plannedDoseIndex),
      weekdayDoses: weekdayIndexes?.map((index) => getValue(cells, index)) ?? null,
      weeklyTotal: getValue(cells, weeklyTotalIndex),
      unit: getValue(cells, unitIndex),
      status: isTimeStatus && takenAt ? 'taken' : readStatus(cells),
      drug: readDrugCell(cells, drugIndex),
      strength: getValue(cells, strengthIndex),
      inrs: readInrs(cells),
      source: getValue(cells, sourceIndex),
      comment: readComment(row),
      noteUntil: getValue(cells, noteUntilIndex),
      pauseReason: pauseReasonIndex < 0 ? '' : unescapeFormula(getText(cells, pauseReasonIndex)),
    };
  }

  // Medication apps such as Dosage head the medicine "Name", or give each row a time taken.
  const isAppLog =
    drugIndex >= 0 && (takenAtIndex >= 0 || parseHeaderAt(drugIndex).field !== 'drug');
  const doseHeader = parseHeaderAt(listIndexes(...AMOUNT_FIELDS)[0] ?? -1);
  return {
    origin: isOwnExport
      ? 'ownExport'
      : isAppLog && inrColumns.length === 0
        ? 'appLog'
        : 'spreadsheet',
    rows,
    readRow,
    medicineNames: listColumnValues(rows, drugIndex, Infinity, readDrugCell),
    hasStatuses: hasStatusColumn || isTimeStatus,
    usedColumnIndexes: columns.flatMap((field, index) => (field ? index : [])),
    columns,
    marksPauses: isOwnExport && pauseReasonIndex >= 0,
    headerUnit: doseHeader.unit,
    headerDrug: doseHeader.drug,
    headerStrength: doseHeader.strength,
  };
}
