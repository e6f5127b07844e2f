export {
  AddTransactionButton,
  openNewTransaction,
} from './add-transaction-button';
export {
  EditTransactionScreen,
  NewTransactionScreen,
} from './form/transaction-form-screens';
export { TransactionList } from './transaction-list';
export { getTransactionTitle } from './transaction-labels';
export { TransactionRow } from './transaction-row';
export { TransactionsScreen } from './transactions-screen';
