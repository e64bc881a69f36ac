import { FileError, MAX_SHEET_COUNT } from '../../inputFile';
import { namesOtherMedicine } from '../cells/medicineNames';
import { parseHeader } from '../cells/parseHeader';
import { normalizeTerm } from '../cells/vocabulary';
import { isKnownLayout } from '../layouts/selectLayout';
import type { Table, Tables } from '../types';
import { findTable, type Sheet } from './sheet';

/** Returns a key per column, equal for headers of the same meaning. A blank header gives ''. */
function listColumnKeys(header: string[]): string[] {
  const meanings = header.map((label) => {
    const parsed = parseHeader(label);
    return parsed.field ? JSON.stringify(parsed) : normalizeTerm(label);
  });
  const countEarlier = (index: number) =>
    meanings.slice(0, index).filter((meaning) => meaning === meanings[index]).length;
  return meanings.map((meaning, index) => meaning && `${meaning} ${countEarlier(index)}`);
}

/** Appends the rows of `table` to `target`, whose labelled columns are the same in any order. */
function appendTable(target: Table, table: Table): Table {
  const targetKeys = listColumnKeys(target.header);
  const header = [...target.header];
  const blankIndexes = targetKeys.flatMap((key, index) => (key ? [] : index));
  const targetIndexes = listColumnKeys(table.header).map((key) =>
    key ? targetKeys.indexOf(key) : (blankIndexes.shift() ?? header.push('') - 1),
  );
  const sourceIndexes = header.map((_, index) => targetIndexes.indexOf(index));
  const hasSameOrder = sourceIndexes.every((sourceIndex, index) => sourceIndex === index);
  const rows = hasSameOrder
    ? table.rows
    : table.rows.map((row) => {
        const cells = sourceIndexes.map((index) => row.cells[index] ?? '');
        return { ...row, cells: cells.concat(row.cells.slice(table.header.length)) };
      });
  return {
    ...target,
    header,
    rows: target.rows.concat(rows),
    titleRows: target.titleRows.concat(table.titleRows),
    sheetNames: target.sheetNames.concat(table.sheetNames),
  };
}

const isLikelyDiary = (table: Table) =>
  isKnownLayout(table) && !table.sheetNames.some(namesOtherMedicine);

export function combineSheets(sheets: Sheet[], maxRowCount: number): Tables {
  if (sheets.filter(({ rows }) => rows.length > 0).length > MAX_SHEET_COUNT)
    throw new FileError('tooManySheets');
  const tablesByColumns = new Map<string, Table>();
  let rowCount = 0;
  for (const sheet of sheets) {
    if (sheets.length > 1) for (const row of sheet.rows) row.sheet = sheet.name;
    const table = findTable(sheet);
    if (!table) continue;
    rowCount += table.rows.length;
    if (rowCount > maxRowCount) throw new FileError('tooManyRows');
    // Without headers, nothing shows that two sheets have the same columns.
    const columnsKey = listColumnKeys(table.header).filter(Boolean).sort().join() || sheet.name;
    const key = `${table.delimiter} ${namesOtherMedicine(sheet.name)} ${columnsKey}`;
    const previous = tablesByColumns.get(key);
    tablesByColumns.set(key, previous ? appendTable(previous, table) : table);
  }

  const names = sheets.map(({ name }) => name);
  const tables = [...tablesByColumns.values()];
  const likelyTables = new Set(sheets.length > 1 ? tables.filter(isLikelyDiary) : tables);
  // With no diary among the readable files of a zip, an unreadable one may be it.
  const error = sheets.find((sheet) => sheet.error)?.error;
  if (error && likelyTables.size === 0) throw error;
  const [first, ...others] = tables
    .sort(
      (a, b) =>
        Number(likelyTables.has(b)) - Number(likelyTables.has(a)) || b.rows.length - a.rows.length,
    )
    .map((table) => ({
      ...table,
      leftOutSheetNames: names.filter((name) => !table.sheetNames.includes(name)),
    }));
  if (!first) throw new FileError('noRows');
  return [first, ...others];
}
