import type { CsvRow, CsvTable } from './types';
import { normalizeTerm, splitWords } from './vocabulary';

const REQUIRED_HEADERS = ['actualdate', 'scheduleddate', 'type', 'name', 'value', 'status'];

export function isMyTherapyHeader(header: readonly string[]): boolean {
  const terms = header.map(normalizeTerm);
  return REQUIRED_HEADERS.every((term) => terms.includes(term));
}

/** Converts a MyTherapy export to a table with standard headers, keeping drug and INR rows. */
export function convertMyTherapy(table: CsvTable): CsvTable {
  const terms = table.header.map(normalizeTerm);

  function convertRow({ line, cells }: CsvRow): CsvRow[] {
    const getCell = (term: string) => cells[terms.indexOf(term)]?.trim() ?? '';
    const actualDate = getCell('actualdate');
    const type = getCell('type').toLowerCase();
    const note = getCell('note');
    if (type === 'measurement' && splitWords(getCell('name')).includes('inr')) {
      return [{ line, cells: [actualDate, note, getCell('value')] }];
    }
    if (type !== 'drug') return [];
    const date = getCell('scheduleddate') || actualDate;
    const doseCells = ['name', 'value', 'unit', 'status'].map(getCell);
    return [{ line, cells: [date, note, '', ...doseCells, actualDate] }];
  }

  return {
    ...table,
    listsAllMedicines: true,
    header: ['date', 'comment', 'inr', 'drug', 'dose', 'unit', 'status', 'taken_at'],
    rows: table.rows.flatMap(convertRow),
  };
}
