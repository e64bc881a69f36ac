import { showQuantity } from '../../diary/amounts/shownAmount';
import type { Dose, Quantity } from '../../diary/model';
import { hasDose } from '../../diary/plan/dose';
import type { DoseEdit } from '../../diary/plan/doseEdit';
import type { Day } from '../../diary/time/day';
import { deleteDose, reviewDoseEdit, saveDose } from '../../store/plan/doses';
import { useDialogs } from '../../ui/dialogs';
import { useLocalization } from '../../ui/environment';
import { useAskIfTaken } from '../intake/useAskIfTaken';
import { useAskIntakeMove } from '../intake/useAskIntakeMove';
import { useAskIntakeTime } from '../intake/useAskIntakeTime';
import { useIntakeQuestions } from '../intake/useIntakeQuestions';
import { useProfile, useToday } from '../state/store';
import { useAction } from '../state/useAction';

export function useDoseSaving(leave: () => void) {
  const { t, f } = useLocalization();
  const messages = t.doseEditor;
  const profile = useProfile();
  const today = useToday();
  const { ask, confirm } = useDialogs();
  const askIntakeMove = useAskIntakeMove();
  const { askIfJustTaken } = useAskIntakeTime();
  const saveWithQuestions = useIntakeQuestions();
  const askIfTaken = useAskIfTaken();
  const run = useAction();
  const describe = (dose: Dose) =>
    [
      f.datedDose(dose, profile, today),
      dose.outcome === 'taken' && f.state(dose, today),
      dose.note && hasDose(dose) ? t.common.labelled(messages.noteStays, dose.note) : dose.note,
    ]
      .filter(Boolean)
      .join('\n');

  /** Returns null if cancelled. */
  async function askAmountMeaning(dose: Dose, entered: Quantity) {
    const amount = f.amount(showQuantity(entered, profile));
    const amountMeaning = await ask({ title: t.intake.planOrIntake, message: describe(dose) }, [
      { label: t.intake.tookAmount(amount), value: 'intake' },
      { label: t.intake.planWas(amount), value: 'plan' },
      { label: t.intake.planAndIntake, value: 'both' },
    ]);
    if (amountMeaning !== 'intake') return amountMeaning && { amountMeaning };
    const isJustTaken = await askIfJustTaken(dose.date, dose, entered);
    return isJustTaken === null ? null : { amountMeaning, isJustTaken };
  }

  const askIfNoteMoves = (from: Day, { date, note }: DoseEdit) =>
    ask({ title: messages.noteDayTitle, message: note ?? '' }, [
      { label: f.day(from, 'long'), value: false },
      { label: f.day(date, 'long'), value: true },
    ]);

  const save = (edit: DoseEdit) =>
    run(async (store) => {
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
        const [from, to] = [f.day(edit.from, 'short'), f.day(edit.date, 'short')];
        const message = `${from} → ${to}\n${t.common.labelled(from, t.states.none)}`;
        if (!(await confirm({ title: messages.moveTitle, message }, t.common.continue)))
          return null;
      }
      if (questions.includes('changeTaken')) {
        const question = { title: messages.changeTakenTitle, message: messages.changeTakenMessage };
        if (!(await confirm(question, messages.change))) return null;
      }
      if (targetDateDose && questions.includes('replaceTargetDose')) {
        const question = { title: messages.occupiedTitle, message: describe(targetDateDose) };
        if (!(await confirm(question, messages.replace))) return null;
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
      leave();
      return messages.saved;
    });

  const remove = (dose: Dose) =>
    run(async (store) => {
      const question = { title: messages.deleteTitle, message: describe(dose) };
      if (!(await confirm(question, t.common.delete))) return null;
      await deleteDose(store, dose.date);
      leave();
      return messages.deleted;
    });

  return { save, remove };
}
