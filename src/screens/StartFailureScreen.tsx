import { Button } from '../ui/Button';
import { useLocalization } from '../ui/environment';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { useAppState } from './state/store';
import { useAction } from './state/useAction';

/** Unlike the recovery screen, it offers nothing that replaces the diary. */
export function StartFailureScreen() {
  const { t } = useLocalization();
  const isStorageFull = useAppState(({ phase }) => phase === 'storageFull');
  const runAction = useAction();
  const retryOpen = () => runAction((store) => store.open());
  return (
    <Screen
      title={t.failures.startTitle}
      footer={<Button kind="main" label={t.common.tryAgain} onPress={retryOpen} />}
    >
      <Notice message={t.failures[isStorageFull ? 'storageFull' : 'unexpected']} />
    </Screen>
  );
}
