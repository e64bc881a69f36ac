import { sql } from 'kysely';

import type { Change } from '../diary/model';
import type { Db } from './schema';

const ROWS_PER_STATEMENT = 2000;

/** Each table of records, its key, and the part of a change that removes from it. */
const RECORD_TABLES = [
  ['doses', 'date', 'removedDoses'],
  ['schedules', 'id', 'removedSchedules'],
  ['readings', 'id', 'removedReadings'],
  ['checks', 'id', 'removedChecks'],
  ['presets', 'id', null],
] as const;

export type OnProgress = (fraction: number) => void;

// Binding one JSON array is several times quicker than building a statement of many rows.
async function upsert(db: Db, table: string, key: string, records: readonly object[]) {
  const columns = Object.keys(records[0] ?? {});
  const each = (part: (column: string) => string) => sql.raw(columns.map(part).join(', '));
  await sql`
    insert into ${sql.table(table)} (${each((column) => column)})
    select ${each((column) => `record.value ->> '${column}'`)}
    from json_each(${JSON.stringify(records)}) as record where true
    on conflict (${sql.ref(key)}) do update set ${each((c) => `${c} = excluded.${c}`)}
  `.execute(db);
}

/** Call it inside a transaction. */
export async function saveChange(db: Db, change: Change, onProgress?: OnProgress): Promise<void> {
  const { removeAll, profile, housekeeping } = change;
  if (removeAll || profile) await db.deleteFrom('profile').execute();
  if (profile) await upsert(db, 'profile', 'rowid', [profile]);

  const total = RECORD_TABLES.reduce((sum, [table]) => sum + (change[table]?.length ?? 0), 0);
  let saved = 0;
  for (const [table, key, removal] of RECORD_TABLES) {
    const removed = removal && change[removal];
    if (removeAll) await db.deleteFrom(table).execute();
    if (removed?.length) {
      const keys = sql`select value from json_each(${JSON.stringify(removed)})`;
      await sql`delete from ${sql.table(table)} where ${sql.ref(key)} in (${keys})`.execute(db);
    }
    const records = change[table] ?? [];
    for (let start = 0; start < records.length; start += ROWS_PER_STATEMENT) {
      const batch = records.slice(start, start + ROWS_PER_STATEMENT);
      await upsert(db, table, key, batch);
      saved += batch.length;
      onProgress?.(saved / total);
    }
  }

  if (housekeeping) {
    const json = JSON.stringify(housekeeping);
    const fields = Object.keys(housekeeping).map(
      (key) => sql`${sql.ref(key)} = ${json} ->> ${key}`,
    );
    await sql`update housekeeping set ${sql.join(fields)}`.execute(db);
  }
}
