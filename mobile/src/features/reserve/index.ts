export { IncomeRateChip } from './income-rate-chip';
export {
  ReserveRateFields,
  reserveRateFormSchema,
} from './reserve-rate-fields';
export { ReserveRateScreen } from './reserve-rate-screen';
export { ReserveRow } from './reserve-row';
export { ReserveScreen } from './reserve-screen';
export { SettlementBanner } from './settlement-links';
export { SettlementScreen } from './settlement-screen';
