import { formatRate, getActiveSchedule } from '@ebbwise/core';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Percent from 'lucide-react-native/icons/percent';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { ListRow, RowGroup, Section, useMoney } from '../../components';
import { useSettings } from '../../store';
import { RemindersRow } from '../notifications';
import { FREQUENCY_LABELS } from './pay-form';

export function PlanningSection() {
  const money = useMoney();
  const settings = useSettings();
  const schedule = getActiveSchedule(settings);
  return (
    <Section title="Planning">
      <RowGroup>
        <ListRow
          icon={CalendarClock}
          tone="action"
          title="Pay periods"
          subtitle={
            schedule
              ? `Schedule · ${FREQUENCY_LABELS[schedule.frequency]}`
              : 'Manual · From one payment to the next'
          }
          onPress={() => router.push('/settings/pay')}
        />
        <ListRow
          icon={Percent}
          tone="tax"
          title="Tax reserve"
          subtitle={`${formatRate(settings.reserveRate)} of business income`}
          onPress={() => router.push('/reserve')}
        />
        <ListRow
          icon={TriangleAlert}
          tone="caution"
          title="Tight threshold"
          subtitle={`Warn me under ${money.formatShort(settings.tightThreshold)}`}
          onPress={() => router.push('/settings/threshold')}
        />
        <RemindersRow />
      </RowGroup>
    </Section>
  );
}
