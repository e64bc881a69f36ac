import { startNewDiary } from '../../store/maintenance';
import { Button } from '../../ui/Button';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { useLocalization } from '../../ui/environment';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import type { RouteProps } from '../routes';
import { useAppState } from '../state/store';
import { useAction } from '../state/useAction';

export function RecoveryScreen({ navigation }: RouteProps<'Recovery'>) {
  const { t } = useLocalization();
  const messages = t.recovery;
  const { askConfirmation } = useDialogs();
  const runAction = useAction();
  const isNewer = useAppState(({ phase }) => phase === 'newer');

  const confirmNewDiary = () =>
    runAction(async (store) => {
      const question = { title: messages.startNew, message: messages.startNewMessage };
      if (await askConfirmation(question, t.common.continue)) await startNewDiary(store);
    });

  const footer = (
    <>
      <Button kind="main" label={t.restore.title} onPress={() => navigation.navigate('Restore')} />
      <Button label={t.common.tryAgain} onPress={() => runAction((store) => store.open())} />
      <Button kind="plain" label={messages.startNew} onPress={confirmNewDiary} />
    </>
  );
  return (
    <Screen title={messages.title} footer={footer}>
      <Notice attention message={isNewer ? messages.newer : messages.damaged} />
    </Screen>
  );
}
