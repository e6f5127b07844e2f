export * from './catch-up';
export * from './federal-figures';
export * from './federal-tax';
export * from './profit-forecast';
export * from './rate-check';
export * from './tax-profile';
export * from './year-estimate';
