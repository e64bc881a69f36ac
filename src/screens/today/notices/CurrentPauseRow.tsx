import CirclePause from 'lucide-react-native/icons/circle-pause';

import { toPauseEntry } from '../../../diary/plan/pause';
import { useLocalization } from '../../../ui/environment';
import { ListBox } from '../../../ui/layout';
import { LinkRow } from '../../../ui/rows';
import { useRoutes } from '../../routes';
import { useAppState } from '../../state/store';

export function CurrentPauseRow() {
  const { t, f } = useLocalization();
  const { navigate } = useRoutes();
  const pause = useAppState(({ overview }) => overview.currentPause);
  if (!pause) return null;
  return (
    <ListBox>
      <LinkRow
        glyph={CirclePause}
        label={f.describePause(pause.reason)}
        detail={t.common.labelled(t.common.lastDay, f.formatDay(pause.endDate, 'long'))}
        onPress={() => navigate('PauseEditor', { entry: toPauseEntry(pause) })}
      />
    </ListBox>
  );
}
