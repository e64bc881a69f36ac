import { decodeUtf8, FileError, MAX_FILE_BYTES, MAX_ROW_COUNT } from '../../fileText';
import { loadFflate } from './lazyLibraries';

const WORKBOOK_MAIN_PART = /^(xl\/workbook\.|content\.xml$)/;
const SPREADSHEET_NAME = /\.(csv|tsv|txt|xlsx|xlsm|xls|ods)$/i;
/** Directories, and the hidden files that macOS adds to a zip. */
const IGNORED_PATH = /\/$|(^|\/)(\.[^/]|__MACOSX\/)/;
const MAX_WORKBOOK_CELL_COUNT = 10 * MAX_ROW_COUNT;

/** Shared by a zip and the workbooks inside it. */
export type UnpackedSize = { byteCount: number };

/** fflate never inflates an entry beyond the size that the zip declares for it. */
function unzip(bytes: Uint8Array, isSelected: (path: string) => boolean, size: UnpackedSize) {
  const { unzipSync } = loadFflate();
  const paths: string[] = [];
  function filter({ name, originalSize }: { name: string; originalSize: number }) {
    paths.push(name);
    if (!isSelected(name)) return false;
    size.byteCount += originalSize;
    if (size.byteCount > MAX_FILE_BYTES) throw new FileError('tooLargeUnpacked');
    return true;
  }
  try {
    return { bytesByPath: unzipSync(bytes, { filter }), paths };
  } catch (error) {
    throw error instanceof FileError ? error : new FileError('unreadableWorkbook');
  }
}

/** An .ods file stores equal cells once, with a repeat count, and SheetJS expands them all. */
function countOdsCells(contentXml: string): number {
  let cellCount = 0;
  let rowRepeatCount = 1;
  for (const [tag, element] of contentXml.matchAll(/<table:table-(row|cell)\b[^<>]*>/g)) {
    const repeatCount = Number(/-repeated="(\d+)"/.exec(tag)?.[1] ?? 1);
    if (element === 'row') rowRepeatCount = repeatCount;
    else if (!tag.endsWith('/>')) cellCount += rowRepeatCount * repeatCount;
  }
  return cellCount;
}

/** SheetJS inflates without a limit, so it gets the checked parts again, uncompressed. */
function repackWorkbook(bytes: Uint8Array, size: UnpackedSize): Uint8Array {
  const { bytesByPath } = unzip(bytes, (path) => !path.endsWith('/'), size);
  const odsContent = bytesByPath['content.xml'];
  if (
    odsContent &&
    countOdsCells(decodeUtf8(odsContent, 'unreadableWorkbook')) > MAX_WORKBOOK_CELL_COUNT
  )
    throw new FileError('tooManyRows');
  return loadFflate().zipSync(bytesByPath, { level: 0 });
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
  if (!paths.some(isSpreadsheet)) throw new FileError('noSpreadsheetInZip');
  const { bytesByPath } = unzip(bytes, isSpreadsheet, size);
  const names = [...new Set(paths)].filter((path) => !IGNORED_PATH.test(path));
  return { files: names.map((name) => ({ name, bytes: bytesByPath[name] })) };
}
