import { memo, useState } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { getReadingPosition } from '../../diary/inr/targetRange';
import type { Reading } from '../../diary/model';
import { Button } from '../../ui/Button';
import { createStylesHook, useLocalization } from '../../ui/environment';
import { SPACE, SURFACE_RADIUS } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useRoutes } from '../routes';
import { useProfile } from '../state/store';
import { useFormerTargetText } from './FormerTargetLine';
import { ReadingSummary } from './ReadingCard';
import { useDeleteReading } from './useDeleteReading';

/** `isFirst` and `isLast` are the row's position in its group, which is drawn as one surface. */
type Props = { reading: Reading; doseText?: string; isFirst: boolean; isLast: boolean };

/** A swipe of any length only reveals Delete. The editor has the same button. */
export const ReadingRow = memo(function ReadingRow({ reading, doseText, isFirst, isLast }: Props) {
  const styles = useStyles();
  const { t, f } = useLocalization();
  const { navigate } = useRoutes();
  const confirmDeletion = useDeleteReading();
  const [isSwiped, setIsSwiped] = useState(false);
  const badge = t.inr.badge[getReadingPosition(reading, useProfile())];
  const formerTarget = useFormerTargetText(reading.date);
  const parts = [
    `${t.inr.name} ${f.formatInrWithSource(reading)}`,
    badge,
    f.formatReadingTime(reading),
    doseText,
    formerTarget,
    reading.comment,
  ];
  return (
    <Swipeable
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      renderRightActions={(_progress, _translation, { close }) => (
        <View aria-hidden={!isSwiped} style={styles.actions}>
          <Button
            kind="danger"
            label={t.common.delete}
            disabled={!isSwiped}
            onPress={() => confirmDeletion(reading).then(close)}
          />
        </View>
      )}
    >
      <Touchable
        label={parts.filter(Boolean).join(', ')}
        feedback="highlight"
        style={[styles.row, isFirst && styles.first, isLast && styles.last]}
        onPress={() => !isSwiped && navigate('InrEditor', { reading })}
      >
        {!isFirst && <View style={styles.separator} />}
        <ReadingSummary hasChevron reading={reading} doseText={doseText} />
      </Touchable>
    </Swipeable>
  );
});

const useStyles = createStylesHook((colours) => ({
  row: {
    gap: SPACE.s,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.m,
    backgroundColor: colours.box,
  },
  first: { borderTopLeftRadius: SURFACE_RADIUS, borderTopRightRadius: SURFACE_RADIUS },
  last: { borderBottomLeftRadius: SURFACE_RADIUS, borderBottomRightRadius: SURFACE_RADIUS },
  separator: {
    position: 'absolute',
    top: 0,
    left: SPACE.l,
    right: 0,
    height: 1,
    backgroundColor: colours.line,
  },
  actions: { justifyContent: 'center', paddingLeft: SPACE.s },
}));
