export * from './balance';
export * from './balance-check';
export * from './balance-rules';
export * from './unconfirmed-items';
