import { takenRecently } from '../../diary/intake/confirming';
import type { Day } from '../../diary/time/day';
import { epochOf, instantAt, timeOfInstant, type WallTime } from '../../diary/time/instant';
import { useDialogs } from '../../ui/dialogs';
import { useLocalization } from '../../ui/environment';
import { useAppStore } from '../state/store';

/** The returned function asks first if a dose was taken within 12 hours. True means proceed. */
export function useDoubleDoseGuard() {
  const store = useAppStore();
  const { t, f } = useLocalization();
  const { confirm } = useDialogs();
  return async (day: Day, statedTime?: WallTime): Promise<boolean> => {
    const now = store.now();
    const intakeMs = statedTime ? epochOf(instantAt(statedTime, now.zone)) : now.epochMs;
    const { lastTaken } = store.state.getState().overview;
    if (!lastTaken?.takenAt || !takenRecently(lastTaken, intakeMs)) return true;
    // A second tap that arrived before the screen rendered the first.
    if (lastTaken.date === day) return false;
    const title = t.confirming.recordedAt(f.time(timeOfInstant(lastTaken.takenAt)));
    const message = t.confirming.recentMessage(f.day(day, 'long'));
    return confirm({ title, message }, t.confirming.recordAnyway, 'outlined');
  };
}
