export * from './incremental-task';
