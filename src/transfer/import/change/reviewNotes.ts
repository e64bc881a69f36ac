import type { Note, RecordContext } from '../../../diary/model';
import { isDayNote } from '../../../diary/notes/dayNote';
import type { NoteContent } from '../../../diary/notes/note';
import type { Day } from '../../../diary/time/day';

/** `date` is the note's `startDate`, under which previews list it. */
export type DatedNote = Note & { date: Day };

export const toDatedNote = (note: Note): DatedNote => ({ ...note, date: note.startDate });

const getIdentityKey = ({ startDate, text }: NoteContent) => `${startDate} ${text}`;
const getContentKey = (note: NoteContent) => `${note.endDate} ${getIdentityKey(note)}`;

/** For notes of several days. One with the same first day and text but another end is a duplicate. */
export function reviewSpanningNotes(
  importedNotes: readonly NoteContent[],
  existingNotes: readonly Note[],
  overwriteDuplicates: boolean,
  { now, newId }: RecordContext,
) {
  const importedKeys = new Set(importedNotes.map(getContentKey));
  const existingKeys = new Set(existingNotes.map(getContentKey));
  const unmatchedNotes = new Map(
    existingNotes
      .filter((note) => !isDayNote(note) && !importedKeys.has(getContentKey(note)))
      .map((note) => [getIdentityKey(note), note]),
  );
  const changedNotes = importedNotes.filter((note) => !existingKeys.has(getContentKey(note)));
  const notes: Note[] = [];
  const duplicates = [];
  for (const imported of changedNotes) {
    const old = unmatchedNotes.get(getIdentityKey(imported));
    unmatchedNotes.delete(getIdentityKey(imported));
    const metadata = old ?? { id: newId(), createdAt: now.instant };
    const next = { ...metadata, ...imported, updatedAt: now.instant };
    if (old)
      duplicates.push({ date: old.startDate, old: [toDatedNote(old)], next: [toDatedNote(next)] });
    if (!old || overwriteDuplicates) notes.push(next);
  }
  return { notes, duplicates, unchangedCount: importedNotes.length - changedNotes.length };
}
