import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createDeviceNotifier } from './notifier';

// Under jest-expo the package assumes Expo Go, and warns about push on import.
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: () => false,
}));
jest.mock('expo-notifications');

const REMINDER_ID = 'quarter:2027-1:due';
const NEXT_WEEK = new Date(Date.now() + 7 * 86_400_000);

function createResponse(actionIdentifier) {
  return {
    actionIdentifier,
    notification: { date: 1, request: { identifier: REMINDER_ID } },
  };
}

async function scheduleAndGetRequest(id, date) {
  await createDeviceNotifier().schedule(id, date, 'Title', 'Body');
  return Notifications.scheduleNotificationAsync.mock.lastCall[0];
}

function subscribeListener() {
  const listener = jest.fn();
  createDeviceNotifier().subscribeToResponses(listener);
  const [emitResponse] =
    Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  return { listener, emitResponse };
}

afterEach(() => {
  jest.resetAllMocks();
  jest.restoreAllMocks();
});

test('a failed registration is retried by the next call', async () => {
  const notifier = createDeviceNotifier();
  const scheduleReminder = () =>
    notifier.schedule(REMINDER_ID, NEXT_WEEK, 'Title', 'Body');
  Notifications.setNotificationCategoryAsync.mockRejectedValueOnce(new Error());

  await expect(scheduleReminder()).rejects.toThrow();
  await expect(scheduleReminder()).resolves.toBeUndefined();
});

test('a reminder gets a date trigger and the snooze category', async () => {
  const request = await scheduleAndGetRequest(REMINDER_ID, NEXT_WEEK);
  const [categoryIdentifier] =
    Notifications.setNotificationCategoryAsync.mock.lastCall;

  expect(request).toEqual({
    identifier: REMINDER_ID,
    content: { title: 'Title', body: 'Body', categoryIdentifier },
    trigger: { type: 'date', date: NEXT_WEEK, channelId: 'taxReminders' },
  });
});

test('a tight alert uses its own channel', async () => {
  const { trigger } = await scheduleAndGetRequest(
    'tight:2027-04-08',
    NEXT_WEEK,
  );

  expect(trigger.channelId).toBe('tightAlerts');
});

test('a date that has passed gets an immediate trigger', async () => {
  const { trigger } = await scheduleAndGetRequest(REMINDER_ID, new Date());

  expect(trigger).toEqual({ channelId: 'taxReminders' });
});

test('a notification that fires in the foreground is shown', async () => {
  createDeviceNotifier();
  const [handler] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

test('on Android, the channels are created before the prompt', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await createDeviceNotifier().requestPermission();

  expect(
    Notifications.setNotificationChannelAsync.mock.invocationCallOrder[1],
  ).toBeLessThan(
    Notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

test.each([
  ['allowed', 'granted', true, true, 'granted'],
  ['iOS before the prompt', 'undetermined', false, true, 'undetermined'],
  ['Android 13 before the prompt', 'denied', false, true, 'undetermined'],
  ['refused', 'denied', false, false, 'denied'],
  ['switched off on Android 13', 'denied', true, true, 'denied'],
])('permission: %s', async (_, status, granted, canAskAgain, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue({
    status,
    granted,
    canAskAgain,
  });

  expect(await createDeviceNotifier().permission()).toBe(expected);
});

test('the tap that launched the app is reported once', () => {
  const response = createResponse(Notifications.DEFAULT_ACTION_IDENTIFIER);
  Notifications.getLastNotificationResponse.mockReturnValue(response);
  const { listener, emitResponse } = subscribeListener();
  emitResponse(response);

  expect(listener.mock.calls).toEqual([[{ id: REMINDER_ID, action: 'open' }]]);
});

test('the action button is reported as a snooze', () => {
  const { listener, emitResponse } = subscribeListener();
  emitResponse(createResponse('snooze'));

  expect(listener).toHaveBeenCalledWith({ id: REMINDER_ID, action: 'snooze' });
});
