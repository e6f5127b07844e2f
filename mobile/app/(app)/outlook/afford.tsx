export { PurchaseScreen as default } from '../../../src/features/outlook';
