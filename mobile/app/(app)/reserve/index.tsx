export { ReserveScreen as default } from '../../../src/features/reserve';
