export * from './cents';
export * from './format';
export * from './input-schemas';
export * from './parse-decimal';
