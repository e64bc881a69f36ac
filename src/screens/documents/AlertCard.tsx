import { View } from 'react-native';

import { type AlertCardData, formatAlertCard } from '../../i18n/formats/alertCardFormats';
import { createStylesHook, useLocalization } from '../../ui/environment';
import { ListBox } from '../../ui/layout';
import { ROW_PADDING } from '../../ui/rows';
import { Hint, Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { useAppState, useProfile } from '../state/store';
import { CallButton } from '../visit/CallButtons';

export function useAlertCardData(): AlertCardData {
  const profile = useProfile();
  const { lastReadings, lastTaken } = useAppState((state) => state.overview);
  return { profile, lastReadings, lastTaken };
}

/** Also shown while the app is locked, outside the navigator. */
export function AlertCard() {
  const styles = useStyles();
  const localization = useLocalization();
  const messages = localization.t.alertCard;
  const data = useAlertCardData();
  const { front, back } = formatAlertCard(data, localization);
  return (
    <>
      <ListBox>
        <View style={styles.banner}>
          <Text variant="title" colour="onAccent" role="heading">
            {messages.heading}
          </Text>
        </View>
        {[...front, ...back].map(({ label, values }) => (
          <View key={label} accessible style={ROW_PADDING}>
            <Hint>{label}</Hint>
            <Text variant="title">{values.join('\n')}</Text>
          </View>
        ))}
      </ListBox>
      <CallButton label={messages.callContact} phoneNumber={data.profile.emergencyPhone} />
      <CallButton label={localization.t.visit.callClinic} phoneNumber={data.profile.clinicPhone} />
    </>
  );
}

const useStyles = createStylesHook((colours) => ({
  banner: { marginBottom: 1, padding: SPACE.l, backgroundColor: colours.accent },
}));
