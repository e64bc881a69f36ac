import { sql } from 'kysely';

import type { OnProgress } from '../batches';
import { RECORD_LISTS } from '../diary/change';
import type { Change, Intake } from '../diary/model';
import { type Day, getEarlierDay } from '../diary/time/day';
import { type Db, encodeValue } from './schema';
import { INTAKE_COLUMNS, SHARED_INTAKE_COLUMNS, splitIntakes } from './splitIntakes';
import { type ColumnOptions, type Fields, upsertRecords } from './upsertRecords';

/** SQLite allows 32,766 parameters per statement. */
const ROWS_PER_STATEMENT = 1000;

/** Other tables do this in a trigger, which for intakes would run for each day of a history. */
async function invalidateStockCheckpoints(
  db: Db,
  intakes: Intake[],
  removedDates: readonly Day[] = [],
) {
  const dates = intakes.map(({ date }) => date).concat(removedDates);
  if (dates.length === 0) return;
  const firstDate = dates.reduce(getEarlierDay);
  await sql`delete from stockCheckpoints where untilDate > ${firstDate}`.execute(db);
}

/** Call it inside a transaction. */
export async function saveChange(db: Db, change: Change, onProgress?: OnProgress): Promise<void> {
  const { removeAll, profile, deviceState } = change;
  if (removeAll || profile) await db.deleteFrom('profile').execute();
  if (profile) await upsertRecords(db, 'profile', 'rowid', [profile]);
  const { similarIntakes, otherIntakes } = splitIntakes(change.intakes ?? []);
  await invalidateStockCheckpoints(
    db,
    similarIntakes.slice(0, 1).concat(otherIntakes),
    change.removedIntakes,
  );

  const totalCount = RECORD_LISTS.reduce((sum, { name }) => sum + (change[name]?.length ?? 0), 0);
  let savedCount = 0;
  async function upsertInBatches(
    table: string,
    key: string,
    records: readonly Fields[],
    options?: ColumnOptions,
  ) {
    for (let startIndex = 0; startIndex < records.length; startIndex += ROWS_PER_STATEMENT) {
      const batch = records.slice(startIndex, startIndex + ROWS_PER_STATEMENT);
      await upsertRecords(db, table, key, batch, options);
      savedCount += batch.length;
      if (totalCount > ROWS_PER_STATEMENT) onProgress?.(savedCount / totalCount);
    }
  }

  for (const { name: table, key, removal } of RECORD_LISTS) {
    const removed = removal && change[removal];
    if (removeAll) await db.deleteFrom(table).execute();
    if (removed?.length) {
      const keys = sql`select value from json_each(${JSON.stringify(removed)})`;
      await sql`delete from ${sql.table(table)} where ${sql.ref(key)} in (${keys})`.execute(db);
    }
    if (table === 'intakes') {
      await upsertInBatches(table, key, similarIntakes, {
        columns: INTAKE_COLUMNS,
        sharedColumns: SHARED_INTAKE_COLUMNS,
      });
      await upsertInBatches(table, key, otherIntakes, { columns: INTAKE_COLUMNS });
    } else {
      await upsertInBatches(table, key, change[table] ?? []);
    }
  }

  if (deviceState) {
    const assignments = Object.entries(deviceState).map(
      ([column, value]) => sql`${sql.ref(column)} = ${encodeValue(value)}`,
    );
    await sql`update deviceState set ${sql.join(assignments)}`.execute(db);
  }
}
