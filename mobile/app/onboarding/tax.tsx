export { TaxStep as default } from '../../src/features/onboarding';
