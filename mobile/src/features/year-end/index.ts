export { LastYearOffer } from './last-year-offer';
export { SummaryActions } from './summary-actions';
