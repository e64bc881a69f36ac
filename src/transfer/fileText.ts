import { DECLARATION_BYTE_COUNT, hasDeclaredSize } from './declaredSize';

export const MAX_FILE_BYTES = 20 * 1024 * 1024;
export const MAX_ROW_COUNT = 100_000;

export type FileErrorReason =
  | 'tooLarge'
  | 'tooLargeUnpacked'
  | 'tooManyRows'
  | 'tooManyCells'
  | 'unreadableWorkbook'
  | 'noSpreadsheetInZip'
  | 'notUtf8'
  | 'noRows'
  | 'unclosedQuote'
  | 'secondHeader'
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

export async function readFileBytes(file: InputFile): Promise<Uint8Array> {
  if (file.size > MAX_FILE_BYTES) {
    const firstBytes = await file.bytes(DECLARATION_BYTE_COUNT);
    if (!hasDeclaredSize(firstBytes, file.size)) throw new FileError('tooLarge');
  }
  return file.bytes();
}

export const getMaxRowCount = (bytes: Uint8Array): number =>
  hasDeclaredSize(bytes, bytes.length) ? Infinity : MAX_ROW_COUNT;
