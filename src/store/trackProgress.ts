import type { OnProgress } from '../batches';
import type { AppStore } from './state';

/** Publishes what `task` reports as the state's `progress`. A short task reports nothing. */
export async function trackProgress<Result>(
  { state }: Pick<AppStore, 'state'>,
  task: (onProgress: OnProgress) => Promise<Result>,
): Promise<Result> {
  let hasReported = false;
  try {
    return await task((progress) => {
      hasReported = true;
      state.setState({ progress });
    });
  } finally {
    if (hasReported) state.setState({ progress: null });
  }
}
