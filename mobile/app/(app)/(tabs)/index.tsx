export { OverviewScreen as default } from '../../../src/features/overview';
