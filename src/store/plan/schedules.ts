import { selectDayRecordsFrom } from '../../db/dayQueries';
import { NO_AWAITED_ANSWER } from '../../diary/inr/clinicAnswer';
import type { ScheduleDraft } from '../../diary/plan/scheduleDraft';
import { reviewSchedule, type ScheduleAnswers } from '../../diary/plan/scheduleReview';
import { reviewStop, type StopRequest } from '../../diary/plan/stopPlan';
import { getEarlierDay } from '../../diary/time/day';
import { reachesDay } from '../../diary/time/period';
import { assertValid, ValidationError } from '../../diary/validation';
import { type IntakeAnswers, writeIntakes } from '../intake/writeIntakes';
import type { ActionContext, AppStore } from '../state';

async function buildScheduleReview(
  context: ActionContext,
  draft: ScheduleDraft,
  answers: ScheduleAnswers,
) {
  const records = await selectDayRecordsFrom(
    context.db,
    getEarlierDay(draft.startDate, context.now.day),
  );
  return reviewSchedule(draft, answers, records, context);
}

export const previewSchedule = (
  store: AppStore,
  draft: ScheduleDraft,
  answers: Omit<ScheduleAnswers, 'pastTaken'>,
) => store.read((context) => buildScheduleReview(context, draft, { ...answers, pastTaken: false }));

/** Resolves to null while `draft` is invalid, which is expected as it is being entered. */
export const previewDraft = (store: AppStore, draft: ScheduleDraft) =>
  previewSchedule(store, draft, { existing: 'replace' }).catch((error: unknown) => {
    if (error instanceof ValidationError) return null;
    throw error;
  });

export const saveSchedule = (
  store: AppStore,
  draft: ScheduleDraft,
  answers: ScheduleAnswers & IntakeAnswers,
) =>
  writeIntakes(store, answers, async (context) => {
    const { addedSchedules, editedDays, change } = await buildScheduleReview(
      context,
      draft,
      answers,
    );
    assertValid(addedSchedules.length > 0, 'planNotApplied');
    const needsAnswer = answers.existing === 'replace' && editedDays.length > 0;
    assertValid(!needsAnswer || answers.keepsEditedDays !== undefined, 'editedDaysUnanswered');
    const isClinicAnswer =
      answers.existing === 'replace' &&
      addedSchedules.some((schedule) => reachesDay(schedule, context.now.day));
    return {
      ...change,
      deviceState: { askIfPlanCurrent: false, ...(isClinicAnswer && NO_AWAITED_ANSWER) },
    };
  });

const buildStopReview = async ({ db, now }: ActionContext, request: StopRequest) =>
  reviewStop(request, await selectDayRecordsFrom(db, request.from), now);

export const previewStop = (store: AppStore, request: Omit<StopRequest, 'removesManualDoses'>) =>
  store.read((context) => buildStopReview(context, { ...request, removesManualDoses: false }));

export const stopPlan = (store: AppStore, request: StopRequest) =>
  store.write(async (context) => {
    const { change } = await buildStopReview(context, request);
    return { ...change, deviceState: { askIfPlanCurrent: false, ...NO_AWAITED_ANSWER } };
  });
