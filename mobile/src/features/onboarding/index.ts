export { OnboardingLayout } from './onboarding-layout';
export { CashStep, PayStep, TaxStep } from './steps';
export { WelcomeScreen } from './welcome-screen';
