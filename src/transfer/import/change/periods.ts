import { getMedicine } from '../../../diary/amounts/amount';
import type { Dose, Pause, RecordContext, Schedule } from '../../../diary/model';
import { MAX_PAUSE_DAYS } from '../../../diary/plan/pause';
import { MAX_CYCLE_LENGTH } from '../../../diary/plan/schedule';
import { addDays } from '../../../diary/time/day';
import { reachesDay } from '../../../diary/time/period';

type Run<Item> = [Item, ...Item[]];

/** Splits `sortedDoses` into runs of consecutive days with the same `getKey` and medicine. */
function groupRuns<Item extends Dose>(
  sortedDoses: Item[],
  maxLength: number,
  getKey?: (dose: Item) => unknown,
): Run<Item>[] {
  const getRunKey = (dose: Item) => JSON.stringify([getMedicine(dose), getKey?.(dose)]);
  const runs: Run<Item>[] = [];
  for (const dose of sortedDoses) {
    const run = runs.at(-1);
    const continuesRun =
      run &&
      run.length < maxLength &&
      addDays(run[0].date, run.length) === dose.date &&
      getRunKey(run[0]) === getRunKey(dose);
    if (continuesRun) run.push(dose);
    else runs.push([dose]);
  }
  return runs;
}

const createPeriodRecord = (run: Run<Dose>, { now, newId }: RecordContext) => ({
  ...getMedicine(run[0]),
  id: newId(),
  startDate: run[0].date,
  endDate: addDays(run[0].date, run.length - 1),
  createdAt: now.instant,
});

export type PauseDay = Dose & Pick<Pause, 'reason'>;

export const createPauses = (days: PauseDay[], context: RecordContext): Pause[] =>
  groupRuns(days, MAX_PAUSE_DAYS, ({ reason }) => reason).map((run) => ({
    ...createPeriodRecord(run, context),
    reason: run[0].reason,
    updatedAt: context.now.instant,
  }));

/** Returns the length of the shortest cycle that occurs at least twice and gives all of `doses`. */
function findCycleLength(doses: Dose[]): number | undefined {
  const maxLength = Math.min(Math.floor(doses.length / 2), MAX_CYCLE_LENGTH);
  return Array.from({ length: maxLength }, (_, index) => index + 1).find((length) =>
    doses.every(({ amount }, index) => amount === doses[index % length]?.amount),
  );
}

/** Returns schedules that give exactly `doses`, and end with them. */
export function createSchedules(doses: Dose[], context: RecordContext): Schedule[] {
  const planId = context.newId();
  return groupRuns(doses, Infinity)
    .flatMap((run) => (findCycleLength(run) ? [run] : groupRuns(run, MAX_CYCLE_LENGTH)))
    .map((run) => ({
      ...createPeriodRecord(run, context),
      planId,
      cycle: run.slice(0, findCycleLength(run)).map(({ amount }) => amount ?? 0),
    }));
}

/** True if the cycle of `schedule` has a dose and occurs at least twice. */
export const isRepeatingCycle = (schedule: Schedule | undefined): boolean =>
  !!schedule?.cycle.some((amount) => amount > 0) &&
  reachesDay(schedule, addDays(schedule.startDate, 2 * schedule.cycle.length - 1));
