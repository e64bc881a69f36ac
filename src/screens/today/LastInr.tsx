import { getReadingPosition } from '../../diary/inr/targetRange';
import { useLocalization } from '../../ui/environment';
import { Column, Row } from '../../ui/layout';
import { RangeBadge } from '../../ui/RangeBadge';
import { Hint, Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { useAppState, useProfile } from '../state/store';

/** Several results of one day are listed alike, because their order may be unknown. */
export function LastInr() {
  const { t, f } = useLocalization();
  const profile = useProfile();
  const readings = useAppState(({ overview }) => overview.lastReadings);
  const isSingle = readings.length === 1;
  return (
    <>
      {!isSingle && <Text variant="strong">{t.today.lastInr}</Text>}
      {readings.length === 0 && <Hint>{t.today.noneYet}</Hint>}
      {readings.map((reading) => (
        <Column key={reading.id} gap="xs">
          <Text variant="strong">
            {isSingle
              ? t.common.labelled(t.today.lastInr, f.inrWithSource(reading))
              : f.inrWithSource(reading)}
          </Text>
          <Row wraps style={{ rowGap: SPACE.xs }}>
            <Hint>{isSingle ? f.day(reading.date, 'date') : f.measured(reading)}</Hint>
            <RangeBadge position={getReadingPosition(reading, profile)} />
          </Row>
        </Column>
      ))}
    </>
  );
}
