export { EditTransactionScreen as default } from '../../../src/features/transactions';
