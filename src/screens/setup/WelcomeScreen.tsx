import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import Stethoscope from 'lucide-react-native/icons/stethoscope';

import { LANGUAGE_NAMES } from '../../i18n/localization';
import { Button } from '../../ui/Button';
import { useLocalization } from '../../ui/environment';
import { IconText } from '../../ui/IconText';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import type { RouteProps } from '../routes';
import { WelcomePicture } from './WelcomePicture';

export function WelcomeScreen({ navigation: { navigate } }: RouteProps<'Welcome'>) {
  const { t, language } = useLocalization();
  const footer = (
    <>
      <Button kind="main" label={t.setup.start} onPress={() => navigate('SetupDrug')} />
      <Button kind="plain" label={t.restore.title} onPress={() => navigate('Restore')} />
    </>
  );
  const languageButton = (
    <Button glyph={Globe} label={LANGUAGE_NAMES[language]} onPress={() => navigate('Language')} />
  );
  return (
    <Screen title={t.common.appName} titleAction={languageButton} footer={footer}>
      <WelcomePicture />
      <Text variant="title">{t.setup.tagline}</Text>
      <IconText glyph={Stethoscope}>{t.common.disclaimer}</IconText>
      <IconText glyph={Lock}>{t.common.onlyOnThisPhone}</IconText>
    </Screen>
  );
}
