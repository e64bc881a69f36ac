import type { Appointment } from '../../diary/model';
import { CHECK_DAY_TIME } from '../../diary/reminders/reminderPlan';
import type { Day } from '../../diary/time/day';
import { readLastLocation, setNextCheck } from '../../store/inr/readings';
import type { AppStore } from '../../store/state';
import { Button } from '../../ui/Button';
import { Suggestions } from '../../ui/chips';
import { useDialogs } from '../../ui/dialogs';
import { useLocalization } from '../../ui/environment';
import { Column } from '../../ui/layout';
import { TimeField } from '../../ui/pickerFields';
import { Hint } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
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
  const { confirm } = useDialogs();
  const { askToReplace } = useAppointmentQuestions();
  const offerContinuation = useOfferContinuation();
  const runAction = useAction();
  const { draft, edit, unsaved } = useDraft<Draft>({
    date: appointment?.date ?? null,
    time: appointment?.time ?? null,
    location: appointment?.location ?? '',
  });
  const leaveScreen = useLeaveGuard(unsaved);
  const setLocation = (location: string) => edit({ location });

  async function saveAppointment(store: AppStore, pickedDate?: Day) {
    const { date, ...details } = { ...draft, date: pickedDate ?? draft.date };
    const isChanged = unsaved || date !== draft.date;
    const isAccepted = isChanged && (!reading || (await askToReplace(reading.date, date)));
    if (isAccepted === null) return null;
    if (isAccepted) await setNextCheck(store, date, { ...details, sourceReadingId: reading?.id });
    if (keepsPlan) await offerContinuation(store);
    leaveScreen();
    return isAccepted && date ? t.common.labelled(t.check.saved, f.day(date, 'short')) : null;
  }

  /** "In four weeks" is a whole answer, so it ends a visit, unless a time or place needs checking. */
  function pickWeeks(date: Day) {
    if (!reading || draft.time || draft.location) return edit({ date });
    return runAction((store) => saveAppointment(store, date));
  }

  async function removeAppointment(store: AppStore) {
    if (!(await confirm({ title: t.check.removeTitle }, t.check.remove))) return null;
    await setNextCheck(store, null);
    leaveScreen();
    return t.check.removed;
  }

  const footer = (
    <Button
      kind="main"
      label={unsaved ? t.common.save : t.common.done}
      onPress={() => runAction(saveAppointment)}
    />
  );
  return (
    <Page title={t.check.title} footer={footer}>
      <Hint>{t.check.hint}</Hint>
      <NextCheckFields
        after={reading?.date ?? today}
        value={draft.date}
        onChange={(date) => edit({ date })}
        onPickWeeks={pickWeeks}
      />
      {draft.date && (
        <>
          <TimeField
            label={t.appointment.time}
            value={draft.time}
            opensAt={CHECK_DAY_TIME}
            onChange={(time) => edit({ time })}
            onClear={() => edit({ time: null })}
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
