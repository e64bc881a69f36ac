import { SUPPLY_STATEMENTS } from './supplySchema';

const MEDICINE_COLUMNS = `drug text not null,
  unit text not null check (unit in ('tablet', 'mg')),
  strength integer check (strength > 0)`;

const TIMESTAMP_COLUMNS = `createdAt text not null, updatedAt text not null`;

/** Only the last other row that starts by the new row's end can overlap it, so one lookup suffices. */
const createOverlapTriggers = (table: string) =>
  ['insert', 'update'].map(
    (event) => `create trigger ${table}_${event} after ${event} on ${table}
      when (
        select endDate is null or endDate >= new.startDate from ${table}
        where startDate <= coalesce(new.endDate, '9999') and id <> new.id
        order by startDate desc limit 1
      )
      begin select raise(abort, '${table} must not overlap'); end`,
  );

export const VERSION_2_STATEMENTS = [
  `create table profile (
    ${MEDICINE_COLUMNS},
    strengths text not null,
    supplyWarningDays integer not null check (supplyWarningDays > 0),
    medicineChangedAt text,
    targetLow integer not null,
    targetHigh integer not null check (targetHigh > targetLow),
    formerRanges text not null,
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
    diaryId text,
    timezone text not null
  ) strict`,

  `create table intakes (
    id text not null,
    date text primary key,
    amount integer check (amount >= 0),
    ${MEDICINE_COLUMNS},
    scheduleId text,
    outcome text not null check (outcome in ('taken', 'notTaken')),
    takenAt text,
    earlierTimes text check (earlierTimes is null or takenAt is not null),
    takenAmount integer check (takenAmount > 0),
    late integer not null,
    ${TIMESTAMP_COLUMNS},
    check (coalesce(takenAmount, amount, 0) > 0),
    check (outcome = 'taken' or (takenAt is null and takenAmount is null and not late))
  ) strict, without rowid`,
  `create index intakesByTimeTaken on intakes (julianday(takenAt)) where takenAt is not null`,

  `create table pauses (
    id text primary key,
    startDate text not null unique,
    endDate text not null check (endDate >= startDate),
    reason text,
    ${MEDICINE_COLUMNS},
    ${TIMESTAMP_COLUMNS}
  ) strict`,
  ...createOverlapTriggers('pauses'),

  `create table overrides (
    id text not null,
    date text primary key,
    amount integer check (amount >= 0),
    ${MEDICINE_COLUMNS},
    ${TIMESTAMP_COLUMNS}
  ) strict, without rowid`,

  `create table schedules (
    id text primary key,
    planId text not null,
    startDate text not null unique,
    endDate text check (endDate >= startDate),
    cycle text not null check (json_array_length(cycle) between 1 and 28),
    ${MEDICINE_COLUMNS},
    createdAt text not null
  ) strict`,
  ...createOverlapTriggers('schedules'),

  `create table notes (
    id text primary key,
    startDate text not null,
    endDate text check (endDate >= startDate),
    text text not null,
    ${TIMESTAMP_COLUMNS}
  ) strict`,
  `create index notesByStart on notes (startDate)`,
  `create index spanningNotesByEnd on notes (coalesce(endDate, '9999')) where endDate is not startDate`,

  `create table readings (
    id text primary key,
    date text not null,
    measuredAt text,
    value integer not null check (value between 50 and 1000),
    sign text check (sign in ('>', '<')),
    source text check (source in ('meter', 'lab')),
    comment text,
    createdAt text not null
  ) strict`,
  `create index readingsByDate on readings (date, julianday(measuredAt))`,

  `create table appointments (
    id text primary key,
    date text not null,
    time text,
    location text,
    sourceReadingId text,
    earlyResultDate text,
    isClosed integer not null
  ) strict`,
  `create index appointmentsByDate on appointments (date)`,
  `create index appointmentsWithLocation on appointments (date) where location is not null`,

  ...SUPPLY_STATEMENTS,

  `create table presets (
    id text primary key,
    periodDays integer not null check (periodDays > 0),
    periodEnd text,
    sections text not null,
    headerName text,
    birthDate text,
    patientNumber text,
    treatmentReason text
  ) strict`,

  `create table deviceState (
    lastBackupAt text,
    backupPostponedOn text,
    missingEntriesSince text,
    backupDirectory text,
    lock text,
    deferredResponses text not null,
    hasStartedNewDiary integer not null,
    snoozes text not null,
    zone text,
    zoneChanges text not null,
    remindedThrough text,
    futureIntakeKeys text not null,
    askIfPlanCurrent integer not null,
    awaitedReadingIds text not null,
    undo text,
    confirmedNotifications text not null
  ) strict`,
];
