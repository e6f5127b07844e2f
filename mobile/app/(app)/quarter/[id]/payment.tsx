export { PaymentFormScreen as default } from '../../../../src/features/quarters';
