import { useState } from 'react';

import type { ScheduleAnswers, ScheduleReview } from '../../diary/plan/scheduleReview';
import { addDays, type Day } from '../../diary/time/day';
import { assertValid } from '../../diary/validation';
import { previewSchedule, saveSchedule } from '../../store/plan/schedules';
import type { AppStore } from '../../store/state';
import { Button } from '../../ui/Button';
import { useDialogs } from '../../ui/dialogs';
import { useLocalization } from '../../ui/environment';
import { ListBox } from '../../ui/layout';
import { SwitchRow } from '../../ui/rows';
import { Page } from '../forms/Page';
import { useDraft } from '../forms/useDraft';
import { useLeaveGuard } from '../forms/useLeaveGuard';
import { useAskIfTaken } from '../intake/useAskIfTaken';
import { PlanExceptions } from '../plan/PlanExceptions';
import type { RouteProps } from '../routes';
import { useAppState, useProfile, useToday } from '../state/store';
import { useAction } from '../state/useAction';
import { useFinishVisit } from '../visit/useFinishVisit';
import { CycleFields } from './CycleFields';
import { draftOf, moveStartDate, newSheet } from './formState';
import { PeriodFields } from './PeriodFields';
import { Preview } from './Preview';
import { ScheduleReviewPage } from './ScheduleReviewPage';
import { WeeklyTotalLine } from './WeeklyTotalLine';

export function ScheduleEditorScreen({ route }: RouteProps<'ScheduleEditor'>) {
  const { basedOn, visit } = route.params ?? {};
  const { t, f } = useLocalization();
  const { confirm } = useDialogs();
  const runAction = useAction();
  const askIfTaken = useAskIfTaken();
  const finishVisit = useFinishVisit();
  const today = useToday();
  const isTodayAnswered = useAppState(({ overview }) =>
    overview.doses.some(({ date, outcome }) => date === today && outcome !== 'unconfirmed'),
  );
  const {
    draft: sheet,
    edit,
    unsaved,
  } = useDraft({ ...newSheet(useProfile(), today, basedOn), skippedDay: null as Day | null });
  const [review, setReview] = useState<ScheduleReview | null>(null);
  const leaveScreen = useLeaveGuard(unsaved, review && (() => setReview(null)));
  const canSkipToday = sheet.startDate === today && !isTodayAnswered && !!(basedOn ?? visit);
  const skipsFirstDay = sheet.skippedDay === sheet.startDate;
  const draft = { ...draftOf(sheet), editedPlanId: basedOn?.planId };
  if (skipsFirstDay) {
    draft.firstAmounts = [0];
    draft.cycle = draftOf(moveStartDate(sheet, addDays(sheet.startDate, 1))).cycle;
  }

  async function applyDraft(store: AppStore, answers: Omit<ScheduleAnswers, 'pastTaken'>) {
    const { addedSchedules, pastDays } = await previewSchedule(store, draft, answers);
    assertValid(addedSchedules.length > 0, 'planNotApplied');
    const pastTaken = await askIfTaken(pastDays);
    if (pastTaken === null) return null;
    await saveSchedule(store, draft, { ...answers, pastTaken });
    leaveScreen(visit && (() => finishVisit(visit)));
    return t.scheduleEditor.saved;
  }

  async function submitDraft(store: AppStore) {
    const outcome = await previewSchedule(store, draft, { existing: 'replace' });
    if (basedOn?.endDate && draft.endDate === null) {
      const question = {
        title: t.scheduleEditor.noEndTitle,
        message: t.common.labelled(t.scheduleEditor.before, f.planPeriod(basedOn)),
      };
      if (!(await confirm(question, t.common.continue, 'outlined'))) return null;
    }
    const { replacedSchedules, keptPauses, keptSkips, editedDays } = outcome;
    const needsReview = [replacedSchedules, keptPauses, keptSkips, editedDays].some(
      ({ length }) => length > 0,
    );
    return needsReview ? setReview(outcome) : applyDraft(store, { existing: 'replace' });
  }

  if (review) {
    return (
      <ScheduleReviewPage
        review={review}
        onAnswer={(answers) => runAction((store) => applyDraft(store, answers))}
      />
    );
  }
  const footer = (
    <>
      <WeeklyTotalLine draft={draft} previousPlan={basedOn} />
      <Button kind="main" label={t.common.save} onPress={() => runAction(submitDraft)} />
    </>
  );
  return (
    <Page title={t.scheduleEditor.title} footer={footer}>
      <PeriodFields continuesPlan={!!basedOn} sheet={sheet} onChange={edit} />
      {(canSkipToday || skipsFirstDay) && (
        <ListBox>
          <SwitchRow
            label={t.visit.skipToday}
            value={skipsFirstDay}
            onChange={(isSkipped) => edit({ skippedDay: isSkipped ? sheet.startDate : null })}
          />
        </ListBox>
      )}
      <CycleFields sheet={sheet} onChange={edit} />
      <PlanExceptions />
      <Preview draft={draft} />
    </Page>
  );
}
