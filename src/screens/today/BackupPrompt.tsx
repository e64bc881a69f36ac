import Save from 'lucide-react-native/icons/save';

import { isDue } from '../../diary/plan/dose';
import { postponeBackup, readIsBackupOverdue } from '../../store/maintenance';
import { useDialogs } from '../../ui/dialogs';
import { useLocalization } from '../../ui/environment';
import { ListBox } from '../../ui/layout';
import { LinkRow } from '../../ui/rows';
import { useBackupActions } from '../backup/useBackupActions';
import { useAppState } from '../state/store';
import { type Action, useAction } from '../state/useAction';
import { useQuery } from '../state/useQuery';

const postpone: Action = async (store) => void (await postponeBackup(store));

function OverdueBackupRow() {
  const { t } = useLocalization();
  const messages = t.backupPrompt;
  const { ask } = useDialogs();
  const runAction = useAction();
  const { saveFile, shareFile, chooseDirectory } = useBackupActions();
  const { data: isOverdue } = useQuery(readIsBackupOverdue, undefined);
  if (!isOverdue) return null;

  const askForBackup: Action = async (store) => {
    const weeklyAnswer = { label: t.weeklyBackup.title, value: chooseDirectory };
    const action = await ask<Action>({ title: messages.title, message: t.backup.intro }, [
      { label: t.backup.save, value: saveFile, kind: 'main' },
      { label: t.backup.share, value: shareFile },
      ...(store.device.files.backupDirectories ? [weeklyAnswer] : []),
      { label: messages.postpone, value: postpone },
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

/** Stays away while today's dose is unconfirmed, so that nothing competes with it. */
export function BackupPrompt() {
  const isDoseDue = useAppState(({ overview, now }) =>
    overview.doses.some((dose) => dose.date === now.day && isDue(dose)),
  );
  return isDoseDue ? null : <OverdueBackupRow />;
}
