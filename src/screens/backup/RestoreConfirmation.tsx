import { memo, useState } from 'react';

import { hasSameTablets } from '../../diary/amounts/amount';
import { later } from '../../diary/time/day';
import { restoreBackup } from '../../store/transfer/restore';
import type { Backup } from '../../transfer/backup/parseBackup';
import type { RestorePlan } from '../../transfer/backup/planRestore';
import { Button } from '../../ui/Button';
import { Choice } from '../../ui/chips';
import { useLocalization } from '../../ui/environment';
import { ListBox } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { ProgressBar } from '../../ui/ProgressBar';
import { FactRow, SwitchRow } from '../../ui/rows';
import { Text } from '../../ui/Text';
import { Page } from '../forms/Page';
import { useRoutes } from '../routes';
import { useAppState } from '../state/store';
import { useAction } from '../state/useAction';
import { useProgress } from '../state/useProgress';

export type RestoreCandidate = { backup: Backup; plan: RestorePlan };

const BackupSummary = memo(function BackupSummary({ backup }: { backup: Backup }) {
  const { t, f } = useLocalization();
  const { diary, exportedAt } = backup;
  const takenDoses = diary.intakes.filter(({ outcome }) => outcome === 'taken');
  const entryDates = [...takenDoses, ...diary.readings].map(({ date }) => date);
  return (
    <ListBox>
      <FactRow label={t.medicine.drug} value={f.medicine(diary.profile)} />
      {exportedAt && <FactRow label={t.restore.madeOn} value={f.instant(exportedAt, 'date')} />}
      {entryDates.length > 0 && (
        <FactRow label={t.restore.lastEntry} value={f.day(entryDates.reduce(later), 'date')} />
      )}
      <FactRow label={t.restore.takenDoses} value={String(takenDoses.length)} />
      <FactRow label={t.backup.readings} value={String(diary.readings.length)} />
    </ListBox>
  );
});

type Props = RestoreCandidate & { leaveScreen: (navigate: () => void) => void };

export function RestoreConfirmation({ backup, plan, leaveScreen }: Props) {
  const { t, f } = useLocalization();
  const messages = t.restore;
  const navigation = useRoutes();
  const runAction = useAction();
  const profile = useAppState((state) => state.profile);
  const hasDiary = profile !== null;
  const hasOtherTablets = hasDiary && !hasSameTablets(profile, backup.diary.profile);
  const [keepCurrentMedicine, setKeepCurrentMedicine] = useState<boolean>();
  const { progress, trackProgress } = useProgress();
  const [keepRecentDoses, setKeepRecentDoses] = useState(true);
  const lostEntryCount = plan.lostEntryCount + (keepRecentDoses ? 0 : plan.recentDoses.length);

  const confirmRestore = () =>
    runAction(async (store) => {
      await trackProgress((onProgress) =>
        restoreBackup(store, backup, { keepRecentDoses, keepCurrentMedicine }, onProgress),
      );
      // Without a previous diary, the navigator is remounted on Today.
      if (hasDiary) leaveScreen(() => navigation.popTo('Tabs', { screen: 'Today' }));
      return messages.complete;
    });

  const footer =
    progress === null ? (
      <Button
        kind={hasDiary ? 'danger' : 'main'}
        label={hasDiary ? messages.confirmReplace : messages.confirm}
        disabled={hasOtherTablets && keepCurrentMedicine === undefined}
        onPress={confirmRestore}
      />
    ) : (
      <ProgressBar label={messages.inProgress} fraction={progress} />
    );
  return (
    <Page title={messages.title} footer={footer}>
      <BackupSummary backup={backup} />
      {hasOtherTablets && (
        <Choice
          isVertical
          label={messages.whichTablets}
          options={[
            { value: true, label: f.medicine(profile) },
            { value: false, label: f.medicine(backup.diary.profile) },
          ]}
          value={keepCurrentMedicine}
          onChange={setKeepCurrentMedicine}
        />
      )}
      {plan.lostPauses.length > 0 && (
        <Notice attention message={messages.lostPause(plan.lostPauses.map(f.span).join('; '))} />
      )}
      {hasDiary && <Text>{messages.replaces}</Text>}
      {lostEntryCount > 0 && <Notice attention message={messages.lostEntries(lostEntryCount)} />}
      {plan.recentDoses.length > 0 && (
        <ListBox>
          <SwitchRow
            label={messages.keepRecentDoses}
            detail={plan.recentDoses.map(({ date }) => f.day(date, 'short')).join(', ')}
            value={keepRecentDoses}
            onChange={setKeepRecentDoses}
          />
        </ListBox>
      )}
    </Page>
  );
}
