import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Profile } from '../../diary/model';
import { type ClockContext, trackZoneChanges } from '../../diary/time/zoneChange';
import type { AppState, AppStore } from '../../store/state';

export const StoreContext = createContext<AppStore | null>(null);

export function useAppStore(): AppStore {
  const store = use(StoreContext);
  if (!store) throw new Error('No StoreContext is above this component');
  return store;
}

/** Every save reloads the overview's rows, so the selection is compared shallowly. */
export const useAppState = <Part>(select: (state: AppState) => Part): Part =>
  useStore(useAppStore().state, useShallow(select));

export const selectClockContext = ({ deviceState, profile, now }: AppState): ClockContext => ({
  now,
  zoneChanges: trackZoneChanges(deviceState, profile, now),
  futureIntakeKeys: deviceState.futureIntakeKeys,
});

/** With the clock itself, where the state's `now` may be up to a minute old. */
export const getClockContext = (store: AppStore): ClockContext =>
  selectClockContext({ ...store.state.getState(), now: store.now() });

export const useToday = () => useAppState((state) => state.now.day);

/** For the screens that exist only after setup. */
export function useProfile(): Profile {
  const profile = useAppState((state) => state.profile);
  if (!profile) throw new Error('useProfile was called while state.profile is null');
  return profile;
}
