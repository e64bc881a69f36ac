import { getMedicine, isUsableWith } from '../amounts/amount';
import { applyChange, mergeChanges } from '../change';
import type {
  Change,
  DayOverride,
  DayRecords,
  Diary,
  ListedStrength,
  Medicine,
  Profile,
  RecordContext,
  RuleContext,
  Schedule,
  SupplyRecords,
} from '../model';
import { EMPTY_SUPPLY } from '../model';
import { clearDays } from '../plan/overrides';
import { removePeriod, updateSchedulesFrom } from '../plan/schedule';
import { validateProfile } from '../profile';
import { correctSupply, switchSupply } from '../supply/strengthChange';
import { type Day, getEarlierDay, getLaterDay, MAX_DAY, MIN_DAY } from '../time/day';
import { getEpochMs, getInstantDay, type Instant } from '../time/instant';
import { getDefaultUnit, isSameSubstance } from './drugs';

function setProfileMedicine(
  profile: Profile,
  next: Medicine,
  strengths: ListedStrength[],
): Profile {
  const { drug, strength } = next;
  const unit = strengths.length > 1 ? 'mg' : next.unit;
  const isSameDrug = isSameSubstance(drug, profile.drug);
  const isSameStrength = profile.strength === null || strength === profile.strength;
  // A limit raised for six 1 mg tablets must not let six 5 mg tablets through.
  const highestTablets = isSameDrug && isSameStrength ? profile.highestTablets : null;
  const highestMg = isSameDrug ? profile.highestMg : null;
  return validateProfile({
    ...profile,
    drug,
    unit,
    strength,
    strengths,
    highestTablets,
    highestMg,
  });
}

export type MedicineSwitch = {
  change: Change;
  /** What is removed from today on, for the patient to confirm. */
  obsoleteSchedules: Schedule[];
  obsoleteOverrides: DayOverride[];
};

/**
 * New tablets from today on. No amount is recalculated: what was planned in the former tablets,
 * or for the former drug, is removed. History, pauses and manual Skips stay.
 */
export function switchMedicine(
  next: Medicine,
  records: DayRecords & SupplyRecords,
  { profile, now }: RuleContext,
): MedicineSwitch {
  const { drug, strength } = next;
  const isObsoleteMedicine = (planned: Medicine) =>
    drug !== profile.drug || !isUsableWith(planned, next);
  // An amount in mg stays, and is taken from the new tablets.
  const needsNewStrength = (planned: Medicine) =>
    !isObsoleteMedicine(planned) && planned.strength !== strength;

  const fromToday = { startDate: now.day, endDate: null };
  const obsolete = removePeriod(records.schedules.filter(isObsoleteMedicine), fromToday);
  const scheduleChange = mergeChanges([
    obsolete.change,
    updateSchedulesFrom(records.schedules.filter(needsNewStrength), now.day, () => ({ strength })),
  ]);
  const comingOverrides = records.overrides.filter(({ date, amount }) => date >= now.day && amount);
  const obsoleteOverrides = comingOverrides.filter(isObsoleteMedicine);
  const supply = switchSupply(next, records, profile);
  const change = mergeChanges([
    scheduleChange,
    supply.change,
    clearDays(obsoleteOverrides, applyChange(records, scheduleChange).schedules, now),
    {
      profile: {
        ...setProfileMedicine(profile, next, supply.strengths),
        medicineChangedAt: now.instant,
      },
      overrides: comingOverrides.filter(needsNewStrength).map((dose) => ({ ...dose, strength })),
    },
  ]);
  return { change, obsoleteSchedules: obsolete.removedParts, obsoleteOverrides };
}

/** `switchMedicine` to the other tablets of `next`, for a diary that is not in the database yet. */
export function applyMedicineSwitch(
  diary: Diary,
  next: Profile,
  { now, newId }: RecordContext,
): Diary {
  const { profile } = diary;
  const { change } = switchMedicine(getMedicine(next), diary, { profile, now, newId });
  return {
    ...diary,
    ...applyChange(diary, change),
    ...EMPTY_SUPPLY,
    profile: { ...(change.profile ?? profile), strengths: next.strengths },
  };
}

