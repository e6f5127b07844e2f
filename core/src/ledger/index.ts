export * from './change';
export * from './ledger';
export * from './record';
export * from './tables';
