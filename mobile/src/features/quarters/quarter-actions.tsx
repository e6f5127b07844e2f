import {
  addDays,
  findSnoozeDate,
  formatHour,
  isAwaitingPayment,
  isPaymentUrgent,
  type QuarterSummary,
  setQuarterWaived,
} from '@ebbwise/core';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import AlarmClockCheck from 'lucide-react-native/icons/alarm-clock-check';
import Bell from 'lucide-react-native/icons/bell';

import { ListRow, RowGroup } from '../../components';
import { useSettings, useToday } from '../../store';
import { useAreNotificationsOff, useSnooze } from '../notifications';
import { useCommit } from '../saving';
import { WaiveQuarterRow } from './waive-quarter-row';

function SnoozeRow({ summary }: { summary: QuarterSummary }) {
  const settings = useSettings();
  const snooze = useSnooze();
  const isSnoozed =
    findSnoozeDate(settings, summary) === addDays(useToday(), 1);
  const subtitle = `At ${formatHour(settings.reminderHour)}`;
  return isSnoozed ? (
    <ListRow
      icon={AlarmClockCheck}
      tone="good"
      title="You’ll be reminded tomorrow"
      subtitle={subtitle}
    />
  ) : (
    <ListRow
      icon={AlarmClock}
      tone="action"
      title="Remind me tomorrow"
      subtitle={subtitle}
      hasChevron={false}
      onPress={() => snooze(summary)}
    />
  );
}

/** Snoozes, silences or restores the quarter's reminders. */
export function QuarterActions({ summary }: { summary: QuarterSummary }) {
  const commit = useCommit();
  const areNotificationsOff = useAreNotificationsOff();
  const { status } = summary;

  if (status === 'waived') {
    return (
      <RowGroup>
        <ListRow
          icon={Bell}
          tone="action"
          title="Don’t skip this quarter"
          subtitle="Brings its reminders back"
          hasChevron={false}
          onPress={() =>
            commit(setQuarterWaived, { key: summary, isWaived: false })
          }
        />
      </RowGroup>
    );
  }
  if (!isAwaitingPayment(status)) return null;

  return (
    <RowGroup>
      {isPaymentUrgent(status) && !areNotificationsOff && (
        <SnoozeRow summary={summary} />
      )}
      <WaiveQuarterRow quarterKey={summary} />
    </RowGroup>
  );
}
