export * from './balance';
export * from './balance-check';
export * from './balance-rules';
