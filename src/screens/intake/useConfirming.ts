import { isDoubleTap } from '../../diary/intake/confirming';
import type { StatedTime } from '../../diary/intake/intakeTimes';
import { listMoveTargets } from '../../diary/intake/moveIntake';
import type { Dose } from '../../diary/model';
import { getDoseState } from '../../diary/plan/dose';
import type { Day } from '../../diary/time/day';
import {
  confirmDose,
  editTakenTime,
  saveDoseOutcomes,
  saveIntakeMove,
  undoDose,
} from '../../store/intake/intakes';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { useLocalization } from '../../ui/environment';
import { useRoutes } from '../routes';
import { getClockContext, useAppStore } from '../state/store';
import { useAction } from '../state/useAction';
import { useAskIntakeMove } from './useAskIntakeMove';
import { useAskIntakeTime } from './useAskIntakeTime';
import { useIntakeQuestions } from './useIntakeQuestions';

/** The actions on a dose's intake, the same from Today, an editor or a notification. */
export function useConfirming() {
  const store = useAppStore();
  const { t, f } = useLocalization();
  const messages = t.confirming;
  const { askChoice, askConfirmation } = useDialogs();
  const { askTime, askTimeCorrection } = useAskIntakeTime();
  const askIntakeMove = useAskIntakeMove();
  const saveWithQuestions = useIntakeQuestions();
  const runAction = useAction();
  const { navigate } = useRoutes();
  const formatTitle = (dose: Dose) => messages.doseFor(f.formatDay(dose.date, 'long'));

  async function recordIntake(request: { date: Day; at?: StatedTime; isAmountUnseen?: boolean }) {
    const isSaved = await saveWithQuestions(request, ({ date, at, ...answers }) =>
      confirmDose(store, date, at, answers),
    );
    if (!isSaved) return null;
    store.device.successHaptic();
    return messages.confirmed;
  }

  async function markNotTaken(dose: Dose) {
    await saveDoseOutcomes(store, [dose.date], 'notTaken');
    return t.common.saved;
  }

  async function answerMissed(dose: Dose, isAmountUnseen?: boolean) {
    const answer = await askChoice({ title: formatTitle(dose), message: messages.lateQuestion }, [
      { label: messages.justNow, value: 'now' },
      { label: messages.anotherTime, value: 'earlier' },
      { label: t.states.notTaken, value: 'notTaken' },
    ]);
    if (answer === 'now') return recordIntake({ date: dose.date, isAmountUnseen });
    if (answer === 'notTaken') return markNotTaken(dose);
    const at = answer && (await askTime(dose.date));
    return at && recordIntake({ date: dose.date, at, isAmountUnseen });
  }

  async function undoIntake(dose: Dose) {
    const message = messages.undoMessage(f.formatDay(dose.date, 'long'));
    if (!(await askConfirmation({ title: messages.undoTitle, message }, t.common.undo)))
      return null;
    await undoDose(store, dose.date);
    return messages.undone;
  }

  async function editTime(dose: Dose) {
    const correction = await askTimeCorrection(dose);
    if (correction) await editTakenTime(store, dose.date, correction.at, correction.oldTime);
    return correction && t.common.saved;
  }

  /** Returns those of `doses` that the taken `dose` may belong to, each with a button's label. */
  function listMoves(dose: Dose, doses: Dose[]) {
    const context = getClockContext(store);
    return listMoveTargets(dose, doses, context).map((target) => ({
      target,
      label:
        dose.date === context.now.day
          ? t.intake.wasYesterdays
          : t.intake.moveTo(f.formatDay(target.date, 'long')),
    }));
  }

  async function moveIntake(dose: Dose, target: Dose) {
    const taken = await askIntakeMove(dose, target.date, target);
    if (taken) await saveIntakeMove(store, { from: dose.date, to: target.date, taken });
    return taken && t.common.saved;
  }

  async function showDoseMenu(dose: Dose) {
    const editAmount = () => navigate('TakenAmount', { date: dose.date });
    const choice = await askChoice<() => Promise<string | null> | void>(
      { title: formatTitle(dose), message: f.formatDoseState(dose, store.now().day) },
      [
        { label: t.common.undo, value: () => undoIntake(dose) },
        ...(dose.outcome === 'taken'
          ? [{ label: messages.editTime, value: () => editTime(dose) }]
          : []),
        { label: t.takenAmount.title, value: editAmount },
        ...listMoves(dose, store.state.getState().overview.doses).map(({ label, target }) => ({
          label,
          value: () => moveIntake(dose, target),
        })),
      ],
    );
    return choice?.();
  }

  async function handleTap(dose: Dose, isAmountUnseen?: boolean) {
    const now = store.now();
    const state = getDoseState(dose, now.day);
    if (state === 'planned') return recordIntake({ date: dose.date, isAmountUnseen });
    if (state === 'missed') return answerMissed(dose, isAmountUnseen);
    return isDoubleTap(dose, now.epochMs) ? null : showDoseMenu(dose);
  }

  return {
    tapDose: (dose: Dose, isAmountUnseen?: boolean) =>
      runAction(() => handleTap(dose, isAmountUnseen)),
    undoIntake: (dose: Dose) => runAction(() => undoIntake(dose)),
    editTime: (dose: Dose) => runAction(() => editTime(dose)),
    markNotTaken: (dose: Dose) => runAction(() => markNotTaken(dose)),
    moveIntake: (dose: Dose, target: Dose) => runAction(() => moveIntake(dose, target)),
    listMoves,
  };
}
