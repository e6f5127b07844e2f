import {
  formatDateTime,
  parseNotificationId,
  type PlannedNotification,
  toCalendarDate,
} from '@ebbwise/core';
import {
  Card,
  HeadingRow,
  LinkButton,
  RowGroup,
  Section,
  SegmentedControl,
  Text,
  toOptions,
} from '@ebbwise/mobile/src/components';
import type { NotificationPermission } from '@ebbwise/mobile/src/ports';
import { type PropsWithChildren, useState, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import { relaunchWithOptions } from '../browser/options';
import { browserServices, localNotifier } from '../browser/services';

const COLLAPSED_ROW_COUNT = 3;

const PERMISSION_OPTIONS = toOptions<NotificationPermission>({
  undetermined: 'Not asked',
  granted: 'Granted',
  denied: 'Denied',
});

interface NotificationRowProps extends PropsWithChildren {
  notification: PlannedNotification;
  testID: string;
}

function NotificationRow({
  notification: { fireAt, title, body },
  testID,
  children,
}: NotificationRowProps) {
  const today = toCalendarDate(browserServices.clock.now());
  return (
    <View testID={testID} style={styles.row}>
      <Text variant="smallStrong" color="muted">
        {formatDateTime(fireAt, today)}
      </Text>
      <Text variant="captionStrong">{title}</Text>
      <Text variant="caption" color="muted">
        {body}
      </Text>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

function ResponseButtons({ id }: { id: string }) {
  const launchWithTap = () => {
    localNotifier.setState({ launchResponse: { id, action: 'open' } });
    relaunchWithOptions({});
  };
  return (
    <>
      <LinkButton
        label="Tap"
        onPress={() => localNotifier.sendResponse({ id, action: 'open' })}
      />
      <LinkButton label="Tap from a cold start" onPress={launchWithTap} />
      {parseNotificationId(id)?.kind === 'quarter' && (
        <LinkButton
          label="Snooze"
          onPress={() => localNotifier.sendResponse({ id, action: 'snooze' })}
        />
      )}
    </>
  );
}

export function NotificationsSection() {
  const { permission, pending, delivered } = useSyncExternalStore(
    localNotifier.subscribeToState,
    localNotifier.getState,
  );
  const [rowCount, setRowCount] = useState(COLLAPSED_ROW_COUNT);

  return (
    <Section title="Notifications">
      <Card>
        <SegmentedControl
          label="Notification permission"
          options={PERMISSION_OPTIONS}
          value={permission}
          onChange={(value) => localNotifier.setState({ permission: value })}
        />
      </Card>
      {delivered.length > 0 && (
        <>
          <HeadingRow title={`${delivered.length} delivered`}>
            <LinkButton
              label="Clear"
              onPress={() => localNotifier.setState({ delivered: [] })}
            />
          </HeadingRow>
          <RowGroup>
            {delivered.slice(-rowCount).map((notification, index) => (
              <NotificationRow
                key={index}
                testID="delivered-notification"
                notification={notification}
              >
                <ResponseButtons id={notification.id} />
              </NotificationRow>
            ))}
          </RowGroup>
        </>
      )}
      {pending.length > 0 && (
        <>
          <HeadingRow title={`${pending.length} pending`}>
            <LinkButton
              label="Fire due"
              onPress={() => localNotifier.fireDue()}
            />
          </HeadingRow>
          <RowGroup>
            {pending.slice(0, rowCount).map((notification) => (
              <NotificationRow
                key={notification.id}
                testID="pending-notification"
                notification={notification}
              >
                <LinkButton
                  label="Fire now"
                  onPress={() => localNotifier.fireById(notification.id)}
                />
              </NotificationRow>
            ))}
          </RowGroup>
        </>
      )}
      {Math.max(pending.length, delivered.length) > rowCount && (
        <LinkButton
          label="Show all notifications"
          onPress={() => setRowCount(Infinity)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 16 },
});
