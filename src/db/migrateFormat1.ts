import { sql } from 'kysely';

import { mapInBatches, type OnProgress, scaleProgress } from '../batches';
import { type DeviceState, INITIAL_DEVICE_STATE } from '../diary/deviceState';
import {
  convertFormat1,
  type Format1Appointment,
  type Format1Diary,
  type Format1Schedule,
} from '../diary/format1';
import type { Profile, Reading } from '../diary/model';
import type { DoseFields } from '../diary/plan/dose';
import { PROFILE_DEFAULTS } from '../diary/profile';
import type { Day } from '../diary/time/day';
import { saveChange } from './saveChange';
import type { Db } from './schema';
import { VERSION_2_STATEMENTS } from './schemaVersion2';
import { upsertRecords } from './upsertRecords';

const FORMAT_1_TABLES = [
  'profile',
  'doses',
  'schedules',
  'readings',
  'checks',
  'presets',
  'housekeeping',
] as const;

/** The share of the migration's time that reading the diary and writing its safety copy take. */
const COPIED_FRACTION = 0.5;

export type MigrationContext = {
  today: Day;
  diaryId: string;
  onProgress: OnProgress;
  /** Called before the first progress is reported, unless the diary was never set up. */
  onProfileRead: (profile: Profile) => Promise<void>;
  /** Called before the first write. A rejection cancels the migration. */
  writeSafetyCopy: (diary: Format1Diary) => Promise<unknown>;
};

async function selectRows<Row>(
  db: Db,
  table: (typeof FORMAT_1_TABLES)[number],
  orderColumn = 'rowid',
) {
  const statement = sql<Row>`select * from ${sql.table(table)} order by ${sql.ref(orderColumn)}`;
  return (await statement.execute(db)).rows;
}

async function selectFormat1Diary(db: Db, context: MigrationContext): Promise<Format1Diary | null> {
  const [profile] = await selectRows<Profile>(db, 'profile');
  if (!profile) return null;
  await context.onProfileRead(profile);
  context.onProgress(0);
  const doses = await selectRows<Omit<DoseFields, 'earlierTimes'>>(db, 'doses', 'date');
  const readings = await selectRows<Omit<Reading, 'source'>>(db, 'readings');
  return {
    profile: { ...PROFILE_DEFAULTS, ...profile },
    doses: await mapInBatches(doses, (dose) => ({ ...dose, earlierTimes: null })),
    schedules: await selectRows<Format1Schedule>(db, 'schedules'),
    readings: readings.map((reading) => ({ ...reading, source: null })),
    appointments: await selectRows<Format1Appointment>(db, 'checks'),
    presets: await selectRows(db, 'presets'),
  };
}

/** First drops the tables of `convertFormat1InMemory`, which hide those of the file. */
async function selectFormat1Contents(db: Db, context: MigrationContext) {
  const statement = sql<{ name: string }>`select name from sqlite_temp_master where type = 'table'`;
  for (const { name } of (await statement.execute(db)).rows) {
    await sql`drop table temp.${sql.table(name)}`.execute(db);
  }
  const [deviceState] = await selectRows<DeviceState>(db, 'housekeeping');
  return { diary: await selectFormat1Diary(db, context), deviceState };
}

type Format1Contents = Awaited<ReturnType<typeof selectFormat1Contents>>;

async function insertConvertedContents(
  db: Db,
  { diary, deviceState }: Format1Contents,
  context: MigrationContext,
) {
  await upsertRecords(db, 'deviceState', 'rowid', [{ ...INITIAL_DEVICE_STATE, ...deviceState }]);
  if (!diary) return;
  const profile = { ...diary.profile, diaryId: context.diaryId };
  const change = convertFormat1({ ...diary, profile }, context.today);
  await saveChange(db, change, scaleProgress(context.onProgress, COPIED_FRACTION, 1));
}

/** Rebuilds a format 1 database as format 2. Call it inside a transaction. */
export async function migrateFormat1(db: Db, context: MigrationContext): Promise<void> {
  const contents = await selectFormat1Contents(db, context);
  if (contents.diary) {
    await context.writeSafetyCopy(contents.diary);
    context.onProgress(COPIED_FRACTION);
  }

  for (const table of FORMAT_1_TABLES) await sql`drop table ${sql.table(table)}`.execute(db);
  for (const statement of VERSION_2_STATEMENTS) await sql.raw(statement).execute(db);
  await insertConvertedContents(db, contents, context);
}

/** Leaves the file as it is, and fills temporary tables, which SQLite reads in place of its own. */
export async function convertFormat1InMemory(db: Db, context: MigrationContext): Promise<void> {
  const contents = await selectFormat1Contents(db, context);
  for (const statement of VERSION_2_STATEMENTS) {
    await sql.raw(statement.replace('create table', 'create temp table')).execute(db);
  }
  await insertConvertedContents(db, contents, context);
}
