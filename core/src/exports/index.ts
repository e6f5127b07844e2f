export * from './export-file';
export * from './read-export';
export * from './restore';
export * from './transactions-csv';
