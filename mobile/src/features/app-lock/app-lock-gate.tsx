import Lock from 'lucide-react-native/icons/lock';
import { type PropsWithChildren, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  EmptyState,
  Screen,
  SheetVisibilityContext,
} from '../../components';
import {
  selectIsAppLockEnabled,
  useAppSelector,
  useServices,
} from '../../store';
import { useLockState } from './use-lock-state';

function UnlockPrompt({ onUnlock }: { onUnlock: () => Promise<void> }) {
  useEffect(() => void onUnlock(), [onUnlock]);
  return (
    <EmptyState
      icon={Lock}
      title="Ebbwise is locked"
      message="Use your face, fingerprint or passcode to open it."
    >
      <Button label="Unlock" onPress={onUnlock} />
    </EmptyState>
  );
}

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
        <View style={StyleSheet.absoluteFill}>
          <Screen>
            {status === 'locked' && <UnlockPrompt onUnlock={unlock} />}
          </Screen>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
