import { getLimit, isSameTablet } from './amounts';
import { listDays } from './calendar';
import {
  appendNote,
  getDose,
  hasAmount,
  HORIZON_DAY,
  isDue,
  isManualSkip,
  isUnconfirmed,
  requireThat,
  updateDose,
} from './state';

// A plan is `{ id, start, end, cycle, medicine }`. With no end date, `end` is `HORIZON_DAY`.

const doPlansOverlap = (a, b) => a.start <= b.end && b.start <= a.end;

export const getPlannedFields = ({ id, start, cycle, medicine }, day) => ({
  amount: cycle[(day - start) % cycle.length],
  medicine,
  planId: id,
});

/** The day's note stays. */
export const removeAmount = (model, day) => updateDose(model, day, { amount: null, planId: null });

export function truncatePlans({ diary }, plans, from) {
  diary.plans = diary.plans
    .map((plan) => (plans.includes(plan) ? { ...plan, end: Math.min(plan.end, from - 1) } : plan))
    .filter(({ start, end }) => start <= end);
}

function endPlans(model, plans, from) {
  const ids = plans.map(({ id }) => id);
  for (const [day, dose] of model.diary.doses) {
    if (day >= from && isUnconfirmed(dose) && ids.includes(dose.planId)) removeAmount(model, day);
  }
  truncatePlans(model, plans, from);
}

export function savePlan(model, plan, { existing, pastTaken, skipsFirstDay }) {
  const { diary } = model;
  const today = model.now.day;
  const limit = getLimit(diary.profile, plan.medicine.unit);
  requireThat(plan.start <= plan.end, 'the plan does not end before it starts');
  requireThat(isSameTablet(plan.medicine, diary.profile), 'the plan is in the current tablets');
  requireThat(
    plan.cycle.every((amount) => amount !== null && amount <= limit),
    'every cell is filled and within the limit',
  );

  const isReplacing = existing === 'replace';
  const days = listDays(plan.start, plan.end).filter((day) => {
    const dose = getDose(model, day);
    const isOverridden = isReplacing || (skipsFirstDay && day === plan.start);
    return isOverridden ? isUnconfirmed(dose) && !isManualSkip(dose) : !hasAmount(dose);
  });
  requireThat(isReplacing || days.length > 0, '"keep existing" leaves the plan a day');

  if (isReplacing && plan.end >= today) {
    endPlans(
      model,
      diary.plans.filter((older) => doPlansOverlap(older, plan)),
      plan.start,
    );
  }
  for (const day of days) {
    const isSkipped = skipsFirstDay && day === plan.start;
    const fields = isSkipped ? { amount: 0, planId: null } : getPlannedFields(plan, day);
    updateDose(model, day, fields);
    if (pastTaken && day < today && fields.amount > 0) updateDose(model, day, { outcome: 'taken' });
  }
  // Beside an older plan with no end, a new one with no end lasts only while it has gaps to fill.
  const olderOpenPlan =
    plan.end === HORIZON_DAY && diary.plans.find(({ end }) => end === HORIZON_DAY);
  const end = olderOpenPlan ? Math.max(days.at(-1), olderOpenPlan.start - 1) : plan.end;
  diary.plans = [...diary.plans, { ...plan, end }];
}

/** A newer plan that overlaps `plan` was saved to fill its gaps, so it stops too. */
export function stopPlan(model, plan, from, removesManualDoses) {
  for (const [day, dose] of model.diary.doses) {
    if (removesManualDoses && day >= from && isDue(dose) && !dose.planId) removeAmount(model, day);
  }
  const { plans } = model.diary;
  const stoppedPlans = plans
    .slice(plans.indexOf(plan))
    .filter((other) => other.end >= from && doPlansOverlap(other, plan));
  endPlans(model, stoppedPlans, from);
}

export function savePause(model, from, to, reason) {
  requireThat(from <= to, 'the pause does not end before it starts');
  for (const day of listDays(from, to)) {
    const dose = getDose(model, day);
    if (!isUnconfirmed(dose)) continue;
    updateDose(model, day, { amount: 0, planId: null, note: appendNote(dose.note, reason) });
  }
}

export function removePause(model, from, to) {
  for (const day of listDays(Math.max(from, model.now.day), to)) {
    if (!isManualSkip(getDose(model, day))) continue;
    const plan = model.diary.plans.find(({ start, end }) => start <= day && day <= end);
    if (plan) updateDose(model, day, getPlannedFields(plan, day));
    else removeAmount(model, day);
  }
}
