import { useState } from 'react';

import type { OnProgress } from '../../batches';

/** `progress` is null while no task runs, else the last fraction that the task reported. */
export function useProgress() {
  const [progress, setProgress] = useState<number | null>(null);
  async function trackProgress(task: (onProgress: OnProgress) => Promise<unknown>) {
    setProgress(0);
    try {
      await task(setProgress);
    } finally {
      setProgress(null);
    }
  }
  return { progress, trackProgress };
}
