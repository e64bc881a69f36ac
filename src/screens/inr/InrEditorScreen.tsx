import { useState } from 'react';

import { parseInr, type ReadingEntry } from '../../diary/inr/reading';
import { getReadingPosition, getTargetRange } from '../../diary/inr/targetRange';
import { READING_SOURCES } from '../../diary/model';
import { getSupportedSpan, later } from '../../diary/time/day';
import { timeOfInstant } from '../../diary/time/instant';
import { unwrapParsed } from '../../diary/validation';
import { saveReading } from '../../store/inr/readings';
import { Button } from '../../ui/Button';
import { Choice } from '../../ui/chips';
import { useLocalization } from '../../ui/environment';
import { Column, Row } from '../../ui/layout';
import { DayField, TimeField } from '../../ui/pickerFields';
import { RangeBadge } from '../../ui/RangeBadge';
import { Hint } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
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
  typed: string;
  comment: string;
  timeStated: boolean;
};

export function InrEditorScreen({ route, navigation }: RouteProps<'InrEditor'>) {
  const reading = route.params?.reading;
  const { t, f } = useLocalization();
  const messages = t.inrEditor;
  const profile = useProfile();
  const now = useAppState((state) => state.now);
  const check = useAppState(({ overview }) => overview.appointment);
  const run = useAction();
  const { askIfEarlyResult, askToReplace } = useAppointmentQuestions();
  const [checked, setChecked] = useState(false);
  const { draft, edit, unsaved } = useDraft<Draft>({
    typed: reading ? f.inrValue(reading.value) : '',
    sign: reading?.sign ?? null,
    source: reading?.source ?? null,
    date: reading?.date ?? now.day,
    time: reading ? reading.measuredAt && timeOfInstant(reading.measuredAt) : now.time,
    comment: reading?.comment ?? '',
    timeStated: reading !== undefined,
    nextCheck: null,
  });
  const leave = useLeaveGuard(unsaved);
  const remove = useDeleteReading(leave);
  const value = parseInr(draft.typed);
  const position =
    typeof value === 'number' &&
    getReadingPosition({ value, sign: draft.sign, date: draft.date }, profile);

  const save = () =>
    run(async (store) => {
      setChecked(true);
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
        leave(() => navigation.replace('Visit', visit));
      } else {
        leave();
      }
      return messages.saved;
    });

  return (
    <Page title={messages.title} onSave={save}>
      <Column>
        <TextField
          kind="figure"
          autoFocus={!reading}
          label={messages.value}
          value={draft.typed}
          error={checked && typeof value === 'string' ? t.validationErrors[value] : null}
          onChange={(typed) => edit({ typed })}
        />
        <Row wraps spread style={{ minHeight: 28 }}>
          <Hint>{t.inr.target(f.range(getTargetRange(profile, draft.date)))}</Hint>
          {position && <RangeBadge position={position} />}
        </Row>
      </Column>
      <DayField
        label={messages.date}
        value={draft.date}
        within={{ from: getSupportedSpan(now.day).from, to: later(now.day, draft.date) }}
        // The clock's time stands for a result of today only.
        onChange={(date) =>
          edit({ date, ...(!draft.timeStated && date !== now.day && { time: null }) })
        }
      />
      <TimeField
        label={messages.time}
        value={draft.time}
        opensAt={now.time}
        onChange={(time) => edit({ time, timeStated: true })}
        onClear={() => edit({ time: null })}
      />
      <SignField
        value={draft.sign}
        isNeeded={value === 'inrTooHigh'}
        onChange={(sign) => edit({ sign })}
      />
      <CommentField
        highlighted={position === 'high' || position === 'low'}
        value={draft.comment}
        onChange={(comment) => edit({ comment })}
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
        onChange={(source) => edit({ source: source === draft.source ? null : source })}
      />
      {reading ? (
        <Button kind="danger" label={t.common.delete} onPress={() => remove(reading)} />
      ) : (
        <NextCheckFields
          after={draft.date}
          value={draft.nextCheck}
          emptyText={check && check.date > draft.date ? f.day(check.date, 'full') : undefined}
          onChange={(nextCheck) => edit({ nextCheck })}
          onClear={() => edit({ nextCheck: null })}
        />
      )}
    </Page>
  );
}
