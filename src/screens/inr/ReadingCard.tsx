import { getRangePosition } from '../../diary/inr/reading';
import type { Reading } from '../../diary/model';
import { useLocalization } from '../../ui/environment';
import { Box, Row } from '../../ui/layout';
import { RangeBadge } from '../../ui/RangeBadge';
import { Hint, Text } from '../../ui/Text';
import { useProfile } from '../state/store';

export function ReadingCard({ reading }: { reading: Reading }) {
  const { f } = useLocalization();
  return (
    <Box gap="xs">
      <Row wraps spread>
        <Text variant="title">{f.inr(reading)}</Text>
        <RangeBadge position={getRangePosition(reading, useProfile())} />
      </Row>
      <Hint>{f.measured(reading)}</Hint>
      {reading.comment ? <Text>{reading.comment}</Text> : null}
    </Box>
  );
}
