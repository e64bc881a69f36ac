// A few bytes of XML can stand for millions of cells, and SheetJS allocates them all.
import { FileError, MAX_FILE_BYTES, MAX_ROW_COUNT } from '../../fileText';

const MAX_ODS_CELL_COUNT = 10 * MAX_ROW_COUNT;
const MAX_WIDE_ROW_CELL_COUNT = 50 * MAX_ROW_COUNT;

const ODS_TAG = /<(?:\w+:)?(table-row|table-cell|covered-table-cell|s)(?=[\s/>])[^<>]*>/g;
const ODS_REPEAT_COUNT = /(?:-repeated|:c)="(\d+)"/;
const CELL_BEYOND_COLUMN_Z = / r="([A-Z]{2,3})(\d+)"/g;
const HYPERLINK_TAG = /<(?:\w+:)?hyperlink [^<>]*>/g;

/** An .ods file stores equal rows, cells and spaces once, with a repeat count. */
function assertOdsWithinLimits(xml: string): void {
  let [cellCount, spaceCount, rowRepeatCount] = [0, 0, 1];
  for (const [tag, element] of xml.matchAll(ODS_TAG)) {
    const repeatCount = Number(ODS_REPEAT_COUNT.exec(tag)?.[1]) || 1;
    if (element === 'table-row') rowRepeatCount = repeatCount;
    else if (element === 's') spaceCount += repeatCount;
    else if (element === 'covered-table-cell') cellCount += repeatCount;
    else if (!tag.endsWith('/>')) cellCount += rowRepeatCount * repeatCount;
  }
  if (cellCount > MAX_ODS_CELL_COUNT) throw new FileError('tooManyRows');
  if (spaceCount > MAX_FILE_BYTES) throw new FileError('tooLargeUnpacked');
}

/** Column A is 1. */
const parseColumnNumber = (letters: string) =>
  [...letters].reduce((number, letter) => 26 * number + parseInt(letter, 36) - 9, 0);

/** Each row of an .xlsx file becomes an array that reaches its last cell. */
function assertWorksheetWithinLimits(xml: string): void {
  const lastColumnsByRow = new Map<string, string>();
  for (const [, column = '', row = ''] of xml.matchAll(CELL_BEYOND_COLUMN_Z))
    lastColumnsByRow.set(row, column);
  let cellCount = 0;
  for (const column of lastColumnsByRow.values()) cellCount += parseColumnNumber(column);
  if (cellCount > MAX_WIDE_ROW_CELL_COUNT) throw new FileError('tooLargeUnpacked');
}

/** Returns the bytes that SheetJS can safely read for the part at `path`, or throws `FileError`. */
export function prepareWorkbookPart(path: string, bytes: Uint8Array): Uint8Array {
  if (path === 'content.xml') assertOdsWithinLimits(new TextDecoder().decode(bytes));
  if (!/worksheets\/.*\.xml$/i.test(path)) return bytes;
  const xml = new TextDecoder().decode(bytes);
  assertWorksheetWithinLimits(xml);
  // A link on a whole column would get a cell in each of a million rows.
  const unlinkedXml = xml.replace(HYPERLINK_TAG, '');
  return unlinkedXml.length === xml.length ? bytes : new TextEncoder().encode(unlinkedXml);
}
