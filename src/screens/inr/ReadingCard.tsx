import { isFutureReading } from '../../diary/inr/appointment';
import { getReadingPosition } from '../../diary/inr/targetRange';
import type { Reading } from '../../diary/model';
import { useLocalization } from '../../ui/environment';
import { Box, Row } from '../../ui/layout';
import { RangeBadge } from '../../ui/RangeBadge';
import { Hint, Text } from '../../ui/Text';
import { useProfile, useToday } from '../state/store';
import { FormerTargetLine } from './FormerTargetLine';

export type ReadingCardProps = { reading: Reading; doseText?: string };

export function ReadingCard({ reading, doseText }: ReadingCardProps) {
  const { t, f } = useLocalization();
  const source = reading.source && t.readingDetails.sources[reading.source];
  const isFuture = isFutureReading(reading, useToday());
  return (
    <Box gap="xs">
      <Row wraps spread>
        <Text variant="title">{f.inr(reading)}</Text>
        <RangeBadge position={getReadingPosition(reading, useProfile())} />
      </Row>
      <Hint>{source ? `${source} · ${f.measured(reading)}` : f.measured(reading)}</Hint>
      {isFuture && (
        <Text variant="strong" colour="attention">
          {t.intake.futureDate}
        </Text>
      )}
      {doseText ? <Text>{doseText}</Text> : null}
      <FormerTargetLine day={reading.date} />
      {reading.comment ? <Text>{reading.comment}</Text> : null}
    </Box>
  );
}
