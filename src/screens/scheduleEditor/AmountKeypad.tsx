import Delete from 'lucide-react-native/icons/delete';

import { listKeyAmounts } from '../../diary/amounts/amountKeys';
import { getLimits } from '../../diary/amounts/limits';
import type { Medicine } from '../../diary/model';
import { useEnvironment } from '../../ui/environment';
import { Icon } from '../../ui/Icon';
import { Key, KEY_GAP } from '../../ui/inputs/Keypad';
import { Column, Row } from '../../ui/layout';
import { Hint, Text } from '../../ui/Text';
import { useProfile } from '../state/store';
import { AmountKeys } from './AmountKeys';

const ROW_COUNT = 2;
const COLUMN_COUNTS = { tablet: 4, mg: 5, largeText: 3 };

type Props = {
  /** Names the cell that a key fills. */
  cellLabel: string;
  medicine: Medicine;
  usedAmounts: readonly number[];
  onAmount: (amount: number) => void;
  onOtherAmount: () => unknown;
  onErase: () => void;
};

export function AmountKeypad(props: Props) {
  const { cellLabel, medicine, usedAmounts, onAmount, onOtherAmount, onErase } = props;
  const { localization, largeText } = useEnvironment();
  const { t } = localization;
  const limits = getLimits(medicine, useProfile());
  const columnCount = COLUMN_COUNTS[largeText ? 'largeText' : medicine.unit];
  const wordVariant = largeText ? 'small' : 'strong';
  return (
    <Column style={{ gap: KEY_GAP }}>
      {/* With large text, the selected row names the day and the unit. */}
      {!largeText && (
        <Row wraps spread style={{ rowGap: 0 }}>
          <Text variant="heading" colour="accent">
            {cellLabel}
          </Text>
          <Hint>{t.amounts.typeIn[medicine.unit]}</Hint>
        </Row>
      )}
      <AmountKeys
        amounts={listKeyAmounts(usedAmounts, limits, columnCount * ROW_COUNT)}
        usedAmounts={usedAmounts}
        unit={medicine.unit}
        maxColumnCount={columnCount}
        onPress={onAmount}
      />
      <Row style={{ gap: KEY_GAP }}>
        <Key label={t.states.skip} style={{ flexGrow: 1 }} onPress={() => onAmount(0)}>
          <Text variant={wordVariant}>{t.states.skip}</Text>
        </Key>
        <Key label={t.amounts.other} style={{ flexGrow: 1 }} onPress={onOtherAmount}>
          <Text variant={wordVariant}>
            {largeText ? t.scheduleEntry.otherShort : t.amounts.other}
          </Text>
        </Key>
        <Key label={t.scheduleEntry.erase} style={{ flexGrow: 0.3 }} onPress={onErase}>
          <Icon glyph={Delete} colour="text" />
        </Key>
      </Row>
    </Column>
  );
}
