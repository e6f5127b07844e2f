export { RateCheckScreen as default } from '../../../src/features/tax-estimate';
