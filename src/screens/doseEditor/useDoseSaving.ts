import type { Dose } from '../../diary/model';
import type { DoseEdit } from '../../diary/plan/doseEdit';
import { deleteDose, reviewDoseEdit, saveDose } from '../../store/plan/doses';
import { useDialogs } from '../../ui/dialogs';
import { useLocalization } from '../../ui/environment';
import { useAskIfTaken } from '../intake/useAskIfTaken';
import { useProfile, useToday } from '../state/store';
import { useAction } from '../state/useAction';

export function useDoseSaving(leave: () => void) {
  const { t, f } = useLocalization();
  const messages = t.doseEditor;
  const profile = useProfile();
  const today = useToday();
  const { confirm } = useDialogs();
  const askIfTaken = useAskIfTaken();
  const run = useAction();
  const describe = (dose: Dose) =>
    [f.datedDose(dose, profile, today), dose.outcome === 'taken' && f.state(dose, today), dose.note]
      .filter(Boolean)
      .join('\n');

  const save = (edit: DoseEdit) =>
    run(async (store) => {
      const { questions, targetDateDose } = await reviewDoseEdit(store, edit);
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
      await saveDose(store, { ...edit, wasTaken });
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
