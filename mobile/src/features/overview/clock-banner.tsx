import { formatFullDate, resetFutureDates } from '@ebbwise/core';
import ClockAlert from 'lucide-react-native/icons/clock-alert';

import { Banner, LinkButton } from '../../components';
import { selectFutureDate, useAppSelector, useToday } from '../../store';
import { useUncheckedCommit } from '../saving';

export function ClockBanner() {
  const commit = useUncheckedCommit();
  const today = useToday();
  const futureDate = useAppSelector(selectFutureDate);
  if (!futureDate) return null;

  const confirmDate = () =>
    commit(resetFutureDates, undefined, {
      undoMessage:
        'Balance and goals now count from today. Update your balance if it has changed.',
    });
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
