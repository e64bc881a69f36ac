import { sql } from 'kysely';

import { mapInBatches, visitInBatches } from '../batches';
import type { Dose } from '../diary/model';
import { createRunResolver } from '../diary/plan/amountRuns';
import { isDue } from '../diary/plan/dose';
import { createPlanResolver } from '../diary/plan/resolveDay';
import { addDays, type Day, listDays, type Span } from '../diary/time/day';
import {
  type AggregateOptions,
  aggregateUnansweredDays,
  type DoseAggregate,
} from '../diary/trends/trends';
import { isDateWithin, selectPlanRecords } from './dayQueries';
import type { Db } from './schema';

/** Aggregates in SQL, so that a chart of 50 years reads 600 rows instead of 18,000. */
async function selectIntakeAggregates(
  db: Db,
  span: Span,
  { grouping, firstWeekday }: AggregateOptions,
) {
  const bucketStart = {
    day: sql`date`,
    // SQLite numbers Sunday 0.
    week: sql`date(date, '-6 days', ${`weekday ${firstWeekday % 7}`})`,
    month: sql`substr(date, 1, 8) || '01'`,
  }[grouping];
  const { rows } = await sql<DoseAggregate>`
    select ${bucketStart} as bucketStart, drug, unit, strength,
      max(date) as lastDoseDate,
      count(*) as dayCount,
      total(coalesce(takenAmount, amount)) filter (where outcome = 'taken') as takenSum,
      0 as unconfirmedSum,
      sum(outcome = 'taken') as takenCount,
      count(*) as dueCount,
      count(takenAmount) as differentAmountCount
    from intakes
    where ${isDateWithin(span)}
    group by bucketStart, drug, unit, strength
  `.execute(db);
  return rows;
}

const BLOCK_DAY_COUNT = 32;

/** Counts the intakes of each block of days, and reads the dates of the incomplete blocks only. */
async function selectIncompleteBlocks(db: Db, span: Span) {
  const blockIntakes = sql`intakes where date between firstDay and lastDay`;
  const getBlockEnd = (dayBefore: unknown) =>
    sql`min(date(${dayBefore}, ${`+${BLOCK_DAY_COUNT} days`}), ${span.to})`;
  const { rows } = await sql<Span & { answeredDates: string | null }>`
    with recursive blocks (firstDay, lastDay) as (
      select ${span.from}, ${getBlockEnd(addDays(span.from, -1))}
      union all
      select date(lastDay, '+1 day'), ${getBlockEnd(sql`lastDay`)} from blocks where lastDay < ${span.to}
    )
    select firstDay as "from", lastDay as "to",
      (select group_concat(date) from ${blockIntakes}) as answeredDates
    from blocks
    where (select count(*) from ${blockIntakes}) <= julianday(lastDay) - julianday(firstDay)
  `.execute(db);
  return rows.map(({ answeredDates, from, to }) => ({
    from,
    to,
    isUnanswered: (day: Day) => !answeredDates?.includes(day),
  }));
}

/** Reads none of the days that have an intake. */
export async function selectDueDoses(db: Db, span: Span): Promise<Dose[]> {
  const records = await selectPlanRecords(db, span);
  const blocks = await selectIncompleteBlocks(db, span);
  const days = blocks.flatMap((block) => listDays(block).filter(block.isUnanswered));
  const doses = await mapInBatches(days, createPlanResolver(records));
  return doses.filter(isDue);
}

export async function selectDoseAggregates(db: Db, span: Span, options: AggregateOptions) {
  const aggregates = await selectIntakeAggregates(db, span, options);
  const resolveRuns = createRunResolver(await selectPlanRecords(db, span));
  await visitInBatches(await selectIncompleteBlocks(db, span), (block) => {
    for (const run of resolveRuns(block))
      aggregates.push(...aggregateUnansweredDays(run, block.isUnanswered, options));
  });
  return aggregates;
}

type AdjacentDays = { previousDay: Day | null; nextDay: Day | null };

/** Returns the nearest dates before and after `day` that any record covers. */
export async function selectAdjacentEntryDays(db: Db, day: Day): Promise<AdjacentDays> {
  const [dayBefore, dayAfter] = [addDays(day, -1), addDays(day, 1)];
  const selectNearestDates = (table: string, column: string) => sql`
    select (select max(${sql.ref(column)}) from ${sql.table(table)} where ${sql.ref(column)} < ${day}) as previousDay,
      (select min(${sql.ref(column)}) from ${sql.table(table)} where ${sql.ref(column)} > ${day}) as nextDay`;
  const selectNearestPeriodDays = (table: string) => sql`
    select null, (select min(startDate) from ${sql.table(table)} where startDate > ${day})
    union all
    select case when startDate < ${day} then min(coalesce(endDate, ${day}), ${dayBefore}) end,
      case when endDate is null or endDate > ${day} then ${dayAfter} end
    from (select * from ${sql.table(table)} where startDate <= ${day} order by startDate desc limit 2)`;
  const { rows } = await sql<AdjacentDays>`
    select max(previousDay) as previousDay, min(nextDay) as nextDay from (
      ${selectNearestDates('intakes', 'date')}
      union all ${selectNearestDates('overrides', 'date')}
      union all ${selectNearestDates('readings', 'date')}
      union all ${selectNearestDates('notes', 'startDate')}
      union all ${selectNearestPeriodDays('schedules')}
      union all ${selectNearestPeriodDays('pauses')}
    )
  `.execute(db);
  return rows[0] ?? { previousDay: null, nextDay: null };
}
