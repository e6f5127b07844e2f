export { LeftoverCard } from './leftover-card';
export { PaycheckRow } from './paycheck-row';
export { PeriodScreen } from './period-screen';
export { TrendCard } from './trend-card';
