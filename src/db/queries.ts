import { sql } from 'kysely';

import { getLatestCredibleDate, MAX_EARLY_DAYS } from '../diary/inr/appointment';
import { findLastReadings } from '../diary/inr/reading';
import type { Reading } from '../diary/model';
import { addDays, type Day, MIN_DAY, type Span } from '../diary/time/day';
import { isDateWithin } from './dayQueries';
import type { Db } from './schema';

// SQLite uses an expression index only for a query that repeats the expression.
const TIME_MEASURED = sql`julianday(measuredAt)`;
// The plus keeps SQLite from scanning the whole table to spare itself a sort.
const INSERTION_ORDER = sql`+rowid`;

const buildReadingQuery = (db: Db) => db.selectFrom('readings').selectAll();
// A reading with no time sorts first within its day. That is a listing order, not a time.
const buildOrderedReadingQuery = (db: Db) =>
  buildReadingQuery(db).orderBy('date').orderBy(TIME_MEASURED).orderBy(INSERTION_ORDER);

export const selectProfile = (db: Db) => db.selectFrom('profile').selectAll().executeTakeFirst();

export const selectDeviceState = (db: Db) =>
  db.selectFrom('deviceState').selectAll().executeTakeFirstOrThrow();

export const selectReadingById = (db: Db, id: string) =>
  buildReadingQuery(db).where('id', '=', id).executeTakeFirst();

export async function selectReadingDateBefore(db: Db, day: Day): Promise<Day | null> {
  const reading = await buildReadingQuery(db)
    .where('date', '<', day)
    .orderBy('date', 'desc')
    .limit(1)
    .executeTakeFirst();
  return reading?.date ?? null;
}

export const hasReadingBefore = async (db: Db, day: Day) =>
  (await selectReadingDateBefore(db, day)) !== null;

export const selectReadings = (db: Db, span: Span) =>
  buildOrderedReadingQuery(db).where(isDateWithin(span)).execute();

/** Returns all readings of the day measured last, apart from dates still to come. */
export async function selectLastReadings(db: Db, today: Day) {
  const lastDate = await selectReadingDateBefore(db, addDays(getLatestCredibleDate(today), 1));
  if (!lastDate) return [];
  return findLastReadings(await selectReadings(db, { from: addDays(lastDate, -1), to: lastDate }));
}

export const selectLatestReadings = (db: Db, limit: number) =>
  buildReadingQuery(db)
    .orderBy('date', 'desc')
    .orderBy(TIME_MEASURED, 'desc')
    .orderBy(sql`rowid`, 'desc')
    .limit(limit)
    .execute();

/** A subquery for one row of `appointments`. */
const EARLY_RESULTS = sql`select 1 from readings where date >= earlyResultDate and date < appointments.date`;

/** The appointments that are not done, latest first. Deleting a reading can reopen an earlier one. */
export const selectOpenAppointments = (db: Db, today: Day) =>
  db
    .selectFrom('appointments')
    .selectAll()
    .where(
      'date',
      '>',
      sql<Day>`coalesce((select max(date) from readings where date <= ${getLatestCredibleDate(today)}), ${MIN_DAY})`,
    )
    .where(sql<boolean>`not isClosed`)
    .where(sql<boolean>`not exists (${EARLY_RESULTS})`)
    .orderBy('date', 'desc')
    .execute();

/** The appointments that no reading but `reading` answers as an early result. */
export const selectAppointmentsAnsweredBy = (db: Db, reading: Reading) =>
  db
    .selectFrom('appointments')
    .selectAll()
    .where(
      isDateWithin({ from: addDays(reading.date, 1), to: addDays(reading.date, MAX_EARLY_DAYS) }),
    )
    .where('earlyResultDate', '<=', reading.date)
    .where(sql<boolean>`not exists (${EARLY_RESULTS} and id <> ${reading.id})`)
    .execute();

export const selectLastLocation = (db: Db) =>
  db
    .selectFrom('appointments')
    .select('location')
    .where('location', 'is not', null)
    .orderBy('date', 'desc')
    .limit(1)
    .executeTakeFirst();

export const selectAwaitedReading = (db: Db) =>
  buildReadingQuery(db)
    .where(
      sql<boolean>`id in (select awaited.value from deviceState, json_each(awaitedReadingIds) as awaited)`,
    )
    .orderBy(INSERTION_ORDER, 'desc')
    .limit(1)
    .executeTakeFirst();

export const selectReportPresets = (db: Db) =>
  db.selectFrom('presets').selectAll().orderBy(INSERTION_ORDER).execute();

export const selectAllNotes = (db: Db) =>
  db.selectFrom('notes').selectAll().orderBy('startDate').orderBy(INSERTION_ORDER).execute();

export const selectAllReadings = (db: Db) => buildOrderedReadingQuery(db).execute();

export const selectAllAppointments = (db: Db) =>
  db.selectFrom('appointments').selectAll().orderBy(INSERTION_ORDER).execute();
