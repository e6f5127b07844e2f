export * from './memoize';
export * from './sorted-array';
