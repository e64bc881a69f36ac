import Papa from 'papaparse';

import { FileError, MAX_ROW_COUNT } from '../fileText';
import { mapHeader } from './columns';
import { convertMedTimer, isMedTimerHeader } from './medTimer';
import { convertMyTherapy, isMyTherapyHeader } from './myTherapy';
import { isDateCell } from './parseDateTime';
import type { CsvRow, CsvTable } from './types';

/** In order of precedence: a file that contains the first may also contain decimal commas. */
const DELIMITERS = ['\t', ';', ','];
const SEP_DIRECTIVE = /^"?sep=([,;\t])"?[,;\t]*(?=\n)/i;

/** The delimiter and the header row are detected within these bounds. */
const SAMPLE_LENGTH = 20_000;
const SAMPLE_ROW_COUNT = 30;
const MAX_COLUMN_COUNT = 200;

/** Above `MAX_ROW_COUNT`, because a quoted cell can span lines. */
const MAX_LINE_COUNT = 10 * MAX_ROW_COUNT;

const MAX_LINE_LENGTH = 100_000;

/** Also enforces the line limits, before Papa allocates for every cell and quotation mark. */
function normalizeLineBreaks(text: string): string {
  const lines = text.split(/\r\n?|\n/, MAX_LINE_COUNT);
  if (lines.length === MAX_LINE_COUNT) throw new FileError('tooManyRows');
  const longLineIndex = lines.findIndex(({ length }) => length > MAX_LINE_LENGTH);
  if (longLineIndex >= 0) throw new FileError('lineTooLong', longLineIndex + 1);
  return lines.join('\n');
}

const isFilled = (cell: string) => cell.trim() !== '';

function parseRows(text: string, config: Papa.ParseConfig) {
  const { data, errors } = Papa.parse<string[]>(text, { newline: '\n', ...config });
  const hasQuotes = text.includes('"');
  const rows: CsvRow[] = [];
  let quoteErrorLine = null;
  let line = 1;
  for (let rowIndex = 0; rowIndex < data.length; rowIndex++) {
    const cells = data[rowIndex] ?? [];
    if (rowIndex === errors[0]?.row) quoteErrorLine = line;
    if (cells.some(isFilled)) rows.push({ line, cells });
    // Only a quoted cell can contain line breaks.
    line += hasQuotes ? cells.join('').split('\n').length : 1;
  }
  return { rows, quoteErrorLine, parsedRowCount: data.length };
}

function countKnownHeaders(cells: string[]): number {
  if (isMedTimerHeader(cells) || isMyTherapyHeader(cells)) return cells.length;
  return Object.keys(mapHeader(cells.slice(0, MAX_COLUMN_COUNT)).columns).length;
}

/** Returns the text-only row directly above the first data row, if there is one. */
function findUnknownHeader(rows: CsvRow[]): CsvRow | undefined {
  const row = rows[rows.findIndex(({ cells }) => cells.some(isDateCell)) - 1];
  const labels = row?.cells.filter(isFilled) ?? [];
  return labels.length > 1 && labels.every((label) => !/^\s*\d/.test(label)) ? row : undefined;
}

/** Papa's own delimiter guess is not used: title rows and decimal commas mislead it. */
function detectLayout(text: string, delimiters: string[]) {
  const sampleText = text.slice(0, SAMPLE_LENGTH);
  const samples = delimiters.map((delimiter) => {
    const { rows } = parseRows(sampleText, { delimiter, preview: SAMPLE_ROW_COUNT });
    return { delimiter, rows: rows.filter(({ cells }) => cells.length > 1) };
  });
  for (const { delimiter, rows } of samples) {
    const headerRow = rows.find(
      ({ cells }) => !cells.some(isDateCell) && countKnownHeaders(cells) > 1,
    );
    if (headerRow) return { delimiter, headerRow };
  }
  for (const { delimiter, rows } of samples) {
    const hasDates = rows.some(({ cells }) => cells.some(isDateCell));
    if (hasDates) return { delimiter, headerRow: findUnknownHeader(rows) };
  }
  throw new FileError('noRows');
}

/** Drops title rows and repeats of the header. Keeps data that was sorted above the header. */
function selectDataRows(rows: CsvRow[], headerRow: CsvRow, header: string[]): CsvRow[] {
  const dateIndex = mapHeader(header).columns.date ?? -1;
  return rows.filter(({ line, cells }) =>
    line > headerRow.line
      ? header.some((label, index) => label !== cells[index])
      : isDateCell(cells[dateIndex] ?? ''),
  );
}

function createBlankHeader(rows: CsvRow[]): string[] {
  const columnCount = rows.reduce((count, { cells }) => Math.max(count, cells.length), 0);
  return new Array<string>(Math.min(columnCount, MAX_COLUMN_COUNT)).fill('');
}

/** `zone` is used for exports that store their times in UTC. */
export function parseTable(fileText: string, zone: string): CsvTable {
  // UTF-16 without a byte-order mark is valid UTF-8 with a NUL in every second byte.
  if (fileText.includes('\0')) throw new FileError('notUtf8');
  const normalizedText = normalizeLineBreaks(fileText);
  const declaredDelimiter = SEP_DIRECTIVE.exec(normalizedText)?.[1];
  const text = normalizedText.replace(SEP_DIRECTIVE, '');
  const { delimiter, headerRow } = detectLayout(
    text,
    declaredDelimiter ? [declaredDelimiter] : DELIMITERS,
  );

  const isMedTimer = isMedTimerHeader(headerRow?.cells ?? []);
  const config = { delimiter, preview: MAX_ROW_COUNT + 2 * SAMPLE_ROW_COUNT };
  let parsed = parseRows(text, config);
  // MedTimer does not quote, so a note may begin with a quotation mark. `fastMode` ignores quotes.
  if (isMedTimer && parsed.quoteErrorLine) parsed = parseRows(text, { ...config, fastMode: true });
  if (parsed.quoteErrorLine) throw new FileError('unclosedQuote', parsed.quoteErrorLine);

  const header = headerRow?.cells.slice(0, MAX_COLUMN_COUNT) ?? createBlankHeader(parsed.rows);
  const rows = headerRow ? selectDataRows(parsed.rows, headerRow, header) : parsed.rows;
  if (rows.length > MAX_ROW_COUNT || parsed.parsedRowCount >= config.preview) {
    throw new FileError('tooManyRows');
  }
  if (rows.length === 0) throw new FileError('noRows');

  const table = { header, rows, delimiter };
  if (isMedTimer) return convertMedTimer(table, zone);
  return isMyTherapyHeader(header) ? convertMyTherapy(table) : table;
}
