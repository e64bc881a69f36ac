import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';

import { formatChartCaption, listLegendItems } from '../../chart/legend';
import type { Trends } from '../../diary/trends/trends';
import { useEnvironment } from '../../ui/environment';
import { Box, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { createPalette } from './palette';

type ItemProps = { label: string; path: string; fill: string; stroke?: string };

export function LegendItem({ label, path, ...paint }: ItemProps) {
  const size = useEnvironment().largeText ? 20 : 14;
  return (
    <Row style={{ gap: 6 }}>
      <Svg width={size} height={size} viewBox="-1 -1 14 14" style={{ flexShrink: 0 }}>
        <Path d={path} {...paint} />
      </Svg>
      <Text variant="small" colour="soft">
        {label}
      </Text>
    </Row>
  );
}

export const ChartLegend = memo(function ChartLegend({ trends }: { trends: Trends }) {
  const { colours, localization } = useEnvironment();
  return (
    <Box>
      <Row wraps aria-hidden gap="l" style={{ rowGap: SPACE.xs }}>
        {listLegendItems(trends, createPalette(colours), localization).map((item) => (
          <LegendItem key={item.label} {...item} />
        ))}
      </Row>
      <Text variant="small" colour="soft">
        {formatChartCaption(trends, localization)}
      </Text>
    </Box>
  );
});
