export * from './income-projection';
export * from './leftover';
export * from './pay-schedule';
export * from './periods';
export * from './weekly-offer';
