import { useState } from 'react';

import { previewRestore, type RestorePreview, saveRestore } from '../../store/transfer/restore';
import type { RestoreOptions } from '../../transfer/backup/computeRestore';
import { Button } from '../../ui/Button';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { useLocalization } from '../../ui/environment';
import { ProgressBar } from '../../ui/indicators/ProgressBar';
import { Choice } from '../../ui/inputs/chips';
import { ListBox } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { SwitchRow } from '../../ui/rows';
import { Text } from '../../ui/Text';
import { Page } from '../forms/Page';
import { useRoutes } from '../routes';
import { useAppStore } from '../state/store';
import { useAction } from '../state/useAction';
import { useProgress } from '../state/useProgress';
import { BackupSummary } from './BackupSummary';
import { ComingWeek } from './ComingWeek';
import { UnusualEntriesQuestion } from './UnusualEntriesQuestion';

type Props = { initialPreview: RestorePreview; leaveScreen: (navigate: () => void) => void };

export function RestoreConfirmation({ initialPreview, leaveScreen }: Props) {
  const { t, f } = useLocalization();
  const messages = t.restore;
  const store = useAppStore();
  const navigation = useRoutes();
  const runAction = useAction();
  const { askConfirmation } = useDialogs();
  const { progress, trackProgress } = useProgress();
  const [preview, setPreview] = useState(initialPreview);
  const { backup, target, options } = preview.request;
  const { isOtherDiary, otherMedicine, unusual, lostPauses, lostEntryCount, recentDoseDates } =
    preview;
  const hasDiary = target.current !== null;
  const hasUnusual = unusual.amounts.length + unusual.futureIntakes.length > 0;
  const hasOpenQuestion =
    (hasUnusual && options.removeUnusual === undefined) ||
    (otherMedicine !== null && options.keepCurrentMedicine === undefined);

  const { patientName } = backup.diary.profile;
  const otherDiaryQuestion = {
    title: t.restoreCheck.otherDiaryQuestion,
    message: patientName
      ? t.restoreCheck.otherDiaryOwner(patientName)
      : t.restoreCheck.otherDiaryUnnamed,
  };

  const setOptions = (nextOptions: RestoreOptions) =>
    runAction(async () =>
      setPreview(await previewRestore(store, { backup, target, options: nextOptions })),
    );

  const confirmRestore = () =>
    runAction(async () => {
      if (isOtherDiary && !(await askConfirmation(otherDiaryQuestion, messages.confirmReplace)))
        return null;
      await trackProgress((onProgress) => saveRestore(store, preview, onProgress));
      // Without a previous diary, the navigator is remounted on Today.
      if (hasDiary) leaveScreen(() => navigation.popTo('Tabs', { screen: 'Today' }));
      return messages.complete;
    });

  const footer =
    progress === null ? (
      <Button
        kind={hasDiary ? 'danger' : 'main'}
        label={hasDiary ? messages.confirmReplace : messages.confirm}
        disabled={hasOpenQuestion}
        onPress={confirmRestore}
      />
    ) : (
      <ProgressBar label={messages.inProgress} fraction={progress} />
    );
  return (
    <Page title={messages.title} footer={footer}>
      {isOtherDiary && <Notice attention message={t.restoreCheck.otherDiary} />}
      {hasUnusual && (
        <UnusualEntriesQuestion
          unusual={unusual}
          removeUnusual={options.removeUnusual}
          onChange={(removeUnusual) => setOptions({ ...options, removeUnusual })}
        />
      )}
      {otherMedicine && (
        <Choice
          isVertical
          label={messages.whichTablets}
          options={[
            { value: true, label: f.formatMedicine(otherMedicine) },
            { value: false, label: f.formatMedicine(backup.diary.profile) },
          ]}
          value={options.keepCurrentMedicine}
          onChange={(keepCurrentMedicine) => setOptions({ ...options, keepCurrentMedicine })}
        />
      )}
      {!isOtherDiary && preview.comingWeek.some(({ isChanged }) => isChanged) && (
        <Notice attention message={t.restoreCheck.changesDoses} />
      )}
      {lostPauses.length > 0 && (
        <Notice attention message={messages.lostPause(lostPauses.map(f.formatSpan).join('; '))} />
      )}
      <BackupSummary backup={backup} />
      <ComingWeek days={preview.comingWeek} restoredProfile={preview.diary.profile} />
      {!!lostEntryCount && <Notice attention message={messages.lostEntries(lostEntryCount)} />}
      {recentDoseDates.length > 0 && (
        <ListBox>
          <SwitchRow
            label={messages.keepRecentDoses}
            detail={recentDoseDates.map((date) => f.formatDay(date, 'short')).join(', ')}
            value={options.keepRecentDoses}
            onChange={(keepRecentDoses) => setOptions({ ...options, keepRecentDoses })}
          />
        </ListBox>
      )}
      {hasDiary && <Text>{messages.replaces}</Text>}
    </Page>
  );
}
