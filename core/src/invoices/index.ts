export * from './invoice-import';
export * from './invoice-review';
