import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { useEnvironment } from './environment';
import { MOTION_DURATION_MS } from './theme';

/** Returns a value that runs from 0 to 1 on mount. With reduced motion, it starts at 1. */
export function useEntrance(): Animated.Value {
  const { reducesMotion } = useEnvironment();
  const [progress] = useState(() => new Animated.Value(reducesMotion ? 1 : 0));
  useEffect(() => {
    if (reducesMotion) return;
    Animated.timing(progress, {
      toValue: 1,
      duration: MOTION_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    }).start();
  }, [progress, reducesMotion]);
  return progress;
}
