import { WHOLE } from './amount';
import type { Medicine, Profile, Settings, TargetRange } from './model';
import { inrProblem } from './reading';
import { type RefusalReason, refuseProblem, refuseUnless } from './refusal';
import type { Time } from './time';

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
  language: null,
  patientName: null,
  treatmentReason: null,
  emergencyName: null,
  emergencyPhone: null,
  clinicPhone: null,
};

const isAmountUpTo = (amount: number | null, most: number) =>
  amount === null || (Number.isInteger(amount) && amount > 0 && amount <= most * WHOLE);

export const strengthProblem = (strength: number | null): RefusalReason | null =>
  isAmountUpTo(strength, 500) ? null : 'strengthInvalid';

export function rangeProblem({ targetLow, targetHigh }: TargetRange): RefusalReason | null {
  const inverted = targetLow >= targetHigh ? 'rangeInverted' : null;
  return inrProblem(targetLow) ?? inrProblem(targetHigh) ?? inverted;
}

export function checkedProfile(profile: Profile): Profile {
  refuseUnless(profile.drug.trim() !== '', 'drugMissing');
  refuseProblem(strengthProblem(profile.strength) ?? rangeProblem(profile));
  refuseUnless(
    isAmountUpTo(profile.highestTablets, 40) && isAmountUpTo(profile.highestMg, 2000),
    'limitInvalid',
  );
  return profile;
}

export type SetupAnswers = Medicine & Partial<Settings>;

export const newProfile = (answers: SetupAnswers, timezone: string): Profile =>
  checkedProfile({ ...DEFAULT_SETTINGS, ...answers, timezone });
