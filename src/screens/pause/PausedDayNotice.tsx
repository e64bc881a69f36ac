import CirclePause from 'lucide-react-native/icons/circle-pause';

import type { Day } from '../../diary/time/day';
import { readPauseByDate } from '../../store/plan/pause';
import { Button } from '../../ui/Button';
import { useLocalization } from '../../ui/environment';
import { Notice } from '../../ui/Notice';
import { useRoutes } from '../routes';
import { useQuery } from '../state/useQuery';

/** Names the pause that covers `day` and leads to it. Renders nothing for any other day. */
export function PausedDayNotice({ day }: { day: Day }) {
  const { t, f } = useLocalization();
  const { navigate } = useRoutes();
  const { data: entry, failure } = useQuery(readPauseByDate, day);
  if (!entry) return failure;
  return (
    <Notice
      glyph={CirclePause}
      message={t.common.labelled(f.describePause(entry.reason), f.formatSpan(entry))}
    >
      <Button label={t.pause.open} onPress={() => navigate('PauseEditor', { entry })} />
    </Notice>
  );
}
