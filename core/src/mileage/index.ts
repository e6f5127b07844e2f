export * from './format';
export * from './mileage-rates';
export * from './mileage-records';
export * from './mileage-rules';
export * from './vehicle-deduction';
