import { getQuarterId, parseNotificationId } from '@ebbwise/core';
import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import type { NotificationResponse } from '../../ports';
import { useServices } from '../../store';
import { useSnooze } from './use-snooze';

/** Handles taps on notifications while it is mounted, including the one that launched the app. */
export function NotificationRouter() {
  const { notifier } = useServices();
  const snooze = useSnooze();

  const handleResponse = useEffectEvent(
    ({ id, action }: NotificationResponse) => {
      const subject = parseNotificationId(id);
      if (!subject) return;
      if (subject.kind === 'tightAlert')
        router.navigate(subject.isBalanceRequest ? '/balance' : '/outlook');
      else if (action === 'snooze') void snooze(subject.key);
      else router.navigate(`/quarter/${getQuarterId(subject.key)}`);
    },
  );

  useEffect(
    () => notifier.subscribeToResponses((response) => handleResponse(response)),
    [notifier],
  );
  return null;
}
