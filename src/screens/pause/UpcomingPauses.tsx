import { byDate, daysIn, type Span } from '../../diary/day';
import { previewResume, readUpcomingPauses, saveResume } from '../../store/pause';
import { useDialogs } from '../../ui/dialogs';
import { useWording } from '../../ui/environment';
import { Field } from '../../ui/Field';
import { LinkRow } from '../../ui/rows';
import { CappedList } from '../shared/CappedList';
import { useProfile, useToday } from '../shared/store';
import { useAction } from '../shared/useAction';
import { useQuery } from '../shared/useQuery';

export function UpcomingPauses() {
  const { t, f } = useWording();
  const messages = t.pause;
  const profile = useProfile();
  const today = useToday();
  const { confirm } = useDialogs();
  const runAction = useAction();
  const { data: spans = [] } = useQuery(readUpcomingPauses, undefined);
  if (spans.length === 0) return null;

  const confirmRemoval = (span: Span) =>
    runAction(async (store) => {
      const dosesByDate = byDate((await previewResume(store, span)).doses);
      const lines = daysIn(span).map((day) =>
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
