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
          hint="For estimated tax. Until you mark it paid, you’re also reminded on the due date, and once more after it."
          options={LEAD_DAY_OPTIONS}
          value={settings.reminderLeadDays}
          onChange={(reminderLeadDays) =>
            commit(updateSettings, { reminderLeadDays })
          }
        />
        <SelectRow
          label="Time of day"
          hint="The tight alert comes at this time too, at most once a day."
          options={HOUR_OPTIONS}
          value={settings.reminderHour}
          onChange={(reminderHour) => commit(updateSettings, { reminderHour })}
        />
      </RowGroup>
      <Footnote>Notifications never show amounts.</Footnote>
      {permission === 'granted' && <ScheduledSection />}
    </Screen>
  );
}
