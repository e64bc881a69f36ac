import type { Day } from '../../diary/time/day';
import { useDialogs } from '../../ui/dialogs';
import { useLocalization } from '../../ui/environment';

/** Asks once whether doses entered for past days were taken. Null when cancelled. */
export function useAskIfTaken() {
  const { t, f } = useLocalization();
  const { ask } = useDialogs();
  return async (days: Day[]) => {
    const [from, to] = [days[0], days.at(-1)];
    if (!from || !to) return false;
    return ask({ title: t.confirming.pastTitle(days.length), message: f.span({ from, to }) }, [
      { label: t.confirming.pastYes, value: true },
      { label: t.confirming.pastNo, value: false },
    ]);
  };
}
