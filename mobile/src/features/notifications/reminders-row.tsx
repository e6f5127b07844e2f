import { formatDateTime } from '@ebbwise/core';
import { compact } from 'es-toolkit/array';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';

import { ListRow } from '../../components';
import {
  selectNotifications,
  useAppSelector,
  useSettings,
  useToday,
} from '../../store';
import { describeLeadDays } from './reminder-labels';
import { useAreNotificationsOff } from './use-permission';

export function RemindersRow() {
  const today = useToday();
  const { reminderLeadDays } = useSettings();
  const areNotificationsOff = useAreNotificationsOff();
  const [nextNotification] = useAppSelector(selectNotifications).scheduled;
  const details = compact([
    describeLeadDays(reminderLeadDays),
    areNotificationsOff && 'Notifications are off',
    nextNotification &&
      `Next ${formatDateTime(nextNotification.fireAt, today)}`,
  ]);

  return (
    <ListRow
      icon={areNotificationsOff ? BellOff : Bell}
      tone={areNotificationsOff ? 'neutral' : 'action'}
      title="Reminders"
      subtitle={details.join(' · ')}
      onPress={() => router.push('/settings/reminders')}
    />
  );
}
