export * from './settings';
export * from './settings-rules';
