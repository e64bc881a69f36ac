import { type OnProgress, yieldIfDue } from '../../../batches';
import { detectFileKind } from '../../fileKind';
import { FileError, type FileErrorReason, getMaxRowCount, MAX_ROW_COUNT } from '../../inputFile';
import type { Tables } from '../types';
import { combineSheets } from './combineSheets';
import { parseCsv } from './parseCsv';
import { parseWorkbook } from './parseWorkbook';
import type { Sheet } from './sheet';
import { openZip, type UnpackedSize, type ZippedFile } from './zip';

const INITIAL_PROGRESS = 0.01;

/** Any other `FileError`, such as a limit, rejects the whole zip. */
const UNREADABLE_REASONS: FileErrorReason[] = ['notUtf8', 'unreadableWorkbook', 'unclosedQuote'];

/** A file that holds no table, such as a PDF or a readme, gives a sheet with no rows. */
async function readZippedFile(
  { name, bytes }: ZippedFile,
  size: UnpackedSize,
  onProgress: OnProgress,
): Promise<Sheet[]> {
  const emptySheet = { name, rows: [], delimiter: null };
  try {
    return bytes ? await readSheets(name, bytes, size, onProgress) : [emptySheet];
  } catch (error) {
    if (!(error instanceof FileError)) throw error;
    if (error.reason === 'noRows') return [emptySheet];
    if (UNREADABLE_REASONS.includes(error.reason)) return [{ ...emptySheet, error }];
    throw error;
  }
}

async function readZippedFiles(files: ZippedFile[], size: UnpackedSize, onProgress?: OnProgress) {
  const sheets: Sheet[] = [];
  let rowCount = 0;
  for (const [index, file] of files.entries()) {
    const reportProgress = (fraction: number) => onProgress?.((index + fraction) / files.length);
    for (const sheet of await readZippedFile(file, size, reportProgress)) {
      sheets.push(sheet);
      rowCount += sheet.rows.length;
    }
    // Stops early to bound memory. `combineSheets` applies the exact limit.
    if (rowCount > 2 * MAX_ROW_COUNT) throw new FileError('tooManyRows');
  }
  return sheets;
}

/** `zippedName` is the file's path inside a zip, or '' for the picked file itself. */
async function readSheets(
  zippedName: string,
  bytes: Uint8Array,
  size: UnpackedSize,
  onProgress?: OnProgress,
): Promise<Sheet[]> {
  const kind = detectFileKind(bytes);
  if (kind === 'text' || kind === 'json') return [await parseCsv(zippedName, bytes, onProgress)];
  // The libraries' calls cannot yield, so the progress bar is drawn before them.
  onProgress?.(INITIAL_PROGRESS);
  await yieldIfDue();
  const content = kind === 'zip' ? openZip(bytes, size) : { workbook: bytes };
  if ('files' in content) {
    if (zippedName) throw new FileError('unreadableWorkbook');
    return readZippedFiles(content.files, size, onProgress);
  }
  return (await parseWorkbook(content.workbook, onProgress))
    .filter(({ rows }) => rows.length > 0)
    .map((sheet) => (zippedName ? { ...sheet, name: `${zippedName}/${sheet.name}` } : sheet));
}

/** Bytes to table: reads a CSV file, a workbook or a zip of those. */
export const readTables = async (bytes: Uint8Array, onProgress?: OnProgress): Promise<Tables> =>
  combineSheets(await readSheets('', bytes, { byteCount: 0 }, onProgress), getMaxRowCount(bytes));
