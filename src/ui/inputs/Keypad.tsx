import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../environment';
import { useSurfaceStyle } from '../surface';
import { RADIUS, SPACE } from '../theme';
import { Touchable, type TouchableProps } from '../Touchable';

export const KEY_GAP = 6;

export function Key({ isTinted, style, ...rest }: TouchableProps & { isTinted?: boolean }) {
  const styles = useStyles();
  const surfaceStyle = useSurfaceStyle();
  return (
    <Touchable
      hasHaptic
      feedback="highlight"
      style={[styles.key, surfaceStyle, isTinted && styles.tinted, style]}
      {...rest}
    />
  );
}

/** Lays `children` out in equal columns. */
export function KeyGrid({ columnCount, children }: { columnCount: number; children: ReactNode }) {
  const styles = useStyles();
  // Rounded down, so that the last column never wraps.
  const width = `${Math.floor(1000 / columnCount - 0.5) / 10}%` as const;
  return (
    <View style={styles.grid}>
      {Children.map(children, (child) => (
        <View style={[styles.gridCell, { width }]}>{child}</View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colours) => ({
  key: {
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs / 2,
    borderRadius: RADIUS,
    boxShadow: `0 1.5px 0 ${colours.outline}`,
  },
  tinted: { backgroundColor: colours.accentTint },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -KEY_GAP / 2 },
  gridCell: { padding: KEY_GAP / 2 },
}));
