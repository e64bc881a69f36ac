import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';

import { useLocalization } from '../../../ui/environment';
import { ListBox } from '../../../ui/layout';
import { LinkRow } from '../../../ui/rows';
import { useConfirming } from '../../intake/useConfirming';
import { useRoutes } from '../../routes';
import { useAppState } from '../../state/store';
import { selectMissedYesterday } from '../selectors';

/** Shows no amount, so that it cannot be read as a dose to take. */
export function MissedYesterdayRow() {
  const { t } = useLocalization();
  const { tapDose } = useConfirming();
  const dose = useAppState(selectMissedYesterday);
  if (!dose) return null;
  return (
    <ListBox>
      <LinkRow
        glyph={CircleQuestionMark}
        label={t.common.labelled(t.today.yesterday, t.states.missed)}
        detail={t.states.notConfirmed}
        onPress={() => tapDose(dose)}
      />
    </ListBox>
  );
}

export function UnconfirmedDaysRow() {
  const { t } = useLocalization();
  const { navigate } = useRoutes();
  return (
    <ListBox>
      <LinkRow
        glyph={CalendarCheck}
        label={t.unconfirmed.review}
        onPress={() => navigate('Unconfirmed')}
      />
    </ListBox>
  );
}
