import { AMOUNT_SCALE } from '../../diary/amounts/amount';
import type { TargetRange } from '../../diary/model';
import { isUnusualRange, isUnusualStrength } from '../../diary/unusualValues';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { useLocalization } from '../../ui/environment';

/** Each function asks only about a likely typing slip, and returns true if the value may be saved. */
export function useConfirmUnusualValues() {
  const { t, f } = useLocalization();
  const { askConfirmation } = useDialogs();
  const confirmValue = (message: string) =>
    askConfirmation(
      { title: t.intake.unusualTitle, message, cancelLabel: t.common.keepEditing },
      t.intake.unusualIsRight,
      'tinted',
    );
  return {
    confirmStrength: async (drug: string, strength: number | null) =>
      strength === null ||
      !isUnusualStrength(drug, strength) ||
      confirmValue(t.intake.unusualStrength(f.formatMg(strength / AMOUNT_SCALE))),
    confirmRange: async (range: TargetRange) =>
      !isUnusualRange(range) || confirmValue(t.intake.unusualRange(f.formatRange(range))),
  };
}
