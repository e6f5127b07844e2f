export { NotificationPlanner } from './notification-planner';
export { NotificationRouter } from './notification-router';
export { PermissionNotice, PermissionOffer } from './permission-banners';
export { RemindersRow } from './reminders-row';
export { RemindersScreen } from './reminders-screen';
export { useAreNotificationsOff } from './use-permission';
export { useSnooze } from './use-snooze';
