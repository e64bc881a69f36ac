import { sql } from 'kysely';

import { getLatestCredibleDate } from '../diary/inr/appointment';
import { type Day, MAX_DAY, MIN_DAY, type Span } from '../diary/time/day';
import { isDateWithin } from './dayQueries';
import type { Db } from './schema';

// SQLite uses an expression index only for a query that repeats the expression.
const TIME_MEASURED = sql`julianday(coalesce(measuredAt, date || 'T12:00'))`;
// The plus keeps SQLite from scanning the whole table to spare itself a sort.
const AS_ENTERED = sql`+rowid`;

const readings = (db: Db) => db.selectFrom('readings').selectAll();
const readingsInOrder = (db: Db) => readings(db).orderBy(TIME_MEASURED).orderBy(AS_ENTERED);

export const selectProfile = (db: Db) => db.selectFrom('profile').selectAll().executeTakeFirst();

export const selectDeviceState = (db: Db) =>
  db.selectFrom('deviceState').selectAll().executeTakeFirstOrThrow();

export const selectReadingById = (db: Db, id: string) =>
  readings(db).where('id', '=', id).executeTakeFirst();

export const hasReadingBefore = async (db: Db, day: Day) =>
  (await readings(db).where('date', '<', day).limit(1).execute()).length > 0;

export const selectReadings = (db: Db, span: Span) =>
  readingsInOrder(db).where(isDateWithin(span)).execute();

export const selectLatestReadings = (db: Db, limit: number, through = MAX_DAY) =>
  readings(db)
    // The plus keeps SQLite on the index that gives the order.
    .where(sql<Day>`+date`, '<=', through)
    .orderBy(TIME_MEASURED, 'desc')
    .orderBy(sql`rowid`, 'desc')
    .limit(limit)
    .execute();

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
    .where(
      sql<boolean>`not exists (select 1 from readings where date >= earlyResultDate and date < appointments.date)`,
    )
    .orderBy('date', 'desc')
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
  readings(db)
    .where(
      sql<boolean>`id in (select awaited.value from deviceState, json_each(awaitedReadingIds) as awaited)`,
    )
    .orderBy(AS_ENTERED, 'desc')
    .limit(1)
    .executeTakeFirst();

export const selectReportPresets = (db: Db) =>
  db.selectFrom('presets').selectAll().orderBy(AS_ENTERED).execute();

export const selectIntakePage = (db: Db, afterDate: Day, limit: number) =>
  db
    .selectFrom('intakes')
    .selectAll()
    .where('date', '>', afterDate)
    .orderBy('date')
    .limit(limit)
    .execute();

export const selectAllNotes = (db: Db) =>
  db.selectFrom('notes').selectAll().orderBy('startDate').orderBy(AS_ENTERED).execute();

export const selectAllReadings = (db: Db) => readingsInOrder(db).execute();

export const selectAllAppointments = (db: Db) =>
  db.selectFrom('appointments').selectAll().orderBy(AS_ENTERED).execute();
