import { sql, type SqlBool } from 'kysely';

import type { StockEntry, SupplyRecords } from '../diary/model';
import {
  type CountWithCheckpoint,
  MAX_LATE_DOSE_DAYS,
  type StockCheckpoint,
} from '../diary/supply/stockUse';
import { type Day, MIN_DAY } from '../diary/time/day';
import type { Db } from './schema';
import { upsertRecords } from './upsertRecords';

/** Returns the combinations that reach `from`, in order of `startDate`. */
export const selectCombinationsFrom = (db: Db, from: Day) =>
  db
    .selectFrom('combinations')
    .selectAll()
    // SQLite uses an expression index only for a query that repeats the expression.
    .where(sql<SqlBool>`coalesce(endDate, '9999') >= ${from}`)
    .orderBy('startDate')
    .orderBy('amount')
    .orderBy(sql`rowid`)
    .execute();

const selectStockEntriesInOrder = (db: Db) =>
  db
    .selectFrom('stockEntries')
    .selectAll()
    .orderBy(sql`rowid`);

export const selectStockEntries = (db: Db, strength: number | null) =>
  selectStockEntriesInOrder(db)
    .where(sql<SqlBool>`strength is ${strength}`)
    .execute();

export const selectPillBoxDaysFrom = (db: Db, from: Day) =>
  db.selectFrom('pillBoxDays').selectAll().where('date', '>=', from).orderBy('date').execute();

export const selectSupplyRecords = async (db: Db): Promise<SupplyRecords> => ({
  combinations: await selectCombinationsFrom(db, MIN_DAY),
  stockEntries: await selectStockEntriesInOrder(db).execute(),
  pillBoxDays: await selectPillBoxDaysFrom(db, MIN_DAY),
});

/** Returns the number of tablets of `strength` that were added since its count. */
export async function selectRefillCount(db: Db, strength: number | null): Promise<number> {
  const { rows } = await sql<{ refillCount: number }>`
    select total(tabletCount) as refillCount from stockEntries
    where kind = 'refill' and strength is ${strength}
  `.execute(db);
  return rows[0]?.refillCount ?? 0;
}

/** Returns each count, in order of strength, with its latest checkpoint up to `today`. */
export async function selectCounts(
  db: Db,
  medicineKey: string,
  today: Day,
): Promise<CountWithCheckpoint[]> {
  const firstDay = sql`date(substr(createdAt, 1, 10), ${`-${MAX_LATE_DOSE_DAYS} days`})`;
  const { rows } = await sql<StockEntry & StockCheckpoint>`
    select stockEntries.*, unknownDate, coalesce(usedCount, 0) as usedCount,
      coalesce(untilDate, ${firstDay}) as untilDate
    from stockEntries
    left join stockCheckpoints on countId = id and untilDate = (
      select untilDate from stockCheckpoints
      where untilDate between ${firstDay} and ${today}
        and countId = id and medicineKey = ${medicineKey}
      order by untilDate desc limit 1
    )
    where kind = 'count'
    order by strength
  `.execute(db);
  return rows.map(({ untilDate, usedCount, unknownDate, ...count }) => ({
    count,
    checkpoint: { untilDate, usedCount, unknownDate },
  }));
}

export const saveCheckpoints = (
  db: Db,
  owner: { countId: string; medicineKey: string },
  checkpoints: readonly StockCheckpoint[],
) =>
  upsertRecords(
    db,
    'stockCheckpoints',
    'untilDate, countId',
    checkpoints.map((checkpoint) => ({ ...checkpoint, ...owner })),
  );
