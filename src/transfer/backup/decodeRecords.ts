import { AMOUNT_SCALE } from '../../diary/amounts/amount';
import type { Format1Schedule } from '../../diary/format1';
import { INR_SCALE } from '../../diary/inr/reading';
import type {
  DayOverride,
  Period,
  Profile,
  Reading,
  Schedule,
  TargetRange,
} from '../../diary/model';
import type { DoseFields } from '../../diary/plan/dose';
import { findProfileProblem, PROFILE_DEFAULTS } from '../../diary/profile';
import { addDays, type Day, isDay } from '../../diary/time/day';
import { getEpochMs, getInstantDay } from '../../diary/time/instant';
import { addToUnion, reachesDay } from '../../diary/time/period';
import { FileError } from '../inputFile';
import type {
  BackupDose,
  BackupOverride,
  BackupProfile,
  BackupReading,
  BackupSchedule,
} from './schema';

/** The schema has verified that `value` is exact at this scale, so rounding loses nothing. */
export const scaleAmount = (value: number) => Math.round(value * AMOUNT_SCALE);

export const decodeAmount = (value: number | null | undefined) =>
  value === null || value === undefined ? null : scaleAmount(value);

const decodeInr = (value: number) => Math.round(value * INR_SCALE);

const decodeRange = ({ targetLow, targetHigh }: TargetRange): TargetRange => ({
  targetLow: decodeInr(targetLow),
  targetHigh: decodeInr(targetHigh),
});

/** An absent strength is the profile's. An explicit null means unknown. */
const decodeStrength = (strengthMg: number | null | undefined, profile: Profile) =>
  strengthMg === undefined ? profile.strength : decodeAmount(strengthMg);

export function decodeProfile({ drugName, tabletStrengthMg, ...settings }: BackupProfile): Profile {
  const profile = {
    ...PROFILE_DEFAULTS,
    ...settings,
    drug: drugName,
    strength: decodeAmount(tabletStrengthMg),
    ...decodeRange(settings),
    formerRanges: (settings.formerRanges ?? []).map((range) => ({
      ...range,
      ...decodeRange(range),
    })),
    strengths: (settings.strengths ?? []).map(({ strengthMg, colour }) => ({
      strength: scaleAmount(strengthMg),
      colour,
    })),
    highestTablets: decodeAmount(settings.highestTablets),
    highestMg: decodeAmount(settings.highestMg),
  };
  if (findProfileProblem(profile)) throw new FileError('invalidField', 'profile');
  return profile;
}

function isConsistent(dose: DoseFields): boolean {
  const { amount, outcome, takenAt, earlierTimes, takenAmount, late, note } = dose;
  if (earlierTimes?.some((time) => !takenAt || getEpochMs(time) > getEpochMs(takenAt)))
    return false;
  if (outcome === 'taken') return !!(takenAmount ?? amount);
  if (takenAt !== null || takenAmount !== null || late) return false;
  return outcome === 'notTaken' ? !!amount : amount !== null || note !== null;
}

export function decodeDose(record: BackupDose, profile: Profile): DoseFields {
  const dose: DoseFields = {
    id: record.id,
    date: record.date,
    amount: decodeAmount(record.amount),
    drug: record.drugName ?? profile.drug,
    unit: record.unit,
    strength: decodeStrength(record.tabletStrengthMg, profile),
    scheduleId: record.scheduleId ?? null,
    outcome: record.status === 'taken' ? 'taken' : record.notTaken ? 'notTaken' : 'unconfirmed',
    takenAt: record.takenAt ?? null,
    earlierTimes: record.earlierTimes ?? null,
    takenAmount: decodeAmount(record.takenAmount),
    late: record.late ?? false,
    note: record.note ?? null,
    createdAt: record.createdAt,
    updatedAt: record.updatedAt,
  };
  if (!isConsistent(dose)) throw new FileError('invalidField', dose.date);
  return dose;
}

export function decodeMedicine<Item extends { drugName: string; tabletStrengthMg: number | null }>({
  drugName,
  tabletStrengthMg,
  ...fields
}: Item) {
  return { ...fields, drug: drugName, strength: decodeAmount(tabletStrengthMg) };
}

export function decodeOverride(record: BackupOverride): DayOverride {
  return { ...decodeMedicine(record), amount: decodeAmount(record.amount) };
}

export function decodeSchedule(record: BackupSchedule, profile: Profile): Schedule {
  return {
    id: record.id,
    planId: record.planId ?? record.id,
    startDate: record.startDate,
    endDate: record.endDate ?? null,
    cycle: record.cycle.map(scaleAmount),
    drug: record.drugName ?? profile.drug,
    unit: record.unit ?? profile.unit,
    strength: decodeStrength(record.tabletStrengthMg, profile),
    createdAt: record.createdAt,
  };
}

export function decodeReading({
  id,
  measuredAt,
  value,
  sign,
  source,
  comment,
  createdAt,
}: BackupReading): Reading {
  const isDateOnly = isDay(measuredAt);
  return {
    id,
    date: isDateOnly ? measuredAt : getInstantDay(measuredAt),
    measuredAt: isDateOnly ? null : measuredAt,
    value: decodeInr(value),
    sign: sign ?? null,
    source: source ?? null,
    comment: comment ?? null,
    createdAt,
  };
}

/**
 * A file without `generatedThrough` may leave a replaced schedule open-ended. It would resume and
 * override the newer ones, so it ends with its last dose, or else before the first of them.
 */
function resolveEndDate(schedule: Period, newerOverlaps: Period[], lastDoseDate: Day | undefined) {
  const from = lastDoseDate ? addDays(lastDoseDate, 1) : schedule.startDate;
  const successor = newerOverlaps.find((period) => reachesDay(period, from));
  if (!successor) return schedule.endDate;
  return lastDoseDate ?? addDays(successor.startDate, -1);
}

/** `doses` must be sorted by date. */
export function decodeFormat1Schedules(
  records: BackupSchedule[],
  doses: DoseFields[],
  profile: Profile,
): Format1Schedule[] {
  const needsDoses = records.some(({ generatedThrough, unit }) => !generatedThrough || !unit);
  const lastDoses = new Map(needsDoses ? doses.map((dose) => [dose.scheduleId, dose]) : []);
  const incompleteIds = new Set(
    records.flatMap((record) => (record.generatedThrough ? [] : record.id)),
  );
  const schedules = records.map((record) => {
    const lastDose = lastDoses.get(record.id);
    return {
      ...decodeSchedule({ ...record, unit: record.unit ?? lastDose?.unit }, profile),
      generatedThrough: record.generatedThrough ?? lastDose?.date ?? addDays(record.startDate, -1),
    };
  });

  const newerPeriods: Period[] = [];
  const oldestFirst = [...schedules].sort(
    (a, b) => getEpochMs(a.createdAt) - getEpochMs(b.createdAt),
  );
  for (const schedule of oldestFirst.reverse()) {
    const newerOverlaps = addToUnion(newerPeriods, schedule);
    if (!incompleteIds.has(schedule.id)) continue;
    schedule.endDate = resolveEndDate(schedule, newerOverlaps, lastDoses.get(schedule.id)?.date);
  }
  return schedules.filter((schedule) => reachesDay(schedule, schedule.startDate));
}
