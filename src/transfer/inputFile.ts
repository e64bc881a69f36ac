import { DECLARATION_BYTE_COUNT, hasDeclaredSize } from './declaredSize';

export const MAX_FILE_BYTES = 20 * 1024 * 1024;
export const MAX_ROW_COUNT = 100_000;
export const MAX_SHEET_COUNT = 1000;

/** Multiplies each limit for a file that declares its size. That allows for centuries of entries. */
const OWN_FILE_LIMIT_FACTOR = 5;

export type FileErrorReason =
  | 'tooLarge'
  | 'tooLargeUnpacked'
  | 'tooManyRows'
  | 'tooManyCells'
  | 'tooManySheets'
  | 'unreadableWorkbook'
  | 'noSpreadsheetInZip'
  | 'notUtf8'
  | 'noRows'
  | 'unclosedQuote'
  | 'secondHeader'
  | 'severalPatients'
  | 'notBackup'
  | 'unsupportedVersion'
  | 'invalidField'
  | 'duplicateDose'
  | 'readBackMismatch';

/** A whole file is rejected. `detail` is the line number, field path or value that caused it. */
export class FileError extends Error {
  readonly reason: FileErrorReason;
  readonly detail: string;

  constructor(reason: FileErrorReason, detail: string | number = '') {
    super(`File rejected: reason=${reason} detail=${detail}`);
    this.reason = reason;
    this.detail = String(detail);
  }
}

/** With `byteCount`, `bytes` need read only that much of the start. */
export type InputFile = { size: number; bytes: (byteCount?: number) => Promise<Uint8Array> };

/** Throws `FileError(invalidReason)` if `bytes` is not valid UTF-8. */
export function decodeUtf8(bytes: Uint8Array, invalidReason: FileErrorReason): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new FileError(invalidReason);
  }
}

export const getLimitFactor = (firstBytes: Uint8Array, fileSize = firstBytes.length): number =>
  hasDeclaredSize(firstBytes, fileSize) ? OWN_FILE_LIMIT_FACTOR : 1;

export async function readFileBytes(file: InputFile): Promise<Uint8Array> {
  if (file.size > MAX_FILE_BYTES) {
    const limitFactor = getLimitFactor(await file.bytes(DECLARATION_BYTE_COUNT), file.size);
    if (file.size > limitFactor * MAX_FILE_BYTES) throw new FileError('tooLarge');
  }
  return file.bytes();
}

export const getMaxRowCount = (bytes: Uint8Array): number => getLimitFactor(bytes) * MAX_ROW_COUNT;
