import { isExportHeader, unescapeFormula } from '../../export/exportFormat';
import { FileError } from '../../inputFile';
import { getText, getValue, parseDoseWord, parseStatus } from '../cells/parseCells';
import { isDateCell } from '../cells/parseDateTime';
import { isNegatedStatusHeader, parseHeader } from '../cells/parseHeader';
import type { Columns, Field, Row, Table } from '../types';
import { isColumnFilled, listColumnValues } from './columnCells';
import { AMOUNT_FIELDS, findDateIndex } from './detectColumns';
import { BLANK_FIELDS, type Layout, type RowFields } from './layout';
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

const readWeekdayDoses = (cells: string[], indexes: number[]) =>
  indexes.map((index) => getValue(cells, index));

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

  const sources = header.map((label) => parseHeader(label).source ?? null);
  const blankFields = {
    ...BLANK_FIELDS,
    takenAt: takenAtIndex < 0 ? null : '',
    measuredAt: columns.includes('measuredAt') ? '' : null,
  };

  function negateStatus(cell: string): string {
    const status = parseStatus(cell);
    if (!status) return cell;
    return status === 'taken' || parseDoseWord(cell) === 'forgotten' ? 'not taken' : '';
  }

  function addInr(fields: RowFields, { cells }: Row, index: number): void {
    const text = getValue(cells, index);
    if (text) fields.inrs = [...fields.inrs, { text, source: sources[index] ?? null }];
  }

  function addComment(fields: RowFields, { cells, line }: Row, index: number): void {
    const text = unescapeFormula(getText(cells, index));
    if (!isOwnExport && hasEmbeddedRow(text, table, dayIndex))
      throw new FileError('unclosedQuote', line);
    fields.comment = [fields.comment, text].filter(Boolean).join('; ');
  }

  function readRow(row: Row): RowFields {
    validateShape(row);
    const { cells } = row;
    const fields: RowFields = { ...blankFields };
    for (let index = 0; index < cells.length; index++) {
      const field = cells[index] && columns[index];
      if (!field || field === 'date' || field === 'weekdayDose') continue;
      if (field === 'inr') addInr(fields, row, index);
      else if (field === 'comment') addComment(fields, row, index);
      else if (field === 'drug') fields.drug = readDrugCell(cells, index);
      else if (field === 'pauseReason') fields.pauseReason = unescapeFormula(getText(cells, index));
      else fields[field] = getValue(cells, index);
    }
    // The scheduled time is never recorded as the time taken.
    if (takenAtIndex < 0 && dayIndex === scheduledIndex)
      fields.takenAt = fields.time || getValue(cells, dateIndex);
    if (isTimeStatus && fields.takenAt) fields.status = 'taken';
    else if (isStatusNegated) fields.status = negateStatus(fields.status);
    if (weekdayIndexes) fields.weekdayDoses = readWeekdayDoses(cells, weekdayIndexes);
    fields.date = getText(cells, dayIndex) || getText(cells, dateIndex) || (fields.takenAt ?? '');
    return fields;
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
