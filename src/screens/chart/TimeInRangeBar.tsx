import { memo } from 'react';
import { View } from 'react-native';

import { MARKERS } from '../../chart/legend';
import type { TimeInRange } from '../../diary/inr/timeInRange';
import { formatRangeShares } from '../../i18n/formats/trendFormats';
import { createStylesHook, useEnvironment } from '../../ui/environment';
import { Row, Spoken } from '../../ui/layout';
import { FactRow } from '../../ui/rows';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { LegendItem } from './ChartLegend';

const POSITIONS = ['low', 'in', 'high'] as const;
const BAR_HEIGHT = 12;

/** One bar of the time below, in and above the range, under the figure for the time in it. */
export const TimeInRangeBar = memo(function TimeInRangeBar({
  timeInRange,
}: {
  timeInRange: TimeInRange | null;
}) {
  const styles = useStyles();
  const { colours, localization, largeText } = useEnvironment();
  const { t } = localization;
  const messages = t.statistics;
  if (!timeInRange) return <FactRow label={messages.timeInRange} value={messages.notEnoughData} />;

  const { percentages, dayCount } = timeInRange;
  const shares = formatRangeShares(timeInRange, localization);
  const daysCounted = t.common.labelled(messages.daysCounted, String(dayCount));
  const spokenParts = [
    t.common.labelled(messages.timeInRange, shares.in),
    t.common.labelled(messages.positions.low, shares.low),
    t.common.labelled(messages.positions.high, shares.high),
    daysCounted,
  ];
  return (
    <Spoken testID="time-in-range" label={spokenParts.join('. ')} style={styles.summary}>
      <View style={!largeText && styles.headline}>
        <Text variant="figure">{shares.in}</Text>
        <View style={!largeText && styles.labels}>
          <Text variant="strong">{messages.timeInRange}</Text>
          <Text variant="small" colour="soft">
            {daysCounted}
          </Text>
        </View>
      </View>
      <View style={styles.bar}>
        {POSITIONS.filter((position) => percentages[position] > 0).map((position) => (
          <View
            key={position}
            testID="range-share"
            style={[
              styles.segment,
              position === 'in' && styles.inRange,
              { width: `${percentages[position]}%` },
            ]}
          />
        ))}
      </View>
      <Row wraps spread style={{ rowGap: 0 }}>
        {(['low', 'high'] as const).map((position) => (
          <LegendItem
            key={position}
            label={`${t.inr.positions[position]} ${shares[position]}`}
            path={MARKERS[position].path}
            fill={colours.attentionMark}
          />
        ))}
      </Row>
    </Spoken>
  );
});

const useStyles = createStylesHook((colours) => ({
  summary: { gap: 6, paddingHorizontal: SPACE.l, paddingTop: SPACE.s, paddingBottom: SPACE.s },
  headline: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  labels: { flex: 1 },
  bar: { flexDirection: 'row', gap: 3, overflow: 'hidden', borderRadius: BAR_HEIGHT / 2 },
  segment: {
    flexShrink: 1,
    minWidth: SPACE.xs,
    height: BAR_HEIGHT,
    backgroundColor: colours.attentionMark,
  },
  inRange: { backgroundColor: colours.accent },
}));
