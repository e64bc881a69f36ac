import { isDoubleTap, mayMeanYesterday, takenRecently } from '../../diary/confirming';
import { addDays, type Day, later } from '../../diary/day';
import { doseState } from '../../diary/dose';
import type { Dose } from '../../diary/model';
import { dayOfInstant, timeOfInstant, type WallTime } from '../../diary/time';
import { confirmDose, editTakenTime, settleDoses, undoDose } from '../../store/doses';
import { useDialogs } from '../../ui/dialogs';
import { useWording } from '../../ui/environment';
import { usePicker } from '../../ui/usePicker';
import { useAppStore, useProfile } from './store';
import { useAction } from './useAction';

/** The questions around confirming a dose, the same from Today, an editor or a notification. */
export function useConfirming() {
  const store = useAppStore();
  const { reminderTime } = useProfile();
  const { t, f } = useWording();
  const words = t.confirming;
  const { ask, confirm } = useDialogs();
  const { pickDay, pickTime } = usePicker();
  const run = useAction();
  const titleOf = (dose: Dose) => words.doseFor(f.day(dose.date, 'long'));

  async function record(day: Day, at?: WallTime) {
    const { lastTaken } = store.state.getState().overview;
    if (lastTaken?.takenAt && takenRecently(lastTaken, store.now().epochMs)) {
      // A second tap that came before the screen showed the first.
      if (lastTaken.date === day) return null;
      const title = words.recordedAt(f.time(timeOfInstant(lastTaken.takenAt)));
      const message = words.recentMessage(f.day(day, 'long'));
      if (!(await confirm({ title, message }, words.recordAnyway, 'outlined'))) return null;
    }
    await confirmDose(store, day, at);
    store.device.successHaptic();
    return words.confirmed;
  }

  async function askWhen({ date, takenAt }: Dose): Promise<WallTime | null> {
    const days = { from: date, to: later(date, store.now().day) };
    const recordedDay = takenAt ? dayOfInstant(takenAt) : date;
    const day = days.from === days.to ? date : await pickDay(words.dayTaken, recordedDay, days);
    if (!day) return null;
    const time = await pickTime(words.timeTaken, takenAt ? timeOfInstant(takenAt) : reminderTime);
    return time && { day, time };
  }

  async function markNotTaken(dose: Dose) {
    await settleDoses(store, [dose.date], 'notTaken');
    return t.common.saved;
  }

  async function answerMissed(dose: Dose) {
    const answer = await ask({ title: titleOf(dose), message: words.lateQuestion }, [
      { label: words.justNow, value: 'now' },
      { label: words.anotherTime, value: 'earlier' },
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
    const day = await ask({ title: words.whichDayTitle, message: words.whichDayMessage }, [
      { label: `${t.today.yesterday}, ${f.day(eve, 'long')}`, value: eve },
      { label: `${t.tabs.Today}, ${f.day(date, 'long')}`, value: date },
    ]);
    return day && record(day);
  }

  async function undo(dose: Dose) {
    const message = words.undoMessage(f.day(dose.date, 'long'));
    if (!(await confirm({ title: words.undoTitle, message }, t.common.undo))) return null;
    await undoDose(store, dose.date);
    return words.undone;
  }

  async function editTime(dose: Dose) {
    const at = await askWhen(dose);
    if (at) await editTakenTime(store, dose.date, at);
    return at && t.common.saved;
  }

  async function reconsider(dose: Dose) {
    const next = await ask({ title: titleOf(dose), message: f.state(dose, store.now().day) }, [
      { label: t.common.undo, value: undo },
      ...(dose.outcome === 'taken' ? [{ label: words.editTime, value: editTime }] : []),
    ]);
    return next?.(dose);
  }

  async function tap(dose: Dose) {
    const now = store.now();
    const state = doseState(dose, now.day);
    if (state === 'planned') return answerPlanned(dose);
    if (state === 'missed') return answerMissed(dose);
    return isDoubleTap(dose, now.epochMs) ? null : reconsider(dose);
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
