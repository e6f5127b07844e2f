import { createContext, type PropsWithChildren, use } from 'react';
import { Modal, StyleSheet, View } from 'react-native';

/** Sheets are native modals that no view can cover, so the app lock hides them through this. */
export const SheetVisibilityContext = createContext({
  isPresented: true,
  isTransparent: false,
});

const IsInModalContext = createContext(false);

interface SheetModalProps extends PropsWithChildren {
  label: string;
  /** Called for Android's back button. */
  onClose: () => void;
}

/**
 * The native modal of a sheet. Sheets that replace each other must share one, by
 * being rendered inside it: iOS drops a presentation or dismissal that starts
 * during another, which leaves a modal that blocks every touch.
 */
export function SheetModal({ label, onClose, children }: SheetModalProps) {
  const { isPresented, isTransparent } = use(SheetVisibilityContext);
  if (use(IsInModalContext)) return children;
  return (
    <Modal
      visible={isPresented}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      <View
        collapsable={false}
        style={[styles.content, isTransparent && styles.transparent]}
      >
        <IsInModalContext value>{children}</IsInModalContext>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  transparent: { opacity: 0 },
});
