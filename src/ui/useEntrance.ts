import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { useEnvironment } from './environment';
import { MOTION_DURATION_MS } from './theme';

/** Runs from 0 to 1 on mount. It stays at 1 with reduced motion, or unless `isEnabled`. */
export function useEntrance(isEnabled = true): Animated.Value {
  const { reducesMotion } = useEnvironment();
  const [isAnimated] = useState(isEnabled && !reducesMotion);
  const [progress] = useState(() => new Animated.Value(isAnimated ? 0 : 1));
  useEffect(() => {
    if (!isAnimated) return;
    Animated.timing(progress, {
      toValue: 1,
      duration: MOTION_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    }).start();
  }, [progress, isAnimated]);
  return progress;
}
