import ClipboardList from 'lucide-react-native/icons/clipboard-list';

import { later } from '../../diary/day';
import type { Schedule } from '../../diary/model';
import { currentPlan } from '../../diary/schedule';
import { stopPlan } from '../../store/schedules';
import { Button } from '../../ui/Button';
import { useDialogs } from '../../ui/dialogs';
import { EmptyState } from '../../ui/EmptyState';
import { useWording } from '../../ui/environment';
import { Section } from '../../ui/layout';
import { usePicker } from '../../ui/usePicker';
import type { RouteProps } from '../routes';
import { Page } from '../shared/Page';
import { PlanRows } from '../shared/PlanRows';
import { useAppState, useToday } from '../shared/store';
import { useAction } from '../shared/useAction';

function StoppablePlan({ plan }: { plan: Schedule }) {
  const { t, f } = useWording();
  const words = t.plan;
  const { pickDay } = usePicker();
  const { confirm } = useDialogs();
  const run = useAction();
  const from = later(useToday(), plan.startDate);
  const stop = () =>
    run(async (store) => {
      const day = await pickDay(words.stopFrom, from, { from, to: plan.endDate ?? undefined });
      if (!day) return null;
      const question = { title: words.stopTitle(f.day(day, 'long')), message: words.stopMessage };
      if (!(await confirm(question, words.stop))) return null;
      await stopPlan(store, plan.id, day);
      return words.stopped;
    });
  return (
    <>
      <PlanRows plan={plan} />
      <Button kind="danger" label={words.stop} onPress={stop} />
    </>
  );
}

export function PlanScreen({ navigation }: RouteProps<'Plan'>) {
  const { t } = useWording();
  const today = useToday();
  const { schedules, lastEnded } = useAppState((state) => state.overview);
  const plan = currentPlan(schedules, today);
  const laterPlans = schedules.filter((other) => other !== plan && other.startDate > today);
  const footer = (
    <Button
      kind="main"
      label={plan ? t.plan.change : t.calendar.addSchedule}
      onPress={() => navigation.navigate('ScheduleEditor', { basedOn: plan ?? lastEnded })}
    />
  );
  return (
    <Page title={t.plan.title} footer={footer}>
      {plan ? (
        <StoppablePlan plan={plan} />
      ) : (
        <EmptyState glyph={ClipboardList} title={t.plan.empty} hint={t.plan.emptyHint} />
      )}
      {laterPlans.map((other) => (
        <Section key={other.id} title={t.plan.later}>
          <StoppablePlan plan={other} />
        </Section>
      ))}
    </Page>
  );
}
