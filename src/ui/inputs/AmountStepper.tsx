import { type Limits, stepAmount } from '../../diary/amounts/limits';
import { showQuantity } from '../../diary/amounts/shownAmount';
import type { Medicine } from '../../diary/model';
import { Button } from '../Button';
import { useLocalization } from '../environment';
import { Box } from '../layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Stepper } from './Stepper';
import { type RaiseLimit, useTypeAmount } from './useTypeAmount';

type Props = {
  label: string;
  medicine: Medicine;
  limits: Limits;
  amount: number | null;
  onChange: (amount: number) => void;
  /** Without it, a typed amount over the limit is refused. */
  onRaiseLimit?: RaiseLimit;
};

export function AmountStepper({ label, medicine, limits, amount, onChange, onRaiseLimit }: Props) {
  const { t, f } = useLocalization();
  const typeAmount = useTypeAmount(medicine.unit, limits, onRaiseLimit);
  const showAmount = (value: number) => showQuantity({ ...medicine, amount: value }, medicine);
  const shown = amount === null ? null : showAmount(amount);
  const detail = shown && f.formatAmountDetail(shown);

  async function enterTypedAmount() {
    const typedAmount = await typeAmount();
    if (typedAmount !== null) onChange(typedAmount);
  }

  return (
    <Box gap="xs" style={{ paddingBottom: 0 }}>
      <Stepper
        label={label}
        next={(direction) => stepAmount(amount, direction, limits)}
        spoken={(value) => f.formatSpokenAmount(showAmount(value))}
        onChange={onChange}
      >
        <Touchable
          testID="amount-value"
          label={t.common.labelled(label, shown ? f.formatSpokenAmount(shown) : t.common.notSet)}
          accessibilityHint={t.amounts.other}
          onPress={enterTypedAmount}
          style={{ justifyContent: 'center', minHeight: 60 }}
        >
          <Text variant={shown ? 'title' : 'body'} colour={shown ? 'text' : 'soft'} centred>
            {shown ? f.formatAmount(shown) : t.common.notSet}
          </Text>
          {detail ? (
            <Text colour="soft" centred>
              {detail}
            </Text>
          ) : null}
        </Touchable>
      </Stepper>
      <Button kind="plain" label={t.amounts.other} onPress={enterTypedAmount} />
    </Box>
  );
}
