import Folder from 'lucide-react-native/icons/folder';

import { stopDirectoryBackups } from '../../store/transfer/directoryBackup';
import { useEnvironment, useLocalization } from '../../ui/environment';
import { Column, ListBox } from '../../ui/layout';
import { LinkRow, SwitchRow } from '../../ui/rows';
import { Hint } from '../../ui/Text';
import { useAppState } from '../state/store';
import { useAction } from '../state/useAction';
import { useBackupActions } from './useBackupActions';

export function WeeklyBackupSection() {
  const messages = useLocalization().t.weeklyBackup;
  const { device } = useEnvironment();
  const runAction = useAction();
  const { chooseDirectory } = useBackupActions();
  const directory = useAppState(({ deviceState }) => deviceState.backupDirectory);
  if (!device.files.backupDirectories) return null;
  return (
    <Column>
      <ListBox>
        <SwitchRow
          label={messages.title}
          value={directory !== null}
          onChange={(isOn) => runAction(isOn ? chooseDirectory : stopDirectoryBackups)}
        />
        {directory && (
          <LinkRow
            glyph={Folder}
            label={messages.directory}
            detail={directory.name}
            onPress={() => runAction(chooseDirectory)}
          />
        )}
      </ListBox>
      <Hint>{messages.hint}</Hint>
    </Column>
  );
}
