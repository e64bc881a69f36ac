import { sql } from 'kysely';

import { migrateFormat1, type MigrationContext } from './migrateFormat1';
import type { Db } from './schema';

/** Released, so never edited. */
const VERSION_1_STATEMENTS = [
  `create table profile (
      drug text not null,
      unit text not null check (unit in ('tablet', 'mg')),
      strength integer check (strength > 0),
      targetLow integer not null,
      targetHigh integer not null check (targetHigh > targetLow),
      highestTablets integer,
      highestMg integer,
      reminderEnabled integer not null,
      reminderTime text not null,
      followUpMinutes integer,
      reminderShowsAmount integer not null,
      checkReminderEnabled integer not null,
      checkReminderTime text not null,
      language text,
      patientName text,
      treatmentReason text,
      emergencyName text,
      emergencyPhone text,
      clinicPhone text,
      timezone text not null
    ) strict`,
  `create table doses (
      id text not null,
      date text not null,
      amount integer check (amount >= 0),
      drug text not null,
      unit text not null check (unit in ('tablet', 'mg')),
      strength integer check (strength > 0),
      scheduleId text,
      outcome text not null
        check (outcome = 'taken' or outcome = 'unconfirmed' or outcome = 'notTaken'),
      takenAt text,
      takenAmount integer check (takenAmount > 0),
      late integer not null,
      note text,
      createdAt text not null,
      updatedAt text not null,
      check (coalesce(amount, takenAmount, note) is not null),
      check (outcome = 'taken' or (takenAt is null and takenAmount is null and not late)),
      check (outcome = 'unconfirmed' or coalesce(takenAmount, amount, 0) > 0)
    ) strict`,
  `create unique index dosesByDate on doses (date)`,
  `create index dosesByTimeTaken on doses (julianday(takenAt)) where takenAt is not null`,
  `create index dosesToConfirm on doses (date) where outcome = 'unconfirmed' and amount > 0`,
  `create table schedules (
      id text primary key,
      startDate text not null,
      endDate text check (endDate >= startDate),
      cycle text not null check (json_array_length(cycle) between 1 and 28),
      drug text not null,
      unit text not null check (unit in ('tablet', 'mg')),
      strength integer check (strength > 0),
      generatedThrough text not null,
      createdAt text not null
    ) strict`,
  `create index schedulesByEnd on schedules (endDate)`,
  `create index schedulesToExtend on schedules (generatedThrough)
      where endDate is not generatedThrough`,
  `create table readings (
      id text primary key,
      date text not null,
      measuredAt text,
      value integer not null check (value between 50 and 1000),
      sign text check (sign in ('>', '<')),
      comment text,
      createdAt text not null
    ) strict`,
  `create index readingsByDate on readings (date)`,
  `create index readingsByTime on readings (julianday(coalesce(measuredAt, date || 'T12:00')))`,
  `create table checks (
      id text primary key,
      date text not null,
      sourceReadingId text,
      done integer not null
    ) strict`,
  `create index openChecks on checks (date) where not done`,
  `create table presets (
      id text primary key,
      periodDays integer not null check (periodDays > 0),
      periodEnd text,
      sections text not null,
      headerName text
    ) strict`,
  `create table housekeeping (
      lastBackupAt text,
      snoozes text not null,
      askIfPlanCurrent integer not null,
      undo text,
      confirmedNotifications text not null
    ) strict`,
  `insert into housekeeping values (null, '[]', 0, null, '[]')`,
];

async function createFormat1(db: Db) {
  for (const statement of VERSION_1_STATEMENTS) await sql.raw(statement).execute(db);
}

/** The step at index N brings a database from version N to version N + 1. */
const MIGRATIONS = [createFormat1, migrateFormat1];

export class NewerDatabaseError extends Error {}

export async function selectVersion(db: Db): Promise<number> {
  const { rows } = await sql<{ user_version: number }>`pragma user_version`.execute(db);
  return rows[0]?.user_version ?? 0;
}

/** Sets the connection up and brings the file to the latest version. */
export async function prepareDatabase(db: Db, context: MigrationContext): Promise<void> {
  await sql`pragma foreign_keys = on`.execute(db);
  await sql`pragma secure_delete = on`.execute(db);
  // Android 12 and lower give SQLite no temporary directory for a large statement journal.
  await sql`pragma temp_store = memory`.execute(db);
  // Only a transaction lifts this, so no read can change a record.
  await sql`pragma query_only = on`.execute(db);
  const version = await selectVersion(db);
  if (version > MIGRATIONS.length) throw new NewerDatabaseError();
  for (const [index, migrate] of MIGRATIONS.entries()) {
    if (index < version) continue;
    await db.transaction().execute(async (transaction) => {
      await migrate(transaction, context);
      await sql.raw(`pragma user_version = ${index + 1}`).execute(transaction);
    });
  }
}
