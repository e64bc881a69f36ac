import * as z from 'zod/mini';

import type { Diary } from '../../diary/model';
import { compareByDate } from '../../diary/time/day';
import type { Instant } from '../../diary/time/instant';
import { FileError, MAX_ROW_COUNT } from '../fileText';
import { decodeDose, decodeProfile, decodeReading, decodeSchedules } from './decodeRecords';
import {
  appointmentSchema,
  backupSchema,
  doseSchema,
  presetSchema,
  readingSchema,
  scheduleSchema,
} from './schema';
import { BACKUP_VERSION } from './version';

export type Backup = { diary: Diary; exportedAt: Instant | null };

const versionSchema = z.object({ version: z.number() });

// Compiling pays off for the long lists.
const compiledDoseSchema = z.compile(doseSchema);
const compiledReadingSchema = z.compile(readingSchema);

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new FileError('notBackup');
  }
}

function validateValue<Output>(
  schema: z.ZodMiniType<Output>,
  value: unknown,
  ...path: (string | number)[]
) {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw new FileError('invalidField', [...path, ...(result.error.issues[0]?.path ?? [])].join('.'));
}

/** Rejects a repeated id, because saving would replace the first record with the second. */
function validateList<Output extends { id: string }>(
  schema: z.ZodMiniType<Output>,
  list: unknown[],
  name: string,
) {
  const ids = new Set<string>();
  return list.map((value, index) => {
    const record = validateValue(schema, value, name, index);
    if (ids.has(record.id)) throw new FileError('invalidField', `${name}.${index}.id`);
    ids.add(record.id);
    return record;
  });
}

/** Throws `FileError` unless all of `text` is a valid backup. */
export function parseBackup(text: string, maxRowCount = MAX_ROW_COUNT): Backup {
  // JSON.parse would allocate for every bracket. A record has two at most, so this bounds it.
  const maxBracketCount = 3 * maxRowCount;
  if (
    Number.isFinite(maxRowCount) &&
    text.split(/[[{]/, maxBracketCount).length === maxBracketCount
  ) {
    throw new FileError('tooManyRows');
  }
  const json = parseJson(text);
  const version = versionSchema.safeParse(json).data?.version;
  if (version === undefined) throw new FileError('notBackup');
  if (version !== BACKUP_VERSION) throw new FileError('unsupportedVersion', version);

  const { reportPresets = [], ...file } = validateValue(backupSchema, json);
  const lists = [file.doses, file.schedules, file.readings, file.appointments, reportPresets];
  if (lists.reduce((count, { length }) => count + length, 0) > maxRowCount) {
    throw new FileError('tooManyRows');
  }

  const profile = decodeProfile(file.profile);
  const doses = file.doses
    .map((value, index) =>
      decodeDose(validateValue(compiledDoseSchema, value, 'doses', index), profile),
    )
    .sort(compareByDate);
  const duplicate = doses.find(({ date }, index) => date === doses[index + 1]?.date);
  if (duplicate) throw new FileError('duplicateDose', duplicate.date);

  const diary: Diary = {
    profile,
    doses,
    schedules: decodeSchedules(
      validateList(scheduleSchema, file.schedules, 'schedules'),
      doses,
      profile,
    ),
    readings: validateList(compiledReadingSchema, file.readings, 'readings').map(decodeReading),
    appointments: validateList(appointmentSchema, file.appointments, 'appointments').map(
      (check) => ({
        sourceReadingId: null,
        ...check,
      }),
    ),
    presets: validateList(presetSchema, reportPresets, 'reportPresets').map((preset) => ({
      periodEnd: null,
      headerName: null,
      ...preset,
    })),
  };
  return { diary, exportedAt: file.exportedAt ?? null };
}
