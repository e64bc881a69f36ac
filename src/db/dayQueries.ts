import { sql, type SqlBool } from 'kysely';

import { mapInBatches } from '../batches';
import type { DayRecords, Intake } from '../diary/model';
import { listIntakeTimes } from '../diary/plan/dose';
import { createDayResolver, listRecordDays, resolveDay } from '../diary/plan/resolveDay';
import { addDays, type Day, getEnclosingSpan, MAX_DAY, type Span } from '../diary/time/day';
import type { Instant } from '../diary/time/instant';
import type { Db } from './schema';

// SQLite uses an expression index only for a query that repeats the expression.
const TIME_TAKEN = sql<number>`julianday(takenAt)`;

const NEARBY_INTAKE_COUNT = 5;

/** A statement's rows become objects on the JavaScript thread, all at once. */
const INTAKE_PAGE_SIZE = 1000;

export const isDateWithin = ({ from, to }: Span) => sql<SqlBool>`date between ${from} and ${to}`;

/** Rows of `table` never overlap, so only the last one to start by `from` can reach into the span. */
const mayOverlap = (table: 'schedules' | 'pauses', { from, to }: Span) =>
  sql<SqlBool>`startDate <= ${to} and startDate >=
    coalesce((select max(startDate) from ${sql.table(table)} where startDate <= ${from}), ${from})`;

export type RunQuery = <Result>(select: (db: Db) => Promise<Result>) => Promise<Result>;

const selectIntakePage = (db: Db, span: Span) =>
  db
    .selectFrom('intakes')
    .selectAll()
    .where(isDateWithin(span))
    .orderBy('date')
    .limit(INTAKE_PAGE_SIZE)
    .execute();

/** Each page goes through `runQuery`, which may let other work run between them. */
export async function selectIntakesInPages(runQuery: RunQuery, span: Span): Promise<Intake[]> {
  const page = await runQuery((db) => selectIntakePage(db, span));
  const lastIntake = page[INTAKE_PAGE_SIZE - 1];
  if (!lastIntake) return page;
  const remainingSpan = { from: addDays(lastIntake.date, 1), to: span.to };
  return page.concat(await selectIntakesInPages(runQuery, remainingSpan));
}

const selectIntakes = (db: Db, span: Span) => selectIntakesInPages((select) => select(db), span);

const selectNotesStartingIn = (db: Db, span: Span) =>
  db
    .selectFrom('notes')
    .selectAll()
    .where(sql<SqlBool>`startDate between ${span.from} and ${span.to}`)
    .orderBy('startDate')
    .orderBy(sql`rowid`)
    .execute();

/** Also returns the last pause that ended before `span`, if none covers its start. */
export const selectPauses = (db: Db, span: Span) =>
  db
    .selectFrom('pauses')
    .selectAll()
    .where(mayOverlap('pauses', span))
    .orderBy('startDate')
    .execute();

/** Also returns the last schedule and pause that ended before `span`, if none covers its start. */
export async function selectDayRecords(db: Db, span: Span): Promise<DayRecords> {
  return {
    intakes: await selectIntakes(db, span),
    ...(await selectPlanRecords(db, span)),
    notes: await selectNotesStartingIn(db, span),
  };
}

/** The records that give an unanswered day its amount. */
export async function selectPlanRecords(db: Db, span: Span) {
  return {
    pauses: await selectPauses(db, span),
    overrides: await db
      .selectFrom('overrides')
      .selectAll()
      .where(isDateWithin(span))
      .orderBy('date')
      .execute(),
    schedules: await db
      .selectFrom('schedules')
      .selectAll()
      .where(mayOverlap('schedules', span))
      .orderBy('startDate')
      .execute(),
  };
}

export const selectDayRecordsFrom = (db: Db, from: Day) =>
  selectDayRecords(db, { from, to: MAX_DAY });

/** `span.to` must be a real day, because a schedule with no end has a dose on every day. */
export async function selectDoses(db: Db, span: Span) {
  const records = await selectDayRecords(db, span);
  return mapInBatches(listRecordDays(records, span), createDayResolver(records));
}

/** Reads no note, and no intake between `days`, which may lie years apart. */
export const selectRecordsOnDays = async (db: Db, days: readonly Day[]): Promise<DayRecords> => ({
  ...(await selectPlanRecords(db, getEnclosingSpan(days))),
  intakes: await db
    .selectFrom('intakes')
    .selectAll()
    .where(sql<SqlBool>`date in (select value from json_each(${JSON.stringify(days)}))`)
    .orderBy('date')
    .execute(),
  notes: [],
});

/** The doses have no notes. */
export async function selectDosesOnDays(db: Db, days: readonly Day[]) {
  if (days.length === 0) return [];
  const resolveDose = createDayResolver(await selectRecordsOnDays(db, days));
  return mapInBatches(days, resolveDose);
}

export const selectDoseByDate = async (db: Db, day: Day) =>
  resolveDay(await selectDayRecords(db, { from: day, to: day }), day);

export const selectSkipOverrides = (db: Db) =>
  db.selectFrom('overrides').selectAll().where('amount', '=', 0).orderBy('date').execute();

export const selectAllPauses = (db: Db) =>
  db.selectFrom('pauses').selectAll().orderBy('startDate').execute();

/** Looks half a day ahead, for a clock that was set back a little. */
export const selectLastTakenByTime = (db: Db, now: Instant) =>
  db
    .selectFrom('intakes')
    .selectAll()
    .where('takenAt', 'is not', null)
    .where(TIME_TAKEN, '<', sql<number>`julianday(${now}) + 0.5`)
    .orderBy(TIME_TAKEN, 'desc')
    .limit(1)
    .executeTakeFirst();

/** Returns the intakes of the same date, yesterday and today, and the first from 12 hours before each time. */
export function selectNearbyIntakes(db: Db, intake: Intake, today: Day) {
  const selectDatesNear = (time: Instant) =>
    db
      .selectFrom('intakes')
      .select('date')
      .where('takenAt', 'is not', null)
      .where(TIME_TAKEN, '>', sql<number>`julianday(${time}) - 0.5`)
      .orderBy(TIME_TAKEN)
      .limit(NEARBY_INTAKE_COUNT);
  return db
    .selectFrom('intakes')
    .selectAll()
    .where((builder) =>
      builder.or([
        builder('date', 'in', [intake.date, addDays(today, -1), today]),
        ...listIntakeTimes(intake).map((time) => builder('date', 'in', selectDatesNear(time))),
      ]),
    )
    .execute();
}

export const selectLastTakenByDate = (db: Db, through: Day) =>
  db
    .selectFrom('intakes')
    .selectAll()
    .where('outcome', '=', 'taken')
    .where('date', '<=', through)
    .orderBy('date', 'desc')
    .limit(1)
    .executeTakeFirst();

const FIRST_DOSE_DAYS = sql`
  select min(date) as day from intakes
  union all select min(date) from overrides where amount is not null
  union all select min(startDate) from schedules
  union all select min(startDate) from pauses`;

export async function hasDoses(db: Db): Promise<boolean> {
  const { rows } = await sql<{ day: Day | null }>`${FIRST_DOSE_DAYS}`.execute(db);
  return rows.some(({ day }) => day !== null);
}

/** Returns the first day with a dose, a note or a reading. */
export async function selectFirstDay(db: Db): Promise<Day | null> {
  const { rows } = await sql<{ day: Day | null }>`
    select min(day) as day from (
      ${FIRST_DOSE_DAYS}
      union all select min(startDate) from notes
      union all select min(date) from readings
    )
  `.execute(db);
  return rows[0]?.day ?? null;
}
