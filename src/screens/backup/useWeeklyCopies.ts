import { useEffect } from 'react';

import type { AppStore } from '../../store/state';
import { writeDirectoryBackupIfDue } from '../../store/transfer/directoryBackup';
import { writeWeeklyCopyIfDue } from '../../store/transfer/safetyCopies';

const IDLE_DELAY_MS = 2000;

async function writeDueCopies(store: AppStore) {
  await writeWeeklyCopyIfDue(store);
  await writeDirectoryBackupIfDue(store);
}

/** Checks for due copies once the store has been idle after a start, a return or a save. */
export function useWeeklyCopies(store: AppStore): void {
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = store.state.subscribe(({ revision }, previous) => {
      if (revision === previous.revision) return;
      clearTimeout(timer);
      timer = setTimeout(() => void writeDueCopies(store), IDLE_DELAY_MS);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [store]);
}
