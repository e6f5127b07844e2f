export { WelcomeScreen as default } from '../../src/features/onboarding';
