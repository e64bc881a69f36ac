import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { themed, useEnvironment } from './environment';
import { Heading } from './Text';
import { RADIUS, SPACE } from './theme';

type Props = ViewProps & { gap?: keyof typeof SPACE };

export const Column = ({ gap = 's', style, ...rest }: Props) => (
  <View style={[{ gap: SPACE[gap] }, style]} {...rest} />
);

type RowProps = Props & {
  /** Breaks onto more lines when its parts do not fit. */
  wraps?: boolean;
  spread?: boolean;
};

export const Row = ({ wraps, spread, style, ...rest }: RowProps) => (
  <Column style={[rows.row, wraps && rows.wraps, spread && rows.spread, style]} {...rest} />
);

/** Equal columns, which stack when one would be narrower than `least` at this text size. */
export function SideBySide({ least, children }: { least: number; children: ReactNode }) {
  const column = { flexGrow: 1, flexShrink: 1, flexBasis: least * useEnvironment().textScale };
  return (
    <Row wraps gap="m" style={{ alignItems: 'flex-start' }}>
      {Children.map(children, (child) => (
        <View style={column}>{child}</View>
      ))}
    </Row>
  );
}

export function Box({ style, ...rest }: Props) {
  const styles = useStyles();
  return <Column style={[styles.box, styles.padded, style]} {...rest} />;
}

/** A box of rows with lines between them. */
export function ListBox({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <View style={styles.hidesFirstLine}>
        {Children.map(children, (child) => child && <View style={styles.line}>{child}</View>)}
      </View>
    </View>
  );
}

export const Section = ({ title, children }: { title: string; children: ReactNode }) => (
  <Column>
    <Heading>{title}</Heading>
    {children}
  </Column>
);

/** A screen reader says the label in place of the parts. */
export const Spoken = ({ label, ...rest }: ViewProps & { label: string }) => (
  <View accessible role="group" aria-label={label} {...rest} />
);

const rows = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  wraps: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});

const useStyles = themed((colours) => ({
  box: {
    backgroundColor: colours.box,
    borderColor: colours.line,
    borderWidth: 1,
    borderRadius: RADIUS,
    overflow: 'hidden',
  },
  padded: { padding: SPACE.m },
  line: { borderTopColor: colours.line, borderTopWidth: 1 },
  hidesFirstLine: { marginTop: -1 },
}));
