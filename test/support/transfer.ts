import { createBackupFile } from '../../src/store/transfer/exportFiles';
import {
  previewImport,
  readImportEntries,
  readTableFile,
  saveImport,
} from '../../src/store/transfer/importFile';
import { readBackupFile, restoreBackup } from '../../src/store/transfer/restore';
import { DEFAULT_IMPORT_OPTIONS } from '../../src/transfer/import/change/reviewImport';
import { fileOf } from '../stubs/files';

export const CSV_HEADER = 'date,dose,unit,inr,comment';

export async function readCsv(app, content, answers = {}) {
  const [table] = await readTableFile(fileOf(content));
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

export const createBackupText = async (app) => (await createBackupFile(app.store)).text;

export const restoreText = async (app, content, keepRecentDoses = true) =>
  restoreBackup(app.store, await readBackupFile(app.store, fileOf(content)), { keepRecentDoses });
