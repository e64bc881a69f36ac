import { listStepAmounts } from '../../diary/amounts/amountKeys';
import { getLimits } from '../../diary/amounts/limits';
import type { Medicine } from '../../diary/model';
import { Button } from '../../ui/Button';
import { useShowDialog } from '../../ui/dialogs/DialogHost';
import { DialogBody } from '../../ui/dialogs/dialogs';
import { useLocalization } from '../../ui/environment';
import { useTypeAmount } from '../../ui/inputs/useTypeAmount';
import { useRaiseLimit } from '../settings/useRaiseLimit';
import { useProfile } from '../state/store';
import { AmountKeys } from './AmountKeys';

const MAX_KEY_COUNT = 20;

/** With four columns, each row holds the quarters of one tablet. */
const COLUMN_COUNT = 4;

/** Returns a function that asks for any amount, by key or by typing. It resolves to null if cancelled. */
export function useChooseAmount(medicine: Medicine, usedAmounts: readonly number[]) {
  const { t } = useLocalization();
  const showDialog = useShowDialog();
  const limits = getLimits(medicine, useProfile());
  const typeAmount = useTypeAmount(medicine.unit, limits, useRaiseLimit(medicine));
  const title = t.amounts.typeIn[medicine.unit];

  return async () => {
    const choice = await showDialog<number | 'type'>(title, (close) => (
      <DialogBody
        title={title}
        onCancel={() => close(null)}
        buttons={<Button label={t.scheduleEntry.typeAmount} onPress={() => close('type')} />}
      >
        <AmountKeys
          amounts={listStepAmounts(limits, MAX_KEY_COUNT)}
          usedAmounts={usedAmounts}
          unit={medicine.unit}
          maxColumnCount={COLUMN_COUNT}
          onPress={close}
        />
      </DialogBody>
    ));
    return choice === 'type' ? typeAmount() : choice;
  };
}
