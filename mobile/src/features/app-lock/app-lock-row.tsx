import Lock from 'lucide-react-native/icons/lock';

import { SwitchRow, useToast } from '../../components';
import {
  selectIsAppLockEnabled,
  setAppLockEnabled,
  useAppDispatch,
  useAppSelector,
  useServices,
} from '../../store';
import { SAVE_FAILED_TOAST } from '../saving';

export function AppLockRow() {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { appLock } = useServices();

  const changeSetting = async (isEnabled: boolean) => {
    const outcome = await appLock.authenticate(
      `Turn app lock ${isEnabled ? 'on' : 'off'}`,
    );
    if (outcome === 'rejected') return;
    if (outcome === 'unavailable' && isEnabled) {
      showToast({
        isError: true,
        message: 'Set a passcode in your phone’s settings first.',
      });
      return;
    }
    await dispatch(setAppLockEnabled(isEnabled)).catch(() =>
      showToast(SAVE_FAILED_TOAST),
    );
  };

  return (
    <SwitchRow
      icon={Lock}
      tone="action"
      title="App lock"
      subtitle="Open with your face, fingerprint or passcode"
      isOn={useAppSelector(selectIsAppLockEnabled)}
      onChange={changeSetting}
    />
  );
}
