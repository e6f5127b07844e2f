export { BusinessTransactionsScreen } from './business-transactions-screen';
export { TaxesScreen } from './taxes-screen';
