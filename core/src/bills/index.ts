export * from './bill';
export * from './bill-rules';
export * from './bill-summary';
export * from './occurrence-matching';
export * from './occurrence-rules';
export * from './occurrences';
export { isGeneratedPayment } from './payments';
