export * from './memoize';
export * from './memoize-by-month';
export * from './sorted-array';
