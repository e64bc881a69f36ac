import { sql } from 'kysely';

import type { Day, Span } from '../diary/time/day';
import type { DoseAggregate, Grouping } from '../diary/trends/trends';
import type { Db } from './schema';

export type AggregateOptions = { grouping: Grouping; firstWeekday: number; today: Day };

/** Aggregates in SQL, so that a chart of 50 years reads 600 rows instead of 18,000. */
export async function selectDoseAggregates(
  db: Db,
  { from, to }: Span,
  { grouping, firstWeekday, today }: AggregateOptions,
) {
  const bucketStart = {
    day: sql`date`,
    // SQLite numbers Sunday 0.
    week: sql`date(date, '-6 days', ${`weekday ${firstWeekday % 7}`})`,
    month: sql`substr(date, 1, 8) || '01'`,
  }[grouping];
  const { rows } = await sql<DoseAggregate>`
    select ${bucketStart} as bucketStart, drug, unit, strength,
      max(date) filter (where coalesce(takenAmount, amount) > 0) as lastDoseDate,
      count(*) as dayCount,
      total(coalesce(takenAmount, amount)) filter (where outcome = 'taken') as takenSum,
      total(amount) filter (where outcome = 'unconfirmed') as unconfirmedSum,
      sum(outcome = 'taken') as takenCount,
      sum(outcome <> 'unconfirmed' or (amount > 0 and date < ${today})) as dueCount,
      count(takenAmount) as differentAmountCount
    from doses
    where date between ${from} and ${to} and coalesce(takenAmount, amount) is not null
    group by bucketStart, drug, unit, strength
    order by bucketStart
  `.execute(db);
  return rows;
}

type AdjacentDays = { previousDay: Day | null; nextDay: Day | null };

/** Returns the nearest dates before and after `day` that have a dose or a reading. */
export async function selectAdjacentEntryDays(db: Db, day: Day): Promise<AdjacentDays> {
  const { rows } = await sql<AdjacentDays>`
    select max(previousDay) as previousDay, min(nextDay) as nextDay from (
      select (select max(date) from doses where date < ${day}) as previousDay,
        (select min(date) from doses where date > ${day}) as nextDay
      union all
      select (select max(date) from readings where date < ${day}),
        (select min(date) from readings where date > ${day})
    )
  `.execute(db);
  return rows[0] ?? { previousDay: null, nextDay: null };
}
