import { View } from 'react-native';

import { formatAlertCard } from '../../i18n/alertCardFormats';
import { renderAlertCard } from '../../report/renderAlertCard';
import { Button } from '../../ui/Button';
import { themed, useLocalization } from '../../ui/environment';
import { Box, Column } from '../../ui/layout';
import { Hint, Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { Page } from '../forms/Page';
import type { RouteProps } from '../routes';
import { useAppState, useProfile } from '../state/store';
import { CallButton } from '../visit/CallButtons';
import { usePdfGenerator } from './usePdfGenerator';

export function AlertCardScreen({ navigation }: RouteProps<'AlertCard'>) {
  const styles = useStyles();
  const localization = useLocalization();
  const messages = localization.t.alertCard;
  const profile = useProfile();
  const { lastReading, lastTaken } = useAppState((state) => state.overview);
  const { isGenerating, generatePdf } = usePdfGenerator();
  const data = { profile, lastReading, lastTaken };
  const { front, back } = formatAlertCard(data, localization);
  const generateCard = () =>
    generatePdf((store) => renderAlertCard(data, store.now().day, localization));
  return (
    <Page title={messages.title}>
      <Box style={styles.card}>
        <View style={styles.banner}>
          <Text variant="title" colour="onAccent" role="heading">
            {messages.heading}
          </Text>
        </View>
        {[...front, ...back].map(({ label, value }) => (
          <View key={label} accessible style={styles.item}>
            <Hint>{label}</Hint>
            <Text variant="title">{value}</Text>
          </View>
        ))}
      </Box>
      <Column>
        <CallButton label={messages.callContact} phoneNumber={profile.emergencyPhone} />
        <CallButton label={localization.t.visit.callClinic} phoneNumber={profile.clinicPhone} />
        <Button label={messages.edit} onPress={() => navigation.navigate('AlertCardEditor')} />
        <Button label={messages.print} disabled={isGenerating} onPress={generateCard} />
      </Column>
    </Page>
  );
}

const useStyles = themed((colours) => ({
  card: { padding: 0, paddingBottom: SPACE.m, borderWidth: 2, borderColor: colours.accent },
  banner: { padding: SPACE.m, backgroundColor: colours.accent },
  item: { paddingHorizontal: SPACE.m },
}));
