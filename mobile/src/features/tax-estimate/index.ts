export { RateCheckRow } from './rate-check-row';
export { RateCheckScreen } from './rate-check-screen';
export { CatchUpCard } from './suggestion-cards';
export { TaxProfileScreen } from './tax-profile-screen';
