import type { Medicine } from '../../diary/model';
import type { SupplyLosses } from '../../diary/supply/strengthChange';
import type { Localization } from '../../i18n/localization';
import { previewSupplyLosses } from '../../store/supply/strengths';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { useLocalization } from '../../ui/environment';
import { useAppStore } from '../state/store';

/** Returns one line for each thing that is removed. */
export function describeSupplyLosses(
  { combinations, removesStock }: SupplyLosses,
  { t, f }: Localization,
): string[] {
  const lines = removesStock ? [t.strengths.removedStock] : [];
  if (combinations.length > 0) lines.push(t.strengths.removedCombinations);
  for (const { amount, parts } of combinations) {
    lines.push(t.common.labelled(f.formatStoredMg(amount), f.formatTablets(parts)));
  }
  return lines;
}

/** Asks only if the change to `next` removes strengths, combinations or stock. */
export function useConfirmSupplyLosses() {
  const localization = useLocalization();
  const { strengths: messages, common } = localization.t;
  const store = useAppStore();
  const { askConfirmation } = useDialogs();
  return async (next: Medicine, kind: 'switch' | 'correction'): Promise<boolean> => {
    const losses = await previewSupplyLosses(store, next, kind);
    const lines = describeSupplyLosses(losses, localization);
    if (losses.removesStrengths) lines.unshift(messages.removedStrengths);
    if (lines.length === 0) return true;
    return askConfirmation(
      { title: messages.lossTitle, message: lines.join('\n') },
      common.continue,
    );
  };
}
