import type { ReactNode } from 'react';

import { themed, useEnvironment } from './environment';
import { type Glyph, Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { RADIUS, SPACE } from './theme';
import { Touchable } from './Touchable';

const INK = { main: 'onAccent', outlined: 'accent', plain: 'accent', danger: 'danger' } as const;

export type ButtonKind = keyof typeof INK;

type Props = {
  label: string;
  onPress: () => unknown;
  kind?: ButtonKind;
  glyph?: Glyph;
  disabled?: boolean;
};

export function Button({ kind = 'outlined', glyph, grows, ...rest }: Props & { grows?: boolean }) {
  const styles = useStyles();
  const { largeText } = useEnvironment();
  return (
    <Touchable
      style={[styles.button, styles.worded, styles[kind], grows && styles.grows]}
      {...rest}
    >
      {glyph && !largeText && <Icon glyph={glyph} colour={INK[kind]} size={22} />}
      <Text variant="strong" colour={INK[kind]} centred>
        {rest.label}
      </Text>
    </Touchable>
  );
}

export function IconButton({ kind = 'plain', glyph, ...rest }: Props & { glyph: Glyph }) {
  const styles = useStyles();
  return (
    <Touchable style={[styles.button, styles[kind]]} {...rest}>
      <Icon glyph={glyph} colour={INK[kind]} />
    </Touchable>
  );
}

/** For buttons that grow: side by side where they fit, else one above the other. */
export const ButtonRow = ({ children }: { children: ReactNode }) => <Row wraps>{children}</Row>;

const useStyles = themed((colours) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    borderRadius: RADIUS,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  worded: { minHeight: 52, paddingHorizontal: SPACE.m, paddingVertical: SPACE.s },
  grows: { flexGrow: 1 },
  main: { backgroundColor: colours.accent },
  outlined: { backgroundColor: colours.box, borderColor: colours.accent },
  plain: {},
  danger: { backgroundColor: colours.box, borderColor: colours.danger },
}));
