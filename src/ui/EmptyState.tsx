import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from './environment';
import { type Glyph, Icon } from './Icon';
import { Column } from './layout';
import { Text } from './Text';
import { SPACE } from './theme';

type Props = { glyph: Glyph; title?: string; hint?: string; children?: ReactNode };

export function EmptyState({ glyph, title, hint, children }: Props) {
  const styles = useStyles();
  return (
    <Column gap="m" style={styles.empty}>
      <View style={styles.disc}>
        <Icon glyph={glyph} size={40} />
      </View>
      {title ? (
        <Text variant="heading" centred>
          {title}
        </Text>
      ) : null}
      {hint ? (
        <Text colour="soft" centred>
          {hint}
        </Text>
      ) : null}
      {children}
    </Column>
  );
}

const useStyles = createStylesHook((colours) => ({
  empty: { flexGrow: 1, justifyContent: 'center', paddingVertical: SPACE.l },
  disc: {
    alignSelf: 'center',
    marginBottom: SPACE.xs,
    padding: SPACE.xl,
    borderRadius: 56,
    backgroundColor: colours.accentTint,
  },
}));
