import { isFutureReading } from '../../diary/inr/appointment';
import { getReadingPosition } from '../../diary/inr/targetRange';
import type { Reading } from '../../diary/model';
import { useLocalization } from '../../ui/environment';
import { Box, Row } from '../../ui/layout';
import { RangeBadge } from '../../ui/RangeBadge';
import { Hint, Text } from '../../ui/Text';
import { useProfile, useToday } from '../state/store';
import { FormerTargetLine } from './FormerTargetLine';

export function ReadingCard({ reading }: { reading: Reading }) {
  const { t, f } = useLocalization();
  const isFuture = isFutureReading(reading, useToday());
  return (
    <Box gap="xs">
      <Row wraps spread>
        <Text variant="title">{f.inr(reading)}</Text>
        <RangeBadge position={getReadingPosition(reading, useProfile())} />
      </Row>
      <Hint>{f.measured(reading)}</Hint>
      {isFuture && (
        <Text variant="strong" colour="attention">
          {t.intake.futureDate}
        </Text>
      )}
      <FormerTargetLine day={reading.date} />
      {reading.comment ? <Text>{reading.comment}</Text> : null}
    </Box>
  );
}
