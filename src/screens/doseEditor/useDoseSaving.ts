import { showQuantity } from '../../diary/amounts/shownAmount';
import type { Dose, Quantity } from '../../diary/model';
import { hasDose } from '../../diary/plan/dose';
import type { DoseEdit } from '../../diary/plan/doseEdit';
import type { Day } from '../../diary/time/day';
import { deleteDose, reviewDoseEdit, saveDose } from '../../store/plan/doses';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { useLocalization } from '../../ui/environment';
import { useAskIfTaken } from '../intake/useAskIfTaken';
import { useAskIntakeMove } from '../intake/useAskIntakeMove';
import { useAskIntakeTime } from '../intake/useAskIntakeTime';
import { useIntakeQuestions } from '../intake/useIntakeQuestions';
import { useProfile, useToday } from '../state/store';
import { useAction } from '../state/useAction';

export function useDoseSaving(leaveScreen: () => void) {
  const { t, f } = useLocalization();
  const messages = t.doseEditor;
  const profile = useProfile();
  const today = useToday();
  const { askChoice, askConfirmation } = useDialogs();
  const askIntakeMove = useAskIntakeMove();
  const { askIfJustTaken } = useAskIntakeTime();
  const saveWithQuestions = useIntakeQuestions();
  const askIfTaken = useAskIfTaken();
  const runAction = useAction();
  const describeDose = (dose: Dose) =>
    [
      f.formatDatedDose(dose, profile, today),
      dose.outcome === 'taken' && f.formatDoseState(dose, today),
      dose.note && hasDose(dose) ? t.common.labelled(messages.noteStays, dose.note) : dose.note,
    ]
      .filter(Boolean)
      .join('\n');

  /** Returns null if cancelled. */
  async function askAmountMeaning(dose: Dose, entered: Quantity) {
    const amount = f.formatAmount(showQuantity(entered, profile));
    const amountMeaning = await askChoice(
      { title: t.intake.planOrIntake, message: describeDose(dose) },
      [
        { label: t.intake.tookAmount(amount), value: 'intake' },
        { label: t.intake.planWas(amount), value: 'plan' },
        { label: t.intake.planAndIntake, value: 'both' },
      ],
    );
    if (amountMeaning !== 'intake') return amountMeaning && { amountMeaning };
    const isJustTaken = await askIfJustTaken(dose.date, dose, entered);
    return isJustTaken === null ? null : { amountMeaning, isJustTaken };
  }

  const askIfNoteMoves = (from: Day, { date, note }: DoseEdit) =>
    askChoice({ title: messages.noteDayTitle, message: note ?? '' }, [
      { label: f.formatDay(from, 'long'), value: false },
      { label: f.formatDay(date, 'long'), value: true },
    ]);

  const submitForm = (edit: DoseEdit) =>
    runAction(async (store) => {
      const { questions, original, targetDateDose } = await reviewDoseEdit(store, edit);
      let answers: Partial<DoseEdit> | null = {};
      if (original && questions.includes('moveIntake')) {
        const taken = await askIntakeMove(original, edit.date, targetDateDose, edit.planned);
        answers = taken && { planned: taken };
      }
      if (original && edit.planned && questions.includes('planOrIntake')) {
        answers = await askAmountMeaning(original, edit.planned);
      }
      if (!answers) return null;
      if (edit.from && questions.includes('move')) {
        const [from, to] = [f.formatDay(edit.from, 'short'), f.formatDay(edit.date, 'short')];
        const message = `${from} → ${to}\n${t.common.labelled(from, t.states.none)}`;
        if (!(await askConfirmation({ title: messages.moveTitle, message }, t.common.continue)))
          return null;
      }
      if (questions.includes('changeTaken')) {
        const question = { title: messages.changeTakenTitle, message: messages.changeTakenMessage };
        if (!(await askConfirmation(question, messages.change))) return null;
      }
      if (targetDateDose && questions.includes('replaceTargetDose')) {
        const question = { title: messages.occupiedTitle, message: describeDose(targetDateDose) };
        if (!(await askConfirmation(question, messages.replace))) return null;
      }
      const wasTaken = questions.includes('wasTaken') && (await askIfTaken([edit.date]));
      if (wasTaken === null) return null;
      const movesNote =
        !!edit.from && questions.includes('noteDay') && (await askIfNoteMoves(edit.from, edit));
      if (movesNote === null) return null;
      const isSaved = await saveWithQuestions({ date: edit.date }, (request) =>
        saveDose(store, { ...edit, ...answers, wasTaken, movesNote }, request),
      );
      if (!isSaved) return null;
      leaveScreen();
      return messages.saved;
    });

  const confirmDeletion = (dose: Dose) =>
    runAction(async (store) => {
      const question = { title: messages.deleteTitle, message: describeDose(dose) };
      if (!(await askConfirmation(question, t.common.delete))) return null;
      await deleteDose(store, dose.date);
      leaveScreen();
      return messages.deleted;
    });

  return { submitForm, confirmDeletion };
}
