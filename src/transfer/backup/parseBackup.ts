import * as z from 'zod/mini';

import type { OnProgress } from '../../batches';
import type { Diary } from '../../diary/model';
import type { Day } from '../../diary/time/day';
import type { Instant } from '../../diary/time/instant';
import { FileError } from '../inputFile';
import { decodeDiary } from './decodeDiary';
import { backupSchema } from './schema';
import { validateValue } from './validateRecords';
import { BACKUP_VERSION } from './version';

export type Backup = { diary: Diary; exportedAt: Instant | null; isSafetyCopy?: boolean };

const versionSchema = z.object({ version: z.number() });

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new FileError('notBackup');
  }
}

/** True if `text` opens `maxCount` arrays and objects or more. Brackets in a note do not count. */
function reachesBracketLimit(text: string, maxCount: number): boolean {
  if (text.length < maxCount) return false;
  // The native split is much faster than the loop, and settles every ordinary file.
  if (text.split('{', maxCount).length + text.split('[', maxCount).length < maxCount) return false;
  let count = 0;
  let isInString = false;
  for (const [token] of text.matchAll(/\\.|["[{]/g)) {
    if (token === '"') isInString = !isInString;
    else if (!isInString && ++count >= maxCount) return true;
  }
  return false;
}

/** Rejects with `FileError` unless all of `text` is a valid backup. */
export async function parseBackup(
  text: string,
  today: Day,
  maxRowCount: number,
  onProgress?: OnProgress,
): Promise<Backup> {
  // JSON.parse would allocate for every bracket. A record has two at most, so this bounds it.
  if (reachesBracketLimit(text, 3 * maxRowCount)) throw new FileError('tooManyRows');
  const json = parseJson(text);
  const version = versionSchema.safeParse(json).data?.version;
  if (version === undefined) throw new FileError('notBackup');
  if (version !== BACKUP_VERSION) throw new FileError('unsupportedVersion', version);

  const file = validateValue(backupSchema, json);
  const lists = Object.values(file).filter(Array.isArray);
  if (lists.reduce((count, { length }) => count + length, 0) > maxRowCount) {
    throw new FileError('tooManyRows');
  }
  return { diary: await decodeDiary(file, today, onProgress), exportedAt: file.exportedAt ?? null };
}
