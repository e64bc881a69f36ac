import type { Dose } from '../../diary/model';
import { getDoseState } from '../../diary/plan/dose';
import { epochOf } from '../../diary/time/instant';
import { findEarlierDueTime } from '../../diary/time/zoneChange';
import { useLocalization } from '../../ui/environment';
import { selectClockContext, useAppState } from '../state/store';

/** For a Planned `dose` that was due before the clock moved back, says how long ago. Else null. */
export function useAlreadyDueText(dose: Dose | undefined): string | null {
  const { t, f } = useLocalization();
  return useAppState((state) => {
    if (!dose || getDoseState(dose, state.now.day) !== 'planned') return null;
    const dueAt = findEarlierDueTime(dose.date, selectClockContext(state));
    return dueAt && t.intake.alreadyDue(f.elapsed(state.now.epochMs - epochOf(dueAt)));
  });
}
