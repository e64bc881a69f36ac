import Papa from 'papaparse';

import { type OnProgress, yieldIfDue } from '../../../batches';
import { hasDeclaredSize } from '../../declaredSize';
import { isExportHeader } from '../../export/exportFormat';
import { decodeUtf8, FileError, getLimitFactor, MAX_ROW_COUNT } from '../../inputFile';
import { isFilled, normalizeLineBreaks } from '../cells/parseCells';
import { isMedTimerTable } from '../layouts/medTimer';
import type { Row } from '../types';
import { findFirstDataIndex, findKnownHeader, HEADER_SEARCH_ROW_COUNT, type Sheet } from './sheet';

/** In order of precedence: a file that contains the first may also contain decimal commas. */
const DELIMITERS = ['\t', ';', ','];
const SEP_DIRECTIVE = /^"?sep=([,;\t])"?[,;\t]*(?=[\r\n])/i;
const SAMPLE_LENGTH = 20_000;

/** Papa allocates for every cell and misplaced quotation mark, so it gets one block at a time. */
const BLOCK_LENGTH = 32_768;
const MAX_SEPARATOR_COUNT = 100_000;

/** With `fastMode`, Papa reads a quotation mark as plain text. */
type Dialect = { delimiter: string; fastMode?: true };

/** `quoteError.isOpen` is true if `block` ends inside a quoted cell. */
function parseBlock(block: string, firstLine: number, dialect: Dialect) {
  // Papa's own detection of the line ending is slow on Hermes.
  const text = normalizeLineBreaks(block);
  const { data, errors } = Papa.parse<string[]>(text, { newline: '\n', ...dialect });
  const hasMultilineCells = text.includes('"') && text.split('\n').length > data.length;
  const errorIndex = errors[0]?.row;
  const rows: Row[] = [];
  let quoteError = null;
  let line = firstLine;
  for (let index = 0; index < data.length; index++) {
    const cells = data[index] ?? [];
    if (index === errorIndex) quoteError = { line, isOpen: errors[0]?.code === 'MissingQuotes' };
    if (cells.some(isFilled)) rows.push({ line, cells });
    line += hasMultilineCells ? cells.join('').split('\n').length : 1;
  }
  return { rows, quoteError, lastLine: line - 1 };
}

