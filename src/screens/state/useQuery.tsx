import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback, useRef, useState } from 'react';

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

type Result<Data> = { data?: Data; failure?: ReactNode };

/**
 * Reads while the screen is in view, and again after each save. The last data stays until the
 * next is there. `argument` must keep its identity between renders.
 */
export function useQuery<Data, Argument>(
  query: (store: AppStore, argument: Argument) => Promise<Data>,
  argument: Argument,
): Result<Data> {
  const store = useAppStore();
  const [result, setResult] = useState<Result<Data>>({});
  const latest = useRef<{ argument: Argument; revision: number }>(null);
  useFocusEffect(
    useCallback(() => {
      function refresh() {
        const { revision } = store.state.getState();
        if (latest.current?.revision === revision && latest.current.argument === argument) return;
        const request = (latest.current = { argument, revision });
        void query(store, argument)
          .then((data) => ({ data }))
          .catch(() => ({ failure: <ReadFailure /> }))
          .then((next) => latest.current === request && setResult(next));
      }
      refresh();
      return store.state.subscribe(refresh);
    }, [store, query, argument]),
  );
  return result;
}
