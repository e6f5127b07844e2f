export { ReserveRateScreen as default } from '../../../src/features/reserve';
