import type { PauseEntry } from '../../diary/plan/pause';
import { deletePause, previewPauseRemoval, readUpcomingPauses } from '../../store/plan/pause';
import { CappedList } from '../../ui/CappedList';
import { useDialogs } from '../../ui/dialogs';
import { useLocalization } from '../../ui/environment';
import { Field } from '../../ui/Field';
import { LinkRow } from '../../ui/rows';
import { useProfile, useToday } from '../state/store';
import { useAction } from '../state/useAction';
import { useQuery } from '../state/useQuery';

export function UpcomingPauses() {
  const { t, f } = useLocalization();
  const messages = t.pause;
  const profile = useProfile();
  const today = useToday();
  const { confirm } = useDialogs();
  const runAction = useAction();
  const { data: spans = [] } = useQuery(readUpcomingPauses, undefined);
  if (spans.length === 0) return null;

  const confirmRemoval = (span: PauseEntry) =>
    runAction(async (store) => {
      const lines = (await previewPauseRemoval(store, span)).map(({ day, next }) =>
        t.common.labelled(f.day(day, 'short'), f.doseAmount(next, profile, today)),
      );
      const message = [messages.removeMessage, '', ...lines].join('\n');
      if (!(await confirm({ title: f.span(span), message }, messages.remove))) return null;
      await deletePause(store, span);
      return messages.removed;
    });

  return (
    <Field label={messages.upcoming}>
      <CappedList
        items={spans}
        row={(span) => (
          <LinkRow
            key={span.id ?? span.from}
            label={f.span(span)}
            detail={messages.remove}
            onPress={() => confirmRemoval(span)}
          />
        )}
      />
    </Field>
  );
}
