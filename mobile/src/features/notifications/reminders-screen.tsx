import {
  formatHour,
  MAX_REMINDER_LEAD_DAYS,
  updateSettings,
} from '@ebbwise/core';
import { range } from 'es-toolkit/math';

import { Footnote, RowGroup, Screen, SelectRow } from '../../components';
import { useSettings } from '../../store';
import { useCommit } from '../saving';
import { PermissionNotice } from './permission-banners';
import { describeLeadDays } from './reminder-labels';
import { ScheduledSection } from './scheduled-section';
import { useNotificationPermission } from './use-permission';

const LEAD_DAY_OPTIONS = range(MAX_REMINDER_LEAD_DAYS + 1).map((value) => ({
  value,
  label: describeLeadDays(value),
}));

const HOUR_OPTIONS = range(24).map((value) => ({
  value,
  label: formatHour(value),
}));

export function RemindersScreen() {
  const commit = useCommit();
  const settings = useSettings();
  const permission = useNotificationPermission();
  return (
    <Screen title="Reminders">
      <PermissionNotice />
      <RowGroup>
        <SelectRow
          label="First reminder"
          options={LEAD_DAY_OPTIONS}
          value={settings.reminderLeadDays}
          onChange={(reminderLeadDays) =>
            commit(updateSettings, { reminderLeadDays })
          }
        />
        <SelectRow
          label="Time of day"
          options={HOUR_OPTIONS}
          value={settings.reminderHour}
          onChange={(reminderHour) => commit(updateSettings, { reminderHour })}
        />
      </RowGroup>
      <Footnote>
        Until a quarter is marked paid, you’re always reminded on its due date,
        and once more if it becomes overdue. The tight alert comes at the same
        time, at most once a day. Notifications never show amounts.
      </Footnote>
      {permission === 'granted' && <ScheduledSection />}
    </Screen>
  );
}
