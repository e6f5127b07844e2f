import { Button } from '../button';
import { Text } from '../text';
import type { PressHandler } from '../touchable';
import { Sheet } from './sheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  confirmVariant?: 'danger' | 'primary';
  cancelLabel?: string;
  onConfirm: PressHandler;
  /** Called on either answer. */
  onClose: () => void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  confirmVariant = 'danger',
  cancelLabel = 'Cancel',
  onConfirm,
  onClose,
}: ConfirmSheetProps) {
  const confirmAction = () => {
    onClose();
    onConfirm();
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="muted">{message}</Text>
      <Button
        label={confirmLabel}
        variant={confirmVariant}
        onPress={confirmAction}
      />
      <Button label={cancelLabel} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
