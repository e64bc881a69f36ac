import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { isFutureReading } from '../../diary/inr/appointment';
import { getReadingPosition } from '../../diary/inr/targetRange';
import type { Reading } from '../../diary/model';
import { useEnvironment } from '../../ui/environment';
import { Icon } from '../../ui/Icon';
import { RangeBadge } from '../../ui/indicators/RangeBadge';
import { Box, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { useProfile, useToday } from '../state/store';
import { useFormerTargetText } from './FormerTargetLine';

/** A narrower screen cannot reserve space for a second decimal. */
const MIN_ALIGNED_SCREEN_WIDTH = 360;

type Props = { reading: Reading; doseText?: string; hasChevron?: boolean };

/** The values of a list stand in one column, so that the eye can run down them. */
export function ReadingSummary({ reading, doseText, hasChevron }: Props) {
  const { localization, largeText, width } = useEnvironment();
  const { t, f } = localization;
  const position = getReadingPosition(reading, useProfile());
  const isFuture = isFutureReading(reading, useToday());
  const details = [doseText, useFormerTargetText(reading.date)].filter(Boolean).join('\n');
  return (
    <View style={!largeText && styles.summary}>
      <View style={width >= MIN_ALIGNED_SCREEN_WIDTH && styles.value}>
        <Text variant="figure" colour={position === 'in' ? 'text' : 'attention'}>
          {f.formatInr(reading)}
        </Text>
        {reading.source && (
          <Text variant="small" colour="soft">
            {t.readingDetails.sources[reading.source]}
          </Text>
        )}
      </View>
      <View style={[styles.details, !largeText && styles.beside]}>
        <Row spread gap="xs">
          <View style={styles.badge}>
            <RangeBadge position={position} />
          </View>
          {hasChevron && !largeText && <Icon glyph={ChevronRight} colour="outline" size={20} />}
        </Row>
        <Text variant="label">{f.formatReadingTime(reading)}</Text>
        {isFuture && (
          <Text variant="strong" colour="attention">
            {t.intake.futureDate}
          </Text>
        )}
        {details ? (
          <Text variant="small" colour="soft">
            {details}
          </Text>
        ) : null}
        {reading.comment ? <Text>{reading.comment}</Text> : null}
      </View>
    </View>
  );
}

export const ReadingCard = ({ reading }: { reading: Reading }) => (
  <Box>
    <ReadingSummary reading={reading} />
  </Box>
);

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: SPACE.m },
  value: { minWidth: 76 },
  details: { gap: SPACE.xs },
  beside: { flex: 1, paddingTop: SPACE.xs },
  badge: { flexShrink: 1 },
});
