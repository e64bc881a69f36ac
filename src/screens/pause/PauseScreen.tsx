import { useMemo } from 'react';

import { MAX_PAUSE_DAYS } from '../../diary/plan/pause';
import { daysBetween, type Span } from '../../diary/time/day';
import { previewPause, savePause } from '../../store/plan/pause';
import { Button } from '../../ui/Button';
import { CappedList } from '../../ui/CappedList';
import { Suggestions } from '../../ui/chips';
import { useLocalization } from '../../ui/environment';
import { ErrorText } from '../../ui/Field';
import { Column, ListBox, Section } from '../../ui/layout';
import { FactRow } from '../../ui/rows';
import { Hint } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { Page } from '../forms/Page';
import { SpanFields } from '../forms/SpanFields';
import { useDraft } from '../forms/useDraft';
import { useLeaveGuard } from '../forms/useLeaveGuard';
import { ChangeRow } from '../plan/ChangeRow';
import { useProfile, useToday } from '../state/store';
import { useAction } from '../state/useAction';
import { useQuery } from '../state/useQuery';
import { UpcomingPauses } from './UpcomingPauses';

function PausePreview({ span }: { span: Span }) {
  const { t, f } = useLocalization();
  const profile = useProfile();
  const today = useToday();
  const { data: preview, failure } = useQuery(
    previewPause,
    useMemo(() => ({ ...span, id: null }), [span]),
  );
  if (!preview) return failure;
  return (
    <>
      <Section title={t.pause.days}>
        <CappedList
          items={preview.days}
          row={({ day, old }) =>
            old?.source === 'intake' ? (
              <FactRow key={day} label={f.day(day, 'short')} value={f.state(old, today)} />
            ) : (
              <ChangeRow
                key={day}
                label={f.day(day, 'short')}
                old={f.doseAmount(old, profile, today)}
                next={t.states.skip}
              />
            )
          }
        />
      </Section>
      <Section title={t.pause.daysAfter}>
        <ListBox>
          {preview.daysAfter.map(({ day, next: dose }) => (
            <FactRow
              key={day}
              label={f.day(day, 'short')}
              value={f.doseAmount(dose, profile, today)}
            />
          ))}
        </ListBox>
      </Section>
    </>
  );
}

export function PauseScreen() {
  const { t } = useLocalization();
  const messages = t.pause;
  const runAction = useAction();
  const { draft, edit, unsaved } = useDraft<{ span: Span | null; reason: string }>({
    span: null,
    reason: '',
  });
  const leaveScreen = useLeaveGuard(unsaved);
  const { span, reason } = draft;
  const isTooLong = span && daysBetween(span.from, span.to) >= MAX_PAUSE_DAYS;
  const setReason = (text: string) => edit({ reason: text });

  const submitPause = () =>
    runAction(async (store) => {
      if (!span) return null;
      await savePause(store, { ...span, id: null, reason });
      leaveScreen();
      return messages.saved;
    });

  return (
    <Page
      title={messages.title}
      footer={<Button kind="main" label={t.common.save} disabled={!span} onPress={submitPause} />}
    >
      <Hint>{messages.intro}</Hint>
      <UpcomingPauses />
      <SpanFields span={span} onChange={(nextSpan) => edit({ span: nextSpan })} />
      <Column>
        <TextField label={messages.reason} value={reason} onChange={setReason} />
        <Suggestions phrases={messages.suggestions} text={reason} onChange={setReason} />
      </Column>
      {isTooLong && <ErrorText>{t.validationErrors.pauseTooLong}</ErrorText>}
      {span && !isTooLong && <PausePreview span={span} />}
    </Page>
  );
}
