import {
  type PlannedNotification,
  planNotifications,
  timestampSchema,
} from '@ebbwise/core';
import { difference, differenceWith } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import { z } from 'zod';

import { createTaskQueue } from '../lib/task-queue';
import type { Notifier } from '../ports';
import {
  permissionRead,
  schedulingFailed,
  schedulingSucceeded,
} from './notifications-slice';
import type { AppState, AppThunk } from './state';

const deviceStateSchema = z.object({
  hasAnsweredNotificationOffer: z.boolean().catch(false),
  notificationLog: z.record(z.string(), timestampSchema).catch({}),
});

/** Separate from the write queue, so that a save never waits for the system's scheduler. */
const enqueueReconciliation = createTaskQueue();

export const selectNotifications = (state: AppState) => state.notifications;

async function scheduleAll(
  notifier: Notifier,
  notifications: readonly PlannedNotification[],
): Promise<void> {
  for (const { id, fireAt, title, body } of notifications)
    await notifier.schedule(id, new Date(fireAt), title, body);
}

function applyNotificationPlan(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services, storage }) => {
    const { clock, notifier } = services;
    const permission = await notifier.permission();
    const pendingIds = await notifier.listPendingIds();
    const { hasAnsweredNotificationOffer: hasAnsweredOffer, notificationLog } =
      deviceStateSchema.parse(storage.getDeviceState());
    dispatch(permissionRead({ permission, hasAnsweredOffer }));

    const { ledger, notifications } = getState();
    const plan = planNotifications(ledger, {
      now: clock.now(),
      log: notificationLog,
      hasPermission: permission === 'granted',
    });
    for (const id of difference(pendingIds, plan.retainedIds))
      await notifier.cancel(id);
    // After all data is deleted, delivered notifications would still show its amounts.
    if (ledger.settings.firstUseDate === null)
      await notifier.dismissDelivered();

    // `scheduled` is empty at launch, so everything is scheduled again: after a
    // force stop Android still lists notifications whose alarms it has removed.
    const pending = notifications.scheduled.filter(({ id }) =>
      pendingIds.includes(id),
    );
    await scheduleAll(
      notifier,
      differenceWith(plan.upcoming, pending, isEqual),
    );

    // Catch-ups follow the write, so that a failed write cannot repeat them.
    if (!isEqual(plan.log, notificationLog))
      await storage.write([], { deviceState: { notificationLog: plan.log } });
    await scheduleAll(notifier, plan.catchUps);
    dispatch(schedulingSucceeded(plan.upcoming));
  };
}

/** Makes the system's pending notifications match the ledger. It is idempotent and never rejects. */
export function reconcileNotifications(): AppThunk<Promise<void>> {
  return (dispatch) =>
    enqueueReconciliation(async () => {
      try {
        await dispatch(applyNotificationPlan());
      } catch (error) {
        console.warn('Failed to reconcile notifications', error);
        dispatch(schedulingFailed());
      }
    });
}

/** Records the answer to the app's own offer, and shows the system's prompt if it was accepted. */
export function answerNotificationOffer({
  isAccepted,
}: {
  isAccepted: boolean;
}): AppThunk<Promise<void>> {
  return async (dispatch, _, { services, storage }) => {
    if (isAccepted) await services.notifier.requestPermission();
    await storage.write([], {
      deviceState: { hasAnsweredNotificationOffer: true },
    });
    await dispatch(reconcileNotifications());
  };
}
