import { addDays } from '../../diary/time/day';
import { useLocalization } from '../../ui/environment';
import { ListBox } from '../../ui/layout';
import { LinkRow } from '../../ui/rows';
import { useConfirming } from '../intake/useConfirming';
import { useRoutes } from '../routes';
import { useAppState, useToday } from '../state/store';

/** Shows no amount, so that it cannot be read as a dose to take. */
export function PastDays() {
  const { t } = useLocalization();
  const { navigate } = useRoutes();
  const { tap } = useConfirming();
  const today = useToday();
  const missed = useAppState(({ overview }) => overview.missed);
  const yesterdays = missed.find(({ date }) => date === addDays(today, -1));
  const hasOthers = missed.some((dose) => dose !== yesterdays);
  if (!yesterdays && !hasOthers) return null;
  return (
    <ListBox>
      {yesterdays && (
        <LinkRow
          label={t.common.labelled(t.today.yesterday, t.states.missed)}
          detail={t.states.notConfirmed}
          onPress={() => tap(yesterdays)}
        />
      )}
      {hasOthers && (
        <LinkRow label={t.unconfirmed.review} onPress={() => navigate('Unconfirmed')} />
      )}
    </ListBox>
  );
}
