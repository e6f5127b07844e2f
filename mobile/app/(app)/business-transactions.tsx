export { BusinessTransactionsScreen as default } from '../../src/features/taxes';
