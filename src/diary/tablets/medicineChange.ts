import { getMedicine } from '../amounts/amount';
import type { Change, Diary, Dose, Medicine, Profile, RecordContext, RuleContext } from '../model';
import { isComing, unplanDoses, updated } from '../plan/dose';
import { endSchedules, type PlanAhead } from '../plan/schedule';
import { validateProfile } from '../profile';
import { type Day, indexByDate } from '../time/day';
import { isSameSubstance } from './drugs';

function profileWith(profile: Profile, { drug, unit, strength }: Medicine): Profile {
  const sameDrug = isSameSubstance(drug, profile.drug);
  const sameStrength = profile.strength === null || strength === profile.strength;
  // A limit raised for six 1 mg tablets must not let six 5 mg tablets through.
  const highestTablets = sameDrug && sameStrength ? profile.highestTablets : null;
  const highestMg = sameDrug ? profile.highestMg : null;
  return validateProfile({ ...profile, drug, unit, strength, highestTablets, highestMg });
}

export type MedicineSwitch = {
  change: Change;
  /** The coming doses that go, for the patient to confirm. */
  removed: Dose[];
};

/**
 * New tablets from today on. No amount is recalculated: what was planned in the former tablets,
 * or for the former drug, goes. History and Skips stay.
 */
export function switchMedicine(
  next: Medicine,
  ahead: PlanAhead,
  { profile, now }: RuleContext,
): MedicineSwitch {
  const { drug, strength } = next;
  const isObsoleteMedicine = (planned: Medicine) =>
    drug !== profile.drug ||
    !isSameSubstance(planned.drug, drug) ||
    (planned.unit === 'tablet' && planned.strength !== strength);

  const coming = ahead.doses.filter((dose) => isComing(dose, now.day) && dose.amount);
  const removed = coming.filter(isObsoleteMedicine);
  const unplanned = unplanDoses(removed, now);
  const ended = endSchedules(ahead.schedules.filter(isObsoleteMedicine), now.day);
  // What stays was planned in mg, and will be taken from the new box.
  const keptDoses = coming.filter((dose) => !isObsoleteMedicine(dose));
  const keptPlans = ahead.schedules.filter((schedule) => !isObsoleteMedicine(schedule));
  return {
    removed,
    change: {
      profile: profileWith(profile, next),
      removedDoses: unplanned.removedDoses,
      removedSchedules: ended.removedSchedules,
      doses: [...unplanned.doses, ...keptDoses.map((dose) => updated(dose, { strength }, now))],
      schedules: [...ended.schedules, ...keptPlans.map((plan) => ({ ...plan, strength }))],
    },
  };
}

/** `switchMedicine` for a diary that is not in the database yet. */
export function applyMedicineSwitch(
  diary: Diary,
  next: Medicine,
  { now, newId }: RecordContext,
): Diary {
  const activeSchedules = diary.schedules.filter(
    ({ endDate }) => endDate === null || endDate >= now.day,
  );
  const ahead = { doses: diary.doses, schedules: activeSchedules };
  const { change } = switchMedicine(getMedicine(next), ahead, {
    profile: diary.profile,
    now,
    newId,
  });
  const doses = indexByDate([...diary.doses, ...(change.doses ?? [])]);
  const schedules = new Map(
    [...diary.schedules, ...(change.schedules ?? [])].map((plan) => [plan.id, plan]),
  );
  for (const date of change.removedDoses ?? []) doses.delete(date);
  for (const id of change.removedSchedules ?? []) schedules.delete(id);
  return {
    ...diary,
    profile: change.profile ?? diary.profile,
    doses: [...doses.values()],
    schedules: [...schedules.values()],
  };
}

/**
 * "I entered it wrong", or a first strength that also holds for the doses so far. Records with the
 * profile's drug and strength get those of `next` and keep their amounts. Records from before a
 * plan for other tablets belong to an earlier, separate entry, and are left unchanged.
 */
export function correctMedicine(
  next: Medicine,
  history: PlanAhead,
  { profile, now }: RuleContext,
): Change {
  const matchesProfile = ({ drug, strength }: Medicine) =>
    drug === profile.drug && strength === profile.strength;
  const lastSwitchDay = history.schedules
    .flatMap((plan) =>
      plan.endDate && plan.endDate < now.day && !matchesProfile(plan) ? plan.endDate : [],
    )
    .sort()
    .at(-1);
  const needsCorrection = (record: Medicine, lastDay: Day | null) =>
    matchesProfile(record) && (!lastDay || !lastSwitchDay || lastDay > lastSwitchDay);
  const correction = { drug: next.drug, strength: next.strength };
  return {
    profile: profileWith(profile, next),
    doses: history.doses
      .filter((dose) => needsCorrection(dose, dose.date))
      .map((dose) => updated(dose, correction, now)),
    schedules: history.schedules
      .filter((plan) => needsCorrection(plan, plan.endDate))
      .map((plan) => ({ ...plan, ...correction })),
  };
}
