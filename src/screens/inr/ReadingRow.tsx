import { memo, useState } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { getReadingPosition } from '../../diary/inr/targetRange';
import { Button } from '../../ui/Button';
import { useLocalization } from '../../ui/environment';
import { SPACE } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useRoutes } from '../routes';
import { useProfile } from '../state/store';
import { useFormerTargetText } from './FormerTargetLine';
import { ReadingCard, type ReadingCardProps } from './ReadingCard';
import { useDeleteReading } from './useDeleteReading';

/** A swipe of any length only reveals Delete. The editor has the same button. */
export const ReadingRow = memo(function ReadingRow({ reading, doseText }: ReadingCardProps) {
  const { t, f } = useLocalization();
  const { navigate } = useRoutes();
  const remove = useDeleteReading();
  const [swiped, setSwiped] = useState(false);
  const badge = t.inr.badge[getReadingPosition(reading, useProfile())];
  const formerTarget = useFormerTargetText(reading.date);
  const parts = [
    `${t.inr.name} ${f.inrWithSource(reading)}`,
    badge,
    f.measured(reading),
    doseText,
    formerTarget,
    reading.comment,
  ];
  return (
    <Swipeable
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setSwiped(true)}
      onSwipeableClose={() => setSwiped(false)}
      renderRightActions={(_progress, _translation, { close }) => (
        <View aria-hidden={!swiped} style={{ flexDirection: 'row', paddingLeft: SPACE.s }}>
          <Button
            kind="danger"
            label={t.common.delete}
            disabled={!swiped}
            onPress={() => remove(reading).then(close)}
          />
        </View>
      )}
    >
      <Touchable
        label={parts.filter(Boolean).join(', ')}
        onPress={() => !swiped && navigate('InrEditor', { reading })}
      >
        <ReadingCard reading={reading} doseText={doseText} />
      </Touchable>
    </Swipeable>
  );
});
