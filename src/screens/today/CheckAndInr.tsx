import Droplet from 'lucide-react-native/icons/droplet';
import Plus from 'lucide-react-native/icons/plus';

import { IconButton } from '../../ui/Button';
import { useEnvironment } from '../../ui/environment';
import { Icon } from '../../ui/Icon';
import { Column, ListBox, Row } from '../../ui/layout';
import { SPACE } from '../../ui/theme';
import { useRoutes } from '../routes';
import { NextCheckRow } from '../visit/NextCheckRow';
import { LastInr } from './LastInr';

export function CheckAndInr() {
  const { localization, largeText } = useEnvironment();
  const { t } = localization;
  const { navigate } = useRoutes();
  return (
    <ListBox>
      <NextCheckRow />
      <Row wraps gap="m" style={{ padding: SPACE.m }}>
        {!largeText && <Icon glyph={Droplet} />}
        <Column gap="xs" style={{ flexGrow: 1, flexBasis: largeText ? '100%' : 0 }}>
          <LastInr />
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
