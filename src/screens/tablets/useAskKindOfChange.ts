import { AMOUNT_SCALE } from '../../diary/amounts/amount';
import type { Medicine } from '../../diary/model';
import { useDialogs } from '../../ui/dialogs';
import { useLocalization } from '../../ui/environment';
import { useProfile } from '../state/store';

type Kind = 'unit' | 'switch' | 'correction';

/** Finds out what a change of drug, unit or strength means for the doses. Null when cancelled. */
export function useAskKindOfChange() {
  const { t, f } = useLocalization();
  const words = t.medicine;
  const profile = useProfile();
  const { ask, confirm } = useDialogs();

  return async (next: Medicine): Promise<Kind | null> => {
    const sameDrug = next.drug === profile.drug;
    if (sameDrug && next.strength === profile.strength) {
      if (next.strength !== null || next.unit === profile.unit) return 'unit';
      const warning = { title: words.unitWarningTitle, message: words.unitWarning };
      return (await confirm(warning, words.changeUnit, 'main')) ? 'unit' : null;
    }
    if (sameDrug && profile.strength === null && next.strength !== null) {
      return ask({ title: words.firstStrengthTitle(f.mg(next.strength / AMOUNT_SCALE)) }, [
        { label: words.firstStrengthYes, value: 'correction' },
        { label: words.firstStrengthNo, value: 'switch' },
      ]);
    }
    const [was, is] = [f.medicine(profile), f.medicine(next)];
    const kind = await ask({ title: words.whyTitle, message: `${was} → ${is}` }, [
      { label: words.switched, value: 'switch' },
      { label: words.mistaken, value: 'correction' },
    ]);
    if (kind !== 'correction') return kind;
    const question = { title: words.correctTitle, message: words.correctMessage(was, is) };
    return (await confirm(question, words.correct)) ? kind : null;
  };
}
