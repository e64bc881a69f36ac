import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, IconButton } from './Button';
import { useEnvironment } from './environment';
import { type Glyph, Icon } from './Icon';
import { Column, Row } from './layout';
import { BackgroundContext } from './surface';
import { Text } from './Text';
import { SPACE, SURFACE_RADIUS } from './theme';

type Props = {
  message: string;
  glyph?: Glyph;
  attention?: boolean;
  dismiss?: { label: string; onPress: () => unknown };
  children?: ReactNode;
};

export function Notice({
  message,
  attention,
  glyph = attention ? TriangleAlert : Info,
  dismiss,
  children,
}: Props) {
  const { colours, largeText } = useEnvironment();
  const backgroundColor = attention ? colours.attentionTint : colours.accentTint;
  const padding = largeText ? SPACE.m : SPACE.l;
  return (
    <Column gap="m" style={{ backgroundColor, borderRadius: SURFACE_RADIUS, padding }}>
      <Row gap="m" style={{ alignItems: 'flex-start' }}>
        {!largeText && <Icon glyph={glyph} colour={attention ? 'attention' : 'accent'} size={22} />}
        <Text fills>{message}</Text>
        {dismiss && !largeText && (
          <View style={{ margin: -SPACE.m }}>
            <IconButton glyph={X} {...dismiss} />
          </View>
        )}
      </Row>
      <BackgroundContext value="tint">{children}</BackgroundContext>
      {dismiss && largeText && <Button kind="plain" {...dismiss} />}
    </Column>
  );
}
