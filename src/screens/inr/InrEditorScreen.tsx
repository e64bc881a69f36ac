import { useState } from 'react';

import { parseInr, type ReadingEntry } from '../../diary/inr/reading';
import { getReadingPosition, getTargetRange } from '../../diary/inr/targetRange';
import { READING_SOURCES } from '../../diary/model';
import { getLaterDay, getSupportedSpan } from '../../diary/time/day';
import { getInstantTime } from '../../diary/time/instant';
import { unwrapParsed } from '../../diary/validation';
import { saveReading } from '../../store/inr/readings';
import { Button } from '../../ui/Button';
import { useLocalization } from '../../ui/environment';
import { RangeBadge } from '../../ui/indicators/RangeBadge';
import { Choice } from '../../ui/inputs/chips';
import { DayField, TimeField } from '../../ui/inputs/pickerFields';
import { TextField } from '../../ui/inputs/TextField';
import { Column, Row } from '../../ui/layout';
import { Hint } from '../../ui/Text';
import { Page } from '../forms/Page';
import { useDraft } from '../forms/useDraft';
import { useLeaveGuard } from '../forms/useLeaveGuard';
import type { RouteProps } from '../routes';
import { useAppState, useProfile } from '../state/store';
import { useAction } from '../state/useAction';
import { CallClinicButton } from '../visit/CallButtons';
import { NextCheckFields } from '../visit/NextCheckFields';
import { useAppointmentQuestions } from '../visit/useAppointmentQuestions';
import { CommentField } from './CommentField';
import { SignField } from './SignField';
import { useDeleteReading } from './useDeleteReading';

type Draft = Omit<ReadingEntry, 'id' | 'value' | 'comment'> & {
  valueText: string;
  comment: string;
  isTimeStated: boolean;
};

export function InrEditorScreen({ route, navigation }: RouteProps<'InrEditor'>) {
  const reading = route.params?.reading;
  const { t, f } = useLocalization();
  const messages = t.inrEditor;
  const profile = useProfile();
  const now = useAppState((state) => state.now);
  const check = useAppState(({ overview }) => overview.appointment);
  const runAction = useAction();
  const { askIfEarlyResult, askToReplace } = useAppointmentQuestions();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { draft, updateDraft, hasUnsavedChanges } = useDraft<Draft>({
    valueText: reading ? f.formatInrValue(reading.value) : '',
    sign: reading?.sign ?? null,
    source: reading?.source ?? null,
    date: reading?.date ?? now.day,
    time: reading ? reading.measuredAt && getInstantTime(reading.measuredAt) : now.time,
    comment: reading?.comment ?? '',
    isTimeStated: reading !== undefined,
    nextCheck: null,
  });
  const leaveScreen = useLeaveGuard(hasUnsavedChanges);
  const confirmDeletion = useDeleteReading(leaveScreen);
  const value = parseInr(draft.valueText);
  const position =
    typeof value === 'number' &&
    getReadingPosition({ value, sign: draft.sign, date: draft.date }, profile);

  const submitForm = () =>
    runAction(async (store) => {
      setIsSubmitted(true);
      const entry = { ...draft, id: reading?.id ?? null, value: unwrapParsed(value) };
      const isEarlyResult = !reading && (await askIfEarlyResult(entry.date));
      if (isEarlyResult === null) return null;
      const replacesAppointment =
        isEarlyResult || (await askToReplace(entry.date, entry.nextCheck));
      if (replacesAppointment === null) return null;
      const nextCheck = replacesAppointment ? entry.nextCheck : null;
      const change = await saveReading(store, {
        ...entry,
        nextCheck,
        isEarlyResult,
        replacesAppointment,
      });
      const { awaitedReading } = store.state.getState().overview;
      if (!reading && awaitedReading && awaitedReading.id === change.readings?.[0]?.id) {
        const visit = { reading: awaitedReading, hasNextCheck: entry.nextCheck !== null };
        leaveScreen(() => navigation.replace('Visit', visit));
      } else {
        leaveScreen();
      }
      return messages.saved;
    });

  return (
    <Page title={messages.title} onSave={submitForm}>
      <Column>
        <TextField
          kind="figure"
          autoFocus={!reading}
          label={messages.value}
          value={draft.valueText}
          error={isSubmitted && typeof value === 'string' ? t.validationErrors[value] : null}
          onChange={(valueText) => updateDraft({ valueText })}
        />
        <Row wraps spread style={{ minHeight: 28 }}>
          <Hint>{t.inr.target(f.formatRange(getTargetRange(profile, draft.date)))}</Hint>
          {position && <RangeBadge position={position} />}
        </Row>
      </Column>
      <DayField
        label={messages.date}
        value={draft.date}
        within={{ from: getSupportedSpan(now.day).from, to: getLaterDay(now.day, draft.date) }}
        // The clock's time stands for a result of today only.
        onChange={(date) =>
          updateDraft({ date, ...(!draft.isTimeStated && date !== now.day && { time: null }) })
        }
      />
      <TimeField
        label={messages.time}
        value={draft.time}
        opensAt={now.time}
        onChange={(time) => updateDraft({ time, isTimeStated: true })}
        onClear={() => updateDraft({ time: null })}
      />
      <SignField
        value={draft.sign}
        isNeeded={value === 'inrTooHigh'}
        onChange={(sign) => updateDraft({ sign })}
      />
      <CommentField
        highlighted={position === 'high' || position === 'low'}
        value={draft.comment}
        onChange={(comment) => updateDraft({ comment })}
      />
      {reading && <CallClinicButton inr={reading} />}
      <Choice
        label={t.readingDetails.source}
        options={READING_SOURCES.map((value) => ({
          value,
          label: t.readingDetails.sources[value],
        }))}
        value={draft.source ?? undefined}
        // The field is optional, so a second tap clears it.
        onChange={(source) => updateDraft({ source: source === draft.source ? null : source })}
      />
      {reading ? (
        <Button kind="danger" label={t.common.delete} onPress={() => confirmDeletion(reading)} />
      ) : (
        <NextCheckFields
          after={draft.date}
          value={draft.nextCheck}
          emptyText={check && check.date > draft.date ? f.formatDay(check.date, 'full') : undefined}
          onChange={(nextCheck) => updateDraft({ nextCheck })}
          onClear={() => updateDraft({ nextCheck: null })}
        />
      )}
    </Page>
  );
}
