import { AMOUNT_SCALE } from '../../diary/amounts/amount';
import type { Medicine } from '../../diary/model';
import { getCorrectedMedicine } from '../../diary/tablets/medicineChange';
import { readCorrectionStart } from '../../store/profile';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { useLocalization } from '../../ui/environment';
import { useAppStore, useProfile } from '../state/store';

type Kind = 'unit' | 'switch' | 'correction';

/** Finds out what a change of drug, unit or strength means for the doses. Null when cancelled. */
export function useAskKindOfChange() {
  const { t, f } = useLocalization();
  const messages = t.medicine;
  const store = useAppStore();
  const profile = useProfile();
  const { askChoice, askConfirmation } = useDialogs();

  return async (next: Medicine): Promise<Kind | null> => {
    const sameDrug = next.drug === profile.drug;
    if (sameDrug && next.strength === profile.strength) {
      if (next.strength !== null || next.unit === profile.unit) return 'unit';
      const warning = { title: messages.unitWarningTitle, message: messages.unitWarning };
      return (await askConfirmation(warning, messages.changeUnit, 'main')) ? 'unit' : null;
    }
    if (sameDrug && profile.strength === null && next.strength !== null) {
      return askChoice(
        { title: messages.firstStrengthTitle(f.formatMg(next.strength / AMOUNT_SCALE)) },
        [
          { label: messages.firstStrengthYes, value: 'correction' },
          { label: messages.firstStrengthNo, value: 'switch' },
        ],
      );
    }
    const oldName = f.formatMedicine(profile);
    const kind = await askChoice(
      { title: messages.whyTitle, message: `${oldName} → ${f.formatMedicine(next)}` },
      [
        { label: messages.switched, value: 'switch' },
        { label: messages.mistaken, value: 'correction' },
      ],
    );
    if (kind !== 'correction') return kind;
    const corrected = getCorrectedMedicine(next, profile);
    const firstDay = f.formatDay(await readCorrectionStart(store, corrected), 'date');
    const strengths = corrected.strength === profile.strength ? profile.strengths : [];
    const newName = f.formatMedicine({ ...corrected, strengths });
    const message = messages.correctMessage(oldName, newName, firstDay);
    return (await askConfirmation({ title: messages.correctTitle, message }, messages.correct))
      ? kind
      : null;
  };
}
