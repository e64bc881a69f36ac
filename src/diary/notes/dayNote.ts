import type { Change, Note, RecordContext } from '../model';
import type { Day } from '../time/day';

export const isDayNote = ({ startDate, endDate }: Note): boolean => startDate === endDate;

/** Maps each date to the joined text of the notes that cover that date only. */
export function indexDayNotes(notes: readonly Note[]): Map<Day, string> {
  const textsByDate = new Map<Day, string>();
  for (const { startDate, text } of notes.filter(isDayNote)) {
    const previousText = textsByDate.get(startDate);
    textsByDate.set(startDate, previousText === undefined ? text : `${previousText}; ${text}`);
  }
  return textsByDate;
}

/** Makes `text` the only note that covers just `date`. A null `text` removes those notes. */
export function setDayNote(
  notes: readonly Note[],
  date: Day,
  text: string | null,
  { now, newId }: RecordContext,
): Change {
  const dayNotes = notes.filter((note) => isDayNote(note) && note.startDate === date);
  if (text === (indexDayNotes(dayNotes).get(date) ?? null)) return {};
  const removedNotes = dayNotes.map(({ id }) => id);
  if (text === null) return { removedNotes };
  const { id, createdAt } = dayNotes[0] ?? { id: newId(), createdAt: now.instant };
  const note = { id, startDate: date, endDate: date, text, createdAt, updatedAt: now.instant };
  return { removedNotes, notes: [note] };
}
