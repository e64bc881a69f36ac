import Save from 'lucide-react-native/icons/save';

import { postponeBackup } from '../../../store/maintenance';
import { useDialogs } from '../../../ui/dialogs/dialogs';
import { useLocalization } from '../../../ui/environment';
import { ListBox } from '../../../ui/layout';
import { LinkRow } from '../../../ui/rows';
import { useBackupActions } from '../../backup/useBackupActions';
import { type Action, useAction } from '../../state/useAction';

const postponePrompt: Action = async (store) => void (await postponeBackup(store));

export function BackupPrompt() {
  const { t } = useLocalization();
  const messages = t.backupPrompt;
  const { askChoice } = useDialogs();
  const runAction = useAction();
  const { saveFile, shareFile, chooseDirectory } = useBackupActions();

  const askForBackup: Action = async (store) => {
    const weeklyAnswer = { label: t.weeklyBackup.title, value: chooseDirectory };
    const action = await askChoice<Action>({ title: messages.title, message: t.backup.intro }, [
      { label: t.backup.save, value: saveFile, kind: 'main' },
      { label: t.backup.share, value: shareFile },
      ...(store.device.files.backupDirectories ? [weeklyAnswer] : []),
      { label: messages.postpone, value: postponePrompt },
    ]);
    return action?.(store);
  };
  return (
    <ListBox>
      <LinkRow
        glyph={Save}
        label={messages.title}
        detail={t.backup.overdue}
        onPress={() => runAction(askForBackup)}
      />
    </ListBox>
  );
}
