import { sql, type SqlBool } from 'kysely';

import type { Day, Span } from '../diary/time/day';
import type { Instant } from '../diary/time/instant';
import type { Db } from './schema';

// SQLite uses a partial or expression index only for a query that repeats its words.
const TIME_TAKEN = sql<number>`julianday(takenAt)`;
const TIME_MEASURED = sql`julianday(coalesce(measuredAt, date || 'T12:00'))`;
const TO_CONFIRM = sql<SqlBool>`outcome = 'unconfirmed' and amount > 0`;
const TO_EXTEND = sql<SqlBool>`endDate is not generatedThrough`;
const OPEN = sql<SqlBool>`not done`;
// The plus keeps SQLite from scanning the whole table to spare itself a sort.
const AS_ENTERED = sql`+rowid`;

const doses = (db: Db) => db.selectFrom('doses').selectAll();
const schedules = (db: Db) => db.selectFrom('schedules').selectAll().orderBy(AS_ENTERED);
const readings = (db: Db) => db.selectFrom('readings').selectAll();
const readingsInOrder = (db: Db) => readings(db).orderBy(TIME_MEASURED).orderBy(AS_ENTERED);
const within = ({ from, to }: Span) => sql<SqlBool>`date between ${from} and ${to}`;

export const selectProfile = (db: Db) => db.selectFrom('profile').selectAll().executeTakeFirst();

export const selectDeviceState = (db: Db) =>
  db.selectFrom('deviceState').selectAll().executeTakeFirstOrThrow();

export const selectDoseByDate = (db: Db, day: Day) =>
  doses(db).where('date', '=', day).executeTakeFirst();

export const hasDoses = async (db: Db) => (await doses(db).limit(1).execute()).length > 0;

export const selectDoses = (db: Db, span: Span) =>
  doses(db).where(within(span)).orderBy('date').execute();

export const dosesFrom = (db: Db, day: Day) =>
  doses(db).where('date', '>=', day).orderBy('date').execute();

export const missedDoses = (db: Db, today: Day, limit: number) =>
  doses(db)
    .where(TO_CONFIRM)
    .where('date', '<', today)
    .orderBy('date', 'desc')
    .limit(limit)
    .execute();

export const selectNextDueDose = (db: Db, day: Day) =>
  doses(db).where(TO_CONFIRM).where('date', '>', day).orderBy('date').limit(1).execute();

/** Looks half a day ahead, for a clock that was set back a little. */
export const lastTakenByTime = (db: Db, now: Instant) =>
  doses(db)
    .where('takenAt', 'is not', null)
    .where(TIME_TAKEN, '<', sql<number>`julianday(${now}) + 0.5`)
    .orderBy(TIME_TAKEN, 'desc')
    .limit(1)
    .executeTakeFirst();

export const lastTakenByDay = (db: Db, through: Day) =>
  doses(db)
    .where('outcome', '=', 'taken')
    .where('date', '<=', through)
    .orderBy('date', 'desc')
    .limit(1)
    .executeTakeFirst();

export const schedulesReaching = (db: Db, day: Day) =>
  schedules(db)
    .where((is) => is('endDate', 'is', null).or('endDate', '>=', day))
    .execute();

export const schedulesToExtend = (db: Db, through: Day) =>
  schedules(db).where(TO_EXTEND).where('generatedThrough', '<', through).execute();

export const lastEndedSchedule = (db: Db, today: Day) =>
  schedules(db)
    .clearOrderBy()
    .where('endDate', '<', today)
    .orderBy('endDate', 'desc')
    .limit(1)
    .executeTakeFirst();

export const selectReadingById = (db: Db, id: string) =>
  readings(db).where('id', '=', id).executeTakeFirst();

export const selectReadings = (db: Db, span: Span) =>
  readingsInOrder(db).where(within(span)).execute();

export const selectLatestReadings = (db: Db, limit: number) =>
  readings(db)
    .orderBy(TIME_MEASURED, 'desc')
    .orderBy(sql`rowid`, 'desc')
    .limit(limit)
    .execute();

/** The latest first. There is more than one only in a diary restored from another program's file. */
export const selectOpenAppointments = (db: Db) =>
  db.selectFrom('appointments').selectAll().where(OPEN).orderBy('date', 'desc').execute();

export const selectReportPresets = (db: Db) =>
  db.selectFrom('presets').selectAll().orderBy(AS_ENTERED).execute();

/** The first day with a dose or a reading. */
export async function selectFirstDay(db: Db): Promise<Day | null> {
  const { rows } = await sql<{ day: Day | null }>`
    select min(day) as day
    from (select min(date) as day from doses union all select min(date) from readings)
  `.execute(db);
  return rows[0]?.day ?? null;
}

export const selectDosePage = (db: Db, afterDate: Day | undefined, limit: number) =>
  (afterDate ? doses(db).where('date', '>', afterDate) : doses(db))
    .orderBy('date')
    .limit(limit)
    .execute();

export const selectAllSchedules = (db: Db) => schedules(db).execute();

export const selectAllReadings = (db: Db) => readingsInOrder(db).execute();

export const selectAllAppointments = (db: Db) =>
  db.selectFrom('appointments').selectAll().orderBy(AS_ENTERED).execute();
