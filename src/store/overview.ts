import {
  selectDayRecordsFrom,
  selectDoseByDate,
  selectLastTakenByDate,
  selectLastTakenByTime,
} from '../db/dayQueries';
import { selectNotes } from '../db/noteQueries';
import * as query from '../db/queries';
import type { Db } from '../db/schema';
import { selectCombinationsFrom } from '../db/supplyQueries';
import { isFutureReading } from '../diary/inr/appointment';
import { findLastTaken, isRecentlyTaken } from '../diary/intake/confirming';
import { isFutureIntake } from '../diary/intake/intakeTimes';
import type {
  Appointment,
  Combination,
  Dose,
  Note,
  Pause,
  Reading,
  Schedule,
} from '../diary/model';
import { getDoseState } from '../diary/plan/dose';
import { findPlanEnd } from '../diary/plan/planEnd';
import { resolveDay, resolveSpan } from '../diary/plan/resolveDay';
import { DAYS_PER_WEEK } from '../diary/plan/schedule';
import { addDays, type Day } from '../diary/time/day';
import type { Now } from '../diary/time/instant';
import { findCoveringPeriod, reachesDay } from '../diary/time/period';

/** Today mentions no unconfirmed day older than this. */
const LOOKBACK_DAYS = 60;

/** What Today shows. Its size does not depend on the length of the history. */
export type Overview = {
  /** A week either side of today. */
  doses: Dose[];
  /** The latest two, newest first. */
  missed: Dose[];
  /** Those that reach today, in date order. */
  schedules: Schedule[];
  /** Those that reach today. */
  combinations: Combination[];
  lastEnded?: Schedule;
  currentPause?: Pause;
  /** The last day of a plan that is running out or has run out. */
  planEnd: Day | null;
  lastTaken?: Dose;
  /** The first answered day that lies ahead of the clock. */
  futureDose?: Dose;
  /** All of one day. */
  lastReadings: Reading[];
  /** The latest reading, if its date is still to come. It is then not in `lastReadings`. */
  futureReading?: Reading;
  /** The latest reading for which the clinic's answer has not been entered. */
  awaitedReading?: Reading;
  appointment?: Appointment;
  /** `notes` and `readings` cover the same days as `doses`. */
  notes: Note[];
  readings: Reading[];
};

export const EMPTY_OVERVIEW: Overview = {
  doses: [],
  notes: [],
  readings: [],
  lastReadings: [],
  missed: [],
  schedules: [],
  combinations: [],
  planEnd: null,
};

export async function readOverview(db: Db, now: Now): Promise<Overview> {
  const { day, instant, epochMs } = now;
  const span = { from: addDays(day, -LOOKBACK_DAYS), to: addDays(day, DAYS_PER_WEEK) };
  const weekAgo = addDays(day, -DAYS_PER_WEEK);
  const records = await selectDayRecordsFrom(db, span.from);
  const doses = resolveSpan(records, span);
  const futureIntakes = records.intakes.filter((intake) => isFutureIntake(intake, now));
  const lastPastIntake = findLastTaken(
    await selectLastTakenByTime(db, instant),
    // Tomorrow's may be taken already, after a flight across the date line.
    await selectLastTakenByDate(db, addDays(day, 1)),
    epochMs,
  );
  const recentIntake = [lastPastIntake, ...futureIntakes].find((intake) =>
    isRecentlyTaken(intake, epochMs),
  );
  const lastTakenDate = (recentIntake ?? lastPastIntake)?.date;
  return {
    doses: doses.filter(({ date }) => date >= weekAgo),
    notes: await selectNotes(db, { from: weekAgo, to: span.to }),
    readings: await query.selectReadings(db, { from: weekAgo, to: span.to }),
    missed: doses
      .filter((dose) => getDoseState(dose, day) === 'missed')
      .slice(-2)
      .reverse(),
    schedules: records.schedules.filter((schedule) => reachesDay(schedule, day)),
    combinations: await selectCombinationsFrom(db, day),
    lastEnded: records.schedules.findLast((schedule) => !reachesDay(schedule, day)),
    currentPause: findCoveringPeriod(records.pauses, day),
    planEnd: findPlanEnd(records, day),
    lastTaken:
      lastTakenDate &&
      (doses.find(({ date }) => date === lastTakenDate) ??
        (await selectDoseByDate(db, lastTakenDate))),
    futureDose: futureIntakes[0] && resolveDay(records, futureIntakes[0].date),
    lastReadings: await query.selectLastReadings(db, day),
    futureReading: (await query.selectLatestReadings(db, 1)).find((reading) =>
      isFutureReading(reading, day),
    ),
    appointment: (await query.selectOpenAppointments(db, day))[0],
    awaitedReading: await query.selectAwaitedReading(db),
  };
}
