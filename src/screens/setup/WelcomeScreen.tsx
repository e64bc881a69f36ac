import Lock from 'lucide-react-native/icons/lock';
import Stethoscope from 'lucide-react-native/icons/stethoscope';

import { Button } from '../../ui/Button';
import { useLocalization } from '../../ui/environment';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Tablets } from '../../ui/Tablets';
import { Text } from '../../ui/Text';
import type { RouteProps } from '../routes';

export function WelcomeScreen({ navigation }: RouteProps<'Welcome'>) {
  const { t } = useLocalization();
  const footer = (
    <>
      <Button kind="main" label={t.setup.start} onPress={() => navigation.navigate('SetupDrug')} />
      <Button label={t.restore.title} onPress={() => navigation.navigate('Restore')} />
    </>
  );
  return (
    <Screen title={t.common.appName} footer={footer}>
      <Column gap="l" style={{ flexGrow: 1, alignItems: 'center', justifyContent: 'center' }}>
        <Tablets count={1.75} zoom={2.2} />
        <Text variant="heading" centred>
          {t.setup.tagline}
        </Text>
      </Column>
      <Column>
        <Notice glyph={Stethoscope} message={t.common.disclaimer} />
        <Notice glyph={Lock} message={t.common.onlyOnThisPhone} />
      </Column>
    </Screen>
  );
}
