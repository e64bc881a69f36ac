import { getReadingKey } from '../../diary/inr/reading';
import type { Change, Diary, Dose } from '../../diary/model';
import { hasDose, hasSameContent, isComing } from '../../diary/plan/dose';
import { listPauses } from '../../diary/plan/pause';
import { currentPlan } from '../../diary/plan/schedule';
import { addDays, indexByDate, type Span } from '../../diary/time/day';
import { epochOf, HOUR_MS, type Now } from '../../diary/time/instant';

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

function wasTakenRecently({ outcome, takenAt, date }: Dose, now: Now): boolean {
  if (outcome !== 'taken') return false;
  return takenAt
    ? now.epochMs - epochOf(takenAt) <= RECENT_DOSE_DAYS * 24 * HOUR_MS
    : date >= addDays(now.day, -RECENT_DOSE_DAYS);
}

/** An untouched generated dose is counted through its schedule. */
const isEntered = (dose: Dose) =>
  dose.outcome !== 'unconfirmed' || dose.scheduleId === null || dose.note !== null;

function findMissingRecords(restored: Diary, current: Diary) {
  const restoredDoses = indexByDate(restored.doses);
  const readingKeys = new Set(restored.readings.map(getReadingKey));
  const recordIds = new Set([...restored.schedules, ...restored.appointments].map(({ id }) => id));
  const doses = current.doses.filter((dose) => {
    const restoredDose = restoredDoses.get(dose.date);
    return isEntered(dose) && !(restoredDose && hasSameContent(restoredDose, dose));
  });
  const readings = current.readings.filter((reading) => !readingKeys.has(getReadingKey(reading)));
  const openAppointments = current.appointments.filter(({ done }) => !done);
  const others = [...current.schedules, ...openAppointments].filter(({ id }) => !recordIds.has(id));
  return { doses, count: doses.length + readings.length + others.length };
}

/** `current` is null if there is no readable diary. Used for both the preview and the save. */
export function planRestore(
  restored: Diary,
  current: Diary | null,
  keepRecentDoses: boolean,
  now: Now,
): RestorePlan {
  const missing = current ? findMissingRecords(restored, current) : { doses: [], count: 0 };
  const recentDoses = missing.doses.filter((dose) => wasTakenRecently(dose, now));
  const keptDoses =
    current && keepRecentDoses ? current.doses.filter((dose) => wasTakenRecently(dose, now)) : [];
  const hasPlan =
    currentPlan(restored.schedules, now.day) !== undefined ||
    restored.doses.some((dose) => isComing(dose, now.day) && hasDose(dose));
  return {
    // Doses are upserted by date, so each kept dose replaces the backup's.
    change: {
      ...restored,
      removeAll: true,
      doses: [...restored.doses, ...keptDoses],
      deviceState: { snoozes: [], askIfPlanCurrent: hasPlan },
    },
    recentDoses,
    lostPauses: listPauses(missing.doses.filter(({ date }) => date >= now.day)),
    lostEntryCount: missing.count - (keepRecentDoses ? recentDoses.length : 0),
  };
}
