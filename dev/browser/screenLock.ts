import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import type { AuthenticationResult, ScreenLock } from '../../src/device';

type Authentication = { result: AuthenticationResult };

/** What the stand-in phone answers when it is asked for a face, fingerprint or code. */
export const authentication = createStore<Authentication>()(
  persist((): Authentication => ({ result: 'granted' }), { name: 'authentication' }),
);

/** While the stand-in app switcher is open, the app is in the background. */
export const appSwitcher = createStore(() => ({ isOpen: false, isPreviewHidden: false }));

export const screenLock: ScreenLock = {
  authenticate: () => Promise.resolve(authentication.getState().result),
  setPreviewHidden: (isPreviewHidden) => Promise.resolve(appSwitcher.setState({ isPreviewHidden })),
};

export const isInBackground = () => document.hidden || appSwitcher.getState().isOpen;

export function onAppStateChange(listener: () => void) {
  document.addEventListener('visibilitychange', listener);
  const unsubscribe = appSwitcher.subscribe(({ isOpen }, previous) => {
    if (isOpen !== previous.isOpen) listener();
  });
  return () => {
    document.removeEventListener('visibilitychange', listener);
    unsubscribe();
  };
}

// For browser tests: a window as narrow as a phone has no panel.
Object.assign(window, { appSwitcher });
