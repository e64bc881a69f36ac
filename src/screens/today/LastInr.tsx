import { getReadingPosition } from '../../diary/inr/targetRange';
import { timeOfInstant } from '../../diary/time/instant';
import { useLocalization } from '../../ui/environment';
import { Row } from '../../ui/layout';
import { RangeBadge } from '../../ui/RangeBadge';
import { Hint, Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { useAppState, useProfile } from '../state/store';

/** Several results of one day are listed alike, because their order may be unknown. */
export function LastInr() {
  const { t, f } = useLocalization();
  const profile = useProfile();
  const readings = useAppState(({ overview }) => overview.lastReadings);
  const [firstReading, ...otherReadings] = readings;
  if (!firstReading) {
    return (
      <>
        <Text variant="strong">{t.today.lastInr}</Text>
        <Hint>{t.today.noneYet}</Hint>
      </>
    );
  }

  const dateText = f.day(firstReading.date, 'date');
  const isSingle = otherReadings.length === 0;
  return (
    <>
      <Text variant="strong">
        {t.common.labelled(t.today.lastInr, isSingle ? f.inrWithSource(firstReading) : dateText)}
      </Text>
      {readings.map((reading) => (
        <Row key={reading.id} wraps style={{ rowGap: SPACE.xs }}>
          {isSingle ? (
            <Hint>{dateText}</Hint>
          ) : (
            <Text variant="strong">{f.inrWithSource(reading)}</Text>
          )}
          {!isSingle && reading.measuredAt && (
            <Hint>{f.time(timeOfInstant(reading.measuredAt))}</Hint>
          )}
          <RangeBadge position={getReadingPosition(reading, profile)} />
        </Row>
      ))}
    </>
  );
}
