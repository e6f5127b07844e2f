export * from './quarter-dates';
export * from './reserve';
export * from './reserve-rate';
export * from './tax-records';
