import { useEffect } from 'react';

import type { AppStore } from '../../store/state';
import { writeWeeklyCopyIfDue } from '../../store/transfer/safetyCopies';

const IDLE_DELAY_MS = 2000;

/** Checks for a due copy once the store has been idle after a start, a return or a save. */
export function useWeeklySafetyCopy(store: AppStore): void {
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = store.state.subscribe(({ revision }, previous) => {
      if (revision === previous.revision) return;
      clearTimeout(timer);
      timer = setTimeout(() => void writeWeeklyCopyIfDue(store), IDLE_DELAY_MS);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [store]);
}
