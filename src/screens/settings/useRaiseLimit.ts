import { AMOUNT_SCALE, getMedicine } from '../../diary/amounts/amount';
import { createLimitSettings, getLimits } from '../../diary/amounts/limits';
import { showQuantity } from '../../diary/amounts/shownAmount';
import type { Medicine } from '../../diary/model';
import { changeSettings } from '../../store/profile';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { useLocalization } from '../../ui/environment';
import type { RaiseLimit } from '../../ui/inputs/useTypeAmount';
import { useProfile } from '../state/store';
import { useAction } from '../state/useAction';

/** Raises "Highest daily dose" to an amount of `medicine`, after a confirmation. */
export function useRaiseLimit(medicine: Medicine): RaiseLimit {
  const { t, f } = useLocalization();
  const { askConfirmation } = useDialogs();
  const profile = useProfile();
  const runAction = useAction();

  return async (amount) => {
    const quantity = { ...getMedicine(medicine), amount };
    const shown = showQuantity(quantity, medicine);
    const amountText = f.formatAmount(shown);
    const limit = getLimits(medicine, profile).highest / AMOUNT_SCALE;
    const question = {
      title: t.raiseLimit.title(shown.mg ? `${amountText} (${f.formatMg(shown.mg)})` : amountText),
      message: t.raiseLimit.message(f.formatMeasure({ value: limit, unit: medicine.unit })),
    };
    let isRaised = false;
    await runAction(async (store) => {
      if (!(await askConfirmation(question, t.raiseLimit.confirm(amountText), 'tinted'))) return;
      await changeSettings(store, createLimitSettings(quantity, profile));
      isRaised = true;
    });
    return isRaised;
  };
}
