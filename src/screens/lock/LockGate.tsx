import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { startLockProtection } from '../../store/lock';
import { DialogHost } from '../../ui/dialogs/DialogHost';
import { useLocalization } from '../../ui/environment';
import { useAppState, useAppStore } from '../state/store';
import { LockedScreen } from './LockedScreen';

/**
 * `children` stay mounted while locked, so that typed text survives. So does an action that waits
 * for a share sheet or file picker, each of which puts an Android app in the background.
 */
export function LockGate({ children }: { children: ReactNode }) {
  const store = useAppStore();
  const { t } = useLocalization();
  const hasLock = useAppState(({ deviceState }) => deviceState.lock !== null);
  const isLocked = useAppState((state) => state.isLocked);
  useEffect(() => (hasLock ? startLockProtection(store) : undefined), [store, hasLock]);
  return (
    <>
      <View
        collapsable={false}
        aria-hidden={isLocked}
        style={[styles.content, isLocked && styles.hidden]}
      >
        {children}
      </View>
      {isLocked && (
        <View role="dialog" aria-modal aria-label={t.lock.locked} style={StyleSheet.absoluteFill}>
          <DialogHost>
            <LockedScreen />
          </DialogHost>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
