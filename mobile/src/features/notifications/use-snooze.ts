import {
  formatHour,
  type QuarterKey,
  snoozeReminder,
  toCalendarDate,
} from '@ebbwise/core';

import {
  dateRead,
  useAppDispatch,
  useServices,
  useSettings,
} from '../../store';
import { useCommit } from '../saving';

export function useSnooze(): (key: QuarterKey) => Promise<boolean> {
  const commit = useCommit();
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const { reminderHour } = useSettings();

  return (key) => {
    // A response can arrive before the foreground event that refreshes the date.
    dispatch(dateRead(toCalendarDate(clock.now())));
    return commit(snoozeReminder, key, {
      undoMessage: `Reminder set for tomorrow at ${formatHour(reminderHour)}`,
    });
  };
}
