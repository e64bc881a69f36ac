import type { UnzipFileInfo } from 'fflate';

import { FileError, MAX_FILE_BYTES, MAX_SHEET_COUNT } from '../../inputFile';
import { loadFflate } from './lazyLibraries';
import { prepareWorkbookPart } from './workbookXml';
import { hasValidChecksums } from './zipChecksums';

const WORKBOOK_MAIN_PART = /^(xl\/workbook\.|content\.xml$)/;
const SPREADSHEET_NAME = /\.(csv|tsv|txt|xlsx|xlsm|xls|ods)$/i;
/** Directories, and the hidden files that macOS adds to a zip. */
const IGNORED_PATH = /\/$|(^|\/)(\.[^/]|__MACOSX\/)/;

/** Shared by a zip and the workbooks inside it. */
export type UnpackedSize = { byteCount: number };

/** fflate never inflates an entry beyond the size that the zip declares for it. */
function unzip(bytes: Uint8Array, isSelected: (path: string) => boolean, size: UnpackedSize) {
  const { unzipSync } = loadFflate();
  const paths: string[] = [];
  function filter({ name, compression, size: packedSize, originalSize }: UnzipFileInfo) {
    paths.push(name);
    if (!isSelected(name)) return false;
    size.byteCount += compression ? originalSize : packedSize;
    if (size.byteCount > MAX_FILE_BYTES) throw new FileError('tooLargeUnpacked');
    return true;
  }
  try {
    const bytesByPath = unzipSync(bytes, { filter });
    if (!hasValidChecksums(bytes, Object.values(bytesByPath)))
      throw new FileError('unreadableWorkbook');
    return { bytesByPath, paths };
  } catch (error) {
    throw error instanceof FileError ? error : new FileError('unreadableWorkbook');
  }
}

/** SheetJS inflates without a limit, so it gets the checked parts again, uncompressed. */
function repackWorkbook(bytes: Uint8Array, size: UnpackedSize): Uint8Array {
  const { bytesByPath } = unzip(bytes, (path) => !path.endsWith('/'), size);
  const parts = Object.entries(bytesByPath).map(
    ([path, partBytes]) => [path, prepareWorkbookPart(path, partBytes)] as const,
  );
  return loadFflate().zipSync(Object.fromEntries(parts), { level: 0 });
}

/** `bytes` is undefined for a file that is no spreadsheet. */
export type ZippedFile = { name: string; bytes: Uint8Array | undefined };

/** Opens a zip, which is either a workbook (.xlsx, .ods) or holds other files. */
export function openZip(
  bytes: Uint8Array,
  size: UnpackedSize,
): { workbook: Uint8Array } | { files: ZippedFile[] } {
  const { paths } = unzip(bytes, () => false, size);
  if (paths.some((path) => WORKBOOK_MAIN_PART.test(path)))
    return { workbook: repackWorkbook(bytes, size) };
  const isSpreadsheet = (path: string) => SPREADSHEET_NAME.test(path) && !IGNORED_PATH.test(path);
  const spreadsheetCount = paths.filter(isSpreadsheet).length;
  if (spreadsheetCount === 0) throw new FileError('noSpreadsheetInZip');
  if (spreadsheetCount > MAX_SHEET_COUNT) throw new FileError('tooManySheets');
  const { bytesByPath } = unzip(bytes, isSpreadsheet, size);
  const names = [...new Set(paths)].filter((path) => !IGNORED_PATH.test(path));
  return { files: names.map((name) => ({ name, bytes: bytesByPath[name] })) };
}
