import { useEffect, useState } from 'react';

import { useEnvironment } from './environment';

/**
 * Returns a style that ignores touches for the double-tap timeout after each change of
 * `contentKey`, so that an unintended second tap cannot hit what the first one revealed.
 * A `contentKey` of 0 is never guarded.
 */
export function useDoubleTapGuard(contentKey: number | string) {
  const { doubleTapTimeoutMs } = useEnvironment().device;
  const [unguardedKey, setUnguardedKey] = useState<number | string>(0);
  const isGuarded = doubleTapTimeoutMs > 0 && unguardedKey !== contentKey;
  useEffect(() => {
    if (!isGuarded) return undefined;
    const timer = setTimeout(() => setUnguardedKey(contentKey), doubleTapTimeoutMs);
    return () => clearTimeout(timer);
  }, [isGuarded, contentKey, doubleTapTimeoutMs]);
  return isGuarded && ({ pointerEvents: 'none' } as const);
}
