import { selectDayRecords } from '../../db/dayQueries';
import * as query from '../../db/queries';
import type { OnProgress } from '../../db/saveChange';
import type { Day, Span } from '../../diary/time/day';
import { parseTable } from '../../transfer/csv/parseTable';
import { type ImportOptions, type ImportPlan, planImport } from '../../transfer/csv/planImport';
import type { CsvTable, ImportEntries } from '../../transfer/csv/types';
import { type InputFile, readFileText } from '../../transfer/fileText';
import type { ActionContext, AppStore } from '../state';
import { readDiary } from './readDiary';
import { writeSafetyCopy } from './safetyCopies';

export type ImportRequest = { entries: ImportEntries; options: ImportOptions };

export const readCsvFile = async (file: InputFile, zone: string): Promise<CsvTable> =>
  parseTable(await readFileText(file, 'notUtf8'), zone);

function getDateSpan(sortedRecords: readonly { date: Day }[]): Span | undefined {
  const [first, last] = [sortedRecords[0], sortedRecords.at(-1)];
  return first && last && { from: first.date, to: last.date };
}

async function buildImportPlan(context: ActionContext, { entries, options }: ImportRequest) {
  const { db, now } = context;
  const doseSpan = getDateSpan(entries.doses) ?? { from: now.day, to: now.day };
  const readingSpan = getDateSpan(entries.readings);
  const existing = {
    ...(await selectDayRecords(db, doseSpan)),
    readings: readingSpan ? await query.selectReadings(db, readingSpan) : [],
  };
  return planImport(entries, existing, options, context);
}

type ImportPreview = ImportPlan & { request: ImportRequest; revision: number };

export const previewImport = (store: AppStore, request: ImportRequest): Promise<ImportPreview> =>
  store.read(async (context) => {
    const { revision } = store.state.getState();
    return { ...(await buildImportPlan(context, request)), request, revision };
  });

/** Saves the previewed change, or plans it again if the diary has been written to since. */
export const saveImport = (store: AppStore, preview: ImportPreview, onProgress?: OnProgress) =>
  store.write(async (context) => {
    const isCurrent = preview.revision === store.state.getState().revision;
    const { change } = isCurrent ? preview : await buildImportPlan(context, preview.request);
    const copy = await writeSafetyCopy(store, await readDiary(context), 'import', context.now);
    return { ...change, deviceState: { undo: { of: 'import', copy } } };
  }, onProgress);
