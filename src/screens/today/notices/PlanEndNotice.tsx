import { isManualSkip } from '../../../diary/plan/dose';
import { addDays, getLaterDay } from '../../../diary/time/day';
import { Button } from '../../../ui/Button';
import { useLocalization } from '../../../ui/environment';
import { Notice } from '../../../ui/Notice';
import { useRoutes } from '../../routes';
import { useAppState, useToday } from '../../state/store';

export function PlanEndNotice() {
  const { t, f } = useLocalization();
  const { navigate } = useRoutes();
  const today = useToday();
  const lastDay = useAppState(({ overview }) => overview.planEnd);
  const nextDay = lastDay && getLaterDay(today, addDays(lastDay, 1));
  const isFollowedByPause = useAppState(({ overview }) =>
    isManualSkip(overview.doses.find(({ date }) => date === nextDay)),
  );
  if (!lastDay) return null;
  const hasEnded = lastDay < today;
  const ending = t.today[hasEnded ? 'planEnded' : 'planEnds'](f.formatDay(lastDay, 'long'));
  // An empty day has its own button to add a plan, but a day of a pause has none.
  if (hasEnded && !isFollowedByPause) return <Notice attention message={ending} />;
  return (
    <Notice attention message={isFollowedByPause ? `${ending} ${t.pause.noDoseFollows}` : ending}>
      <Button label={t.plan.title} onPress={() => navigate('Plan')} />
    </Notice>
  );
}
