import { noop } from 'es-toolkit/function';
import {
  createContext,
  type PropsWithChildren,
  use,
  useEffect,
  useState,
} from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, radius, spacing, useColors } from '../../theme';
import { Text } from '../text';
import { type PressHandler, Touchable } from '../touchable';

const DURATION_MS = 7000;

export interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: PressHandler };
}

const CurrentToastContext = createContext<Toast | null>(null);
const SetToastContext = createContext<(toast: Toast | null) => void>(noop);

/** Returns a function that shows a toast, or dismisses the current one if given null. */
export function useToast(): (toast: Toast | null) => void {
  return use(SetToastContext);
}

export function ToastProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <SetToastContext value={setToast}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </SetToastContext>
  );
}

/** Each Screen lays the toast out above its footer, so that it covers no control. */
export function ToastOutlet() {
  const toast = use(CurrentToastContext);
  return toast && <ToastView toast={toast} />;
}

/** Repeats an error toast inside a sheet, which covers the screen's own. */
export function ErrorToastOutlet() {
  const toast = use(CurrentToastContext);
  return toast?.isError ? <ToastView toast={toast} /> : null;
}

function ToastView({ toast: { message, isError, action } }: { toast: Toast }) {
  const colors = useColors();
  const setToast = use(SetToastContext);
  const runAction = () => {
    setToast(null);
    action?.onPress();
  };

  return (
    <View
      role={isError ? 'alert' : 'status'}
      style={[
        styles.toast,
        { backgroundColor: isError ? colors.danger : colors.text },
      ]}
    >
      <Text variant="captionStrong" color="onSolid" style={styles.message}>
        {message}
      </Text>
      <Touchable onPress={runAction} style={styles.action}>
        <Text variant="heading" color="onSolid" style={styles.actionLabel}>
          {action?.label ?? 'OK'}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    marginHorizontal: spacing.margin,
    marginVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.card,
    paddingLeft: 16,
  },
  message: { flex: 1, paddingVertical: 14 },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 16,
  },
  actionLabel: { fontSize: 14, textDecorationLine: 'underline' },
});
