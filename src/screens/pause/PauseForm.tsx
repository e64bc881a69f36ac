import { useMemo, useState } from 'react';

import { isPauseTooLong, type PauseEdit, type PauseEntry } from '../../diary/plan/pause';
import { addDays, getEarlierDay, getLaterDay, type Span } from '../../diary/time/day';
import { previewPause, savePause } from '../../store/plan/pause';
import type { AppStore } from '../../store/state';
import { Button } from '../../ui/Button';
import { useLocalization } from '../../ui/environment';
import { Suggestions } from '../../ui/inputs/chips';
import { ErrorText } from '../../ui/inputs/Field';
import { TextField } from '../../ui/inputs/TextField';
import { usePicker } from '../../ui/inputs/usePicker';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Hint } from '../../ui/Text';
import { Page } from '../forms/Page';
import { SpanFields } from '../forms/SpanFields';
import { useDraft } from '../forms/useDraft';
import { useLeaveGuard } from '../forms/useLeaveGuard';
import { useSaveWithPastDays } from '../intake/useSaveWithPastDays';
import { useRoutes } from '../routes';
import { useToday } from '../state/store';
import { useAction } from '../state/useAction';
import { useQuery } from '../state/useQuery';
import { PauseRemovalPage } from './PauseRemovalPage';
import { PauseReviewSections } from './PauseReviewSections';

type Draft = { span: Span | null; reason: string };

/** A confirmation that takes the place of the form. */
type Step = { name: 'removal' } | { name: 'earlyEnd'; span: Span } | null;

const readPreview = async (store: AppStore, edit: Omit<PauseEdit, 'reason'> | null) =>
  edit && previewPause(store, edit);

/** Without `original`, it adds a pause. */
export function PauseForm({ original }: { original?: PauseEntry }) {
  const { t, f } = useLocalization();
  const messages = t.pause;
  const navigation = useRoutes();
  const today = useToday();
  const runAction = useAction();
  const saveWithPastDays = useSaveWithPastDays();
  const { pickDay } = usePicker();
  const { draft, updateDraft, hasUnsavedChanges } = useDraft<Draft>({
    span: original ? { from: original.from, to: original.to } : null,
    reason: original?.reason ?? '',
  });
  const [step, setStep] = useState<Step>(null);
  const [isSaved, setIsSaved] = useState(false);
  const leaveScreen = useLeaveGuard(hasUnsavedChanges, step && (() => setStep(null)));

  const id = original?.id ?? null;
  const span = step?.name === 'earlyEnd' ? step.span : draft.span;
  const isTooLong = span !== null && isPauseTooLong(span);
  // While the screen closes, a new pause would overlap its saved self, and a removed one is gone.
  const isPreviewed = !isTooLong && !isSaved && step?.name !== 'removal';
  const request = useMemo(
    () => (span && isPreviewed ? { ...span, id } : null),
    [span, isPreviewed, id],
  );
  const { data: preview, failure } = useQuery(readPreview, request);
  const overlappingPause =
    preview && 'overlappingPause' in preview ? preview.overlappingPause : null;
  const review = preview && 'changedDays' in preview ? preview : null;
  const reviewSections = review && <PauseReviewSections review={review} />;

  const submitPause = () =>
    runAction(async (store) => {
      if (!request || !review) return null;
      const pastDays = review.pastDoses.map(({ date }) => date);
      const hasSaved = await saveWithPastDays(pastDays, (answers) =>
        savePause(store, { ...request, reason: draft.reason }, answers),
      );
      if (!hasSaved) return null;
      setIsSaved(true);
      leaveScreen();
      return messages.saved;
    });

  async function pickEarlyEnd({ from, to }: Span) {
    const validDays = { from: addDays(from, 1), to };
    const restartDay = await pickDay(
      messages.restartDay,
      getEarlierDay(getLaterDay(today, validDays.from), to),
      validDays,
    );
    if (restartDay) setStep({ name: 'earlyEnd', span: { from, to: addDays(restartDay, -1) } });
  }

  function openOtherPause(entry: PauseEntry) {
    const replaceScreen = () => navigation.replace('PauseEditor', { entry });
    // The dates cannot be saved anyway, but a typed reason is discarded only after a question.
    if (draft.reason === (original?.reason ?? '')) leaveScreen(replaceScreen);
    else replaceScreen();
  }

  const setReason = (reason: string) => updateDraft({ reason });
  const saveButton = (
    <Button kind="main" label={t.common.save} disabled={!reviewSections} onPress={submitPause} />
  );

  if (original && step?.name === 'removal')
    return <PauseRemovalPage entry={original} onRemoved={leaveScreen} />;
  if (step) {
    return (
      <Page key={step.name} title={messages.endEarly} footer={saveButton}>
        {reviewSections ?? failure}
      </Page>
    );
  }
  return (
    <Page title={messages.title} footer={saveButton}>
      {!original && <Hint>{messages.intro}</Hint>}
      <SpanFields span={draft.span} onChange={(nextSpan) => updateDraft({ span: nextSpan })} />
      {isTooLong && <ErrorText>{t.validationErrors.pauseTooLong}</ErrorText>}
      {overlappingPause && (
        <Notice attention message={t.validationErrors.pauseOverlaps}>
          <Button
            label={t.common.labelled(messages.open, f.formatSpan(overlappingPause))}
            onPress={() => openOtherPause(overlappingPause)}
          />
        </Notice>
      )}
      <Column>
        <TextField label={messages.reason} value={draft.reason} onChange={setReason} />
        <Suggestions phrases={messages.suggestions} text={draft.reason} onChange={setReason} />
      </Column>
      {original && !hasUnsavedChanges && (
        <Column>
          {original.from < original.to && (
            <Button label={messages.endEarly} onPress={() => pickEarlyEnd(original)} />
          )}
          <Button
            kind="danger"
            label={messages.remove}
            onPress={() => setStep({ name: 'removal' })}
          />
        </Column>
      )}
      {reviewSections ?? failure}
    </Page>
  );
}