/** Returns the first lines that hold more than delimiters. */
function sampleLines(text: string): string[] {
  const firstContentIndex = Math.max(text.search(/[^\s,;"]/), 0);
  const startIndex = Math.max(firstContentIndex - SAMPLE_LENGTH, 0);
  return normalizeLineBreaks(text.slice(startIndex, firstContentIndex + SAMPLE_LENGTH))
    .split('\n')
    .filter((line) => /[^\s,;"]/.test(line))
    .slice(0, HEADER_SEARCH_ROW_COUNT);
}

/** Papa's own delimiter guess is not used: title rows and decimal commas mislead it. */
function detectDialect(text: string, delimiters: string[]): { dialect: Dialect; header: string[] } {
  const lines = sampleLines(text);
  const sampleText = lines.join('\n');
  const samples = delimiters
    .filter((delimiter) => sampleText.includes(delimiter))
    .map((delimiter) => ({ delimiter, rows: parseBlock(sampleText, 1, { delimiter }).rows }));
  for (const { delimiter, rows } of samples) {
    const headerRow = findKnownHeader(rows);
    if (!headerRow) continue;
    const header = headerRow.cells;
    // MedTimer never quotes. A quoted header or another delimiter means that a spreadsheet saved it.
    const isUnquoted =
      delimiter === ';' &&
      !lines[headerRow.line - 1]?.includes('"') &&
      isMedTimerTable({ header, rows: rows.slice(rows.indexOf(headerRow) + 1) });
    return { dialect: isUnquoted ? { delimiter, fastMode: true } : { delimiter }, header };
  }
  const datedSample = samples.find(({ rows }) => findFirstDataIndex(rows) >= 0);
  if (!datedSample) throw new FileError('noRows');
  return { dialect: { delimiter: datedSample.delimiter }, header: [] };
}

/** Returns the index after the first line break from `minIndex` on, or the length of `text`. */
function findLineEnd(text: string, minIndex: number): number {
  const lineBreak = /\r\n?|\n/g;
  lineBreak.lastIndex = minIndex;
  return lineBreak.test(text) ? lineBreak.lastIndex : text.length;
}

const hasTooManySeparators = (block: string, { delimiter }: Dialect, maxCount: number) =>
  block.length > maxCount &&
  block.split(new RegExp(`["${delimiter}]`), maxCount).length === maxCount;

async function parseRows(
  text: string,
  dialect: Dialect,
  limitFactor: number,
  onProgress?: OnProgress,
): Promise<Row[]> {
  const blocks: Row[][] = [];
  let rowCount = 0;
  let start = 0;
  let line = 1;
  let blockLength = BLOCK_LENGTH;
  let openQuoteLine = null;
  while (start < text.length) {
    const end = findLineEnd(text, start + blockLength);
    const blockText = text.slice(start, end);
    if (hasTooManySeparators(blockText, dialect, limitFactor * MAX_SEPARATOR_COUNT))
      throw new FileError(openQuoteLine ? 'unclosedQuote' : 'tooManyCells', openQuoteLine ?? '');
    const { rows: blockRows, quoteError, lastLine } = parseBlock(blockText, line, dialect);
    openQuoteLine = quoteError?.isOpen ? quoteError.line : null;
    if (openQuoteLine && end < text.length) {
      // The quoted cell may close after the end of this block.
      blockLength = 2 * blockText.length;
      continue;
    }
    const isCutInsideQuotes = openQuoteLine === lastLine;
    if (quoteError && !isCutInsideQuotes) throw new FileError('unclosedQuote', quoteError.line);
    const lastRow = blockRows.at(-1);
    if (isCutInsideQuotes && lastRow?.line === lastLine) lastRow.isCutOff = true;
    blocks.push(blockRows);
    rowCount += blockRows.length;
    if (rowCount > limitFactor * MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT)
      throw new FileError('tooManyRows');

    [start, line, blockLength] = [end, lastLine, BLOCK_LENGTH];
    if (end === text.length) break;
    onProgress?.(end / text.length);
    await yieldIfDue();
  }
  return ([] as Row[]).concat(...blocks);
}

/**
 * A hand-typed file may have short rows and may lack the final line break, so it takes both signs
 * to call its last row cut off. In the app's own export, either is enough.
 */
function listCutOffRows(text: string, rows: Row[], header: string[]): Row[] {
  const lastRow = rows.at(-1);
  if (!lastRow) return [];
  const lacksLineBreak = !/[\r\n]/.test(text.slice(text.trimEnd().length));
  const isShort = ({ cells }: Row) => cells.length < header.length;
  const isOwnExport = isExportHeader(header);
  if (!isOwnExport && !(lacksLineBreak && isShort(lastRow))) return [];
  const dataRows = rows.slice(rows.findIndex((row) => !isShort(row)) + 1);
  const shortRows = dataRows
    .filter(isShort)
    .filter((row) => row.cells.length > 1 || row === lastRow);
  if (!isOwnExport) return shortRows[0] === lastRow && dataRows.length > 1 ? [lastRow] : [];
  const isLastRowCutOff = lacksLineBreak && (isShort(lastRow) || !!lastRow.cells.at(-1));
  // Some spreadsheets drop the trailing commas of many rows.
  const isRagged = shortRows.filter(({ cells }) => cells.length > 1).length > 1;
  return [...(isRagged ? [] : shortRows), ...(isLastRowCutOff ? [lastRow] : [])];
}

export async function parseCsv(
  name: string,
  bytes: Uint8Array,
  onProgress?: OnProgress,
): Promise<Sheet> {
  // UTF-16 without a byte-order mark is valid UTF-8 with a NUL in every second byte.
  if (bytes[0] === 0 || bytes[1] === 0) throw new FileError('notUtf8');
  const fileText = decodeUtf8(bytes, 'notUtf8');
  const [directive = '', declaredDelimiter] = SEP_DIRECTIVE.exec(fileText) ?? [];
  const text = fileText.slice(directive.length);
  const { dialect, header } = detectDialect(
    text,
    declaredDelimiter ? [declaredDelimiter] : DELIMITERS,
  );
  const rows = await parseRows(text, dialect, getLimitFactor(bytes), onProgress);
  // The first row is the declaration.
  if (hasDeclaredSize(bytes, bytes.length)) rows.shift();
  for (const row of listCutOffRows(text, rows, header)) row.isCutOff = true;
  return { name, rows, delimiter: dialect.delimiter };
}
