import type { Day } from '../../diary/time/day';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { useLocalization } from '../../ui/environment';

/** Asks once whether doses entered for past days were taken. Null when cancelled. */
export function useAskIfTaken() {
  const { t, f } = useLocalization();
  const { askChoice } = useDialogs();
  return async (days: Day[]) => {
    const [from, to] = [days[0], days.at(-1)];
    if (!from || !to) return false;
    return askChoice(
      { title: t.confirming.pastTitle(days.length), message: f.formatSpan({ from, to }) },
      [
        { label: t.confirming.pastYes, value: true },
        { label: t.confirming.pastNo, value: false },
      ],
    );
  };
}
