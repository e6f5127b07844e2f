import { createContext, type PropsWithChildren, use } from 'react';
import { Modal } from 'react-native';

/** Sheets are native modals that no view can cover, so the app lock hides them through this. */
export const SheetVisibilityContext = createContext(true);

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
  if (use(IsInModalContext)) return children;
  return (
    <Modal
      visible={use(SheetVisibilityContext)}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      <IsInModalContext value>{children}</IsInModalContext>
    </Modal>
  );
}
