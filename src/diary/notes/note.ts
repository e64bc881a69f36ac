import type { Change, Note, Period, RecordContext } from '../model';
import { trimToNull } from '../text';
import { addDays, getLaterDay } from '../time/day';
import { reachesDay } from '../time/period';
import { assertSupportedDay, assertValid } from '../validation';

export type NoteContent = Period & { text: string };

/** `id` is null for a new note. */
export type NoteEdit = NoteContent & { id: string | null };

export function editNote(
  { id, startDate, endDate, ...edit }: NoteEdit,
  original: Note | undefined,
  { now, newId }: RecordContext,
): Change {
  const text = trimToNull(edit.text);
  assertValid(id === null || original, 'noNote');
  assertValid(text !== null, 'noteMissing');
  assertValid(endDate === null || endDate >= startDate, 'endBeforeStart');
  assertSupportedDay(startDate, now.day);
  assertSupportedDay(endDate ?? startDate, now.day);
  const metadata = original ?? { id: newId(), createdAt: now.instant };
  return { notes: [{ ...metadata, startDate, endDate, text, updatedAt: now.instant }] };
}

/** Joins notes that have the same text and adjacent or overlapping days. */
export function mergeRepeatedNotes(sortedNotes: readonly NoteContent[]): NoteContent[] {
  const mergedNotes: NoteContent[] = [];
  const latestByText = new Map<string, NoteContent>();
  for (const { startDate, endDate, text } of sortedNotes) {
    const previous = latestByText.get(text);
    if (previous && reachesDay(previous, addDays(startDate, -1))) {
      previous.endDate = previous.endDate && endDate && getLaterDay(previous.endDate, endDate);
    } else {
      const note = { startDate, endDate, text };
      mergedNotes.push(note);
      latestByText.set(text, note);
    }
  }
  return mergedNotes;
}
