import { isUsableWith } from '../../diary/amounts/amount';
import type { Schedule } from '../../diary/model';
import { useAppState, useProfile } from '../state/store';

/** The schedule that a clinic's answer refers to: the current or next one, else the last to end. */
export function useVisitSchedule(): Schedule | undefined {
  const profile = useProfile();
  const { schedules, lastEnded } = useAppState((state) => state.overview);
  return schedules[0] ?? (lastEnded && isUsableWith(lastEnded, profile) ? lastEnded : undefined);
}
