import { indexByDate, listDays, type Span } from '../../diary/time/day';
import { previewResume, readUpcomingPauses, saveResume } from '../../store/plan/pause';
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

  const confirmRemoval = (span: Span) =>
    runAction(async (store) => {
      const dosesByDate = indexByDate((await previewResume(store, span)).doses);
      const lines = listDays(span).map((day) =>
        t.common.labelled(f.day(day, 'short'), f.doseAmount(dosesByDate.get(day), profile, today)),
      );
      const message = [messages.removeMessage, '', ...lines].join('\n');
      if (!(await confirm({ title: f.span(span), message }, messages.remove))) return null;
      await saveResume(store, span);
      return messages.removed;
    });

  return (
    <Field label={messages.upcoming}>
      <CappedList
        items={spans}
        row={(span) => (
          <LinkRow
            key={span.from}
            label={f.span(span)}
            detail={messages.remove}
            onPress={() => confirmRemoval(span)}
          />
        )}
      />
    </Field>
  );
}
