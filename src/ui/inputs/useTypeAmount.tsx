import { useState } from 'react';

import { AMOUNT_SCALE, parseAmount } from '../../diary/amounts/amount';
import { type Limits, MAX_AMOUNTS } from '../../diary/amounts/limits';
import type { Unit } from '../../diary/model';
import { Button } from '../Button';
import { useShowDialog } from '../dialogs/DialogHost';
import { DialogBody } from '../dialogs/dialogs';
import { useLocalization } from '../environment';
import { TextField } from './TextField';

/** Resolves to true if the limit was raised to `amount`. */
export type RaiseLimit = (amount: number) => Promise<boolean>;

type Props = { unit: Unit; maxAmount: number; close: (amount: number | null) => void };

function TypedAmountDialog({ unit, maxAmount, close }: Props) {
  const { t, f } = useLocalization();
  const [text, setText] = useState('');
  const [error, setError] = useState<string | null>(null);
  function submitAmount() {
    const amount = parseAmount(text);
    if (typeof amount === 'string') setError(t.validationErrors[amount]);
    else if (amount <= maxAmount) close(amount);
    else setError(t.amounts.highest(f.formatMeasure({ value: maxAmount / AMOUNT_SCALE, unit })));
  }
  return (
    <DialogBody
      title={t.amounts.other}
      onCancel={() => close(null)}
      buttons={<Button kind="main" label={t.common.ok} onPress={submitAmount} />}
    >
      <TextField
        kind="number"
        autoFocus
        label={t.amounts.typeIn[unit]}
        error={error}
        value={text}
        onChange={setText}
      />
    </DialogBody>
  );
}

/**
 * Returns a function that asks for a typed amount, and resolves to null if cancelled. An amount
 * over `limits.highest` is passed to `raiseLimit`, or refused without it.
 */
export function useTypeAmount(unit: Unit, limits: Limits, raiseLimit?: RaiseLimit) {
  const { t } = useLocalization();
  const showDialog = useShowDialog();
  const maxAmount = raiseLimit ? MAX_AMOUNTS[unit] : limits.highest;
  return async () => {
    const amount = await showDialog<number>(t.amounts.other, (close) => (
      <TypedAmountDialog unit={unit} maxAmount={maxAmount} close={close} />
    ));
    if (amount === null || amount <= limits.highest) return amount;
    return (await raiseLimit?.(amount)) ? amount : null;
  };
}
