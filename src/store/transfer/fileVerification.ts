// Apart from exportFiles.ts, so that the weekly backup does not load the CSV writer at start-up.
import type { TextFile } from '../../device';
import { decodeUtf8, FileError } from '../../transfer/inputFile';

export const BACKUP_MIME_TYPE = 'application/json';

export function assertFileReadsBack(file: TextFile, savedBytes: Uint8Array): void {
  // TextDecoder strips a byte-order mark.
  const expectedText = file.text.replace(/^\ufeff/, '');
  if (decodeUtf8(savedBytes, 'readBackMismatch') !== expectedText) {
    throw new FileError('readBackMismatch');
  }
}
