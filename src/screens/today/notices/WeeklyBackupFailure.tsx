import { backUpToDirectory } from '../../../store/transfer/directoryBackup';
import { Button, ButtonRow } from '../../../ui/Button';
import { useLocalization } from '../../../ui/environment';
import { Notice } from '../../../ui/Notice';
import { useRoutes } from '../../routes';
import { useAppState } from '../../state/store';
import { useAction } from '../../state/useAction';

export function WeeklyBackupFailure() {
  const { t } = useLocalization();
  const { navigate } = useRoutes();
  const runAction = useAction();
  const directory = useAppState(
    ({ directoryBackupFailedOn, deviceState }) =>
      directoryBackupFailedOn && deviceState.backupDirectory,
  );
  if (!directory) return null;

  const retryBackup = () =>
    runAction(async (store) => {
      await backUpToDirectory(store, directory);
      return t.backup.saved;
    });
  return (
    <Notice attention message={t.weeklyBackup.failed(directory.name)}>
      <ButtonRow>
        <Button grows label={t.common.tryAgain} onPress={retryBackup} />
        <Button grows label={t.weeklyBackup.change} onPress={() => navigate('Backup')} />
      </ButtonRow>
    </Notice>
  );
}
