export { TaxesScreen as default } from '../../../src/features/taxes';
