import type { NoteContent } from '../../../diary/notes/note';
import type { ImportedDose, ImportedReading } from '../types';
import type { DatedRow } from './dateRows';

/** One row's dose or note for a day. */
export type DayPart = { datedRow: DatedRow; dose: ImportedDose };

/** Entries in the file's order, each with its row. `rowCount` rows gave at least one. */
export type RowEntries = {
  dayParts: DayPart[];
  readings: { datedRow: DatedRow; reading: ImportedReading }[];
  spanningNotes: { datedRow: DatedRow; note: NoteContent }[];
  rowCount: number;
};

/** Each of `removedRows` must have an entry in `entries`. */
export function removeRows(entries: RowEntries, removedRows: ReadonlySet<DatedRow>): RowEntries {
  const isKept = ({ datedRow }: { datedRow: DatedRow }) => !removedRows.has(datedRow);
  return {
    dayParts: entries.dayParts.filter(isKept),
    readings: entries.readings.filter(isKept),
    spanningNotes: entries.spanningNotes.filter(isKept),
    rowCount: entries.rowCount - removedRows.size,
  };
}
