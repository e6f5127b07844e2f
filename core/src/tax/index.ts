export * from './business-year';
export * from './deductions';
export * from './quarter-dates';
export * from './reserve';
export * from './reserve-rate';
export * from './reserve-rules';
export * from './reserve-year';
export * from './tax-records';
