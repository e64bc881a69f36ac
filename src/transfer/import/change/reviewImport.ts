import { type OnProgress, visitInBatches } from '../../../batches';
import type { Change, DayRecords, Dose, Reading, RecordContext } from '../../../diary/model';
import { compareByDate, type Day, groupByDate } from '../../../diary/time/day';
import type { ImportedReading, ImportEntries } from '../types';
import { hasSameReadings, overwriteReadings } from './compareReadings';
import type { Difference } from './difference';
import type { ImportOptions } from './options';
import { reviewDoses } from './reviewDoses';
import { type DatedNote, reviewSpanningNotes, toDatedNote } from './reviewNotes';

type ExistingRecords = DayRecords & { readings: Reading[] };

export type ImportReview = {
  change: Change;
  /** The days and readings that `change` saves. A day may hold only a note. */
  doses: Dose[];
  readings: Reading[];
  spanningNotes: DatedNote[];
  /** Saved only with `overwriteDuplicates`. */
  duplicates: Difference[];
  /** Unanswered days that a status in the file answers, under either choice. */
  answeredDays: Difference[];
  /** Taken or paused days that the file contradicts. They are never changed. */
  contradictions: Difference[];
  /** Unconfirmed doses from today on, whether or not `includeUpcoming` is set. */
  upcomingDoses: Dose[];
  /** The days from today on that only the file pauses, whatever `includePauses` is. */
  upcomingPauseDates: Day[];
  /** Records that the diary already contains. */
  unchangedCount: number;
  /** `markPastTaken` applies to at least one dose. */
  hasPastWithoutStatus: boolean;
};

async function reviewReadings(
  imported: ImportedReading[],
  existing: Reading[],
  options: ImportOptions,
  context: RecordContext,
) {
  const existingByDate = groupByDate(existing);
  const saved: Reading[][] = [];
  const replaced: Reading[][] = [];
  const duplicates: Difference[] = [];
  let unchangedCount = 0;
  await visitInBatches([...groupByDate(imported)], ([date, dayReadings]) => {
    const old = existingByDate.get(date) ?? [];
    const next = hasSameReadings(old, dayReadings)
      ? old
      : overwriteReadings(old, dayReadings, context);
    if (next === old || hasSameReadings(old, next)) {
      unchangedCount += old.length;
      return;
    }
    if (old.length > 0) duplicates.push({ date, old, next });
    if (old.length > 0 && !options.overwriteDuplicates) return;
    saved.push(next);
    replaced.push(old);
  });
  const removedIds = replaced.flat().map(({ id }) => id);
  return { readings: saved.flat(), removedIds, duplicates, unchangedCount };
}

/** Entries to a change, for both the preview and the save. */
export async function reviewImport(
  entries: Pick<ImportEntries, 'doses' | 'readings' | 'spanningNotes'>,
  existing: ExistingRecords,
  options: ImportOptions,
  context: RecordContext,
  onProgress?: OnProgress,
): Promise<ImportReview> {
  const {
    change: dayChange,
    differences,
    ...doseReview
  } = await reviewDoses(entries.doses, existing, options, context, onProgress);
  const { readings, removedIds, ...readingReview } = await reviewReadings(
    entries.readings,
    existing.readings,
    options,
    context,
  );
  const noteReview = reviewSpanningNotes(
    entries.spanningNotes,
    existing.notes,
    options.overwriteDuplicates,
    context,
  );
  return {
    change: {
      ...dayChange,
      notes: [...(dayChange.notes ?? []), ...noteReview.notes],
      readings,
      removedReadings: removedIds,
    },
    doses: doseReview.doses,
    readings,
    spanningNotes: noteReview.notes.map(toDatedNote),
    duplicates: [
      ...differences.differs,
      ...readingReview.duplicates,
      ...noteReview.duplicates,
    ].sort(compareByDate),
    answeredDays: differences.answered,
    contradictions: differences.contradicts,
    upcomingDoses: doseReview.upcomingDoses,
    upcomingPauseDates: doseReview.upcomingPauseDates,
    unchangedCount:
      doseReview.unchangedCount + readingReview.unchangedCount + noteReview.unchangedCount,
    hasPastWithoutStatus: entries.doses.some(
      ({ outcome, date }) => outcome === null && date < context.now.day,
    ),
  };
}
