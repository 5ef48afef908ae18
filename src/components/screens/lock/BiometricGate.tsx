import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppLock } from '@/hooks/lock/useAppLock';
import { LockStatusContext } from '@/hooks/lock/useLockStatus';
import { UnlockSettingContext } from '@/hooks/lock/useUnlockSetting';

import { LockOverlay } from './LockOverlay';
import { LockScreen } from './LockScreen';
import { UnlockOffer } from './UnlockOffer';

/**
 * Mounts its children only after the first unlock. A later lock hides them but keeps them mounted,
 * so that typed input and the navigation state survive it.
 */
export function BiometricGate({ children }: { children: ReactNode }): ReactNode {
  const { status, hasBeenUnlocked, unlock, ...setting } = useAppLock();
  const isHidden = status !== 'unlocked';
  return (
    <LockStatusContext value={status}>
      <UnlockSettingContext value={setting}>
        {/* If this view were flattened while visible, hiding it would reparent the navigator. */}
        <View
          collapsable={false}
          aria-hidden={isHidden}
          style={[styles.content, isHidden && styles.hidden]}
        >
          {hasBeenUnlocked && children}
        </View>
        <UnlockOffer />
      </UnlockSettingContext>
      {isHidden && (
        <LockOverlay>{status === 'locked' && <LockScreen onUnlock={unlock} />}</LockOverlay>
      )}
    </LockStatusContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
