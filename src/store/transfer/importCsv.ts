import * as query from '../../db/queries';
import type { OnProgress } from '../../db/saveChange';
import type { Day, Span } from '../../diary/day';
import { parseTable } from '../../transfer/csv/parseTable';
import { type ImportOptions, planImport } from '../../transfer/csv/planImport';
import type { CsvTable, ImportEntries } from '../../transfer/csv/types';
import { type InputFile, readFileText } from '../../transfer/fileText';
import { generateThrough } from '../planAhead';
import type { AppStore, Turn } from '../state';
import { readDiary } from './readDiary';
import { writeSafetyCopy } from './safetyCopies';

export type ImportRequest = { entries: ImportEntries; options: ImportOptions };

export const readCsvFile = async (file: InputFile, zone: string): Promise<CsvTable> =>
  parseTable(await readFileText(file, 'notUtf8'), zone);

function getDateSpan(sortedRecords: readonly { date: Day }[]): Span | undefined {
  const [first, last] = [sortedRecords[0], sortedRecords.at(-1)];
  return first && last && { from: first.date, to: last.date };
}

async function buildImportPlan(turn: Turn, { entries, options }: ImportRequest) {
  const doseSpan = getDateSpan(entries.doses);
  const readingSpan = getDateSpan(entries.readings);
  // A day that a schedule has not generated yet must count as a duplicate too.
  if (doseSpan) await generateThrough(turn, doseSpan.to);
  const existing = {
    doses: doseSpan ? await query.dosesIn(turn.db, doseSpan) : [],
    readings: readingSpan ? await query.readingsIn(turn.db, readingSpan) : [],
    openChecks: await query.openChecks(turn.db),
  };
  return planImport(entries, existing, options, turn);
}

export const previewImport = (store: AppStore, request: ImportRequest) =>
  store.read((turn) => buildImportPlan(turn, request));

export const saveImport = (store: AppStore, request: ImportRequest, onProgress?: OnProgress) =>
  store.write(async (turn) => {
    const { change } = await buildImportPlan(turn, request);
    const copy = await writeSafetyCopy(store, await readDiary(turn), 'import', turn.now);
    return { ...change, housekeeping: { undo: { of: 'import', copy } } };
  }, onProgress);
