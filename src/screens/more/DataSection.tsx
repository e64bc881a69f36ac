import FileInput from 'lucide-react-native/icons/file-input';
import Lock from 'lucide-react-native/icons/lock';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Save from 'lucide-react-native/icons/save';
import Table from 'lucide-react-native/icons/table';
import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';

import { eraseAllData, readIsBackupOverdue } from '../../store/maintenance';
import { useDialogs } from '../../ui/dialogs';
import { useLocalization } from '../../ui/environment';
import { ListBox, Section } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { LinkRow } from '../../ui/rows';
import { Hint } from '../../ui/Text';
import { useLastBackupText } from '../backup/useLastBackupText';
import { useUndoTransfer } from '../backup/useUndoTransfer';
import { useRoutes } from '../routes';
import { useAppState } from '../state/store';
import { useAction } from '../state/useAction';
import { useQuery } from '../state/useQuery';

export function DataSection() {
  const { t } = useLocalization();
  const { navigate } = useRoutes();
  const { confirm } = useDialogs();
  const runAction = useAction();
  const lastBackup = useLastBackupText();
  const { data: isOverdue } = useQuery(readIsBackupOverdue, undefined);
  const undo = useUndoTransfer();
  const hasLock = useAppState(({ deviceState }) => deviceState.lock !== null);
  const hasSafetyCopyFailed = useAppState((state) => state.hasSafetyCopyFailed);

  const confirmErase = () =>
    runAction(async (store) => {
      if (!(await confirm({ title: t.erase.question, message: t.erase.message }, t.erase.confirm)))
        return null;
      await eraseAllData(store);
      return t.erase.complete;
    });

  return (
    <Section title={t.more.data}>
      {isOverdue && <Notice message={t.backup.overdue} />}
      {hasSafetyCopyFailed && <Notice attention message={t.restore.copyFailed} />}
      <ListBox>
        <LinkRow
          glyph={Save}
          label={t.backup.title}
          detail={t.common.labelled(t.backup.last, lastBackup)}
          onPress={() => navigate('Backup')}
        />
        <LinkRow glyph={RotateCcw} label={t.restore.title} onPress={() => navigate('Restore')} />
        <LinkRow glyph={FileInput} label={t.csvImport.title} onPress={() => navigate('Import')} />
        {undo && <LinkRow glyph={Undo} detail={t.undoTransfer.hint} {...undo} />}
        <LinkRow glyph={Table} label={t.backup.csvTitle} onPress={() => navigate('CsvExport')} />
        <LinkRow
          glyph={Lock}
          label={t.lock.title}
          detail={hasLock ? t.lock.on : t.lock.off}
          onPress={() => navigate('LockSettings')}
        />
        <LinkRow glyph={Trash} label={t.erase.title} onPress={confirmErase} />
      </ListBox>
      <Hint>{t.common.onlyOnThisPhone}</Hint>
    </Section>
  );
}
