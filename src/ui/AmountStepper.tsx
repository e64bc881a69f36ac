import { useState } from 'react';

import { AMOUNT_SCALE, parseAmount } from '../diary/amounts/amount';
import { type Limits, stepped } from '../diary/amounts/limits';
import { showQuantity } from '../diary/amounts/shownAmount';
import type { Medicine } from '../diary/model';
import { Button } from './Button';
import { useShowDialog } from './DialogHost';
import { DialogBody } from './dialogs';
import { useLocalization } from './environment';
import { Box } from './layout';
import { Stepper } from './Stepper';
import { Text } from './Text';
import { TextField } from './TextField';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  medicine: Medicine;
  limits: Limits;
  amount: number | null;
  onChange: (amount: number) => void;
  /** For one of many rows: no box, and typing is reached by tapping the amount. */
  compact?: boolean;
};

type TypedProps = Pick<Props, 'medicine' | 'limits'> & { close: (amount: number | null) => void };

function TypedAmount({ medicine: { unit }, limits, close }: TypedProps) {
  const { t, f } = useLocalization();
  const [text, setText] = useState('');
  const [error, setError] = useState<string | null>(null);
  function submit() {
    const amount = parseAmount(text);
    if (typeof amount === 'string') setError(t.validationErrors[amount]);
    else if (amount > limits.highest) setError(t.validationErrors.amountOverLimit);
    else close(amount);
  }
  return (
    <DialogBody
      title={t.amounts.other}
      onCancel={() => close(null)}
      buttons={<Button kind="main" label={t.common.ok} onPress={submit} />}
    >
      <TextField
        kind="number"
        autoFocus
        label={t.amounts.typeIn[unit]}
        hint={t.amounts.highest(f.measure({ value: limits.highest / AMOUNT_SCALE, unit }))}
        error={error}
        value={text}
        onChange={setText}
      />
    </DialogBody>
  );
}

export function AmountStepper({ label, medicine, limits, amount, onChange, compact }: Props) {
  const { t, f } = useLocalization();
  const show = useShowDialog();
  const shownAs = (value: number) => showQuantity({ ...medicine, amount: value }, medicine);
  const shown = amount === null ? null : shownAs(amount);
  const detail = !compact && shown && f.amountDetail(shown);

  async function type() {
    const typed = await show<number>(t.amounts.other, (close) => (
      <TypedAmount medicine={medicine} limits={limits} close={close} />
    ));
    if (typed !== null) onChange(typed);
  }

  const stepper = (
    <Stepper
      label={label}
      next={(direction) => stepped(amount, direction, limits)}
      spoken={(value) => f.spokenAmount(shownAs(value))}
      onChange={onChange}
    >
      <Touchable
        testID="amount-value"
        label={t.common.labelled(label, shown ? f.spokenAmount(shown) : t.common.notSet)}
        accessibilityHint={t.amounts.other}
        onPress={type}
        style={{ justifyContent: 'center', minHeight: compact ? 48 : 60 }}
      >
        <Text
          variant={!shown ? 'body' : compact ? 'strong' : 'title'}
          colour={shown ? 'text' : 'soft'}
          centred
        >
          {shown ? f.amount(shown) : t.common.notSet}
        </Text>
        {detail ? (
          <Text colour="soft" centred>
            {detail}
          </Text>
        ) : null}
      </Touchable>
    </Stepper>
  );
  if (compact) return stepper;
  return (
    <Box gap="xs" style={{ paddingBottom: 0 }}>
      {stepper}
      <Button kind="plain" label={t.amounts.other} onPress={type} />
    </Box>
  );
}
