import type { DoseEdit } from '../../diary/doseEdit';
import type { Dose } from '../../diary/model';
import { deleteDose, reviewDoseEdit, saveDose } from '../../store/doses';
import { useDialogs } from '../../ui/dialogs';
import { useWording } from '../../ui/environment';
import { useProfile, useToday } from '../shared/store';
import { useAction } from '../shared/useAction';
import { useAskIfTaken } from '../shared/useAskIfTaken';

export function useDoseSaving(leave: () => void) {
  const { t, f } = useWording();
  const words = t.doseEditor;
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
      const { questions, occupant } = await reviewDoseEdit(store, edit);
      if (questions.includes('changeTaken')) {
        const question = { title: words.changeTakenTitle, message: words.changeTakenMessage };
        if (!(await confirm(question, words.change))) return null;
      }
      if (occupant && questions.includes('replaceOccupant')) {
        const question = { title: words.occupiedTitle, message: describe(occupant) };
        if (!(await confirm(question, words.replace))) return null;
      }
      const wasTaken = questions.includes('wasTaken') && (await askIfTaken([edit.date]));
      if (wasTaken === null) return null;
      await saveDose(store, { ...edit, wasTaken });
      leave();
      return words.saved;
    });

  const remove = (dose: Dose) =>
    run(async (store) => {
      const question = { title: words.deleteTitle, message: describe(dose) };
      if (!(await confirm(question, t.common.delete))) return null;
      await deleteDose(store, dose.date);
      leave();
      return words.deleted;
    });

  return { save, remove };
}
