import { useFocusEffect } from '@react-navigation/native';
import { useQuery as useReactQuery } from '@tanstack/react-query';
import { type ReactNode, useCallback, useState } from 'react';

import type { AppStore } from '../../store/state';
import { Button } from '../../ui/Button';
import { useLocalization } from '../../ui/environment';
import { Notice } from '../../ui/Notice';
import { useAppStore } from './store';

export function ReadFailure() {
  const { t } = useLocalization();
  const { refreshState } = useAppStore();
  return (
    <Notice attention message={t.failures.read}>
      <Button label={t.common.tryAgain} onPress={refreshState} />
    </Notice>
  );
}

const objectIds = new WeakMap<object, number>();
let nextObjectId = 0;

/**
 * Keys a function or an object by identity. A minified function has no unique name, and hashing
 * an import's whole table on every render would be slow.
 */
function getKeyPart(value: unknown) {
  if (value === null || (typeof value !== 'object' && typeof value !== 'function')) return value;
  if (!objectIds.has(value)) objectIds.set(value, nextObjectId++);
  return { objectId: objectIds.get(value) };
}

/** Follows the diary's revision only while the screen is in view. */
function useFocusedRevision({ state }: AppStore): number {
  const [revision, setRevision] = useState(state.getState().revision);
  useFocusEffect(
    useCallback(() => {
      setRevision(state.getState().revision);
      return state.subscribe((current) => setRevision(current.revision));
    }, [state]),
  );
  return revision;
}

/**
 * Calls `read`, and again after each save while the screen is in view. The previous data stays
 * only while the next read is running. `argument` must keep its identity between renders.
 */
export function useQuery<Data, Argument>(
  read: (store: AppStore, argument: Argument) => Promise<Data>,
  argument: Argument,
): { data?: Data; failure?: ReactNode } {
  const store = useAppStore();
  const revision = useFocusedRevision(store);
  const { data: result, isError } = useReactQuery({
    queryKey: [getKeyPart(read), getKeyPart(argument), revision],
    // The wrapper lets `read` return undefined, which React Query treats as an error.
    queryFn: async () => ({ data: await read(store, argument) }),
  });
  return isError ? { failure: <ReadFailure /> } : { data: result?.data };
}
