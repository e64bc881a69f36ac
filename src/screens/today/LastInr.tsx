import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import { getReadingPosition, getTargetRange } from '../../diary/inr/targetRange';
import type { Reading } from '../../diary/model';
import { getInstantTime } from '../../diary/time/instant';
import { IconButton } from '../../ui/Button';
import { useLocalization } from '../../ui/environment';
import { RangeBadge } from '../../ui/indicators/RangeBadge';
import { RangeScale } from '../../ui/indicators/RangeScale';
import { Box, Row, Spoken } from '../../ui/layout';
import { Hint, Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { useRoutes } from '../routes';
import { useAppState, useProfile } from '../state/store';

function Result({ reading, showsTime }: { reading: Reading; showsTime: boolean }) {
  const { t, f } = useLocalization();
  const position = getReadingPosition(reading, useProfile());
  const detail = [
    reading.source && t.readingDetails.sources[reading.source],
    showsTime && reading.measuredAt && f.formatTime(getInstantTime(reading.measuredAt)),
  ]
    .filter(Boolean)
    .join(', ');
  const spokenValue = t.common.labelled(t.today.lastInr, f.formatInrWithSource(reading));
  return (
    <Spoken label={[spokenValue, t.inr.badge[position], f.formatReadingTime(reading)].join(', ')}>
      <Row wraps gap="m" style={{ rowGap: 0 }}>
        <Text variant="figure">{f.formatInr(reading)}</Text>
        <RangeBadge position={position} />
        {detail ? <Hint>{detail}</Hint> : null}
      </Row>
    </Spoken>
  );
}

/** Several results of one day are listed alike, because their order may be unknown. */
export function LastInr() {
  const { t, f } = useLocalization();
  const { navigate } = useRoutes();
  const profile = useProfile();
  const readings = useAppState(({ overview }) => overview.lastReadings);
  const date = readings[0]?.date;
  return (
    <Box gap="xs" style={{ paddingVertical: SPACE.m }}>
      <Row>
        <View style={{ flex: 1 }}>
          <Text variant="label">{t.today.lastInr}</Text>
          <Hint>{date ? f.formatDay(date, 'date') : t.today.noneYet}</Hint>
        </View>
        <IconButton
          kind="tinted"
          glyph={Plus}
          label={t.today.addInr}
          onPress={() => navigate('InrEditor')}
        />
      </Row>
      {readings.map((reading) => (
        <Result key={reading.id} reading={reading} showsTime={readings.length > 1} />
      ))}
      {date && <RangeScale readings={readings} range={getTargetRange(profile, date)} />}
    </Box>
  );
}
