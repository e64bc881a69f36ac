// Values that pass the schema but may be damage. A real diary can hold them too, after a lowered
// limit or a wrong clock, so the patient is asked and the file is not rejected.
import { getMagnitude, getMedicine, isComparable } from '../../diary/amounts/amount';
import { getLimits } from '../../diary/amounts/limits';
import { applyChange, mergeChanges } from '../../diary/change';
import type { DayOverride, Diary, Intake, Quantity, Schedule } from '../../diary/model';
import { clearDays } from '../../diary/plan/overrides';
import { removePeriod, rotateCycle } from '../../diary/plan/schedule';
import { addDays, compareByDate, type Day, getLaterDay } from '../../diary/time/day';
import { getInstantDay, type Now } from '../../diary/time/instant';
import { reachesDay } from '../../diary/time/period';
import type { Backup } from './parseBackup';

const RECENT_INTAKE_COUNT = 28;

/** A lost decimal point can stay within the limit, as 1.5 mg read as 15 mg does. */
const OUTLIER_FACTOR = 3;

/** An amount from today on, with the first date on which its record gives it. */
type UpcomingAmount = Quantity & { date: Day; override?: DayOverride; schedule?: Schedule };

export type UnusualEntries = { amounts: UpcomingAmount[]; futureIntakes: Intake[] };

function listUpcomingAmounts({ overrides, schedules }: Diary, today: Day): UpcomingAmount[] {
  const overrideAmounts = overrides
    .filter(({ date }) => date >= today)
    .map((override) => ({ ...override, amount: override.amount ?? 0, override }));
  const scheduleAmounts = schedules
    .filter((schedule) => reachesDay(schedule, today))
    .flatMap((schedule) => {
      const firstDay = getLaterDay(schedule.startDate, today);
      return rotateCycle(schedule, firstDay)
        .map((amount, index) => ({
          ...getMedicine(schedule),
          amount,
          date: addDays(firstDay, index),
          schedule,
        }))
        .filter(({ date }) => reachesDay(schedule, date));
    });
  return [...overrideAmounts, ...scheduleAmounts]
    .filter(({ amount }) => amount > 0)
    .sort(compareByDate);
}

/** True if `quantity` is far above the usual amount, and nothing as large was taken recently. */
function isOutlier(quantity: Quantity, recentlyTaken: Quantity[], planned: Quantity[]): boolean {
  const listMagnitudes = (quantities: Quantity[]) =>
    quantities
      .filter((other) => isComparable(other, quantity))
      .map(getMagnitude)
      .sort((a, b) => a - b);
  const takenMagnitudes = listMagnitudes(recentlyTaken);
  const magnitudes = takenMagnitudes.length > 0 ? takenMagnitudes : listMagnitudes(planned);
  const median = magnitudes[Math.floor((magnitudes.length - 1) / 2)] ?? Infinity;
  const magnitude = getMagnitude(quantity);
  return magnitude >= OUTLIER_FACTOR * median && magnitude > (takenMagnitudes.at(-1) ?? 0);
}

export function findUnusualEntries({ diary, exportedAt }: Backup, today: Day): UnusualEntries {
  const recentlyTaken = diary.intakes
    .filter(({ outcome, date }) => outcome === 'taken' && date <= today)
    .slice(-RECENT_INTAKE_COUNT)
    .map((intake) => ({ ...intake, amount: intake.takenAmount ?? intake.amount ?? 0 }));
  const upcoming = listUpcomingAmounts(diary, today);
  const planned = upcoming.slice(0, RECENT_INTAKE_COUNT);
  // A backup from an earlier day cannot know that today's dose was taken.
  const isFromEarlierDay = exportedAt !== null && getInstantDay(exportedAt) < today;
  const firstFutureDay = isFromEarlierDay ? today : addDays(today, 1);
  return {
    amounts: upcoming.filter(
      (quantity) =>
        quantity.amount > getLimits(quantity, diary.profile).highest ||
        isOutlier(quantity, recentlyTaken, planned),
    ),
    futureIntakes: diary.intakes.filter(({ date }) => date >= firstFutureDay),
  };
}

/** No amount is guessed: a single day is left empty, and a schedule ends before today. */
export function removeUnusualEntries(diary: Diary, unusual: UnusualEntries, now: Now): Diary {
  const schedules = new Set(unusual.amounts.flatMap(({ schedule }) => schedule ?? []));
  const overrides = unusual.amounts.flatMap(({ override }) => override ?? []);
  const change = mergeChanges([
    removePeriod([...schedules], { startDate: now.day, endDate: null }).change,
    clearDays(
      overrides,
      diary.schedules.filter((schedule) => !schedules.has(schedule)),
      now,
    ),
    { removedIntakes: unusual.futureIntakes.map(({ date }) => date) },
  ]);
  return { ...diary, ...applyChange(diary, change) };
}
