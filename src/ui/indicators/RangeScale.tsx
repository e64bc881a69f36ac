import { View } from 'react-native';

import { getRangePosition } from '../../diary/inr/reading';
import type { Reading, TargetRange } from '../../diary/model';
import { createStylesHook, useLocalization } from '../environment';
import { Text } from '../Text';

const MARKER_SIZE = 22;
/** The target range is the middle third of the scale. */
const BAND_PERCENT = 100 / 3;
/** Keeps the marker of an extreme result on the track. */
const END_PERCENT = 4;

function computeMarkerPercent(value: number, { targetLow, targetHigh }: TargetRange) {
  const percent = BAND_PERCENT * (1 + (value - targetLow) / (targetHigh - targetLow));
  return Math.min(Math.max(percent, END_PERCENT), 100 - END_PERCENT);
}

/** Marks `readings` against `range`. It is hidden from screen readers, so pair it with a badge. */
export function RangeScale({ readings, range }: { readings: Reading[]; range: TargetRange }) {
  const styles = useStyles();
  const { f } = useLocalization();
  return (
    <View aria-hidden testID="range-scale">
      <View style={styles.track}>
        <View style={styles.band} />
      </View>
      {readings.map((reading) => (
        <View
          key={reading.id}
          testID="range-marker"
          style={[
            styles.marker,
            getRangePosition(reading, range) !== 'in' && styles.outOfRange,
            { left: `${computeMarkerPercent(reading.value, range)}%` },
          ]}
        />
      ))}
      <View style={styles.limits}>
        {[range.targetLow, range.targetHigh].map((limit) => (
          <Text key={limit} variant="small" colour="soft" centred fills>
            {f.formatInrValue(limit)}
          </Text>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colours) => ({
  track: {
    alignItems: 'center',
    marginVertical: 7,
    borderRadius: 4,
    backgroundColor: colours.line,
  },
  band: { width: `${BAND_PERCENT}%`, height: 8, backgroundColor: colours.accent },
  marker: {
    position: 'absolute',
    top: 0,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderWidth: 5,
    borderRadius: MARKER_SIZE / 2,
    borderColor: colours.accent,
    backgroundColor: colours.box,
  },
  outOfRange: { borderColor: colours.attentionMark },
  limits: { flexDirection: 'row', alignSelf: 'center', width: `${2 * BAND_PERCENT}%` },
}));
