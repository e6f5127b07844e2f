export * from './calendar-date';
export * from './calendar-month';
export * from './date-sequence';
export * from './format';
