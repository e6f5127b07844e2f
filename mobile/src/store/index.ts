export * from './app-lock';
export * from './apply-rule';
export * from './data-export';
export * from './delete-all-data';
export * from './hooks';
export * from './notifications';
export * from './open-store';
export * from './selectors';
export { dateRead } from './today-slice';
