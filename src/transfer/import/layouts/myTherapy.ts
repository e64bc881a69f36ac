import { memoize } from '../../../memoize';
import { HEADER_FIELDS } from '../cells/headerVocabulary';
import { CellError, getText, getValue, parseStatus } from '../cells/parseCells';
import { normalizeTerm, splitWords } from '../cells/vocabulary';
import type { Row, Table } from '../types';
import { listColumnValues } from './columnCells';
import { BLANK_FIELDS, type Layout, type RowText } from './layout';
import { createShapeValidator } from './rowShape';

const REQUIRED_HEADERS = ['actualdate', 'scheduleddate', 'type', 'name', 'value', 'status'];

export function isMyTherapyHeader(header: readonly string[]): boolean {
  const terms = header.map(normalizeTerm);
  return REQUIRED_HEADERS.every((term) => terms.includes(term));
}

const isInrName = (name: string) =>
  splitWords(name).some((word) => HEADER_FIELDS.get(word) === 'inr') ||
  /^internationalnormali[sz]edratio/.test(normalizeTerm(name));

/** Reads a MyTherapy archive, in which `type` says what each row's `value` is. */
export function readMyTherapy(table: Table): Layout {
  const terms = table.header.map(normalizeTerm);
  const nameIndex = terms.indexOf('name');
  const noteIndex = terms.findIndex((term) => HEADER_FIELDS.get(term) === 'comment');
  const validateShape = createShapeValidator(table, [terms.indexOf('value')], noteIndex);
  const typeIndex = terms.indexOf('type');
  const getCell = ({ cells }: Row, term: string) => getValue(cells, terms.indexOf(term));
  const isDrugType = memoize((type: string) => normalizeTerm(type) === 'drug');
  const isInr = memoize(isInrName);
  const isDrugRow = (row: Row) => isDrugType(row.cells[typeIndex] ?? '');
  // An INR may have the type "measurement" or "lab value". A row with no name is malformed.
  const isOtherRecord = (row: Row) =>
    !row.isCutOff && !isDrugRow(row) && getCell(row, 'name') !== '' && !isInr(getCell(row, 'name'));

  function readRow(row: Row): RowText {
    validateShape(row);
    const [name, value] = [getCell(row, 'name'), getCell(row, 'value')];
    if (!name) throw new CellError('otherMedicine', row.cells.join(table.delimiter ?? ' '));
    const [actualDate, scheduledDate] = [getCell(row, 'actualdate'), getCell(row, 'scheduleddate')];
    const comment = getText(row.cells, noteIndex);
    if (!isDrugRow(row)) {
      const inrs = value ? [{ text: value, source: null }] : [];
      const status = getCell(row, 'status');
      if (value && status && parseStatus(status) !== 'taken')
        throw new CellError('notMeasured', status);
      const fields = { ...BLANK_FIELDS, inrs, comment };
      return { dateCell: actualDate || scheduledDate, takenAtCell: null, fields };
    }
    return {
      dateCell: scheduledDate || actualDate,
      takenAtCell: actualDate,
      fields: {
        ...BLANK_FIELDS,
        drug: name,
        dose: value,
        unit: getCell(row, 'unit'),
        status: getCell(row, 'status'),
        comment,
      },
    };
  }

  return {
    origin: 'appLog',
    rows: table.rows.filter((row) => !isOtherRecord(row)),
    readRow,
    medicineNames: listColumnValues(table.rows.filter(isDrugRow), nameIndex),
    otherRecordNames: listColumnValues(table.rows.filter(isOtherRecord), nameIndex),
    hasStatuses: true,
    usedColumnIndexes: [
      ...[...REQUIRED_HEADERS, 'unit'].map((term) => terms.indexOf(term)),
      noteIndex,
    ],
  };
}
