export * from './change';
export * from './ledger';
export * from './prepare-change';
export * from './record';
export * from './tables';
export * from './text-schema';
