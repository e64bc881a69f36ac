import { Button } from '../../ui/Button';
import { useLocalization } from '../../ui/environment';
import { Notice } from '../../ui/Notice';
import { useRoutes } from '../routes';
import { useAppState, useToday } from '../state/store';

export function PlanEndNotice() {
  const { t, f } = useLocalization();
  const { navigate } = useRoutes();
  const today = useToday();
  const lastDay = useAppState(({ overview }) => overview.planEnd);
  if (!lastDay) return null;
  const day = f.day(lastDay, 'long');
  if (lastDay < today) return <Notice attention message={t.today.planEnded(day)} />;
  return (
    <Notice attention message={t.today.planEnds(day)}>
      <Button label={t.plan.title} onPress={() => navigate('Plan')} />
    </Notice>
  );
}
