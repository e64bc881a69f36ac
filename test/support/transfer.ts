import { readFileSync } from 'node:fs';

import { hasDose } from '../../src/diary/plan/dose';
import { addDays, listDays } from '../../src/diary/time/day';
import { createBackupFile } from '../../src/store/transfer/exportFiles';
import {
  previewImport,
  readImportEntries,
  readTableFile,
  saveImport,
} from '../../src/store/transfer/importFile';
import {
  previewRestore,
  readBackupFile,
  readRestoreTarget,
  saveRestore,
} from '../../src/store/transfer/restore';
import { DEFAULT_IMPORT_OPTIONS } from '../../src/transfer/import/change/options';
import { loadFflate, loadSheetJs } from '../../src/transfer/import/table/lazyLibraries';
import { createPickedFile } from '../stubs/files';

export const CSV_HEADER = 'date,dose,unit,inr,comment';

export async function readCsv(app, content, answers = {}) {
  const [table] = await readTableFile(createPickedFile(content));
  return readImportEntries(app.store, table, answers);
}

async function createImportRequest(app, content, { answers, ...options } = {}) {
  const { entries } = await readCsv(app, content, answers);
  return { entries, options: { ...DEFAULT_IMPORT_OPTIONS, ...options } };
}

export const previewCsv = async (app, content, options) =>
  previewImport(app.store, await createImportRequest(app, content, options));

export const importCsv = async (app, content, options, onProgress) =>
  saveImport(app.store, await previewCsv(app, content, options), onProgress);

/** Two tablets a day, of no stated strength, for two weeks. */
export function createTabletPlanCsv(from) {
  const rows = listDays({ from, to: addDays(from, 13) }).map((day) => `${day},2,tablet`);
  return ['date,dose,unit', ...rows].join('\n');
}

export const createBackupText = async (app) => (await createBackupFile(app.store)).text;

const previewBackup = async (store, backup, options) =>
  previewRestore(store, { backup, target: await readRestoreTarget(store), options });

export const restoreBackup = async (store, backup, options) =>
  saveRestore(store, await previewBackup(store, backup, options));

export const restoreText = async (app, content, keepRecentDoses = true) =>
  restoreBackup(app.store, await readBackupFile(app.store, createPickedFile(content)), {
    keepRecentDoses,
  });

export const readImportFixture = (name) => readFileSync(`test/fixtures/import/${name}`);

/** `sheets` maps each sheet's name to its rows. A cell is a value or a SheetJS cell object. */
export function createWorkbook(
  sheets,
  { bookType = 'xlsx', date1904 = false, bookSST = false } = {},
) {
  const { utils, write } = loadSheetJs();
  const workbook = { ...utils.book_new(), Workbook: { WBProps: { date1904 } } };
  for (const [name, rows] of Object.entries(sheets))
    utils.book_append_sheet(workbook, utils.aoa_to_sheet(rows, { UTC: true, date1904 }), name);
  return new Uint8Array(write(workbook, { type: 'array', bookType, bookSST, compression: true }));
}

export function createZip(contentsByPath) {
  const entries = Object.entries(contentsByPath).map(([path, content]) => [
    path,
    new Uint8Array(Buffer.from(content)),
  ]);
  return loadFflate().zipSync(Object.fromEntries(entries));
}

/** Describes each day that has an amount, as "02-01 1.5 tablet taken". */
export const describeDoses = ({ doses }) =>
  doses
    .filter(hasDose)
    .map(({ date, amount, takenAmount, unit, outcome }) =>
      [date.slice(5), (takenAmount ?? amount) / 10_000, unit, outcome].join(' ').trim(),
    );

export async function previewRestoreText({ store }, content) {
  const backup = await readBackupFile(store, createPickedFile(content));
  return previewBackup(store, backup, { keepRecentDoses: true });
}
