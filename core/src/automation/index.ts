export * from './automatic-rules';
export * from './future-dates';
