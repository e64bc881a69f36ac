import { MINUTE_MS, nowAt } from '../../diary/time/instant';
import { formatUtcOffset } from '../../diary/time/zoneConverter';
import { parseHeader } from './columns';
import { isDateCell, parseDateTime } from './parseDateTime';
import type { CsvRow, CsvTable } from './types';
import { normalizeTerm } from './vocabulary';

const ISO_TIMESTAMP_START = /^\s*\d{4}-\d\d-\d\d[T ]\d\d:/;
const MAX_OFFSET_MINUTES = 14 * 60;

/** Exports since December 2024 end with the reminded and taken times in UTC. */
const findUtcColumn = (header: readonly string[]) =>
  header.findIndex((cell) => /iso.?8601/i.test(cell));

/** Headers are translated, so an export without the UTC columns is recognised only in English. */
export function isMedTimerHeader(header: readonly string[]): boolean {
  if (header.length < 4) return false;
  const hasUtcColumns = findUtcColumn(header) >= 4;
  const firstTerms = header.slice(0, 4).map(normalizeTerm).join(' ');
  return hasUtcColumns || firstTerms === 'reminded name dosage taken';
}

/** Notes are unquoted, so a line break in one splits its row. This rejoins such rows. */
function joinSplitRows({ header, rows }: CsvTable): CsvRow[] {
  const joinedRows: CsvRow[] = [];
  for (const { line, cells } of rows) {
    const previousCells = joinedRows.at(-1)?.cells;
    const [firstCell = '', ...otherCells] = cells;
    if (previousCells && previousCells.length < header.length && !isDateCell(firstCell)) {
      previousCells.push(`${previousCells.pop()}\n${firstCell}`, ...otherCells);
    } else {
      joinedRows.push({ line, cells: [...cells] });
    }
  }
  return joinedRows;
}

/**
 * `localCell` is in the exporting phone's zone and date order, and `utcCell` determines both.
 * `zone` is used only if the two do not match. Without `utcCell`, `localCell` is returned.
 */
function resolveTimestamp(localCell: string, utcCell: string, zone: string): string {
  const utc = parseDateTime(utcCell, { dateOrder: undefined, currentYear: 0 });
  if (typeof utc === 'string' || !utc?.timeOfDay) return localCell;
  const epochMs = Date.parse(
    `${utc.day}T${utc.timeOfDay.time}${utc.timeOfDay.isoSuffix ?? ':00Z'}`,
  );
  for (const dateOrder of ['dmy', 'mdy'] as const) {
    const local = parseDateTime(localCell, { dateOrder, currentYear: Number(utc.day.slice(0, 4)) });
    if (typeof local === 'string' || !local?.timeOfDay) continue;
    const localIso = `${local.day}T${local.timeOfDay.time}`;
    const offset = Date.parse(`${localIso}:00Z`) / MINUTE_MS - Math.floor(epochMs / MINUTE_MS);
    if (Math.abs(offset) <= MAX_OFFSET_MINUTES && offset % 15 === 0)
      return localIso + formatUtcOffset(offset);
  }
  return nowAt(epochMs, zone).instant;
}

/** Converts a MedTimer export to a table with standard headers. */
export function convertMedTimer(table: CsvTable, zone: string): CsvTable {
  const { header, delimiter } = table;
  const utcIndex = findUtcColumn(header);
  const noteIndex = header.findIndex((cell) => parseHeader(cell).field === 'comment');

  function convertRow({ line, cells }: CsvRow): CsvRow {
    const [remindedAt = '', name = '', dosage = '', takenAt = ''] = cells;
    // Each delimiter inside the note shifts the later columns by one.
    const shiftedIndex = cells.findIndex(
      (cell, index) => index >= utcIndex && ISO_TIMESTAMP_START.test(cell),
    );
    const shift = utcIndex < 0 ? 0 : Math.max(0, shiftedIndex - utcIndex);
    const note = noteIndex < 0 ? '' : cells.slice(noteIndex, noteIndex + shift + 1).join(delimiter);
    const [remindedUtc = '', takenUtc = ''] = utcIndex < 0 ? [] : cells.slice(utcIndex + shift);
    const date = resolveTimestamp(remindedAt, remindedUtc.trim(), zone);
    const takenTime = resolveTimestamp(takenAt.trim(), takenUtc.trim(), zone);
    // An empty time means skipped or unanswered, so "not taken" would be a guess.
    const status = takenTime ? 'taken' : 'not confirmed';
    return { line, cells: [date, name, dosage, status, takenTime, note] };
  }

  return {
    ...table,
    listsAllMedicines: true,
    header: ['date', 'drug', 'dose', 'status', 'taken_at', 'comment'],
    rows: joinSplitRows(table).map(convertRow),
  };
}
