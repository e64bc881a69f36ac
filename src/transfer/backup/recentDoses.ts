import { applyChange } from '../../diary/change';
import type { Diary, Intake, Note } from '../../diary/model';
import { isDayNote } from '../../diary/notes/dayNote';
import { hasSameContent } from '../../diary/plan/dose';
import { createDayResolverFrom } from '../../diary/plan/resolveDay';
import { addDays, DAY_MS, daysBetween } from '../../diary/time/day';
import { getEpochMs, type Now } from '../../diary/time/instant';

const RECENT_DOSE_DAYS = 2;

function wasTakenRecently({ outcome, takenAt, date }: Intake, now: Now): boolean {
  const ageInDays = takenAt
    ? (now.epochMs - getEpochMs(takenAt)) / DAY_MS
    : daysBetween(date, now.day);
  return outcome === 'taken' && Math.abs(ageInDays) <= RECENT_DOSE_DAYS;
}

/** Returns the doses taken in the last 48 hours that `restored` lacks or holds differently. */
export function listRecentIntakes(source: Diary, restored: Diary, now: Now): Intake[] {
  // Compares text first, to parse only the last few times. The margin covers any two UTC offsets.
  const earliestDay = addDays(now.day, -RECENT_DOSE_DAYS - 2);
  const intakes = source.intakes.filter(
    (intake) => (intake.takenAt ?? intake.date) >= earliestDay && wasTakenRecently(intake, now),
  );
  const firstDay = intakes[0]?.date ?? now.day;
  const resolveSource = createDayResolverFrom(source, firstDay);
  const resolveRestored = createDayResolverFrom(restored, firstDay);
  return intakes.filter(({ date }) => {
    const [dose, restoredDose] = [resolveSource(date), resolveRestored(date)];
    return !dose || !restoredDose || !hasSameContent(dose, restoredDose);
  });
}

/** Returns `restored` with `intakes`, and with the notes that `source` has on their days. */
export function copyIntakes(intakes: Intake[], source: Diary, restored: Diary): Diary {
  if (intakes.length === 0) return restored;
  const dates = new Set(intakes.map(({ date }) => date));
  const isOnCopiedDay = (note: Note) => isDayNote(note) && dates.has(note.startDate);
  const change = {
    intakes,
    removedNotes: restored.notes.filter(isOnCopiedDay).map(({ id }) => id),
    notes: source.notes.filter(isOnCopiedDay),
  };
  return { ...restored, ...applyChange(restored, change) };
}
