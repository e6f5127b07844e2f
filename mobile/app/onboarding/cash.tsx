export { CashStep as default } from '../../src/features/onboarding';
