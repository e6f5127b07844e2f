import { formatFullDate } from '@ebbwise/core';
import ClockAlert from 'lucide-react-native/icons/clock-alert';

import { Banner, LinkButton } from '../../components';
import { selectFutureDate, useAppSelector, useToday } from '../../store';
import { useConfirmDate } from '../saving';

export function ClockBanner() {
  const confirmDate = useConfirmDate();
  const today = useToday();
  const futureDate = useAppSelector(selectFutureDate);
  if (!futureDate) return null;

  return (
    <Banner
      tone="caution"
      icon={ClockAlert}
      title={`Is today ${formatFullDate(today)}?`}
      message={`You’ve also used Ebbwise on ${formatFullDate(futureDate)}. If this phone’s date is wrong, correct it in its settings.`}
      actions={<LinkButton label="Yes, today is right" onPress={confirmDate} />}
    />
  );
}
