import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type AlertCardData, formatAlertCard } from '../../i18n/alertCardFormats';
import { themed, useLocalization } from '../../ui/environment';
import { Box, Column } from '../../ui/layout';
import { Hint, Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { useAppState, useProfile } from '../state/store';
import { CallButton } from '../visit/CallButtons';

export function useAlertCardData(): AlertCardData {
  const profile = useProfile();
  const { lastReadings, lastTaken } = useAppState((state) => state.overview);
  return { profile, lastReadings, lastTaken };
}

/** Also shown while the app is locked, outside the navigator. `children` follow the call buttons. */
export function AlertCard({ children }: { children?: ReactNode }) {
  const styles = useStyles();
  const localization = useLocalization();
  const messages = localization.t.alertCard;
  const data = useAlertCardData();
  const { front, back } = formatAlertCard(data, localization);
  return (
    <>
      <Box style={styles.card}>
        <View style={styles.banner}>
          <Text variant="title" colour="onAccent" role="heading">
            {messages.heading}
          </Text>
        </View>
        {[...front, ...back].map(({ label, values }) => (
          <View key={label} accessible style={styles.item}>
            <Hint>{label}</Hint>
            <Text variant="title">{values.join('\n')}</Text>
          </View>
        ))}
      </Box>
      <Column>
        <CallButton label={messages.callContact} phoneNumber={data.profile.emergencyPhone} />
        <CallButton
          label={localization.t.visit.callClinic}
          phoneNumber={data.profile.clinicPhone}
        />
        {children}
      </Column>
    </>
  );
}

const useStyles = themed((colours) => ({
  card: { padding: 0, paddingBottom: SPACE.m, borderWidth: 2, borderColor: colours.accent },
  banner: { padding: SPACE.m, backgroundColor: colours.accent },
  item: { paddingHorizontal: SPACE.m },
}));
