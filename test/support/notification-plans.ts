import { planNotifications } from '@ebbwise/core';

/** `localTime` is `YYYY-MM-DDTHH:mm` in the test's time zone. */
export function planAt({ ledger }, localTime, overrides = {}) {
  return planNotifications(ledger, {
    now: Date.parse(localTime),
    log: {},
    hasPermission: true,
    ...overrides,
  });
}

export function listIds(notifications, prefix = '') {
  return notifications
    .map(({ id }) => id)
    .filter((id) => id.startsWith(prefix));
}
