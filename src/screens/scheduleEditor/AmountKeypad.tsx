import Delete from 'lucide-react-native/icons/delete';
import { useWindowDimensions } from 'react-native';

import { listKeyAmounts } from '../../diary/amounts/amountKeys';
import { getLimits } from '../../diary/amounts/limits';
import type { Medicine } from '../../diary/model';
import { useEnvironment } from '../../ui/environment';
import { Icon } from '../../ui/Icon';
import { Key, KEY_GAP } from '../../ui/Keypad';
import { Column, Row } from '../../ui/layout';
import { Hint, Text } from '../../ui/Text';
import { useProfile } from '../state/store';
import { AmountKeys } from './AmountKeys';

/** With large text, a lower window gets one row of amounts, so that the days stay in view. */
const MIN_HEIGHT_FOR_TWO_ROWS = 700;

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
  const { height } = useWindowDimensions();
  const limits = getLimits(medicine, useProfile());
  const columnCount = largeText || medicine.unit === 'tablet' ? 4 : 5;
  const rowCount = largeText && height < MIN_HEIGHT_FOR_TWO_ROWS ? 1 : 2;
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
        amounts={listKeyAmounts(usedAmounts, limits, columnCount * rowCount)}
        usedAmounts={usedAmounts}
        unit={medicine.unit}
        maxColumnCount={columnCount}
        onPress={onAmount}
      />
      <Row style={{ gap: KEY_GAP }}>
        <Key label={t.states.skip} style={{ flexGrow: 1 }} onPress={() => onAmount(0)}>
          <Text variant="strong">{t.states.skip}</Text>
        </Key>
        <Key label={t.amounts.other} style={{ flexGrow: 1 }} onPress={onOtherAmount}>
          <Text variant="strong">{largeText ? t.scheduleEntry.otherShort : t.amounts.other}</Text>
        </Key>
        <Key label={t.scheduleEntry.erase} style={{ flexGrow: 0.3 }} onPress={onErase}>
          <Icon glyph={Delete} colour="text" />
        </Key>
      </Row>
    </Column>
  );
}
