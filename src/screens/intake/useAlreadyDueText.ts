import type { Dose } from '../../diary/model';
import { getDoseState } from '../../diary/plan/dose';
import { getEpochMs } from '../../diary/time/instant';
import { findEarlierDueTime } from '../../diary/time/zoneChange';
import type { AppState } from '../../store/state';
import { useLocalization } from '../../ui/environment';
import { selectClockContext, useAppState } from '../state/store';

/** When a Planned `dose` was due before the clock moved back. Null for any other dose. */
export function selectEarlierDueTime(state: AppState, dose: Dose | undefined) {
  if (!dose || getDoseState(dose, state.now.day) !== 'planned') return null;
  return findEarlierDueTime(dose.date, selectClockContext(state));
}

export function useAlreadyDueText(dose: Dose | undefined): string | null {
  const { t, f } = useLocalization();
  return useAppState((state) => {
    const dueAt = selectEarlierDueTime(state, dose);
    return dueAt && t.intake.alreadyDue(f.formatElapsedTime(state.now.epochMs - getEpochMs(dueAt)));
  });
}
