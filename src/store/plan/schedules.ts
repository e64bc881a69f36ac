import { planStop } from '../../diary/plan/schedule';
import {
  applySchedule,
  checkDraft,
  comparedThrough,
  type ScheduleAnswers,
  type ScheduleDraft,
} from '../../diary/plan/scheduleDraft';
import type { Day } from '../../diary/time/day';
import { assertValid } from '../../diary/validation';
import { generateThrough, planFrom } from '../planAhead';
import type { ActionContext, AppStore } from '../state';

async function outcomeOf(context: ActionContext, draft: ScheduleDraft, answers: ScheduleAnswers) {
  checkDraft(draft, context);
  const ahead = () => planFrom(context, draft.startDate);
  await generateThrough(context, comparedThrough(draft, await ahead(), context.now.day));
  return applySchedule(draft, answers, await ahead(), context);
}

export const previewSchedule = (
  store: AppStore,
  draft: ScheduleDraft,
  existing: ScheduleAnswers['existing'],
) => store.read((context) => outcomeOf(context, draft, { existing, pastTaken: false }));

export const saveSchedule = (store: AppStore, draft: ScheduleDraft, answers: ScheduleAnswers) =>
  store.write(async (context) => {
    const { applied, change } = await outcomeOf(context, draft, answers);
    assertValid(applied, 'planNotApplied');
    return { ...change, deviceState: { askIfPlanCurrent: false } };
  });

async function buildStopPlan(
  context: ActionContext,
  scheduleId: string,
  from: Day,
  removesManualDoses: boolean,
) {
  const ahead = await planFrom(context, from);
  const schedule = ahead.schedules.find(({ id }) => id === scheduleId);
  assertValid(schedule, 'noPlan');
  return planStop(schedule, from, removesManualDoses, ahead, context.now);
}

export const previewStop = (store: AppStore, scheduleId: string, from: Day) =>
  store.read((context) => buildStopPlan(context, scheduleId, from, false));

export const stopPlan = (
  store: AppStore,
  scheduleId: string,
  from: Day,
  { removesManualDoses = false } = {},
) =>
  store.write(async (context) => {
    const { change } = await buildStopPlan(context, scheduleId, from, removesManualDoses);
    return { ...change, deviceState: { askIfPlanCurrent: false } };
  });
