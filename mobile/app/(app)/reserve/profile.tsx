export { TaxProfileScreen as default } from '../../../src/features/tax-estimate';
