export * from './classification';
export * from './search';
export * from './transaction';
export * from './transaction-rules';
