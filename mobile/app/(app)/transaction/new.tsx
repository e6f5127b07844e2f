export { NewTransactionScreen as default } from '../../../src/features/transactions';
