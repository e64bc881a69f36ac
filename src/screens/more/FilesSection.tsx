import FileInput from 'lucide-react-native/icons/file-input';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Save from 'lucide-react-native/icons/save';
import Table from 'lucide-react-native/icons/table';
import Undo from 'lucide-react-native/icons/undo-2';

import { readIsBackupOverdue } from '../../store/maintenance';
import { useLocalization } from '../../ui/environment';
import { ListBox, Section } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { LinkRow } from '../../ui/rows';
import { Hint } from '../../ui/Text';
import { useLastBackupText } from '../backup/useLastBackupText';
import { useUndoTransfer } from '../backup/useUndoTransfer';
import { useRoutes } from '../routes';
import { useAppState } from '../state/store';
import { useQuery } from '../state/useQuery';

export function FilesSection() {
  const { t } = useLocalization();
  const { navigate } = useRoutes();
  const lastBackup = useLastBackupText();
  const { data: isOverdue } = useQuery(readIsBackupOverdue, undefined);
  const undo = useUndoTransfer();
  const hasSafetyCopyFailed = useAppState((state) => state.hasSafetyCopyFailed);

  return (
    <Section title={t.more.files}>
      {isOverdue && <Notice message={t.backup.overdue} />}
      {hasSafetyCopyFailed && <Notice attention message={t.restore.copyFailed} />}
      <ListBox hasIcons>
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
      </ListBox>
      <Hint>{t.common.onlyOnThisPhone}</Hint>
    </Section>
  );
}
