import type { Day } from '../../diary/time/day';
import { setNextCheck } from '../../store/inr/readings';
import { Button } from '../../ui/Button';
import { useDialogs } from '../../ui/dialogs';
import { useLocalization } from '../../ui/environment';
import { Hint } from '../../ui/Text';
import { Page } from '../forms/Page';
import { useDraft } from '../forms/useDraft';
import { useLeaveGuard } from '../forms/useLeaveGuard';
import type { RouteProps } from '../routes';
import { useAppState, useToday } from '../state/store';
import { useAction } from '../state/useAction';
import { NextCheckFields } from './NextCheckFields';

export function NextCheckScreen({ route }: RouteProps<'NextCheck'>) {
  const reading = route.params?.after;
  const { t, f } = useLocalization();
  const today = useToday();
  const check = useAppState(({ overview }) => overview.appointment);
  const { confirm } = useDialogs();
  const run = useAction();
  const { draft, edit, unsaved } = useDraft<{ date: Day | null }>({
    date: reading ? null : (check?.date ?? null),
  });
  const leave = useLeaveGuard(unsaved);

  const save = () =>
    run(async (store) => {
      if (unsaved) await setNextCheck(store, draft.date, reading?.id);
      leave();
      return unsaved ? t.check.saved : null;
    });

  const remove = () =>
    run(async (store) => {
      if (!(await confirm({ title: t.check.removeTitle }, t.check.remove))) return null;
      await setNextCheck(store, null);
      leave();
      return t.check.removed;
    });

  const footer = (
    <Button kind="main" label={unsaved ? t.common.save : t.common.done} onPress={save} />
  );
  return (
    <Page title={t.check.title} footer={footer}>
      <Hint>{t.check.hint}</Hint>
      <NextCheckFields
        after={reading?.date ?? today}
        value={draft.date}
        emptyText={check && f.day(check.date, 'full')}
        onChange={(date) => edit({ date })}
      />
      {check && !reading && <Button kind="danger" label={t.check.remove} onPress={remove} />}
    </Page>
  );
}
