import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { openEventEditor } from './event-editor';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));

const EVENT = {
  title: 'Q1 2027 estimated tax due',
  notes: 'Choose tax year 2027',
  startsAt: Date.parse('2027-04-15T09:00'),
  endsAt: Date.parse('2027-04-15T09:30'),
  alarmLeadMinutes: [1440],
};

afterEach(() => jest.clearAllMocks());

test('passes the times as dates, and an alarm as a negative offset', async () => {
  await openEventEditor(EVENT);

  expect(Calendar.createEventInCalendarAsync).toHaveBeenCalledWith({
    title: EVENT.title,
    notes: EVENT.notes,
    startDate: new Date('2027-04-15T09:00'),
    endDate: new Date('2027-04-15T09:30'),
    alarms: [{ relativeOffset: -1440 }],
  });
});

test.each([
  ['ios', '16.7.2', 1],
  ['ios', '17.0', 0],
  ['android', 34, 0],
])(
  'on %s %s, makes %i permission requests',
  async (system, version, expectedCount) => {
    jest.replaceProperty(Platform, 'OS', system);
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

    await openEventEditor(EVENT);

    expect(Calendar.requestCalendarPermissionsAsync).toHaveBeenCalledTimes(
      expectedCount,
    );
  },
);
