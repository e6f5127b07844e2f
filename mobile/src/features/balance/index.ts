export { OverdrawnField } from './overdrawn-field';
export { UpdateBalanceScreen } from './update-balance-screen';
