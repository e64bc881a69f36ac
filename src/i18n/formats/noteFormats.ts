import type { Reading } from '../../diary/model';
import type { NoteContent } from '../../diary/notes/note';
import { compareByStartDate } from '../../diary/time/period';
import type { Localization } from '../localization';

/** Returns `notes` and the comments of `readings` as one list, sorted by date. */
export function listNotesAndComments(
  { notes, readings }: { notes: readonly NoteContent[]; readings: readonly Reading[] },
  { t, f }: Localization,
  showsInr = true,
): NoteContent[] {
  const comments = readings.flatMap((reading) => {
    const { date, comment } = reading;
    if (!comment) return [];
    const label = showsInr ? `${t.inr.name} ${f.formatInrWithSource(reading)}` : t.inr.name;
    return { startDate: date, endDate: date, text: t.common.labelled(label, comment) };
  });
  return [...notes, ...comments].sort(compareByStartDate);
}
