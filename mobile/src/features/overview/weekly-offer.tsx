import { answerWeeklyOffer, shouldOfferWeeklyPeriods } from '@ebbwise/core';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';

import { Banner, LinkButton } from '../../components';
import { createLedgerSelector, useAppSelector } from '../../store';
import { useCommit } from '../saving';

const selectShouldOffer = createLedgerSelector(shouldOfferWeeklyPeriods);

export function WeeklyOffer() {
  const commit = useCommit();
  if (!useAppSelector(selectShouldOffer)) return null;
  return (
    <Banner
      isSubtle
      tone="action"
      icon={CalendarClock}
      title="Plan by the week?"
      message="You’re paid every few days, so each period is very short. Weekly periods give a steadier picture."
      actions={
        <>
          <LinkButton
            label="Use weekly periods"
            onPress={() => commit(answerWeeklyOffer, { isAccepted: true })}
          />
          <LinkButton
            label="No, thanks"
            onPress={() => commit(answerWeeklyOffer, { isAccepted: false })}
          />
        </>
      }
    />
  );
}
