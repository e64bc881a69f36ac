import { View } from 'react-native';

import { createStylesHook } from '../environment';
import { Column } from '../layout';
import { Text } from '../Text';

/** `fraction` is between 0 and 1. */
export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Text variant="strong">{label}</Text>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </Column>
  );
}

const useStyles = createStylesHook((colours) => ({
  track: { height: 12, borderRadius: 6, overflow: 'hidden', backgroundColor: colours.line },
  fill: { height: '100%', backgroundColor: colours.accent },
}));
