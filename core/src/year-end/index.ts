export type * from './report';
export * from './summary';
export * from './summary-csv';
export * from './summary-report';
