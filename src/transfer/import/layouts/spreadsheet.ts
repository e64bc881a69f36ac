import { isExportHeader, unescapeFormula } from '../../export/exportFormat';
import { FileError } from '../../inputFile';
import { getText, getValue, parseDoseWord, parseStatus } from '../cells/parseCells';
import { isDateCell } from '../cells/parseDateTime';
import { isNegatedStatusHeader, parseHeader } from '../cells/parseHeader';
import type { Columns, Field, Row, Table } from '../types';
import { isColumnFilled, listColumnValues } from './columnCells';
import { AMOUNT_FIELDS, findDateIndex } from './detectColumns';
import type { Layout, RowFields, RowText } from './layout';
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
  const statusIndex = columns.indexOf('status');
  const drugIndex = columns.indexOf('drug');
  const pauseReasonIndex = columns.indexOf('pauseReason');
  const hasInrColumn = columns.includes('inr');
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
      (timeIndex >= 0 && !hasInrColumn));
  const validateShape = createShapeValidator(
    table,
    listIndexes('inr', ...AMOUNT_FIELDS),
    columns.indexOf('comment'),
  );

  const commentIndexes = listIndexes('comment');
  const inrColumns = listIndexes('inr').map((index) => ({
    index,
    source: parseHeaderAt(index).source ?? null,
  }));

  function readStatus(cells: string[]): string {
    const cell = getValue(cells, statusIndex);
    const status = isStatusNegated && parseStatus(cell);
    if (!status) return cell;
    return status === 'taken' || parseDoseWord(cell) === 'forgotten' ? 'not taken' : '';
  }

  function readComment({ cells, line }: Row): string {
    const comment = commentIndexes
      .map((index) => unescapeFormula(getText(cells, index)))
      .filter(Boolean)
      .join('; ');
    if (!isOwnExport && hasEmbeddedRow(comment, table, dayIndex))
      throw new FileError('unclosedQuote', line);
    return comment;
  }

  function readFields(row: Row, hasTimeTaken: boolean): RowFields {
    const { cells } = row;
    const readField = (field: Field) => getValue(cells, columns.indexOf(field));
    return {
      time: readField('time'),
      scheduledTime: readField('scheduledTime'),
      measuredAt: columns.includes('measuredAt') ? readField('measuredAt') : null,
      earlierTimes: readField('earlierTimes'),
      dose: readField('dose'),
      plannedDose: readField('plannedDose'),
      weekdayDoses: weekdayIndexes?.map((index) => getValue(cells, index)) ?? null,
      weeklyTotal: readField('weeklyTotal'),
      unit: readField('unit'),
      status: isTimeStatus && hasTimeTaken ? 'taken' : readStatus(cells),
      drug: readDrugCell(cells, drugIndex),
      strength: readField('strength'),
      inrs: inrColumns
        .map(({ index, source }) => ({ text: getValue(cells, index), source }))
        .filter(({ text }) => text),
      source: readField('source'),
      comment: readComment(row),
      noteUntil: readField('noteUntil'),
      pauseReason: unescapeFormula(getText(cells, pauseReasonIndex)),
    };
  }

  function readTakenAt(cells: string[]): string | null {
    if (takenAtIndex >= 0) return getValue(cells, takenAtIndex);
    // The scheduled time is never recorded as the time taken.
    return dayIndex === scheduledIndex
      ? getValue(cells, timeIndex) || getValue(cells, dateIndex)
      : null;
  }

  const fieldsByContent = new Map<string, RowFields>();

  /** Most rows of a diary repeat an earlier one in all but the date and the time taken. */
  function readSharedFields(row: Row, hasTimeTaken: boolean): RowFields {
    const content = row.cells.slice();
    if (dateIndex >= 0) content[dateIndex] = '';
    if (takenAtIndex >= 0) content[takenAtIndex] = hasTimeTaken ? '1' : '';
    // No cell contains this separator.
    const key = content.join('\r');
    const sharedFields = fieldsByContent.get(key);
    if (sharedFields) return sharedFields;
    const fields = readFields(row, hasTimeTaken);
    fieldsByContent.set(key, fields);
    return fields;
  }

  function readRow(row: Row): RowText {
    validateShape(row);
    const { cells } = row;
    const takenAtCell = readTakenAt(cells);
    const dateCell = getText(cells, dayIndex) || getText(cells, dateIndex) || (takenAtCell ?? '');
    return { dateCell, takenAtCell, fields: readSharedFields(row, !!takenAtCell) };
  }

  // Medication apps such as Dosage head the medicine "Name", or give each row a time taken.
  const isAppLog =
    drugIndex >= 0 && (takenAtIndex >= 0 || parseHeaderAt(drugIndex).field !== 'drug');
  const doseHeader = parseHeaderAt(listIndexes(...AMOUNT_FIELDS)[0] ?? -1);
  return {
    origin: isOwnExport ? 'ownExport' : isAppLog && !hasInrColumn ? 'appLog' : 'spreadsheet',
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
