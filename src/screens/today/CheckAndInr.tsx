import Droplet from 'lucide-react-native/icons/droplet';
import Plus from 'lucide-react-native/icons/plus';

import { getReadingPosition } from '../../diary/inr/targetRange';
import { IconButton } from '../../ui/Button';
import { useEnvironment } from '../../ui/environment';
import { Icon } from '../../ui/Icon';
import { Column, ListBox, Row } from '../../ui/layout';
import { RangeBadge } from '../../ui/RangeBadge';
import { Hint, Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { useRoutes } from '../routes';
import { useAppState, useProfile } from '../state/store';
import { NextCheckRow } from '../visit/NextCheckRow';

export function CheckAndInr() {
  const { localization, largeText } = useEnvironment();
  const { t, f } = localization;
  const { navigate } = useRoutes();
  const profile = useProfile();
  const reading = useAppState(({ overview }) => overview.lastReading);
  return (
    <ListBox>
      <NextCheckRow />
      <Row wraps gap="m" style={{ padding: SPACE.m }}>
        {!largeText && <Icon glyph={Droplet} />}
        <Column gap="xs" style={{ flexGrow: 1, flexBasis: largeText ? '100%' : 0 }}>
          <Text variant="strong">
            {reading ? t.common.labelled(t.today.lastInr, f.inr(reading)) : t.today.lastInr}
          </Text>
          <Row wraps style={{ rowGap: SPACE.xs }}>
            <Hint>{reading ? f.day(reading.date, 'date') : t.today.noneYet}</Hint>
            {reading && <RangeBadge position={getReadingPosition(reading, profile)} />}
          </Row>
        </Column>
        <IconButton
          kind="outlined"
          glyph={Plus}
          label={t.today.addInr}
          onPress={() => navigate('InrEditor')}
        />
      </Row>
    </ListBox>
  );
}
