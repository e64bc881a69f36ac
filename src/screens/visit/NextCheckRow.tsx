import CalendarClock from 'lucide-react-native/icons/calendar-clock';

import { isOverdue } from '../../diary/inr/appointment';
import { daysBetween } from '../../diary/time/day';
import { useLocalization } from '../../ui/environment';
import { LinkRow } from '../../ui/rows';
import { useRoutes } from '../routes';
import { useAppState, useToday } from '../state/store';

export function NextCheckRow() {
  const { t, f } = useLocalization();
  const { navigate } = useRoutes();
  const today = useToday();
  const check = useAppState(({ overview }) => overview.appointment);
  const dueText =
    check &&
    (isOverdue(check, today) ? t.check.overdue : t.check.inDays(daysBetween(today, check.date)));
  return (
    <LinkRow
      glyph={CalendarClock}
      label={t.check.title}
      detail={check ? `${f.describeAppointment(check, 'short')} · ${dueText}` : t.common.notSet}
      onPress={() => navigate('NextCheck')}
    />
  );
}
