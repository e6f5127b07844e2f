import type { CalendarEvent } from '@ebbwise/core';
// The newer API opens this editor only from a calendar object, which needs a permission.
import {
  createEventInCalendarAsync,
  requestCalendarPermissionsAsync,
} from 'expo-calendar/legacy';
import { Platform } from 'react-native';

const MIN_IOS_VERSION_WITHOUT_PERMISSION = 17;

export async function openEventEditor(event: CalendarEvent): Promise<void> {
  const needsPermission =
    Platform.OS === 'ios' &&
    parseInt(Platform.Version, 10) < MIN_IOS_VERSION_WITHOUT_PERMISSION;
  // After a denial, createEventInCalendarAsync rejects.
  if (needsPermission) await requestCalendarPermissionsAsync();

  await createEventInCalendarAsync({
    title: event.title,
    notes: event.notes,
    startDate: new Date(event.startsAt),
    endDate: new Date(event.endsAt),
    // Android ignores these, and applies the calendar's default alarm.
    alarms: event.alarmLeadMinutes.map((minutes) => ({
      relativeOffset: -minutes,
    })),
  });
}
