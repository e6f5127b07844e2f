export * from './classification';
export * from './earlier-income';
export * from './incomes';
export * from './retag';
export * from './search';
export * from './transaction';
export * from './transaction-rules';
