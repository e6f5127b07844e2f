export * from './apply-rule';
export * from './hooks';
export * from './open-store';
export * from './selectors';
export { dateRead } from './today-slice';
