import { Button } from '../../../ui/Button';
import { useLocalization } from '../../../ui/environment';
import { Notice } from '../../../ui/Notice';
import { useRoutes } from '../../routes';
import { useAppState } from '../../state/store';

export function FutureReadingNotice() {
  const { t, f } = useLocalization();
  const { navigate } = useRoutes();
  const reading = useAppState(({ overview }) => overview.futureReading);
  if (!reading) return null;
  return (
    <Notice attention message={t.intake.futureReading(f.formatDay(reading.date, 'date'))}>
      <Button label={t.intake.correctDate} onPress={() => navigate('InrEditor', { reading })} />
    </Notice>
  );
}
