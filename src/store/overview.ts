import * as query from '../db/queries';
import type { Db } from '../db/schema';
import { lastTakenOf } from '../diary/confirming';
import { addDays } from '../diary/day';
import type { Check, Dose, Reading, Schedule } from '../diary/model';
import type { Now } from '../diary/time';

/** What Today shows. Its size does not depend on the length of the history. */
export type Overview = {
  /** A week either side of today. */
  doses: Dose[];
  /** The latest two. */
  missed: Dose[];
  /** Those that reach today. */
  schedules: Schedule[];
  lastEnded?: Schedule;
  lastTaken?: Dose;
  lastReading?: Reading;
  check?: Check;
};

export const EMPTY_OVERVIEW: Overview = { doses: [], missed: [], schedules: [] };

export async function readOverview(db: Db, { day, instant, epochMs }: Now): Promise<Overview> {
  return {
    doses: await query.dosesIn(db, { from: addDays(day, -7), to: addDays(day, 7) }),
    missed: await query.missedDoses(db, day, 2),
    schedules: await query.schedulesReaching(db, day),
    lastEnded: await query.lastEndedSchedule(db, day),
    lastTaken: lastTakenOf(
      await query.lastTakenByTime(db, instant),
      // Tomorrow's may be taken already, after a flight across the date line.
      await query.lastTakenByDay(db, addDays(day, 1)),
      epochMs,
    ),
    lastReading: (await query.latestReadings(db, 1))[0],
    check: (await query.openChecks(db))[0],
  };
}
