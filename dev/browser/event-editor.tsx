import {
  type CalendarEvent,
  formatFullDate,
  formatTime,
  toCalendarDate,
} from '@ebbwise/core';
import { Card, Footnote, Sheet, Text } from '@ebbwise/mobile/src/components';

import { presentSystemSheet } from './system-sheet';

/** Shows the event that a phone would pass to its calendar app. */
export function openEventEditor({
  title,
  notes,
  startsAt,
}: CalendarEvent): Promise<void> {
  return presentSystemSheet((close) => (
    <Sheet title="New event" onClose={close}>
      <Card>
        <Text variant="bodyStrong">{title}</Text>
        <Text>
          {formatFullDate(toCalendarDate(startsAt))} at {formatTime(startsAt)}
        </Text>
        <Text variant="small">{notes}</Text>
      </Card>
      <Footnote>On a phone, the calendar app opens with this event.</Footnote>
    </Sheet>
  ));
}
