import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useEffect, useEffectEvent, useState } from 'react';

import type { AppStore } from '../../store/state';
import {
  previewRestore,
  readRestoreTarget,
  readSafetyCopy,
  type RestorePreview,
} from '../../store/transfer/restore';
import { listSafetyCopies } from '../../store/transfer/safetyCopies';
import type { Backup } from '../../transfer/backup/parseBackup';
import { Button } from '../../ui/Button';
import { useLocalization } from '../../ui/environment';
import { Intro } from '../../ui/Intro';
import { ListBox, Section } from '../../ui/layout';
import { LinkRow } from '../../ui/rows';
import { Page } from '../forms/Page';
import { useLeaveGuard } from '../forms/useLeaveGuard';
import type { RouteProps } from '../routes';
import { useAction } from '../state/useAction';
import { useQuery } from '../state/useQuery';
import { RestoreConfirmation } from './RestoreConfirmation';
import { usePickBackup } from './usePickBackup';

const readCopies = (store: AppStore) => listSafetyCopies(store.device.files);

export function RestoreScreen({ route }: RouteProps<'Restore'>) {
  const { t, f } = useLocalization();
  const messages = t.restore;
  const runAction = useAction(messages.unreadable);
  const { data: copies = [], failure } = useQuery(readCopies, undefined);
  const [preview, setPreview] = useState<RestorePreview | null>(null);
  const leaveScreen = useLeaveGuard(false, preview && (() => setPreview(null)));
  const pickBackup = usePickBackup();

  const selectBackup = (loadBackup: (store: AppStore) => Promise<Backup | null>) =>
    runAction(async (store) => {
      const backup = await loadBackup(store);
      if (!backup) return;
      const target = await readRestoreTarget(store);
      setPreview(
        await previewRestore(store, { backup, target, options: { keepRecentDoses: true } }),
      );
    });

  const passedBackup = route.params?.backup;
  const openBackup = useEffectEvent((backup: Backup) =>
    selectBackup(() => Promise.resolve(backup)),
  );
  useEffect(() => {
    if (passedBackup) void openBackup(passedBackup);
  }, [passedBackup]);

  if (preview) return <RestoreConfirmation initialPreview={preview} leaveScreen={leaveScreen} />;

  const footer = (
    <Button kind="main" label={t.csvImport.chooseFile} onPress={() => selectBackup(pickBackup)} />
  );
  return (
    <Page title={messages.title} footer={footer}>
      <Intro glyph={RotateCcw} message={messages.intro} />
      {failure}
      {copies.length > 0 && (
        <Section title={messages.copies}>
          <ListBox>
            {copies.map(({ name, day, time, reason }) => (
              <LinkRow
                key={name}
                label={`${f.formatDay(day, 'date')}, ${f.formatTime(time)}`}
                detail={messages.copyReasons[reason]}
                onPress={() => selectBackup((store) => readSafetyCopy(store, name))}
              />
            ))}
          </ListBox>
        </Section>
      )}
    </Page>
  );
}
