import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { IconButton } from './Button';
import { createStylesHook, useEnvironment, useLocalization } from './environment';
import { Row } from './layout';
import { Text } from './Text';
import { CAPSULE_RADIUS, MIN_TARGET_SIZE, SPACE } from './theme';

type Titles = { title: string; subtitle?: string };

export function LargeTitle({ title, subtitle, action }: Titles & { action?: ReactNode }) {
  const { largeText } = useEnvironment();
  return (
    <Row
      wraps
      spread
      style={{ rowGap: action ? SPACE.s : 0, alignItems: action ? 'center' : 'baseline' }}
    >
      <Text variant="largeTitle" role="heading">
        {title}
      </Text>
      {subtitle ? (
        <Text variant={largeText ? 'small' : 'body'} colour="soft">
          {subtitle}
        </Text>
      ) : null}
      {action}
    </Row>
  );
}

/** On iOS, a chevron on a disc and a centred title. On Android, an arrow and a leading title. */
export function BackBar({ title, subtitle, onBack }: Partial<Titles> & { onBack: () => void }) {
  const styles = useStyles();
  const { t } = useLocalization();
  const isIos = Platform.OS === 'ios';
  return (
    <Row style={[styles.bar, !isIos && styles.androidBar]}>
      <View style={isIos && styles.disc}>
        <IconButton
          glyph={isIos ? ChevronLeft : ArrowLeft}
          label={t.common.back}
          onPress={onBack}
        />
      </View>
      {title ? (
        <View style={[styles.titles, isIos && styles.centredTitles]}>
          <Text variant="heading" role="heading" centred={isIos}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="small" colour="soft" centred={isIos}>
              {subtitle}
            </Text>
          ) : null}
        </View>
      ) : null}
    </Row>
  );
}

const useStyles = createStylesHook((colours) => ({
  bar: { minHeight: 56, paddingHorizontal: SPACE.l, paddingVertical: SPACE.xs },
  androidBar: { paddingLeft: SPACE.xs },
  disc: { borderRadius: CAPSULE_RADIUS, backgroundColor: colours.box },
  titles: { flex: 1 },
  centredTitles: { marginRight: MIN_TARGET_SIZE + SPACE.s },
}));
