import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { AppState, type AppStateStatus, Keyboard } from 'react-native';

import type { Services } from '../../ports';

/** A share sheet, a file picker or a glance at a bank app should not lock the app. */
const GRACE_PERIOD_MS = 30_000;

/** `suspended` hides the content while it is undecided whether the grace period will run out. */
type LockState =
  { status: 'unlocked' | 'locked' } | { status: 'suspended'; since: number };

/** Locks at launch and after the grace period in the background. */
export function useLockState(
  isEnabled: boolean,
  { appLock, clock }: Pick<Services, 'appLock' | 'clock'>,
) {
  const [state, setState] = useState<LockState>({
    status: isEnabled ? 'locked' : 'unlocked',
  });
  // iOS shows an inactive app in the app switcher, and its blur lies under any modal.
  const [isInactive, setIsInactive] = useState(false);

  const unlock = useCallback(async () => {
    // Removing the phone's passcode takes that passcode, and must not lock its owner out.
    if ((await appLock.authenticate('Unlock Ebbwise')) !== 'rejected')
      setState({ status: 'unlocked' });
  }, [appLock]);

  const handleAppState = useEffectEvent((appState: AppStateStatus) => {
    setIsInactive(isEnabled && appState !== 'active');
    if (appState === 'background' && isEnabled && state.status === 'unlocked') {
      Keyboard.dismiss();
      setState({ status: 'suspended', since: clock.now() });
    } else if (appState === 'active' && state.status === 'suspended') {
      const elapsed = clock.now() - state.since;
      setState({
        status:
          elapsed >= 0 && elapsed < GRACE_PERIOD_MS ? 'unlocked' : 'locked',
      });
    }
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      handleAppState(appState),
    );
    return () => subscription.remove();
  }, []);

  return { status: state.status, isInactive, unlock };
}
