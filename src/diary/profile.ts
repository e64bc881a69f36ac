import { AMOUNT_SCALE } from './amounts/amount';
import { MAX_AMOUNTS } from './amounts/limits';
import { findInrProblem, parseInr } from './inr/reading';
import type { Medicine, Profile, Settings, TargetRange } from './model';
import { MAX_STRENGTH_COUNT } from './supply/strengths';
import type { Time } from './time/instant';
import { assertNoProblem, type ValidationReason } from './validation';

export const MAX_SUPPLY_WARNING_DAYS = 60;

export const DEFAULT_SETTINGS: Omit<Settings, 'unit'> = {
  targetLow: 200,
  targetHigh: 300,
  highestTablets: null,
  highestMg: null,
  reminderEnabled: true,
  reminderTime: '18:00' as Time,
  followUpMinutes: null,
  reminderShowsAmount: false,
  checkReminderEnabled: true,
  checkReminderTime: '09:00' as Time,
  supplyWarningDays: 14,
  language: null,
  patientName: null,
  treatmentReason: null,
  emergencyName: null,
  emergencyPhone: null,
  clinicPhone: null,
};

/** The values of a new profile, and of any field that an older database or backup lacks. */
export const PROFILE_DEFAULTS = {
  ...DEFAULT_SETTINGS,
  diaryId: null,
  medicineChangedAt: null,
  formerRanges: [],
  strengths: [],
};

const isAmountUpTo = (amount: number | null, maxAmount: number) =>
  amount === null || (Number.isInteger(amount) && amount > 0 && amount <= maxAmount);

export const findStrengthProblem = (strength: number | null): ValidationReason | null =>
  isAmountUpTo(strength, 500 * AMOUNT_SCALE) ? null : 'strengthInvalid';

function findRangeProblem({ targetLow, targetHigh }: TargetRange): ValidationReason | null {
  const inverted = targetLow >= targetHigh ? 'rangeInverted' : null;
  return findInrProblem(targetLow) ?? findInrProblem(targetHigh) ?? inverted;
}

export type TypedRange = { low: string; high: string };

export function parseTargetRange({ low, high }: TypedRange): TargetRange | ValidationReason {
  const [targetLow, targetHigh] = [parseInr(low), parseInr(high)];
  if (typeof targetLow === 'string') return targetLow;
  if (typeof targetHigh === 'string') return targetHigh;
  return findRangeProblem({ targetLow, targetHigh }) ?? { targetLow, targetHigh };
}

function findStrengthsProblem({ strengths, strength, unit }: Profile): ValidationReason | null {
  if (strengths.length === 0) return null;
  const values = strengths.map((listed) => listed.strength);
  if (values.some(findStrengthProblem)) return 'strengthInvalid';
  const isAscending = values.every((value, index) => value > (values[index - 1] ?? 0));
  const includesStrength = values.some((value) => value === strength);
  if (!isAscending || !includesStrength || values.length > MAX_STRENGTH_COUNT) {
    return 'strengthListInvalid';
  }
  return values.length > 1 && unit === 'tablet' ? 'severalStrengthsNeedMg' : null;
}

export function findProfileProblem(profile: Profile): ValidationReason | null {
  if (profile.drug.trim() === '') return 'drugMissing';
  const hasValidLimits =
    isAmountUpTo(profile.highestTablets, MAX_AMOUNTS.tablet) &&
    isAmountUpTo(profile.highestMg, MAX_AMOUNTS.mg);
  return (
    findStrengthProblem(profile.strength) ??
    findStrengthsProblem(profile) ??
    [profile, ...profile.formerRanges].map(findRangeProblem).find(Boolean) ??
    (hasValidLimits ? null : 'limitInvalid')
  );
}

export function validateProfile(profile: Profile): Profile {
  assertNoProblem(findProfileProblem(profile));
  return profile;
}

export type SetupAnswers = Medicine & Partial<Settings>;

export const createProfile = (answers: SetupAnswers, timezone: string): Profile =>
  validateProfile({ ...PROFILE_DEFAULTS, ...answers, timezone });
