export { CashFlowRows } from './cash-flow-rows';
export { NoBalanceState } from './no-balance-state';
export { OutlookScreen } from './outlook-screen';
export { PurchaseScreen } from './purchase-screen';
export { selectOutlook } from './selectors';
export { TightBanner } from './tight-banner';