/** Imported and converted history has no recorded changes of tablets, only their traces. */
function findLastDayOfOtherTablets(records: DayRecords, current: Medicine, today: Day): Day {
  const isOtherTablets = ({ drug, strength }: Medicine) =>
    !isSameSubstance(drug, current.drug) ||
    (strength !== null && current.strength !== null && strength !== current.strength);
  const doseDates = [...records.intakes, ...records.overrides]
    .filter((dose) => dose.amount && isOtherTablets(dose))
    .map(({ date }) => date);
  const endDates = records.schedules.filter(isOtherTablets).flatMap(({ endDate }) => endDate ?? []);
  return [...doseDates, ...endDates].filter((date) => date < today).reduce(getLaterDay, MIN_DAY);
}

/**
 * "I entered it wrong", or a first strength that also holds for the doses so far. The records of
 * the current medicine period get the drug and strength of `next`, and keep their amounts.
 */
export function correctMedicine(
  next: Medicine,
  records: DayRecords & SupplyRecords,
  { profile, now }: RuleContext,
): Change {
  const { medicineChangedAt } = profile;
  const lastOtherDay = findLastDayOfOtherTablets(records, profile, now.day);
  // Listing a strength rewrites no dose, so the doses may carry another strength or none.
  const ignoresStrength = profile.strengths.length > 0 && next.strength === profile.strength;

  function isInCurrentPeriod(record: Medicine & { createdAt: Instant }, lastDay: Day) {
    if (record.drug !== profile.drug) return false;
    if (record.strength !== profile.strength && !ignoresStrength) return false;
    if (lastDay <= lastOtherDay) return false;
    if (!medicineChangedAt || lastDay >= getInstantDay(medicineChangedAt)) return true;
    // A dose that was back-dated after the change was entered in the current tablets too.
    return getEpochMs(record.createdAt) > getEpochMs(medicineChangedAt);
  }
  const correctRecord = <Item extends Medicine>(record: Item): Item => ({
    ...record,
    drug: next.drug,
    strength: ignoresStrength ? record.strength : next.strength,
  });

  const supply = correctSupply(next, records, profile);
  return {
    ...supply.change,
    profile: setProfileMedicine(profile, next, supply.strengths),
    intakes: records.intakes
      .filter((intake) => isInCurrentPeriod(intake, intake.date))
      .map(correctRecord),
    overrides: records.overrides
      .filter((override) => isInCurrentPeriod(override, override.date))
      .map(correctRecord),
    pauses: records.pauses
      .filter((pause) => isInCurrentPeriod(pause, pause.endDate))
      .map(correctRecord),
    schedules: records.schedules
      .filter((schedule) => isInCurrentPeriod(schedule, schedule.endDate ?? MAX_DAY))
      .map(correctRecord),
  };
}

/** Returns the first day that `change`, a result of `correctMedicine`, alters. It is `today` at the latest. */
export function getCorrectionStart(
  { intakes = [], overrides = [], schedules = [] }: Change,
  today: Day,
): Day {
  const doseDates = [...intakes, ...overrides].map(({ date }) => date);
  return [...doseDates, ...schedules.map(({ startDate }) => startDate)].reduce(
    getEarlierDay,
    today,
  );
}

/**
 * Choosing another drug resets the form's unit and strength. If the patient then says that the
 * drug was entered wrong and has filled in neither, only the name is corrected.
 */
export function getCorrectedMedicine(entered: Medicine, current: Medicine): Medicine {
  if (isSameSubstance(entered.drug, current.drug) || entered.strength !== null) return entered;
  const unit = entered.unit === getDefaultUnit(entered.drug) ? current.unit : entered.unit;
  return { drug: entered.drug, unit, strength: current.strength };
}
