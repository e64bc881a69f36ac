import { useState } from 'react';

import type { ScheduleAnswers, ScheduleOutcome } from '../../diary/newSchedule';
import { refuseUnless } from '../../diary/refusal';
import { draftOf, newSheet } from '../../diary/sheet';
import { previewSchedule, saveSchedule } from '../../store/schedules';
import type { AppStore } from '../../store/state';
import { useWording } from '../../ui/environment';
import type { RouteProps } from '../routes';
import { Page } from '../shared/Page';
import { useProfile, useToday } from '../shared/store';
import { useAction } from '../shared/useAction';
import { useAskIfTaken } from '../shared/useAskIfTaken';
import { useDraft } from '../shared/useDraft';
import { useLeaveGuard } from '../shared/useLeaveGuard';
import { CycleFields } from './CycleFields';
import { PeriodFields } from './PeriodFields';
import { Preview } from './Preview';
import { ScheduleReview } from './ScheduleReview';

export function ScheduleEditorScreen({ route }: RouteProps<'ScheduleEditor'>) {
  const { basedOn } = route.params ?? {};
  const { t } = useWording();
  const run = useAction();
  const askIfTaken = useAskIfTaken();
  const { draft: sheet, edit, unsaved } = useDraft(newSheet(useProfile(), useToday(), basedOn));
  const [review, setReview] = useState<ScheduleOutcome | null>(null);
  const leave = useLeaveGuard(unsaved, review && (() => setReview(null)));
  const draft = draftOf(sheet);

  async function apply(store: AppStore, existing: ScheduleAnswers['existing']) {
    const { applied, pastDays } = await previewSchedule(store, draft, existing);
    refuseUnless(applied, 'planNotApplied');
    const pastTaken = await askIfTaken(pastDays);
    if (pastTaken === null) return null;
    await saveSchedule(store, draft, { existing, pastTaken });
    leave();
    return t.scheduleEditor.saved;
  }

  async function save(store: AppStore) {
    const outcome = await previewSchedule(store, draft, 'replace');
    const { differences, keptSkips, endedPlans } = outcome;
    const meetsNothing = [differences, keptSkips, endedPlans].every(({ length }) => length === 0);
    return meetsNothing ? apply(store, 'replace') : setReview(outcome);
  }

  if (review) {
    const answer = (existing: ScheduleAnswers['existing']) =>
      run((store) => apply(store, existing));
    return <ScheduleReview draft={draft} outcome={review} onAnswer={answer} />;
  }
  return (
    <Page title={t.scheduleEditor.title} onSave={() => run(save)}>
      <PeriodFields sheet={sheet} onChange={edit} />
      <CycleFields sheet={sheet} onChange={edit} />
      <Preview draft={draft} />
    </Page>
  );
}
