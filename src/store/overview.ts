import * as query from '../db/queries';
import type { Db } from '../db/schema';
import { lastTakenOf } from '../diary/intake/confirming';
import type { Appointment, Dose, Reading, Schedule } from '../diary/model';
import { addDays } from '../diary/time/day';
import type { Now } from '../diary/time/instant';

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
  check?: Appointment;
};

export const EMPTY_OVERVIEW: Overview = { doses: [], missed: [], schedules: [] };

export async function readOverview(db: Db, { day, instant, epochMs }: Now): Promise<Overview> {
  return {
    doses: await query.selectDoses(db, { from: addDays(day, -7), to: addDays(day, 7) }),
    missed: await query.missedDoses(db, day, 2),
    schedules: await query.schedulesReaching(db, day),
    lastEnded: await query.lastEndedSchedule(db, day),
    lastTaken: lastTakenOf(
      await query.lastTakenByTime(db, instant),
      // Tomorrow's may be taken already, after a flight across the date line.
      await query.lastTakenByDay(db, addDays(day, 1)),
      epochMs,
    ),
    lastReading: (await query.selectLatestReadings(db, 1))[0],
    check: (await query.selectOpenAppointments(db))[0],
  };
}
