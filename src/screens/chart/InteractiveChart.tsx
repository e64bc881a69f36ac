import { memo, Suspense, useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { buildChartOption } from '../../chart/chartOption';
import { type ChartLayout, computeChartLayout } from '../../chart/layout';
import type { Day } from '../../diary/time/day';
import type { Trends } from '../../diary/trends/trends';
import { formatChartSummary } from '../../i18n/formats/trendFormats';
import type { DayDetails } from '../../store/trends';
import { createStylesHook, useEnvironment } from '../../ui/environment';
import { computeChartSize } from './chartSize';
import { CursorLabel } from './CursorLabel';
import { createPalette } from './palette';

/** A tap this close to a reading selects it, because a day can be narrower than a pixel. */
const SNAP_DISTANCE = 12;
const CURSOR_WIDTH = 10;

function findTappedDay(x: number, { readings }: Trends, { dayScale }: ChartLayout): Day {
  const [nearest] = readings
    .map(({ date }) => ({ date, distance: Math.abs(dayScale.getX(date) - x) }))
    .sort((a, b) => a.distance - b.distance);
  return nearest && nearest.distance <= SNAP_DISTANCE ? nearest.date : dayScale.findDay(x);
}

const Plot = memo(function Plot({ trends, layout }: { trends: Trends; layout: ChartLayout }) {
  const { device, colours, localization } = useEnvironment();
  const { size } = layout;
  const option = buildChartOption(trends, layout, createPalette(colours), localization);
  return (
    <View aria-hidden style={{ pointerEvents: 'none', height: size.height }}>
      <Suspense>
        <device.ChartSurface option={option} width={size.width} height={size.height} />
      </Suspense>
    </View>
  );
});

type Props = { trends: Trends; details: DayDetails | undefined; onSelectDay: (day: Day) => void };

export function InteractiveChart({ trends, details, onSelectDay }: Props) {
  const styles = useStyles();
  const { device, localization, width, textScale } = useEnvironment();
  const { height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const layout = useMemo(() => {
    const chartSize = computeChartSize({ width, height }, textScale, top + bottom);
    return computeChartLayout(trends, chartSize, localization);
  }, [trends, width, height, top, bottom, textScale, localization]);
  const summary = useMemo(() => formatChartSummary(trends, localization), [trends, localization]);
  const { size, plot, dayScale } = layout;
  const cursorX = details ? dayScale.getX(details.day) : 0;

  function selectDayAt(x: number) {
    device.selectionHaptic();
    onSelectDay(findTappedDay(x, trends, layout));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      // A scroll takes the responder over, so only a tap is released here.
      onStartShouldSetResponder={() => true}
      onResponderRelease={({ nativeEvent }) => selectDayAt(nativeEvent.locationX)}
    >
      <CursorLabel details={details} cursorX={cursorX} chartWidth={size.width} />
      <View style={styles.passive}>
        <Plot trends={trends} layout={layout} />
        {details && <View style={[styles.cursor, { left: cursorX, height: plot.bottom }]} />}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colours) => ({
  // `locationX` is relative to the touched view, so no child may receive the touch.
  passive: { pointerEvents: 'none' },
  cursor: {
    position: 'absolute',
    width: CURSOR_WIDTH,
    marginLeft: -CURSOR_WIDTH / 2,
    opacity: 0.11,
    backgroundColor: colours.text,
  },
}));
