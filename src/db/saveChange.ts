import { CompiledQuery, sql } from 'kysely';

import type { OnProgress } from '../batches';
import { RECORD_LISTS } from '../diary/change';
import type { Change } from '../diary/model';
import { getEarlierDay } from '../diary/time/day';
import { type Db, DECODERS, encodeValue } from './schema';

/** SQLite allows 32,766 parameters per statement. */
const ROWS_PER_STATEMENT = 1000;

type Fields = Record<string, unknown>;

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
) {
  const firstRecord = records[0] ?? {};
  const columns = Object.keys(firstRecord);
  // `values` needs at least one column.
  const rowColumns = columns.filter(
    (column, index) => index === 0 || hasSeveralValues(records, column),
  );
  const batchColumns = columns.filter((column) => !rowColumns.includes(column));
  const parameters = batchColumns
    .map((column) => encodeValue(firstRecord[column]))
    .concat(listValuesByRow(records, rowColumns));
  const rowPlaceholders = `(${rowColumns.map(() => '?').join()})`;
  const statement = `insert into "${table}" (${[...batchColumns, ...rowColumns].join()})
    select ${'?, '.repeat(batchColumns.length)}* from (values ${records.map(() => rowPlaceholders).join()}) where true
    on conflict (${key}) do update set ${columns.map((column) => `${column} = excluded.${column}`).join()}`;
  await db.executeQuery(CompiledQuery.raw(statement, parameters));
}

/** Other tables do this in a trigger, which for intakes would run for each day of a history. */
async function invalidateStockCheckpoints(db: Db, { intakes = [], removedIntakes = [] }: Change) {
  const dates = intakes.map(({ date }) => date).concat(removedIntakes);
  if (dates.length === 0) return;
  const firstDate = dates.reduce(getEarlierDay);
  await sql`delete from stockCheckpoints where untilDate > ${firstDate}`.execute(db);
}

/** Call it inside a transaction. */
export async function saveChange(db: Db, change: Change, onProgress?: OnProgress): Promise<void> {
  const { removeAll, profile, deviceState } = change;
  if (removeAll || profile) await db.deleteFrom('profile').execute();
  if (profile) await upsertRecords(db, 'profile', 'rowid', [profile]);
  await invalidateStockCheckpoints(db, change);

  const total = RECORD_LISTS.reduce((sum, { name }) => sum + (change[name]?.length ?? 0), 0);
  let saved = 0;
  for (const { name: table, key, removal } of RECORD_LISTS) {
    const removed = removal && change[removal];
    if (removeAll) await db.deleteFrom(table).execute();
    if (removed?.length) {
      const keys = sql`select value from json_each(${JSON.stringify(removed)})`;
      await sql`delete from ${sql.table(table)} where ${sql.ref(key)} in (${keys})`.execute(db);
    }
    const records = change[table] ?? [];
    for (let start = 0; start < records.length; start += ROWS_PER_STATEMENT) {
      const batch = records.slice(start, start + ROWS_PER_STATEMENT);
      await upsertRecords(db, table, key, batch);
      saved += batch.length;
      if (total > ROWS_PER_STATEMENT) onProgress?.(saved / total);
    }
  }

  if (deviceState) {
    const assignments = Object.entries(deviceState).map(
      ([column, value]) => sql`${sql.ref(column)} = ${encodeValue(value)}`,
    );
    await sql`update deviceState set ${sql.join(assignments)}`.execute(db);
  }
}
