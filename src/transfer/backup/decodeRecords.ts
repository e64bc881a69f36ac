import { AMOUNT_SCALE } from '../../diary/amounts/amount';
import { INR_SCALE } from '../../diary/inr/reading';
import type { Dose, Profile, Reading, Schedule } from '../../diary/model';
import { DEFAULT_SETTINGS, findProfileProblem } from '../../diary/profile';
import { addDays, type Day, earlier, isDay, later } from '../../diary/time/day';
import { dayOfInstant, epochOf } from '../../diary/time/instant';
import { FileError } from '../fileText';
import type { BackupDose, BackupProfile, BackupReading, BackupSchedule } from './schema';

/** The schema has verified that `value` is exact at this scale, so rounding loses nothing. */
const decodeAmount = (value: number | null | undefined) =>
  value === null || value === undefined ? null : Math.round(value * AMOUNT_SCALE);

const decodeInr = (value: number) => Math.round(value * INR_SCALE);

/** An absent strength is the profile's. An explicit null means unknown. */
const decodeStrength = (strengthMg: number | null | undefined, profile: Profile) =>
  strengthMg === undefined ? profile.strength : decodeAmount(strengthMg);

export function decodeProfile({ drugName, tabletStrengthMg, ...settings }: BackupProfile): Profile {
  const profile = {
    ...DEFAULT_SETTINGS,
    ...settings,
    drug: drugName,
    strength: decodeAmount(tabletStrengthMg),
    targetLow: decodeInr(settings.targetLow),
    targetHigh: decodeInr(settings.targetHigh),
    highestTablets: decodeAmount(settings.highestTablets),
    highestMg: decodeAmount(settings.highestMg),
  };
  if (findProfileProblem(profile)) throw new FileError('invalidField', 'profile');
  return profile;
}

function isConsistent({ amount, outcome, takenAt, takenAmount, late, note }: Dose): boolean {
  if (outcome === 'taken') return !!(takenAmount ?? amount);
  if (takenAt !== null || takenAmount !== null || late) return false;
  return outcome === 'notTaken' ? !!amount : amount !== null || note !== null;
}

export function decodeDose(record: BackupDose, profile: Profile): Dose {
  const dose: Dose = {
    id: record.id,
    date: record.date,
    amount: decodeAmount(record.amount),
    drug: record.drugName ?? profile.drug,
    unit: record.unit,
    strength: decodeStrength(record.tabletStrengthMg, profile),
    scheduleId: record.scheduleId ?? null,
    outcome: record.status === 'taken' ? 'taken' : record.notTaken ? 'notTaken' : 'unconfirmed',
    takenAt: record.takenAt ?? null,
    takenAmount: decodeAmount(record.takenAmount),
    late: record.late ?? false,
    note: record.note ?? null,
    createdAt: record.createdAt,
    updatedAt: record.updatedAt,
  };
  if (!isConsistent(dose)) throw new FileError('invalidField', `doses.${dose.date}.status`);
  return dose;
}

export function decodeReading({
  id,
  measuredAt,
  value,
  sign,
  comment,
  createdAt,
}: BackupReading): Reading {
  const isDateOnly = isDay(measuredAt);
  return {
    id,
    date: isDateOnly ? measuredAt : dayOfInstant(measuredAt),
    measuredAt: isDateOnly ? null : measuredAt,
    value: decodeInr(value),
    sign: sign ?? null,
    comment: comment ?? null,
    createdAt,
  };
}

/**
 * A file without `generatedThrough` may leave a replaced schedule open-ended. It would resume
 * after its last dose and override the newer one, so it ends on that dose's date.
 */
function resolveEndDate(
  record: BackupSchedule,
  newest: BackupSchedule,
  lastDoseDate: Day | undefined,
) {
  const endDate = record.endDate ?? null;
  const overlapsNewest = record !== newest && (endDate === null || endDate >= newest.startDate);
  if (record.generatedThrough || !overlapsNewest) return endDate;
  return later(record.startDate, lastDoseDate ?? record.startDate);
}

/** `doses` must be sorted by date. */
export function decodeSchedules(
  records: BackupSchedule[],
  doses: Dose[],
  profile: Profile,
): Schedule[] {
  const needsDoses = records.some(({ generatedThrough, unit }) => !generatedThrough || !unit);
  const lastDoses = new Map(needsDoses ? doses.map((dose) => [dose.scheduleId, dose]) : []);
  const newest = [...records].sort((a, b) => epochOf(a.createdAt) - epochOf(b.createdAt)).at(-1);
  return records.map((record, index) => {
    const { id, startDate, cycle, createdAt } = record;
    const lastDose = lastDoses.get(id);
    const endDate = resolveEndDate(record, newest ?? record, lastDose?.date);
    if (endDate && endDate < startDate)
      throw new FileError('invalidField', `schedules.${index}.endDate`);
    const dayBeforeStart = addDays(startDate, -1);
    const generatedThrough = later(
      dayBeforeStart,
      record.generatedThrough ?? lastDose?.date ?? dayBeforeStart,
    );
    return {
      id,
      startDate,
      endDate,
      cycle: cycle.map((value) => Math.round(value * AMOUNT_SCALE)),
      drug: record.drugName ?? profile.drug,
      unit: record.unit ?? lastDose?.unit ?? profile.unit,
      strength: decodeStrength(record.tabletStrengthMg, profile),
      generatedThrough: earlier(generatedThrough, endDate ?? generatedThrough),
      createdAt,
    };
  });
}
