import {
  formatDate,
  formatDateTime,
  parseNotificationId,
  type PlannedNotification,
  TEST_NOTIFICATION_ID,
  toCalendarDate,
} from '@ebbwise/core';
import { difference } from 'es-toolkit/array';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Landmark from 'lucide-react-native/icons/landmark';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import {
  Banner,
  Button,
  Footnote,
  LinkButton,
  ListRow,
  RowGroup,
  Section,
  useErrorToast,
  useToast,
} from '../../components';
import {
  reconcileNotifications,
  selectNotifications,
  useAppDispatch,
  useAppSelector,
  useServices,
  useToday,
} from '../../store';

const VISIBLE_ROW_COUNT = 4;

function isTightAlertId(id: string): boolean {
  return parseNotificationId(id)?.kind === 'tightAlert';
}

/** Of the daily tight alerts only the first is listed, so that the tax reminders stay visible. */
function listVisibleNotifications(
  scheduled: readonly PlannedNotification[],
): PlannedNotification[] {
  const firstTightAlert = scheduled.find(({ id }) => isTightAlertId(id));
  return scheduled
    .filter(({ id }) => !isTightAlertId(id) || id === firstTightAlert?.id)
    .slice(0, VISIBLE_ROW_COUNT);
}

function ScheduledRow({ id, title, fireAt }: PlannedNotification) {
  const isTightAlert = isTightAlertId(id);
  return (
    <ListRow
      testID="scheduled-reminder"
      icon={isTightAlert ? TriangleAlert : Landmark}
      tone={isTightAlert ? 'danger' : 'tax'}
      title={formatDateTime(fireAt, useToday())}
      subtitle={title}
    />
  );
}

function TestReminderButton() {
  const { clock, notifier } = useServices();
  const showToast = useToast();
  const showError = useErrorToast('The test reminder wasn’t sent. Try again.');
  const sendTestReminder = async () => {
    await notifier.schedule(
      TEST_NOTIFICATION_ID,
      new Date(clock.now()),
      'Reminders are working',
      'This is how Ebbwise tells you that a payment is near.',
    );
    showToast({ message: 'Test reminder sent' });
  };
  return (
    <Button
      label="Send a test reminder"
      icon={BellRing}
      variant="secondary"
      onPress={() => sendTestReminder().catch(showError)}
    />
  );
}

export function ScheduledSection() {
  const dispatch = useAppDispatch();
  const today = useToday();
  const { scheduled, hasSchedulingFailed } =
    useAppSelector(selectNotifications);
  const visibleNotifications = listVisibleNotifications(scheduled);
  const hiddenNotifications = difference(scheduled, visibleNotifications);
  const lastNotification = hiddenNotifications.at(-1);

  if (hasSchedulingFailed) {
    return (
      <Banner
        tone="danger"
        icon={BellOff}
        title="Reminders weren’t scheduled"
        message="Check that your phone has free space. Banners still show on Overview and Taxes."
        actions={
          <LinkButton
            label="Try again"
            onPress={() => dispatch(reconcileNotifications())}
          />
        }
      />
    );
  }
  return (
    <Section title="Coming up">
      <RowGroup>
        {scheduled.length === 0 && <ListRow title="Nothing is scheduled" />}
        {visibleNotifications.map((notification) => (
          <ScheduledRow key={notification.id} {...notification} />
        ))}
      </RowGroup>
      {lastNotification && (
        <Footnote>
          And {hiddenNotifications.length} more, through{' '}
          {formatDate(toCalendarDate(lastNotification.fireAt), today)}. They
          arrive even if you don’t open Ebbwise.
        </Footnote>
      )}
      <TestReminderButton />
    </Section>
  );
}
