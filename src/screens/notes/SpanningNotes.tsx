import { isDayNote } from '../../diary/notes/dayNote';
import type { Day } from '../../diary/time/day';
import { readDayNotes } from '../../store/notes';
import { useLocalization } from '../../ui/environment';
import { ListBox } from '../../ui/layout';
import { DetailRow } from '../../ui/rows';
import { useQuery } from '../state/useQuery';

/** The notes of several days that cover `day`. */
export function SpanningNotes({ day }: { day: Day }) {
  const { f } = useLocalization();
  const { data = [], failure } = useQuery(readDayNotes, day);
  const notes = data.filter((note) => !isDayNote(note));
  if (notes.length === 0) return failure;
  return (
    <ListBox>
      {notes.map((note) => (
        <DetailRow key={note.id} label={note.text} detail={f.formatNotePeriod(note)} />
      ))}
    </ListBox>
  );
}
