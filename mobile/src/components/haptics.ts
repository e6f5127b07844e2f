import { noop } from 'es-toolkit/function';
import {
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

/** Feedback for a toggle or a drop. Phones without a vibrator reject the call. */
export function playHaptic(): void {
  selectionAsync().catch(noop);
}

export function playSuccessHaptic(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(noop);
}
