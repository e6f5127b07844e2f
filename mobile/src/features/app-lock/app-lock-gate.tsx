import { type PropsWithChildren, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { SheetVisibilityContext } from '../../components';
import {
  selectIsAppLockEnabled,
  useAppSelector,
  useServices,
} from '../../store';
import { LockScreen, UnlockPrompt } from './lock-screen';
import { useLockState } from './use-lock-state';

/** Covers its children while locked. They stay mounted, so an open form keeps its input. */
export function AppLockGate({ children }: PropsWithChildren) {
  const services = useServices();
  const { appLock } = services;
  const isEnabled = useAppSelector(selectIsAppLockEnabled);
  const { status, isInactive, unlock } = useLockState(isEnabled, services);
  const isCovered = status !== 'unlocked';

  useEffect(() => {
    if (!isEnabled) return;
    void appLock.hideFromAppSwitcher();
    return () => void appLock.showInAppSwitcher();
  }, [appLock, isEnabled]);

  return (
    <>
      {/* If flattened while unlocked, locking would reparent the native navigation stack. */}
      <View collapsable={false} aria-hidden={isCovered} style={styles.content}>
        <SheetVisibilityContext
          value={{ isPresented: !isCovered, isTransparent: isInactive }}
        >
          {children}
        </SheetVisibilityContext>
      </View>
      {isCovered && (
        <LockScreen>
          {status === 'locked' && <UnlockPrompt onUnlock={unlock} />}
        </LockScreen>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
