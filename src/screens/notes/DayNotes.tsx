import type { Note } from '../../diary/model';
import type { Day } from '../../diary/time/day';
import { coversDay } from '../../diary/time/period';
import { ListBox } from '../../ui/layout';
import { AddNoteRow } from './AddNoteRow';
import { NoteRow } from './NoteRow';

/** Those of `notes` that cover `day`, newest first, and the row that adds one. */
export function DayNotes({ day, notes }: { day: Day; notes: readonly Note[] }) {
  return (
    <ListBox hasIcons>
      {notes
        .filter((note) => coversDay(note, day))
        .reverse()
        .map((note) => (
          <NoteRow key={note.id} note={note} />
        ))}
      <AddNoteRow day={day} />
    </ListBox>
  );
}
