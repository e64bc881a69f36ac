import { memo, Suspense, useMemo, useState } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { type ChartSize, createDayScale, getPlotInsets } from '../../chart/axes';
import { buildChartOption } from '../../chart/chartOption';
import { type ChartPalette, formatChartCaption, listLegendItems } from '../../chart/legend';
import { type Day, isWithin } from '../../diary/time/day';
import type { Trends } from '../../diary/trends/trends';
import { formatChartSummary } from '../../i18n/trendFormats';
import { readNearestDay } from '../../store/trends';
import { themed, useEnvironment } from '../../ui/environment';
import { Box, Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { type Colours, SPACE } from '../../ui/theme';
import { DayNotes } from '../notes/DayNotes';
import { useQuery } from '../state/useQuery';
import { DayCard } from './DayCard';

const CHART_HEIGHT = 250;
const BOX_BORDER_WIDTH = 1;

/** A tap this close to a reading selects it, because a day can be narrower than a pixel. */
const SNAP_DISTANCE = 12;

function createPalette({
  soft,
  line,
  accentTint,
  accent,
  attention,
  outline,
}: Colours): ChartPalette {
  return {
    text: soft,
    grid: line,
    band: accentTint,
    inr: accent,
    outOfRange: attention,
    dose: outline,
  };
}

function findTappedDay(x: number, trends: Trends, size: ChartSize): Day {
  const { getX, getDay } = createDayScale(trends, size);
  const [nearest] = trends.readings
    .map(({ date }) => ({ date, distance: Math.abs(getX(date) - x) }))
    .sort((a, b) => a.distance - b.distance);
  return nearest && nearest.distance <= SNAP_DISTANCE ? nearest.date : getDay(x);
}

const Plot = memo(function Plot({ trends, size }: { trends: Trends; size: ChartSize }) {
  const { device, colours, localization } = useEnvironment();
  const option = buildChartOption(trends, size, createPalette(colours), localization);
  return (
    <View aria-hidden style={{ pointerEvents: 'none', height: size.height }}>
      <Suspense>
        <device.ChartSurface option={option} width={size.width} height={size.height} />
      </Suspense>
    </View>
  );
});

function ChartLegend({ trends }: { trends: Trends }) {
  const { colours, localization } = useEnvironment();
  return (
    <Column style={{ padding: SPACE.m, paddingTop: 0 }}>
      <Row wraps aria-hidden gap="m" style={{ rowGap: SPACE.xs }}>
        {listLegendItems(trends, createPalette(colours), localization).map(
          ({ label, path, ...paint }) => (
            <Row key={label} gap="xs">
              <Svg width={14} height={14} viewBox="-1 -1 14 14">
                <Path d={path} {...paint} />
              </Svg>
              <Text variant="small" colour="soft">
                {label}
              </Text>
            </Row>
          ),
        )}
      </Row>
      <Text variant="small" colour="soft">
        {formatChartCaption(trends, localization)}
      </Text>
    </Column>
  );
}

export function InteractiveChart({ trends }: { trends: Trends }) {
  const styles = useStyles();
  const { localization, width, textScale } = useEnvironment();
  const { span, readings } = trends;
  const size = useMemo(
    () => ({
      width: width - 2 * (SPACE.l + BOX_BORDER_WIDTH),
      height: CHART_HEIGHT,
      fontSize: textScale > 1 ? 17 : 14,
    }),
    [width, textScale],
  );
  const [selectedDay, setSelectedDay] = useState<Day | null>(null);
  const day =
    selectedDay && isWithin(selectedDay, span) ? selectedDay : (readings.at(-1)?.date ?? span.to);
  const request = useMemo(() => ({ day, span }), [day, span]);
  const { data: details, failure } = useQuery(readNearestDay, request);
  const { top, bottom } = getPlotInsets(size);
  return (
    <>
      <Box style={{ padding: 0 }}>
        <View
          accessible
          role="img"
          aria-label={formatChartSummary(trends, localization)}
          // A scroll takes the responder over, so only a tap is released here.
          onStartShouldSetResponder={() => true}
          onResponderRelease={({ nativeEvent }) =>
            setSelectedDay(findTappedDay(nativeEvent.locationX, trends, size))
          }
        >
          <Plot trends={trends} size={size} />
          {details && (
            <View
              style={[
                styles.cursor,
                { top, bottom, left: createDayScale(trends, size).getX(details.day) },
              ]}
            />
          )}
        </View>
        <ChartLegend trends={trends} />
      </Box>
      {details ? <DayCard {...details} onSelectDay={setSelectedDay} /> : failure}
      {details && <DayNotes day={details.day} notes={details.notes} />}
    </>
  );
}

const useStyles = themed((colours) => ({
  cursor: {
    position: 'absolute',
    width: 1,
    marginLeft: -0.5,
    pointerEvents: 'none',
    backgroundColor: colours.text,
  },
}));
