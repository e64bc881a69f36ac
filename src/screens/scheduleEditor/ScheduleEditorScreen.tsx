import { useState } from 'react';

import { groupPlans } from '../../diary/plan/plan';
import type { ScheduleDraft } from '../../diary/plan/scheduleDraft';
import { needsReview, replacesDoses, type ScheduleAnswers } from '../../diary/plan/scheduleReview';
import { getLaterDay } from '../../diary/time/day';
import { assertValid } from '../../diary/validation';
import { previewSchedule, saveSchedule } from '../../store/plan/schedules';
import type { AppStore } from '../../store/state';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { useLocalization } from '../../ui/environment';
import { useLeaveGuard } from '../forms/useLeaveGuard';
import { useSaveWithPastDays } from '../intake/useSaveWithPastDays';
import type { RouteProps } from '../routes';
import { useAppState, useProfile, useToday } from '../state/store';
import { useAction } from '../state/useAction';
import { useFinishVisit } from '../visit/useFinishVisit';
import { AmountsPage } from './AmountsPage';
import { copyPlanToForm } from './copyPlan';
import { createDraft, createEmptyForm, type ScheduleFormState } from './formState';
import { type EntryMethod, MethodPage } from './MethodPage';
import { type Reviews, ScheduleReviewPage } from './ScheduleReviewPage';

/** Three pages in turn: the entry method, the amounts, and a review if the save needs one. */
export function ScheduleEditorScreen({ route }: RouteProps<'ScheduleEditor'>) {
  const { basedOn, visit } = route.params ?? {};
  const { t, f } = useLocalization();
  const { askConfirmation } = useDialogs();
  const runAction = useAction();
  const saveWithPastDays = useSaveWithPastDays();
  const finishVisit = useFinishVisit();
  const today = useToday();
  const profile = useProfile();
  const schedules = useAppState(({ overview }) => overview.schedules);

  const laterSegments = schedules.filter(
    ({ planId, startDate }) => planId === basedOn?.planId && startDate > basedOn.startDate,
  );
  const [basePlan] = groupPlans(basedOn ? [basedOn, ...laterSegments] : []);
  const copiedForm = basePlan && copyPlanToForm(basePlan, profile, today);

  // A clinic mostly changes a few days of a weekday sheet, so a visit opens on the current one.
  const [openingMethod] = useState<EntryMethod | null>(
    visit && copiedForm?.kind === 'weekly' ? 'copy' : null,
  );
  const [method, setMethod] = useState(openingMethod);
  // Each method has its own form, so going back to choose another loses nothing.
  const [editedForms, setEditedForms] = useState<{ [Key in EntryMethod]?: ScheduleFormState }>({});
  const [reviews, setReviews] = useState<Reviews | null>(null);
  const stepBack = () => (reviews ? setReviews(null) : setMethod(method ? null : openingMethod));
  const isFirstPage = !reviews && method === openingMethod;
  const leaveScreen = useLeaveGuard(
    Object.keys(editedForms).length > 0,
    isFirstPage ? null : stepBack,
  );

  function getInitialForm(chosenMethod: EntryMethod) {
    if (chosenMethod === 'copy') return copiedForm;
    const startDate = getLaterDay(today, basedOn?.startDate ?? today);
    return { ...createEmptyForm(chosenMethod, profile, startDate), editedPlanId: basedOn?.planId };
  }

  async function saveDraft(
    store: AppStore,
    draft: ScheduleDraft,
    answers: Omit<ScheduleAnswers, 'pastTaken'>,
  ) {
    const { addedSchedules, pastDays } = await previewSchedule(store, draft, answers);
    assertValid(addedSchedules.length > 0, 'planNotApplied');
    const isSaved = await saveWithPastDays(pastDays, (pastAnswers) =>
      saveSchedule(store, draft, { ...answers, ...pastAnswers }),
    );
    if (!isSaved) return null;
    leaveScreen(visit && (() => finishVisit(visit)));
    return t.scheduleEditor.saved;
  }

  async function submitDraft(store: AppStore, draft: ScheduleDraft) {
    const review = await previewSchedule(store, draft, { existing: 'replace' });
    if (method === 'copy' && basePlan?.endDate && !review.end) {
      const question = {
        title: t.scheduleEditor.noEndTitle,
        message: t.common.labelled(t.scheduleEditor.before, f.formatPlanPeriod(basePlan)),
      };
      if (!(await askConfirmation(question, t.common.continue, 'tinted'))) return null;
    }
    if (!needsReview(review)) return saveDraft(store, draft, { existing: 'replace' });
    // With `basedOn` or `visit`, the patient has already said that the plan changed.
    const offersKeep = !basedOn && !visit && replacesDoses(review);
    const keep = offersKeep ? await previewSchedule(store, draft, { existing: 'keep' }) : null;
    return setReviews({ replace: review, keep });
  }

  const form = method && (editedForms[method] ?? getInitialForm(method));
  if (!form)
    return <MethodPage planToCopy={copiedForm ? basePlan : undefined} onChoose={setMethod} />;
  if (reviews) {
    return (
      <ScheduleReviewPage
        reviews={reviews}
        onAnswer={(answers) => runAction((store) => saveDraft(store, createDraft(form), answers))}
      />
    );
  }
  return (
    <AmountsPage
      form={form}
      previousPlan={basePlan}
      onNewPlan={isFirstPage ? () => setMethod(null) : undefined}
      onChange={(nextForm) => setEditedForms({ ...editedForms, [method]: nextForm })}
      onSave={() => runAction((store) => submitDraft(store, createDraft(form)))}
    />
  );
}
