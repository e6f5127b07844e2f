export { NextPaymentCard } from './next-payment-card';
export { QuarterBanner, UpcomingQuarterRow } from './next-payment-notices';
export { PaymentFormScreen } from './payment-form-screen';
export { openPaymentForm } from './quarter-routes';
export { QuarterScreen } from './quarter-screen';
export { QuarterTimeline } from './quarter-timeline';
