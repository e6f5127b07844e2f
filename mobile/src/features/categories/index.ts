export * from './classification-options';
export * from './expense-icons';
