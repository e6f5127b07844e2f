export { LeftoverCard } from './leftover-card';
export { PeriodScreen } from './period-screen';
export { TrendCard } from './trend-card';
