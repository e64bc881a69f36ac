import { AMOUNT_SCALE } from '../../diary/amounts/amount';
import type { Unit } from '../../diary/model';
import { useEnvironment } from '../../ui/environment';
import { Key, KeyGrid } from '../../ui/Keypad';
import { Text, typeStyle } from '../../ui/Text';
import { SPACE } from '../../ui/theme';

/** The average width of a bold digit or decimal separator, as a fraction of the font size. */
export const CHARACTER_WIDTH_EM = 0.52;

type Props = {
  amounts: readonly number[];
  usedAmounts: readonly number[];
  unit: Unit;
  /** Fewer columns are used if the longest amount needs the width. */
  maxColumnCount: number;
  onPress: (amount: number) => void;
};

export function AmountKeys({ amounts, usedAmounts, unit, maxColumnCount, onPress }: Props) {
  const { localization, textScale, width } = useEnvironment();
  const { f } = localization;
  const toMeasure = (amount: number) => ({ value: amount / AMOUNT_SCALE, unit });
  const maxLength = Math.max(1, ...amounts.map((amount) => f.figure(toMeasure(amount)).length));
  const textWidth = maxLength * CHARACTER_WIDTH_EM * typeStyle('title', textScale).fontSize;
  const fittingCount = Math.floor((width - 2 * SPACE.l) / (textWidth + SPACE.m));
  return (
    <KeyGrid columnCount={Math.min(fittingCount, maxColumnCount)}>
      {amounts.map((amount) => (
        <Key
          key={amount}
          testID="amount-value"
          label={f.spokenAmount(toMeasure(amount))}
          isTinted={usedAmounts.includes(amount)}
          onPress={() => onPress(amount)}
        >
          <Text variant="title">{f.figure(toMeasure(amount))}</Text>
        </Key>
      ))}
    </KeyGrid>
  );
}
