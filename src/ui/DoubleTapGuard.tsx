import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useDoubleTapGuard } from './useDoubleTapGuard';

/** Fills its parent, and applies `useDoubleTapGuard` to `children`. */
export function DoubleTapGuard(props: { contentKey: number | string; children: ReactNode }) {
  const guardStyle = useDoubleTapGuard(props.contentKey);
  return (
    <View collapsable={false} style={[{ flex: 1 }, guardStyle]}>
      {props.children}
    </View>
  );
}
