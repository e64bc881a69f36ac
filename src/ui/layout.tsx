import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { createStylesHook, useEnvironment } from './environment';
import { ICON_TILE_SIZE } from './IconTile';
import { BackgroundContext, useFills, useSurfaceStyle } from './surface';
import { Heading } from './Text';
import { SPACE, SURFACE_RADIUS } from './theme';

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

/** Equal columns, which stack when one would be narrower than `minColumnWidth` at this text size. */
export function SideBySide({
  minColumnWidth,
  children,
}: {
  minColumnWidth: number;
  children: ReactNode;
}) {
  const column = {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: minColumnWidth * useEnvironment().textScale,
  };
  return (
    <Row wraps gap="m" style={{ alignItems: 'flex-start' }}>
      {Children.map(children, (child) => (
        <View style={column}>{child}</View>
      ))}
    </Row>
  );
}

function Surface({ style, children, ...rest }: Props) {
  const styles = useStyles();
  const surfaceStyle = useSurfaceStyle();
  return (
    <Column style={[styles.surface, surfaceStyle, style]} {...rest}>
      <BackgroundContext value={useFills().surface}>{children}</BackgroundContext>
    </Column>
  );
}

export const Box = ({ style, ...rest }: Props) => (
  <Surface style={[{ padding: SPACE.l }, style]} {...rest} />
);

type ListBoxProps = Pick<ViewProps, 'role' | 'aria-label'> & {
  /** The rows start with icon tiles, which the separators leave clear. */
  hasIcons?: boolean;
  children: ReactNode;
};

/** A box of rows with separators between them. */
export function ListBox({ hasIcons, children, ...rest }: ListBoxProps) {
  const styles = useStyles();
  const { largeText } = useEnvironment();
  const separator = <View style={[styles.separator, hasIcons && !largeText && styles.afterIcon]} />;
  return (
    <Surface {...rest}>
      <View>
        {Children.map(
          children,
          (child) =>
            child && (
              <View>
                {child}
                {separator}
              </View>
            ),
        )}
      </View>
    </Surface>
  );
}

export const Section = ({ title, children }: { title: string; children: ReactNode }) => (
  <Column style={{ marginTop: SPACE.s }}>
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

const useStyles = createStylesHook((colours) => ({
  surface: { borderRadius: SURFACE_RADIUS, overflow: 'hidden' },
  // It lies just above its row, so the surface clips the first one.
  separator: {
    position: 'absolute',
    top: -1,
    left: SPACE.l,
    right: 0,
    height: 1,
    backgroundColor: colours.line,
  },
  afterIcon: { left: SPACE.l + ICON_TILE_SIZE + SPACE.m },
}));
