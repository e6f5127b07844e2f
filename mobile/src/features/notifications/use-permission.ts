import type { NotificationPermission } from '../../ports';
import { selectNotifications, useAppSelector } from '../../store';

/** Returns null until the permission has been read. */
export function useNotificationPermission(): NotificationPermission | null {
  return useAppSelector((state) => selectNotifications(state).permission);
}

export function useAreNotificationsOff(): boolean {
  const permission = useNotificationPermission();
  return permission === 'denied' || permission === 'undetermined';
}
