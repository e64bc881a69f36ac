import { keepPreviousData, notifyManager, QueryCache, QueryClient } from '@tanstack/react-query';

import type { Device } from '../../device';

// The default scheduler is a timer, which delays every result by up to a frame.
notifyManager.setScheduler(queueMicrotask);

export const createQueryClient = ({ logError }: Device) =>
  new QueryClient({
    queryCache: new QueryCache({ onError: (error) => logError(error) }),
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        // A key includes the diary's revision, so its result never changes, and is of no use
        // once no screen shows it.
        staleTime: Infinity,
        gcTime: 0,
        structuralSharing: false,
        // Without data, an open form would unmount during a re-read and lose its input.
        placeholderData: keepPreviousData,
      },
    },
  });
