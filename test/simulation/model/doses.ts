import { convertToMg, convertToTablets, getLimit, isSameTablet } from './amounts';
import { editInstant } from './calendar';
import { getPlannedFields } from './plans';
import {
  appendNote,
  EMPTY_DAY,
  getDose,
  hasAmount,
  isDue,
  isUnconfirmed,
  requireThat,
  UNCONFIRMED,
  updateDose,
} from './state';

function resolveStatedTime(model, day, stated) {
  const instant = editInstant(getDose(model, day).takenAt, stated.day, stated.time, model.zone);
  requireThat(instant.epochMs <= model.epochMs, 'the time is not in the future');
  requireThat(stated.day >= day, 'the time is not before the day of the dose');
  return instant;
}

function requireConfirmable(model, day) {
  requireThat(getDose(model, day).amount > 0, 'the day has an amount above 0');
  requireThat(day <= model.now.day, 'the day is not in the future');
}

export function confirmDose(model, day, stated) {
  if (getDose(model, day).outcome === 'taken') return;
  requireConfirmable(model, day);
  const takenAt = stated ? resolveStatedTime(model, day, stated) : model.now;
  updateDose(model, day, { outcome: 'taken', takenAt, late: day < model.now.day });
}

export function editTakenTime(model, day, stated) {
  requireThat(getDose(model, day).outcome === 'taken', 'the dose is taken');
  updateDose(model, day, { takenAt: resolveStatedTime(model, day, stated) });
}

export function undoDose(model, day) {
  requireThat(model.diary.doses.has(day), 'the day has a record');
  const { planId, outcome } = getDose(model, day);
  const plans = model.diary.plans.filter(({ start, end }) => start <= day && day <= end);
  const isSuperseded = planId && plans.length > 0 && !plans.some(({ id }) => id === planId);
  updateDose(model, day, UNCONFIRMED);
  if (isSuperseded && outcome !== 'unconfirmed' && day >= model.now.day)
    updateDose(model, day, getPlannedFields(plans[0], day));
}

export function saveDoseOutcomes(model, days, outcome) {
  const openDays = days.filter(
    (day) => model.diary.doses.has(day) && isUnconfirmed(getDose(model, day)),
  );
  for (const day of openDays) requireConfirmable(model, day);
  for (const day of openDays) updateDose(model, day, { outcome });
}

function changePlannedAmount(model, day, dose, { amount, ...medicine }) {
  const { profile } = model.diary;
  requireThat(amount <= getLimit(profile, medicine.unit), 'the amount is within the limit');
  if (isUnconfirmed(dose) && day >= model.now.day) {
    requireThat(isSameTablet(medicine, profile), 'an upcoming dose is in the current tablets');
  }
  const changed = { ...dose, amount, medicine, planId: null };
  if (dose.takenAmount === amount) return { ...changed, takenAmount: null };
  if (amount > 0 || dose.takenAmount) return changed;
  requireThat(dose.outcome !== 'taken', 'a taken dose does not become a Skip');
  return { ...changed, ...UNCONFIRMED };
}

/** `from` is the day of the record being edited, or null for a new one. */
export function saveDose(model, { from, day, planned, note, wasTaken }) {
  const today = model.now.day;
  const original = getDose(model, from);
  const targetDateDose = from === day ? EMPTY_DAY : getDose(model, day);
  const mergedNote = appendNote(targetDateDose.note, note);

  if (!planned && !hasAmount(original)) {
    requireThat(note || original.note, 'there is an amount or a note');
    model.diary.doses.delete(from);
    updateDose(model, day, { note: mergedNote });
    return;
  }

  requireThat(targetDateDose.outcome !== 'taken', 'a taken dose is not replaced');
  let dose = { ...original, note: mergedNote };
  if (from !== day) {
    requireThat(isUnconfirmed(original) || day <= today, 'an answered dose is not in the future');
    requireThat(
      !original.takenAt || original.takenAt.day >= day,
      'the time taken is not before the day',
    );
    dose.planId = null;
  }
  if (planned) dose = changePlannedAmount(model, day, dose, planned);
  const isNewPastDose = day < today && isDue(dose) && !(from === day && original.amount > 0);
  if (isNewPastDose && isUnconfirmed(original) && wasTaken) dose.outcome = 'taken';
  model.diary.doses.delete(from);
  updateDose(model, day, dose);
}

/** The planned and the taken amount share a unit: the dose's own where that is exact, else mg. */
function combineAmounts(dose, { amount, ...medicine }) {
  if (!dose.amount) return { medicine, takenAmount: amount };
  if (medicine.unit === dose.medicine.unit) return { takenAmount: amount };
  if (medicine.unit === 'tablet') return { takenAmount: convertToMg(amount, medicine) };
  const tablets =
    isSameTablet(medicine, dose.medicine) && convertToTablets(amount, medicine.strength);
  if (tablets) return { takenAmount: tablets };
  return { medicine, amount: convertToMg(dose.amount, dose.medicine), takenAmount: amount };
}

export function saveTakenAmount(model, day, taken, isJustTaken) {
  const { now, diary } = model;
  requireThat(day <= now.day, 'the day is not in the future');
  requireThat(taken.amount > 0, 'the amount is above 0');
  requireThat(
    taken.amount <= 2 * getLimit(diary.profile, taken.unit),
    'the amount is within twice the limit',
  );
  const original = getDose(model, day);
  const dose = { ...original, ...combineAmounts(original, taken), outcome: 'taken' };
  if (dose.takenAmount === dose.amount) dose.takenAmount = null;
  if (original.outcome !== 'taken' && day === now.day) dose.takenAt = now;
  if (isJustTaken) Object.assign(dose, { takenAt: now, late: day < now.day });
  updateDose(model, day, dose);
}
