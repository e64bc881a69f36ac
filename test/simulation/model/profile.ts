import { isSameDrug } from './amounts';
import { removeAmount, truncatePlans } from './plans';
import { createDiary, isDue, requireThat, updateDose } from './state';

export function completeSetup({ diary }, answers) {
  diary.profile = {
    targetLow: 200,
    targetHigh: 300,
    highestTablets: null,
    highestMg: null,
    reminderEnabled: true,
    reminderTime: '18:00',
    checkReminderEnabled: true,
    checkReminderTime: '09:00',
    ...answers,
  };
}

export function changeSettings({ diary }, settings) {
  const profile = { ...diary.profile, ...settings };
  requireThat(profile.targetLow < profile.targetHigh, 'targetLow is below targetHigh');
  diary.profile = profile;
}

/** A limit that the patient set applies only to the medicine for which it was set. */
function setProfileMedicine({ diary }, next) {
  const { profile } = diary;
  diary.profile = { ...profile, ...next };
  if (profile.strength && profile.strength !== next.strength) diary.profile.highestTablets = null;
  if (!isSameDrug(profile, next))
    Object.assign(diary.profile, { highestTablets: null, highestMg: null });
}

const relabelRecord = (record, fields) => ({
  ...record,
  medicine: { ...record.medicine, ...fields },
});

export function switchMedicine(model, next) {
  const { diary } = model;
  const today = model.now.day;
  const { strength } = next;
  const isObsolete = ({ medicine }) =>
    next.drug !== diary.profile.drug ||
    !isSameDrug(medicine, next) ||
    (medicine.unit === 'tablet' && medicine.strength !== strength);

  for (const [day, dose] of diary.doses) {
    if (day < today || !isDue(dose)) continue;
    if (isObsolete(dose)) removeAmount(model, day);
    else updateDose(model, day, relabelRecord(dose, { strength }));
  }
  truncatePlans(model, diary.plans.filter(isObsolete), today);
  diary.plans = diary.plans.map((plan) =>
    plan.end < today ? plan : relabelRecord(plan, { strength }),
  );
  setProfileMedicine(model, next);
}

export function correctMedicine(model, next) {
  const { diary } = model;
  const correctRecord = (record) =>
    record.medicine?.drug === diary.profile.drug &&
    record.medicine.strength === diary.profile.strength
      ? relabelRecord(record, { drug: next.drug, strength: next.strength })
      : record;
  const otherPlans = diary.plans.filter(
    (plan) => plan.end < model.now.day && correctRecord(plan) === plan,
  );
  const switchDay = Math.max(...otherPlans.map(({ end }) => end));
  for (const [day, dose] of diary.doses) {
    if (day > switchDay) diary.doses.set(day, correctRecord(dose));
  }
  diary.plans = diary.plans.map((plan) => (plan.end > switchDay ? correctRecord(plan) : plan));
  setProfileMedicine(model, next);
}

export function eraseAllData(model) {
  model.diary = createDiary();
  model.snoozes = [];
}
