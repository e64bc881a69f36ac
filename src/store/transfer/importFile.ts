import type { OnProgress } from '../../batches';
import type { Measure } from '../../diary/amounts/amount';
import type { Diary } from '../../diary/model';
import { assertValid } from '../../diary/validation';
import { detectFileKind } from '../../transfer/fileKind';
import { type ImportOptions } from '../../transfer/import/change/options';
import { type ImportReview, reviewImport } from '../../transfer/import/change/reviewImport';
import { readEntries } from '../../transfer/import/entries/readEntries';
import { readTables } from '../../transfer/import/table/readTables';
import type { ImportAnswers, ImportEntries, Table, Tables } from '../../transfer/import/types';
import { FileError, type InputFile, readFileBytes } from '../../transfer/inputFile';
import type { AppStore } from '../state';
import { readDiary } from './readDiary';
import { writeSafetyCopy } from './safetyCopies';

/** Reads the file that the patient picks into memory. Returns null if cancelled. */
export async function pickInputFile(
  store: AppStore,
): Promise<(InputFile & { isJson: boolean }) | null> {
  const file = await store.device.files.pick();
  if (!file) return null;
  const bytes = await readFileBytes(file);
  return {
    size: bytes.length,
    bytes: () => Promise.resolve(bytes),
    isJson: detectFileKind(bytes) === 'json',
  };
}

export const readTableFile = async (file: InputFile, onProgress?: OnProgress): Promise<Tables> =>
  readTables(await readFileBytes(file), onProgress);

/** Returns null if `file` is no spreadsheet that the importer can open. */
export async function findTables(file: InputFile): Promise<Tables | null> {
  try {
    return await readTableFile(file);
  } catch (error) {
    if (error instanceof FileError) return null;
    throw error;
  }
}

/** Returns the entries of `table`, or the first question that `answers` leaves open. */
export function readImportEntries(
  store: AppStore,
  table: Table,
  answers: ImportAnswers,
  onProgress?: OnProgress,
) {
  const { profile, localization } = store.state.getState();
  assertValid(profile, 'notSetUp');
  const { t, f } = localization;
  const formatWeeklyTotal = (cell: string, measure: Measure | null) =>
    t.common.labelled(t.csvImport.fields.weeklyTotal, measure ? f.formatMeasure(measure) : cell);
  return readEntries(table, { answers, profile, now: store.now(), formatWeeklyTotal }, onProgress);
}

export type ImportRequest = { entries: ImportEntries; options: ImportOptions };

/** `diary` is the diary at `revision`, which the file was compared with. */
type ImportPreview = ImportReview & { request: ImportRequest; diary: Diary; revision: number };

export async function previewImport(
  store: AppStore,
  request: ImportRequest,
  onProgress?: OnProgress,
): Promise<ImportPreview> {
  const { entries, options } = request;
  // Only the queries hold the store's queue, so a long comparison delays no other action.
  const { context, revision, diary } = await store.read(async (context) => ({
    context,
    revision: store.state.getState().revision,
    diary: await readDiary(context),
  }));
  const review = await reviewImport(entries, diary, options, context, onProgress);
  return { ...review, request, diary, revision };
}

/** Saves the previewed change, or computes it again if the diary has been written to since. */
export const saveImport = (store: AppStore, preview: ImportPreview, onProgress?: OnProgress) =>
  store.write(async (context) => {
    const { entries, options } = preview.request;
    const isCurrent = preview.revision === store.state.getState().revision;
    const diary = isCurrent ? preview.diary : await readDiary(context);
    const { change } = isCurrent ? preview : await reviewImport(entries, diary, options, context);
    const copy = await writeSafetyCopy(store, diary, 'import', context.now);
    return { ...change, deviceState: { undo: { of: 'import', copy } } };
  }, onProgress);
