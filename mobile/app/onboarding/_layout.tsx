export { OnboardingLayout as default } from '../../src/features/onboarding';
