import { isDoubleTap, mayMeanYesterday } from '../../diary/intake/confirming';
import type { Dose } from '../../diary/model';
import { getDoseState } from '../../diary/plan/dose';
import { addDays, type Day, later } from '../../diary/time/day';
import { dayOfInstant, timeOfInstant, type WallTime } from '../../diary/time/instant';
import { confirmDose, editTakenTime, saveDoseOutcomes, undoDose } from '../../store/intake/intakes';
import { useDialogs } from '../../ui/dialogs';
import { useLocalization } from '../../ui/environment';
import { usePicker } from '../../ui/usePicker';
import { useRoutes } from '../routes';
import { useAppStore, useProfile } from '../state/store';
import { useAction } from '../state/useAction';
import { useDoubleDoseGuard } from './useDoubleDoseGuard';

/** The questions around confirming a dose, the same from Today, an editor or a notification. */
export function useConfirming() {
  const store = useAppStore();
  const { reminderTime } = useProfile();
  const { t, f } = useLocalization();
  const messages = t.confirming;
  const { ask, confirm } = useDialogs();
  const { pickDay, pickTime } = usePicker();
  const run = useAction();
  const { navigate } = useRoutes();
  const confirmIfRecentDose = useDoubleDoseGuard();
  const titleOf = (dose: Dose) => messages.doseFor(f.day(dose.date, 'long'));

  async function record(day: Day, at?: WallTime) {
    if (!(await confirmIfRecentDose(day, at))) return null;
    await confirmDose(store, day, at);
    store.device.successHaptic();
    return messages.confirmed;
  }

  async function askWhen({ date, takenAt }: Dose): Promise<WallTime | null> {
    const days = { from: date, to: later(date, store.now().day) };
    const recordedDay = takenAt ? dayOfInstant(takenAt) : date;
    const day = days.from === days.to ? date : await pickDay(messages.dayTaken, recordedDay, days);
    if (!day) return null;
    const time = await pickTime(
      messages.timeTaken,
      takenAt ? timeOfInstant(takenAt) : reminderTime,
    );
    return time && { day, time };
  }

  async function markNotTaken(dose: Dose) {
    await saveDoseOutcomes(store, [dose.date], 'notTaken');
    return t.common.saved;
  }

  async function answerMissed(dose: Dose) {
    const answer = await ask({ title: titleOf(dose), message: messages.lateQuestion }, [
      { label: messages.justNow, value: 'now' },
      { label: messages.anotherTime, value: 'earlier' },
      { label: t.states.notTaken, value: 'notTaken' },
    ]);
    if (answer === 'now') return record(dose.date);
    if (answer === 'notTaken') return markNotTaken(dose);
    const at = answer && (await askWhen(dose));
    return at && record(dose.date, at);
  }

  async function answerPlanned({ date }: Dose) {
    const eve = addDays(date, -1);
    const yesterdays = store.state.getState().overview.doses.find((dose) => dose.date === eve);
    if (!mayMeanYesterday(yesterdays, store.now())) return record(date);
    const day = await ask({ title: messages.whichDayTitle, message: messages.whichDayMessage }, [
      { label: `${t.today.yesterday}, ${f.day(eve, 'long')}`, value: eve },
      { label: `${t.tabs.Today}, ${f.day(date, 'long')}`, value: date },
    ]);
    return day && record(day);
  }

  async function undo(dose: Dose) {
    const message = messages.undoMessage(f.day(dose.date, 'long'));
    if (!(await confirm({ title: messages.undoTitle, message }, t.common.undo))) return null;
    await undoDose(store, dose.date);
    return messages.undone;
  }

  async function editTime(dose: Dose) {
    const at = await askWhen(dose);
    if (at) await editTakenTime(store, dose.date, at);
    return at && t.common.saved;
  }

  async function showDoseMenu(dose: Dose) {
    const choice = await ask({ title: titleOf(dose), message: f.state(dose, store.now().day) }, [
      { label: t.common.undo, value: 'undo' },
      ...(dose.outcome === 'taken'
        ? [{ label: messages.editTime, value: 'editTime' } as const]
        : []),
      { label: t.takenAmount.title, value: 'editAmount' },
    ]);
    if (choice === 'undo') return undo(dose);
    if (choice === 'editTime') return editTime(dose);
    if (choice === 'editAmount') navigate('TakenAmount', { date: dose.date });
    return null;
  }

  async function tap(dose: Dose) {
    const now = store.now();
    const state = getDoseState(dose, now.day);
    if (state === 'planned') return answerPlanned(dose);
    if (state === 'missed') return answerMissed(dose);
    return isDoubleTap(dose, now.epochMs) ? null : showDoseMenu(dose);
  }

  const action = (work: (dose: Dose) => Promise<string | null | undefined>) => (dose: Dose) =>
    run(() => work(dose));
  return {
    tap: action(tap),
    undo: action(undo),
    editTime: action(editTime),
    markNotTaken: action(markNotTaken),
  };
}
