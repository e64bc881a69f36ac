import { getTargetRange, isSameRange } from '../../diary/inr/targetRange';
import type { Day } from '../../diary/time/day';
import { useLocalization } from '../../ui/environment';
import { Hint } from '../../ui/Text';
import { useProfile } from '../state/store';

/** Returns the line that explains the badge of a reading under a former range, or else null. */
export function useFormerTargetText(day: Day): string | null {
  const { t, f } = useLocalization();
  const profile = useProfile();
  const range = getTargetRange(profile, day);
  return isSameRange(range, profile) ? null : t.rangeHistory.formerTarget(f.formatRange(range));
}

export function FormerTargetLine({ day }: { day: Day }) {
  const text = useFormerTargetText(day);
  return text ? <Hint>{text}</Hint> : null;
}
