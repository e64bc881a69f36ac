import { isUsableWith } from '../../diary/amounts/amount';
import { convertAmount } from '../../diary/amounts/shownAmount';
import type { Medicine, Schedule } from '../../diary/model';
import type { Plan } from '../../diary/plan/plan';
import { DAYS_PER_WEEK, getCycleAmount, listCycleQuantities } from '../../diary/plan/schedule';
import { addDays, type Day, daysBetween, getLaterDay } from '../../diary/time/day';
import { findCoveringPeriod, reachesDay } from '../../diary/time/period';
import {
  createEmptyForm,
  listDatedCells,
  listPatternCells,
  type PatternKind,
  type ScheduleFormState,
} from './formState';

function getPatternKind(pattern: Schedule | undefined): PatternKind {
  if (!pattern) return 'dated';
  if (pattern.cycle.length === 1) return 'daily';
  return pattern.cycle.length === DAYS_PER_WEEK ? 'weekly' : 'cycle';
}

/** Returns `segments` in the unit of `medicine`, or unchanged if an amount has no exact value in it. */
function convertSegments(segments: readonly Schedule[], medicine: Medicine): readonly Schedule[] {
  const converted: Schedule[] = [];
  for (const segment of segments) {
    const cycle = listCycleQuantities(segment).map((quantity) => convertAmount(quantity, medicine));
    if (!cycle.every((amount) => amount !== null)) return segments;
    converted.push({ ...segment, unit: medicine.unit, cycle });
  }
  return converted;
}

/**
 * Returns a form that holds `plan` from `today` on. Returns null if the plan is for
 * other tablets than `medicine`, or has neither a repeating pattern nor a date still to come.
 */
export function copyPlanToForm(
  plan: Plan,
  medicine: Medicine,
  today: Day,
): ScheduleFormState | null {
  if (!isUsableWith(plan, medicine) || !(plan.pattern || reachesDay(plan, today))) return null;
  const segments = convertSegments(plan.segments, medicine);
  const pattern = segments.find(({ id }) => id === plan.pattern?.id);
  const patternStart = addDays(plan.startDate, plan.firstDays.length);
  const startDate = getLaterDay(today, plan.startDate);
  const hasBegun = plan.startDate <= today;
  const form: ScheduleFormState = {
    ...createEmptyForm(getPatternKind(pattern), medicine, startDate),
    unit: segments[0]?.unit ?? medicine.unit,
    // An end that is still ahead is kept, so that a short course does not become open-ended.
    endDate: pattern?.endDate && pattern.endDate > today ? pattern.endDate : null,
    firstDayCount: pattern ? Math.max(daysBetween(startDate, patternStart), 0) : 0,
    cycleLength: pattern?.cycle.length ?? 0,
    anchorDate: hasBegun && startDate < patternStart ? startDate : null,
    isCycleAnchored: hasBegun,
    editedPlanId: plan.segments[0].planId,
  };
  for (const { id, day } of listDatedCells(form)) {
    const segment = findCoveringPeriod(segments, day);
    if (segment) form.amounts[id] = getCycleAmount(segment, day);
  }
  if (!pattern) return form;
  for (const { id, day } of listPatternCells(form)) {
    form.amounts[form.kind === 'daily' ? 'daily' : id] = getCycleAmount(pattern, day);
  }
  return form;
}
