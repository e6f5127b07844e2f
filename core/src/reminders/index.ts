export * from './calendar-file';
export * from './notification-id';
export * from './notification-plan';
export * from './reminder-settings';
export * from './snooze';
export { precomputeTightAlerts } from './tight-notifications';
