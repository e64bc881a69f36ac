// SheetJS misreads a few forms of cell, and allocates every cell that a range or repeat count stands for.
import { decodeUtf8, FileError, MAX_FILE_BYTES, MAX_ROW_COUNT } from '../../inputFile';

const MAX_ODS_CELL_COUNT = 10 * MAX_ROW_COUNT;
const MAX_WIDE_ROW_CELL_COUNT = 50 * MAX_ROW_COUNT;

const ODS_TAG = /<(?:\w+:)?(table-row|table-cell|covered-table-cell|s)(?=[\s/>])[^<>]*>/g;
const ODS_REPEAT_COUNT = /(?:-repeated|:c)="(\d+)"/;
const ODS_VALUE_WITHOUT_TEXT =
  /(<table:table-cell(?=[^<>]* office:(?:date-|time-|boolean-)?value=)[^<>]*)\/>/g;
const ODS_ERROR_VALUE =
  /office:value-type="float" office:value="0"(?=[^<>]{0,200}><text:p>(?:#[^#]|[a-z]+ ?:\d))/gi;
const CELL_BEYOND_COLUMN_Z = / r="([A-Z]{2,3})(\d+)"/g;
const HYPERLINK_TAG = /<(?:\w+:)?hyperlink [^<>]*>/g;

/** An .ods file stores equal rows, cells and spaces once, with a repeat count. */
function assertOdsWithinLimits(xml: string): void {
  let cellCount = 0;
  let textLength = 0;
  let rowRepeatCount = 1;
  let cellCopyCount = 1;
  let textStart = 0;
  for (const match of xml.matchAll(ODS_TAG)) {
    const [tag, element] = match;
    textLength += cellCopyCount * (match.index - textStart);
    textStart = match.index + tag.length;
    const repeatCount = Number(ODS_REPEAT_COUNT.exec(tag)?.[1]) || 1;
    if (element === 'table-row') rowRepeatCount = repeatCount;
    else if (element === 's') textLength += cellCopyCount * repeatCount;
    else if (element === 'covered-table-cell') cellCount += repeatCount;
    else {
      cellCopyCount = tag.endsWith('/>') ? 0 : rowRepeatCount * repeatCount;
      cellCount += cellCopyCount;
    }
  }
  textLength += cellCopyCount * (xml.length - textStart);
  if (cellCount > MAX_ODS_CELL_COUNT) throw new FileError('tooManyRows');
  if (textLength > MAX_FILE_BYTES) throw new FileError('tooLargeUnpacked');
}

function prepareOdsContent(xml: string): string {
  const preparedXml = xml
    // A formula's empty result would pass for one that was never calculated.
    .replaceAll('<text:p/>', '<text:p></text:p>')
    // A value whose format displays nothing, such as a hidden 0, would be dropped.
    .replace(ODS_VALUE_WITHOUT_TEXT, '$1></table:table-cell>')
    // An error in another language than English would be read as 0.
    .replace(ODS_ERROR_VALUE, 'office:value-type="string"');
  assertOdsWithinLimits(preparedXml);
  return preparedXml;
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

function prepareWorksheet(xml: string): string {
  assertWorksheetWithinLimits(xml);
  // A link on a whole column would get a cell in each of a million rows.
  return xml.replace(HYPERLINK_TAG, '');
}

/** Returns the bytes that SheetJS can safely read for the part at `path`, or throws `FileError`. */
export function prepareWorkbookPart(path: string, bytes: Uint8Array): Uint8Array {
  const isOdsContent = path === 'content.xml';
  if (!isOdsContent && !/worksheets\/.*\.xml$/i.test(path)) return bytes;
  const xml = decodeUtf8(bytes, 'unreadableWorkbook');
  const preparedXml = isOdsContent ? prepareOdsContent(xml) : prepareWorksheet(xml);
  return preparedXml === xml ? bytes : new TextEncoder().encode(preparedXml);
}
