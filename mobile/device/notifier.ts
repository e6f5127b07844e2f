import { parseNotificationId } from '@ebbwise/core';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { NotificationPermission, Notifier } from '../src/ports';

/** Android lets the user silence each channel by itself. */
const CHANNEL_NAMES = {
  taxReminders: 'Estimated tax reminders',
  tightAlerts: 'Tight alerts',
};

const REMINDER_CATEGORY_ID = 'taxReminder';
const SNOOZE_ACTION_ID = 'snooze';

/** A date trigger in the past throws on iOS, which truncates it to seconds, and is dropped on Android. */
const MIN_TRIGGER_DELAY_MS = 2000;

async function registerChannelsAndActions(): Promise<void> {
  if (Platform.OS === 'android') {
    for (const [id, name] of Object.entries(CHANNEL_NAMES)) {
      await Notifications.setNotificationChannelAsync(id, {
        name,
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
  }
  await Notifications.setNotificationCategoryAsync(REMINDER_CATEGORY_ID, [
    {
      identifier: SNOOZE_ACTION_ID,
      buttonTitle: 'Remind me tomorrow',
      // A terminated app receives an action only if the action opens it.
      options: { opensAppToForeground: true },
    },
  ]);
}

async function getPermission(): Promise<NotificationPermission> {
  const { status, granted, canAskAgain } =
    await Notifications.getPermissionsAsync();
  if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
  // Android 13 reports status "denied" before the first prompt. It reports it with
  // `granted` set if notifications are switched off, which no prompt can change.
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

const subscribeToResponses: Notifier['subscribeToResponses'] = (listener) => {
  let lastResponseKey: string | undefined;
  const handleResponse = ({
    actionIdentifier,
    notification: { date, request },
  }: Notifications.NotificationResponse) => {
    // The response that launched the app can also arrive as an event.
    const responseKey = `${request.identifier}@${date}`;
    if (responseKey === lastResponseKey) return;
    lastResponseKey = responseKey;

    Notifications.clearLastNotificationResponse();
    // Android leaves a notification in the tray after an action button is pressed.
    void Notifications.dismissNotificationAsync(request.identifier);
    listener({
      id: request.identifier,
      action: actionIdentifier === SNOOZE_ACTION_ID ? 'snooze' : 'open',
    });
  };

  const subscription =
    Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
};

/** Delivers through the system's own scheduler. It never requests a push token. */
export function createDeviceNotifier(): Notifier {
  let isRegistered = false;
  // A failure is not cached, so that the next call can retry.
  const ensureRegistered = async () => {
    if (!isRegistered) await registerChannelsAndActions();
    isRegistered = true;
  };
  // Without a handler, a notification that fires in the foreground is discarded.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    schedule: async (id, date, title, body) => {
      await ensureRegistered();
      const kind = parseNotificationId(id)?.kind;
      const channelId: keyof typeof CHANNEL_NAMES =
        kind === 'tightAlert' ? 'tightAlerts' : 'taxReminders';
      const isDue = date.getTime() - Date.now() < MIN_TRIGGER_DELAY_MS;
      const type = Notifications.SchedulableTriggerInputTypes.DATE;
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: {
          title,
          body,
          ...(kind === 'quarter' && {
            categoryIdentifier: REMINDER_CATEGORY_ID,
          }),
        },
        trigger: isDue ? { channelId } : { type, date, channelId },
      });
    },
    cancel: Notifications.cancelScheduledNotificationAsync,
    dismissDelivered: Notifications.dismissAllNotificationsAsync,
    listPendingIds: async () =>
      (await Notifications.getAllScheduledNotificationsAsync()).map(
        ({ identifier }) => identifier,
      ),
    permission: getPermission,
    requestPermission: async () => {
      // Android 13 shows no prompt until a channel exists.
      await ensureRegistered();
      await Notifications.requestPermissionsAsync();
    },
    openSettings: () => Linking.openSettings(),
    subscribeToResponses,
  };
}
