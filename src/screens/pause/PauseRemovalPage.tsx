import type { PauseEntry } from '../../diary/plan/pause';
import { deletePause, previewPauseRemoval } from '../../store/plan/pause';
import { Button } from '../../ui/Button';
import { useLocalization } from '../../ui/environment';
import { Hint, Text } from '../../ui/Text';
import { Page } from '../forms/Page';
import { useSaveWithPastDays } from '../intake/useSaveWithPastDays';
import { useAction } from '../state/useAction';
import { useQuery } from '../state/useQuery';
import { PauseReviewSections } from './PauseReviewSections';

export function PauseRemovalPage({
  entry,
  onRemoved,
}: {
  entry: PauseEntry;
  onRemoved: () => void;
}) {
  const { t, f } = useLocalization();
  const messages = t.pause;
  const runAction = useAction();
  const saveWithPastDays = useSaveWithPastDays();
  const { data: review, failure } = useQuery(previewPauseRemoval, entry);

  const submitRemoval = () =>
    runAction(async (store) => {
      const pastDays = review?.pastDoses.map(({ date }) => date) ?? [];
      const isSaved = await saveWithPastDays(pastDays, (answers) =>
        deletePause(store, entry, answers),
      );
      if (!isSaved) return null;
      onRemoved();
      return messages.removed;
    });

  return (
    <Page
      title={messages.removeTitle}
      footer={
        <Button kind="danger" label={messages.remove} disabled={!review} onPress={submitRemoval} />
      }
    >
      <Text variant="strong">{f.formatSpan(entry)}</Text>
      <Hint>{entry.id === null ? messages.skipRun : messages.removeMessage}</Hint>
      {review ? <PauseReviewSections review={review} /> : failure}
    </Page>
  );
}
