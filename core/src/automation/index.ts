export * from './automatic-rules';
