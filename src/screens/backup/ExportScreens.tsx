import Save from 'lucide-react-native/icons/save';
import Table from 'lucide-react-native/icons/table';
import type { ReactNode } from 'react';

import type { AppStore } from '../../store/state';
import { createCsvFile, saveVerifiedFile } from '../../store/transfer/exportFiles';
import { Button } from '../../ui/Button';
import { useLocalization } from '../../ui/environment';
import { Intro } from '../../ui/Intro';
import { ListBox } from '../../ui/layout';
import { FactRow } from '../../ui/rows';
import { Page } from '../forms/Page';
import { type Action, useAction } from '../state/useAction';
import { useBackupActions } from './useBackupActions';
import { useLastBackupText } from './useLastBackupText';
import { WeeklyBackupSection } from './WeeklyBackupSection';

type Props = { title: string; saveFile: Action; shareFile: Action; children: ReactNode };

function ExportPage({ title, saveFile, shareFile, children }: Props) {
  const { t } = useLocalization();
  const runAction = useAction();
  const footer = (
    <>
      <Button kind="main" label={t.backup.save} onPress={() => runAction(saveFile)} />
      <Button label={t.backup.share} onPress={() => runAction(shareFile)} />
    </>
  );
  return (
    <Page title={title} footer={footer}>
      {children}
    </Page>
  );
}

export function BackupScreen() {
  const { t } = useLocalization();
  const messages = t.backup;
  const { saveFile, shareFile } = useBackupActions();
  return (
    <ExportPage title={messages.title} saveFile={saveFile} shareFile={shareFile}>
      <Intro glyph={Save} message={messages.intro} hint={t.common.onlyOnThisPhone} />
      <ListBox>
        <FactRow label={messages.last} value={useLastBackupText()} />
      </ListBox>
      <WeeklyBackupSection />
    </ExportPage>
  );
}

export function CsvExportScreen() {
  const messages = useLocalization().t.backup;

  async function saveCsv(store: AppStore) {
    const isSaved = await saveVerifiedFile(store, await createCsvFile(store));
    return isSaved ? messages.csvSaved : null;
  }

  return (
    <ExportPage
      title={messages.csvTitle}
      saveFile={saveCsv}
      shareFile={async (store) => store.device.files.share(await createCsvFile(store))}
    >
      <Intro glyph={Table} message={messages.csvIntro} />
    </ExportPage>
  );
}
