import { AMOUNT_SCALE } from '../../diary/amounts/amount';
import type { Unit } from '../../diary/model';
import { useEnvironment } from '../../ui/environment';
import { Key, KeyGrid } from '../../ui/inputs/Keypad';
import { getTextStyle, Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';

const DIGIT_WIDTH_EM = 0.52;
/** `Text` sets fractions a third larger. */
const FRACTION_WIDTH_EM = 1.15;

/** Estimates the width of the widest of `figures` in bold, as a multiple of the font size. */
export const estimateMaxWidthEm = (figures: string[]): number =>
  Math.max(
    DIGIT_WIDTH_EM,
    ...figures.map((figure) =>
      /\d$/.test(figure)
        ? figure.length * DIGIT_WIDTH_EM
        : (figure.length - 1) * DIGIT_WIDTH_EM + FRACTION_WIDTH_EM,
    ),
  );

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
  const figures = amounts.map((amount) => f.formatFigure(toMeasure(amount)));
  const textWidth = estimateMaxWidthEm(figures) * getTextStyle('title', textScale).fontSize;
  const fittingCount = Math.floor((width - 2 * SPACE.l) / (textWidth + SPACE.l));
  return (
    <KeyGrid columnCount={Math.min(fittingCount, maxColumnCount)}>
      {amounts.map((amount) => (
        <Key
          key={amount}
          testID="amount-value"
          label={f.formatSpokenAmount(toMeasure(amount))}
          isTinted={usedAmounts.includes(amount)}
          onPress={() => onPress(amount)}
        >
          <Text variant="title">{f.formatFigure(toMeasure(amount))}</Text>
        </Key>
      ))}
    </KeyGrid>
  );
}
