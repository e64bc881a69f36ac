import type { Appointment } from '../../diary/model';
import { CHECK_DAY_TIME } from '../../diary/reminders/reminderPlan';
import type { Day } from '../../diary/time/day';
import { readLastLocation, setNextCheck } from '../../store/inr/readings';
import type { AppStore } from '../../store/state';
import { Button } from '../../ui/Button';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { useLocalization } from '../../ui/environment';
import { Suggestions } from '../../ui/inputs/chips';
import { TimeField } from '../../ui/inputs/pickerFields';
import { TextField } from '../../ui/inputs/TextField';
import { Column } from '../../ui/layout';
import { Hint } from '../../ui/Text';
import { Page } from '../forms/Page';
import { useDraft } from '../forms/useDraft';
import { useLeaveGuard } from '../forms/useLeaveGuard';
import type { RouteProps } from '../routes';
import { useAppState, useToday } from '../state/store';
import { useAction } from '../state/useAction';
import { useQuery } from '../state/useQuery';
import { NextCheckFields } from './NextCheckFields';
import { useAppointmentQuestions } from './useAppointmentQuestions';
import { useOfferContinuation } from './useOfferContinuation';

type Draft = Pick<Appointment, 'time'> & { date: Day | null; location: string };

export function NextCheckScreen({ route }: RouteProps<'NextCheck'>) {
  const { after: reading, keepsPlan } = route.params ?? {};
  const { t, f } = useLocalization();
  const today = useToday();
  const appointment = useAppState(({ overview }) => overview.appointment);
  const { data: lastLocation } = useQuery(readLastLocation, undefined);
  const { askConfirmation } = useDialogs();
  const { askToReplace } = useAppointmentQuestions();
  const offerContinuation = useOfferContinuation();
  const runAction = useAction();
  const { draft, updateDraft, hasUnsavedChanges } = useDraft<Draft>({
    date: appointment?.date ?? null,
    time: appointment?.time ?? null,
    location: appointment?.location ?? '',
  });
  const leaveScreen = useLeaveGuard(hasUnsavedChanges);
  const setLocation = (location: string) => updateDraft({ location });

  async function saveAppointment(store: AppStore, pickedDate?: Day) {
    const { date, ...details } = { ...draft, date: pickedDate ?? draft.date };
    const isChanged = hasUnsavedChanges || date !== draft.date;
    const isAccepted = isChanged && (!reading || (await askToReplace(reading.date, date)));
    if (isAccepted === null) return null;
    if (isAccepted) await setNextCheck(store, date, { ...details, sourceReadingId: reading?.id });
    if (keepsPlan) await offerContinuation(store);
    leaveScreen();
    return isAccepted && date ? t.common.labelled(t.check.saved, f.formatDay(date, 'short')) : null;
  }

  /** "In four weeks" is a whole answer, so it ends a visit, unless a time or place needs checking. */
  function pickWeeks(date: Day) {
    if (!reading || draft.time || draft.location) return updateDraft({ date });
    return runAction((store) => saveAppointment(store, date));
  }

  async function removeAppointment(store: AppStore) {
    if (!(await askConfirmation({ title: t.check.removeTitle }, t.check.remove))) return null;
    await setNextCheck(store, null);
    leaveScreen();
    return t.check.removed;
  }

  const footer = (
    <Button
      kind="main"
      label={hasUnsavedChanges ? t.common.save : t.common.done}
      onPress={() => runAction(saveAppointment)}
    />
  );
  return (
    <Page title={t.check.title} footer={footer}>
      <Hint>{t.check.hint}</Hint>
      <NextCheckFields
        after={reading?.date ?? today}
        value={draft.date}
        onChange={(date) => updateDraft({ date })}
        onPickWeeks={pickWeeks}
      />
      {draft.date && (
        <>
          <TimeField
            label={t.appointment.time}
            value={draft.time}
            opensAt={CHECK_DAY_TIME}
            onChange={(time) => updateDraft({ time })}
            onClear={() => updateDraft({ time: null })}
          />
          <Column>
            <TextField
              label={t.appointment.location}
              value={draft.location}
              onChange={setLocation}
            />
            {lastLocation && !draft.location ? (
              <Suggestions phrases={[lastLocation]} text="" onChange={setLocation} />
            ) : null}
          </Column>
        </>
      )}
      {appointment && !reading && (
        <Button kind="danger" label={t.check.remove} onPress={() => runAction(removeAppointment)} />
      )}
    </Page>
  );
}
