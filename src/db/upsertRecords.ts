import { CompiledQuery } from 'kysely';

import { type Db, DECODERS, encodeValue } from './schema';

export type Fields = Record<string, unknown>;

export type ColumnOptions = {
  /** By default, the fields of the first record. */
  columns?: string[];
  /** These are known to have one value in all records. */
  sharedColumns?: string[];
};

// These two run for every value of a bulk save, where a callback would cost more than its body.
function hasSeveralValues(records: readonly Fields[], column: string): boolean {
  const firstValue = records[0]?.[column];
  for (let index = records.length - 1; index > 0; index--) {
    if ((records[index] as Fields)[column] !== firstValue) return true;
  }
  return false;
}

function listValuesByRow(records: readonly Fields[], columns: string[]): unknown[] {
  const [rowCount, columnCount] = [records.length, columns.length];
  const values = new Array<unknown>(rowCount * columnCount);
  columns.forEach((column, columnIndex) => {
    const isEncoded = column in DECODERS;
    for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
      const value = (records[rowIndex] as Fields)[column];
      values[rowIndex * columnCount + columnIndex] = isEncoded ? encodeValue(value) : value;
    }
  });
  return values;
}

/**
 * The SQL is assembled as text, because Kysely's builder costs more per row than the insert.
 * A column with one value for the whole batch is bound once, which halves the cost of an import.
 */
export async function upsertRecords(
  db: Db,
  table: string,
  key: string,
  records: readonly Fields[],
  options: ColumnOptions = {},
) {
  const firstRecord = records[0] ?? {};
  const { columns = Object.keys(firstRecord), sharedColumns = [] } = options;
  // `values` needs at least one column.
  const rowColumns = columns.filter(
    (column, index) =>
      index === 0 || (!sharedColumns.includes(column) && hasSeveralValues(records, column)),
  );
  const batchColumns = columns.filter((column) => !rowColumns.includes(column));
  const parameters = batchColumns
    .map((column) => encodeValue(firstRecord[column]))
    .concat(listValuesByRow(records, rowColumns));
  const rowPlaceholders = `(${rowColumns.map(() => '?').join()})`;
  const placeholders = new Array<string>(records.length).fill(rowPlaceholders).join();
  const statement = `insert into "${table}" (${[...batchColumns, ...rowColumns].join()})
    select ${'?, '.repeat(batchColumns.length)}* from (values ${placeholders}) where true
    on conflict (${key}) do update set ${columns.map((column) => `${column} = excluded.${column}`).join()}`;
  await db.executeQuery(CompiledQuery.raw(statement, parameters));
}
