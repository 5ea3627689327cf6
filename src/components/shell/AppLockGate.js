import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppLock } from '../../hooks/settings/useAppLock';
import LockScreen from './LockScreen';

/**
 * Shows the lock screen instead of `children`. They mount only after the first unlock, and from
 * then on stay mounted but hidden, so that a form keeps its input.
 */
export default function AppLockGate({ children }) {
  const isLocked = useAppLock((state) => state.isLocked);
  const [hasUnlocked, setHasUnlocked] = useState(!isLocked);
  if (!isLocked && !hasUnlocked) {
    setHasUnlocked(true);
  }
  return (
    <>
      <View
        aria-hidden={isLocked}
        collapsable={false}
        style={[styles.content, isLocked && styles.hidden]}
      >
        {hasUnlocked && children}
      </View>
      {isLocked && <LockScreen />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
