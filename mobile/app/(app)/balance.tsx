export { UpdateBalanceScreen as default } from '../../src/features/balance';
