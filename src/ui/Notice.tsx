import Info from 'lucide-react-native/icons/info';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from './Button';
import { useEnvironment } from './environment';
import { type Glyph, Icon } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';
import { RADIUS, SPACE } from './theme';

type Props = {
  message: string;
  glyph?: Glyph;
  attention?: boolean;
  dismiss?: { label: string; onPress: () => unknown };
  children?: ReactNode;
};

export function Notice({ message, glyph = Info, attention, dismiss, children }: Props) {
  const { colours, largeText } = useEnvironment();
  const backgroundColor = attention ? colours.attentionTint : colours.accentTint;
  return (
    <Column style={{ backgroundColor, borderRadius: RADIUS, padding: SPACE.m }}>
      <Row gap="m" style={{ alignItems: 'flex-start' }}>
        {!largeText && <Icon glyph={glyph} colour={attention ? 'attention' : 'accent'} size={22} />}
        <Text fills colour={attention ? 'attention' : 'text'}>
          {message}
        </Text>
        {dismiss && (
          <View style={{ margin: -SPACE.m }}>
            <IconButton glyph={X} {...dismiss} />
          </View>
        )}
      </Row>
      {children}
    </Column>
  );
}
