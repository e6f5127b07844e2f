export { TransactionsScreen as default } from '../../../src/features/transactions';
