import { HEADER_FIELDS } from '../cells/headerVocabulary';
import { getText, getValue } from '../cells/parseCells';
import { normalizeTerm } from '../cells/vocabulary';
import type { Row, Table } from '../types';
import { listColumnValues } from './columnCells';
import { BLANK_FIELDS, type Layout, type RowText } from './layout';
import { createShapeValidator } from './rowShape';

const REQUIRED_HEADERS = ['date', 'scheduleddate', 'medication', 'dosage', 'status'];
const OPTIONAL_HEADERS = ['scheduleddosage', 'unit'];

export function isAppleHealthHeader(header: readonly string[]): boolean {
  const terms = header.map(normalizeTerm);
  return REQUIRED_HEADERS.every((term) => terms.includes(term));
}

/** Reads Apple Health's medication history, in which `Date` is the time that a dose was logged. */
export function readAppleHealth(table: Table): Layout {
  const terms = table.header.map(normalizeTerm);
  const findIndex = (term: string) => terms.indexOf(term);
  const noteIndex = terms.findIndex((term) => HEADER_FIELDS.get(term) === 'comment');
  const validateShape = createShapeValidator(table, [findIndex('dosage')], noteIndex);

  function readRow(row: Row): RowText {
    validateShape(row);
    const getCell = (term: string) => getValue(row.cells, findIndex(term));
    const unit = getCell('unit');
    return {
      // A dose logged "as needed" has no scheduled date.
      dateCell: getCell('scheduleddate') || getCell('date'),
      takenAtCell: getCell('date'),
      fields: {
        ...BLANK_FIELDS,
        drug: getCell('medication'),
        dose: getCell('dosage'),
        plannedDose: getCell('scheduleddosage'),
        unit: /^count\b/i.test(unit) ? 'tablet' : unit,
        status: getCell('status'),
        comment: getText(row.cells, noteIndex),
      },
    };
  }

  return {
    origin: 'appLog',
    rows: table.rows,
    readRow,
    medicineNames: listColumnValues(table.rows, findIndex('medication')),
    hasStatuses: true,
    usedColumnIndexes: [...[...REQUIRED_HEADERS, ...OPTIONAL_HEADERS].map(findIndex), noteIndex],
  };
}
