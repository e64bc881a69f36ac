import { applyChange } from '../../diary/change';
import {
  getLastReadingDate,
  getLatestCredibleDate,
  isAppointmentDone,
} from '../../diary/inr/appointment';
import { getReadingKey } from '../../diary/inr/reading';
import type { Change, Diary, Dose, Intake, Note } from '../../diary/model';
import { isDayNote } from '../../diary/notes/dayNote';
import { hasSameContent, isManualSkip } from '../../diary/plan/dose';
import { listUpcomingPauses } from '../../diary/plan/pause';
import { createDayResolver, findNextDueDose } from '../../diary/plan/resolveDay';
import { addDays, listDays, type Span } from '../../diary/time/day';
import { epochOf, HOUR_MS, type Now } from '../../diary/time/instant';
import { findCoveringPeriod } from '../../diary/time/period';

const RECENT_DOSE_DAYS = 2;

export type RestorePlan = {
  change: Change;
  /** Taken in the last 48 hours, and absent from the backup or different in it. */
  recentDoses: Dose[];
  /** Patient-entered records that the restore removes or alters. */
  lostEntryCount: number;
  /** Upcoming pauses that the backup does not contain. */
  lostPauses: Span[];
};

function wasTakenRecently({ outcome, takenAt, date }: Dose | Intake, now: Now): boolean {
  if (outcome !== 'taken') return false;
  return takenAt
    ? now.epochMs - epochOf(takenAt) <= RECENT_DOSE_DAYS * 24 * HOUR_MS
    : date >= addDays(now.day, -RECENT_DOSE_DAYS);
}

function findMissingRecords(restored: Diary, current: Diary, now: Now) {
  const resolveRestored = createDayResolver(restored);
  const enteredDates = new Set([
    ...[...current.intakes, ...current.overrides].map(({ date }) => date),
    ...current.notes.filter(isDayNote).map(({ startDate }) => startDate),
  ]);
  const doses = [...enteredDates]
    .map(createDayResolver(current))
    .filter((dose) => dose !== undefined)
    .filter((dose) => {
      const restoredDose = resolveRestored(dose.date);
      return !restoredDose || !hasSameContent(restoredDose, dose);
    });

  const readingKeys = new Set(restored.readings.map(getReadingKey));
  const readings = current.readings.filter((reading) => !readingKeys.has(getReadingKey(reading)));
  const restoredIds = new Set(
    [...restored.schedules, ...restored.pauses, ...restored.appointments].map(({ id }) => id),
  );
  const lastReadingDate = getLastReadingDate(current.readings, getLatestCredibleDate(now.day));
  const openAppointments = current.appointments.filter(
    (appointment) => !isAppointmentDone(appointment, lastReadingDate),
  );
  const others = [...current.schedules, ...current.pauses, ...openAppointments].filter(
    ({ id }) => !restoredIds.has(id),
  );
  const pauses = listUpcomingPauses(current, now.day).filter((span) =>
    listDays(span).some(
      (day) =>
        day >= now.day &&
        !isManualSkip(resolveRestored(day)) &&
        !findCoveringPeriod(restored.pauses, day),
    ),
  );
  return { doses, pauses, count: doses.length + readings.length + others.length };
}

/** Returns `restored` with the recent intakes of `current`, and the notes of their days. */
function keepRecentIntakes(restored: Diary, current: Diary, now: Now): Diary {
  const intakes = current.intakes.filter((intake) => wasTakenRecently(intake, now));
  const isOnKeptDay = (note: Note) =>
    isDayNote(note) && intakes.some(({ date }) => date === note.startDate);
  const change = {
    intakes,
    removedNotes: restored.notes.filter(isOnKeptDay).map(({ id }) => id),
    notes: current.notes.filter(isOnKeptDay),
  };
  return { ...restored, ...applyChange(restored, change) };
}

/** `current` is null if there is no readable diary. Used for both the preview and the save. */
export function planRestore(
  restored: Diary,
  current: Diary | null,
  keepRecentDoses: boolean,
  now: Now,
): RestorePlan {
  const missing = current
    ? findMissingRecords(restored, current, now)
    : { doses: [], pauses: [], count: 0 };
  const recentDoses = missing.doses.filter((dose) => wasTakenRecently(dose, now));
  const hasPlan = findNextDueDose(restored, addDays(now.day, -1)) !== undefined;
  return {
    change: {
      ...(current && keepRecentDoses ? keepRecentIntakes(restored, current, now) : restored),
      removeAll: true,
      deviceState: { snoozes: [], askIfPlanCurrent: hasPlan },
    },
    recentDoses,
    lostPauses: missing.pauses,
    lostEntryCount: missing.count - (keepRecentDoses ? recentDoses.length : 0),
  };
}
