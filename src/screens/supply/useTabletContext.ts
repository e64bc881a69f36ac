import type { TabletContext } from '../../diary/supply/dayTablets';
import { useAppState, useProfile, useToday } from '../state/store';

/** Answers for today and later days. */
export function useTabletContext(): TabletContext {
  const combinations = useAppState(({ overview }) => overview.combinations);
  return { profile: useProfile(), today: useToday(), combinations };
}
