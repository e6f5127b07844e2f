export { SettlementScreen as default } from '../../../src/features/reserve';
