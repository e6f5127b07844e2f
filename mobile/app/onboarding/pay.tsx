export { PayStep as default } from '../../src/features/onboarding';
