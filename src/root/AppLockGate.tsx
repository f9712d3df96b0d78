import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { OverlayProvider } from '../components/ui/OverlayProvider';
import { useAppLock } from '../hooks/privacy/useAppLock';
import { LockScreen } from '../screens/lock/LockScreen';

/** Covers `children` instead of unmounting them, so that a half-filled form survives the lock. */
export function AppLockGate({ children }: { children: ReactNode }): ReactElement {
  const { status, requestUnlock } = useAppLock();
  return (
    <View style={styles.fill}>
      <View collapsable={false} aria-hidden={status !== 'open'} style={styles.fill}>
        {children}
      </View>
      {status !== 'open' && (
        <View style={StyleSheet.absoluteFill}>
          <OverlayProvider>
            <LockScreen isLocked={status === 'locked'} onUnlock={requestUnlock} />
          </OverlayProvider>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
