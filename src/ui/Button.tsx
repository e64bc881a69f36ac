import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useEnvironment } from './environment';
import { type Glyph, Icon } from './Icon';
import { Row } from './layout';
import { useFills } from './surface';
import { Text } from './Text';
import { CAPSULE_RADIUS, SPACE } from './theme';
import { Touchable } from './Touchable';

const LABEL_COLOURS = {
  main: 'onAccent',
  tinted: 'accent',
  plain: 'accent',
  danger: 'danger',
} as const;

export type ButtonKind = keyof typeof LABEL_COLOURS;

type Props = {
  label: string;
  onPress: () => unknown;
  kind?: ButtonKind;
  glyph?: Glyph;
  disabled?: boolean;
};

function useFillStyle(kind: ButtonKind) {
  const { colours } = useEnvironment();
  const fills = useFills();
  if (kind === 'plain') return null;
  return { backgroundColor: colours[kind === 'main' ? 'accent' : fills[kind]] };
}

export function Button({ kind = 'tinted', glyph, grows, ...rest }: Props & { grows?: boolean }) {
  const fillStyle = useFillStyle(kind);
  const { largeText } = useEnvironment();
  return (
    <Touchable
      style={[
        styles.button,
        styles.labelled,
        largeText && styles.narrow,
        fillStyle,
        grows && styles.grows,
      ]}
      {...rest}
    >
      {glyph && !largeText && <Icon glyph={glyph} colour={LABEL_COLOURS[kind]} size={22} />}
      <Text variant="strong" colour={LABEL_COLOURS[kind]} centred>
        {rest.label}
      </Text>
    </Touchable>
  );
}

export function IconButton({ kind = 'plain', glyph, ...rest }: Props & { glyph: Glyph }) {
  const fillStyle = useFillStyle(kind);
  return (
    <Touchable style={[styles.button, fillStyle]} {...rest}>
      <Icon glyph={glyph} colour={LABEL_COLOURS[kind]} />
    </Touchable>
  );
}

/** For buttons that grow: side by side where they fit, else one above the other. */
export const ButtonRow = ({ children }: { children: ReactNode }) => <Row wraps>{children}</Row>;

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    borderRadius: CAPSULE_RADIUS,
  },
  labelled: { minHeight: 52, paddingHorizontal: SPACE.l, paddingVertical: SPACE.s },
  narrow: { paddingHorizontal: SPACE.m },
  grows: { flexGrow: 1 },
});
