import type { Day } from '../diary/day';
import {
  applySchedule,
  checkDraft,
  comparedThrough,
  type ScheduleAnswers,
  type ScheduleDraft,
} from '../diary/newSchedule';
import { refuseUnless } from '../diary/refusal';
import { planStop } from '../diary/schedule';
import { generateThrough, planFrom } from './planAhead';
import type { AppStore, Turn } from './state';

async function outcomeOf(turn: Turn, draft: ScheduleDraft, answers: ScheduleAnswers) {
  checkDraft(draft, turn);
  const ahead = () => planFrom(turn, draft.startDate);
  await generateThrough(turn, comparedThrough(draft, await ahead(), turn.now.day));
  return applySchedule(draft, answers, await ahead(), turn);
}

export const previewSchedule = (
  store: AppStore,
  draft: ScheduleDraft,
  existing: ScheduleAnswers['existing'],
) => store.read((turn) => outcomeOf(turn, draft, { existing, pastTaken: false }));

export const saveSchedule = (store: AppStore, draft: ScheduleDraft, answers: ScheduleAnswers) =>
  store.write(async (turn) => {
    const { applied, change } = await outcomeOf(turn, draft, answers);
    refuseUnless(applied, 'planNotApplied');
    return { ...change, housekeeping: { askIfPlanCurrent: false } };
  });

async function buildStopPlan(
  turn: Turn,
  scheduleId: string,
  from: Day,
  removesManualDoses: boolean,
) {
  const ahead = await planFrom(turn, from);
  const schedule = ahead.schedules.find(({ id }) => id === scheduleId);
  refuseUnless(schedule, 'noPlan');
  return planStop(schedule, from, removesManualDoses, ahead, turn.now);
}

export const previewStop = (store: AppStore, scheduleId: string, from: Day) =>
  store.read((turn) => buildStopPlan(turn, scheduleId, from, false));

export const stopPlan = (
  store: AppStore,
  scheduleId: string,
  from: Day,
  { removesManualDoses = false } = {},
) =>
  store.write(async (turn) => {
    const { change } = await buildStopPlan(turn, scheduleId, from, removesManualDoses);
    return { ...change, housekeeping: { askIfPlanCurrent: false } };
  });
